import {act, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import Sheet from '../../src/components/bottomSheets/Sheet';
import ConfirmDialog from '../../src/components/modals/ConfirmDialog';
import Screen from '../../src/screens/frames/Screen';
import {INSETS, renderComponent, WINDOW} from './support/renderComponent';

const KEYBOARD_HEIGHT = 300;
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

jest.useFakeTimers();

const listAvoidingViews = () =>
  screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
const getAvoidingView = () => listAvoidingViews()[0];
const getContentView = () => listAvoidingViews()[1];

// Edge-to-edge Android, like iOS, does not resize the window for the keyboard.
async function showKeyboard() {
  await act(async () => {
    getAvoidingView().props.onLayout({
      persist() {},
      nativeEvent: {layout: WINDOW},
    });
    DeviceEventEmitter.emit(SHOW_EVENT, {
      endCoordinates: {
        screenY: WINDOW.height - KEYBOARD_HEIGHT,
        height: KEYBOARD_HEIGHT,
      },
    });
  });
}

const hideKeyboard = () =>
  act(async () => DeviceEventEmitter.emit(HIDE_EVENT, {}));

describe('a screen', () => {
  beforeEach(() => {
    renderComponent(<Screen title="Apply for leave" />);
  });

  test('is padded by the top and bottom insets', () => {
    expect(getContentView()).toHaveStyle({
      paddingTop: INSETS.top,
      paddingBottom: INSETS.bottom,
    });
  });

  test('ends directly above the keyboard', async () => {
    await showKeyboard();
    expect(getAvoidingView()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test('returns to full height when the keyboard closes', async () => {
    await showKeyboard();
    await hideKeyboard();
    expect(getAvoidingView()).toHaveStyle({paddingBottom: 0});
  });
});

describe('a sheet', () => {
  beforeEach(() => {
    renderComponent(<Sheet open title="Office" contentHeight={520} />);
  });

  test('is padded by the bottom inset', () => {
    expect(screen.getByTestId('AnimatedView')).toHaveStyle({
      paddingBottom: INSETS.bottom,
    });
  });

  test('fits between the status bar and the keyboard', async () => {
    await showKeyboard();
    expect(getAvoidingView()).toHaveStyle({
      paddingTop: INSETS.top,
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });
});

describe('a dialog', () => {
  const dialog = <ConfirmDialog title="Reject?" confirmLabel="Reject" />;

  test('stays 8 dp inside the insets', () => {
    renderComponent(dialog);
    expect(getContentView()).toHaveStyle({
      marginTop: INSETS.top + 8,
      marginBottom: INSETS.bottom + 8,
    });
  });

  test('stays above the keyboard', async () => {
    renderComponent(dialog);
    await showKeyboard();
    expect(getAvoidingView()).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
  });

  test('closes a keyboard that was already open', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    renderComponent(dialog);
    expect(dismiss).toHaveBeenCalled();
  });
});

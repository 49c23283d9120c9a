import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import ProgressBar from '../../src/components/basics/ProgressBar';
import Spinner from '../../src/components/basics/Spinner';
import Sheet from '../../src/components/bottomSheets/Sheet';
import Note from '../../src/components/cards/Note';
import SyncBar from '../../src/components/headers/SyncBar';
import TabStrip from '../../src/components/headers/TabStrip';
import MonthCalendar from '../../src/components/inputs/MonthCalendar';
import PickerField from '../../src/components/inputs/PickerField';
import TextField from '../../src/components/inputs/TextField';
import {Pending} from '../../src/components/layout/Loaded';
import TabBar from '../../src/components/layout/TabBar';
import ConfirmDialog from '../../src/components/modals/ConfirmDialog';
import Toast from '../../src/components/modals/Toast';
import {createTranslator} from '../../src/translations/createTranslator';
import {renderComponent} from './support/renderComponent';

const {t} = createTranslator('en');
const announce =
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility;
const getAnnouncements = () => announce.mock.calls.map(([message]) => message);

jest.useFakeTimers();
beforeEach(() => {
  announce.mockClear();
});

test.each(
  Object.entries({
    'a field error': {
      element: <TextField label="Reason" error="This is needed." />,
      expected: 'Reason. This is needed.',
    },
    'a refusal': {
      element: <Note tone="problem" text="Insufficient balance" />,
      expected: 'Insufficient balance',
    },
    'a failed load': {
      element: <Pending read={{failure: {code: 'timeout'}}} />,
      expected: t('refusal.timeout'),
    },
    'a lost connection': {
      element: <SyncBar reachable={false} />,
      expected: t('outbox.offline'),
    },
    'a toast': {element: <Toast message="Saved" />, expected: 'Saved'},
  }),
)('%s is announced once', (_, {element, expected}) => {
  renderComponent(element);
  expect(getAnnouncements()).toEqual([expected]);
});

test('only the focused screen announces', () => {
  renderComponent(
    <Note tone="problem" text="Covered" />,
    <Note tone="problem" text="Focused" />,
  );
  expect(getAnnouncements()).toEqual(['Focused']);
});

test('the calendar announces the month that it changes to', () => {
  renderComponent(<MonthCalendar startAt="2027-01-07" marksOf={() => ({})} />);
  fireEvent.press(screen.getByRole('button', {name: 'Next month'}));
  expect(getAnnouncements()).toEqual(['February 2027']);
});

test.each([TextField, PickerField])(
  '%p has its requirement and error as its hint',
  Input => {
    renderComponent(<Input label="Reason" required error="Too long." />);
    expect(screen.getByHintText('Required. Too long.')).toBeOnTheScreen();
  },
);

test.each([TabBar, TabStrip])(
  '%p uses a role that the platform reads as a control',
  Tabs => {
    const role = Platform.OS === 'ios' ? 'button' : 'tab';
    renderComponent(<Tabs tabs={[{value: 1, label: 'Leave'}]} value={1} />);
    expect(screen.getByRole(role, {name: 'Leave'})).toBeSelected();
  },
);

test('a progress bar is an accessibility element with a value', () => {
  renderComponent(<ProgressBar label="Sending" share={0.4} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});
});

test('a spinner has a native accessibility label', () => {
  renderComponent(<Spinner />);
  expect(screen.getByLabelText(t('common.loading'))).toHaveProp(
    'accessibilityLabel',
  );
});

test('the escape gesture closes a sheet', () => {
  const onClose = jest.fn();
  renderComponent(
    <Sheet open title="Office" contentHeight={200} onClose={onClose} />,
  );
  fireEvent(screen.getByText('Office'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the escape gesture cancels a dialog', () => {
  const onCancel = jest.fn();
  renderComponent(<ConfirmDialog title="Sign out?" onCancel={onCancel} />);
  fireEvent(screen.getByText('Sign out?'), 'accessibilityEscape');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

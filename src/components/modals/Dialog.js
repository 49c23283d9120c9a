import {useTheme} from '@shopify/restyle';
import {useEffect} from 'react';
import {Keyboard, KeyboardAvoidingView} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box} from '../basics';

// KeyboardAvoidingView measures itself against its parent, which must therefore fill the window.
const FULL_WINDOW = {margin: 0};
const CENTRED = {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'};

/** A card in the middle of the screen, clear of the system bars and the keyboard. `onBack` is Android's Back or VoiceOver's escape gesture. */
export default function Dialog({label, onBack, onBackdropPress, children}) {
  const {colors, spacing} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  // KeyboardAvoidingView does not see a keyboard that opened before it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Modal
      isVisible
      aria-label={label}
      accessibilityViewIsModal
      style={FULL_WINDOW}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      onAccessibilityEscape={onBack}
      onBackButtonPress={onBack}
      onBackdropPress={onBackdropPress}>
      <KeyboardAvoidingView behavior="padding" style={CENTRED}>
        <Box
          bg="card"
          borderRadius="l"
          borderWidth={1}
          borderColor="hairline"
          flexShrink={1}
          mx="l"
          style={{
            marginTop: top + spacing.s,
            marginBottom: bottom + spacing.s,
          }}>
          {children}
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}

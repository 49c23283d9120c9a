import {useTheme} from '@shopify/restyle';
import {KeyboardAvoidingView} from 'react-native';
import Modal from 'react-native-modal';
import {useText} from '../../translations/useText';
import {Box, Text} from '../basics';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import IconDisc from '../cards/IconDisc';
import {FailureNote} from '../cards/Note';
import ScrollBody from '../layout/ScrollBody';

const CENTRED = {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'};

/** Asks before something that can't be undone. Render it only while it is asked. */
export default function ConfirmDialog({
  icon = 'help',
  title,
  body,
  confirmLabel,
  cancelLabel,
  busy,
  disabled,
  failure,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useText();
  const {colors} = useTheme();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      onBackButtonPress={onCancel}
      // A stray tap outside must not throw away what was typed inside.
      onBackdropPress={children ? undefined : onCancel}>
      <KeyboardAvoidingView behavior="padding" style={CENTRED}>
        <Box bg="card" borderRadius="l" flexShrink={1}>
          <ScrollBody p="xl">
            <Box alignItems="center" gap="s">
              <IconDisc icon={icon} size={56} />
              <Text role="heading" variant="heading" textAlign="center">
                {title}
              </Text>
              {body && (
                <Text variant="subtitle" textAlign="center">
                  {body}
                </Text>
              )}
            </Box>
            {children}
            <FailureNote failure={failure} />
            <ButtonRow>
              <Button
                kind="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              <Button
                label={
                  failure && !failure.refused ? t('common.retry') : confirmLabel
                }
                busy={busy}
                disabled={disabled}
                onPress={onConfirm}
              />
            </ButtonRow>
          </ScrollBody>
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}

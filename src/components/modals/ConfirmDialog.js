import {useState} from 'react';
import {useText} from '../../translations/useText';
import {Box, Text} from '../basics';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import IconDisc from '../cards/IconDisc';
import {FailureNote} from '../cards/Note';
import ScrollBody from '../layout/ScrollBody';
import Dialog from './Dialog';

function Question({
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
  return (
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
          label={failure && !failure.refused ? t('common.retry') : confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </ScrollBody>
  );
}

/** The texts of a ConfirmDialog that asks before typed input is discarded. */
export const getDiscardTexts = t => ({
  title: t('common.discardTitle'),
  body: t('common.discardBody'),
  confirmLabel: t('common.discard'),
  cancelLabel: t('common.keepEditing'),
});

/**
 * Asks before something that can't be undone. Render it only while it is asked.
 * `dirty` means that its fields hold unsaved input, so cancelling asks first.
 */
export default function ConfirmDialog({dirty, onCancel, ...props}) {
  const {t} = useText();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const question = isDiscarding
    ? {
        ...getDiscardTexts(t),
        onConfirm: onCancel,
        onCancel: () => setIsDiscarding(false),
      }
    : {...props, onCancel: dirty ? () => setIsDiscarding(true) : onCancel};
  return (
    <Dialog
      label={question.title}
      onBack={question.onCancel}
      // A stray tap outside must not interrupt typing.
      onBackdropPress={question.children ? undefined : question.onCancel}>
      <Question key={question.title} {...question} />
    </Dialog>
  );
}

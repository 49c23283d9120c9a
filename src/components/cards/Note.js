import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {Box, Icon, Row, Text} from '../basics';
import {useAnnouncement} from '../basics/useAnnouncement';

const TONES = {
  help: {edge: 'link', tint: 'linkTint', icon: 'information-outline'},
  problem: {edge: 'error', tint: 'errorTint', icon: 'alert-circle-outline'},
  success: {edge: 'success', tint: 'successTint', icon: 'check-circle-outline'},
};

export default function Note({tone = 'help', title, text, children}) {
  const {edge, tint, icon} = TONES[tone];
  const isProblem = tone === 'problem';
  useAnnouncement(isProblem && [title, text].filter(Boolean).join('. '));
  return (
    <Row
      role={isProblem ? 'alert' : 'note'}
      alignItems="flex-start"
      gap="s"
      p="m"
      borderRadius="s"
      borderLeftWidth={4}
      borderColor={edge}
      bg={tint}>
      <Icon name={icon} size={20} color={edge} />
      <Box flex={1} gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        {text ? <Text>{text}</Text> : null}
        {children}
      </Box>
    </Row>
  );
}

/** Says why a request failed, and draws nothing when it did not. */
export function FailureNote({failure}) {
  const {t} = useText();
  return failure ? (
    <Note tone="problem" text={describeFailure(t, failure)} />
  ) : null;
}

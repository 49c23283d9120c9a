import {useState} from 'react';
import {inkOn, MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {Box, Icon, Row, Text} from '../basics';
import ProgressBar from '../basics/ProgressBar';
import Spinner from '../basics/Spinner';
import {useAnnouncement} from '../basics/useAnnouncement';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import IconButton from '../buttons/IconButton';
import LinkButton from '../buttons/LinkButton';

function RetryButton(props) {
  const {t} = useText();
  const label = t('common.retry');
  return useIsTextLarge() ? (
    <IconButton icon="refresh" size={32} label={label} {...props} />
  ) : (
    <LinkButton label={label} {...props} />
  );
}

function Bar({fill, icon, title, lines, onRetry}) {
  const [retrying, setRetrying] = useState(false);
  const ink = inkOn(fill);
  useAnnouncement(title);
  async function retry() {
    setRetrying(true);
    await onRetry();
    setRetrying(false);
  }
  return (
    <Row role="status" bg={fill} minHeight={56} px="l" py="xs" gap="m">
      <Icon name={icon} size={20} color={ink} />
      <Box flex={1}>
        <Text
          variant="label"
          color={ink}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </Text>
        {lines.filter(Boolean).map(line => (
          <Text
            key={line}
            variant="caption"
            color={ink}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {line}
          </Text>
        ))}
      </Box>
      {retrying ? (
        <Spinner color={ink} />
      ) : (
        <RetryButton color={ink} onPress={retry} />
      )}
    </Row>
  );
}

function UploadBar({place, count, share}) {
  const {t} = useText();
  const title = t('outbox.uploading', {place, count});
  return (
    <Row bg="linkTint" minHeight={56} px="l" py="s" gap="m">
      <Icon name="cloud-upload-outline" size={20} color="link" />
      <Box flex={1} gap="xs">
        <Text
          role="status"
          variant="label"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </Text>
        <ProgressBar label={title} share={share} />
      </Box>
    </Row>
  );
}

/** Shows the one thing about saving and sending that matters most just now. When all is well it draws nothing. */
export default function SyncBar({
  reachable,
  waiting,
  setback,
  upload,
  outOfDate,
  writeFailed,
  asOf,
  retry,
}) {
  const {t} = useText();
  const waitingText = waiting > 0 && t('outbox.waiting', {count: waiting});
  const getAsOfText = () => asOf && t('outbox.asOf', {asOf});
  if (upload) {
    return <UploadBar {...upload} />;
  }
  const bar =
    (writeFailed && {
      fill: 'coral',
      icon: 'content-save-alert-outline',
      title: t('outbox.writeFailed'),
      lines: [t('outbox.writeFailedHelp')],
    }) ||
    (!reachable && {
      fill: waiting ? 'amber' : 'coral',
      icon: 'cloud-off-outline',
      title: t('outbox.offline'),
      lines: [waitingText, getAsOfText()],
    }) ||
    (outOfDate && {
      fill: 'amber',
      icon: 'cloud-alert-outline',
      title: t('outbox.outOfDate'),
      lines: [waitingText, getAsOfText()],
    }) ||
    (setback && {
      fill: 'amber',
      icon: 'cloud-alert-outline',
      title: waitingText,
      lines: [setback.status && describeFailure(t, setback)],
    });
  return bar ? <Bar {...bar} onRetry={retry} /> : null;
}

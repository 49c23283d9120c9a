import {useState} from 'react';
import {useText} from '../../translations/useText';
import {Box, Icon, Row, Text} from '../basics';
import Spinner from '../basics/Spinner';
import LinkButton from '../buttons/LinkButton';

/** Says that the server is out of reach, how old the screen is, and what waits to be sent. */
export default function SyncBar({
  reachable,
  waiting,
  asOf,
  retry: again,
  onRetry = again,
}) {
  const {t} = useText();
  const [retrying, setRetrying] = useState(false);
  async function retry() {
    setRetrying(true);
    await onRetry();
    setRetrying(false);
  }
  return reachable ? null : (
    <Row
      role="status"
      bg={waiting ? 'amber' : 'coral'}
      minHeight={56}
      px="l"
      py="xs"
      gap="m">
      <Icon name="cloud-off-outline" size={20} color="ink" />
      <Box flex={1}>
        <Text variant="label" color="ink">
          {t('outbox.offline')}
        </Text>
        {waiting > 0 && (
          <Text variant="caption" color="ink">
            {t('outbox.waiting', {count: waiting})}
          </Text>
        )}
        {asOf && (
          <Text variant="caption" color="ink">
            {t('outbox.asOf', {asOf})}
          </Text>
        )}
      </Box>
      {retrying ? (
        <Spinner color="ink" />
      ) : (
        <LinkButton label={t('common.retry')} color="ink" onPress={retry} />
      )}
    </Row>
  );
}

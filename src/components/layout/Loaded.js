import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {Box, Icon, Text} from '../basics';
import Spinner from '../basics/Spinner';
import {useAnnouncement} from '../basics/useAnnouncement';
import Button from '../buttons/Button';

/** Whether a read has something to show. A record that the server now refuses is not shown from memory. */
export const hasData = read => Boolean(read.data) && !read.failure?.refused;

/** Stands in for a read that has nothing to show: a spinner, or the reason with Retry. */
export function Pending({read: {failure, refresh}}) {
  const {t} = useText();
  const reason = failure && describeFailure(t, failure);
  useAnnouncement(reason);
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      p="xxl"
      gap="m">
      {failure ? (
        <>
          <Icon
            name={
              failure.refused ? 'alert-circle-outline' : 'cloud-off-outline'
            }
            size={56}
            color="muted"
          />
          <Text variant="cardTitle" textAlign="center">
            {t('common.couldNotLoad')}
          </Text>
          <Text role="alert" variant="subtitle" textAlign="center">
            {reason}
          </Text>
          <Button
            kind="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => refresh()}
          />
        </>
      ) : (
        <>
          <Spinner size="large" />
          <Text aria-hidden variant="subtitle">
            {t('common.loading')}
          </Text>
        </>
      )}
    </Box>
  );
}

/** Calls `children` with a read's data once there is some. */
export default function Loaded({read, children}) {
  return hasData(read) ? children(read.data) : <Pending read={read} />;
}

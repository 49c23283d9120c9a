import {STATE_LOOKS} from '../../constants/states';
import {useText} from '../../translations/useText';
import {Box, Row, Text} from '../basics';
import DetailCard from './DetailCard';
import IconDisc from './IconDisc';

/** Each state change of a record: who, when and the remark. */
export default function HistoryCard({history}) {
  const {t, format} = useText();
  return (
    <DetailCard title={t('application.history')}>
      {history.map(({state, actorName, at, remark}, index) => (
        <Row key={index} alignItems="flex-start" gap="m">
          <IconDisc {...STATE_LOOKS[state]} size={32} />
          <Box flex={1}>
            <Text variant="label">
              {t(`state.${state}`)} · {actorName}
            </Text>
            <Text variant="caption">{format.time(at)}</Text>
            {remark && <Text variant="value">{remark}</Text>}
          </Box>
        </Row>
      ))}
    </DetailCard>
  );
}

import {Box, Row, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import StatusChip from '../../components/cards/StatusChip';
import {useText} from '../../translations/useText';

const LOOKS = {inForce: 'active', toCome: 'live', ended: 'legacy'};

/** A rate or a standing item. `period` is a key of LOOKS; `children` are its buttons. */
export default function DatedCard({title, lines, period, children}) {
  const {t} = useText();
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      pr={children ? 'xs' : 'l'}
      gap="none">
      <Box flex={1} gap="xs">
        <Row flexWrap="wrap" columnGap="m">
          <Text variant="cardTitle" flexShrink={1}>
            {title}
          </Text>
          <StatusChip
            state={LOOKS[period]}
            label={t(`payroll.period.${period}`)}
          />
        </Row>
        {lines.map(line => (
          <Text key={line} variant="subtitle">
            {line}
          </Text>
        ))}
      </Box>
      <Box>{children}</Box>
    </Card>
  );
}

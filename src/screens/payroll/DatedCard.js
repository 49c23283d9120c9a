import {Box, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import StatusChip from '../../components/cards/StatusChip';
import {useText} from '../../translations/useText';

const LOOKS = {inForce: 'active', toCome: 'open', ended: 'closed'};

/** A rate or a standing item. `period` is a key of LOOKS; `children` are its buttons. */
export default function DatedCard({title, lines, period, children}) {
  const {t} = useText();
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      pr={children ? 'xs' : 'l'}
      gap="none">
      <Box flex={1} gap="xs" alignItems="flex-start">
        <Text variant="cardTitle">{title}</Text>
        {lines.map(line => (
          <Text key={line} variant="subtitle">
            {line}
          </Text>
        ))}
        <StatusChip
          state={LOOKS[period]}
          label={t(`payroll.period.${period}`)}
        />
      </Box>
      <Box>{children}</Box>
    </Card>
  );
}

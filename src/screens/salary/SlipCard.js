import {Box, Icon, Row, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import IconDisc from '../../components/cards/IconDisc';
import {SUBJECTS} from '../../constants/subjects';
import {useText} from '../../translations/useText';

export default function SlipCard({slip, onPress}) {
  const {t, format} = useText();
  const notes = [
    t('salary.earned', {gross: slip.gross}),
    slip.earnings.some(({code}) => code === 'arrears') &&
      t('salary.withArrears'),
    slip.corrected && t('salary.corrected'),
  ];
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      borderRadius="l"
      pr="s"
      onPress={onPress}>
      <IconDisc icon={SUBJECTS.salary.icon} />
      <Box flex={1}>
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
          <Text variant="cardTitle">{format.month(slip.month)}</Text>
          <Text variant="cardTitle">{format.rupees(slip.net)}</Text>
        </Row>
        <Text variant="subtitle">{notes.filter(Boolean).join(' · ')}</Text>
      </Box>
      <Icon name="chevron-right" color="link" />
    </Card>
  );
}

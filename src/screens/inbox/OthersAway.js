import {useNavigation} from '@react-navigation/native';
import {Box, Row, Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import StatusChip from '../../components/cards/StatusChip';
import {useText} from '../../translations/useText';

/** Who else is away on the dates of a leave application that the officer is deciding. */
export default function OthersAway({application: {othersAway, fromDate}}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  const {total, items, officeId} = othersAway;
  return (
    <DetailCard title={t('absences.othersTitle')}>
      <Text variant="subtitle">
        {total ? t('absences.others', {count: total}) : t('absences.noOthers')}
      </Text>
      {items.map(absence => (
        <Box key={absence.id}>
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
            <Text variant="label" flexShrink={1}>
              {absence.fullName}
            </Text>
            <StatusChip state={absence.state} />
          </Row>
          <Text variant="subtitle">{absence.designation}</Text>
          <Text variant="value">{format.span(absence)}</Text>
        </Box>
      ))}
      {officeId && (
        <Button
          kind="secondary"
          icon="calendar-account-outline"
          label={t('absences.open')}
          onPress={() =>
            navigation.push('Absences', {officeId, date: fromDate})
          }
        />
      )}
    </DetailCard>
  );
}

import {Box, Row, Text} from '../../components/basics';
import Avatar from '../../components/cards/Avatar';
import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import ChangeButton from './ChangeButton';

const BANK_FIELDS = ['holderName', 'bankName', 'accountNumber', 'ifsc'];

function RelativesCard({title, people, children}) {
  const {t} = useText();
  return (
    <DetailCard title={title}>
      {people.map((person, index) => (
        <Row key={index} gap="m">
          <Avatar name={person.fullName} />
          <Box flex={1}>
            <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
              <Text variant="label" flexShrink={1}>
                {person.fullName}
              </Text>
              {person.sharePercent && (
                <Text variant="cardTitle">{person.sharePercent}%</Text>
              )}
            </Row>
            <Text variant="subtitle">
              {t('pension.relative', {
                relation: t(`pensionSheet.relation.${person.relation}`),
                dateOfBirth: person.dateOfBirth,
              })}
            </Text>
            {person.guardianName && (
              <Text variant="subtitle">
                {t('pension.guardian', {name: person.guardianName})}
              </Text>
            )}
          </Box>
        </Row>
      ))}
      {children}
    </DetailCard>
  );
}

/** What the employee filled in: nominees, the rest of the family, and the bank account. `onChangeStep` makes them editable. */
export default function PapersCards({
  papers: {nominees, family, bankAccount},
  onChangeStep,
}) {
  const {t} = useText();
  return (
    <>
      <RelativesCard title={t('pensionList.nominees.title')} people={nominees}>
        {onChangeStep && (
          <ChangeButton step="family" onChangeStep={onChangeStep} />
        )}
      </RelativesCard>
      {family.length > 0 && (
        <RelativesCard title={t('pensionList.family.title')} people={family} />
      )}
      <DetailCard
        title={t('pensionStep.bank.title')}
        rows={BANK_FIELDS.map(field => ({
          label: t(`pensionField.${field}`),
          value: bankAccount[field],
          long: true,
        }))}>
        {onChangeStep && (
          <ChangeButton step="bank" onChangeStep={onChangeStep} />
        )}
      </DetailCard>
    </>
  );
}

import {mayChangePayOf} from '@sevabahi/rules/pay/access.js';
import {totalOf} from '@sevabahi/rules/pay/slips.js';
import {Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import DocumentActions from '../documents/DocumentActions';
import RecordScreen from '../frames/RecordScreen';
import {useListedRecord} from '../frames/useListedRecord';
import {getLineLabel} from './getLineLabel';

function Lines({title, lines}) {
  const {t, format} = useText();
  return (
    <DetailCard
      title={title}
      rows={[
        ...lines.map(line => ({
          label: getLineLabel(t, line),
          value: format.rupees(line.amount),
        })),
        {
          label: t('salary.total'),
          value: format.rupees(totalOf(lines)),
          strong: true,
        },
      ]}
    />
  );
}

/** The slip `id`. Opened from a list, it shows that list's `slip` at once, and offline. */
export default function PaySlipScreen({navigation, route}) {
  const {id, employee} = route.params;
  const {t, format} = useText();
  const me = useMe();
  const read = useListedRecord(`/payslips/${id}`, route.params.slip);
  return (
    <RecordScreen
      title={t('salary.slip')}
      subtitle={employee?.fullName}
      read={read}
      footer={({month}) => (
        <DocumentActions
          url={`/documents/payslips/${id}`}
          name={t('salary.slipFor', {month})}
        />
      )}>
      {slip => (
        <>
          <Card bg="successTint" alignItems="center" gap="none">
            <Text variant="lead" textAlign="center">
              {t('salary.netFor', {month: slip.month})}
            </Text>
            <Text variant="figure" maxFontSizeMultiplier={1.5}>
              {format.rupees(slip.net)}
            </Text>
            {slip.source === 'import' && (
              <Text variant="caption">{t('salary.imported')}</Text>
            )}
          </Card>
          {slip.corrected && <Note text={t('salary.wasCorrected')} />}
          <Lines title={t('salary.earnings')} lines={slip.earnings} />
          <Lines title={t('salary.deductions')} lines={slip.deductions} />
          {slip.arrears.length > 0 && (
            <Lines
              title={t('salary.earlierMonths')}
              lines={slip.arrears.map(({month, amount}) => ({
                label: format.month(month),
                amount,
              }))}
            />
          )}
          {mayChangePayOf(me, slip.employeeId) && (
            <Button
              kind="secondary"
              icon="pencil-outline"
              label={t('payroll.correction.title')}
              onPress={() => navigation.navigate('SlipCorrection', {slip})}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}

import {mayRecordOrders} from '@sevabahi/rules/orders.js';
import Button from '../../components/buttons/Button';
import {useMe} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import RecordScreen from '../frames/RecordScreen';
import ServiceCard from './sheet/ServiceCard';
import WorkedSheet from './sheet/WorkedSheet';

/** The gaps and today's figures of the `employee` parameter, for whoever may see their records. */
export default function PensionSummaryScreen({navigation, route}) {
  const {employee} = route.params;
  const {t} = useText();
  const me = useMe();
  const read = useRecord(registerUrl('/pension/summary', employee));
  const verifyGap = ({fromDate, toDate}) =>
    navigation.navigate('Order', {
      employee,
      kind: 'serviceVerification',
      effectiveDate: fromDate,
      toDate,
    });
  return (
    <RecordScreen
      title={t('pension.summary')}
      subtitle={employee.fullName}
      read={read}>
      {summary => (
        <>
          <ServiceCard summary={summary}>
            {mayRecordOrders(me, employee) && (
              <Button
                kind="secondary"
                label={t('setUp.verify')}
                onPress={() => verifyGap(summary.gaps[0])}
              />
            )}
          </ServiceCard>
          <WorkedSheet summary={summary} />
        </>
      )}
    </RecordScreen>
  );
}

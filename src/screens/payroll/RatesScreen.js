import {PENSION_RATES} from '@sevabahi/rules/pension/rates.js';
import {PAY_RATES} from '@sevabahi/rules/rates.js';
import SectionHeading from '../../components/headers/SectionHeading';
import MenuGroup from '../../components/lists/MenuGroup';
import {SUBJECTS} from '../../constants/subjects';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import {showValue} from './series';

export default function RatesScreen({navigation}) {
  const text = useText();
  const {t} = text;
  const read = useRecord('/admin/rates/in-force');
  const rowsOf = rates =>
    Object.entries(rates).map(([name, unit]) => ({
      label: t(`rate.${name}`),
      description:
        name in read.data
          ? showValue(text, unit, read.data[name])
          : t('payroll.rates.notSet'),
      onPress: () => navigation.navigate('RateHistory', {name}),
    }));
  return (
    <RecordScreen title={t('payroll.task.rates.title')} read={read}>
      {() => (
        <>
          <SectionHeading
            icon={SUBJECTS.salary.icon}
            title={t('payroll.rates.pay')}
          />
          <MenuGroup rows={rowsOf(PAY_RATES)} />
          <SectionHeading
            icon={SUBJECTS.pension.icon}
            title={t('payroll.rates.pension')}
          />
          <MenuGroup rows={rowsOf(PENSION_RATES)} />
        </>
      )}
    </RecordScreen>
  );
}

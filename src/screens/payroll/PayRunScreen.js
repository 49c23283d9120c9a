import {monthOf} from '@sevabahi/rules/dates.js';
import {openMonths} from '@sevabahi/rules/pay/payRun.js';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import Note from '../../components/cards/Note';
import SelectField from '../../components/inputs/SelectField';
import ScrollBody from '../../components/layout/ScrollBody';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import OfficeField from '../records/OfficeField';

export default function PayRunScreen({navigation}) {
  const {t, format} = useText();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [office, setOffice] = useState(null);
  return (
    <Screen
      white
      title={t('payroll.task.run.title')}
      footer={
        <Button
          label={t('payroll.run.preview')}
          onPress={() => navigation.navigate('PayRunReport', {month, office})}
        />
      }>
      <ScrollBody px="xl">
        <SelectField
          label={t('payroll.run.month')}
          options={openMonths(today).map(value => ({
            value,
            label: format.month(value),
          }))}
          value={month}
          onChange={setMonth}
        />
        <OfficeField
          label={t('employee.office')}
          noneLabel={t('payroll.run.everyone')}
          value={office?.id}
          onChange={(_, chosen) => setOffice(chosen)}
        />
        <Note text={t('payroll.run.about')} />
      </ScrollBody>
    </Screen>
  );
}

import {
  chargeChangeForm,
  chargeEndForm,
} from '@sevabahi/rules/forms/charges.js';
import {useState} from 'react';
import DetailCard from '../../../components/cards/DetailCard';
import CheckField from '../../../components/inputs/CheckField';
import DateField from '../../../components/inputs/DateField';
import {useToday} from '../../../hooks/useMe';
import {useSavingForm} from '../../../hooks/useSavingForm';
import {useText} from '../../../translations/useText';
import FormScreen from '../../frames/FormScreen';
import ReasonField from '../../records/ReasonField';

/** Moves the last day of the `charge` parameter, or ends it at once. */
export default function ChargeChangeScreen({route}) {
  const {charge} = route.params;
  const {t, format} = useText();
  const today = useToday();
  const [ending, setEnding] = useState(false);
  const url = `/admin/charges/${charge.id}`;
  const form = useSavingForm({
    savedMessage: t(ending ? 'charges.ended' : 'charges.changed'),
    initialValues: {toDate: charge.toDate, reason: ''},
    ...(ending
      ? {url: `${url}/end`, schema: chargeEndForm}
      : {url, method: 'PATCH', schema: chargeChangeForm}),
  });
  return (
    <FormScreen
      title={t('charges.changeTitle')}
      form={form}
      submitLabel={t(ending ? 'charges.end' : 'common.save')}>
      <DetailCard
        title={charge.fullName}
        rows={[
          {label: t('charges.office'), value: charge.officeName},
          {label: t('charges.from'), value: format.date(charge.fromDate)},
          {label: t('charges.to'), value: format.date(charge.toDate)},
        ]}
      />
      <CheckField
        label={t('charges.endNow')}
        value={ending}
        onChange={setEnding}
      />
      {!ending && (
        <DateField
          {...form.field('toDate')}
          label={t('charges.lastDay')}
          today={today}
          required
        />
      )}
      <ReasonField form={form} />
    </FormScreen>
  );
}

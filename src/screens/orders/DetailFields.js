import {DISCIPLINARY_KINDS} from '@sevabahi/rules/serviceBook.js';
import CheckField from '../../components/inputs/CheckField';
import DateField from '../../components/inputs/DateField';
import RupeeField from '../../components/inputs/RupeeField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import PlaceFields from './PlaceFields';

/** The inputs for an event's details of these `names`, of which one may be `needed`. */
export default function DetailFields({form, names, needed, ownOfficeId}) {
  const {t} = useText();
  const today = useToday();
  const {type, details} = form.values;
  const has = name => names.includes(name);
  const field = name => ({
    ...form.field(`details.${name}`),
    label: t(`eventDetail.${name}`),
    required: name === needed,
  });
  const until = has('toDate') && (
    <DateField
      {...field('toDate')}
      today={today}
      hint={needed !== 'toDate' && t('orders.untilHint')}
    />
  );
  // A period's end belongs beside its start. A posting seldom has one.
  const isPeriod = has('qualifying');
  // A censure or a suspension changes neither rank nor pay. A value already entered stays visible.
  const showsRankOrPay = name =>
    has(name) &&
    (!['censure', 'suspension'].includes(details.kind) ||
      details[name] != null);
  return (
    <>
      {type === 'disciplinary' && (
        <SelectField
          {...field('kind')}
          options={DISCIPLINARY_KINDS.map(value => ({
            value,
            label: t(`eventType.${value}`),
          }))}
          hint={details.kind === 'suspension' && t('orders.suspensionHint')}
        />
      )}
      {isPeriod && until}
      {isPeriod && Boolean(details.toDate) && (
        <CheckField
          {...field('qualifying')}
          value={details.qualifying !== false}
        />
      )}
      {showsRankOrPay('designation') && (
        <TextField {...field('designation')} autoCapitalize="words" />
      )}
      {has('officeId') && (
        <PlaceFields
          form={form}
          ownOfficeId={ownOfficeId}
          required={needed === 'officeId'}
        />
      )}
      {showsRankOrPay('basicPay') && (
        <RupeeField {...field('basicPay')} hint={t('orders.basicPayHint')} />
      )}
      {!isPeriod && until}
      <TextField {...field('orderNumber')} autoCorrect={false} />
      <TextField {...field('remarks')} multiline />
    </>
  );
}

import {
  leaveTypeChangeForm,
  leaveTypeForm,
} from '@sevabahi/rules/forms/leave.js';
import {keepsAccount} from '@sevabahi/rules/leavePeriods.js';
import {useState} from 'react';
import Note from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import CheckField from '../../components/inputs/CheckField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useList} from '../../hooks/useRead';
import {useSavingForm} from '../../hooks/useSavingForm';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import ReasonField from '../records/ReasonField';
import {leaveName} from './leaveName';

// Stands for the type's own code, which may not be typed yet. No code is in lower case.
const OWN = 'own';

const NEW_TYPE = {
  code: '',
  name: '',
  accountCode: '',
  debitFactor: 1,
  payPercent: 100,
  annualCredit: 0,
  creditsPerYear: 2,
  maxAccumulation: null,
  lapsesYearly: false,
  cutByUnpaidLeave: false,
  maxDaysAtATime: null,
  maxDaysInCareer: null,
};

/** Adds a leave type, or changes the `type` parameter. */
export default function LeaveTypeFormScreen({route}) {
  const type = route.params?.type;
  const {t} = useText();
  const types = useList('/admin/leave-types');
  const saved = type ?? NEW_TYPE;
  const [ownAccount, setOwnAccount] = useState(keepsAccount(saved));
  const form = useSavingForm({
    url: type ? `/admin/leave-types/${type.code}` : '/admin/leave-types',
    method: type ? 'PATCH' : 'POST',
    schema: type ? leaveTypeChangeForm : leaveTypeForm,
    initialValues: {...saved, reason: ''},
    savedMessage: t('leaveTypes.saved'),
  });
  const field = name => ({
    ...form.field(name),
    label: t(`leaveTypes.field.${name}`),
  });
  const numberField = name => (
    <TextField {...field(name)} inputMode="numeric" required />
  );
  const limitField = name => (
    <TextField
      {...field(name)}
      inputMode="numeric"
      placeholder={t('leaveTypes.noLimit')}
    />
  );
  function chooseAccount(choice) {
    setOwnAccount(choice === OWN);
    // A field that this choice hides must not keep a mistake.
    const {annualCredit, maxAccumulation, debitFactor} = saved;
    form.setValues(
      choice === OWN
        ? {accountCode: form.values.code, debitFactor: 1}
        : {accountCode: choice, annualCredit, maxAccumulation, debitFactor},
    );
  }
  const accounts = [
    {value: OWN, label: t('leaveTypes.ownAccount')},
    ...(types.data ?? [])
      .filter(other => keepsAccount(other) && other.code !== saved.code)
      .map(({code, name}) => ({
        value: code,
        label: t('leave.accountOf', {name: leaveName(t, code, name)}),
      })),
    {value: null, label: t('leave.noAccount')},
  ];
  return (
    <FormScreen
      title={t(type ? 'leaveTypes.edit' : 'leaveTypes.add')}
      subtitle={type?.code}
      form={form}
      read={types}>
      <TextField {...field('name')} required />
      {!type && (
        <TextField
          {...field('code')}
          onChange={code =>
            form.setValues(ownAccount ? {code, accountCode: code} : {code})
          }
          hint={t('leaveTypes.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          required
        />
      )}
      {numberField('payPercent')}
      <SelectField
        {...field('accountCode')}
        value={ownAccount ? OWN : form.values.accountCode}
        onChange={chooseAccount}
        options={accounts}
        required
      />
      {!ownAccount &&
        form.values.accountCode !== null &&
        numberField('debitFactor')}
      {ownAccount && (
        <>
          <SectionHeading title={t('leaveTypes.credits')} />
          {type && <Note text={t('leaveTypes.fromTomorrow')} />}
          {numberField('annualCredit')}
          <SelectField
            {...field('creditsPerYear')}
            options={[
              {value: 2, label: t('leaveTypes.twiceAYear')},
              {value: 1, label: t('leaveTypes.onceAYear')},
            ]}
            required
          />
          {limitField('maxAccumulation')}
          <CheckField {...field('lapsesYearly')} />
          <CheckField
            {...field('cutByUnpaidLeave')}
            hint={t('leaveTypes.cutHint')}
          />
        </>
      )}
      <SectionHeading title={t('leaveTypes.limits')} />
      {limitField('maxDaysAtATime')}
      {limitField('maxDaysInCareer')}
      {type && <ReasonField form={form} />}
    </FormScreen>
  );
}

import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {slipCorrectionForm} from '@sevabahi/rules/forms/salary.js';
import {PAY_PARTS} from '@sevabahi/rules/pay/monthlyPay.js';
import {
  codedLine,
  lineKey,
  loanLine,
  netOf,
  slipRefusal,
} from '@sevabahi/rules/pay/slips.js';
import {Box} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import SmallButton from '../../components/buttons/SmallButton';
import Note, {FailureNote} from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import RupeeField from '../../components/inputs/RupeeField';
import TextField from '../../components/inputs/TextField';
import Toolbar from '../../components/lists/Toolbar';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import ReasonField from '../records/ReasonField';
import {useOwnerSubtitle} from '../records/useOwnerSubtitle';
import {getLineLabel} from '../salary/getLineLabel';
import {useRecordForm} from '../records/useRecordForm';

const linesForm = slipCorrectionForm.pick(['earnings', 'deductions']);

/** One side of the slip. `offers` are ready-made lines that it may lack. */
function LineFields({form, side, title, offers}) {
  const {t} = useText();
  const lines = form.values[side];
  const setLines = changed => form.setValues({[side]: changed});
  const addButton = (label, line) => (
    <SmallButton
      key={line.loanId ?? label}
      icon="plus"
      label={label}
      onPress={() => setLines([...lines, line])}
    />
  );
  const missing = offers.filter(
    offer => !lines.some(line => lineKey(line) === lineKey(offer)),
  );
  return (
    <>
      <SectionHeading title={title} />
      {lines.map((line, index) => {
        const name = getLineLabel(t, line) || t('payroll.correction.newLine');
        return (
          <Box key={index} gap="s">
            {line.isNew && (
              <TextField
                {...form.field(`${side}[${index}].label`)}
                label={t('payroll.correction.lineName')}
                required
              />
            )}
            <RupeeField
              {...form.field(`${side}[${index}].amount`)}
              label={name}
              after={
                <IconButton
                  icon="trash-can-outline"
                  color="muted"
                  label={t('payroll.remove.action', {name})}
                  onPress={() =>
                    setLines(lines.filter(other => other !== line))
                  }
                />
              }
            />
          </Box>
        );
      })}
      <Toolbar>
        {addButton(t(`payroll.correction.add.${side}`), {
          label: '',
          amount: '',
          isNew: true,
        })}
        {missing.map(line => addButton(getLineLabel(t, line), line))}
      </Toolbar>
    </>
  );
}

export default function SlipCorrectionScreen({route}) {
  const {id, employeeId, month, earnings, deductions, net} = route.params.slip;
  const {t, format} = useText();
  const subtitle = useOwnerSubtitle(employeeId, format.month(month));
  const loans = useList(`/employees/${employeeId}/loans`);
  const form = useRecordForm({
    url: `/admin/payslips/${id}/corrections`,
    schema: slipCorrectionForm,
    initialValues: {earnings, deductions, reason: ''},
    savedMessage: t('payroll.correction.saved'),
  });
  const typed = checkForm(linesForm, form.values).value;
  const refusal = typed && slipRefusal(typed);
  const [basic, dearnessAllowance, houseRent, contribution] = PAY_PARTS.map(
    code => codedLine(code, ''),
  );
  const loanLines = (loans.data ?? [])
    .filter(
      loan =>
        loan.outstanding > 0 ||
        deductions.some(({loanId}) => loanId === loan.id),
    )
    .map(loan => loanLine(loan, ''));
  return (
    <FormScreen
      title={t('payroll.correction.title')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('payroll.correction.replace')}
      disabled={Boolean(refusal)}>
      <Note text={t('payroll.correction.about')} />
      <LineFields
        form={form}
        side="earnings"
        title={t('salary.earnings')}
        offers={[basic, dearnessAllowance, houseRent]}
      />
      <LineFields
        form={form}
        side="deductions"
        title={t('salary.deductions')}
        offers={[contribution, ...loanLines]}
      />
      {refusal ? (
        <FailureNote failure={refusal} />
      ) : (
        typed && (
          <Note
            title={t('salary.net')}
            text={
              netOf(typed) === net
                ? format.rupees(net)
                : t('payroll.run.wasBefore', {
                    previous: net,
                    amount: netOf(typed),
                  })
            }
          />
        )
      )}
      <ReasonField form={form} />
    </FormScreen>
  );
}

import {addCorrection} from '@sevabahi/rules/pay/arrears.js';
import {
  codedLine,
  loanLine,
  netOf,
  slipRefusal,
} from '@sevabahi/rules/pay/slips.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {lockOtherEmployee} from '../../registers/employees.js';
import {readLoansOf} from '../../registers/loans.js';
import {notify} from '../../registers/notifications.js';
import {PAY_SLIP, replacePaySlip} from '../../registers/paySlips.js';
import {readSlip} from './queries.js';

/** A line sent with only the label that it had before is still that line. */
function resolveLines(lines, earlierLines, loans) {
  const unclaimed = [...earlierLines];
  const claim = label => {
    const index = unclaimed.findIndex(line => line.label === label);
    return index < 0 ? {} : unclaimed.splice(index, 1)[0];
  };
  return lines.map(line => {
    const {label, amount} = line;
    const {code, loanId} = line.code || line.loanId ? line : claim(label);
    if (!loanId) {
      return code ? codedLine(code, amount) : {label, amount};
    }
    const loan = loans.find(({id}) => id === loanId);
    if (!loan) {
      throw new Refusal('unknown_loan');
    }
    return loanLine(loan, amount);
  });
}

const audited = (month, slip) => ({
  month,
  earnings: slip.earnings,
  deductions: slip.deductions,
  net: netOf(slip),
});

export const correctSlip = transactional(async (context, id, input) => {
  if (await isRepeat(context, `correct slip ${id}`, input)) {
    return readSlip(context, id);
  }
  const {employeeId, month} = await readSlip(context, id);
  await lockOtherEmployee(context, employeeId);
  const refusal = slipRefusal(input);
  if (refusal) {
    throw refusal;
  }
  const {workings, ...slip} = await context.db.one(
    sql`select ${PAY_SLIP}, workings from pay_slips p where id = ${id}`,
  );
  const loans = await readLoansOf(context, [employeeId]);
  const lines = {
    earnings: resolveLines(input.earnings, slip.earnings, loans),
    deductions: resolveLines(input.deductions, slip.deductions, loans),
  };
  const {reason} = input;
  await recordAudit(context, {
    entity: 'paySlip',
    entityId: id,
    employeeId,
    before: audited(month, slip),
    after: audited(month, lines),
    reason,
  });
  await replacePaySlip(context, slip, {
    ...lines,
    reason,
    workings: workings && {
      ...workings,
      corrected: addCorrection(slip, lines, workings.corrected),
    },
  });
  await notify(context, employeeId, {
    key: 'slip_corrected',
    values: {month},
    targetType: 'paySlip',
    targetId: id,
  });
  return readSlip(context, id);
});

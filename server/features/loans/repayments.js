import {firstDayOf, monthOf, shiftMonth} from '@sevabahi/rules/dates.js';
import {isReversible} from '@sevabahi/rules/loans.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {lockOtherEmployee} from '../../registers/employees.js';
import {addRecoveries} from '../../registers/loans.js';
import {notify} from '../../registers/notifications.js';
import {readLoan} from './queries.js';

async function lockLoan(context, id) {
  await lockOtherEmployee(context, (await readLoan(context, id)).employeeId);
  return readLoan(context, id);
}

async function enter(context, loan, entry, noticeKey) {
  const {id, employeeId, loanName, outstanding} = loan;
  const {date, amount, reason} = entry;
  await addRecoveries(context, [{...entry, loanId: id, month: monthOf(date)}]);
  await recordAudit(context, {
    entity: 'loan',
    entityId: id,
    employeeId,
    before: {loanName, outstanding},
    after: {loanName, date, amount, outstanding: outstanding - amount},
    reason,
  });
  await notify(context, employeeId, {
    key: noticeKey,
    values: {amount: Math.abs(amount)},
    targetType: 'loan',
    targetId: id,
  });
  return readLoan(context, id);
}

function checkRepayment({date, amount}, {startMonth, outstanding}, today) {
  if (date > today) {
    throw new Refusal('repayment_in_future', {field: 'date'});
  }
  const earliest = firstDayOf(shiftMonth(startMonth, -1));
  if (date < earliest) {
    throw new Refusal('repayment_too_early', {
      field: 'date',
      values: {date: earliest},
    });
  }
  if (amount > outstanding) {
    throw new Refusal('over_outstanding', {
      field: 'amount',
      values: {outstanding},
    });
  }
}

/** Money paid back outside a slip. It shortens the loan; the monthly recovery stays. */
export const recordRepayment = transactional(async (context, loanId, input) => {
  if (await isRepeat(context, `repay ${loanId}`, input)) {
    return readLoan(context, loanId);
  }
  const loan = await lockLoan(context, loanId);
  checkRepayment(input, loan, context.today);
  return enter(
    context,
    loan,
    {...input, kind: 'repayment'},
    'repayment_recorded',
  );
});

export const reverseRepayment = transactional(async (context, id, input) => {
  const loanId = sql`(select loan_id from loan_recoveries where id = ${id})`;
  if (await isRepeat(context, `reverse ${id}`, input)) {
    return readLoan(context, loanId);
  }
  const loan = await lockLoan(context, loanId);
  const repayment = loan.recoveries.find(recovery => recovery.id === id);
  if (!isReversible(repayment, loan)) {
    throw new Refusal('state_conflict');
  }
  return enter(
    context,
    loan,
    {
      ...input,
      kind: 'reversal',
      reversesId: id,
      date: context.today,
      amount: -repayment.amount,
    },
    'repayment_reversed',
  );
});

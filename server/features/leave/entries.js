import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {lockOtherEmployee} from '../../registers/employees.js';
import {
  addLedgerEntry,
  findLeaveBalance,
  LEDGER_ENTRY,
} from '../../registers/leaveLedger.js';
import {settleEmployee} from '../leaveYear/settle.js';

function checkEntry({date, change}, account, {joiningDate}, today) {
  if (!account) {
    throw new Refusal('no_leave_account', {field: 'leaveCode'});
  }
  const {openedOn, balance} = account;
  if (date > today) {
    throw new Refusal('entry_in_future', {field: 'date'});
  }
  if (date < joiningDate) {
    throw new Refusal('entry_before_joining', {
      field: 'date',
      values: {joiningDate},
    });
  }
  if (openedOn && date < openedOn) {
    throw new Refusal('entry_before_opening', {
      field: 'date',
      values: {openedOn},
    });
  }
  if (openedOn && change === 0) {
    throw new Refusal('entry_changes_nothing', {field: 'change'});
  }
  if (change < 0 && balance + change < 0) {
    throw new Refusal('insufficient_balance', {
      field: 'change',
      values: {available: balance},
    });
  }
}

/** An administrator's entry. An account's first is its opening balance; later ones adjust it. */
export const enterLeave = transactional(async (context, employeeId, input) => {
  if (await isRepeat(context, `enter leave ${employeeId}`, input)) {
    return context.db.one(
      sql`select ${LEDGER_ENTRY} from leave_ledger where id = ${input.id}`,
    );
  }
  const employee = await lockOtherEmployee(context, employeeId);
  const account = await findLeaveBalance(context, employeeId, input.leaveCode);
  checkEntry(input, account, employee, context.today);
  const entry = await addLedgerEntry(context, {
    ...input,
    employeeId,
    kind: account.openedOn ? 'adjustment' : 'opening',
  });
  const {leaveCode, date, change, reason} = entry;
  await recordAudit(context, {
    entity: 'leaveEntry',
    entityId: entry.id,
    employeeId,
    before: account.openedOn && {leaveCode, balance: account.balance},
    after: {leaveCode, date, change, balance: account.balance + change},
    reason,
  });
  await settleEmployee(context, employee);
  return entry;
});

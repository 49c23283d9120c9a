import {getServiceDateAdjustments} from '@sevabahi/rules/leaveAdjustments.js';
import {sql} from '../../db/sql.js';
import {
  addExplainedLines,
  readLeaveLedger,
} from '../../registers/leaveLedger.js';
import {readLeaveTypes} from '../leave/types.js';
import {settleEmployee} from './settle.js';

const readJoiningOrderDates = ({db, today}, employeeId) =>
  db.value(sql`
    select coalesce(json_agg(effective_date order by effective_date), '[]') from service_events
    where employee_id = ${employeeId} and type = 'joining' and source = 'live'
      and not struck_out and effective_date <= ${today}`);

const readSanctionedLeave = ({db}, employeeId) =>
  db.all(sql`
    select account_code, lower(held_dates) as from_date, upper(held_dates) - 1 as to_date,
      account_days / (particulars ->> 'days')::int as factor
    from applications
    where employee_id = ${employeeId} and kind = 'leave' and state = 'sanctioned'
      and not isempty(held_dates)`);

/**
 * Adjusts and settles the employee's leave accounts for their current joining order
 * and retirement date. It is idempotent. The caller holds the employee's lock.
 */
export async function reconcileLeaveAccounts(context, employee) {
  const {id: employeeId, retirementDate} = employee;
  const types = await readLeaveTypes(context);
  const ledger = await readLeaveLedger(context, employeeId);
  const sanctionedLeave = await readSanctionedLeave(context, employeeId);
  const joiningOrderDates = await readJoiningOrderDates(context, employeeId);
  const accounts = ledger
    .filter(({kind}) => kind === 'opening')
    .map(({leaveCode, date}) => ({
      type: types.find(({code}) => code === leaveCode),
      openedOn: date,
      retirementDate,
      lines: ledger.filter(line => line.leaveCode === leaveCode),
      sanctionedLeave: sanctionedLeave.filter(
        ({accountCode}) => accountCode === leaveCode,
      ),
    }));
  await addExplainedLines(
    context,
    accounts.map(account => ({
      employeeId,
      leaveCode: account.type.code,
      lines: getServiceDateAdjustments(account, joiningOrderDates),
    })),
  );
  await settleEmployee(context, employee);
}

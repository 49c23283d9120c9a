import {addMonths} from '@sevabahi/rules/dates.js';
import {joiningLine} from '@sevabahi/rules/leaveYear.js';
import {
  addExplainedLines,
  readLeaveBalances,
} from '../../registers/leaveLedger.js';
import {readLeaveTypes} from '../leave/types.js';
import {settleEmployee} from './settle.js';

// Someone who joined earlier has a paper account, whose balance must be brought forward.
const RECENT_MONTHS = 6;

/** For a joining order that has taken effect. The caller holds the employee's lock. */
export async function openAccountsOnJoining(context, employee, joinedOn) {
  const {id, retirementDate} = employee;
  if (
    joinedOn < addMonths(context.today, -RECENT_MONTHS) ||
    joinedOn > retirementDate
  ) {
    return;
  }
  const types = await readLeaveTypes(context);
  const balances = await readLeaveBalances(context, id);
  await addExplainedLines(
    context,
    balances
      .filter(({openedOn}) => !openedOn)
      .map(({leaveCode}) => ({
        employeeId: id,
        leaveCode,
        lines: [
          joiningLine(
            types.find(({code}) => code === leaveCode),
            joinedOn,
            retirementDate,
          ),
        ],
      })),
  );
  await settleEmployee(context, employee);
}

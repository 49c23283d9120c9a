import {addMonths} from '@sevabahi/rules/dates.js';
import {RECENT_JOINING_MONTHS} from '@sevabahi/rules/leaveAdjustments.js';
import {joiningLine} from '@sevabahi/rules/leaveYear.js';
import {
  addExplainedLines,
  readLeaveBalances,
} from '../../registers/leaveLedger.js';
import {readLeaveTypes} from '../leave/types.js';

/** For a joining order that has taken effect. The caller holds the employee's lock, and then settles the accounts. */
export async function openAccountsOnJoining(context, employee, joinedOn) {
  const {id, retirementDate} = employee;
  if (
    joinedOn < addMonths(context.today, -RECENT_JOINING_MONTHS) ||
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
}

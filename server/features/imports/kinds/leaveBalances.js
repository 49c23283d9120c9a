import {randomUUID} from 'node:crypto';
import {sql} from '../../../db/sql.js';
import {queueJob} from '../../../jobs/queue.js';
import {addOpeningBalances} from '../../../registers/legacyRecords.js';
import {date, days, optional, required} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {
  employeeCode,
  employeeIdsOf,
  leaveCode,
  loadLeaveTypes,
} from './references.js';

export default {
  columns: {
    employeeCode,
    leaveCode: required(leaveCode, 'leaveType', 'leave', 'type'),
    balance: required(days(0, 2000), 'openingBalance', 'change'),
    date: optional(
      date(),
      'asOn',
      'asOf',
      'asOnDate',
      'asOfDate',
      'openingDate',
    ),
  },
  load: async context => ({leaveTypes: await loadLeaveTypes(context)}),

  shape({employee, balance, ...given}, {leaveTypes, today}) {
    const entry = {
      id: randomUUID(),
      employeeId: employee.id,
      leaveCode: given.leaveCode,
      date: given.date ?? today,
      change: balance,
      reason: 'Opening balance',
    };
    if (
      leaveTypes.byCode.get(entry.leaveCode).accountCode !== entry.leaveCode
    ) {
      throw new RowProblem('no_leave_account').at('leaveCode');
    }
    if (entry.date > today) {
      throw new RowProblem('entry_in_future').at('date');
    }
    if (entry.date < employee.joiningDate) {
      throw new RowProblem('entry_before_joining', {
        joiningDate: employee.joiningDate,
      }).at('date');
    }
    return entry;
  },

  locksEmployees: true,
  keyOf: entry => `${entry.employeeId} ${entry.leaveCode}`,
  findPresent: ({db}, entries) =>
    db.all(sql`
      select employee_id, leave_code, date, change from leave_ledger
      where kind = 'opening' and employee_id = any(${employeeIdsOf(entries)})`),
  differsAt: (entry, present, given) =>
    (entry.change !== present.change && 'balance') ||
    (given.date && entry.date !== present.date && 'date'),
  save: addOpeningBalances,
  entity: 'leaveEntry',
  // Credits that have fallen due since a balance's date follow at once.
  afterSaving: context =>
    queueJob(context, 'settleLeaveYear', {}, {key: 'settleLeaveYear'}),
};

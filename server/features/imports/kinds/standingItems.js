import {randomUUID} from 'node:crypto';
import {STANDING_KINDS} from '@sevabahi/rules/pay/slips.js';
import {sql} from '../../../db/sql.js';
import {
  addStandingItems,
  STANDING_ITEM,
} from '../../../registers/standingItems.js';
import {
  choice,
  month,
  openEnded,
  optional,
  required,
  rupees,
  text,
  TILL_DATE,
} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {employeeCode, employeeIdsOf} from './references.js';

export default {
  columns: {
    employeeCode,
    kind: required(
      choice('word', STANDING_KINDS, {
        earning: ['earnings', 'allowance'],
        deduction: ['deductions'],
      }),
      'type',
    ),
    label: required(text(80), 'item', 'itemName'),
    amount: required(rupees()),
    fromMonth: required(month(), 'startMonth', 'from'),
    toMonth: optional(openEnded(month()), 'endMonth', 'to'),
  },

  shape({employee, kind, label, amount, fromMonth, toMonth = TILL_DATE}) {
    const lastMonth = toMonth === TILL_DATE ? null : toMonth;
    if (lastMonth && lastMonth < fromMonth) {
      throw new RowProblem('end_month_before_start').at('toMonth');
    }
    return {
      id: randomUUID(),
      employeeId: employee.id,
      kind,
      label,
      amount,
      fromMonth,
      toMonth: lastMonth,
    };
  },

  locksEmployees: true,
  keyOf: item =>
    `${item.employeeId} ${item.fromMonth} ${item.label.toLowerCase()}`,
  findPresent: ({db}, items) =>
    db.all(
      sql`select ${STANDING_ITEM} from standing_items where employee_id = any(${employeeIdsOf(items)})`,
    ),
  differsAt: (item, present) =>
    ['kind', 'amount', 'toMonth'].find(name => item[name] !== present[name]),
  save: addStandingItems,
  entity: 'standingItem',
};

import {formatMonth} from '@sevabahi/rules/dates.js';
import {formatRupees} from '@sevabahi/rules/money.js';
import {totalOf} from '@sevabahi/rules/pay/slips.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {facts, note, paragraph, table} from '../../documents/blocks.js';
import {rupeesInWords} from '../../documents/rupeesInWords.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {findPaySlip} from '../../registers/paySlips.js';
import {figureColumn, identityOf} from './wording.js';

const linesTable = (title, lines) =>
  table({
    columns: [{title}, figureColumn('Amount', 110)],
    rows: lines.map(({label, amount}) => [label, formatRupees(amount)]),
    total: [`Total ${title.toLowerCase()}`, formatRupees(totalOf(lines))],
  });

export async function paySlipPaper(context, id) {
  const slip = await findPaySlip(context, id);
  if (!slip) {
    throw new Refusal('not_found');
  }
  const employee = await findEmployeeInReach(context, slip.employeeId);
  return {
    title: `Pay Slip for ${formatMonth(slip.month)}`,
    employee,
    blocks: [
      facts(identityOf(employee, 'Present designation')),
      linesTable('Earnings', slip.earnings),
      linesTable('Deductions', slip.deductions),
      paragraph(
        `Net pay: ${formatRupees(slip.net)}\n${rupeesInWords(slip.net)}`,
        'strong',
      ),
      slip.corrected &&
        note('This slip was corrected, and replaces any earlier copy.'),
    ],
  };
}

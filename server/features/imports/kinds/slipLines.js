import {codedLine, totalOf} from '@sevabahi/rules/pay/slips.js';
import {optional, rupees, text} from '../reader/columns.js';
import {inColumn, RowProblem} from '../reader/RowProblem.js';
import {isBlank, plainName} from '../reader/text.js';

const money = rupees(0);
const label = text(80);

/** Column → [its side of the slip, its line, its other headers]. */
const USUAL_LINES = {
  basicPay: ['earnings', codedLine('basic'), 'basic'],
  dearnessAllowance: ['earnings', codedLine('dearnessAllowance'), 'da'],
  houseRent: ['earnings', codedLine('houseRent'), 'houseRentAllowance', 'hra'],
  pensionContribution: ['deductions', codedLine('pensionContribution'), 'nps'],
  gpf: ['deductions', {label: 'GPF'}, 'generalProvidentFund'],
  incomeTax: ['deductions', {label: 'Income tax'}, 'tds'],
};

const WHOLE_SIDE = {earnings: 'Earnings', deductions: 'Deductions'};

export const LINE_COLUMNS = {
  ...Object.fromEntries(
    Object.entries(USUAL_LINES).map(([name, [, , ...aliases]]) => [
      name,
      optional(money, ...aliases),
    ]),
  ),
  earnings: optional(money, 'totalEarnings', 'grossPay', 'gross'),
  deductions: optional(money, 'totalDeductions'),
};

/** The line that a file's own column stands for: `Earning: Transport`, `Deduction: Insurance` or `Loan: Computer advance`. */
export function lineOfColumn(title, {loanTypes}) {
  const [, word = '', name = title] =
    /^(earning|deduction|loan)s? ?[:.–-] ?(.+)$/i.exec(title) ?? [];
  if (/^[ed]/i.test(word)) {
    return {side: `${word.toLowerCase()}s`, line: {label: name}};
  }
  const type = loanTypes.byCode.get(loanTypes.choices.get(plainName(name)));
  if (type && (word || plainName(name) === plainName(type.name))) {
    return {side: 'deductions', line: {label: type.name, loanType: type.code}};
  }
}

/** A row's {earnings, deductions}. A total stands as one line when it is all that the row gives. */
export function gatherLines(given, cells, {lineColumns}) {
  const slip = {earnings: [], deductions: []};
  const add = (side, line, amount) =>
    amount > 0 && slip[side].push({...line, amount});
  for (const [name, [side, line]] of Object.entries(USUAL_LINES)) {
    add(side, line, given[name]);
  }
  for (const {side, line, place} of lineColumns) {
    if (!isBlank(cells[place] ?? '')) {
      inColumn(place, () =>
        add(
          side,
          {...line, label: label.read(line.label)},
          money.read(cells[place]),
        ),
      );
    }
  }
  for (const [side, lines] of Object.entries(slip)) {
    if (lines.length === 0) {
      add(side, {label: WHOLE_SIDE[side]}, given[side]);
    } else if (side in given && given[side] !== totalOf(lines)) {
      throw new RowProblem('import_wrong_total', {total: totalOf(lines)}).at(
        side,
      );
    }
  }
  return slip;
}

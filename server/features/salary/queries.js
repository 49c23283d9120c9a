import {arrearsByMonth} from '@sevabahi/rules/pay/arrears.js';
import {
  financialYearOf,
  monthsOfFinancialYear,
} from '@sevabahi/rules/pay/slips.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {sql, when} from '../../db/sql.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {PAY_SLIP} from '../../registers/paySlips.js';

const SELECT_SLIPS = sql`select ${PAY_SLIP}, workings -> 'drawn' as drawn from pay_slips p`;

const present = ({drawn, ...slip}) => ({
  ...slip,
  arrears: arrearsByMonth(slip.month, drawn),
});

export async function listSlips({db}, employee, {year, ...page}) {
  const {fromMonth, toMonth} = monthsOfFinancialYear(year);
  const {items, next} = await readPage(
    db,
    sql`${SELECT_SLIPS} where employee_id = ${employee.id} ${when(year, sql`and month between ${fromMonth} and ${toMonth}`)}`,
    {...page, by: ['month'], descending: true},
  );
  return {items: items.map(present), next};
}

export async function readSlip(context, id) {
  const slip = await context.db.one(sql`${SELECT_SLIPS} where id = ${id}`);
  if (!slip) {
    throw new Refusal('not_found');
  }
  await findEmployeeInReach(context, slip.employeeId);
  return present(slip);
}

/** Each financial year's totals, newest first. */
export async function listYears({db}, employee) {
  const slips = await db.all(sql`
    select month, gross, net from pay_slips where employee_id = ${employee.id} order by month desc`);
  const items = [];
  for (const {month, gross, net} of slips) {
    const year = financialYearOf(month);
    if (items.at(-1)?.year !== year) {
      items.push({year, slips: 0, earnings: 0, deductions: 0, net: 0});
    }
    const totals = items.at(-1);
    totals.slips++;
    totals.earnings += gross;
    totals.deductions += gross - net;
    totals.net += net;
  }
  return {items, next: null};
}

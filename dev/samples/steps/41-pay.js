import {
  countDays,
  endOfMonth,
  firstDayOf,
  halfYearOf,
  monthOf,
  shiftMonth,
} from '@sevabahi/rules/dates.js';
import {sql} from '../../../server/db/sql.js';
import {runPay} from '../../../server/features/payroll/payRun.js';
import {houseRents, rates} from '../../../server/features/payroll/rates.js';
import {addStandingItems} from '../../../server/registers/standingItems.js';

const MONTHS_PAID = 15;
const HOUSE_RENT = {directorate: 20, pensions: 20, division: 20};

function standingItemsOf({id, role, pensionScheme}, fromMonth) {
  const senior = role !== 'employee';
  return [
    ['earning', 'Transport allowance', senior ? 3600 : 1800],
    ['deduction', 'Group insurance', senior ? 400 : 200],
    pensionScheme === 'ops' && ['deduction', 'GPF', senior ? 15_000 : 6000],
    senior && ['deduction', 'Income tax', 14_500],
  ]
    .filter(Boolean)
    .map(([kind, label, amount]) => ({
      employeeId: id,
      kind,
      label,
      amount,
      fromMonth,
    }));
}

/** Pays everyone up to last month, which leaves this month's run to try. */
export default async function addPay({today, offices, people, as}) {
  const firstMonth = shiftMonth(monthOf(today), -MONTHS_PAID);
  const adminIn = month =>
    as('A101', countDays(endOfMonth(firstDayOf(month)), today) - 1);

  for (const [key, {id}] of Object.entries(offices)) {
    await houseRents.set(adminIn(firstMonth), {
      officeId: id,
      fromDate: firstDayOf(firstMonth),
      value: HOUSE_RENT[key] ?? 10,
    });
  }
  await addStandingItems(
    adminIn(firstMonth),
    Object.values(people).flatMap(person =>
      standingItemsOf(person, firstMonth),
    ),
  );

  let dearness = {value: 55};
  for (let index = 0; index < MONTHS_PAID; index++) {
    const month = shiftMonth(firstMonth, index);
    // Each half-year's rise is announced three months late, and brings arrears.
    const {fromDate} = halfYearOf(firstDayOf(shiftMonth(month, -3)));
    if (fromDate !== dearness.fromDate) {
      dearness = await rates.set(adminIn(month), {
        name: 'dearnessAllowance',
        fromDate,
        value: dearness.value + 3,
      });
    }
    await runPay(adminIn(month), {month});
  }

  const {db, now} = as('A101', 5);
  await db.run(sql`
    update notifications set read = true where text_key ~ '^(slip|loan)_' and created_at < ${now}`);
}

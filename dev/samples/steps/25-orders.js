import {
  countDays,
  firstDayOf,
  monthOf,
  shiftMonth,
} from '@sevabahi/rules/dates.js';
import {sql} from '../../../server/db/sql.js';
import {correctEvent} from '../../../server/features/orders/corrections.js';
import {recordOrder} from '../../../server/features/orders/orders.js';
import {adminFor, payIn} from './20-careers.js';

async function addIncrement({today, as}, person, year) {
  const effectiveDate = `${year}-07-01`;
  const context = as(adminFor(person), countDays(effectiveDate, today) - 1);
  const basicPay = payIn(year, person);
  const isMistyped = person.employeeCode === 'E401';
  const {id} = await recordOrder(context, person.id, {
    type: 'payRevision',
    effectiveDate,
    details: {
      basicPay: isMistyped ? basicPay - 1000 : basicPay,
      orderNumber: `Estt/${year}/41`,
      remarks: 'Annual increment',
    },
  });
  if (isMistyped) {
    await correctEvent(context, id, {
      details: {basicPay},
      reason: 'Mistyped from the increment order',
    });
  }
}

export default async function addOrders(department) {
  const {today, offices, people, as} = department;
  const year = Number(today.slice(0, 4)) - (today.slice(5) < '07' ? 1 : 0);
  for (const person of Object.values(people)) {
    // An earlier one came with the paper book.
    if (`${year}-07-01` > person.recordedOn) {
      await addIncrement(department, person, year);
    }
  }
  // Everyone saw that news long ago.
  await as().db.run(sql`update notifications set read = true`);

  await recordOrder(as('O303', 3), people.E423.id, {
    type: 'transfer',
    effectiveDate: firstDayOf(shiftMonth(monthOf(today), 2)),
    details: {
      officeId: offices.dewas.id,
      postId: offices.dewas.posts['Seed Inspector'].id,
      orderNumber: `Estt/${today.slice(0, 4)}/7`,
    },
  });
}

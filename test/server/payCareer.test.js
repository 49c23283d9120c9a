import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, shiftMonth} from '@sevabahi/rules/dates.js';
import fc from 'fast-check';
import {decide, giveBackRequest, tryLeave} from '../support/leave.js';
import {correct, edit, recordOrder, strikeOut} from '../support/orders.js';
import {setDearness} from '../support/pay.js';
import {createWorld} from '../support/world.js';

const JOINING_DATE = '2025-01-01';
const RETIREMENT_DATE = '2040-01-31';
const MONTH_COUNT = 14;
// A day's half pay at any multiple of 10% is a whole rupee, so the expected values need no rounding.
const PAY_UNIT = 260_400;
const PAY_SHARES = {EOL: 0, HPL: 0.5, COM: 1};
// Large enough that no recovery makes a net negative.
const STANDING_EARNING = 50_000_000;

const getLatestValue = (entries, field, date) =>
  entries
    .filter(entry => entry[field] !== undefined && entry.date <= date)
    .sort((a, b) => a.date.localeCompare(b.date))
    .at(-1)[field];

/** Sums a month's gross pay day by day, independently of rules/pay. */
function getExpectedGross({orders, rates, leaves}, month) {
  const dailyRates = [];
  for (
    let date = `${month}-01`;
    date.startsWith(month);
    date = addDays(date, 1)
  ) {
    const leave = leaves.find(
      ({fromDate, toDate}) => fromDate <= date && date <= toDate,
    );
    const percent =
      100 +
      getLatestValue(rates, 'percent', date) +
      getLatestValue(orders, 'rentPercent', date);
    dailyRates.push(
      getLatestValue(orders, 'basicPay', date) *
        (PAY_SHARES[leave?.leaveCode] ?? 1) *
        percent,
    );
  }
  return (
    dailyRates.reduce((sum, rate) => sum + rate) / (100 * dailyRates.length)
  );
}

/** Returns an employee, a `model` of their registers, and `operations` that change both. */
async function createCareer(world) {
  const {admin} = world;
  const offices = [];
  for (const rentPercent of [10, 20, 30]) {
    const {id} = await world.addOffice();
    await admin.post(`/admin/offices/${id}/house-rents`, {
      fromDate: JOINING_DATE,
      value: rentPercent,
    });
    const officer = await world.addEmployee({officeId: id, role: 'officer'});
    offices.push({id, rentPercent, officer});
  }
  const employee = await world.addEmployee({
    officeId: offices[0].id,
    joiningDate: JOINING_DATE,
    leave: {HPL: 2000},
  });
  await admin.post(`/admin/employees/${employee.id}/standing-items`, {
    kind: 'earning',
    label: 'Other',
    amount: STANDING_EARNING,
    fromMonth: '2025-01',
  });
  await recordOrder(admin, employee, 'joining', JOINING_DATE, {
    basicPay: PAY_UNIT,
  });
  await setDearness(world, JOINING_DATE, 50);
  const orders = [{date: JOINING_DATE, basicPay: PAY_UNIT, rentPercent: 10}];
  const rates = [{date: JOINING_DATE, percent: 50}];
  const leaves = [];

  async function sanction(application) {
    const {officeId} = await employee.get('/me');
    await decide(
      offices.find(({id}) => id === officeId).officer,
      application,
      'sanction',
    );
  }
  const operations = {
    async revisePay(date, number) {
      const basicPay = PAY_UNIT * (1 + (number % 4));
      const {id} = await recordOrder(admin, employee, 'payRevision', date, {
        basicPay,
      });
      orders.push({id, date, basicPay});
    },
    async recordTransfer(date, number) {
      const {id: officeId, rentPercent} = offices[number % offices.length];
      const {id} = await recordOrder(admin, employee, 'transfer', date, {
        officeId,
      });
      orders.push({id, date, rentPercent});
    },
    async redateOrder(date, number) {
      const order = orders[number % orders.length];
      if (order.id && order.date !== date) {
        await correct(admin, order, {effectiveDate: date});
        order.date = date;
      }
    },
    async strikeOutOrder(_, number) {
      const index = number % orders.length;
      if (orders[index].id) {
        await strikeOut(admin, orders.splice(index, 1)[0]);
      }
    },
    async setRate(date, number) {
      rates.push({date, percent: 10 * (number % 9)});
      await setDearness(world, date, rates.at(-1).percent);
    },
    async takeLeave(date, number) {
      const leaveCode = Object.keys(PAY_SHARES)[number % 3];
      const {status, body} = await tryLeave(
        employee,
        date,
        addDays(date, number % 40),
        {leaveCode},
      );
      if (status === 201) {
        await sanction(body);
        leaves.push(body);
      }
    },
    async giveLeaveBack(_, number) {
      const leave = leaves[number % leaves.length];
      const dayCount = number % 4;
      const firstFreeDate = leave && addDays(leave.fromDate, dayCount);
      if (leave && firstFreeDate <= leave.toDate) {
        const request = giveBackRequest(
          leave,
          dayCount > 0 ? firstFreeDate : undefined,
        );
        await sanction(await employee.post(...request));
        leave.toDate = addDays(firstFreeDate, -1);
      }
    },
    async postWithWrongRetirementDate() {
      const {today} = world.context();
      await edit(admin, 'employees', employee, {
        retirementDate: addDays(today, -5),
      });
      await admin.post('/admin/pay-runs', {month: today.slice(0, 7)});
      await edit(admin, 'employees', employee, {
        retirementDate: RETIREMENT_DATE,
      });
    },
  };
  return {employee, model: {orders, rates, leaves}, operations};
}

/** Maps each month to the gross pay drawn for it, on its own slip and as arrears. */
function sumGrossByMonth(slips) {
  const totals = {};
  for (const {month, earnings, arrears} of slips) {
    const ownLines = earnings
      .filter(({code}) =>
        ['basic', 'dearnessAllowance', 'houseRent'].includes(code),
      )
      .map(({amount}) => ({month, amount}));
    for (const line of [...ownLines, ...arrears]) {
      totals[line.month] = (totals[line.month] ?? 0) + line.amount;
    }
  }
  return totals;
}

for (const seed of [1, 2]) {
  test(`after random back-dated, future and undone changes, each month is paid what a day-by-day count gives (seed ${seed})`, async () => {
    const world = await createWorld({now: '2026-06-01T05:00:00Z'});
    const {employee, model, operations} = await createCareer(world);
    const anyChange = fc.record({
      name: fc.constantFrom(...Object.keys(operations)),
      dayOffset: fc.oneof(
        fc.integer({min: -60, max: 45}),
        fc.integer({min: -330, max: 0}),
      ),
      number: fc.nat(999),
    });
    const anyStep = fc.record({
      changes: fc.array(anyChange, {maxLength: 6}),
      monthOffsets: fc.array(fc.integer({min: -3, max: 1}), {maxLength: 3}),
    });
    const steps = fc.sample(anyStep, {
      seed,
      numRuns: MONTH_COUNT,
      unbiased: true,
    });
    const finalStep = {changes: [], monthOffsets: [1]};

    for (const [index, step] of [...steps, finalStep].entries()) {
      const month = shiftMonth('2026-06', index);
      world.clock.set(`${month}-20T05:00:00Z`);
      await world.runJob('applyDueOrders');
      for (const {name, dayOffset, number} of step.changes) {
        await operations[name](addDays(`${month}-20`, dayOffset), number);
      }
      for (const offset of step.monthOffsets) {
        await world.admin.post('/admin/pay-runs', {
          month: shiftMonth(month, offset),
        });
      }
    }

    const {items: slips} = await employee.get('/payslips');
    assert.ok(slips.some(({arrears}) => arrears.length > 0));
    assert.deepEqual(
      sumGrossByMonth(slips),
      Object.fromEntries(
        slips.map(({month}) => [month, getExpectedGross(model, month)]),
      ),
    );
  });
}

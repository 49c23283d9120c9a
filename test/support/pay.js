import {decide} from './leave.js';

export const loanFields = (amount = 10_000, instalments = 3, fields) => ({
  loanType: 'general',
  amount,
  instalments,
  purpose: 'Roof repairs',
  ...fields,
});

/** Gives the Loan. */
export async function sanctionLoan(person, officer, ...terms) {
  const application = await person.post(
    '/loan-applications',
    loanFields(...terms),
  );
  await decide(officer, application, 'sanction');
  return (await person.get('/loans')).items[0];
}

export const setDearness = ({admin}, fromDate, value) =>
  admin.post('/admin/rates', {name: 'dearnessAllowance', fromDate, value});

export const revisePay = ({admin}, {id}, effectiveDate, basicPay) =>
  admin.post(`/employees/${id}/service-events`, {
    type: 'payRevision',
    effectiveDate,
    details: {orderNumber: 'Pay/1', basicPay},
  });

/** Someone on `basicPay` since July 2026, in an office of their own so that its pay runs are theirs alone. */
export async function addPayee(world, basicPay, fields) {
  const {id: officeId} = await world.addOffice();
  const person = await world.addEmployee({officeId, ...fields});
  if (basicPay) {
    await revisePay(
      world,
      person,
      fields?.joiningDate > '2026-07' ? fields.joiningDate : '2026-07-01',
      basicPay,
    );
  }
  const run = (month, query = '') =>
    world.admin.post(`/admin/pay-runs${query}`, {month, officeId});
  const slipFor = async month =>
    (await person.get('/payslips')).items.find(slip => slip.month === month);
  return {
    ...person,
    run,
    slipFor,
    async paidFor(month) {
      await run(month);
      return slipFor(month);
    },
    addOfficer: () => world.addEmployee({officeId, role: 'officer'}),
  };
}

/** A slip's lines as label → amount, with deductions below zero. */
export const linesOf = ({earnings, deductions}) =>
  Object.fromEntries([
    ...earnings.map(({label, amount}) => [label, amount]),
    ...deductions.map(({label, amount}) => [label, -amount]),
  ]);

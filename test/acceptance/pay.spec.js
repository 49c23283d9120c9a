import {revisePay, sanctionLoan} from '../support/pay.js';
import {test} from './support/fixtures.js';

async function openPayroll(openPhone) {
  const admin = await openPhone('A101');
  await admin.tab('More');
  await admin.tap('Pay and loans');
  return admin;
}

test('a pay revision and a sanctioned loan reach the slip and the Loan Account', async ({
  server,
  openPhone,
}) => {
  const [arjun, officer, recordsAdmin] = await Promise.all(
    ['E402', 'O301', 'A101'].map(server.findByCode),
  );
  await revisePay(
    {admin: server.as(recordsAdmin)},
    arjun,
    '2027-01-01',
    70_000,
  );
  await sanctionLoan(server.as(arjun), server.as(officer), 10_000, 3);

  const admin = await openPayroll(openPhone);
  await admin.inspect('payroll');
  await admin.tap(/^Pay run/);
  await admin.choose('Month', 'Feb 2027');
  await admin.choose('Office', /^District Office, Dewas/);
  await admin.inspect('pay-run');
  await admin.tap('Preview');
  await admin.sees('New slips', /^Pay has changed/, /Basic pay: ₹70,000, was/);
  await admin.inspect('pay-run-preview');
  await admin.tap(/^Post \d+ slips/);
  await admin.sees('Post the pay for Feb 2027?');
  await admin.tap('Post');
  await admin.sees(/^\d+ slips posted/);
  await admin.inspect('pay-run-posted');
  await admin.tap('Preview again');
  await admin.sees('There are no new slips to post');

  const employee = await openPhone('E402');
  await employee.tap(/^Notifications/);
  await employee.tap(/Your pay slip for Feb 2027 is ready/);
  // 70,000 with 64% and 10% of it and 1,800, less a tenth of 1,14,800, 200 and 3,334.
  await employee.sees(
    '₹44,800',
    '₹7,000',
    '₹1,23,600',
    '₹11,480',
    '₹3,334',
    '₹1,08,586',
  );
  await employee.inspect('pay-slip');
  await employee.tap('Back');
  await employee.tap('Back');
  await employee.tap('Loans');
  await employee.sees('Outstanding');
  await employee.inspect('loan-account');
  await employee.tap(/^General advance.*Recovered ₹3,334 Outstanding ₹6,666/);
  await employee.sees(
    '₹6,666 is left to pay.',
    '2 instalments remain. The last is ₹3,332, in Apr 2027.',
  );
  await employee.inspect('loan');
});

test('the Salary Account goes by financial year, and its slips open offline', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await phone.tap('Salary');
  await phone.sees('Net pay in 2026–27', 'Dec 2026');
  await phone.inspect('salary-account');
  await phone.page.context().setOffline(true);
  await phone.tap(/^Oct 2026.*With arrears/);
  await phone.sees(
    'Net pay for Oct 2026',
    'Arrears',
    'Computer advance',
    'Differences for other months',
  );
  await phone.tap('Back');
  await phone.tab('2025–26');
  await phone.sees('Net pay in 2025–26', 'Mar 2026');
  await phone.doesNotSee('Dec 2026');
});

test('an administrator keeps rates and house rent, and a back-dated one shows as arrears', async ({
  openPhone,
}) => {
  const admin = await openPayroll(openPhone);
  await admin.tap(/^Rates/);
  await admin.sees('64%', '₹25,00,000');
  await admin.inspect('rates');
  await admin.tap(/^Dearness allowance/);
  await admin.tap('Add a value');
  await admin.fill('Percentage', '66');
  await admin.fill('In force from', '01/07/2027');
  await admin.inspect('rate-form');
  await admin.tap('Save');
  await admin.sees('66%', 'Upcoming');
  await admin.inspect('rate-history');
  await admin.tap('Remove 66% from 1 Jul 2027');
  await admin.tap('Remove');
  await admin.doesNotSee('Upcoming');
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tap(/^House rent/);
  await admin.sees('20% of basic pay');
  await admin.inspect('house-rent');
  await admin.tap(/^Block Office, Bagli/);
  await admin.tap('Add a value');
  await admin.fill('Percentage', '12');
  await admin.fill('In force from', '01/11/2026');
  await admin.tap('Save');
  await admin.sees('12%');
  await admin.tap('Back');
  await admin.tap('Back');
  await admin.tap(/^Pay run/);
  await admin.tap('Preview');
  await admin.sees('Kailash Rawat', /Arrears: ₹[\d,]+, was\s₹0/);
});

test('an administrator keeps standing items and corrects a slip', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.fill(/^Search/, 'E401');
  await admin.tap(/^Sunita Sharma/);
  await admin.tap('Standing items');
  await admin.tap('Add a standing item');
  await admin.fill('Name on the slip', 'Income tax');
  await admin.fill('Amount each month', '2500');
  await admin.inspect('standing-item-form');
  await admin.tap('Save');
  await admin.tap('Edit Income tax');
  await admin.choose('Last month', 'Mar 2027');
  await admin.tap('Save');
  await admin.sees('₹2,500 deducted each month', 'Jan 2027 – Mar 2027');
  await admin.inspect('standing-items');
  await admin.tap('Back');

  await admin.tap('Salary Account');
  await admin.tap(/^Dec 2026/);
  await admin.tap('Correct this slip');
  await admin.inspect('slip-correction');
  await admin.tap('Remove Computer advance');
  await admin.tap('Other deduction');
  await admin.fill('Name of the new line', 'Flag Day fund');
  await admin.fill('Flag Day fund', '100');
  await admin.fill('Reason', 'The treasury held the instalment over');
  await admin.inspect('slip-correction-foot');
  await admin.tap('Replace the slip');
  await admin.sees(
    'An administrator has corrected this slip.',
    'Flag Day fund',
  );
  await admin.tap('Back');
  await admin.tap('Back');
  await admin.tap('Loan Account');
  await admin.tap(/Outstanding ₹40,000/);
  await admin.sees('Pay slip corrected');
});

test.describe('on a new server', () => {
  test.use({startFrom: 'empty'});

  test('the first pay run asks for the dearness allowance, and guesses no pay', async ({
    openPhone,
  }) => {
    const admin = await openPayroll(openPhone);
    await admin.tap(/^Pay run/);
    await admin.tap('Preview');
    await admin.sees('No dearness allowance rate is in force on 1 Jan 2027');
    await admin.tap('Add the rate');
    await admin.fill('Percentage', '58');
    await admin.tap('Save');
    await admin.sees('Exceptions (1)', 'The Service Book has no basic pay');
    await admin.inspect('pay-run-exceptions');
    await admin.tap('Done');
    await admin.tap('Back');
    await admin.tap('Back');
    await admin.tap('Salary');
    await admin.sees('No pay slips yet');
  });
});

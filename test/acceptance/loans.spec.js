import {expect, test} from './support/fixtures.js';

test('check 4: a loan cannot be rejected without a remark', async ({
  openPhone,
}) => {
  const officer = await openPhone('O301');
  await officer.tab('Inbox');
  await officer.tap(/^Deepak Mishra.*General advance/);
  await officer.sees('₹80,000', '₹3,334', '₹3,318');
  await officer.inspect('loan-decision');
  await officer.sees(
    '₹15,000, fully repaid',
    'Already recovered for loans',
    '₹4,834',
  );
  await officer.text('With this loan').scrollIntoViewIfNeeded();
  await officer.inspect('loan-history');
  await officer.tap('Reject');
  await officer.sees('Reject this application?');
  await expect(officer.button('Reject')).toBeDisabled();
  await officer.fill('Remark', '   ');
  await expect(officer.button('Reject')).toBeDisabled();
  await officer.fill('Remark', 'One advance is already running');
  await officer.tap('Reject');
  await officer.sees('Application rejected');
});

test('the loan form works out the recovery, and knows the ceiling and the retirement date', async ({
  openPhone,
}) => {
  const phone = await openPhone('E407');
  await phone.tap('Loans');
  await phone.sees('No loans yet');
  await phone.tap('Apply');
  await phone.choose('Loan type', 'Computer advance');
  await phone.fill('Amount', '60,000');
  await phone.fill('Instalments', '3');
  await phone.sees('This loan is limited to ₹50,000.');
  await expect(phone.button('Submit')).toBeDisabled();
  await phone.fill('Amount', '10000');
  await phone.sees(
    '₹3,334 a month',
    'from Feb 2027 to Apr 2027. The last is ₹3,332.',
  );
  await phone.doesNotSee('Instalments run past retirement');
  await phone.fill('Instalments', '24');
  await phone.sees('Instalments run past retirement');
  await phone.inspect('apply-loan');
  await phone.fill('Purpose', 'A computer for my son');
  await phone.tap('Submit');
  await phone.sees('₹10,000 in 24 instalments', 'Submitted');
});

test('an administrator keeps loan types, and records and reverses a repayment', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('More');
  await admin.tap('Pay and loans');
  await admin.tap(/^Loan types/);
  await admin.tap('Add a loan type');
  await admin.fill('Name', 'Bicycle advance');
  await admin.fill('Ceiling', '8000');
  await admin.inspect('loan-type-form');
  await admin.tap('Save');
  await admin.tap(/^Bicycle advance.*Up to ₹8,000/);
  await admin.control('checkbox', 'Employees can apply for it').click();
  await admin.tap('Save');
  await admin.sees('Not offered');
  await admin.inspect('loan-types');
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tab('Records');
  await admin.fill(/^Search/, 'E401');
  await admin.tap(/^Sunita Sharma/);
  await admin.tap('Loan Account');
  await admin.tap(/^Computer advance/);
  await admin.tap('Record a repayment');
  await admin.fill('Amount', '38001');
  await admin.fill('Reference', 'Challan 4471');
  await admin.tap('Save');
  await admin.sees('Only ₹38,000 is outstanding on this loan.');
  await admin.inspect('repayment');
  await admin.fill('Amount', '9000');
  await admin.tap('Save');
  await admin.sees('₹29,000 is left to pay.', 'Challan 4471');
  await admin.inspect('loan-as-admin');
  await admin.tap('Reverse ₹9,000');
  await admin.fill('Reason', 'The cheque was returned');
  await admin.tap('Reverse');
  await admin.sees('₹38,000 is left to pay.', 'Repayment reversed');
});

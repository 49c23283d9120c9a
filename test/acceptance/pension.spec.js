import {enterCareer, RETIRING, submitPapers} from '../support/pension.js';
import {expect, test} from './support/fixtures.js';

const COMMUTE = 'Share of pension to commute';

const clientOf = async (server, code) =>
  server.as(await server.findByCode(code));

const scrollTo = (phone, text) =>
  phone
    .text(text)
    .first()
    .evaluate(node => node.scrollIntoView());

async function fillRelative(phone, name, relation, born) {
  await phone.fill('Full name', name);
  await phone.choose('Relation', relation);
  await phone.fill('Date of birth', born);
}

async function fillBank(phone, again = '00123456789') {
  await phone.fill('Bank and branch', 'State Bank of India, Dewas');
  await phone.fill('Account number', '00123456789');
  await phone.fill('Account number again', again);
  await phone.fill('IFSC', 'sbin0001234');
}

const accept = phone =>
  phone.control('checkbox', 'I accept this declaration').click();

async function openCase(authority, name) {
  await authority.tab('Pension Queue');
  await authority.tap(new RegExp(`^${name}`));
  await authority.sees('Checklist');
}

async function decide(authority, action, remark) {
  await authority.tap(action);
  await authority.fill('Remark', remark);
  await authority.tap(action);
}

async function reopenPension(phone) {
  await phone.page.reload();
  await phone.tap('Pension');
}

test('check 7: the Pension tile shows at 20 months, and not at 30', async ({
  openPhone,
}) => {
  const early = await openPhone('E405');
  await early.sees('Service Book');
  await expect(early.button('Pension')).toHaveCount(0);
  const due = await openPhone('E404');
  await due.tap('Pension');
  await due.sees('Your retirement date is 30 Sep 2028');
  await due.inspect('pension-opening');
});

test('check 8: the employee sees an approval, and is notified', async ({
  openPhone,
}) => {
  const authority = await openPhone('P201');
  await authority.sees('Pension case waiting');
  await authority.tap('Open Pension Queue');
  await authority.sees('Waiting: 6 days');
  await authority.inspect('pension-queue');
  await openCase(authority, 'Pushpa Chouhan');
  await authority.sees('No gaps in the Service Book', 'Ramkishan Chouhan');
  await authority.inspect('pension-case');
  await authority.tap('Service Book');
  await authority.sees('Pay revision');
  await authority.tap('Back');
  await decide(authority, 'Approve', '');
  await authority.sees('Pension papers approved', 'No case is waiting');

  const employee = await openPhone('E408');
  await employee.tap(/^Notifications/);
  await employee.tap(/Your pension papers were approved/);
  await employee.sees(/^Approved$/, 'Approved · Harish Chandra Joshi');
  await employee.inspect('pension-approved');
});

test('the four steps check what is typed, and survive a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone('E404');
  await phone.tap('Pension');
  await phone.tap('Start pension papers');
  await phone.sees('Step 1 of 4', '72 half-years');
  await phone.inspect('pension-step-summary');
  await phone.tap(`More: ${COMMUTE}`);
  await phone.sees(/^5%$/);
  await phone.control('slider', COMMUTE).hover();
  const {y} = await phone.control('slider', COMMUTE).boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(340, y + 10, {steps: 10});
  await phone.sees(/^40%$/);
  await phone.page.mouse.up();
  await phone.tap(/^Commuted lump sum/);
  await phone.sees(/^40% of ₹/, /× 12 × 8.194 = ₹/, 'with paise dropped');
  await scrollTo(phone, COMMUTE);
  await phone.inspect('pension-commutation');
  await phone.tap('Next');

  await fillRelative(phone, 'Kamla Gupta', 'Spouse', '11021970');
  await phone.inspect('pension-step-family');
  await phone.tap('Add a nominee');
  await fillRelative(phone, 'Riya Gupta', 'Daughter', '05062012');
  await expect(phone.control('textbox', 'Share (%)')).toHaveValue('50');
  await phone.fill('Share (%)', '40');
  await phone.tap('Next');
  await phone.sees('Step 2 of 4', 'The shares must add up to 100%');
  await expect(phone.control('textbox', 'Guardian’s name')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await phone.inspect('pension-family-faults');
  await phone.fill('Share (%)', '50');
  await phone.fill('Guardian’s name', 'Kamla Gupta');
  await phone.tap('Add a family member');
  await phone.tap('Remove Family member 1');
  await phone.tap('Next');

  await expect(phone.control('textbox', 'Account holder')).toHaveValue(
    'Mohan Lal Gupta',
  );
  await fillBank(phone, '00123456798');
  await phone.tap('Next');
  await phone.sees('Step 3 of 4', 'The two account numbers are not the same');
  await phone.inspect('pension-step-bank');

  await reopenPension(phone);
  await phone.sees('Draft');
  await phone.inspect('pension-draft');
  await phone.tap('Continue pension papers');
  await phone.fill('Account number again', '00123456789');
  await phone.tap('Next');
  await phone.sees('Guardian: Kamla Gupta', 'SBIN0001234', /^40%$/);
  await scrollTo(phone, 'Estimated amounts');
  await phone.inspect('pension-review');
  await phone.tap('Change bank details');
  await phone.sees('Step 3 of 4');
  await phone.tap('Next');
  await phone.tap('Submit');
  await phone.sees('Accept the declaration to submit');
  await accept(phone);
  await phone.inspect('pension-step-declaration');

  await phone.page.context().setOffline(true);
  await phone.tap('Submit');
  await phone.sees(/^Waiting to send$/);
  await phone.page.context().setOffline(false);
  await phone.sees('The pension authority has your papers');
});

test('gap, request, verification, submit, return, resubmit, approve', async ({
  openPhone,
}) => {
  test.slow();
  const employee = await openPhone('E406');
  await employee.tap('Pension');
  await employee.tap('Start pension papers');
  await employee.sees('The Service Book has a gap', '1 Jan 1998 – 30 Jun 2000');
  await employee.inspect('pension-gap');
  await employee.tap('Ask my office to verify');
  await employee.sees('Your office has your request');
  await employee.tap('Next');
  await fillRelative(employee, 'Salma Rashid', 'Spouse', '11021972');
  await employee.tap('Next');
  await fillBank(employee);
  await employee.tap('Next');
  await accept(employee);
  await expect(employee.button('Submit')).toBeDisabled();

  const officer = await openPhone('O301');
  await officer.tab('Inbox');
  await officer.tap(/^Abdul Rashid/);
  await officer.tap(/^Verify/);
  await officer.tap('Record order');
  await officer.sees('Order recorded');

  await reopenPension(employee);
  await employee.tap('Continue pension papers');
  await employee.tap('Submit');
  await employee.sees('The pension authority has your papers');

  const authority = await openPhone('P201');
  await openCase(authority, 'Abdul Rashid');
  await decide(authority, 'Return', 'This IFSC is of a closed branch');
  await authority.sees('Pension papers returned');

  await reopenPension(employee);
  await employee.sees('This IFSC is of a closed branch');
  await employee.inspect('pension-returned');
  await employee.tap('Edit and resubmit');
  await employee.tap('Next');
  await expect(employee.control('textbox', 'Full name')).toHaveValue(
    'Salma Rashid',
  );
  await employee.tap('Next');
  await employee.fill('IFSC', 'SBIN0005678');
  await employee.tap('Next');
  await accept(employee);
  await employee.tap('Resubmit');
  await employee.sees('The pension authority has your papers');

  await authority.page.reload();
  await openCase(authority, 'Abdul Rashid');
  await authority.sees('SBIN0005678');
  await decide(authority, 'Approve', 'In order');
  await authority.sees('Pension papers approved');
  await reopenPension(employee);
  await employee.sees('The figures below are as approved');
});

test('the authority reminds someone retiring soon, and reads a summary under NPS', async ({
  openPhone,
}) => {
  const authority = await openPhone('P201');
  await authority.tab('Pension Queue');
  await authority.tab('Retiring soon');
  await authority.sees('Joseph Kujur', '1 Jan 1998 – 30 Jun 2000');
  await authority.doesNotSee('Shanti Devi Malviya');
  await authority.inspect('pension-retiring');
  await authority.tap('Remind: Abdul Rashid');
  await expect(authority.button('Remind: Abdul Rashid')).toHaveCount(0);
  await authority.tap('Open record: Joseph Kujur');
  await authority.tap('Pension summary');
  await authority.tap(/^Monthly pension From the fund/);
  await authority.sees(
    'the pension comes from the fund',
    'Retirement gratuity',
  );
  await authority.doesNotSee('Commuted lump sum');
  await authority.inspect('pension-nps');
});

test('a case approved without its pay is flagged when the pay arrives, and approved again', async ({
  openPhone,
  server,
}) => {
  const admin = await clientOf(server, 'A101');
  const person = await admin.post('/admin/employees', {
    ...RETIRING,
    employeeCode: 'E900',
    fullName: 'Gopal Das',
    designation: 'Daftari',
    mobile: '9000000900',
    officeId: (await server.findByCode('E401')).officeId,
  });
  await enterCareer(server, person, {basicPay: undefined});
  await submitPapers(server.as(person));

  const authority = await openPhone('P201');
  async function approveAnyway() {
    await authority.tap('Approve');
    await authority.fill('Remark', 'Provisional');
    await expect(authority.button('Approve')).toBeDisabled();
    await authority
      .control('checkbox', 'Approve without these figures')
      .click();
    await authority.inspect('pension-approve-missing');
    await authority.tap('Approve');
    await authority.sees('Pension papers approved');
  }
  await openCase(authority, 'Gopal Das');
  await authority.sees('The Service Book has no basic pay', 'Not known yet');
  await approveAnyway();

  await admin.post(`/employees/${person.id}/service-events`, {
    type: 'payRevision',
    effectiveDate: '2026-07-01',
    details: {basicPay: 30000},
  });
  await server.runJob('checkApprovedPensions');
  await authority.page.reload();
  await authority.tab('Pension Queue');
  await authority.tap('Flagged (1)');
  await authority.tap(/^Gopal Das/);
  await authority.sees('The basic pay is different');
  await authority.inspect('pension-flagged');
  await authority.tap('Sheet as it stands today');
  await authority.sees('₹15,000');
  await authority.inspect('pension-sheet');
  await authority.tap('Back');
  await decide(authority, 'Reopen', 'The pay is now on record');
  await authority.sees('Earlier approved sheet 1', '₹15,000');
  await approveAnyway();
  await authority.sees('No approved case has changed');
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {chargeFields} from '../support/charges.js';
import {addSlip, assertSays, readPaper} from '../support/documents.js';
import {applyLeave, decide, giveBackRequest} from '../support/leave.js';
import {
  addPost,
  edit,
  into,
  recordOrder,
  strikeOut,
} from '../support/orders.js';
import {loanFields} from '../support/pay.js';
import {
  addRetiring,
  BANK_ACCOUNT,
  decideCase,
  submitPapers,
} from '../support/pension.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld({
  environment: {GOVERNMENT_NAME: 'Government of Madhya Pradesh'},
});
const {db, admin, office, officer, addEmployee} = world;

const LONG_NAME =
  'Venkata Narasimha Raju Subrahmanya Sri Rama Chandra Lakshmi Narayana Satyanarayana Krishnamurthy Thiruvananthapuram Padmanabhan श्रीमती लक्ष्मीबाई उपाध्याय ज्ञानेश्वरी देशपांडे Chattopadhyay';

const sanctioned = async application =>
  decide(officer, await application, 'sanction');
const applyLoan = person =>
  person.post('/loan-applications', loanFields(10_000, 3));

test('the Service Book prints with its leave and loan accounts, and marks what was struck out', async () => {
  const person = await addEmployee({fullName: 'सुनीता यादव', leave: {EL: 10}});
  const revise = (date, basicPay) =>
    recordOrder(officer, person, 'payRevision', date, {basicPay});
  await revise('2025-07-01', 123_100);
  await strikeOut(admin, await revise('2026-07-01', 999_999));
  await sanctioned(applyLeave(person, '2027-03-03', '2027-03-05'));
  await sanctioned(applyLoan(person));
  const [loan] = (await person.get('/loans')).items;
  for (const amount of [1500, 2500]) {
    const repayment = {amount, date: '2027-01-07', reason: 'By challan'};
    await admin.post(`/admin/loans/${loan.id}/repayments`, repayment);
  }

  const {text} = await readPaper(person, '/documents/service-book');
  assertSays(
    text,
    'Government of Madhya Pradesh',
    office.name,
    'Name सुनीता यादव',
    '1 Jul 2025 Pay revision Basic pay: ₹1,23,100',
    'STRUCK OUT',
    'Leave Account: Earned leave',
    'Days in the account 7',
    'Loan Account: General advance',
    'Outstanding ₹6,000',
    'Jan 2027 Repayment ₹1,500 ₹8,500',
    'Jan 2027 Repayment ₹2,500 ₹6,000',
  );
});

test('a Service Book of 2,000 events prints every one, in order, under a very long name', async () => {
  const person = await addEmployee({fullName: LONG_NAME});
  await db.run(sql`
    insert into service_events (employee_id, type, effective_date, details, source, created_at)
    select ${person.id}, 'other', date '2005-07-01' + 3 * n,
      jsonb_build_object('orderNumber', 'Estt/' || n, 'remarks', 'क्रमांक E/स्थापना द्वारा प्रशिक्षण की स्वीकृति', 'basicPay', 20000 + 61 * n),
      'legacy', ${world.clock.now()}
    from generate_series(1, 2000) n`);
  const {pages, text} = await readPaper(person, '/documents/service-book');
  assert.deepEqual(
    text.match(/Estt\/\d+/g),
    Array.from({length: 2000}, (_, index) => `Estt/${index + 1}`),
  );
  assertSays(pages[0], LONG_NAME);
});

test('a sanction order has its own number, and keeps the designations of its day', async () => {
  const person = await addEmployee({fullName: LONG_NAME, leave: {EL: 10}});
  const leave = await applyLeave(person, '2027-03-03', '2027-03-05');
  const url = `/documents/orders/${leave.id}`;
  assertRefused(await person.send('GET', url), 404, 'no_sanction_order');
  const numbers = [];
  for (const application of [leave, applyLeave(person, '2027-04-01')]) {
    const {id} = await sanctioned(application);
    numbers.push((await person.get(`/applications/${id}`)).sanctionOrderNumber);
  }
  assert.notEqual(numbers[0], numbers[1]);

  await edit(admin, 'employees', person, {designation: 'Head Clerk'});
  assertSays(
    (await readPaper(person, url)).text,
    `No. ${numbers[0]}, dated 7 Jan 2027`,
    'Earned leave for 3 days, from 3 Mar 2027 to 5 Mar 2027',
    'Assistant',
    officer.fullName,
  );
});

test('an order made in additional charge comes from that office, and notes leave given back since', async () => {
  const charged = await world.addOffice({name: 'Block Office, Bagli'});
  await admin.post('/admin/charges', chargeFields(officer, charged));
  const person = await addEmployee({officeId: charged.id, leave: {EL: 10}});
  const leave = await sanctioned(applyLeave(person, '2027-03-03'));
  await sanctioned(person.post(...giveBackRequest(leave)));
  assertSays(
    (await readPaper(person, `/documents/orders/${leave.id}`)).text,
    'Block Office, Bagli Sanction Order',
    'Sanctioning officer, in additional charge',
    'the leave on 3 Mar 2027 has been given back',
  );
});

test('a loan’s order states the recovery', async () => {
  const person = await addEmployee();
  const {id} = await sanctioned(applyLoan(person));
  assertSays(
    (await readPaper(person, `/documents/orders/${id}`)).text,
    'No. LN/2027/',
    '₹10,000 (Rupees ten thousand only)',
    'Monthly recovery ₹3,334',
    'Last recovery ₹3,332 in Apr 2027',
  );
});

test('a pay slip prints its lines, totals and net pay', async () => {
  const person = await addEmployee();
  const {id} = await addSlip(world, person);
  assertSays(
    (await readPaper(person, `/documents/payslips/${id}`)).text,
    'Pay Slip for Dec 2026',
    'यात्रा भत्ता ₹7,200',
    'Total earnings ₹1,30,300',
    'Total deductions ₹18,255',
    'Net pay: ₹1,12,045 Rupees one lakh twelve thousand forty-five only',
  );
});

test('the Incumbency Chart prints holders, past holders and vacancies', async () => {
  const post = await addPost(admin, office.id, 'Cashier');
  await addPost(admin, office.id, 'Driver');
  const [first, second] = [await addEmployee(), await addEmployee()];
  await recordOrder(admin, first, 'joining', '2005-07-01', into(post));
  const higher = await addPost(admin, office.id, 'Accountant');
  await recordOrder(admin, first, 'transfer', '2015-04-01', into(higher));
  await recordOrder(admin, second, 'transfer', '2015-04-01', into(post));
  const named = ({fullName, employeeCode}) => `${fullName} (${employeeCode})`;
  assertSays(
    (await readPaper(officer, `/documents/incumbency/${office.id}`)).text,
    'Driver Vacant',
    `Cashier ${named(first)} 1 Jul 2005 31 Mar 2015`,
    `Cashier ${named(second)} 1 Apr 2015 Till date`,
  );
});

test('pension papers print with their worked sheet, and say whether the approval stands', async () => {
  const person = await addRetiring(world);
  const authority = await addEmployee({role: 'pensionAuthority'});
  const submitted = await submitPapers(person, {commutePercent: 40});
  const printed = async () =>
    (await readPaper(person, `/documents/pension-cases/${submitted.id}`)).text;
  assertSays(
    await printed(),
    'Submitted, and not yet approved',
    'Kamla Gupta Spouse 11 Feb 1970 100%',
    BANK_ACCOUNT.accountNumber,
    '₹4,000 × 12 × 8.194 = ₹3,93,312',
    'No DA rate has been entered',
  );

  await decideCase(authority, submitted, 'approve');
  await recordOrder(officer, person, 'payRevision', '2027-01-01', {
    basicPay: 30_000,
  });
  assertSays(
    await printed(),
    'The registers have changed',
    `7 Jan 2027 Approved ${authority.fullName}`,
    '₹3,93,312',
  );
});

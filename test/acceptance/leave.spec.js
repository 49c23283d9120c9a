import {expect, test} from './support/fixtures.js';

async function fillLeave(phone, fromDate, toDate) {
  await phone.tap('Apply for leave');
  await phone.choose('Leave type', 'Earned leave');
  await phone.pickDates(fromDate, toDate);
  await phone.fill('Reason', 'Family function');
}

test('check 1: sanctioned leave is deducted, and enters the Service Book', async ({
  openPhone,
}) => {
  const employee = await openPhone('E401');
  await expect(employee.button(/^Earned leave 10 /)).toBeVisible();
  await employee.inspect('home');
  await fillLeave(employee, '2027-01-18', '2027-01-20');
  await employee.sees('3 days', 'Balance after this leave: 7');
  await employee.inspect('apply-leave');
  await employee.tap('Submit');
  await employee.tap('Back');
  await employee.sees('3 reserved', '7 available');

  const officer = await openPhone('O301');
  await officer.inspect('officer-home');
  await officer.tab('Inbox');
  await officer.tap(/^Sunita Sharma.*Earned leave/);
  await officer.sees('Family function', 'Balance after sanction');
  await officer.inspect('decision');
  await officer.tap('Sanction');
  await officer.sees('Sanction this application?');
  await officer.inspect('decision-dialog');
  await officer.tap('Sanction');
  await officer.sees('Application sanctioned');

  await employee.page.reload();
  await employee.tap(/^Earned leave 7 0 reserved/);
  await employee.sees('−3', 'Balance 7');
  await employee.inspect('leave-account');
  await employee.tap('Back');
  await employee.tab('Service Book');
  await employee.sees('Pay revision');
  await employee.inspect('service-book');
  await employee.choose('Filter by type', 'Leave');
  await employee.doesNotSee('Pay revision');
  await employee.tap(/Earned leave · 3 days.*18 Jan 2027/);
  await employee.sees('A live transaction', 'Rajesh Verma');
  await employee.inspect('service-event');
});

test('submitting leave from Home opens the list of applications', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await fillLeave(phone, '2027-01-18', '2027-01-20');
  await phone.tap('Submit');
  await expect(phone.control('tab', 'Applications')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(phone.button(/Submitted.*Family function/)).toBeVisible();
});

test('check 2: more days than the balance disables Submit', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  await fillLeave(phone, '2027-01-18', '2027-01-22');
  await phone.sees('Insufficient balance');
  await expect(phone.button('Submit')).toBeDisabled();
  await phone.inspect('insufficient-balance');
  await phone.tap(/^To: /);
  await phone.sees('Tap the last day');
  await phone.inspect('calendar');
  await phone.control('checkbox', '19 Jan 2027').click();
  await phone.tap('Done');
  await expect(phone.button('Submit')).toBeEnabled();
});

test('check 3: dates that overlap sanctioned leave are refused', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await fillLeave(phone, '2027-03-05', '2027-03-06');
  await phone.sees(
    'These dates overlap your leave from 3 Mar 2027 to 5 Mar 2027.',
  );
  await expect(phone.button('Submit')).toBeDisabled();
});

test('check 5: the Inbox holds only the officer’s own office', async ({
  openPhone,
}) => {
  const dewas = await openPhone('O301');
  await dewas.tab('Inbox');
  await dewas.sees('Deepak Mishra', 'Gurpreet Singh');
  await dewas.doesNotSee('Priya Jain');
  await dewas.doesNotSee('Kailash Rawat');
  await dewas.inspect('inbox');

  const dhar = await openPhone('O302');
  await dhar.tab('Inbox');
  await dhar.sees('Priya Jain');
  await dhar.doesNotSee('Deepak Mishra');
});

test('check 6: a returned application is edited and resubmitted, and the officer is told', async ({
  openPhone,
}) => {
  const employee = await openPhone('E403');
  await employee.tab('Leave');
  await employee.tap(/Returned/);
  await employee.sees('Please say where you can be reached');
  await employee.inspect('returned-application');
  await employee.tap('Edit and resubmit');
  await expect(employee.control('textbox', 'Reason')).toHaveValue('Personal');
  await employee.fill('Reason', 'At my parents’ home in Rewa');
  await employee.tap('Resubmit');
  await employee.sees(
    'Cancel application',
    'At my parents’ home in Rewa',
    /^Submitted$/,
  );

  const officer = await openPhone('O301');
  await officer.tap(/^Notifications/);
  await officer.sees('Kavita Yadav resubmitted leave');
  await officer.inspect('notifications');
  await officer.tap(/^Kavita Yadav resubmitted leave/);
  await officer.sees('At my parents’ home in Rewa');
});

test('an employee cancels a submitted application, and the days are free again', async ({
  openPhone,
}) => {
  const phone = await openPhone('E409');
  await phone.sees('5 reserved');
  await phone.tab('Leave');
  await phone.tap(/Submitted/);
  await phone.tap('Cancel application');
  await phone.tap('Yes, cancel');
  await phone.sees(/^Cancelled$/);
  await phone.tap('Back');
  await phone.sees(/^Cancelled$/);
  await phone.inspect('leave-list');
  await phone.tab('Home');
  await phone.doesNotSee('5 reserved');
});

for (const timezoneId of ['America/Toronto', 'UTC', 'Asia/Kolkata']) {
  test(`a phone in ${timezoneId} sends the dates that were picked`, async ({
    openPhone,
    server,
  }) => {
    server.clock.set('2027-03-01T00:30:00+05:30');
    const phone = await openPhone('E413', {timezoneId});
    await phone.tap('Apply for leave');
    await phone.tap(/^From: /);
    await phone.sees('March 2027');
    await phone.tap('Close');
    await phone.tap('Close');
    await fillLeave(phone, '2027-03-03', '2027-03-05');
    await phone.tap('Submit');
    await phone.sees('3 Mar 2027 – 5 Mar 2027 · 3 days');
    const {items} = await server
      .as(await server.findByCode('E413'))
      .get('/leave-applications');
    expect(items[0]).toMatchObject({
      fromDate: '2027-03-03',
      toDate: '2027-03-05',
      days: 3,
    });
  });
}

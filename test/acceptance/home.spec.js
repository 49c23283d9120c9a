import {expect, test} from './support/fixtures.js';
import {goOffline, hasKept} from './support/offline.js';

async function suspendEmployee(server, employeeCode) {
  const {id} = await server.findByCode(employeeCode);
  await server
    .as(await server.findByCode('O301'))
    .post(`/employees/${id}/service-events`, {
      type: 'disciplinary',
      effectiveDate: '2027-01-07',
      details: {kind: 'suspension'},
    });
}

test('a returned application is in view on Home without scrolling', async ({
  openPhone,
}) => {
  const phone = await openPhone('E403');
  await expect(phone.button(/^Earned leave.*Returned/)).toBeInViewport();
});

test('an open application on Home opens offline', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E403');
  const {openApplications} = await server
    .as(await server.findByCode('E403'))
    .get('/me');
  await hasKept(phone, `/applications/${openApplications[0].id}`);
  await goOffline(phone);
  await phone.tap(/^Earned leave.*Returned/);
  await phone.sees('Please say where you can be reached', /^As of /);
});

test('opening an application from Home marks its notification read', async ({
  openPhone,
}) => {
  const phone = await openPhone('E403');
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
  await phone.tap(/^Earned leave.*Returned/);
  await phone.sees('Please say where you can be reached');
  await phone.tap('Back');
  await expect(phone.button('Notifications')).toBeVisible();
});

test('a suspended employee is told why they cannot apply', async ({
  openPhone,
  server,
}) => {
  await suspendEmployee(server, 'E402');
  const phone = await openPhone('E402');
  await phone.sees('While you are suspended you cannot apply');
  await expect(phone.button('Apply for leave')).toHaveCount(0);
  await phone.inspect('home-suspended');
});

test('the officer is told why a suspended applicant’s leave has no Sanction button', async ({
  openPhone,
  server,
}) => {
  await suspendEmployee(server, 'E409');
  const phone = await openPhone('O301');
  await phone.tap('Open Inbox');
  await phone.tap(/^Deepak Mishra.*Earned leave/);
  await phone.sees('Deepak Mishra is not in active service');
  await expect(phone.button('Sanction')).toHaveCount(0);
});

test('Open Inbox goes to the first list with waiting items', async ({
  openPhone,
}) => {
  const phone = await openPhone('O303');
  await phone.tap('Open Inbox');
  await expect(phone.button(/^Rajesh Verma.*Earned leave/)).toBeVisible();
});

test('an empty Inbox list links to the one with waiting items', async ({
  openPhone,
}) => {
  const phone = await openPhone('O303');
  await phone.tab('Inbox');
  await phone.tap('Referred (2)');
  await expect(phone.button(/^Rajesh Verma.*Earned leave/)).toBeVisible();
});

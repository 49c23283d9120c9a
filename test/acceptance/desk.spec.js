import {expect, test} from './support/fixtures.js';

async function sanction(phone) {
  await phone.tap('Sanction');
  await phone.sees('Sanction this application?');
  await phone.tap('Sanction');
  await phone.doesNotSee('Sanction this application?');
}

test('an officer works through the leave in the Inbox, then looks a decision up', async ({
  openPhone,
}) => {
  const phone = await openPhone('O302');
  await phone.tab('Inbox');
  await phone.sees('Waiting 5 days');
  await phone.inspect('desk-inbox');
  await phone.control('radio', 'Leave (2)').click();
  await phone.tap(/^Priya Jain/);
  await sanction(phone);
  await phone.sees('Here is the next item', 'Parents’ day at school');
  await sanction(phone);
  await phone.sees('Nothing matches');

  await phone.tab('Decided');
  await phone.sees('Priya Jain');
  await phone.inspect('desk-decided');
  await phone.fill('Search name, code or subject', 'nasreen');
  await phone.doesNotSee('Priya Jain');
  await phone.tap(/^Nasreen Bano/);
  await phone.sees('Sanction order', /^LV\/2027\/\d+$/);
});

test('a leave decision shows who else is away, and leads to the month', async ({
  openPhone,
}) => {
  const phone = await openPhone('O301');
  await phone.tab('Inbox');
  await phone.fill('Search name, code or subject', 'E409');
  await phone.tap(/^Deepak Mishra.*Earned leave/);
  await phone.sees('Who else is away', 'Anjali Tiwari', 'Gurpreet Singh');
  await phone.button('See the month').scrollIntoViewIfNeeded();
  await phone.inspect('desk-others-away');
  await phone.tap('See the month');
  await phone.sees('Away on 16 Jan 2027', 'Anjali Tiwari');
  await phone.doesNotSee('Gurpreet Singh');
  await phone.control('checkbox', /^19 Jan 2027, \d away/).click();
  await phone.sees('Gurpreet Singh');
  await phone.inspect('desk-calendar');
  await phone.tap('Next month');
  await phone.sees('Away on 1 Feb 2027');
});

test('Referred holds the leave of an officer below', async ({openPhone}) => {
  const phone = await openPhone('O303');
  await phone.tab('Inbox');
  await phone.tab(/^Referred/);
  await phone.sees('Rajesh Verma');
  await phone.inspect('desk-referred');
  await phone.tap(/^Rajesh Verma.*Earned leave/);
  await sanction(phone);
  await phone.sees('Application sanctioned');
});

test('additional charge opens a second Inbox, until the administrator ends it', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('More');
  await admin.tap('Additional charge');
  await admin.tap('Give additional charge');
  await admin.choose('Officer', 'Rajesh Verma');
  await admin.choose('In charge of', 'Block Office, Bagli');
  await admin.pickDates('2027-01-07', '2027-01-31');
  await admin.fill('Reason', 'The post is vacant');
  await admin.inspect('charge-form');
  await admin.tap('Give charge');
  await admin.sees('Additional charge given', '7 Jan 2027 – 31 Jan 2027');
  await admin.inspect('charges');

  const officer = await openPhone('O301');
  await officer.tab('Inbox');
  await officer.choose('Office', 'Block Office, Bagli');
  await officer.sees('Kailash Rawat');
  await officer.doesNotSee('Deepak Mishra');
  await officer.choose('Office', 'District Office, Dewas');
  await officer.doesNotSee('Kailash Rawat');
  await officer.inspect('desk-two-offices');
  await officer.tap(/^Notifications/);
  await officer.tap(/^You have additional charge/);
  await officer.sees('Kailash Rawat');

  await admin.tap(/^Rajesh Verma/);
  await admin.fill('Last day', '28/02/2027');
  await admin.fill('Reason', 'Still vacant');
  await admin.inspect('charge-change');
  await admin.tap('Save');
  await admin.tap(/^Rajesh Verma.*28 Feb 2027/);
  await admin.control('checkbox', 'End this charge now').click();
  await admin.fill('Reason', 'The post has been filled');
  await admin.tap('End charge');
  await admin.sees('Additional charge ended');

  await officer.page.reload();
  await officer.tab('Inbox');
  await expect(officer.button(/^Office: /)).toHaveCount(0);
});

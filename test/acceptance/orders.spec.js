import {expect, test} from './support/fixtures.js';

test('an officer reads the chart and transfers someone, whose post and application follow', async ({
  openPhone,
}) => {
  const dewas = await openPhone('O301');
  await dewas.tab('Incumbency');
  await dewas.sees('Shanti Devi Malviya', 'Nasreen Bano');
  await dewas.inspect('incumbency');
  await dewas.tab('Staff');
  await dewas.fill('Search by name, code or mobile', 'deep');
  await dewas.tap(/^Deepak Mishra/);
  await dewas.sees('Post held');
  await expect(dewas.button('Edit')).toHaveCount(0);
  await dewas.tap('Record an order');
  await dewas.choose('Type of order', 'Transfer');
  await dewas.tap('Record order');
  await dewas.sees('This is needed.');
  await dewas.choose('Office', 'District Office, Dhar');
  await dewas.choose('Post', 'Store Keeper');
  await dewas.tap('Record order');
  await dewas.sees('Bhagwan Das Kushwaha holds this post then');
  await dewas.inspect('order');
  await dewas.control('checkbox', 'Relieve the holder of this post').click();
  await dewas.tap('Record order');
  await dewas.sees('Order recorded', 'Nothing matches');
  await dewas.tab('Posts');
  await dewas.fill('Search posts', 'soil');
  await dewas.doesNotSee('Filled');
  await dewas.sees('Vacant', '– 6 Jan 2027');
  await dewas.inspect('vacancy');

  const dhar = await openPhone('O302');
  await dhar.tab('Inbox');
  await dhar.sees('Deepak Mishra');
  await dhar.tab('Incumbency');
  await dhar.fill('Search posts', 'store');
  await dhar.tap(/^Deepak Mishra From 7 Jan 2027/);
  await dhar.tap('Service Book');
  await dhar.sees('District Office, Dhar · Store Keeper');
});

test('an administrator corrects a promotion and strikes it out, and the employee sees why', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.fill('Search by name, code or mobile', 'e401');
  await admin.tap(/^Sunita Sharma/);
  await admin.tap('Service Book');
  await admin.tap('Record an order');
  await admin.choose('Type of order', 'Promotion');
  await admin.fill('Designation', 'Head Clark');
  await admin.tap('Record order');
  await admin.tap(/^Promotion Live Head Clark/);
  await admin.tap('Correct');
  await admin.fill('Designation', 'Head Clerk');
  await admin.inspect('correction');
  await admin.fill('Reason', 'Misspelt');
  await admin.tap('Save');
  await admin.sees('Entry corrected', 'Misspelt', 'Head Clark');
  await admin.inspect('corrected-event');
  await admin.tap('Strike out');
  await admin.fill('Reason', 'Meant for another employee');
  await admin.inspect('strike-out');
  await admin.tap('Strike out');
  await admin.sees('This entry is struck out');
  await admin.tap('Back');
  await admin.sees('Struck out');
  await admin.inspect('staff-service-book');
  await admin.tap('Back');
  await admin.sees('Senior Assistant · E401');

  const employee = await openPhone('E401');
  await employee.tap(/^Notifications/);
  await employee.tap(/was struck out/);
  await employee.sees('Meant for another employee');
  await employee.tap('Ask for a correction');
  await expect(employee.control('textbox', 'Subject')).toHaveValue(/Promotion/);
});

import {expect} from '@playwright/test';

/** Cuts the browser's network. The app's own code is still served, as it is from a phone's disk. */
export async function goOffline({page}) {
  await page.route(
    ({pathname}) => !pathname.startsWith('/api/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}

export const goOnline = ({page}) => page.context().setOffline(false);

/** Waits until the quiet fetch behind Home has kept `url`. */
export const hasKept = ({page}, url) =>
  expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(`sevabahi.cache.${url} `);

/** From Home. */
export async function composeGrievance(phone, subject) {
  await phone.tap('Submissions');
  await phone.tap('New submission');
  await phone.choose('Kind', 'Grievance');
  await phone.fill('Subject', subject);
  await phone.fill('Message', 'It has been pending since October.');
}

export async function submissionsOf(server, employeeCode, subject) {
  const employee = server.as(await server.findByCode(employeeCode));
  const {items} = await employee.get('/submissions');
  return items.filter(item => item.subject === subject);
}

export async function attach(phone, source, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(source);
  await (await chooser).setFiles({name, buffer, mimeType: 'image/jpg'});
}

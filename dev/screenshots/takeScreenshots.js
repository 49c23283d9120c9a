import {join} from 'node:path';
import {test} from '../../test/acceptance/support/fixtures.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../docs/screenshots');

const SCREENSHOTS = [
  {
    fileName: 'home.png',
    employeeCode: 'E401',
    navigateToScreen: phone => phone.sees('Earned leave'),
  },
  {
    fileName: 'decision.png',
    employeeCode: 'O302',
    async navigateToScreen(phone) {
      await phone.tab('Inbox');
      await phone.tap(/^Priya Jain/);
      await phone.button('Sanction').waitFor();
    },
  },
  {
    fileName: 'pension.png',
    employeeCode: 'E404',
    async navigateToScreen(phone) {
      await phone.tap('Pension');
      await phone.tap('Start pension papers');
      await phone.sees('half-years');
    },
  },
  {
    fileName: 'salary.png',
    employeeCode: 'E401',
    colorScheme: 'dark',
    async navigateToScreen(phone) {
      await phone.tap('Salary');
      await phone.sees('Dec 2026');
    },
  },
];

for (const screenshot of SCREENSHOTS) {
  const {fileName, employeeCode, colorScheme, navigateToScreen} = screenshot;
  test(`save ${fileName}`, async ({openPhone}) => {
    const phone = await openPhone(employeeCode, {colorScheme});
    await navigateToScreen(phone);
    await phone.page.evaluate('document.fonts.ready');
    await phone.page.screenshot({path: join(OUTPUT_DIRECTORY, fileName)});
  });
}

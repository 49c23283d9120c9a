import {expect, test} from './support/fixtures.js';
import {
  findShortScrollAreas,
  findSmallControls,
  findTextProblems,
} from './support/layoutChecks.js';

test('the password request screen is accessible', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.tap('First time, or forgot your password?');
  await phone.sees('Date of birth');
  await phone.inspect('request-password');
});

test('the settings screens are accessible', async ({openPhone}) => {
  const phone = await openPhone('E401');
  await phone.tab('More');
  await phone.sees('Settings');
  await phone.inspect('more');
  await phone.tap('Settings');
  await phone.sees('Change password');
  await phone.inspect('settings');
  await phone.tap('Change password');
  await phone.sees('Current password');
  await phone.inspect('change-password');
});

test('an office’s form and audit log are accessible', async ({openPhone}) => {
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.tab('Offices');
  await admin.tap(/^District Office, Dewas/);
  await admin.tap('Audit log');
  await admin.sees(/^By /);
  await admin.inspect('office-audit-log');
  await admin.tap('Back');
  await admin.tap(/^Edit/);
  await admin.sees('Office name');
  await admin.inspect('office-form');
});

test('the emulated font scale doubles body text and limits a pinned header', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('First time, or forgot your password?');
  await phone.sees('Date of birth');
  await phone.page.evaluate(() => window.preview.setFontScale(2));
  await expect(phone.text(/^Date of birth/)).toHaveCSS('font-size', '28px');
  await expect(phone.page.getByRole('heading')).toHaveCSS(
    'font-size',
    '23.4px',
  );
});

test.describe('the layout checks report', () => {
  const TEXT_CASES = {
    'overflows its container':
      '<div dir="auto" style="width: 200px">Pension</div>',
    'is truncated':
      '<div dir="auto" style="overflow: hidden; text-overflow: ellipsis">Pension</div>',
    'wraps inside "Pension"':
      '<div dir="auto" style="overflow-wrap: break-word">Pension</div>',
    'is outside a Text': 'Pension',
  };

  for (const [expected, html] of Object.entries(TEXT_CASES)) {
    test(`a string that ${expected}`, async ({page}) => {
      await page.setContent(`<div style="width: 30px">${html}</div>`);
      expect(await page.evaluate(findTextProblems)).toEqual([
        expect.stringContaining(expected),
      ]);
    });
  }

  test('a control below the minimum size', async ({page}) => {
    await page.setContent(
      '<div role="button" style="width: 47px; height: 48px">Save</div>',
    );
    expect(await page.evaluate(findSmallControls, 48)).toEqual([
      '"Save" is 47×48',
    ]);
  });

  test('a scroll area below the minimum height', async ({page}) => {
    await page.setContent(
      '<div tabindex="0" style="height: 90px; overflow-y: auto"><p style="height: 500px"></p></div>',
    );
    expect(await page.evaluate(findShortScrollAreas, 170)).toEqual([
      'the scroll area is 90 high',
    ]);
  });
});

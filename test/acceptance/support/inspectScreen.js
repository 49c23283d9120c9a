import {join} from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {
  findShortScrollAreas,
  findSmallControls,
  findTextProblems,
} from './layoutChecks.js';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TOUCH_SIZE = 48;
const SMALL_VIEWPORT = {width: 320, height: 568};
const MIN_SCROLL_HEIGHT = 170;
// The themes differ only in colour, so the dark one needs only axe's colour rules.
const AXE_RULES = {
  dark: {type: 'rule', values: ['color-contrast', 'link-in-text-block']},
  light: {type: 'tag', values: WCAG_AA},
};

// Polled, because colours and sizes are intermediate while a sheet or dialog animates in.
const expectNoProblems = (message, findProblems) =>
  expect.poll(findProblems, {message}).toEqual([]);

const setFontScale = (page, fontScale) =>
  page.evaluate(scale => window.preview.setFontScale(scale), fontScale);

const setLanguage = (page, language) =>
  page.evaluate(code => window.preview.setLanguage(code), language);

async function saveScreenshot(page, fileName) {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: join(process.env.SCREENSHOTS, `${fileName}.png`),
    });
  }
}

async function findAxeViolations(page, runOnly) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({runOnly, resultTypes: ['violations']})
    .analyze();
  return violations.map(({id, nodes}) => `${id} at ${nodes[0].html}`);
}

async function checkThemes(page, name) {
  for (const [colorScheme, rules] of Object.entries(AXE_RULES)) {
    await page.emulateMedia({colorScheme});
    await expectNoProblems(`${name}: axe, ${colorScheme} theme`, () =>
      findAxeViolations(page, rules),
    );
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
}

async function checkFontScales(page, name) {
  for (const fontScale of [2, 1]) {
    await expectNoProblems(
      `${name}: layout at 320 dp, font scale ${fontScale}`,
      async () => {
        await setFontScale(page, fontScale);
        return [
          ...(await page.evaluate(findTextProblems)),
          ...(await page.evaluate(findShortScrollAreas, MIN_SCROLL_HEIGHT)),
        ];
      },
    );
    await saveScreenshot(page, `${name}-320-x${fontScale}`);
  }
}

async function checkSmallViewport(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  await checkFontScales(page, name);
  const language = await setLanguage(page, 'hi');
  await checkFontScales(page, `${name}-hi`);
  await setLanguage(page, language);
  await page.setViewportSize(viewport);
}

/** Runs the checks of docs/accessibility.md on the current screen, and records its route for ScreenCoverageReporter. */
export async function inspectScreen(page, name) {
  await checkThemes(page, name);
  await expectNoProblems(`${name}: touch areas`, () =>
    page.evaluate(findSmallControls, TOUCH_SIZE),
  );
  await checkSmallViewport(page, name);
  const routeNames = await page.evaluate(() => window.preview.getRouteNames());
  test.info().annotations.push({
    type: 'inspection',
    description: JSON.stringify(routeNames),
  });
}

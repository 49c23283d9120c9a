import {defineConfig} from '@playwright/test';
import acceptanceConfig from '../../test/acceptance/playwright.config.js';

// The acceptance fixtures supply the sample department and a fixed clock, so the output is repeatable.
export default defineConfig(acceptanceConfig, {
  globalSetup: '../../test/acceptance/support/globalSetup.js',
  reporter: 'list',
  testMatch: 'takeScreenshots.js',
  use: {deviceScaleFactor: 1.5},
});

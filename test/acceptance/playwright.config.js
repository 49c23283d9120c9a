import {defineConfig} from '@playwright/test';
import {chromiumOptions} from '../../dev/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: [['list'], ['./support/ScreenCoverageReporter.js']],
  // Generous, so that a busy machine fails no test. Speed is the benchmark's job.
  timeout: 240_000,
  expect: {timeout: 20_000},
  // The server's modules load as they are, untransformed.
  build: {external: ['**/server/**', '**/rules/**', '**/dev/**']},
  use: {
    viewport: {width: 360, height: 740},
    timezoneId: 'Asia/Kolkata',
    locale: 'en-IN',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});

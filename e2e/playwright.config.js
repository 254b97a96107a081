const { defineConfig } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS, TIME_ZONE } = require('./browser');

// Builders stamp each dose with the UTC offset of this process.
process.env.TZ = TIME_ZONE;

module.exports = defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots-light', testDir: 'screenshots' },
    { name: 'screenshots-dark', testDir: 'screenshots', use: { colorScheme: 'dark' } },
    {
      name: 'screenshots-large',
      testDir: 'screenshots',
      use: { viewport: { width: 320, height: 568 }, hasLargeText: true },
    },
  ],
});

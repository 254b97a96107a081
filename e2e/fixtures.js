import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { NOW } from 'test/builders';

import { createDemoCollections } from '../dev/demoData';
import { startPreviewServer } from './browser';
import { captureScreen } from './captureScreen';

const LARGE_FONT_SCALE = 2;

function withPreferences(collections, preferences) {
  return collections && { ...collections, preferences: { ...preferences, ...collections.preferences } };
}

export const test = baseTest.extend({
  /** 200% text in the widest font. */
  hasLargeText: [false, { option: true }],

  previewUrl: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /**
   * openApp(options) loads the app with the clock running from NOW. options is { collections } or { storageEntries }
   * for in-memory storage, or {} for a fresh install that survives a reload. The default is the demo data.
   * In the page, globalThis.sincedose is { services, store }.
   */
  openApp: async ({ page, previewUrl, hasLargeText }, provide) => {
    await provide(async ({ collections, storageEntries } = { collections: createDemoCollections(NOW) }) => {
      const fontScale = hasLargeText ? LARGE_FONT_SCALE : 1;
      const preferences = {
        disclaimerAcceptedAt: new Date(NOW).toISOString(),
        fontFamily: hasLargeText ? 'openDyslexic' : undefined,
      };
      const options = {
        collections: withPreferences(collections, preferences),
        storageEntries,
        deviceSettings: { fontScale },
      };
      const devTools = await page.context().newCDPSession(page);
      const insets = hasLargeText ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };

      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.clock.setSystemTime(NOW);
      await page.addInitScript((json) => {
        globalThis.sincedoseTestOptions = JSON.parse(json);
      }, JSON.stringify(options));
      await page.goto(previewUrl);
      // A phone scales text but not icons.
      await page.addStyleTag({
        content: `* { text-size-adjust: ${fontScale * 100}% !important; } [style*="FontAwesome"] { text-size-adjust: 100% !important; }`,
      });
      await expect(page.getByRole('main').first()).toBeVisible();
    });
  },

  /** capture(name) checks the accessibility of the screen and writes e2e/output/<project>/<name>.png. */
  capture: async ({ page }, provide, testInfo) => {
    await provide((name) => captureScreen(page, path.join(__dirname, 'output', testInfo.project.name, name)));
  },
});

export { expect };

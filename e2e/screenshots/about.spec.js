import { getTimestampHoursAgo } from 'test/builders';

import { test } from '../fixtures';

const LOG_ENTRIES = [
  [50, 'info', 'Daily backup written (sizeBytes=48211)'],
  [26, 'warn', 'Drug search failed (status=403)'],
  [25, 'info', 'Daily backup written (sizeBytes=48930)'],
  [4, 'info', 'Stock clamped to 0'],
  [1.2, 'error', 'Commit failed'],
].map(([hoursAgo, level, message], id) => ({ id, at: getTimestampHoursAgo(hoursAgo), level, message }));

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ collections: {} });
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('about and privacy', async ({ page, capture }) => {
  await clickButton(page, 'About');
  await capture('about');
  await clickButton(page, /^Privacy/);
  await capture('about-privacy');
});

test('source link and licences', async ({ page, capture }) => {
  await page.evaluate(() => {
    globalThis.sincedose.services.appInfo.sourceUrl = 'https://example.org/sincedose';
  });
  await clickButton(page, 'About');
  await capture('about-source-link');
  await clickButton(page, /^Licence/);
  await capture('about-license');
  await clickButton(page, 'Back');
  await clickButton(page, /^Font and icon licences/);
  await capture('about-font-licenses');
});

test('technical logs', async ({ page, capture }) => {
  await page.evaluate((logEntries) => globalThis.sincedose.store.setState({ logEntries }), LOG_ENTRIES);
  await clickButton(page, 'Technical logs');
  await capture('logs');
  await clickButton(page, 'Clear logs');
  await capture('logs-clear');
  await clickButton(page, 'Clear');
  await capture('logs-empty');
});

test('tip jar while products load', async ({ page, capture }) => {
  for (const mode of ['noResponse', 'failure', 'unavailable', 'products']) {
    await page.evaluate((value) => globalThis.sincedose.services.tipStore.setProductsMode(value), mode);
    await clickButton(page, 'Tip jar');
    await capture(`tips-load-${mode}`);
    await clickButton(page, 'Back');
  }
});

test('tip jar after a purchase', async ({ page, capture }) => {
  for (const mode of ['noResponse', 'cancelled', 'failure', 'pending', 'purchased']) {
    await page.evaluate((value) => globalThis.sincedose.services.tipStore.setPurchaseMode(value), mode);
    await clickButton(page, 'Tip jar');
    await clickButton(page, 'Tip $1.99');
    await capture(`tips-purchase-${mode}`);
    await clickButton(page, 'Back');
  }
});

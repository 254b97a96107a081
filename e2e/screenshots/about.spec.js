import { getTimestampHoursAgo } from 'test/builders';

import { openTab } from '../controls';
import { test } from '../fixtures';

const LOG_ENTRIES = [
  [50, 'info', 'Daily backup written (sizeBytes=48211)'],
  [26, 'warn', 'Drug search failed (status=403)'],
  [25, 'info', 'Daily backup written (sizeBytes=48930)'],
  [4, 'info', 'Stock clamped to 0'],
  [1.2, 'error', 'Commit failed'],
].map(([hoursAgo, level, message], id) => ({ id, at: getTimestampHoursAgo(hoursAgo), level, message }));

function pressExactButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ collections: {} });
  await openTab(page, 'Settings');
});

test('about and privacy', async ({ page, capture }) => {
  await pressExactButton(page, 'About');
  await capture('about');
  await pressExactButton(page, /^Privacy/);
  await capture('about-privacy');
});

test('source link and licences', async ({ page, capture }) => {
  await page.evaluate(() => {
    globalThis.sincedose.services.appInfo.sourceUrl = 'https://example.org/sincedose';
  });
  await pressExactButton(page, 'About');
  await capture('about-source-link');
  await pressExactButton(page, /^Licence/);
  await capture('about-license');
  await pressExactButton(page, 'Back');
  await pressExactButton(page, /^Font and icon licences/);
  await capture('about-font-licenses');
});

test('technical logs', async ({ page, capture }) => {
  await page.evaluate((logEntries) => globalThis.sincedose.store.setState({ logEntries }), LOG_ENTRIES);
  await pressExactButton(page, 'Technical logs');
  await capture('logs');
  await pressExactButton(page, 'Clear logs');
  await capture('logs-clear');
  await pressExactButton(page, 'Clear');
  await capture('logs-empty');
});

test('tip jar while products load', async ({ page, capture }) => {
  for (const mode of ['noResponse', 'failure', 'unavailable', 'products']) {
    await page.evaluate((value) => globalThis.sincedose.services.tipStore.setProductsMode(value), mode);
    await pressExactButton(page, 'Tip jar');
    await capture(`tips-load-${mode}`);
    await pressExactButton(page, 'Back');
  }
});

test('tip jar after a purchase', async ({ page, capture }) => {
  for (const mode of ['noResponse', 'cancelled', 'failure', 'pending', 'purchased']) {
    await page.evaluate((value) => globalThis.sincedose.services.tipStore.setPurchaseMode(value), mode);
    await pressExactButton(page, 'Tip jar');
    await pressExactButton(page, 'Tip $1.99');
    await capture(`tips-purchase-${mode}`);
    await pressExactButton(page, 'Back');
  }
});

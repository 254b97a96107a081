import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

import { test } from '../fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('button', { name: 'Report for your doctor' }).click();
});

test('Report', async ({ page, capture }) => {
  await capture('report');
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.evaluate(() => globalThis.sincedose.services.files.failWhen(() => true));
  await page.getByRole('button', { name: 'Share CSV' }).click();
  await capture('report-failed');
});

test('Report with invalid choices', async ({ page, capture }) => {
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: /^To,/ }).click();
  await page.getByLabel(PICKER_LABEL).fill('2026-01-01');
  await page.getByRole('button', { name: /^To,/ }).click();
  await page.getByRole('checkbox', { name: 'All medications' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await capture('report-invalid');
});

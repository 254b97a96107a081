import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

import { chooseOption, openTab, pressButton } from '../controls';
import { test } from '../fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Insights');
  await pressButton(page, 'Report for your doctor');
});

test('Report', async ({ page, capture }) => {
  await capture('report');
  await chooseOption(page, 'CSV');
  await page.evaluate(() => globalThis.sincedose.services.files.failWhen(() => true));
  await pressButton(page, 'Share CSV');
  await capture('report-failed');
});

test('Report with invalid choices', async ({ page, capture }) => {
  await chooseOption(page, 'Custom');
  await pressButton(page, /^To,/);
  await page.getByLabel(PICKER_LABEL).fill('2026-01-01');
  await pressButton(page, /^To,/);
  await page.getByRole('checkbox', { name: 'All medications' }).click();
  await pressButton(page, 'Share PDF');
  await capture('report-invalid');
});

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chooseOption, openTab, pressButton } from '../controls';
import { expect, test } from '../fixtures';

const REPORT_PATH = path.join(__dirname, '../output/report.pdf');

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Insights');
});

test('a tap on the last bar shows the total of today and leads to History', async ({ page }) => {
  await chooseOption(page, 'Ibuprofen');
  const chart = page.getByRole('slider', { name: 'Daily totals' });
  const { width, height } = await chart.boundingBox();

  await chart.click({ position: { x: width - 2, y: height / 2 } });
  await pressButton(page, 'Today, 4 tablets in 2 doses');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('a tap on the heatmap scrolls the value of that day into view', async ({ page }) => {
  await chooseOption(page, '90 days');
  const { x, y, width } = await page.getByRole('slider', { name: 'Doses a day' }).boundingBox();

  await page.mouse.click(x + width / 2, y + 30);

  await expect(page.getByRole('button', { name: 'Wed, Oct 14' })).toBeInViewport({ ratio: 1 });
});

test('the report of 90 days prints, to e2e/output/report.pdf', async ({ page }) => {
  await pressButton(page, 'Report for your doctor');
  await page.getByRole('switch', { name: 'Include notes' }).click();
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  const download = await downloadEvent;

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  await reportPage.pdf({ path: REPORT_PATH, format: 'A4' });

  await expect(reportPage.getByText('Oct 12, 2026 – Jan 9, 2027')).toBeVisible();
  await expect(reportPage.getByText('Woke up sore. Took it with toast.')).toBeVisible();
});

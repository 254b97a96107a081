import { readFile } from 'node:fs/promises';

import { chooseImportFile } from '../chooseImportFile';
import { expect, test } from '../fixtures';

test('exports, erases everything and imports the export', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export JSON' }).click();
  const exportPath = await (await pendingDownload).path();

  await page.getByRole('button', { name: 'Erase all data' }).click();
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await expect(page.getByText('No medications yet')).toBeVisible();

  await chooseImportFile(page, await readFile(exportPath, 'utf8'));
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Medications' }).click();
  await expect(page.getByRole('button', { name: 'Log Ibuprofen' })).toBeVisible();
});

import path from 'node:path';

import { expect, test } from '../fixtures';

const BACKUP_PATH = path.join(__dirname, '../../test/fixtures/medTimerBackup.json');

test('previews and imports a MedTimer backup', async ({ page, openApp }) => {
  await openApp({ collections: {} });
  await page.getByRole('tab', { name: 'Settings' }).click();
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(BACKUP_PATH));

  await page.getByRole('button', { name: /^Import JSON/ }).click();
  await expect(page.getByText('2 skipped or unanswered reminders will be left out.')).toBeVisible();
  await page.getByRole('button', { name: 'Replace my data' }).click();

  await expect(page.getByText('You have 5 medications and 9 doses.')).toBeVisible();
});

import path from 'node:path';

import { openTab, pressButton } from '../controls';
import { expect, test } from '../fixtures';

const BACKUP_PATH = path.join(__dirname, '../../test/fixtures/medTimerBackup.json');

test('previews and imports a MedTimer backup', async ({ page, openApp }) => {
  await openApp({ collections: {} });
  await openTab(page, 'Settings');
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(BACKUP_PATH));

  await pressButton(page, /^Import JSON/);
  await expect(page.getByText('2 skipped or unanswered reminders will be left out.')).toBeVisible();
  await pressButton(page, 'Replace my data');

  await expect(page.getByText('You have 5 medications and 9 doses.')).toBeVisible();
});

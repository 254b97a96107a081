import range from 'lodash/range';

import { formatBackupFileName } from 'domain/backup/backupFiles';
import { buildExportText } from 'test/backupHelpers';
import { createSequentialId, getTimestampHoursAgo, NOW } from 'test/builders';
import medTimerBackup from 'test/fixtures/medTimerBackup.json';

import { createDemoCollections } from '../../dev/demoData';
import { chooseImportFile } from '../chooseImportFile';
import { test } from '../fixtures';

const collections = createDemoCollections(NOW);

function buildBackupFile(kind, hoursAgo, isRetained = false) {
  const createdAt = getTimestampHoursAgo(hoursAgo);
  const doseEvents = collections.doseEvents.filter((dose) => dose.loggedAt < createdAt);
  return {
    fileName: formatBackupFileName({ kind, createdAt, isRetained, id: createSequentialId() }),
    text: buildExportText({ ...collections, doseEvents, preferences: undefined, exportedAt: createdAt }),
  };
}

const BACKUP_FILES = [
  ...range(4).map((index) => buildBackupFile('daily', 9 + index * 23.3)),
  buildBackupFile('safety', 50),
  buildBackupFile('recovery', 900),
  buildBackupFile('daily', 920, true),
];

const clickButton = (page, name) => page.getByRole('button', { name }).click();

function writeBackups(page) {
  return page.evaluate(async (backupFiles) => {
    const { services, store } = globalThis.sincedose;
    services.files.backupTexts.clear();
    await Promise.all(backupFiles.map(({ fileName, text }) => services.files.writeBackup(fileName, text)));
    await store.getState().refreshBackups();
  }, BACKUP_FILES);
}

function failFileCall(page, failingCallName) {
  return page.evaluate(
    (name) => globalThis.sincedose.services.files.failWhen(({ callName }) => callName === name),
    failingCallName,
  );
}

test('backups and restore', async ({ page, openApp, capture }) => {
  await openApp({ collections });
  await writeBackups(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Backups/);
  await capture('backups');
  await clickButton(page, /^Today/);
  await capture('backup-actions');
  await clickButton(page, 'Delete');
  await capture('backup-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Today/);
  await clickButton(page, /^Restore/);
  await capture('restore-preview');
  await failFileCall(page, 'writeBackup');
  await clickButton(page, 'Replace and remove 2 doses');
  await capture('restore-failed');
  await failFileCall(page, null);
  await clickButton(page, 'Replace and remove 2 doses');
  await capture('restore-complete');
});

test('no backups', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await failFileCall(page, 'listBackups');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Backups/);
  await capture('backups-failed');
  await failFileCall(page, null);
  await clickButton(page, 'Try again');
  await capture('backups-empty');
});

test('import', async ({ page, openApp, capture }) => {
  await openApp({ collections });
  await chooseImportFile(page, JSON.stringify(medTimerBackup));
  await capture('import-preview');
  await clickButton(page, /^Back$/);
  await chooseImportFile(page, '{"app":');
  await capture('import-unsupported');
  await clickButton(page, /^Back$/);
  await page.evaluate(() => {
    globalThis.sincedose.services.files.readPickedFile = () => new Promise(() => {});
  });
  await chooseImportFile(page, '{}');
  await capture('import-progress');
});

test('export prompt and erase', async ({ page, openApp, capture }) => {
  const [medication] = collections.medications;
  const doseEvents = collections.doseEvents.filter((dose) => dose.medicationId === medication.id);
  await openApp({ collections: { medications: [medication], doseEvents } });
  await capture('export-prompt');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Erase all data');
  await capture('erase');
});

test('recovery', async ({ page, openApp, capture }) => {
  await openApp({ storageEntries: [['sincedose:manifest', 'damaged']] });
  await writeBackups(page);
  await capture('recovery');
  await clickButton(page, 'Try again');
  await capture('recovery-retry-failed');
  await clickButton(page, /^Start empty/);
  await capture('recovery-start-empty');
});

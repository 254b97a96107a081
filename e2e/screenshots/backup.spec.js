import range from 'lodash/range';

import { formatBackupFileName } from 'domain/backup/backupFiles';
import { MANIFEST_KEY } from 'store/persistence/manifest';
import { buildExportText } from 'test/backupHelpers';
import { createSequentialId, getTimestampHoursAgo, NOW } from 'test/builders';
import medTimerBackup from 'test/fixtures/medTimerBackup.json';

import { createDemoCollections } from '../../dev/demoData';
import { chooseImportFile } from '../chooseImportFile';
import { openTab, pressButton } from '../controls';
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

function writeBackups(page) {
  return page.evaluate(async (backupFiles) => {
    const { services, store } = globalThis.sincedose;
    services.files.backupTexts.clear();
    await Promise.all(backupFiles.map(({ fileName, text }) => services.files.writeBackup(fileName, [text])));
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
  await openTab(page, 'Settings');
  await pressButton(page, /^Backups/);
  await capture('backups');
  await pressButton(page, /^Today/);
  await capture('backup-actions');
  await pressButton(page, 'Delete');
  await capture('backup-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Today/);
  await pressButton(page, /^Restore/);
  await capture('restore-preview');
  await failFileCall(page, 'writeBackup');
  await pressButton(page, 'Replace and remove 2 doses');
  await capture('restore-failed');
  await failFileCall(page, null);
  await pressButton(page, 'Replace and remove 2 doses');
  await capture('restore-complete');
});

test('no backups', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await failFileCall(page, 'listBackups');
  await openTab(page, 'Settings');
  await pressButton(page, /^Backups/);
  await capture('backups-failed');
  await failFileCall(page, null);
  await pressButton(page, 'Try again');
  await capture('backups-empty');
});

test('import', async ({ page, openApp, capture }) => {
  await openApp({ collections });
  await chooseImportFile(page, JSON.stringify(medTimerBackup));
  await capture('import-preview');
  await pressButton(page, /^Back$/);
  await chooseImportFile(page, '{"app":');
  await capture('import-unsupported');
  await pressButton(page, /^Back$/);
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
  await openTab(page, 'Settings');
  await pressButton(page, 'Erase all data');
  await capture('erase');
});

test('recovery', async ({ page, openApp, capture }) => {
  await openApp({ storageEntries: [[MANIFEST_KEY, 'damaged']] });
  await writeBackups(page);
  await capture('recovery');
  await pressButton(page, 'Try again');
  await capture('recovery-retry-failed');
  await pressButton(page, /^Start empty/);
  await capture('recovery-start-empty');
});

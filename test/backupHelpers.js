import omit from 'lodash/omit';

import { toCollections } from 'domain/appData';
import { getShardCollectionName, listStoredShardKeys } from 'store/persistence/manifest';
import { NOW } from 'test/builders';
import { launchStore } from 'test/createTestStore';
import { restartServices } from 'test/failureInjection';
import { DAY_MS, toTimestamp } from 'utils/time';

/** Returns the JSON of an export that holds members, which are collections or overrides of its header. */
export function buildExportText(members = {}) {
  return JSON.stringify({ app: 'sincedose', schemaVersion: 1, exportedAt: toTimestamp(NOW), ...members });
}

/** Returns the store's collections without osNotificationIds, which belong to one phone. */
export function getPortableCollections(store) {
  const collections = toCollections(store.getState().data);
  return { ...collections, reminders: collections.reminders.map((reminder) => omit(reminder, 'osNotificationIds')) };
}

export async function exportText({ services, store }) {
  await store.getState().exportData();
  return services.files.sharedFiles.at(-1).text;
}

export async function prepareTextImport({ services, store }, text, onProgress) {
  services.files.setPickedFile({ text });
  return store.getState().prepareImport({ pickedFile: await store.getState().pickImportFile() }, onProgress);
}

export async function importText(context, text, mode = 'replace') {
  await context.store.getState().commitImport(await prepareTextImport(context, text), mode);
}

export async function restoreBackup(store, backup, mode = 'replace') {
  await store.getState().commitImport(await store.getState().prepareImport({ backupId: backup.id }), mode);
}

export function listBackups(store, kind) {
  return store.getState().backups.filter((backup) => backup.kind === kind);
}

/** Resolves with { services, store } of the next launch. */
export async function restartStore(services) {
  const nextServices = restartServices(services);
  return { services: nextServices, store: await launchStore(nextServices) };
}

/** On each of the next dayCount days, under fake timers: launches, changes the data and saves the daily backup. */
export async function launchDaily(initialContext, dayCount) {
  let context = initialContext;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    jest.setSystemTime(Date.now() + DAY_MS);
    context = await restartStore(context.services);
    const { data, logDose, saveDailyBackup, waitUntilIdle } = context.store.getState();
    for (const { id } of data.medications) {
      await logDose({ medicationId: id, source: 'app' });
    }
    await saveDailyBackup();
    await waitUntilIdle();
  }
  return context;
}

/** Overwrites the first shard of a collection with invalid JSON, and resolves with its key. */
export async function corruptShard(storage, collectionName) {
  const key = (await listStoredShardKeys(storage)).find((item) => getShardCollectionName(item) === collectionName);
  await storage.setItem(key, '[{"id":');
  return key;
}

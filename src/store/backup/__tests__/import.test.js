import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import isObject from 'lodash/isObject';
import set from 'lodash/set';

import { MAX_IMPORT_BYTES } from 'domain/backup/importFile';
import { UnsupportedFileError } from 'domain/backup/UnsupportedFileError';
import { getMedicationStatus } from 'domain/limits/status';
import {
  buildExportText,
  exportText,
  getPortableCollections,
  importText,
  listBackups,
  prepareTextImport,
  restoreBackup,
} from 'test/backupHelpers';
import { buildMedication, NOW } from 'test/builders';
import { createStoreWithMedication, createTestStore, listDoses } from 'test/createTestStore';
import asNeededExport from 'test/fixtures/asNeededExport.json';
import exportV1 from 'test/fixtures/exportV1.json';
import medTimerBackup from 'test/fixtures/medTimerBackup.json';
import { MINUTE_MS, toTimestamp } from 'utils/time';

const validText = JSON.stringify(exportV1);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('export', () => {
  it('records when the file was shared', async () => {
    const context = await createStoreWithMedication();

    await exportText(context);

    expect(context.store.getState().data.preferences.lastExportAt).toBe(toTimestamp(NOW));
  });

  it('records nothing if sharing fails', async () => {
    const context = await createStoreWithMedication();
    context.services.files.failWhen(({ callName }) => callName === 'shareText');

    await expect(exportText(context)).rejects.toThrow('Couldn’t share the file.');

    expect(context.store.getState().data.preferences.lastExportAt).toBeNull();
  });
});

it('refuses a file over 64 MB without reading it', async () => {
  const { services, store } = await createTestStore();
  const readPickedFile = jest.spyOn(services.files, 'readPickedFile');
  const pickedFile = { uri: 'file:///large.json', sizeBytes: MAX_IMPORT_BYTES + 1 };

  await expect(store.getState().prepareImport({ pickedFile })).rejects.toThrow('The file is larger than 64 MB.');

  expect(readPickedFile).not.toHaveBeenCalled();
});

it.each([
  ['As Needed', asNeededExport],
  ['MedTimer', medTimerBackup],
])('finds nothing new in a file from %s that was already imported', async (sourceName, document) => {
  const context = await createTestStore();
  await importText(context, JSON.stringify(document), 'merge');

  const preparedImport = await prepareTextImport(context, JSON.stringify(document));

  expect(listDoses(context.store)).not.toHaveLength(0);
  expect(preparedImport).toMatchObject({ file: { sourceName }, previews: { merge: { hasChanges: false } } });
});

describe('a dose that is logged while the preview is open', () => {
  async function logDoseAfterPreview() {
    const context = await createStoreWithMedication();
    const preparedImport = await prepareTextImport(context, validText);
    const { dose } = await context.store.getState().logDose({ medicationId: context.medicationId, source: 'watch' });
    return { store: context.store, preparedImport, dose };
  }

  it('survives Merge', async () => {
    const { store, preparedImport, dose } = await logDoseAfterPreview();

    await store.getState().commitImport(preparedImport, 'merge');

    expect(listDoses(store)).toContainEqual(dose);
  });

  it('stops Replace', async () => {
    const { store, preparedImport, dose } = await logDoseAfterPreview();

    await expect(store.getState().commitImport(preparedImport, 'replace')).rejects.toThrow('A dose was logged');

    expect(listDoses(store)).toEqual([dose]);
  });
});

describe('safety backups', () => {
  async function importDistinctFiles(context, fileCount) {
    for (let index = 0; index < fileCount; index += 1) {
      await importText(context, buildExportText({ medications: [buildMedication()] }));
      jest.setSystemTime(Date.now() + MINUTE_MS);
    }
  }

  it('undo an import', async () => {
    const context = await createStoreWithMedication();
    const previousCollections = getPortableCollections(context.store);
    await importDistinctFiles(context, 1);

    await restoreBackup(context.store, listBackups(context.store, 'safety')[0]);

    expect(getPortableCollections(context.store)).toEqual(previousCollections);
  });

  it('stop the import if they cannot be written', async () => {
    const context = await createStoreWithMedication();
    const { data } = context.store.getState();
    context.services.files.failWhen(({ callName }) => callName === 'writeBackup');

    await expect(importText(context, validText)).rejects.toThrow('Couldn’t back up your current data first');

    expect(context.store.getState().data).toBe(data);
  });

  it('are limited to the latest three', async () => {
    const context = await createStoreWithMedication();

    await importDistinctFiles(context, 5);

    const expectedTimestamps = [4, 3, 2].map((minute) => toTimestamp(NOW + minute * MINUTE_MS));
    expect(listBackups(context.store, 'safety').map(({ createdAt }) => createdAt)).toEqual(expectedTimestamps);
  });

  it('keep the oldest while it is the one being restored', async () => {
    const context = await createStoreWithMedication();
    await importDistinctFiles(context, 3);
    const oldestBackup = listBackups(context.store, 'safety').at(-1);

    await restoreBackup(context.store, oldestBackup);

    expect(listBackups(context.store, 'safety')).toContainEqual(oldestBackup);
  });
});

describe('a mutation of a valid file', () => {
  function listPaths(value) {
    const keys = isObject(value) ? Object.keys(value) : [];
    return keys.flatMap((key) => [[key], ...listPaths(value[key]).map((path) => [key, ...path])]);
  }

  const edgeValue = fc.constantFrom(
    undefined,
    null,
    0,
    1e308,
    '',
    '1970-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    exportV1.medications[1].id,
    { toString: 1 },
  );
  const valueMutation = fc
    .tuple(fc.constantFrom(...listPaths(exportV1)), fc.oneof(edgeValue, fc.jsonValue()))
    .map(([path, value]) => JSON.stringify(set(cloneDeep(exportV1), path, value)));
  const textMutation = fc
    .tuple(fc.nat(validText.length), fc.nat(20), fc.string({ maxLength: 3 }))
    .map(([index, length, insertion]) => validText.slice(0, index) + insertion + validText.slice(index + length));

  it('is refused as unsupported with no change, or gives data that has a status', async () => {
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.oneof(valueMutation, textMutation)), async (text) => {
        const context = await createStoreWithMedication();
        const previousData = context.store.getState().data;

        const [result] = await Promise.allSettled([importText(context, text, 'merge')]);

        const { data } = context.store.getState();
        if (result.status === 'rejected') {
          expect(result.reason).toBeInstanceOf(UnsupportedFileError);
          expect(data).toBe(previousData);
        }
        expect(() => data.medications.map((medication) => getMedicationStatus(data, medication, NOW))).not.toThrow();
      }),
      { numRuns: 500 },
    );
  });
});

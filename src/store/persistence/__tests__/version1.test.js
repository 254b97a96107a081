// The two fixtures define version 1. Never edit them: if a test here fails, the app needs a migration.

import omit from 'lodash/omit';

import { exportText, getPortableCollections, importText } from 'test/backupHelpers';
import { NOW } from 'test/builders';
import { createTestStore, launchStore } from 'test/createTestStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createFakeStorage } from 'test/fakes/createFakeStorage';
import exportV1 from 'test/fixtures/exportV1.json';
import storageV1 from 'test/fixtures/storageV1.json';

const expectedCollections = omit(exportV1, 'app', 'schemaVersion', 'exportedAt');

async function launchOnStorageFixture() {
  const services = createFakeServices({ storage: createFakeStorage(Object.entries(storageV1)) });
  return { services, store: await launchStore(services) };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('loads version 1 storage', async () => {
  const { store } = await launchOnStorageFixture();

  expect(getPortableCollections(store)).toEqual(expectedCollections);
});

it('imports a version 1 export', async () => {
  const context = await createTestStore({ preferences: { appLockEnabled: true } });

  await importText(context, JSON.stringify(exportV1));

  expect(getPortableCollections(context.store)).toEqual(expectedCollections);
});

it('exports in version 1', async () => {
  const text = await exportText(await launchOnStorageFixture());

  expect(JSON.parse(text)).toEqual(exportV1);
});

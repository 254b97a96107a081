import { createAppData } from 'domain/appData';
import { logDose } from 'domain/doses';
import { countEvents } from 'domain/eventSeries';
import { createPersistence } from 'store/persistence/createPersistence';
import { listSegmentKeys, listStoredShardKeys, MANIFEST_KEY, readManifest } from 'store/persistence/manifest';
import { MAX_SHARD_BYTES } from 'store/persistence/shards';
import { buildDose, buildMedication, createSequentialId, NOW } from 'test/builders';
import { FAILURE_MODES, restartServices, runWithEachFailure } from 'test/failureInjection';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { generateHistory } from 'test/generateHistory';

const medication = buildMedication({ stock: 20 });
const oldData = createAppData({
  medications: [medication],
  doseEvents: [buildDose(medication, { hoursAgo: 1000 }), buildDose(medication, { hoursAgo: 8 })],
});
const { data: newData } = logDose(
  oldData,
  { medicationId: medication.id, source: 'app' },
  { now: NOW, createId: createSequentialId },
);

async function createContext(data) {
  const services = createFakeServices();
  const persistence = createPersistence(services);
  await persistence.loadData();
  if (data) {
    await persistence.commitData(data);
  }
  return { services, persistence };
}

async function loadAfterRestart(services) {
  return (await createPersistence(restartServices(services)).loadData()).data;
}

describe.each(FAILURE_MODES)('a commit with $name', (failureMode) => {
  const commitWithEachFailure = (initialData) =>
    runWithEachFailure(
      failureMode,
      () => createContext(initialData),
      ({ persistence }) => persistence.commitData(newData),
    );

  it('leaves all of the new data if it resolved, and all of the old if it rejected', async () => {
    const runs = await commitWithEachFailure(oldData);

    expect(runs.map((run) => run.hasSucceeded)).toEqual(expect.arrayContaining([true, false]));
    for (const { services, hasSucceeded } of runs) {
      expect(await loadAfterRestart(services)).toEqual(hasSucceeded ? newData : oldData);
    }
  });

  it('leaves a fresh install readable', async () => {
    for (const { services, hasSucceeded } of await commitWithEachFailure(null)) {
      expect(await loadAfterRestart(services)).toEqual(hasSucceeded ? newData : createAppData());
    }
  });

  it('leaves no rejected data in the memory cache', async () => {
    for (const { services, hasSucceeded } of await commitWithEachFailure(oldData)) {
      expect((await createPersistence(services).loadData()).data).toEqual(hasSucceeded ? newData : oldData);
    }
  });

  it('has its orphan keys removed by the next commit', async () => {
    for (const { services, persistence } of await commitWithEachFailure(oldData)) {
      await persistence.commitData({ ...newData, reminders: [] });

      const usedKeys = listSegmentKeys(await readManifest(services.storage));
      expect((await listStoredShardKeys(services.storage)).sort()).toEqual(usedKeys.sort());
    }
  });
});

it('writes only the changed segments, and the manifest last', async () => {
  const { services, persistence } = await createContext(oldData);
  const observeOperation = jest.fn(() => false);
  services.storage.failWhen(observeOperation);

  await persistence.commitData(newData);

  const writes = observeOperation.mock.calls.flat().filter(({ type }) => type === 'write');
  expect(writes.map(({ key }) => key)).toEqual([
    expect.stringContaining(':medications:'),
    expect.stringContaining(':doseEvents/2027-01:'),
    expect.stringContaining(':stockEvents/2027-01:'),
    MANIFEST_KEY,
  ]);
});

it('splits a month that is too large for Android to read', async () => {
  const doseEvents = Array.from({ length: 500 }, () => buildDose(medication, { note: '痛'.repeat(2000) }));
  const data = createAppData({ medications: [medication], doseEvents });

  const { services } = await createContext(data);

  const sizes = services.storage.listDiskEntries().map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_SHARD_BYTES);
  expect(await loadAfterRestart(services)).toEqual(data);
});

it('saves and loads 50,000 doses', async () => {
  const data = createAppData(generateHistory({ yearCount: 10 }));
  const { services } = await createContext(data);

  const loadedData = await loadAfterRestart(services);

  expect(countEvents(loadedData.doseEvents)).toBe(50_000);
  // toEqual takes several seconds on this much data.
  expect(JSON.stringify(loadedData) === JSON.stringify(data)).toBe(true);
});

it('keeps retained keys through the commits of later launches', async () => {
  const { services, persistence } = await createContext(oldData);
  const [retainedKey] = await listStoredShardKeys(services.storage);
  await persistence.overwriteData(oldData, [retainedKey]);
  const nextPersistence = createPersistence(services);
  await nextPersistence.loadData();

  await nextPersistence.commitData(newData);

  expect(await listStoredShardKeys(services.storage)).toContain(retainedKey);
});

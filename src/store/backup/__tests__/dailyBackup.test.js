import { launchDaily, listBackups, restartStore } from 'test/backupHelpers';
import { NOW } from 'test/builders';
import { createStoreWithMedication, createTestStore, listDoses } from 'test/createTestStore';
import { DAY_MS, toTimestamp } from 'utils/time';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('holds the records and the preferences', async () => {
  const { services, store, medicationId } = await createStoreWithMedication();
  await store.getState().updatePreferences({ theme: 'dark' });

  await store.getState().saveDailyBackup();

  const text = await services.files.readBackup(listBackups(store, 'daily')[0].fileName);
  expect(JSON.parse(text)).toMatchObject({ medications: [{ id: medicationId }], preferences: { theme: 'dark' } });
});

it('is not written by a launch without a screen', async () => {
  const { services } = await createStoreWithMedication();

  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(await services.files.listBackups()).toEqual([]);
});

it('is written once a day', async () => {
  const { store, medicationId } = await createStoreWithMedication();
  await store.getState().saveDailyBackup();
  await store.getState().logDose({ medicationId, source: 'app' });

  await store.getState().saveDailyBackup();

  expect(listBackups(store, 'daily')).toHaveLength(1);
});

it('skips empty data', async () => {
  const { store } = await createTestStore();

  await store.getState().saveDailyBackup();

  expect(listBackups(store, 'daily')).toEqual([]);
});

it('skips data that has not changed since the latest one', async () => {
  const context = await createStoreWithMedication();
  await context.store.getState().saveDailyBackup();
  jest.setSystemTime(NOW + DAY_MS);
  const { store } = await restartStore(context.services);

  await store.getState().saveDailyBackup();

  expect(listBackups(store, 'daily')).toMatchObject([{ createdAt: toTimestamp(NOW) }]);
});

it('is written after a change that keeps the size of the file', async () => {
  const { store, medicationId } = await createStoreWithMedication({ nickname: 'First' });
  await store.getState().saveDailyBackup();
  jest.setSystemTime(NOW + DAY_MS);
  await store.getState().updateMedication(medicationId, { nickname: 'Other' });

  await store.getState().saveDailyBackup();

  const [latestBackup, earlierBackup] = listBackups(store, 'daily');
  expect(latestBackup).toMatchObject({ createdAt: toTimestamp(NOW + DAY_MS), sizeBytes: earlierBackup.sizeBytes });
});

it('skips unchanged data that holds multi-byte characters', async () => {
  const context = await createStoreWithMedication({ nickname: 'Café 💊' });
  await context.store.getState().saveDailyBackup();
  jest.setSystemTime(NOW + DAY_MS);
  const { store } = await restartStore(context.services);

  await store.getState().saveDailyBackup();

  expect(listBackups(store, 'daily')).toHaveLength(1);
});

it('is not written while autoBackup is off', async () => {
  const { store } = await createStoreWithMedication();
  await store.getState().updatePreferences({ autoBackup: false });

  await store.getState().saveDailyBackup();

  expect(listBackups(store, 'daily')).toEqual([]);
});

it('keeps the latest seven', async () => {
  const { store } = await launchDaily(await createStoreWithMedication(), 9);

  const expectedTimestamps = [9, 8, 7, 6, 5, 4, 3].map((dayCount) => toTimestamp(NOW + dayCount * DAY_MS));
  expect(listBackups(store, 'daily').map(({ createdAt }) => createdAt)).toEqual(expectedTimestamps);
});

it('keeps a new backup after the clock was set back', async () => {
  const context = await launchDaily(await createStoreWithMedication(), 7);
  jest.setSystemTime(NOW - DAY_MS);

  const { store } = await launchDaily(context, 1);

  expect(listBackups(store, 'daily')[0].createdAt).toBe(toTimestamp(NOW));
});

describe('beside a backup that is dated in the future', () => {
  async function createContextWithFutureBackup() {
    const context = await createStoreWithMedication();
    jest.setSystemTime(NOW + 365 * DAY_MS);
    await context.store.getState().saveDailyBackup();
    jest.setSystemTime(NOW);
    return context;
  }

  it('still skips unchanged data', async () => {
    const { services } = await launchDaily(await createContextWithFutureBackup(), 1);
    jest.setSystemTime(NOW + 2 * DAY_MS);
    const { store } = await restartStore(services);

    await store.getState().saveDailyBackup();

    expect(listBackups(store, 'daily')).toHaveLength(2);
  });

  it('removes that backup first', async () => {
    const { store } = await launchDaily(await createContextWithFutureBackup(), 7);

    expect(listBackups(store, 'daily')[0].createdAt).toBe(toTimestamp(NOW + 7 * DAY_MS));
  });
});

it('does not delay a dose', async () => {
  const { services, store, medicationId } = await createStoreWithMedication();
  const writeBackup = jest.spyOn(services.files, 'writeBackup').mockReturnValue(new Promise(() => {}));
  store.getState().saveDailyBackup();
  await jest.advanceTimersByTimeAsync(0);

  await store.getState().logDose({ medicationId, source: 'app' });

  expect(writeBackup).toHaveBeenCalled();
  expect(listDoses(store)).toHaveLength(1);
});

import { getMedicationStatus } from 'domain/limits/status';
import { getPortableCollections, importText } from 'test/backupHelpers';
import { getTimestampHoursAgo, NOW } from 'test/builders';
import { createTestStore, listDoses } from 'test/createTestStore';
import AS_NEEDED_EXPORT from 'test/fixtures/asNeededExport.json';
import MED_TIMER_BACKUP from 'test/fixtures/medTimerBackup.json';
import { buildAsNeededExport, buildMedTimerBackup, EVENT_SECONDS } from 'test/foreignBackups';
import { HOUR_MS } from 'utils/time';

/** Each sample has a first and a later backup, in which a second dose has lowered the stock from 20 to 18. */
const AS_NEEDED_SAMPLES = {
  fullBackup: AS_NEEDED_EXPORT,
  firstBackup: buildAsNeededExport({ medication: { prescribedUnit: 'tablet', quantity: 20 }, events: [{}] }),
  laterBackup: buildAsNeededExport({
    medication: { prescribedUnit: 'tablet', quantity: 18 },
    events: [{}, { date: getTimestampHoursAgo(-1) }],
    exportDate: getTimestampHoursAgo(-2),
  }),
};
const MED_TIMER_SAMPLES = {
  fullBackup: MED_TIMER_BACKUP,
  firstBackup: buildMedTimerBackup({ medicines: [{ amount: 20 }], events: [{}] }),
  laterBackup: buildMedTimerBackup({
    medicines: [{ name: 'Antacid' }, { amount: 18 }],
    events: [
      { amount: '2 tablets', remindedTimestamp: EVENT_SECONDS + 60, processedTimestamp: (NOW + HOUR_MS) / 1000 },
      {},
    ],
  }),
};

function mergeBackup(context, backup) {
  return importText(context, JSON.stringify(backup), 'merge');
}

async function createStoreFromBackup(backup) {
  const context = await createTestStore();
  await mergeBackup(context, backup);
  return { ...context, medicationId: context.store.getState().data.medications[0].id };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => setTimeZone('America/New_York'));

describe.each([
  ['As Needed', AS_NEEDED_SAMPLES],
  ['MedTimer', MED_TIMER_SAMPLES],
])('%s', (_, { fullBackup, firstBackup, laterBackup }) => {
  it.each([
    ['no edit', () => {}],
    ['a limit edit', ({ store, medicationId }) => store.getState().updateMedication(medicationId, { dailyMax: 4 })],
    ['a logged dose', ({ store, medicationId }) => store.getState().logDose({ medicationId, source: 'app' })],
    ['a dose edit', ({ store }) => store.getState().updateDose(listDoses(store)[0].id, { amount: 3 })],
    ['a dose deletion', ({ store }) => store.getState().deleteDose(listDoses(store)[0].id)],
    ['a medication deletion', ({ store, medicationId }) => store.getState().deleteMedication(medicationId)],
    ['a stock count', ({ store, medicationId }) => store.getState().setStockCount(medicationId, 7)],
    ['a change of time zone', () => setTimeZone('Asia/Tokyo')],
  ])('merging the same file again after %s changes nothing', async (_, applyChange) => {
    const context = await createStoreFromBackup(fullBackup);
    await applyChange(context);
    const expectedCollections = getPortableCollections(context.store);

    await mergeBackup(context, fullBackup);

    expect(getPortableCollections(context.store)).toEqual(expectedCollections);
  });

  it('does not deduct imported doses from the imported stock', async () => {
    const { store } = await createStoreFromBackup(firstBackup);

    expect(store.getState().data.medications).toMatchObject([{ stock: 20 }]);
  });

  describe('merging a later backup after a limit edit', () => {
    let context;

    beforeEach(async () => {
      context = await createStoreFromBackup(firstBackup);
      await context.store.getState().updateMedication(context.medicationId, { dailyMax: 4 });
      jest.setSystemTime(NOW + 3 * HOUR_MS);
      await mergeBackup(context, laterBackup);
    });

    it('adds only the new dose, to the same medication', () => {
      const { store, medicationId } = context;

      expect(listDoses(store)).toMatchObject([{ medicationId }, { medicationId }]);
    });

    it('takes the later stock', () => {
      expect(context.store.getState().data.medications[0].stock).toBe(18);
    });

    it('keeps the limit', () => {
      expect(context.store.getState().data.medications[0].dailyMax).toBe(4);
    });
  });
});

it('counts an imported dose without an amount toward spacing', async () => {
  const { store } = await createStoreFromBackup(
    buildAsNeededExport({
      medication: { prescribedUnit: 'tablet', minimumHoursBetweenDoses: 6 },
      events: [{ date: getTimestampHoursAgo(2), dose: undefined }],
      exportDate: getTimestampHoursAgo(1),
    }),
  );
  const { data } = store.getState();

  expect(getMedicationStatus(data, data.medications[0], NOW).endTime).toBe(NOW + 4 * HOUR_MS);
});

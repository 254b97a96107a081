import { selectMedication } from 'store/selectors';
import { buildExportText, importText } from 'test/backupHelpers';
import { buildMedication, getTimestampHoursAgo, NOW } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';
import { createTestStore, launchStore, listDoses } from 'test/createTestStore';

const medication = buildMedication({ minIntervalHours: 6, stock: 20 });
let services;
let companion;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ services, store } = await createTestStore({ medications: [medication] }));
  companion = services.companion;
});

function waitUntilIdle() {
  return store.getState().waitUntilIdle();
}

async function restartStore() {
  store = await launchStore(services);
}

async function sendEntries(...entries) {
  entries.forEach((entry) => companion.addInboxEntry(entry));
  await waitUntilIdle();
}

function listNoticeTypes() {
  return store.getState().inboxNotices.map(({ type }) => type);
}

function getWatchKind() {
  return companion.getSnapshot().watchMedications[0].periods[0].kind;
}

describe('snapshot', () => {
  it('is published after a commit', async () => {
    await store.getState().logDose({ medicationId: medication.id, source: 'app' });
    await waitUntilIdle();

    expect(getWatchKind()).toBe('wait');
  });

  it('is not written for a commit that cannot change it', async () => {
    const writeSnapshot = jest.spyOn(companion, 'writeSnapshot');

    await store.getState().updatePreferences({ theme: 'dark' });
    await waitUntilIdle();

    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  it('catches up at the next commit after a failed write', async () => {
    companion.setFailingMethod('writeSnapshot');
    await store.getState().logDose({ medicationId: medication.id, source: 'app' });
    await waitUntilIdle();
    companion.setFailingMethod(null);

    await store.getState().updatePreferences({ theme: 'dark' });
    await waitUntilIdle();

    expect(getWatchKind()).toBe('wait');
  });

  it.each(['listInboxEntries', 'readSnapshot'])('is published at launch although %s fails', async (methodName) => {
    companion.setFailingMethod(methodName);
    jest.setSystemTime(NOW + 1);

    await restartStore();

    expect(companion.getSnapshot().publishedTime).toBe(NOW + 1);
  });

  it('keeps acknowledgements across a restart', async () => {
    const entry = buildInboxEntry(medication);
    await sendEntries(entry);

    await restartStore();

    expect(companion.getSnapshot().processedIds).toEqual([entry.id]);
  });

  it('keeps only the latest 100 earlier acknowledgements', async () => {
    const entries = Array.from({ length: 101 }, (_, index) => buildInboxEntry(medication, { hoursAgo: index * 6 }));
    await sendEntries(...entries);

    await restartStore();

    expect(companion.getSnapshot().processedIds).toEqual(entries.slice(1).map(({ id }) => id));
  });
});

describe('an inbox entry', () => {
  it('is saved, acknowledged and removed', async () => {
    const entry = buildInboxEntry(medication, { amount: 1 });

    await sendEntries(entry);

    expect(listDoses(store)).toMatchObject([{ id: entry.id, amount: 1, source: 'watch' }]);
    expect(companion.getSnapshot().processedIds).toEqual([entry.id]);
    expect(companion.listFileNames()).toEqual([]);
  });

  it('keeps the time and offset of the tap when it is drained weeks later', async () => {
    companion.addInboxEntry(buildInboxEntry(medication, { hoursAgo: 500, utcOffsetMinutes: 60 }), {
      sendsEvent: false,
    });

    await restartStore();

    expect(listDoses(store)).toMatchObject([{ takenAt: getTimestampHoursAgo(500), utcOffsetMinutes: 60 }]);
  });

  it('is drained on foreground if its event was missed', async () => {
    companion.addInboxEntry(buildInboxEntry(medication), { sendsEvent: false });

    store.getState().handleForeground();
    await waitUntilIdle();

    expect(listDoses(store)).toHaveLength(1);
  });

  it('is one dose when it arrives twice, in either case', async () => {
    const entry = buildInboxEntry(medication, { id: 'abcdef00-0000-4000-8000-000000000000' });

    await sendEntries(entry);
    await sendEntries({ ...entry, id: entry.id.toUpperCase() });

    expect(listDoses(store)).toHaveLength(1);
    expect(companion.listFileNames()).toEqual([]);
  });

  it('does not bring back a dose that the user deleted', async () => {
    const entry = buildInboxEntry(medication);
    await sendEntries(entry);
    await store.getState().deleteDose(entry.id);

    await sendEntries(entry);

    expect(listDoses(store)).toEqual([]);
  });

  it('is saved for a medication that has since been archived', async () => {
    await store.getState().updateMedication(medication.id, { archived: true });

    await sendEntries(buildInboxEntry(medication));

    expect(listDoses(store)).toHaveLength(1);
  });

  it.each(['writeSnapshot', 'removeInboxEntry'])(
    'is one dose after a crash between its commit and %s',
    async (methodName) => {
      const entry = buildInboxEntry(medication);
      companion.setFailingMethod(methodName);
      await sendEntries(entry);
      expect(companion.listFileNames()).toHaveLength(1);

      companion.setFailingMethod(null);
      await restartStore();

      expect(listDoses(store)).toHaveLength(1);
      expect(selectMedication(store.getState(), medication.id).stock).toBe(18);
      expect(companion.getSnapshot().processedIds).toEqual([entry.id]);
      expect(companion.listFileNames()).toEqual([]);
    },
  );

  it('stays unacknowledged until its commit succeeds', async () => {
    services.storage.failWhen(({ type }) => type === 'write');
    await sendEntries(buildInboxEntry(medication));
    expect(listNoticeTypes()).toEqual(['saveFailed']);
    expect(companion.getSnapshot().processedIds).toEqual([]);

    services.storage.stopFailing();
    store.getState().requestInboxDrain();
    await waitUntilIdle();

    expect(listDoses(store)).toHaveLength(1);
    expect(listNoticeTypes()).toEqual([]);
  });

  it('waits during recovery, with the snapshot unchanged', async () => {
    const snapshot = companion.getSnapshot();
    services.storage.failWhen(({ type }) => type === 'read');
    await restartStore();

    await sendEntries(buildInboxEntry(medication));

    expect(companion.listFileNames()).toHaveLength(1);
    expect(companion.getSnapshot()).toEqual(snapshot);
  });
});

describe('notices', () => {
  it('warns of the later of two entries that arrive out of order', async () => {
    const [earlier, later] = [2, 1].map((hoursAgo) => buildInboxEntry(medication, { hoursAgo }));

    await sendEntries(later, earlier);

    expect(listDoses(store).map(({ id }) => id)).toEqual([earlier.id, later.id]);
    expect(store.getState().inboxNotices).toMatchObject([{ type: 'limitCrossed', request: { id: later.id } }]);
  });

  it('warns of a late entry that is too close to a dose logged since', async () => {
    await store.getState().logDose({ medicationId: medication.id, source: 'app' });

    await sendEntries(buildInboxEntry(medication, { hoursAgo: 1 }));

    expect(listNoticeTypes()).toEqual(['limitCrossed']);
  });

  it('logs nothing for a deleted medication, says so, and acknowledges the entry', async () => {
    const entry = buildInboxEntry(medication);
    await store.getState().deleteMedication(medication.id);

    await sendEntries(entry);

    expect(listDoses(store)).toEqual([]);
    expect(listNoticeTypes()).toEqual(['medicationDeleted']);
    expect(companion.getSnapshot().processedIds).toEqual([entry.id]);
  });

  it.each([
    { amount: 0 },
    { amount: '2' },
    { unit: 'cup' },
    { time: 1e20 },
    { utcOffsetMinutes: 900 },
    { source: 'app' },
    { medicationId: null },
    { id: 'name' },
  ])('reports an entry with %j and saves the one after it', async (fields) => {
    const validEntry = buildInboxEntry(medication);

    await sendEntries(buildInboxEntry(medication, fields), validEntry);

    expect(listDoses(store)).toMatchObject([{ id: validEntry.id }]);
    expect(listNoticeTypes()).toEqual(['malformed']);
  });

  it.each(['', '{"id":', 'null', '[]', '7'])('reports a file that holds "%s"', async (text) => {
    companion.writeInboxFile(`${services.createId()}.json`, text);
    await waitUntilIdle();

    expect(listNoticeTypes()).toEqual(['malformed']);
  });

  it('keeps each notice across a restart', async () => {
    const entries = [{ hoursAgo: 1 }, {}, { amount: 0 }].map((fields) => buildInboxEntry(medication, fields));
    await sendEntries(...entries, buildInboxEntry(buildMedication()));

    await restartStore();

    expect(listNoticeTypes().sort()).toEqual(['limitCrossed', 'malformed', 'medicationDeleted']);
  });

  it('does not bring back a dose with an undismissed warning after Replace', async () => {
    await sendEntries(buildInboxEntry(medication, { hoursAgo: 1 }), buildInboxEntry(medication));

    await importText({ services, store }, buildExportText({ medications: [medication] }));
    await waitUntilIdle();

    expect(listDoses(store)).toEqual([]);
  });

  it('does not report a saved dose as not logged after its medication is deleted', async () => {
    await sendEntries(buildInboxEntry(medication, { hoursAgo: 1 }), buildInboxEntry(medication));
    await store.getState().deleteMedication(medication.id);
    await waitUntilIdle();

    await restartStore();

    expect(listNoticeTypes()).toEqual([]);
  });

  it('removes the file of a dismissed notice', async () => {
    await sendEntries(buildInboxEntry(buildMedication()));

    store.getState().dismissInboxNotice(companion.listFileNames()[0]);
    await waitUntilIdle();

    expect(listNoticeTypes()).toEqual([]);
    expect(companion.listFileNames()).toEqual([]);
  });
});

it('leaves no name, entry or notice after Erase all data', async () => {
  await sendEntries(buildInboxEntry(medication, { hoursAgo: 1 }), buildInboxEntry(medication));

  await store.getState().eraseAllData();
  await waitUntilIdle();

  expect(await companion.readSnapshot()).not.toMatch(/ibuprofen/i);
  expect(companion.listFileNames()).toEqual([]);
  expect(listNoticeTypes()).toEqual([]);
});

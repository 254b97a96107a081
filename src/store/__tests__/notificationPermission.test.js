import { buildExportText, importText } from 'test/backupHelpers';
import { buildDose, buildMedication, buildReminder, NOW } from 'test/builders';
import { createStoreWithScheduler, runAction } from 'test/notificationHelpers';

const medication = buildMedication({ minIntervalHours: 6, stock: 20 });
const collections = { medications: [medication], doseEvents: [buildDose(medication)] };

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it.each([
  ['a reminder', ['addReminder', buildReminder(medication)]],
  ['a new medication with a refill threshold', ['addMedication', buildMedication({ stock: 9, refillThreshold: 0 })]],
  ['a refill threshold', ['updateMedication', medication.id, { refillThreshold: 5 }]],
  ['a wait alert', ['setWaitAlertEnabled', medication.id, true]],
])('requests permission when %s is saved', async (_, action) => {
  const { store, scheduler } = await createStoreWithScheduler(collections, { status: 'undetermined' });

  await runAction(store, ...action);

  expect(scheduler.promptCount).toBe(1);
  expect(store.getState().notificationPermission.status).toBe('granted');
});

it('requests permission when reminders are imported on a new phone', async () => {
  const { scheduler, ...app } = await createStoreWithScheduler({}, { status: 'undetermined' });

  await importText(app, buildExportText({ reminders: [buildReminder(null)] }));
  await app.store.getState().waitUntilIdle();

  expect(scheduler.promptCount).toBe(1);
});

it('does not request permission at launch, on foreground or when a dose is logged', async () => {
  const reminders = [buildReminder(medication)];
  const { store, scheduler } = await createStoreWithScheduler(
    { ...collections, reminders },
    { status: 'undetermined' },
  );

  await runAction(store, 'handleForeground');
  await runAction(store, 'logDose', { medicationId: medication.id, source: 'app' });

  expect(scheduler.promptCount).toBe(0);
});

it('saves the reminder and stores nothing as scheduled when permission is refused', async () => {
  const { store, scheduler } = await createStoreWithScheduler(collections, { status: 'undetermined' });
  scheduler.setPromptResult('denied');

  const { reminder } = await runAction(store, 'addReminder', buildReminder(medication));

  expect(store.getState().data.reminders).toMatchObject([{ enabled: true, osNotificationIds: [] }]);
  expect(store.getState().unscheduledSourceIds).toEqual([reminder.id]);
});

it('stores nothing as scheduled after permission is withdrawn', async () => {
  const { store, scheduler } = await createStoreWithScheduler({
    ...collections,
    reminders: [buildReminder(medication)],
  });
  scheduler.setPermission({ status: 'denied' });

  await runAction(store, 'handleForeground');

  expect(store.getState().data.reminders).toMatchObject([{ osNotificationIds: [] }]);
  expect(scheduler.listPending()).toEqual([]);
});

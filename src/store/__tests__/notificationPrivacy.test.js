import { buildDose, buildLimitGroup, buildMedication, buildReminder, NOW } from 'test/builders';
import { createStoreWithScheduler, deliverNextNotification, runAction } from 'test/notificationHelpers';

const NAME_PATTERN = /sumatriptan|migraine|triptans/i;

const medication = buildMedication({
  clinicalName: 'sumatriptan 50 MG Oral Tablet',
  nickname: 'Migraine',
  minIntervalHours: 6,
  stock: 6,
  refillThreshold: 5,
  waitAlertEnabled: true,
});
const collections = {
  medications: [medication],
  doseEvents: [buildDose(medication)],
  limitGroups: [buildLimitGroup([medication], { name: 'Triptans', maxDosesPer24Hours: 1 })],
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('puts no name in any kind of notification when a reminder hides it', async () => {
    const reminders = [buildReminder(medication, { time: '16:00', hideName: true })];
    const preferences = { hideAlertNames: false };
    const { scheduler } = await createStoreWithScheduler({ ...collections, reminders, preferences }, { platform });

    await scheduler.pressAction(await deliverNextNotification(scheduler));

    const notifications = [...scheduler.history, ...scheduler.listPending()];
    const kinds = new Set(notifications.map(({ id }) => id.split(':')[0]));
    expect(kinds).toEqual(new Set(['reminder', 'dose', 'refill', 'wait']));
    expect(JSON.stringify(notifications)).not.toMatch(NAME_PATTERN);
  });

  it.each([
    ['succeeds', false],
    ['fails', true],
  ])('leaves no name pending after hideName is turned on and scheduling %s', async (_, shouldFail) => {
    const reminder = buildReminder(medication, { hideName: false });
    const { store, scheduler } = await createStoreWithScheduler(
      { ...collections, reminders: [reminder], preferences: { hideAlertNames: false } },
      { platform },
    );
    expect(JSON.stringify(scheduler.listPending())).toMatch(NAME_PATTERN);
    scheduler.failWhen((methodName) => shouldFail && methodName === 'schedule');

    await runAction(store, 'updateReminder', reminder.id, { hideName: true });

    expect(JSON.stringify(scheduler.listPending())).not.toMatch(NAME_PATTERN);
  });
});

it('hides the name in refill and wait alerts by default', async () => {
  const { store, scheduler } = await createStoreWithScheduler(collections);

  await runAction(store, 'setStockCount', medication.id, 1);
  await deliverNextNotification(scheduler);

  expect(scheduler.history).toHaveLength(2);
  expect(JSON.stringify(scheduler.history)).not.toMatch(NAME_PATTERN);
});

it.each(['schedule', 'cancel', 'getPendingIds', 'getPermissionStatus', 'requestPermission', 'displayNotification'])(
  'logs a warning without a name when %s fails',
  async (failingMethodName) => {
    const { store, scheduler } = await createStoreWithScheduler({
      ...collections,
      preferences: { hideAlertNames: false },
    });
    scheduler.failWhen((methodName) => methodName === failingMethodName);

    await runAction(store, 'addReminder', buildReminder(medication, { hideName: false }));
    await runAction(store, 'setStockCount', medication.id, 1);
    await runAction(store, 'setWaitAlertEnabled', medication.id, false);

    const { logEntries } = store.getState();
    expect(logEntries).toContainEqual(expect.objectContaining({ level: 'warn' }));
    expect(JSON.stringify(logEntries)).not.toMatch(NAME_PATTERN);
  },
);

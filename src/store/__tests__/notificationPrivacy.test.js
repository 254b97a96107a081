import { buildDose, buildLimitGroup, buildMedication, buildReminder, NOW } from 'test/builders';
import { launchStore } from 'test/createTestStore';
import { createStoreWithScheduler, deliverNextNotification, runAction } from 'test/notificationHelpers';
import { MINUTE_MS } from 'utils/time';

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

describe('a named Android alarm that is overdue at launch', () => {
  const reminder = buildReminder(medication, { hideName: false });

  async function launchWithOverdueAlarm() {
    const { services, scheduler } = await createStoreWithScheduler(
      { medications: [medication], reminders: [reminder] },
      { platform: 'android' },
    );
    const [alarm] = scheduler.listPending();
    jest.setSystemTime(alarm.time + 5 * MINUTE_MS);
    return { store: await launchStore(services), scheduler, alarm };
  }

  it('is not scheduled again while its text is unchanged', async () => {
    const { scheduler, alarm } = await launchWithOverdueAlarm();

    expect(scheduler.listPending()[0]).toBe(alarm);
  });

  it('loses its name when hideName is turned on', async () => {
    const { store, scheduler, alarm } = await launchWithOverdueAlarm();

    await runAction(store, 'updateReminder', reminder.id, { hideName: true });

    expect(await deliverNextNotification(scheduler)).toMatchObject({ id: alarm.id, title: 'Sincedose' });
  });
});

describe('displayed notifications', () => {
  const reminder = buildReminder(medication, { kind: 'once', date: '2027-01-09', time: '16:00' });

  /** Displays a reminder, the result of its press, a refill alert and a wait alert. */
  async function launchAndDisplayEachKind({ hideName }) {
    const { store, scheduler } = await createStoreWithScheduler({
      ...collections,
      reminders: [{ ...reminder, hideName }],
      preferences: { hideAlertNames: false },
    });
    const notification = await deliverNextNotification(scheduler);
    await scheduler.pressAction(notification);
    await scheduler.deliverNotification(notification);
    await deliverNextNotification(scheduler);
    return { store, scheduler };
  }

  it.each([
    ['hideName is turned on', ['updateReminder', reminder.id, { hideName: true, enabled: false }]],
    ['the medication is deleted', ['deleteMedication', medication.id]],
  ])('are removed if they have a name and %s', async (_, action) => {
    const { store, scheduler } = await launchAndDisplayEachKind({ hideName: false });

    await runAction(store, ...action);

    expect(scheduler.listDisplayed()).toEqual([]);
  });

  it.each([false, true])('stay while hideName=%s is unchanged', async (hideName) => {
    const { store, scheduler } = await launchAndDisplayEachKind({ hideName });

    await runAction(store, 'handleForeground');

    expect(scheduler.listDisplayed()).toHaveLength(4);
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

import { createAppStore } from 'store/createAppStore';
import { selectMedication } from 'store/selectors';
import { buildDose, buildMedication, buildReminder, NOW } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';
import { launchStore, listDoses } from 'test/createTestStore';
import { createStoreWithScheduler, deliverNextNotification, runAction } from 'test/notificationHelpers';
import { HOUR_MS, MINUTE_MS } from 'utils/time';

const medication = buildMedication({ defaultAmount: 2, stock: 20, minIntervalHours: 12 });
const reminder = buildReminder(medication, { time: '23:00', hideName: false });

const getStock = (store) => selectMedication(store.getState(), medication.id).stock;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function launchAndDeliver(collections) {
    const app = await createStoreWithScheduler(
      { medications: [medication], reminders: [reminder], ...collections },
      { platform },
    );
    return { ...app, notification: await deliverNextNotification(app.scheduler) };
  }

  it('logs the default dose at the time of the press', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();
    jest.setSystemTime(Date.parse('2027-01-10T00:20:00-05:00'));

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toMatchObject([
      { amount: 2, source: 'notification', takenAt: '2027-01-10T05:20:00.000Z' },
    ]);
  });

  it('still shows and logs the evening occurrence after a press just past midnight', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();
    jest.setSystemTime(Date.parse('2027-01-10T00:20:00-05:00'));
    await scheduler.pressAction(notification);

    await scheduler.pressAction(await deliverNextNotification(scheduler));

    expect(listDoses(store).map(({ takenAt }) => takenAt)).toEqual([
      '2027-01-10T05:20:00.000Z',
      '2027-01-11T04:00:00.000Z',
    ]);
  });

  it('logs a dose for each of two weekdays whose notifications are pressed together', async () => {
    const reminders = [buildReminder(medication, { kind: 'weekly', weekdays: [1, 3] })];
    const { store, scheduler, notification } = await launchAndDeliver({ reminders });

    await scheduler.pressAction(await deliverNextNotification(scheduler));
    await scheduler.pressAction(notification);

    expect(listDoses(store)).toHaveLength(2);
  });

  it('confirms the amount', async () => {
    const { scheduler, notification } = await launchAndDeliver();

    await scheduler.pressAction(notification);

    expect(scheduler.listDisplayed()).toMatchObject([
      { title: 'Logged 2 tablets', body: 'Ibuprofen, taken at 11:00 PM.' },
    ]);
  });

  it('saves a dose that crosses a limit, then names the limit', async () => {
    const { store, scheduler, notification } = await launchAndDeliver({ doseEvents: [buildDose(medication)] });

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toHaveLength(2);
    expect(scheduler.listDisplayed()).toMatchObject([
      { body: 'Sooner than your spacing. Ibuprofen, taken at 11:00 PM.' },
    ]);
  });

  it('stores the dose beside earlier ones when the press starts a terminated app', async () => {
    const { services, scheduler, notification } = await launchAndDeliver({ doseEvents: [buildDose(medication)] });
    createAppStore(services);

    await scheduler.pressAction(notification);

    const store = await launchStore(services);
    expect(listDoses(store)).toMatchObject([{ source: 'app' }, { source: 'notification' }]);
    expect(getStock(store)).toBe(18);
  });

  it('names a limit that is crossed because of a dose still in the inbox', async () => {
    const { services, scheduler, notification } = await launchAndDeliver();
    services.companion.addInboxEntry(buildInboxEntry(medication), { sendsEvent: false });
    createAppStore(services);

    await scheduler.pressAction(notification);

    expect(scheduler.listDisplayed()).toMatchObject([{ body: expect.stringContaining('Sooner than your spacing') }]);
  });

  it.each(['listInboxEntries', 'writeSnapshot'])('logs the dose although %s fails', async (methodName) => {
    const { services, store, scheduler, notification } = await launchAndDeliver();
    services.companion.setFailingMethod(methodName);

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toHaveLength(1);
  });

  it('logs the latest product when the medication was replaced after the delivery', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();
    const { medication: second } = await runAction(store, 'replaceProduct', medication.id, { strength: '400 mg' });
    const { medication: third } = await runAction(store, 'replaceProduct', second.id, { strength: '600 mg' });

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toMatchObject([{ medicationId: third.id, strength: '600 mg' }]);
  });

  it('logs a replaced product that the user has restored', async () => {
    const medications = [medication, buildMedication({ replacedMedicationIds: [medication.id] })];
    const { store, scheduler, notification } = await launchAndDeliver({ medications });

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toMatchObject([{ medicationId: medication.id }]);
  });

  it('logs and confirms once when one press arrives twice', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();

    await Promise.all([scheduler.pressAction(notification), scheduler.pressAction(notification)]);

    expect(listDoses(store)).toHaveLength(1);
    expect(getStock(store)).toBe(18);
    expect(scheduler.history.map(({ title }) => title)).toEqual(['Ibuprofen', 'Logged 2 tablets']);
  });

  it('keeps both doses when the press arrives together with a quick log', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();

    await Promise.all([
      scheduler.pressAction(notification),
      store.getState().logDose({ medicationId: medication.id, source: 'quicklog' }),
    ]);

    expect(
      listDoses(store)
        .map(({ source }) => source)
        .sort(),
    ).toEqual(['notification', 'quicklog']);
    expect(getStock(store)).toBe(16);
  });

  it('says that nothing was logged when an occurrence is pressed again after a restart', async () => {
    const { services, scheduler, notification } = await launchAndDeliver();
    await scheduler.pressAction(notification);
    jest.advanceTimersByTime(HOUR_MS);
    const store = await launchStore(services);

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toHaveLength(1);
    expect(scheduler.listDisplayed()).toMatchObject([{ title: 'No new dose logged' }]);
  });

  it('says that nothing was logged when an occurrence is pressed again after the clock was set back', async () => {
    const { scheduler, notification } = await launchAndDeliver();
    jest.setSystemTime(notification.deliveryTime + 20 * MINUTE_MS);
    await scheduler.pressAction(notification);
    jest.setSystemTime(notification.deliveryTime + MINUTE_MS);

    await scheduler.pressAction(notification);

    expect(scheduler.listDisplayed()).toMatchObject([{ title: 'No new dose logged' }]);
  });

  it('does not bring back a dose that the user deleted', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();
    await scheduler.pressAction(notification);
    await runAction(store, 'deleteDose', listDoses(store)[0].id);

    await scheduler.pressAction(notification);

    expect(listDoses(store)).toEqual([]);
  });

  it('logs the dose of a reminder that was deleted after it fired, and hides the name', async () => {
    const { store, scheduler, notification } = await launchAndDeliver();
    await runAction(store, 'deleteReminder', reminder.id);

    await scheduler.pressAction(notification);

    expect(scheduler.listDisplayed()).toMatchObject([{ title: 'Logged 2 tablets', body: 'Taken at 11:00 PM.' }]);
  });

  it.each([
    {
      cause: 'the medication was deleted',
      causeFailure: ({ store }) => runAction(store, 'deleteMedication', medication.id),
      expectedText: 'This medication was deleted',
    },
    {
      cause: 'the commit fails',
      causeFailure: ({ services }) => services.storage.failWhen(({ type }) => type === 'write'),
      expectedText: 'free space',
    },
    {
      cause: 'the data needs recovery',
      causeFailure({ services }) {
        services.storage.failWhen(({ type }) => type === 'read');
        return launchStore(services);
      },
      expectedText: 'needs to be recovered',
    },
  ])('says that the dose was not logged when $cause', async ({ causeFailure, expectedText }) => {
    const { scheduler, notification, ...app } = await launchAndDeliver();
    await causeFailure(app);

    await scheduler.pressAction(notification);

    expect(scheduler.listDisplayed()).toMatchObject([
      { title: 'Your 11:00 PM dose was not logged', body: expect.stringContaining(expectedText) },
    ]);
  });
});

describe('a repeating reminder after travel, while Date still has the old zone', () => {
  /** Presses the reminder at 23:00 in New York, and again at timestamp in a zone with utcOffsetMinutes. */
  async function pressBeforeAndAfterTravel(utcOffsetMinutes, timestamp) {
    const app = await createStoreWithScheduler({ medications: [medication], reminders: [reminder] });
    const notification = await deliverNextNotification(app.scheduler);
    await app.scheduler.pressAction(notification);
    jest.setSystemTime(Date.parse(timestamp));
    app.services.device.systemUtcOffsetMinutes = utcOffsetMinutes;
    await app.scheduler.pressAction(notification);
    return { ...app, notification };
  }

  describe.each([
    ['Europe/London', '2027-01-10T23:01:00+00:00', 0],
    ['Europe/Berlin', '2027-01-10T23:01:30+01:00', 60],
    ['Asia/Kolkata', '2027-01-11T00:10:00+05:30', 330],
    ['Pacific/Kiritimati', '2027-01-10T23:01:00+14:00', 840],
    ['America/Los_Angeles', '2027-01-09T23:01:00-08:00', -480],
  ])('to %s', (timeZone, timestamp, utcOffsetMinutes) => {
    it('logs the next occurrence at the new offset', async () => {
      const { store } = await pressBeforeAndAfterTravel(utcOffsetMinutes, timestamp);

      expect(listDoses(store).map((dose) => dose.utcOffsetMinutes)).toEqual([-300, utcOffsetMinutes]);
    });

    it('adds no dose when the press arrives again before the reload', async () => {
      const { store, scheduler, notification } = await pressBeforeAndAfterTravel(utcOffsetMinutes, timestamp);

      await scheduler.pressAction(notification);

      expect(listDoses(store)).toHaveLength(2);
    });

    it('adds no dose when the press arrives again after the reload', async () => {
      const { services, store, scheduler, notification } = await pressBeforeAndAfterTravel(utcOffsetMinutes, timestamp);
      setTimeZone(timeZone);
      const reloadedStore = await launchStore(services);

      await scheduler.pressAction(notification);

      expect(listDoses(reloadedStore)).toEqual(listDoses(store));
    });
  });
});

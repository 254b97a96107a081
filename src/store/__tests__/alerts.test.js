import { selectMedication } from 'store/selectors';
import { buildExportText, importText } from 'test/backupHelpers';
import { buildDose, buildLimitGroup, buildMedication, NOW } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';
import { launchStore } from 'test/createTestStore';
import { createStoreWithScheduler, deliverNextNotification, runAction } from 'test/notificationHelpers';
import { HOUR_MS } from 'utils/time';

const logUsualDose = (store, { id }) => runAction(store, 'logDose', { medicationId: id, source: 'app' });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('refill alert', () => {
  const medication = buildMedication({ defaultAmount: 2, stock: 6, refillThreshold: 5 });

  async function launchAndCrossThreshold() {
    const app = await createStoreWithScheduler({ medications: [medication], preferences: { hideAlertNames: false } });
    await logUsualDose(app.store, medication);
    return app;
  }

  it('states the remaining stock and has no action', async () => {
    const { scheduler } = await launchAndCrossThreshold();

    expect(scheduler.listDisplayed()).toEqual([
      {
        id: `refill:${medication.id}`,
        title: 'Refill reminder',
        body: 'Ibuprofen: 4 tablets left.',
        nameKey: medication.id,
      },
    ]);
  });

  it('does not fire again after a restart and another dose', async () => {
    const { services, scheduler } = await launchAndCrossThreshold();

    await logUsualDose(await launchStore(services), medication);

    expect(scheduler.history).toHaveLength(1);
  });

  it('does not fire on an import', async () => {
    const { scheduler, ...app } = await createStoreWithScheduler({ medications: [medication] });

    await importText(app, buildExportText({ medications: [{ ...medication, stock: 1, refillAlertSent: true }] }));
    await app.store.getState().waitUntilIdle();

    expect(scheduler.history).toEqual([]);
  });

  it('fires again after a refill', async () => {
    const { store, scheduler } = await launchAndCrossThreshold();

    await runAction(store, 'addRefill', medication.id, 3);
    await logUsualDose(store, medication);

    expect(scheduler.history).toHaveLength(2);
  });
});

describe('wait alert', () => {
  const medication = buildMedication({ minIntervalHours: 6 });
  const otherMedication = buildMedication({ nickname: 'Naproxen' });
  const dose = buildDose(medication, { hoursAgo: 4 });

  async function launchAndEnableAlert(schedulerOptions) {
    const medications = [medication, otherMedication];
    const limitGroups = [buildLimitGroup(medications, { minIntervalHours: 3 })];
    const app = await createStoreWithScheduler({ medications, limitGroups, doseEvents: [dose] }, schedulerOptions);
    await runAction(app.store, 'setWaitAlertEnabled', medication.id, true);
    return app;
  }

  it('is one notification at the end of the wait, with no action', async () => {
    const { scheduler } = await launchAndEnableAlert();

    expect(scheduler.listPending()).toMatchObject([
      {
        time: NOW + 2 * HOUR_MS,
        body: 'Your wait was set to end now. Open Sincedose to check.',
        repeat: null,
        action: null,
      },
    ]);
  });

  it('leaves updatedAt unchanged', async () => {
    const { store } = await launchAndEnableAlert();

    expect(selectMedication(store.getState(), medication.id)).toEqual({ ...medication, waitAlertEnabled: true });
  });

  it.each([
    ['another dose', ['logDose', { medicationId: medication.id, source: 'app' }], 6],
    ['a dose under a shared limit', ['logDose', { medicationId: otherMedication.id, source: 'app' }], 3],
    ['a changed limit', ['updateMedication', medication.id, { minIntervalHours: 5 }], 1],
  ])('moves after %s', async (_, action, expectedHourCount) => {
    const { store, scheduler } = await launchAndEnableAlert();

    await runAction(store, ...action);

    expect(scheduler.listPending()).toMatchObject([{ time: NOW + expectedHourCount * HOUR_MS }]);
  });

  /** Adds a watch dose as native code does while the app is not running, then launches at launchTime. */
  async function launchAfterWatchDose({ doseTime, launchTime }) {
    const { services, scheduler } = await launchAndEnableAlert();
    services.companion.addInboxEntry(buildInboxEntry(medication, { time: doseTime }), { sendsEvent: false });
    await scheduler.cancel(services.companion.getSnapshot().waitAlertIds[medication.id]);
    jest.setSystemTime(launchTime);
    await launchStore(services);
    return scheduler;
  }

  it.each([2.5, 5])('moves after a watch dose during the wait that is drained %d hours later', async (hourCount) => {
    const scheduler = await launchAfterWatchDose({ doseTime: NOW, launchTime: NOW + hourCount * HOUR_MS });

    expect(scheduler.listPending()).toMatchObject([{ time: NOW + 6 * HOUR_MS }]);
  });

  it('does not move after a watch dose that follows the end of the wait', async () => {
    const scheduler = await launchAfterWatchDose({ doseTime: NOW + 2.5 * HOUR_MS, launchTime: NOW + 5 * HOUR_MS });

    expect(scheduler.listPending()).toEqual([]);
  });

  it('does not stay at the earlier time when moving it fails', async () => {
    const { store, scheduler } = await launchAndEnableAlert();
    scheduler.failWhen((methodName) => methodName === 'schedule');

    await logUsualDose(store, medication);

    expect(scheduler.listPending()).toEqual([]);
  });

  it.each([
    ['the user cancels it', ['setWaitAlertEnabled', medication.id, false]],
    ['the dose is deleted', ['deleteDose', dose.id]],
    ['the medication is archived', ['updateMedication', medication.id, { archived: true }]],
  ])('is cancelled and disabled when %s', async (_, action) => {
    const { store, scheduler } = await launchAndEnableAlert();

    await runAction(store, ...action);

    expect(scheduler.listPending()).toEqual([]);
    expect(selectMedication(store.getState(), medication.id).waitAlertEnabled).toBe(false);
  });

  it.each(['ios', 'android'])('does not fire again for the next wait on %s', async (platform) => {
    const { store, scheduler } = await launchAndEnableAlert({ platform });
    await deliverNextNotification(scheduler);

    await logUsualDose(store, medication);

    expect(scheduler.listPending()).toEqual([]);
  });

  it('stays pending while Android defers its alarm', async () => {
    const { services, scheduler } = await launchAndEnableAlert({ platform: 'android' });
    jest.setSystemTime(NOW + 2.5 * HOUR_MS);

    await launchStore(services);

    expect(scheduler.listPending()).toMatchObject([{ time: NOW + 2 * HOUR_MS }]);
  });
});

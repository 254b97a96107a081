// A pending dose is a dose from Siri or a watch whose commit failed.

import { selectHasPendingDoses, selectMedication } from 'store/selectors';
import { buildDose, buildMedication, NOW } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';
import { launchStore } from 'test/createTestStore';
import { createStoreWithScheduler } from 'test/notificationHelpers';
import { HOUR_MS } from 'utils/time';

const medication = buildMedication({ minIntervalHours: 6, waitAlertEnabled: true });
let services;
let scheduler;
let store;

// The stored dose's wait ends 2 hours after NOW, and the pending dose's wait 6 hours after NOW.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  const collections = { medications: [medication], doseEvents: [buildDose(medication, { hoursAgo: 4 })] };
  ({ services, scheduler, store } = await createStoreWithScheduler(collections));
  services.storage.failWhen(({ type }) => type === 'write');
  services.companion.addInboxEntry(buildInboxEntry(medication));
  await store.getState().waitUntilIdle();
});

async function returnToForeground() {
  store.getState().handleForeground();
  await store.getState().waitUntilIdle();
}

it('counts toward the violations of a later dose', async () => {
  services.storage.stopFailing();
  jest.setSystemTime(NOW + 3 * HOUR_MS);

  const { violations } = await store.getState().logDose({ medicationId: medication.id, source: 'quicklog' });

  expect(violations).toMatchObject([{ type: 'minIntervalHours' }]);
});

it.each([
  ['its failed commit', async () => {}],
  ['a return to the foreground', returnToForeground],
  ['a restart', () => launchStore(services)],
])('determines the time of the wait alert after %s', async (_, runStep) => {
  await runStep();

  expect(scheduler.listPending()).toMatchObject([{ time: NOW + 6 * HOUR_MS }]);
});

it('keeps the wait alert enabled after the wait of the stored dose', async () => {
  services.storage.failWhen(({ type, key }) => type === 'write' && key.includes('doseEvents'));
  jest.setSystemTime(NOW + 5 * HOUR_MS);

  await returnToForeground();

  expect(selectMedication(store.getState(), medication.id).waitAlertEnabled).toBe(true);
});

it('stays pending when the inbox cannot be read', async () => {
  services.companion.setFailingMethod('listInboxEntries');

  await returnToForeground();

  expect(selectHasPendingDoses(store.getState())).toBe(true);
});

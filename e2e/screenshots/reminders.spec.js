import { buildMedication, buildReminder } from 'test/builders';
import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

import { chooseOption, openTab, pressButton } from '../controls';
import { test } from '../fixtures';

function setPermission(page, permission) {
  return page.evaluate((changes) => {
    const { services, store } = globalThis.sincedose;
    services.notificationScheduler.setPermission(changes);
    store.getState().handleForeground();
  }, permission);
}

test('reminder list and banners', async ({ page, openApp, capture }) => {
  async function captureBanner(name, permission) {
    await setPermission(page, permission);
    await page.getByRole('button', { name: 'Add reminder' }).scrollIntoViewIfNeeded();
    await capture(name);
  }

  await openApp();
  await openTab(page, 'Reminders');
  await capture('reminders');
  await captureBanner('reminders-inexact', { allowsExactAlarms: false });
  await captureBanner('reminders-denied', { status: 'denied' });
  await page.evaluate(() =>
    globalThis.sincedose.services.notificationScheduler.failWhen((methodName) => methodName === 'schedule'),
  );
  await captureBanner('reminders-failed', { status: 'granted' });
});

test('no reminders', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await openTab(page, 'Reminders');
  await capture('reminders-empty');
});

test('unusual reminders', async ({ page, openApp, capture }) => {
  const medication = buildMedication({
    nickname: null,
    clinicalName: 'acetaminophen 325 MG / dextromethorphan hydrobromide 10 MG Oral Capsule',
  });
  const reminders = [
    buildReminder(medication, { kind: 'weekly', time: '07:30', weekdays: [0, 1, 2, 3, 4, 5] }),
    buildReminder(null, { kind: 'once', time: '12:00', date: '2027-01-02' }),
    buildReminder(null, { kind: 'weekly', time: '22:15' }),
  ];
  await openApp({ collections: { medications: [medication], reminders } });
  await openTab(page, 'Reminders');
  await capture('reminders-unusual');
});

test('new reminder', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'Reminders');
  await pressButton(page, 'Add reminder');
  await capture('reminder-form');
  await chooseOption(page, 'Migraine');
  await chooseOption(page, 'Custom');
  await capture('reminder-form-custom');
  await chooseOption(page, 'Once');
  await pressButton(page, 'Time');
  await page.getByLabel(PICKER_LABEL).fill('08:00');
  await pressButton(page, 'Time');
  await pressButton(page, 'Save');
  await capture('reminder-form-invalid');
});

test('existing reminder', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'Reminders');
  await pressButton(page, '6:45 AM');
  await capture('reminder-form-weekly');
  await pressButton(page, 'Delete reminder');
  await capture('reminder-delete');
});

test('wait alert and the reminders of one medication', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, /^Ibuprofen/);
  await pressButton(page, 'Tell me then');
  await capture('wait-alert');
  await pressButton(page, 'Reminders');
  await capture('medication-reminders');
  await pressButton(page, /^Back$/);
  await setPermission(page, { status: 'denied' });
  await page.getByRole('button', { name: 'Alert not set' }).scrollIntoViewIfNeeded();
  await capture('wait-alert-denied');
});

test('a medication without reminders', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, /^Migraine/);
  await pressButton(page, 'Reminders');
  await capture('medication-reminders-empty');
});

import { screen } from '@testing-library/react-native';

import { buildDose, buildMedication, buildReminder, NOW } from 'test/builders';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { enterText, openTab, pickDateTime, pressButton, pressControl, renderApp, settleApp } from 'test/renderApp';
import { HOUR_MS } from 'utils/time';

const ibuprofen = buildMedication({ minIntervalHours: 6 });
const allergy = buildMedication({ nickname: 'Allergy' });
const medications = [ibuprofen, allergy];
const reminder = buildReminder(allergy, { time: '21:00' });

const queryButton = (name) => screen.queryByRole('button', { name });

async function openRemindersTab(reminders, configureScheduler) {
  const services = createFakeServices();
  configureScheduler?.(services.notificationScheduler);
  await renderApp({ medications, reminders }, services);
  await openTab('Reminders');
  return services;
}

describe('form', () => {
  it('adds a reminder for every 3 days and lists its next time', async () => {
    await openRemindersTab([]);
    await pressButton('Add reminder');

    await pressControl('radio', 'Allergy');
    await pressControl('radio', 'Custom');
    await enterText('Repeat every, days', '3');
    await pickDateTime(/^First day/, '2027-01-11');
    await pressButton('Save');

    expect(queryButton('4:00 PM. Allergy. Every 3 days. Next on Monday. Name hidden')).toBeOnTheScreen();
  });

  it('asks for a weekday before it saves a weekly reminder', async () => {
    await openRemindersTab([reminder]);
    await pressButton(/^9:00 PM/);
    await pressControl('radio', 'Weekly');

    await pressButton('Save');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();

    await pressControl('checkbox', 'Tuesday');
    await pressButton('Save');
    expect(screen.getByText('Allergy · Tue')).toBeOnTheScreen();
  });

  it('asks for a new date when a passed one-time reminder is switched on', async () => {
    await openRemindersTab([buildReminder(allergy, { kind: 'once', date: '2027-01-09', enabled: false })]);
    await pressControl('switch', 'Reminder at 9:00 AM, Allergy');

    await pressButton('Save');
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();

    await pickDateTime(/^Date/, '2027-01-10');
    expect(screen.queryByText(/That time has passed/)).not.toBeOnTheScreen();
    await pressButton('Save');
    expect(screen.getByText('Next tomorrow')).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const { storage } = await openRemindersTab([reminder]);
    await pressButton(/^9:00 PM/);
    await pickDateTime(/^Time/, '17:50');
    storage.failWhen(({ type }) => type === 'write');

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(queryButton('Time, 5:50 PM')).toBeOnTheScreen();
  });

  it('asks before it discards a change', async () => {
    await openRemindersTab([reminder]);
    await pressButton(/^9:00 PM/);
    await pressControl('switch', 'Hide name');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes a reminder after confirmation', async () => {
    await openRemindersTab([reminder]);
    await pressButton(/^9:00 PM/);

    await pressButton('Delete reminder');
    await pressButton('Delete');
    await settleApp();

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('switches a reminder off', async () => {
    await openRemindersTab([reminder]);

    await pressControl('switch', 'Reminder at 9:00 PM, Allergy');

    expect(queryButton('9:00 PM. Allergy. Every day. Off')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'denied' }, 'Open system settings', 'notifications'],
    [{ allowsExactAlarms: false }, 'Allow exact timing', 'alarms'],
  ])('links to the system settings for the permission %j', async (permission, buttonName, expectedSettings) => {
    const services = await openRemindersTab([reminder], (scheduler) => scheduler.setPermission(permission));

    await pressButton(buttonName);

    expect(services.notificationScheduler.openedSettings).toEqual([expectedSettings]);
  });

  it('offers the permission prompt if the user was never asked', async () => {
    await openRemindersTab([reminder], (scheduler) => scheduler.setPermission({ status: 'undetermined' }));

    await pressButton('Turn on notifications');

    expect(screen.getByText('Next today')).toBeOnTheScreen();
  });

  it('marks only the reminder that failed as not scheduled, until "Try again" succeeds', async () => {
    const services = await openRemindersTab([reminder, buildReminder(ibuprofen)], (scheduler) =>
      scheduler.failWhen((methodName, argument) => methodName === 'schedule' && argument.id === reminder.id),
    );
    expect(queryButton(/Allergy.*Not scheduled/)).toBeOnTheScreen();
    expect(queryButton(/Ibuprofen.*Next tomorrow/)).toBeOnTheScreen();

    services.notificationScheduler.stopFailing();
    await pressButton('Try again');

    expect(queryButton(/Allergy.*Next today/)).toBeOnTheScreen();
  });
});

describe('medication detail', () => {
  it('lists and adds the reminders of that medication only', async () => {
    await renderApp({ medications, reminders: [reminder] });
    await pressButton(/^Ibuprofen/);
    await pressButton('Reminders');

    await pressButton('Add reminder');
    await pressButton('Save');

    expect(screen.getByText('Ibuprofen · Every day')).toBeOnTheScreen();
    expect(screen.queryByText('Allergy · Every day')).not.toBeOnTheScreen();
  });

  it('sets and cancels a wait alert', async () => {
    const { services } = await renderApp({ medications, doseEvents: [buildDose(ibuprofen, { hoursAgo: 2 })] });
    await pressButton(/^Ibuprofen/);

    await pressButton('Tell me then');
    expect(services.notificationScheduler.listPending()).toMatchObject([{ time: NOW + 4 * HOUR_MS }]);

    await pressButton('Alert on · Cancel');
    expect(services.notificationScheduler.listPending()).toEqual([]);
  });
});

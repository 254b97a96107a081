import * as fc from 'fast-check';
import times from 'lodash/times';

import { createAppData } from 'domain/appData';
import { listNotificationSources } from 'domain/reminders/notificationSources';
import { LAST_OCCURRENCE_SUBTITLE } from 'domain/reminders/notificationText';
import { planNotifications } from 'domain/reminders/planNotifications';
import { findNextOccurrenceTime } from 'domain/reminders/schedule';
import { buildReminder, NOW } from 'test/builders';
import { getLocalDay, toIsoDate } from 'utils/time';

const IOS = { supportsRepeats: true, runsOnDelivery: false };
const ANDROID = { supportsRepeats: false, runsOnDelivery: true };

function planReminders(schedules, capabilities) {
  const data = createAppData({ reminders: schedules.map((schedule) => buildReminder(null, schedule)) });
  const plan = planNotifications(listNotificationSources(data, NOW), { now: NOW, pendingIds: [], ...capabilities });
  return plan.map(({ notifications }) => notifications);
}

it.each([
  ['a daily reminder', { kind: 'daily' }, ['daily']],
  ['a weekly reminder', { kind: 'weekly', weekdays: [1, 5] }, ['weekly', 'weekly']],
  ['a weekday that is listed twice', { kind: 'weekly', weekdays: [1, 1] }, ['weekly']],
  ['all seven weekdays', { kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, ['daily']],
  ['a one-time reminder', { kind: 'once', date: '2027-06-01' }, [null]],
])('uses the fewest triggers for %s on iOS', (_, schedule, expectedRepeats) => {
  const [notifications] = planReminders([schedule], IOS);

  expect(notifications.map(({ repeat }) => repeat)).toEqual(expectedRepeats);
});

it('gives a reminder without a medication no action', () => {
  expect(planReminders([{ hideName: false }], IOS)).toMatchObject([[{ body: 'Medication reminder', action: null }]]);
});

it('asks the user to open the app in the last notification of an iOS series', () => {
  const [notifications] = planReminders([{ kind: 'custom', intervalDays: 2, date: '2027-01-01' }], IOS);

  expect(notifications.findIndex(({ subtitle }) => subtitle === LAST_OCCURRENCE_SUBTITLE)).toBe(
    notifications.length - 1,
  );
});

it('does not ask the user to open the app on Android', () => {
  const [notifications] = planReminders([{ kind: 'daily' }], ANDROID);

  expect(notifications.filter(({ subtitle }) => subtitle)).toEqual([]);
});

it('uses single occurrences for a weekly reminder whose repeats do not fit', () => {
  const plan = planReminders(
    times(9, () => ({ kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5] })),
    IOS,
  );

  expect(plan.at(0).map(({ repeat }) => repeat)).toEqual(times(6, () => 'weekly'));
  expect(plan.at(-1).map(({ repeat }) => repeat)).toEqual(times(5, () => null));
});

it('leaves out the latest reminder when there are more than 50', () => {
  const plan = planReminders([{ kind: 'once', date: '2027-06-01' }, ...times(50, () => ({ kind: 'daily' }))], IOS);

  expect(plan.map(({ length }) => length)).toEqual([0, ...times(50, () => 1)]);
});

it('plans the next occurrence of every reminder, with distinct ids, within the budget', () => {
  const scheduleArbitrary = fc.record({
    kind: fc.constantFrom('once', 'daily', 'weekly', 'custom', 'refill'),
    time: fc.constantFrom('00:00', '02:30', '15:39', '15:40', '15:41', '23:59'),
    date: fc.option(fc.integer({ min: -400, max: 400 }).map((dayOffset) => toIsoDate(getLocalDay(NOW) + dayOffset))),
    weekdays: fc.array(fc.nat(6), { maxLength: 7 }),
    intervalDays: fc.option(fc.integer({ min: 1, max: 365 })),
  });
  const schedulesArbitrary = fc.array(scheduleArbitrary, { maxLength: 50, size: 'max' });

  fc.assert(
    fc.property(schedulesArbitrary, fc.constantFrom(IOS, ANDROID), (schedules, capabilities) => {
      const plan = planReminders(schedules, capabilities);

      const nextTimes = schedules.flatMap((schedule) => findNextOccurrenceTime(schedule, NOW) ?? []);
      const ids = plan.flat().map(({ id }) => id);
      expect(plan.map(([{ time }]) => time)).toEqual(nextTimes);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids.length).toBeLessThanOrEqual(50);
    }),
  );
});

import {
  createReminderFormSchema,
  createReminderFormValues,
  getDefaultMedicationId,
} from 'domain/reminders/reminderForm';
import { buildMedication, NOW, US_LOCALE } from 'test/builders';

function parseForm(changes) {
  const values = { ...createReminderFormValues({ medicationId: null }, NOW), ...changes };
  return createReminderFormSchema(values, { now: NOW, locale: US_LOCALE }).safeParse(values);
}

it('starts as a daily reminder at the next full hour, with the name hidden', () => {
  expect(parseForm({}).data).toMatchObject({ kind: 'daily', time: '16:00', hideName: true, enabled: true });
});

it('starts on the next date during the last hour of a day', () => {
  const values = createReminderFormValues({ medicationId: null }, Date.parse('2027-01-09T23:10:00-05:00'));

  expect(values).toMatchObject({ time: '00:00', date: '2027-01-10' });
});

it('ignores and clears the fields of other kinds', () => {
  const { data } = parseForm({ kind: 'daily', weekdays: [1], intervalDays: 'x' });

  expect(data).toMatchObject({ date: null, weekdays: [], intervalDays: null });
});

it('accepts a custom reminder whose first day has passed', () => {
  expect(parseForm({ kind: 'custom', intervalDays: ' 3 ', date: '2026-12-01' }).data).toMatchObject({
    intervalDays: 3,
  });
});

it.each([
  [{ kind: 'once', time: '15:40' }, 'time', 'That time has passed. Choose a later time or date.'],
  [{ kind: 'once', date: '2027-01-08' }, 'date', 'That date has passed. Choose today or a later one.'],
  [{ kind: 'weekly' }, 'weekdays', 'Choose at least one day.'],
  [{ kind: 'custom', intervalDays: '' }, 'intervalDays', 'Enter the number of days.'],
  [{ kind: 'custom', intervalDays: '0' }, 'intervalDays', 'Enter a whole number from 1 to 365.'],
  [{ kind: 'custom', intervalDays: '1.5' }, 'intervalDays', 'Enter a whole number from 1 to 365.'],
  [{ kind: 'refill' }, 'kind', 'Choose how often it repeats.'],
])('reports %j under %s', (changes, field, message) => {
  expect(parseForm(changes).error.issues).toMatchObject([{ path: [field], message }]);
});

it('makes the user choose among several medications', () => {
  const medicationId = getDefaultMedicationId([buildMedication(), buildMedication()]);

  expect(parseForm({ medicationId }).error.issues).toMatchObject([{ message: 'Choose a medication, or None.' }]);
});

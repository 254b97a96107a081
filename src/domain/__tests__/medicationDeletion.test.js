import { createAppData } from 'domain/appData';
import { describeDeletion } from 'domain/medicationDeletion';
import { buildDose, buildReminder, NOW } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';

const { extra, group, collections } = buildSharedLimit();
const lastWeekDoses = [buildDose(extra, { hoursAgo: 7 * 24 })];

function describeExtraDeletion(overrides) {
  return describeDeletion(createAppData({ ...collections, ...overrides }), extra, NOW);
}

it('counts the doses and reminders that are deleted with the medication', () => {
  const { message } = describeExtraDeletion({ reminders: [buildReminder(extra), buildReminder(extra)] });

  expect(message).toBe('This also deletes its 1 dose and 2 reminders. It can’t be undone.');
});

it('names the shared total and the amount that would leave it', () => {
  expect(describeExtraDeletion().warning).toContain('“Acetaminophen” (1000 mg in the last 24 hours)');
});

it('has no warning for a dose that no shared limit still counts', () => {
  expect(describeExtraDeletion({ doseEvents: lastWeekDoses }).warning).toBeNull();
});

it('warns about a dose that a shared count of days still includes', () => {
  const limitGroups = [{ ...group, maxDaysPer30Days: 9 }];

  expect(describeExtraDeletion({ doseEvents: lastWeekDoses, limitGroups }).warning).toContain('“Acetaminophen”,');
});

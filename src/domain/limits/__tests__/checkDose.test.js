import { createAppData } from 'domain/appData';
import { checkDose, createCandidateDose, findCrossedLimits } from 'domain/limits/checkDose';
import { describeViolation } from 'domain/limits/violationText';
import { buildDose, buildMedication, NOW, US_LOCALE } from 'test/builders';
import { HOUR_MS } from 'utils/time';

function createHistory(medicationFields, doseFields = []) {
  const medication = buildMedication(medicationFields);
  const doses = doseFields.map((fields) => buildDose(medication, fields));
  const data = createAppData({ medications: [medication], doseEvents: doses });
  const checkNewDose = ({ hoursAgo = 0, ...fields } = {}) =>
    checkDose(data, createCandidateDose(medication, { time: NOW - hoursAgo * HOUR_MS, ...fields }), NOW);
  return { data, doses, checkNewDose };
}

it.each([
  [{ minIntervalHours: 6 }],
  [{ dailyMax: 4 }],
  [{ maxDoseAmount: 2 }],
  [{ maxDosesPer24Hours: 2 }],
  [{ maxDaysPer30Days: 1 }],
])('passes a dose that exactly meets %j', (limits) => {
  expect(createHistory(limits, [{ hoursAgo: 6 }]).checkNewDose()).toEqual([]);
});

it('passes a third dose of 0.1 under a maximum of 0.3', () => {
  const { checkNewDose } = createHistory({ defaultAmount: 0.1, dailyMax: 0.3 }, [{ hoursAgo: 2 }, { hoursAgo: 1 }]);

  expect(checkNewDose()).toEqual([]);
});

it.each([
  [14, 0],
  [9, 1],
  [19, 1],
])('finds for a dose backdated to %d:00, between doses at 8:00 and 20:00, %d violations', (hour, violationCount) => {
  const { checkNewDose } = createHistory({ minIntervalHours: 4 }, [{ hoursAgo: 24 - 8 }, { hoursAgo: 24 - 20 }]);

  expect(checkNewDose({ hoursAgo: 24 - hour })).toHaveLength(violationCount);
});

it('checks a backdated dose in every 24-hour window that contains it', () => {
  const { checkNewDose } = createHistory({ dailyMax: 8 }, [
    { hoursAgo: 30, amount: 4 },
    { hoursAgo: 10, amount: 4 },
  ]);

  expect(checkNewDose({ hoursAgo: 20, amount: 2 })).toMatchObject([{ type: 'dailyMax', total: 10 }]);
});

it('checks an edit without the old version of the dose', () => {
  const { data, doses } = createHistory({ dailyMax: 3, minIntervalHours: 6 }, [{ hoursAgo: 1 }]);

  expect(checkDose(data, { ...doses[0], amount: 3 }, NOW)).toEqual([]);
});

it('does not add a dose in another unit to the total', () => {
  expect(createHistory({ dailyMax: 4 }, [{ hoursAgo: 1 }]).checkNewDose({ amount: 400, unit: 'mg' })).toEqual([]);
});

it('warns about a dose in another unit when the maximum is already reached', () => {
  const { checkNewDose } = createHistory({ dailyMax: 2 }, [{ hoursAgo: 1 }]);

  expect(checkNewDose({ amount: 400, unit: 'mg' })).toMatchObject([{ type: 'dailyMax', total: 2 }]);
});

it('marks only the later of two doses that are too close', () => {
  const { data, doses } = createHistory({ minIntervalHours: 6 }, [{ hoursAgo: 3 }, { hoursAgo: 1 }]);

  expect(doses.map((dose) => findCrossedLimits(data, dose, NOW).length)).toEqual([0, 1]);
});

it.each([
  [{ minIntervalHours: 6 }, 0, 'Your last dose was 2h ago. The 6-hour spacing you set ends at 7:40 PM.'],
  [{ minIntervalHours: 6 }, 3, 'This is 1h before another dose. You set 6-hour spacing.'],
  [{ dailyMax: 3 }, 0, 'This makes 4 tablets in 24 hours. The limit you set is 3 tablets.'],
  [{ maxDosesPer24Hours: 1 }, 0, 'This makes 2 doses in 24 hours. The limit you set is 1 dose.'],
  [{ maxDaysPer30Days: 1 }, 48, 'This makes 2 days of use in 30. The limit you set is 1 day.'],
  [{ maxDoseAmount: 1 }, 0, 'This dose is 2 tablets. The limit you set is 1 tablet.'],
])('describes a violation of %j by a dose %d hours ago', (limits, hoursAgo, expected) => {
  const { data, checkNewDose } = createHistory(limits, [{ hoursAgo: 2 }]);

  const [violation] = checkNewDose({ hoursAgo });

  expect(describeViolation(violation, { data, now: NOW, locale: US_LOCALE }).message).toBe(expected);
});

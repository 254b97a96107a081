// Compares getInsights with a reference that scans every dose and takes local dates from Intl.

import * as fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { createAppData } from 'domain/appData';
import { RELIEF_RATINGS } from 'domain/constants';
import { getInsights } from 'domain/statistics/insights';
import { describeAverage, describeTrend, summarizeDailyTotals } from 'domain/statistics/statisticsText';
import { buildDose, buildMedication } from 'test/builders';
import { MINUTE_MS, parseIsoDate, toIsoDate, toTimestamp } from 'utils/time';

const MEDICATIONS = [buildMedication(), buildMedication()];
const INDICATIONS = ['Aura', 'Fever'];
const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
/** Times just after clock changes, and on both sides of the start of a UTC month. */
const NOW_TIMESTAMPS = ['2027-03-15T03:00Z', '2027-03-31T23:30Z', '2027-11-01T00:30Z', '2027-11-07T12:00Z'];
const STEP_MS = 15 * MINUTE_MS;
const STEPS_PER_DAY = 96;

/** Returns "2027-03-14 06:30:00". */
function formatLocalTime(time, timeZone) {
  return new Date(time).toLocaleString('sv-SE', { timeZone });
}

const doseArbitrary = fc.record({
  medication: fc.constantFrom(...MEDICATIONS),
  stepsAgo: fc.oneof(...[1, 15, 62, 185].map((dayCount) => fc.nat(dayCount * STEPS_PER_DAY))),
  timeZone: fc.constantFrom(...TIME_ZONES),
  amount: fc.constantFrom(0.1, 0.5, 2, 10_000),
  unit: fc.oneof({ arbitrary: fc.constant('tablet'), weight: 15 }, fc.constant('mg')),
  indication: fc.constantFrom(null, ...INDICATIONS),
  reliefRating: fc.constantFrom(null, ...RELIEF_RATINGS),
});

const scenarioArbitrary = fc.record({
  now: fc.constantFrom(...NOW_TIMESTAMPS).map(Date.parse),
  phoneTimeZone: fc.constantFrom(...TIME_ZONES),
  medicationId: fc.constantFrom(null, MEDICATIONS[0].id),
  dayCount: fc.constantFrom(7, 30, 90),
  doseInputs: fc.array(doseArbitrary, { maxLength: 40, size: 'max' }),
});

/** Returns the insights of a scenario, with the reference's dates, doses and previousDoses. */
function runScenario({ now, phoneTimeZone, medicationId, dayCount, doseInputs }) {
  const todayDate = formatLocalTime(now, phoneTimeZone).slice(0, 10);
  const today = parseIsoDate(todayDate);
  const doseEvents = doseInputs.map(({ medication, stepsAgo, timeZone, ...fields }) => {
    const time = now - stepsAgo * STEP_MS;
    const [date, clockTime] = formatLocalTime(time, timeZone).split(' ');
    const utcOffsetMinutes = (Date.parse(`${date}T${clockTime}Z`) - time) / MINUTE_MS;
    const dose = buildDose(medication, { takenAt: toTimestamp(time), utcOffsetMinutes, ...fields });
    return { ...dose, localDate: date > todayDate ? todayDate : date, localHour: Number(clockTime.slice(0, 2)) };
  });
  const listDates = (lastDay) => range(lastDay - dayCount + 1, lastDay + 1).map(toIsoDate);
  const listDoses = (dates) =>
    doseEvents.filter((dose) => dates.includes(dose.localDate) && [null, dose.medicationId].includes(medicationId));

  return {
    insights: getInsights(createAppData({ medications: MEDICATIONS, doseEvents }), { medicationId, dayCount, today }),
    medicationId,
    dates: listDates(today),
    doses: listDoses(listDates(today)),
    previousDoses: listDoses(listDates(today - dayCount)),
  };
}

function assertForScenarios(assertResult) {
  fc.assert(fc.property(scenarioArbitrary, (scenario) => assertResult(runScenario(scenario))));
}

/** Returns the function that gives the value of one of doses: its amount, or 1 if they are counted. */
function createValueGetter(doses, medicationId) {
  const hasOneUnit = medicationId !== null && new Set(doses.map(({ unit }) => unit)).size <= 1;
  return (dose) => (hasOneUnit ? dose.amount : 1);
}

const countDoses = (doses, field, value) => doses.filter((dose) => dose[field] === value).length;

it('matches the reference for each day', () => {
  assertForScenarios(({ insights, medicationId, dates, doses }) => {
    const getValue = createValueGetter(doses, medicationId);
    const expectedDays = dates.map((date) => {
      const dayDoses = doses.filter(({ localDate }) => localDate === date);
      return {
        day: parseIsoDate(date),
        doseCount: dayDoses.length,
        total: expect.closeTo(sumBy(dayDoses, getValue), 6),
      };
    });
    expect(insights.totals.days).toEqual(expectedDays);
  });
});

it('matches the reference for the average and the active days', () => {
  assertForScenarios(({ insights: { totals }, medicationId, dates, doses }) => {
    expect(totals.averagePerDay).toBeCloseTo(sumBy(doses, createValueGetter(doses, medicationId)) / dates.length, 6);
    expect(totals.activeDayCount).toBe(new Set(doses.map(({ localDate }) => localDate)).size);
  });
});

it('matches the reference for the trend', () => {
  assertForScenarios(({ insights, medicationId, doses, previousDoses }) => {
    const getValue = createValueGetter([...doses, ...previousDoses], medicationId);
    const ratio = sumBy(doses, getValue) / sumBy(previousDoses, getValue);
    expect(insights.trend.percentChange).toEqual(previousDoses.length > 0 ? expect.closeTo(100 * ratio - 100) : null);
  });
});

it('matches the reference for each hour', () => {
  assertForScenarios(({ insights, doses }) => {
    expect(insights.doseCountsByHour).toEqual(range(24).map((hour) => countDoses(doses, 'localHour', hour)));
  });
});

it('matches the reference for the median and the shortest gap', () => {
  assertForScenarios(({ insights, doses }) => {
    const gaps = MEDICATIONS.flatMap(({ id }) => {
      const times = doses.filter((dose) => dose.medicationId === id).map((dose) => Date.parse(dose.takenAt));
      times.sort((a, b) => a - b);
      return times.slice(1).map((time, index) => time - times[index]);
    }).sort((a, b) => a - b);
    const half = gaps.length / 2;
    const medianMs = Number.isInteger(half) ? (gaps[half - 1] + gaps[half]) / 2 : gaps[half - 0.5];
    const shortest = expect.objectContaining({ durationMs: gaps[0] });
    expect(insights.gaps).toEqual(gaps.length > 0 ? { medianMs, shortest } : null);
  });
});

it.each([
  ['indications', 'indication', INDICATIONS],
  ['reliefRatings', 'reliefRating', RELIEF_RATINGS],
])('matches the reference for the counts of %s', (listName, field, values) => {
  assertForScenarios(({ insights, doses }) => {
    const getDoseCount = (value) => insights[listName].find((entry) => entry[field] === value)?.doseCount ?? 0;
    expect(values.map(getDoseCount)).toEqual(values.map((value) => countDoses(doses, field, value)));
  });
});

it('formats no figure as NaN, Infinity or a missing value', () => {
  assertForScenarios(({ insights: { totals, trend }, dates }) => {
    const texts = [describeAverage(totals), describeTrend(trend, dates.length), summarizeDailyTotals(totals)];
    expect(JSON.stringify(texts)).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});

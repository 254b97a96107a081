import { createAppData } from 'domain/appData';
import { findLastDoseDay, getInsights } from 'domain/statistics/insights';
import { truncateIndications } from 'domain/statistics/patterns';
import { buildDose, buildMedication, NOW } from 'test/builders';
import { getLocalDay, HOUR_MS, parseIsoDate } from 'utils/time';

const TODAY = getLocalDay(NOW);
const medication = buildMedication({ dailyMax: 6, maxDosesPer24Hours: 3 });
const otherMedication = buildMedication();

function createData(doseFields) {
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  return createAppData({ medications: [medication, otherMedication], doseEvents });
}

function getWeekInsights(doseFields, options) {
  return getInsights(createData(doseFields), { medicationId: medication.id, dayCount: 7, today: TODAY, ...options });
}

describe('totals', () => {
  it('sums the amounts of one medication against its dailyMax', () => {
    const { totals } = getWeekInsights([{ amount: 3 }, { amount: 4 }, { amount: 7, hoursAgo: 24 }]);

    expect(totals).toMatchObject({ unit: 'tablet', limit: 6, total: 14, averagePerDay: 2, activeDayCount: 2 });
  });

  it('counts the doses of all medications, without a limit', () => {
    const { totals } = getWeekInsights([{}, { medicationId: otherMedication.id }], { medicationId: null });

    expect(totals).toMatchObject({ unit: null, limit: null, total: 2 });
  });

  it('counts doses in mixed units against maxDosesPer24Hours', () => {
    expect(getWeekInsights([{}, { amount: 400, unit: 'mg' }]).totals).toMatchObject({ unit: null, limit: 3, total: 2 });
  });

  it('has no limit when every dose is in another unit than dailyMax', () => {
    expect(getWeekInsights([{ amount: 400, unit: 'mg' }]).totals).toMatchObject({ unit: 'mg', limit: null });
  });

  it('rounds the total of a day to six decimals', () => {
    const { totals } = getWeekInsights([{ amount: 0.1 }, { amount: 0.1 }, { amount: 0.1 }]);

    expect(totals.days.at(-1).total).toBe(0.3);
  });

  it('starts a range of 7 days at midnight 6 days ago', () => {
    const { totals } = getWeekInsights([
      { takenAt: '2027-01-02T23:59:00-05:00' },
      { takenAt: '2027-01-03T00:00:00-05:00' },
    ]);

    expect(totals.days.map(({ doseCount }) => doseCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('counts a dose dated tomorrow at its own offset as today', () => {
    const { totals } = getWeekInsights([{ hoursAgo: 1, utcOffsetMinutes: 540 }]);

    expect(totals.days.at(-1)).toEqual({ day: TODAY, doseCount: 1, total: 2 });
  });
});

describe('trend', () => {
  const PREVIOUS_WEEK = { hoursAgo: 8 * 24 };

  it('is the percentage change from the previous range', () => {
    const { trend } = getWeekInsights([{ amount: 3 }, { ...PREVIOUS_WEEK, amount: 4 }]);

    expect(trend).toEqual({ unit: 'tablet', previousTotal: 4, percentChange: -25 });
  });

  it('has no percentage when the previous range is empty', () => {
    expect(getWeekInsights([{}]).trend.percentChange).toBeNull();
  });

  it('compares dose counts when the two ranges have different units', () => {
    const { trend } = getWeekInsights([{}, {}, { ...PREVIOUS_WEEK, amount: 400, unit: 'mg' }]);

    expect(trend).toEqual({ unit: null, previousTotal: 1, percentChange: 100 });
  });
});

describe('gaps', () => {
  it('uses elapsed time across a clock change', () => {
    const doseFields = [{ takenAt: '2027-03-14T00:30:00-05:00' }, { takenAt: '2027-03-14T06:30:00-04:00' }];

    expect(getWeekInsights(doseFields, { today: parseIsoDate('2027-03-14') }).gaps.medianMs).toBe(5 * HOUR_MS);
  });

  it('ignores the time between different medications', () => {
    const doseFields = [{}, { hoursAgo: 1, medicationId: otherMedication.id }];

    expect(getWeekInsights(doseFields, { medicationId: null }).gaps).toBeNull();
  });
});

describe('indications', () => {
  const listIndications = (texts) => getWeekInsights(texts.map((indication) => ({ indication }))).indications;

  it('merges spellings under the most frequent one', () => {
    expect(listIndications(['migrane', 'Migräne', 'Migräne', null])).toEqual([{ indication: 'Migräne', doseCount: 3 }]);
  });

  it('counts text that is the name of an object property', () => {
    expect(listIndications(['__proto__', 'constructor'])).toHaveLength(2);
  });

  it('sums the entries that exceed maxCount', () => {
    expect(truncateIndications(listIndications(['Aura', 'Aura', 'Back', 'Cold', 'Fever']), 2)).toEqual([
      { indication: 'Aura', doseCount: 2 },
      { indication: 'Other reasons', doseCount: 3 },
    ]);
  });
});

it('reads no month before the previous range', () => {
  const data = createData([{ hoursAgo: 365 * 24 }, {}]);
  const readEvents = jest.fn(() => []);
  Object.defineProperty(data.doseEvents.partitions[0], 'events', { get: readEvents });

  getInsights(data, { medicationId: null, dayCount: 90, today: TODAY });

  expect(readEvents).not.toHaveBeenCalled();
});

it.each([
  ['all medications', null, TODAY - 2],
  ['a medication with doses', medication.id, TODAY - 2],
  ['a medication without doses', otherMedication.id, null],
])('finds the day of the last dose of %s', (_, medicationId, expectedDay) => {
  expect(findLastDoseDay(createData([{ hoursAgo: 48 }, { hoursAgo: 960 }]), medicationId, TODAY)).toBe(expectedDay);
});

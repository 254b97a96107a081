import { createAppData } from 'domain/appData';
import { EMPTY_HISTORY_FILTER } from 'domain/history/historyPage';
import {
  describeCrossedLimits,
  describeDoseDetails,
  describeStockEvent,
  formatDoseTimeWithZone,
  formatHistoryDay,
  summarizeDayEntries,
} from 'domain/history/historyText';
import { buildDose, buildMedication, buildStockEvent, NOW, US_LOCALE } from 'test/builders';
import { getLocalDay, parseIsoDate } from 'utils/time';

const TODAY = getLocalDay(NOW);
const medication = buildMedication({ minIntervalHours: 6, dailyMax: 3 });

describe('formatHistoryDay', () => {
  it.each([
    ['2027-01-09', 'Today'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-07', 'Thu, Jan 7'],
    ['2025-12-28', 'Sun, Dec 28, 2025'],
  ])('formats %s as "%s"', (isoDate, expected) => {
    expect(formatHistoryDay(parseIsoDate(isoDate), TODAY)).toBe(expected);
  });
});

describe('summarizeDayEntries', () => {
  const stockEntry = { type: 'stock', event: buildStockEvent(medication) };
  const buildDoseEntry = (fields) => ({ type: 'dose', event: buildDose(medication, fields) });
  const entries = [buildDoseEntry(), stockEntry, buildDoseEntry({ amount: 200, unit: 'mg' })];
  const medicationFilter = { ...EMPTY_HISTORY_FILTER, medicationId: medication.id };

  it('counts doses and not refills', () => {
    expect(summarizeDayEntries(entries, EMPTY_HISTORY_FILTER)).toBe('2 doses');
  });

  it('says that a day with only a refill has no doses', () => {
    expect(summarizeDayEntries([stockEntry], EMPTY_HISTORY_FILTER)).toBe('No doses');
  });

  it('adds the total of each unit for one medication', () => {
    expect(summarizeDayEntries(entries, medicationFilter)).toBe('2 doses · 2 tablets and 200 mg');
  });

  it('omits a total that repeats the count', () => {
    expect(summarizeDayEntries([buildDoseEntry({ amount: 1, unit: 'dose' })], medicationFilter)).toBe('1 dose');
  });

  it('counts matches instead of doses during a search', () => {
    expect(summarizeDayEntries(entries, { ...medicationFilter, query: 'ibu' })).toBe('3 matches');
  });
});

describe('formatDoseTimeWithZone', () => {
  it.each([
    [-300, '3:40 PM'],
    [-480, '12:40 PM UTC−8'],
    [330, '2:10 AM UTC+5:30'],
  ])('formats a dose with utcOffsetMinutes %i as "%s"', (utcOffsetMinutes, expected) => {
    expect(formatDoseTimeWithZone(buildDose(medication, { utcOffsetMinutes }), US_LOCALE)).toBe(expected);
  });

  it('names no zone for a local dose from before a clock change', () => {
    const dose = buildDose(medication, { takenAt: '2026-07-01T09:00:00-04:00' });

    expect(formatDoseTimeWithZone(dose, US_LOCALE)).toBe('9:00 AM');
  });
});

describe('describeDoseDetails', () => {
  it('gives only the amount of a plain dose', () => {
    expect(describeDoseDetails(buildDose(medication))).toBe('2 tablets');
  });

  it('adds the reason, the relief and the source', () => {
    const dose = buildDose(medication, { indication: 'Aura', reliefRating: 'none', source: 'watch' });

    expect(describeDoseDetails(dose)).toBe('2 tablets · Aura · Didn’t help · from watch');
  });
});

describe('describeCrossedLimits', () => {
  const doseEvents = [buildDose(medication, { hoursAgo: 3 }), buildDose(medication, { hoursAgo: 1 })];
  const data = createAppData({ medications: [medication], doseEvents });

  it('names each limit that the later dose crosses', () => {
    expect(describeCrossedLimits(data, doseEvents[1], TODAY)).toBe(
      'Sooner than your spacing\nOver your daily maximum:\n4 tablets in 24 hours',
    );
  });

  it('says that a dose in another unit is not in the total', () => {
    const limitedMedication = buildMedication({ dailyMax: 2 });
    const doses = [buildDose(limitedMedication, { hoursAgo: 3 }), buildDose(limitedMedication, { unit: 'mg' })];
    const mixedUnitData = createAppData({ medications: [limitedMedication], doseEvents: doses });

    expect(describeCrossedLimits(mixedUnitData, doses[1], TODAY)).toBe(
      'Over your daily maximum:\non top of 2 tablets in 24 hours',
    );
  });

  it('is empty for the earlier dose', () => {
    expect(describeCrossedLimits(data, doseEvents[0], TODAY)).toBe('');
  });
});

describe('describeStockEvent', () => {
  it.each([
    ['Refill · +20 tablets', { reason: 'refill', delta: 20 }],
    ['Stock count · 0 tablets', { reason: 'adjust', delta: -3, countedStock: 0 }],
    ['Stopped tracking stock', { reason: 'adjust', delta: 0, countedStock: null }],
  ])('returns "%s"', (expected, fields) => {
    expect(describeStockEvent(buildStockEvent(medication, fields), medication)).toBe(expected);
  });

  it('keeps the unit that the medication had at the time', () => {
    expect(describeStockEvent(buildStockEvent(medication, { unit: 'mL' }), medication)).toBe('Refill · +20 mL');
  });
});

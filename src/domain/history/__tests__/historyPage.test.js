import { createAppData } from 'domain/appData';
import { EMPTY_HISTORY_FILTER, getHistoryPage } from 'domain/history/historyPage';
import { buildDose, buildMedication, buildStockEvent, NOW } from 'test/builders';
import { generateHistory } from 'test/generateHistory';
import { getLocalDay, parseIsoDate, toIsoDate } from 'utils/time';

const TODAY = getLocalDay(NOW);
const ibuprofen = buildMedication();
const migraine = buildMedication({ nickname: 'Migräne', clinicalName: 'sumatriptan 50 MG Oral Tablet' });

function getPage(collections, filter) {
  const data = createAppData({ medications: [ibuprofen, migraine], ...collections });
  return getHistoryPage(data, { ...EMPTY_HISTORY_FILTER, ...filter }, { today: TODAY });
}

function listPageEvents(collections, filter) {
  return getPage(collections, filter).days.flatMap(({ entries }) => entries.map(({ event }) => event));
}

function listPageDates(collections, filter) {
  return getPage(collections, filter).days.map(({ day }) => toIsoDate(day));
}

describe('grouping', () => {
  it('lists doses, refills and counts together, latest first', () => {
    const count = buildStockEvent(ibuprofen, { hoursAgo: 3, reason: 'adjust', countedStock: 20 });
    const dose = buildDose(ibuprofen, { hoursAgo: 2 });
    const refill = buildStockEvent(migraine, { hoursAgo: 1 });

    expect(listPageEvents({ doseEvents: [dose], stockEvents: [count, refill] })).toEqual([refill, dose, count]);
  });

  it('omits the stock deduction of a dose', () => {
    expect(listPageEvents({ stockEvents: [buildStockEvent(ibuprofen, { reason: 'dose', delta: -2 })] })).toEqual([]);
  });

  it('lists a dose under the date at its own UTC offset', () => {
    const doseEvents = [buildDose(ibuprofen, { takenAt: '2026-12-31T20:00:00Z', utcOffsetMinutes: 540 })];

    expect(listPageDates({ doseEvents })).toEqual(['2027-01-01']);
  });

  it('lists a dose dated tomorrow under today', () => {
    const doseEvents = [buildDose(ibuprofen, { hoursAgo: 1, utcOffsetMinutes: 540 })];

    expect(listPageDates({ doseEvents })).toEqual(['2027-01-09']);
  });

  it('includes a dose of lastDay that is stored in the next UTC month', () => {
    const doseEvents = [buildDose(ibuprofen, { takenAt: '2026-12-31T22:00:00-05:00' }), buildDose(ibuprofen)];

    expect(listPageDates({ doseEvents }, { lastDay: parseIsoDate('2026-12-31') })).toEqual(['2026-12-31']);
  });

  it('stops after the latest month of a long history', () => {
    const { days, hasMore } = getPage(generateHistory({ yearCount: 0.5 }));

    expect(toIsoDate(days.at(-1).day)).toBe('2027-01-02');
    expect(hasMore).toBe(true);
  });
});

describe('search', () => {
  const dose = buildDose(migraine, { indication: 'Aura', note: 'Café (2 cups)*\nDidn’t sleep' });
  const doseEvents = [dose, buildDose(ibuprofen, { hoursAgo: 1, note: 'With toast' })];

  it.each([
    ['a nickname without its accent', 'migrane'],
    ['a clinical name in upper case', 'SUMA'],
    ['a reason', 'aura'],
    ['a note, typed with a combining accent', 'cafe\u0301'],
    ['an opening parenthesis', '('],
    ['an asterisk', '*'],
    ['a straight apostrophe for a curly one', "didn't"],
    ['words from several fields in any order', '  sleep  migr aura '],
  ])('matches %s', (_, query) => {
    expect(listPageEvents({ doseEvents }, { query })).toEqual([dose]);
  });

  it.each([
    ['a regular expression', '.*'],
    ['words that are in different doses', 'aura toast'],
    ['an unset field', 'null'],
  ])('does not match %s', (_, query) => {
    expect(listPageEvents({ doseEvents }, { query })).toEqual([]);
  });

  it('matches a refill by the name of its medication', () => {
    const stockEvents = [buildStockEvent(ibuprofen), buildStockEvent(migraine)];

    expect(listPageEvents({ stockEvents }, { query: 'ibu' })).toEqual([stockEvents[0]]);
  });

  it('searches only the selected medication', () => {
    expect(listPageEvents({ doseEvents }, { medicationId: ibuprofen.id, query: 'aura' })).toEqual([]);
  });
});

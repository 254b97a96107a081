import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { createAppData } from 'domain/appData';
import { getHistoryPage } from 'domain/history/historyPage';
import { buildDose, buildMedication, buildStockEvent } from 'test/builders';
import { getLocalDay, HOUR_MS, MINUTE_MS, parseIsoDate, toIsoDate, toTimestamp } from 'utils/time';

const MEDICATIONS = [
  buildMedication(),
  buildMedication({ nickname: 'Migräne', clinicalName: 'sumatriptan' }),
  buildMedication({ nickname: null, clinicalName: 'cetirizine', archived: true }),
];

/** Month boundaries, and clock changes in Berlin, New York and Auckland. */
const BOUNDARY_TIMES = ['2026-09-27', '2026-10-01', '2026-10-25', '2026-11-01', '2026-12-01'].map(Date.parse);

const timeArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_TIMES), fc.integer({ min: -40 * HOUR_MS, max: 40 * HOUR_MS }))
  .map(([boundaryTime, offsetMs]) => boundaryTime + offsetMs);

const eventFieldsArbitrary = fc.record({
  time: timeArbitrary,
  medication: fc.constantFrom(...MEDICATIONS),
  // A null reason makes the event a dose.
  reason: fc.constantFrom(null, null, null, null, 'refill', 'adjust', 'dose'),
  utcOffsetMinutes: fc.constantFrom(-720, -300, -240, 0, 60, 330, 840),
  indication: fc.constantFrom(null, 'Aura', 'Back pain'),
  note: fc.constantFrom(null, '', 'After the CAFÉ', 'Instead of ibuprofen (2)'),
});

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('America/New_York', 'Europe/Berlin', 'Pacific/Auckland'),
  now: timeArbitrary,
  eventFields: fc.uniqueArray(eventFieldsArbitrary, { selector: ({ time }) => time, maxLength: 60, size: 'max' }),
  medicationId: fc.constantFrom(null, null, ...MEDICATIONS.map(({ id }) => id)),
  query: fc.constantFrom('', '', 'a', 'ibu', 'migra', 'cafe', 'pain ibu', 'aura (', 'zzz'),
  lastDate: fc.constantFrom(null, null, null, '2026-09-30', '2026-10-01', '2026-10-31', '2026-11-01'),
  minEntryCount: fc.integer({ min: 1, max: 12 }),
});

function buildEvent({ time, medication, reason, ...doseFields }) {
  return reason
    ? buildStockEvent(medication, { at: toTimestamp(time), reason })
    : buildDose(medication, { takenAt: toTimestamp(time), ...doseFields });
}

/** Returns [{ date, ids }] from a scan of every event, with none of the app's date or text functions. */
function listReferenceDays(events, { timeZone, now, medicationId, query, lastDate }) {
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone });
  const getTime = (event) => Date.parse(event.takenAt ?? event.at);
  const getOwnDate = (event) =>
    event.takenAt
      ? new Date(getTime(event) + event.utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10)
      : dateFormat.format(getTime(event));
  const getDate = (event) => [getOwnDate(event), dateFormat.format(now)].sort()[0];
  const getText = (event) => {
    const { nickname, clinicalName } = MEDICATIONS.find(({ id }) => id === event.medicationId);
    const text = [nickname, clinicalName, event.indication, event.note].join(' ');
    return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  };

  const matches = events
    .filter((event) => event.reason !== 'dose')
    .filter((event) => medicationId === null || event.medicationId === medicationId)
    .filter((event) => lastDate === null || getDate(event) <= lastDate)
    .filter((event) => query.split(' ').every((word) => getText(event).includes(word)));
  const eventsByDate = groupBy(orderBy(matches, [getDate, getTime], ['desc', 'desc']), getDate);
  return Object.entries(eventsByDate).map(([date, dateEvents]) => ({ date, ids: dateEvents.map(({ id }) => id) }));
}

function runScenario(scenario) {
  const { timeZone, now, eventFields, medicationId, query, lastDate, minEntryCount } = scenario;
  setTimeZone(timeZone);
  const events = eventFields.map(buildEvent);
  const data = createAppData({
    medications: MEDICATIONS,
    doseEvents: events.filter((event) => event.takenAt),
    stockEvents: events.filter((event) => event.at),
  });
  const filter = { medicationId, query, lastDay: lastDate && parseIsoDate(lastDate) };
  const page = getHistoryPage(data, filter, { today: getLocalDay(now), minEntryCount });
  return {
    hasMore: page.hasMore,
    days: page.days.map(({ day, entries }) => ({ date: toIsoDate(day), ids: entries.map(({ event }) => event.id) })),
    referenceDays: listReferenceDays(events, scenario),
  };
}

function assertProperty(predicate) {
  fc.assert(fc.property(scenarioArbitrary, predicate), { numRuns: 200 });
}

it('equals the reference when minEntryCount is unbounded', () => {
  assertProperty((scenario) => {
    const { days, referenceDays } = runScenario({ ...scenario, minEntryCount: Infinity });

    expect(days).toEqual(referenceDays);
  });
});

it('returns the latest whole days of the reference, and all of them unless hasMore', () => {
  assertProperty((scenario) => {
    const { days, referenceDays, hasMore } = runScenario(scenario);

    expect(days).toEqual(hasMore ? referenceDays.slice(0, days.length) : referenceDays);
  });
});

it('returns at least minEntryCount entries if that many match', () => {
  const countEntries = (days) => days.flatMap(({ ids }) => ids).length;
  assertProperty((scenario) => {
    const { days, referenceDays } = runScenario(scenario);

    expect(countEntries(days)).toBeGreaterThanOrEqual(Math.min(scenario.minEntryCount, countEntries(referenceDays)));
  });
});

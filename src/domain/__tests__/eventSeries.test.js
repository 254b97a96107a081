import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {
  createEventSeries,
  insertEvent,
  listEvents,
  listEventsBetween,
  listEventsWhere,
  listLatestEvents,
  removeEvent,
} from 'domain/eventSeries';
import { DAY_MS, toTimestamp } from 'utils/time';

const timeArbitrary = fc.nat(120).map((dayCount) => Date.parse('2026-11-01') + dayCount * DAY_MS);
const eventsArbitrary = fc
  .array(fc.record({ at: timeArbitrary.map(toTimestamp), tag: fc.constantFrom('a', 'b') }), {
    maxLength: 30,
    size: 'max',
  })
  .map((events) => events.map((event, index) => ({ ...event, id: String(index) })));

function filterByTime(events, startTime, endTime) {
  return sortBy(events, 'at').filter(({ at }) => Date.parse(at) >= startTime && Date.parse(at) < endTime);
}

it('builds the same series by insertion as from a list', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(events.reduce(insertEvent, createEventSeries('at'))).toEqual(createEventSeries('at', events));
    }),
  );
});

it('lists events in time order, and equal times in insertion order', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(listEvents(createEventSeries('at', events))).toEqual(sortBy(events, 'at'));
    }),
  );
});

it('has no partition after each event is removed', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(events.reduce(removeEvent, createEventSeries('at', events)).partitions).toEqual([]);
    }),
  );
});

it('reads a range as a scan does', () => {
  fc.assert(
    fc.property(eventsArbitrary, timeArbitrary, timeArbitrary, (events, startTime, endTime) => {
      const series = createEventSeries('at', events);

      expect(listEventsBetween(series, startTime, endTime)).toEqual(filterByTime(events, startTime, endTime));
    }),
  );
});

it('reads a field value in a range as a scan does', () => {
  fc.assert(
    fc.property(eventsArbitrary, timeArbitrary, timeArbitrary, (events, startTime, endTime) => {
      const expected = filterByTime(events, startTime, endTime).filter(({ tag }) => tag === 'a');

      expect(listEventsWhere(createEventSeries('at', events), 'tag', 'a', { startTime, endTime })).toEqual(expected);
    }),
  );
});

it('reads the latest events as a scan does', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const expected = sortBy(events, 'at')
        .filter(({ tag }) => tag === 'a')
        .reverse()
        .slice(0, 3);

      expect(listLatestEvents(createEventSeries('at', events), 'tag', 'a', 3)).toEqual(expected);
    }),
  );
});

it('shares the partitions that an insertion does not touch', () => {
  const series = createEventSeries('at', [{ id: '1', at: '2026-12-31T23:59:59.999Z' }]);

  const nextSeries = insertEvent(series, { id: '2', at: '2027-01-01T00:00:00.000Z' });

  expect(nextSeries.partitions[0]).toBe(series.partitions[0]);
});

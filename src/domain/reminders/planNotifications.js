// A planned notification is { id, title, body, subtitle?, nameKey?, time, repeat, action }.
// repeat is 'daily', 'weekly' or null. action is the payload of "Mark as taken", or null for no such button.

import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { LAST_OCCURRENCE_SUBTITLE } from 'domain/reminders/notificationText';
import { listOccurrenceTimes, MAX_DELIVERY_DELAY_MS, toTimeOfDay, WEEKDAY_COUNT } from 'domain/reminders/schedule';

/** iOS discards pending notifications beyond 64. */
const MAX_PENDING_COUNT = 50;
/** Exceeds the budget even without one overdue occurrence, so that an endless series always counts as truncated. */
const MAX_CANDIDATE_COUNT = MAX_PENDING_COUNT + 2;

function createAction({ id, medicationId }, occurrence) {
  return medicationId && { reminderId: id, medicationId, ...occurrence };
}

function createSingleNotification(source, time) {
  const action = createAction(source, { occurrenceTime: time });
  return { id: `reminder:${source.id}:${time}`, ...source.text, time, repeat: null, action };
}

function createRepeatingNotification(source, schedule, now) {
  // The system repeats the clock time of the first occurrence, so skip one that a clock change has moved.
  const time = listOccurrenceTimes(schedule, now, 2).find((candidate) => toTimeOfDay(candidate) === schedule.time);
  const id = ['reminder', source.id, schedule.kind, ...schedule.weekdays].join(':');
  return { id, ...source.text, time, repeat: schedule.kind, action: createAction(source, { schedule }) };
}

/** Splits a daily or weekly schedule into schedules that each fit one repeating trigger. */
function splitIntoRepeats({ kind, time, weekdays }) {
  const distinctWeekdays = uniq(weekdays);
  if (kind === 'daily' || distinctWeekdays.length === WEEKDAY_COUNT) {
    return [{ kind: 'daily', time, weekdays: [] }];
  }
  return distinctWeekdays.map((weekday) => ({ kind, time, weekdays: [weekday] }));
}

/** Returns the notifications that source would have without the budget, including recently overdue ones. */
function listCandidates(source, { now, supportsRepeats }) {
  const { id, text, schedule } = source;
  if (!schedule) {
    return [{ id, ...text, time: source.time, repeat: null, action: null }];
  }
  if (supportsRepeats && ['daily', 'weekly'].includes(schedule.kind)) {
    return splitIntoRepeats(schedule).map((repeatSchedule) => createRepeatingNotification(source, repeatSchedule, now));
  }
  const times = listOccurrenceTimes(schedule, now - MAX_DELIVERY_DELAY_MS, MAX_CANDIDATE_COUNT);
  return times.map((time) => createSingleNotification(source, time));
}

/** Returns how many candidates of each source fit the budget: the first of every source, then the soonest. */
function allocateBudget(candidatesBySourceId) {
  const entries = Object.entries(candidatesBySourceId).flatMap(([sourceId, candidates]) =>
    candidates.map(({ time }, index) => ({ sourceId, time, priority: index === 0 ? 0 : 1 })),
  );
  return countBy(sortBy(entries, ['priority', 'time']).slice(0, MAX_PENDING_COUNT), 'sourceId');
}

/** Returns the first count candidates as single occurrences, since a subset of weekly repeats would skip weekdays. */
function truncateSeries(source, candidates, count, { runsOnDelivery }) {
  return candidates.slice(0, count).map(({ time }, index) => {
    const notification = createSingleNotification(source, time);
    return index === count - 1 && !runsOnDelivery
      ? { ...notification, subtitle: LAST_OCCURRENCE_SUBTITLE }
      : notification;
  });
}

/**
 * Returns [{ id, notifications }] for each of sources that has anything left to show. notifications is empty if the
 * budget has no room for the source.
 *
 * options is { now, pendingIds, supportsRepeats, runsOnDelivery }. An overdue notification stays in the plan while it
 * is among pendingIds, because the system has yet to deliver it.
 */
export function planNotifications(sources, options) {
  const isUndelivered = ({ id, time }) => time > options.now || options.pendingIds.includes(id);
  const candidatesBySourceId = Object.fromEntries(
    sources.map((source) => [source.id, sortBy(listCandidates(source, options).filter(isUndelivered), 'time')]),
  );
  const countsBySourceId = allocateBudget(candidatesBySourceId);

  return sources
    .filter(({ id }) => candidatesBySourceId[id].length > 0)
    .map((source) => {
      const candidates = candidatesBySourceId[source.id];
      const count = countsBySourceId[source.id] ?? 0;
      const notifications = count < candidates.length ? truncateSeries(source, candidates, count, options) : candidates;
      return { id: source.id, notifications };
    });
}

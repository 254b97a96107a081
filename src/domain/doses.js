// Transitions of doses. A transition is pure: (data, ...arguments, { now, createId }) => ({ data, ...results }).

import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import { MAX_FUTURE_MS } from 'domain/constants';
import {
  compensateDeletedDose,
  compensateEditedDose,
  compensateRestoredDose,
  deductLoggedDose,
  isDeductionClamped,
} from 'domain/doseStock';
import { parseOrThrow, UserFacingError } from 'domain/errors';
import { insertEvent, removeEvent } from 'domain/eventSeries';
import { checkDose, createCandidateDose } from 'domain/limits/checkDose';
import { addTombstone, findDose, findTombstone, requireMedication, requireRecord } from 'domain/records';
import { doseEventSchema } from 'domain/schemas';
import { getUtcOffsetMinutes, toTimestamp } from 'utils/time';

export const FUTURE_TIME_MESSAGE = 'That time is in the future. Choose an earlier one.';

export function isFutureTime(time, now) {
  return time > now + MAX_FUTURE_MS;
}

function assertNotFutureTime(time, now) {
  if (isFutureTime(time, now)) {
    throw new UserFacingError(FUTURE_TIME_MESSAGE);
  }
}

/**
 * Saves a dose, whatever limits it crosses. Returns { data, dose, violations, isDuplicate, isStockClamped }.
 *
 * request is { medicationId, source, amount?, unit?, takenAt?, utcOffsetMinutes?, note?, indication?, id? }, and
 * defaults to the usual dose at now. A request with an id was logged at takenAt by a notification, a voice command or a
 * watch. Repeating it changes nothing: isDuplicate is true, and dose is the stored dose, or null if the user deleted it.
 * violations are those against checkedData, which can also hold doses that are not stored yet.
 */
export function logDose(data, request, environment, checkedData = data) {
  const { now, createId } = environment;
  const externalId = request.id?.toLowerCase();
  if (externalId && (findDose(data, externalId) || findTombstone(data, externalId))) {
    return { data, dose: findDose(data, externalId), violations: [], isDuplicate: true, isStockClamped: false };
  }

  const medication = requireMedication(data, request.medicationId);
  const time = request.takenAt ? Date.parse(request.takenAt) : now;
  // The clock of another device can be ahead, and its dose is saved all the same.
  if (!externalId) {
    assertNotFutureTime(time, now);
  }
  const loggedAt = toTimestamp(externalId ? Math.min(time, now) : now);
  const dose = parseOrThrow(doseEventSchema, {
    ...createCandidateDose(medication, { time }),
    ...omitBy(request, isNil),
    id: externalId ?? createId(),
    strength: medication.strength,
    loggedAt,
    updatedAt: loggedAt,
  });
  const nextData = deductLoggedDose({ ...data, doseEvents: insertEvent(data.doseEvents, dose) }, dose, environment);
  return {
    data: nextData,
    dose,
    violations: checkDose(checkedData, dose, now),
    isDuplicate: false,
    isStockClamped: isDeductionClamped(nextData, dose),
  };
}

/** changes holds the edited fields among amount, unit, takenAt, note, indication and reliefRating. */
export function updateDose(data, doseId, changes, environment) {
  const previousDose = requireRecord(findDose(data, doseId), 'dose');
  const dose = parseOrThrow(doseEventSchema, { ...previousDose, ...changes, updatedAt: toTimestamp(environment.now) });
  if (dose.takenAt !== previousDose.takenAt) {
    const time = Date.parse(dose.takenAt);
    assertNotFutureTime(time, environment.now);
    dose.utcOffsetMinutes = changes.utcOffsetMinutes ?? getUtcOffsetMinutes(time);
  }
  const doseEvents = insertEvent(removeEvent(data.doseEvents, previousDose), dose);
  const nextData = compensateEditedDose({ ...data, doseEvents }, previousDose, dose, environment);
  const hasStockChanged = nextData.stockEvents !== data.stockEvents;
  return { data: nextData, dose, isStockClamped: hasStockChanged && isDeductionClamped(nextData, dose) };
}

/** Returns { data, dose }. Pass dose to restoreDose to undo. */
export function deleteDose(data, doseId, environment) {
  const dose = requireRecord(findDose(data, doseId), 'dose');
  const nextData = addTombstone({ ...data, doseEvents: removeEvent(data.doseEvents, dose) }, doseId, environment.now);
  return { data: compensateDeletedDose(nextData, dose, environment), dose };
}

export function restoreDose(data, deletedDose, environment) {
  requireMedication(data, deletedDose.medicationId);
  const tombstone = findTombstone(data, deletedDose.id);
  if (!tombstone) {
    return { data };
  }
  const dose = { ...deletedDose, updatedAt: toTimestamp(environment.now) };
  const nextData = {
    ...data,
    doseEvents: insertEvent(data.doseEvents, dose),
    tombstones: removeEvent(data.tombstones, tombstone),
  };
  return { data: compensateRestoredDose(nextData, dose, tombstone.deletedAt, environment) };
}

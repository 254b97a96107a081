// The voice bundle reads the inbox too, so entries are validated without zod.

import { MAX_AMOUNT } from 'domain/constants';
import { UNITS } from 'domain/units';
import { parseJsonOrNull } from 'utils/json';
import { getUtcOffsetMinutes, toTimestamp } from 'utils/time';

const FILE_NAME_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.json$/;
const MAX_TIME = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export function createInboxEntry({ medicationId, amount, unit }, { id, time, source }) {
  return {
    id: id.toLowerCase(),
    medicationId,
    amount,
    unit,
    time,
    utcOffsetMinutes: getUtcOffsetMinutes(time),
    source,
  };
}

function isIntegerBetween(value, minimum, maximum) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function isValidEntry({ medicationId, amount, unit, time, utcOffsetMinutes, source }) {
  return (
    typeof medicationId === 'string' &&
    typeof amount === 'number' &&
    amount > 0 &&
    amount <= MAX_AMOUNT &&
    UNITS.includes(unit) &&
    isIntegerBetween(time, 0, MAX_TIME) &&
    isIntegerBetween(utcOffsetMinutes, -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES) &&
    ['voice', 'watch'].includes(source)
  );
}

/**
 * Returns { fileName, id, request } for an inbox file. request is the argument of logDose, or null if the file is
 * malformed. id comes from the file name, so that a malformed entry can be acknowledged too.
 */
export function parseInboxFile({ fileName, text }) {
  const id = fileName.toLowerCase().match(FILE_NAME_PATTERN)?.[1] ?? null;
  const entry = parseJsonOrNull(text);
  if (!id || !entry || !isValidEntry(entry)) {
    return { fileName, id, request: null };
  }
  const { amount, unit, utcOffsetMinutes, source } = entry;
  const medicationId = entry.medicationId.toLowerCase();
  const takenAt = toTimestamp(entry.time);
  return { fileName, id, request: { id, medicationId, amount, unit, takenAt, utcOffsetMinutes, source } };
}

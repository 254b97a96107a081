// The form's `when` is { minutesAgo }, which follows the clock until Save, or { pickerTime }, a time in the phone's zone.

import * as z from 'zod';

import { FUTURE_TIME_MESSAGE, isFutureTime } from 'domain/doses';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from 'domain/formFields';
import { doseEventSchema } from 'domain/schemas';
import { formatNumberInput } from 'utils/numberInput';
import { getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from 'utils/time';

/**
 * Returns how far the clock where storedDose was taken is ahead of the phone's clock.
 * The picker is shifted by it, so that the editor shows the same clock time as History.
 */
function getZoneShiftMinutes(storedDose) {
  return storedDose ? storedDose.utcOffsetMinutes - getUtcOffsetMinutes(Date.parse(storedDose.takenAt)) : 0;
}

function getDoseTime(when, storedDose, now) {
  return 'minutesAgo' in when
    ? now - when.minutesAgo * MINUTE_MS
    : when.pickerTime - getZoneShiftMinutes(storedDose) * MINUTE_MS;
}

export function createInitialValues({ medication, storedDose, prefill, locale }) {
  const { amount = medication.defaultAmount, unit = medication.unit } = storedDose ?? prefill;
  return {
    amount: formatNumberInput(amount, locale),
    unit,
    when: storedDose
      ? { pickerTime: Date.parse(storedDose.takenAt) + getZoneShiftMinutes(storedDose) * MINUTE_MS }
      : { minutesAgo: 0 },
    indication: storedDose?.indication ?? '',
    note: storedDose?.note ?? '',
    reliefRating: storedDose?.reliefRating ?? null,
  };
}

export function createDoseFormSchema(storedDose, locale) {
  const { amount, unit, indication, note, reliefRating } = doseEventSchema.shape;
  const isAllowedTime = (when) => !isFutureTime(getDoseTime(when, storedDose, Date.now()), Date.now());
  const isStoredTime = (when) => toTimestamp(getDoseTime(when, storedDose, Date.now())) === storedDose?.takenAt;
  return z.object({
    amount: createNumberFieldSchema(amount, locale),
    unit,
    when: z.custom((when) => isAllowedTime(when) || isStoredTime(when), FUTURE_TIME_MESSAGE),
    indication: createOptionalTextFieldSchema(indication),
    note: createOptionalTextFieldSchema(note),
    reliefRating,
  });
}

/** Converts parsed form values to the fields of a dose saved at now. */
export function toDoseFields({ when, ...values }, { medication, storedDose, now }) {
  const time = getDoseTime(when, storedDose, now);
  const zoneShiftMinutes = 'pickerTime' in when ? getZoneShiftMinutes(storedDose) : 0;
  return {
    ...values,
    id: storedDose?.id,
    medicationId: medication.id,
    takenAt: toTimestamp(time),
    utcOffsetMinutes: getUtcOffsetMinutes(time) + zoneShiftMinutes,
  };
}

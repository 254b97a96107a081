import max from 'lodash/max';

import { readQuantity, readUnit } from 'domain/importers/medTimer/readQuantity';

function isSwitchedOn(reminderType) {
  return reminderType !== '' && reminderType !== 'OFF';
}

function isStockReminder({ outOfStockReminderType, outOfStockThreshold }) {
  return outOfStockReminderType ? isSwitchedOn(outOfStockReminderType) : outOfStockThreshold > 0;
}

function isDoseReminder(reminder) {
  return !isStockReminder(reminder) && !isSwitchedOn(reminder.expirationReminderType);
}

/** Returns the highest threshold of the medicine's stock reminders, or null if it has none. */
function readRefillThreshold({ medicine, reminders }) {
  const thresholds = reminders.filter(isStockReminder).map((reminder) => reminder.outOfStockThreshold);
  return max(thresholds) ?? (isSwitchedOn(medicine.outOfStockReminder) ? medicine.outOfStockReminderThreshold : null);
}

/** Converts a signed 32-bit ARGB value to #RRGGBB. */
function toColorHex(color) {
  return `#${(color & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Returns the draft of an entry of medicines.list. */
export function readMedication(entry, id) {
  const { medicine, reminders } = entry;
  const refillThreshold = readRefillThreshold(entry);
  return {
    id,
    clinicalName: medicine.name,
    unitFields: medicine.unit ? readUnit(medicine.unit) : null,
    usualQuantities: reminders
      .filter((reminder) => reminder.active && isDoseReminder(reminder))
      .map((reminder) => readQuantity(reminder.amount, medicine.unit)),
    stock: medicine.amount === 0 && refillThreshold === null ? null : medicine.amount,
    refillThreshold,
    colorHex: medicine.useColor ? toColorHex(medicine.color) : null,
    notes: medicine.notes,
  };
}

import { readQuantity, readUnit } from 'domain/importers/asNeeded/readQuantity';

export const REDACTED_NAME = '[REDACTED]';

/** This app's symbols, by the part of an SF Symbol's name before the first full stop. */
const SYMBOLS_BY_FAMILY = new Map([
  ['pill', 'capsules'],
  ['lungs', 'lungs'],
  ['wind', 'lungs'],
  ['brain', 'brain'],
  ['drop', 'eye-dropper'],
  ['eye', 'eye-dropper'],
  ['eyedropper', 'eye-dropper'],
  ['syringe', 'syringe'],
  ['flask', 'prescription-bottle-alt'],
  ['bandage', 'band-aid'],
  ['heart', 'heartbeat'],
  ['waveform', 'heartbeat'],
  ['moon', 'moon'],
  ['bed', 'moon'],
  ['leaf', 'leaf'],
  ['medical', 'thermometer-half'],
]);

function omitRedacted(text) {
  return text === REDACTED_NAME ? '' : text;
}

function readColor(displayColorHex) {
  const digits = displayColorHex.match(/^#?([0-9a-f]{6})$/i)?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** Returns the draft of medication. Its own limits take precedence over those of its safety profile. */
export function readMedication(medication, profile = {}) {
  const { prescribedUnit, prescribedDoseAmount } = medication;
  const amounts = {
    dailyMax: medication.maximumDailyDoseAmount ?? profile.maxDailyAmount,
    maxDoseAmount: medication.maximumDoseAmount,
    stock: medication.quantity,
    refillThreshold: profile.lowStockThreshold,
  };
  // Without prescribedUnit, As Needed counts these amounts in "unit". They must not take the unit of the doses.
  const hasOwnUnit = [prescribedUnit, prescribedDoseAmount, ...Object.values(amounts)].some(Boolean);

  return {
    id: medication.id,
    clinicalName: omitRedacted(medication.clinicalName),
    nickname: omitRedacted(medication.nickname),
    conceptId: omitRedacted(medication.rxNormCode) || null,
    unitFields: hasOwnUnit ? readUnit(prescribedUnit) : null,
    usualQuantities: [readQuantity(prescribedDoseAmount, prescribedUnit)],
    minIntervalHours: medication.minimumHoursBetweenDoses ?? profile.minimumHoursBetweenDoses,
    ...amounts,
    colorHex: readColor(medication.displayColorHex),
    symbol: SYMBOLS_BY_FAMILY.get(medication.symbolInfo?.name.split('.')[0]),
    archived: medication.isArchived,
  };
}

import mapValues from 'lodash/mapValues';

import { getSymbolIcon, MEDICATION_COLORS } from 'domain/appearance';
import { MAX_CLINICAL_NAME_LENGTH, MAX_NICKNAME_LENGTH, MAX_NOTE_LENGTH } from 'domain/constants';
import { fitText } from 'domain/importers/fitText';
import { UNKNOWN_TIMESTAMP } from 'domain/importers/identity';
import { findMostFrequentQuantity, ONE_DOSE } from 'domain/importers/quantities';
import { medicationSchema } from 'domain/schemas';

/** A value outside this app's bounds is left unset, because a clamped limit would give a wrong badge. */
const BOUNDED_FIELD_LABELS = {
  minIntervalHours: 'Hours between doses',
  dailyMax: 'Daily maximum',
  maxDoseAmount: 'Maximum per dose',
  stock: 'Stock',
  refillThreshold: 'Refill threshold',
  conceptId: 'RxNorm code',
};

/** Returns the usual dose that the user set in the other app, or else the one logged most often, or else 1. */
function chooseUsualQuantity({ unitFields, usualQuantities }, doses) {
  const unit = unitFields?.unit ?? null;
  const declaredQuantity = findMostFrequentQuantity(usualQuantities, unit);
  if (declaredQuantity) {
    return { ...declaredQuantity, origin: 'declared' };
  }
  const loggedQuantities = doses.map((dose) => dose.quantity);
  const loggedQuantity = findMostFrequentQuantity(loggedQuantities, unit);
  return loggedQuantity ? { ...loggedQuantity, origin: 'history' } : { ...ONE_DOSE, ...unitFields, origin: 'none' };
}

/**
 * Converts the draft medication at index to { record, originalUnit, changes }. changes has a flag for each notice.
 * A draft has id, clinicalName and usualQuantities, and optionally unitFields, isDeleted and a medication's own fields.
 */
export function convertMedication(draft, doses, index, { sourceName }) {
  const clinicalName = draft.clinicalName || draft.nickname || `Unnamed medication ${index + 1}`;
  const nickname = draft.nickname ?? '';
  const isNameShortened = clinicalName.length > MAX_CLINICAL_NAME_LENGTH;
  const isNicknameShortened = nickname.length > MAX_NICKNAME_LENGTH;
  const { amount, unit, originalUnit, origin } = chooseUsualQuantity(draft, doses);
  const unsetFields = Object.keys(BOUNDED_FIELD_LABELS).filter(
    (field) => !medicationSchema.shape[field].safeParse(draft[field]).success,
  );
  const notes = [
    originalUnit && `Unit in ${sourceName}: ${originalUnit}`,
    ...unsetFields.map((field) => `${BOUNDED_FIELD_LABELS[field]} in ${sourceName}: ${draft[field]}`),
    isNameShortened && `Name in ${sourceName}: ${clinicalName}`,
    isNicknameShortened && `Nickname in ${sourceName}: ${nickname}`,
    draft.notes,
  ]
    .filter(Boolean)
    .join('\n');
  const archived = Boolean(draft.archived || draft.isDeleted);

  return {
    record: {
      id: draft.id,
      clinicalName: fitText(clinicalName, MAX_CLINICAL_NAME_LENGTH),
      nickname: fitText(nickname, MAX_NICKNAME_LENGTH) || null,
      defaultAmount: amount,
      unit,
      ...mapValues(BOUNDED_FIELD_LABELS, (_, field) => (unsetFields.includes(field) ? null : (draft[field] ?? null))),
      colorHex: draft.colorHex ?? MEDICATION_COLORS[index % MEDICATION_COLORS.length].light,
      symbol: getSymbolIcon(draft.symbol),
      notes: fitText(notes, MAX_NOTE_LENGTH) || null,
      archived,
      createdAt: UNKNOWN_TIMESTAMP,
      updatedAt: UNKNOWN_TIMESTAMP,
    },
    originalUnit,
    changes: {
      hasUnsetField: unsetFields.length > 0,
      isUnnamed: !draft.clinicalName && !draft.nickname,
      isDeleted: draft.isDeleted,
      isUnitReplaced: Boolean(originalUnit),
      isUnitMissing: originalUnit === '',
      isUsualDoseFromHistory: origin === 'history' && !archived,
      isUsualDoseUnknown: origin === 'none' && !archived,
      isNameShortened: isNameShortened || isNicknameShortened,
      areNotesShortened: notes.length > MAX_NOTE_LENGTH,
    },
  };
}

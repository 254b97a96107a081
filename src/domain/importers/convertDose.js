import { MAX_NOTE_LENGTH } from 'domain/constants';
import { fitText } from 'domain/importers/fitText';
import { UNKNOWN_TIMESTAMP } from 'domain/importers/identity';
import { isValidQuantity, ONE_DOSE } from 'domain/importers/quantities';
import { toTimestamp } from 'utils/time';

/**
 * Converts a draft dose, { id, medicationId, time, quantity, noteLines, indication, reliefRating }, to
 * { record, changes }. record is null for a dose without a valid time. changes has a flag for each notice.
 * medicationOriginalUnit is already in the medication's notes, so the dose's note does not repeat it.
 */
export function convertDose(draft, medicationOriginalUnit, { sourceName, exportTime }) {
  const { time, quantity } = draft;
  if (!(time > 0)) {
    return { record: null, changes: { isSkipped: true } };
  }

  const isAmountReplaced = !isValidQuantity(quantity);
  const { amount, unit, originalUnit } = isAmountReplaced ? ONE_DOSE : quantity;
  const isUnitReplaced = originalUnit !== null && originalUnit !== medicationOriginalUnit;
  const hasUnreadText = !isAmountReplaced && quantity.hasUnreadText;
  const isTextKept = quantity.text && (isAmountReplaced || isUnitReplaced || hasUnreadText);
  const note = [isTextKept && `Amount in ${sourceName}: ${quantity.text}`, ...draft.noteLines]
    .filter(Boolean)
    .join('\n');
  const takenAt = toTimestamp(time);

  return {
    record: {
      id: draft.id,
      medicationId: draft.medicationId,
      amount,
      unit,
      takenAt,
      // The exported stock is net of every dose, so each must count as logged before the stock count at exportTime.
      loggedAt: time < exportTime ? takenAt : toTimestamp(exportTime - 1),
      updatedAt: UNKNOWN_TIMESTAMP,
      source: 'app',
      note: fitText(note, MAX_NOTE_LENGTH) || null,
      indication: draft.indication ?? null,
      reliefRating: draft.reliefRating ?? null,
    },
    changes: { isAmountReplaced, isUnitReplaced, hasUnreadText, isNoteShortened: note.length > MAX_NOTE_LENGTH },
  };
}

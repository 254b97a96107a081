import { MEDICATION_COLORS, MEDICATION_SYMBOLS } from 'domain/appearance';
import { EPOCH_TIMESTAMP, medicationSchema } from 'domain/schemas';

const PLACEHOLDER_NAME = 'Recovered medication';

/** Returns true for a medication from addPlaceholderMedications that the user has not edited. */
export function isPlaceholder(medication) {
  return medication.updatedAt === EPOCH_TIMESTAMP && medication.clinicalName.startsWith(PLACEHOLDER_NAME);
}

function createPlaceholder(medicationId, index, doseEvents) {
  const latestDose = doseEvents.findLast((dose) => dose.medicationId === medicationId);
  return medicationSchema.parse({
    id: medicationId,
    clinicalName: `${PLACEHOLDER_NAME} ${index + 1}`,
    strength: latestDose?.strength,
    defaultAmount: latestDose?.amount ?? 1,
    unit: latestDose?.unit ?? 'dose',
    colorHex: MEDICATION_COLORS[index % MEDICATION_COLORS.length].light,
    symbol: MEDICATION_SYMBOLS[0].icon,
    notes: 'Its name and limits couldn’t be read. Edit it to enter them again.',
    createdAt: EPOCH_TIMESTAMP,
    updatedAt: EPOCH_TIMESTAMP,
  });
}

/** Returns collections with a placeholder for each medication that a record refers to but that is missing. */
export function addPlaceholderMedications(collections) {
  const { medications, doseEvents, stockEvents, reminders, limitGroups } = collections;
  const members = limitGroups.flatMap((group) => group.members);
  const referencedIds = new Set([doseEvents, stockEvents, reminders, members].flat().map((item) => item.medicationId));
  const placeholders = [...referencedIds]
    .filter((medicationId) => medicationId !== null && !medications.some(({ id }) => id === medicationId))
    .map((medicationId, index) => createPlaceholder(medicationId, index, doseEvents));
  return { ...collections, medications: [...medications, ...placeholders] };
}

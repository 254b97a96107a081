import { MAX_LABEL_LENGTH } from 'domain/constants';
import { reflectionSchema } from 'domain/importers/asNeeded/schema';
import { parseJsonOrNull } from 'utils/json';

const REFLECTION_PREFIX = '[[asn-dose-reflection-v1]]';
const RELIEF_BY_EFFECTIVENESS = { 1: 'none', 2: 'partial', 3: 'partial', 4: 'strong', 5: 'strong' };

/** Returns the reflection that note encodes, or null if note is plain text or its JSON is damaged. */
function parseReflection(note) {
  if (!note.startsWith(REFLECTION_PREFIX)) {
    return null;
  }
  return reflectionSchema.safeParse(parseJsonOrNull(note.slice(REFLECTION_PREFIX.length))).data ?? null;
}

/** Returns the { noteLines, indication, reliefRating } of an event's note. A rating of 0 means "not rated". */
export function readNote(note) {
  const reflection = parseReflection(note);
  if (!reflection) {
    return { noteLines: [note] };
  }
  const { reason, symptomSeverityBefore, symptomSeverityAfter, effectiveness, sideEffects } = reflection;
  const isReasonTooLong = reason.length > MAX_LABEL_LENGTH;
  return {
    noteLines: [
      reflection.note,
      isReasonTooLong && `Reason: ${reason}`,
      symptomSeverityBefore && `Symptoms before: ${symptomSeverityBefore} of 5`,
      symptomSeverityAfter && `Symptoms after: ${symptomSeverityAfter} of 5`,
      effectiveness && `Effect: ${effectiveness} of 5`,
      sideEffects.length > 0 && `Side effects: ${sideEffects.join(', ')}`,
    ],
    indication: reason && !isReasonTooLong ? reason : null,
    reliefRating: RELIEF_BY_EFFECTIVENESS[effectiveness],
  };
}

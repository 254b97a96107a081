// A notice is { type, fileName, request }. type is 'limitCrossed', 'medicationDeleted', 'saveFailed' or 'malformed'.

import { checkDose } from 'domain/limits/checkDose';
import { listViolationSentences } from 'domain/limits/violationText';
import { findDose, findMedication } from 'domain/records';
import { formatAmount } from 'domain/units';
import { describeDose } from 'domain/voice/answers';
import { formatTimeWithDay } from 'utils/timeFormat';

const SOURCE_PHRASES = { watch: 'from your watch', voice: 'by voice' };

function describeOrigin({ source, takenAt }, { now, locale }) {
  return `${SOURCE_PHRASES[source]} at ${formatTimeWithDay(Date.parse(takenAt), now, locale)}`;
}

function describeCrossedLimits(request, context) {
  const { data, now } = context;
  const dose = findDose(data, request.id);
  const violations = dose ? checkDose(data, dose, now) : [];
  if (violations.length === 0) {
    return null;
  }
  const doseText = describeDose(dose, findMedication(data, dose.medicationId));
  return {
    tone: 'warning',
    title: `Logged ${doseText} ${describeOrigin(dose, context)}`,
    message: listViolationSentences(violations, context).join('\n'),
  };
}

/**
 * Returns { tone, title, message }, or null if the user has since deleted or corrected the dose.
 * context is { data, now, locale }.
 */
export function describeInboxNotice({ type, request }, context) {
  if (type === 'limitCrossed') {
    return describeCrossedLimits(request, context);
  }
  if (type === 'malformed') {
    const message =
      'A dose sent by voice or from your watch couldn’t be read. Check History, and log it again if it’s missing.';
    return { tone: 'error', title: 'A dose wasn’t logged', message };
  }
  const medication = findMedication(context.data, request.medicationId);
  const doseText = medication ? describeDose(request, medication) : formatAmount(request.amount, request.unit);
  const sentence = `You sent ${doseText} ${describeOrigin(request, context)}`;
  if (type === 'medicationDeleted') {
    return { tone: 'error', title: 'A dose wasn’t logged', message: `${sentence}, but its medication was deleted.` };
  }
  const message = `${sentence}. It counts toward your limits, but isn’t in History yet. Check your phone’s free space.`;
  return { tone: 'error', title: 'A dose isn’t saved yet', message };
}

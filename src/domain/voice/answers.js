import { formatTotals } from 'domain/doseText';
import { getMedicationStatus } from 'domain/limits/status';
import { explainStatus } from 'domain/limits/violationText';
import { getDisplayName } from 'domain/records';
import { formatAmount } from 'domain/units';
import { formatCount, formatList } from 'utils/text';
import { DAY_MS, MINUTE_MS } from 'utils/time';
import { formatSpokenDuration, formatTimeWithDay } from 'utils/timeFormat';

/** Returns "2 tablets of Ibuprofen". */
export function describeDose({ amount, unit }, medication) {
  return `${formatAmount(amount, unit)} of ${getDisplayName(medication)}`;
}

/** Appends the state of the limits, since after midnight today's total can be 0 while a maximum is reached. */
function appendStatus(sentence, status, context) {
  return status.hasLimits ? `${sentence} ${explainStatus(status, { ...context, isSpoken: true })}.` : sentence;
}

export function describeTodayTotal(medication, context) {
  const status = getMedicationStatus(context.data, medication, context.now);
  const name = getDisplayName(medication);
  const sentence =
    status.todayTotals.length > 0
      ? `You’ve logged ${formatTotals(status.todayTotals)} of ${name} today.`
      : `You haven’t logged ${name} today.`;
  return appendStatus(sentence, status, context);
}

export function describeLastDose(medication, context) {
  const { data, now, locale } = context;
  const status = getMedicationStatus(data, medication, now);
  if (!status.lastDose) {
    return `You haven’t logged ${getDisplayName(medication)} yet.`;
  }
  const time = Date.parse(status.lastDose.takenAt);
  const ageMs = now - time;
  const age = ageMs >= MINUTE_MS && ageMs < 7 * DAY_MS ? `, ${formatSpokenDuration(ageMs)} ago` : '';
  const dose = describeDose(status.lastDose, medication);
  return appendStatus(`You last logged ${dose} at ${formatTimeWithDay(time, now, locale)}${age}.`, status, context);
}

export function describeMedicationList(medications) {
  return `You have ${formatCount(medications.length, 'medication')}: ${formatList(medications.map(getDisplayName))}.`;
}

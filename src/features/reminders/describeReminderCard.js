import { getDisplayName } from 'domain/records';
import { findMissingField, findNextOccurrenceTime, formatTimeOfDay } from 'domain/reminders/schedule';
import { describeRepetition, formatOccurrenceDay } from 'domain/reminders/scheduleText';

function describeStatus(reminder, { nextTime, isUnscheduled, now }) {
  if (findMissingField(reminder)) {
    return { label: 'Tap to finish setting it up', isWarning: true };
  }
  if (nextTime === null) {
    return { label: 'Its time has passed', isWarning: false };
  }
  if (!reminder.enabled) {
    return { label: 'Off', isWarning: false };
  }
  return isUnscheduled
    ? { label: 'Not scheduled', isWarning: true }
    : { label: `Next ${formatOccurrenceDay(nextTime, now)}`, isWarning: false };
}

/** Returns what the card of reminder shows and speaks. medication is null for a reminder without one. */
export function describeReminderCard(reminder, medication, { isUnscheduled, now, locale }) {
  const nextTime = findNextOccurrenceTime(reminder, now);
  const clockTime = formatTimeOfDay(reminder.time, locale);
  const name = medication ? getDisplayName(medication) : 'No medication';
  const status = describeStatus(reminder, { nextTime, isUnscheduled, now });
  const isOn = reminder.enabled && nextTime !== null;
  const isNameHidden = isOn && medication !== null && reminder.hideName;
  const spokenRepetition = describeRepetition(reminder, { locale, isSpoken: true });

  return {
    clockTime,
    summary: `${name} · ${describeRepetition(reminder, { locale })}`,
    status,
    isOn,
    isNameHidden,
    hasNextOccurrence: nextTime !== null,
    spokenSummary: [clockTime, name, spokenRepetition, status.label, isNameHidden && 'Name hidden']
      .filter(Boolean)
      .join('. '),
    switchLabel: `Reminder at ${clockTime}, ${name}`,
  };
}

import { MAX_AMOUNT } from 'domain/constants';
import { getDisplayName, listActiveMedications } from 'domain/records';
import { formatAmount, getPluralUnit } from 'domain/units';
import { describeDose, describeLastDose, describeMedicationList, describeTodayTotal } from 'domain/voice/answers';
import { matchMedications } from 'domain/voice/matchMedications';
import { MAX_COMMAND_LENGTH } from 'domain/voice/parseCommand';
import { isLikelyMisheard, parseSpokenAmount, resolveAmount } from 'domain/voice/spokenAmounts';

function createError(text) {
  return { type: 'error', text };
}

/** Returns the active medications that command can mean. Without medicationId or name, that is all of them. */
export function listCandidates(data, { medicationId, name }) {
  const medications = listActiveMedications(data.medications);
  if (medicationId) {
    return medications.filter(({ id }) => id === medicationId);
  }
  return name ? matchMedications(medications, name) : medications;
}

/** Returns why the user must confirm dose before it is saved, or null. */
function findConfirmationReason(command, spokenAmount, dose, medication) {
  if (dose.unit !== medication.unit) {
    const [usualUnits, spokenUnits] = [medication.unit, dose.unit].map(getPluralUnit);
    return `You track ${getDisplayName(medication)} in ${usualUnits}, so an amount in ${spokenUnits} won’t count towards a maximum or your stock.`;
  }
  if (command.isAmbiguous || isLikelyMisheard(spokenAmount, medication)) {
    return `Your usual dose is ${formatAmount(medication.defaultAmount, medication.unit)}.`;
  }
  return null;
}

function resolveLogCommand(command, medication, { locale }) {
  const amountText = command.amountText?.trim();
  const spokenAmount = amountText ? parseSpokenAmount(amountText, locale) : null;
  if (amountText && !spokenAmount) {
    return createError(`“${amountText}” isn’t an amount, so nothing was logged.`);
  }
  const dose = { medicationId: medication.id, ...resolveAmount(spokenAmount, medication) };
  if (dose.amount <= 0 || dose.amount > MAX_AMOUNT) {
    return createError(`The amount must be above 0 and at most ${MAX_AMOUNT}, so nothing was logged.`);
  }

  const reason = command.isConfirmed ? null : findConfirmationReason(command, spokenAmount, dose, medication);
  if (reason) {
    return {
      type: 'confirm',
      text: `${reason} Log ${describeDose(dose, medication)}?`,
      dose,
      medications: [medication],
    };
  }
  return { type: 'log', dose, medications: [medication] };
}

/**
 * Returns the response to a command from Siri, the command field or a deep link. It changes nothing.
 * context is { data, now, locale }. The response is one of:
 *   { type: 'answer', text, medications }
 *   { type: 'log', dose, medications }            The caller saves dose.
 *   { type: 'confirm', text, dose, medications }  The caller asks, and repeats command with isConfirmed.
 *   { type: 'choose', text, medications }         The caller asks, and repeats command with medicationId.
 *   { type: 'error', text }
 */
export function resolveCommand(command, context) {
  if (command.type === 'unknown') {
    return createError('Start with “Log”, “Today’s total of”, “When was my last” or “List my medications”.');
  }
  if ([command.name, command.amountText].some((text) => text?.length > MAX_COMMAND_LENGTH)) {
    return createError('That’s too long to be a medication or an amount.');
  }
  const medications = listCandidates(context.data, command);
  if (medications.length === 0 && command.medicationId) {
    return createError('That medication was archived or deleted, so nothing was done.');
  }
  if (medications.length === 0) {
    return createError(command.name ? `No medication named ${command.name}` : 'You have no medications yet.');
  }
  if (command.type === 'list') {
    return { type: 'answer', text: describeMedicationList(medications), medications };
  }
  if (medications.length > 1) {
    return { type: 'choose', text: 'Which medication?', medications };
  }
  if (command.type === 'log') {
    return resolveLogCommand(command, medications[0], context);
  }
  const describe = command.type === 'total' ? describeTodayTotal : describeLastDose;
  return { type: 'answer', text: describe(medications[0], context), medications };
}

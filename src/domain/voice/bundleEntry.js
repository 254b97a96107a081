// The entry of the voice bundle, which Siri's intents run in an empty JavaScript context: no module that it imports may
// use a host API or zod. modules/sincedose/README.md defines the request and the response.

import { createInboxEntry } from 'domain/companion/inboxEntries';
import { parseSnapshot, readSnapshotData } from 'domain/companion/readSnapshot';
import { checkDose, createCandidateDose } from 'domain/limits/checkDose';
import { listViolationSentences } from 'domain/limits/violationText';
import { getDisplayName } from 'domain/records';
import { toSpokenText } from 'domain/units';
import { describeDose } from 'domain/voice/answers';
import { listCandidates, resolveCommand } from 'domain/voice/resolveCommand';

function listEntities(medications) {
  return medications.map((medication) => ({ id: medication.id, name: getDisplayName(medication) }));
}

function createLogResponse({ dose, medications: [medication] }, entryId, context) {
  const entry = createInboxEntry(dose, { id: entryId, time: context.now, source: 'voice' });
  const savedDose = { ...createCandidateDose(medication, entry), id: entry.id };
  const violations = checkDose(context.data, savedDose, context.now);
  const warnings = listViolationSentences(violations, { ...context, isSpoken: true });
  return {
    type: 'log',
    text: toSpokenText([`Logged ${describeDose(dose, medication)}.`, ...warnings].join(' ')),
    entry,
  };
}

function createResponse({ command, now, entryId, inbox, snapshot: snapshotText }) {
  const snapshot = parseSnapshot(snapshotText);
  const data = snapshot && readSnapshotData(snapshot, inbox);
  if (command.type === 'find') {
    return { type: 'matches', medications: data ? listEntities(listCandidates(data, command)) : [] };
  }
  if (!data) {
    return { type: 'answer', text: 'Open Sincedose once, then ask again. Nothing was logged.' };
  }

  // App lock keeps names from someone who holds the unlocked phone, so Siri only logs a medication that is named to it.
  const { appLockEnabled, locale } = snapshot.voice;
  if (appLockEnabled && command.type !== 'log') {
    return { type: 'answer', text: 'App lock is on. Open Sincedose to see that.' };
  }

  const context = { data, now, locale };
  const response = resolveCommand(command, context);
  switch (response.type) {
    case 'log':
      return createLogResponse(response, entryId, context);
    case 'choose':
      return appLockEnabled
        ? { type: 'answer', text: 'Several medications match, so nothing was logged. Say the full name.' }
        : { type: 'choose', text: response.text, medications: listEntities(response.medications) };
    case 'confirm':
      return { type: 'confirm', text: toSpokenText(response.text) };
    default:
      return { type: 'answer', text: toSpokenText(response.text) };
  }
}

export function handleRequest(requestText) {
  return JSON.stringify(createResponse(JSON.parse(requestText)));
}

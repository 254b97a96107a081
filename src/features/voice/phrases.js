import { getDisplayName } from 'domain/records';
import { describeDose } from 'domain/voice/answers';

// In both functions, medication is undefined before the user has added one.

function getExampleName(medication) {
  return medication ? getDisplayName(medication) : '[medication]';
}

export function listExampleCommands(medication) {
  const name = getExampleName(medication);
  const dose = medication
    ? describeDose({ amount: medication.defaultAmount, unit: medication.unit }, medication)
    : `[amount] ${name}`;
  return [
    { icon: 'plus', text: `Log ${dose}`, description: 'The amount is optional' },
    { icon: 'calculator', text: `Today’s total of ${name}` },
    { icon: 'history', text: `When was my last ${name}?` },
    { icon: 'list-ul', text: 'List my medications' },
  ];
}

/** These must match the App Shortcuts that the iOS app registers. */
export function listSiriPhrases(medication) {
  const name = getExampleName(medication);
  return [
    `Log ${name}`,
    'Log an amount',
    `Today’s total of ${name}`,
    `When was my last ${name}`,
    'List my medications',
  ].map((phrase) => `“${phrase} in Sincedose”`);
}

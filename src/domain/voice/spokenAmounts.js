import { getPluralUnit, SPOKEN_UNITS, UNIT_GROUPS, UNITS } from 'domain/units';
import { parseSpokenNumber } from 'domain/voice/spokenNumbers';
import { roundAmount } from 'utils/numbers';

/** Not a unit of the app: it stands for whichever of PILL_UNITS the medication has. */
const PILL = 'pill';
const PILL_UNITS = UNIT_GROUPS.find(({ units }) => units.includes('tablet')).units;

const UNIT_SYNONYMS = [
  ...Object.entries(SPOKEN_UNITS),
  ['mL', 'milliliter'],
  ['mcg', 'µg'],
  ['mcg', 'μg'],
  ['tablet', 'tab'],
  ['teaspoon', 'tsp'],
  ['tablespoon', 'tbsp'],
  ['ampule', 'ampoule'],
  [PILL, PILL],
];

export const UNITS_BY_WORD = new Map([
  ...UNITS.flatMap((unit) => [unit, getPluralUnit(unit)].map((word) => [word.toLowerCase(), unit])),
  ...UNIT_SYNONYMS.flatMap(([unit, synonym]) => [synonym, `${synonym}s`].map((word) => [word, unit])),
]);

// The fraction can follow the unit, as in "a tablet and a half".
const AMOUNT_PATTERN = new RegExp(`^(.+?)(?: (${[...UNITS_BY_WORD.keys()].join('|')})( and a half)?)?$`);

/** Parses "two", "half a tablet" or "400mg". Returns { amount, unit }, where unit can be null, or null. */
export function parseSpokenAmount(text, locale) {
  const words = text
    .toLowerCase()
    .replace(/(\d)([a-zµμ])/g, '$1 $2')
    .replace(/([a-z])-/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\.$/, '');
  const [, numberText = '', unitWord, fractionText = ''] = words.match(AMOUNT_PATTERN) ?? [];
  const amount = roundAmount(parseSpokenNumber(numberText + fractionText, locale));
  return Number.isNaN(amount) ? null : { amount, unit: UNITS_BY_WORD.get(unitWord) ?? null };
}

/** Returns the { amount, unit } that spokenAmount means for medication. null and "a dose" mean the usual dose. */
export function resolveAmount(spokenAmount, medication) {
  if (!spokenAmount || (spokenAmount.amount === 1 && spokenAmount.unit === 'dose' && medication.unit !== 'dose')) {
    return { amount: medication.defaultAmount, unit: medication.unit };
  }
  const { amount, unit } = spokenAmount;
  if (unit === PILL) {
    return { amount, unit: PILL_UNITS.includes(medication.unit) ? medication.unit : 'tablet' };
  }
  return { amount, unit: unit ?? medication.unit };
}

/** Returns true if spokenAmount, which is in the unit of medication, is probably not what the user took. */
export function isLikelyMisheard(spokenAmount, medication) {
  const ratio = roundAmount(resolveAmount(spokenAmount, medication).amount / medication.defaultAmount);
  // A bare number for a medication that is measured, as in mg, is often a count of tablets or spoons.
  if (spokenAmount?.unit === null && medication.unit in SPOKEN_UNITS) {
    return ratio !== 1;
  }
  // The bounds exclude "fifteen" heard as "fifty" and the reverse, and allow half a tablet for a usual 2.
  return ratio > 3 || (ratio < 0.33 && ratio !== 0.25);
}

import difference from 'lodash/difference';

import { formatNumber, roundAmount } from 'utils/numbers';
import { isSingular } from 'utils/text';

const WEIGHT_GROUP = { title: 'Weight', units: ['mg', 'mcg', 'g'] };

export const UNIT_GROUPS = [
  { title: 'By mouth', units: ['tablet', 'capsule', 'caplet', 'softgel', 'lozenge', 'chewable', 'gummy', 'film'] },
  WEIGHT_GROUP,
  { title: 'Liquid', units: ['mL', 'drop', 'teaspoon', 'tablespoon'] },
  { title: 'Inhaled or sprayed', units: ['puff', 'spray', 'inhalation'] },
  { title: 'Applied', units: ['patch', 'application', 'suppository'] },
  { title: 'Injected', units: ['injection', 'vial', 'ampule'] },
  { title: 'Other', units: ['IU', 'unit', 'packet', 'piece', 'dose'] },
];

export const UNITS = UNIT_GROUPS.flatMap((group) => group.units);

/**
 * Returns the groups of the unit picker: likelyUnits, the weights, then the rest. The weights stay together, because
 * without mg their group would offer only units that differ from it by a factor of 1,000.
 */
export function listUnitGroups(likelyUnits) {
  const otherGroups = UNIT_GROUPS.filter((group) => group !== WEIGHT_GROUP);
  return [
    { title: 'Likely', units: difference(likelyUnits, WEIGHT_GROUP.units) },
    WEIGHT_GROUP,
    ...otherGroups.map((group) => ({ ...group, units: difference(group.units, likelyUnits) })),
  ].filter(({ units }) => units.length > 0);
}

const IRREGULAR_PLURALS = {
  gummy: 'gummies',
  patch: 'patches',
  suppository: 'suppositories',
  mg: 'mg',
  mcg: 'mcg',
  g: 'g',
  mL: 'mL',
  IU: 'IU',
};

export function getPluralUnit(unit) {
  return IRREGULAR_PLURALS[unit] ?? `${unit}s`;
}

export function getUnitLabel(unit, amount) {
  return isSingular(amount) ? unit : getPluralUnit(unit);
}

/** Returns "2 tablets", "0.5 tablet" or "400 mg". */
export function formatAmount(amount, unit) {
  return `${formatNumber(amount)} ${getUnitLabel(unit, amount)}`;
}

/** The full names of the abbreviated units. */
export const SPOKEN_UNITS = {
  mg: 'milligram',
  mcg: 'microgram',
  g: 'gram',
  mL: 'millilitre',
  IU: 'international unit',
};

/** Prepares text for a screen reader or a voice answer: "200 mg · Low" becomes "200 milligrams, Low". */
export function toSpokenText(text) {
  return text
    .replace(
      /(\d+(?:\.\d+)?) (mg|mcg|g|mL|IU)\b/g,
      (_, amount, unit) => `${amount} ${SPOKEN_UNITS[unit]}${Number(amount) === 1 ? '' : 's'}`,
    )
    .replaceAll(' · ', ', ');
}

/** Returns the increment of the amount stepper: a round number that divides usualAmount, such as 100 for 400. */
export function getAmountStep(usualAmount) {
  const dividesAmount = (step) => Number.isInteger(roundAmount(usualAmount / step));
  const largeStep = [100, 50, 25, 10, 5].find((step) => dividesAmount(step) && usualAmount >= 2 * step);
  return largeStep ?? [1, 0.5, 0.25].find(dividesAmount) ?? 0.1;
}

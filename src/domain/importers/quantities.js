// A quantity is an amount as the other app held it: { amount, unit, originalUnit, text, hasUnreadText }.
// amount is null if it could not be read.
// originalUnit is null unless unit is a substitute. It is then the name that this app lacks, or '' if none was given.
// text is the original wording, and hasUnreadText is true if it says more than amount and unit do.

import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';

import { amountSchema } from 'domain/schemas';

/** Stands in for an amount that cannot be read. The time of such a dose still matters for spacing. */
export const ONE_DOSE = { amount: 1, unit: 'dose', originalUnit: null };

/** Returns { unit, originalUnit } for the other app's unitName. knownUnit is this app's name for it, if it has one. */
export function createUnitFields(knownUnit, unitName) {
  return knownUnit ? { unit: knownUnit, originalUnit: null } : { unit: 'unit', originalUnit: unitName };
}

/** Memoized, because a long history repeats a few amounts. */
const isValidAmount = memoize((amount) => amountSchema.safeParse(amount).success);

export function isValidQuantity({ amount }) {
  return isValidAmount(amount);
}

/** Returns the most frequent valid quantity, or null. A unit other than null restricts it to that unit. */
export function findMostFrequentQuantity(quantities, unit) {
  const candidates = quantities.filter((quantity) => isValidQuantity(quantity) && (!unit || quantity.unit === unit));
  const groups = groupBy(candidates, (quantity) => `${quantity.amount} ${quantity.unit}`);
  return maxBy(Object.values(groups), (group) => group.length)?.[0] ?? null;
}

// Schemas of the numbers that a form requires because of the units that were chosen.

import * as z from 'zod';

import { positiveQuantitySchema } from 'domain/schemas';
import { formatAmount, getPluralUnit } from 'domain/units';

export function createAmountPerUnitSchema(medicationUnit, groupUnit) {
  return z.number(`Enter the ${getPluralUnit(groupUnit)} in one ${medicationUnit}.`).pipe(positiveQuantitySchema);
}

/** Returns schema, made required if record holds field in a unit other than unit, so that no limit is dropped. */
export function requireAfterUnitChange(schema, record, field, unit) {
  if (!record?.unit || record.unit === unit || record[field] === null) {
    return schema;
  }
  return z.number(`Was ${formatAmount(record[field], record.unit)}. Enter it in ${getPluralUnit(unit)}.`).pipe(schema);
}

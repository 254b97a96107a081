import { createUnitFields } from 'domain/importers/quantities';
import { UNITS } from 'domain/units';

const UNITS_BY_NAME = new Map([
  ...UNITS.map((unit) => [unit, unit]),
  ['milligram', 'mg'],
  ['gram', 'g'],
  ['microgram', 'mcg'],
  ['milliliter', 'mL'],
  ['sachet', 'packet'],
]);

export function readUnit(unitName) {
  return createUnitFields(UNITS_BY_NAME.get(unitName), unitName);
}

export function readQuantity(amount, unitName) {
  return { amount, ...readUnit(unitName), text: amount === null ? '' : `${amount} ${unitName}`.trim() };
}

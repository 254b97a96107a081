import * as z from 'zod';

import { createNumberFieldSchema, createOptionalTextFieldSchema } from 'domain/formFields';
import { createAmountPerUnitSchema, exceedsSharedMaximum, findGroupMember } from 'domain/limitGroups/members';
import { LIMIT_NAMES } from 'domain/limits/violationText';
import { medicationSchema } from 'domain/schemas';
import { getPluralUnit } from 'domain/units';
import {
  isUnitChanged,
  listGroupsToRecount,
  NUMBER_FIELDS,
  OPTIONAL_TEXT_FIELDS,
  UNIT_FIELDS,
} from 'features/medicationForm/medicationFormValues';

const { shape } = medicationSchema;

/** A number that was set in the old unit is required in the new one, so that a change of unit drops no limit. */
function getNumberSchema(name, values, storedMedication) {
  const isRequired =
    isUnitChanged(values, storedMedication) && UNIT_FIELDS.includes(name) && storedMedication[name] !== null;
  return isRequired ? z.number(`Enter this again in ${getPluralUnit(values.unit)}.`).pipe(shape[name]) : shape[name];
}

/** Returns the name of a maximum that the default amount exceeds, or null. */
function findExceededMaximum(fields, { storedMedication, groups }) {
  const ownType = ['maxDoseAmount', 'dailyMax'].find((type) => fields.defaultAmount > (fields[type] ?? Infinity));
  if (ownType) {
    return LIMIT_NAMES[ownType];
  }
  const exceededGroup = groups.find((group) => {
    const { amountPerUnit } = findGroupMember(group, storedMedication.id);
    const keptAmount = isUnitChanged(fields, storedMedication) ? null : amountPerUnit;
    return exceedsSharedMaximum(fields, fields.amountsPerUnit[group.id] ?? keptAmount, group);
  });
  return exceededGroup ? `${exceededGroup.name} ${LIMIT_NAMES.dailyMax}` : null;
}

/** groups are the limit groups of storedMedication. */
export function createMedicationFormSchema(values, { storedMedication, groups, locale }) {
  const textEntries = OPTIONAL_TEXT_FIELDS.map((name) => [name, createOptionalTextFieldSchema(shape[name])]);
  const numberEntries = NUMBER_FIELDS.map((name) => [
    name,
    createNumberFieldSchema(getNumberSchema(name, values, storedMedication), locale),
  ]);
  const amountEntries = listGroupsToRecount(values, storedMedication, groups).map((group) => [
    group.id,
    createNumberFieldSchema(createAmountPerUnitSchema(values.unit, group.unit), locale).prefault(''),
  ]);

  return medicationSchema
    .pick({ clinicalName: true, unit: true, colorHex: true, symbol: true })
    .extend(Object.fromEntries([...textEntries, ...numberEntries]))
    .extend({ amountsPerUnit: z.object(Object.fromEntries(amountEntries)) })
    .transform((fields, context) => {
      const maximumName = findExceededMaximum(fields, { storedMedication, groups });
      if (maximumName) {
        context.addIssue({ code: 'custom', path: ['defaultAmount'], message: `This is above your ${maximumName}.` });
      }
      return fields;
    });
}

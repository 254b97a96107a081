import * as z from 'zod';

import { createNumberFieldSchema, createOptionalTextFieldSchema } from 'domain/formFields';
import { exceedsSharedMaximum, resolveAmountPerUnit } from 'domain/limitGroups/members';
import { LIMIT_NAMES } from 'domain/limits/violationText';
import { medicationSchema } from 'domain/schemas';
import { createAmountPerUnitSchema, requireAfterUnitChange } from 'domain/unitFieldSchemas';
import {
  listGroupsToRecount,
  NUMBER_FIELDS,
  OPTIONAL_TEXT_FIELDS,
  UNIT_FIELDS,
} from 'features/medicationForm/medicationFormValues';

const { shape } = medicationSchema;

function getNumberSchema(name, unit, storedMedication) {
  return UNIT_FIELDS.includes(name) ? requireAfterUnitChange(shape[name], storedMedication, name, unit) : shape[name];
}

/** Returns the name of a maximum that the default amount exceeds, or null. */
function findExceededMaximum(fields, { storedMedication, groups }) {
  const ownType = ['maxDoseAmount', 'dailyMax'].find((type) => fields.defaultAmount > (fields[type] ?? Infinity));
  if (ownType) {
    return LIMIT_NAMES[ownType];
  }
  const change = { previous: storedMedication, medication: fields, amountsPerUnit: fields.amountsPerUnit };
  const exceededGroup = groups.find((group) =>
    exceedsSharedMaximum(fields, resolveAmountPerUnit(group, change), group),
  );
  return exceededGroup ? `${exceededGroup.name} ${LIMIT_NAMES.dailyMax}` : null;
}

/** groups are the limit groups of storedMedication. */
export function createMedicationFormSchema(values, { storedMedication, groups, locale }) {
  const textEntries = OPTIONAL_TEXT_FIELDS.map((name) => [name, createOptionalTextFieldSchema(shape[name])]);
  const numberEntries = NUMBER_FIELDS.map((name) => [
    name,
    createNumberFieldSchema(getNumberSchema(name, values.unit, storedMedication), locale),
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

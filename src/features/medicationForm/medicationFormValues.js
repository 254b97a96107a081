// storedMedication is the medication as it was when the form opened, or null for a new one.

import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { classifyDosageForm } from 'domain/drugs/dosageForms';
import { pickChangedFields } from 'domain/formFields';
import { isSameStrength } from 'domain/productReplacement';
import { formatNumberInput } from 'utils/numberInput';

/** The numbers that are measured in the medication's unit. */
export const UNIT_FIELDS = ['defaultAmount', 'dailyMax', 'maxDoseAmount', 'stock', 'refillThreshold'];
export const NUMBER_FIELDS = [...UNIT_FIELDS, 'minIntervalHours', 'maxDosesPer24Hours', 'maxDaysPer30Days'];
export const OPTIONAL_TEXT_FIELDS = ['conceptId', 'nickname', 'strength', 'form', 'notes'];

/** Returns the form values for the fields of a medication. An absent field is blank. */
export function toFormValues(fields, locale) {
  return {
    ...Object.fromEntries(['clinicalName', ...OPTIONAL_TEXT_FIELDS].map((name) => [name, fields[name] ?? ''])),
    ...Object.fromEntries(NUMBER_FIELDS.map((name) => [name, formatNumberInput(fields[name] ?? null, locale)])),
    ...pick(fields, ['unit', 'colorHex', 'symbol']),
    /** Text by group id, for the groups of listGroupsToRecount. */
    amountsPerUnit: {},
  };
}

/** Returns the fields that a new medication starts with. They never include a dose or a limit. */
export function createNewMedicationFields(productFields, colorHex) {
  const { units, symbol } = classifyDosageForm(productFields?.form);
  return { ...productFields, unit: units[0], symbol, colorHex };
}

export function isUnitChanged(values, storedMedication) {
  return storedMedication !== null && values.unit !== storedMedication.unit;
}

/** Returns true if values state another strength, in its field or in the name, or another RxNorm product. */
export function isProductChanged(values, storedMedication) {
  if (storedMedication === null) {
    return false;
  }
  const { clinicalName, strength, conceptId } = storedMedication;
  const hasOtherNumbers = !isEqual(values.clinicalName.match(/\d+/g), clinicalName.match(/\d+/g));
  const isOtherConcept = Boolean(conceptId && values.conceptId) && values.conceptId !== conceptId;
  return !isSameStrength(values.strength, strength) || hasOtherNumbers || isOtherConcept;
}

/** Returns the groups, among those of the medication, whose amountPerUnit the user has to enter again. */
export function listGroupsToRecount(values, storedMedication, groups) {
  const needsRecount = isUnitChanged(values, storedMedication) || isProductChanged(values, storedMedication);
  return needsRecount ? groups.filter((group) => group.unit !== null && group.unit !== values.unit) : [];
}

/** Returns the values to set when a stored medication's unit changes: blanks, or the stored numbers for its own unit. */
export function getUnitFieldValues(unit, initialValues) {
  return mapValues(pick(initialValues, UNIT_FIELDS), (text) => (unit === initialValues.unit ? text : ''));
}

/** Returns the changes to submit. After a change of unit, a number that was entered again is a change even if equal. */
export function toChanges({ amountsPerUnit, ...fields }, storedMedication) {
  return {
    ...pickChangedFields(fields, storedMedication),
    ...(isUnitChanged(fields, storedMedication) && pick(fields, UNIT_FIELDS)),
    amountsPerUnit,
  };
}

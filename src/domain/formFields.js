// Adapts the field schemas of domain/schemas to the text that a form holds.

import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import * as z from 'zod';

import { parseNumberInput } from 'utils/numberInput';

/** Returns a schema that parses typed text as a number, or blank text as null, and validates it with valueSchema. */
export function createNumberFieldSchema(valueSchema, locale) {
  return z
    .string()
    .transform((text, context) => {
      const { value, error } = parseNumberInput(text, locale);
      if (error) {
        context.addIssue({ code: 'custom', message: error });
        return z.NEVER;
      }
      return value;
    })
    .pipe(valueSchema);
}

/** Returns a schema that converts blank text to null and validates the result with valueSchema. */
export function createOptionalTextFieldSchema(valueSchema) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(valueSchema);
}

/** Returns the fields of values that differ from initialValues, the record as it was when the form opened. */
export function pickChangedFields(values, initialValues) {
  return pickBy(values, (value, field) => !isEqual(value, initialValues[field]));
}

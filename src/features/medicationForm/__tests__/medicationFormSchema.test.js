import * as fc from 'fast-check';

import { MIN_AMOUNT } from 'domain/constants';
import { createMedicationFormSchema } from 'features/medicationForm/medicationFormSchema';
import { toChanges, toFormValues } from 'features/medicationForm/medicationFormValues';
import { buildMedication, GERMAN_LOCALE, US_LOCALE } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';

/** Returns { changes, errors } for a save of the form of storedMedication with editedValues. */
function submitEdit(storedMedication, editedValues, { groups = [], locale = US_LOCALE } = {}) {
  const values = { ...toFormValues(storedMedication, locale), ...editedValues };
  const { data, error } = createMedicationFormSchema(values, { storedMedication, groups, locale }).safeParse(values);
  return {
    changes: data && toChanges(data, storedMedication),
    errors: Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message])),
  };
}

it('submits no change for any stored number that was not edited', () => {
  const amountArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 72_000 }).map((thousandths) => thousandths / 1000),
    fc.double({ min: MIN_AMOUNT, max: 72, noNaN: true }),
  );

  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom(US_LOCALE, GERMAN_LOCALE), (amount, locale) => {
      const fields = { defaultAmount: amount, dailyMax: amount, minIntervalHours: amount, stock: amount };

      expect(submitEdit(buildMedication(fields), {}, { locale }).changes).toEqual({ amountsPerUnit: {} });
    }),
  );
});

it('reads a blank limit or stock as unset', () => {
  const { changes } = submitEdit(buildMedication({ dailyMax: 6, stock: 20 }), { dailyMax: ' ', stock: '' });

  expect(changes).toMatchObject({ dailyMax: null, stock: null });
});

it.each([
  ['clinicalName', ' ', 'Enter the medication’s name.'],
  ['nickname', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['defaultAmount', '', 'Enter an amount.'],
  ['minIntervalHours', '73', 'Enter 0 to 72 hours.'],
  ['dailyMax', '0', 'Enter a number above 0.'],
  ['maxDaysPer30Days', '31', 'Enter a whole number from 1 to 30.'],
])('rejects %s "%s"', (name, text, expectedMessage) => {
  expect(submitEdit(buildMedication(), { [name]: text }).errors).toEqual({ [name]: expectedMessage });
});

it.each([
  ['dailyMax', 'This is above your daily maximum.'],
  ['maxDoseAmount', 'This is above your most per dose.'],
])('rejects a default amount above %s', (name, expectedMessage) => {
  expect(submitEdit(buildMedication(), { [name]: '1' }).errors).toEqual({ defaultAmount: expectedMessage });
});

it('rejects a default amount above a shared maximum', () => {
  const { extra, group } = buildSharedLimit();

  expect(submitEdit(extra, { defaultAmount: '7' }, { groups: [group] }).errors).toEqual({
    defaultAmount: 'This is above your Acetaminophen daily maximum.',
  });
});

it('requires each number that was set, and each amount per unit, after a change of unit', () => {
  const { extra, group } = buildSharedLimit({ dailyMax: 6 });

  expect(submitEdit(extra, { unit: 'mL', defaultAmount: '', dailyMax: '' }, { groups: [group] }).errors).toEqual({
    defaultAmount: 'Was 2 tablets. Enter it in mL.',
    dailyMax: 'Was 6 tablets. Enter it in mL.',
    amountsPerUnit: 'Enter the mg in one mL.',
  });
});

it('submits an equal stock that was entered again in a new unit', () => {
  expect(submitEdit(buildMedication({ stock: 20 }), { unit: 'capsule' }).changes).toMatchObject({ stock: 20 });
});

it.each([
  ['325 mg', { amountsPerUnit: 'Enter the mg in one tablet.' }],
  ['500MG', {}],
])('for the strength "500 mg" of a member edited to "%s" has the errors %j', (strength, expectedErrors) => {
  const { extra, group } = buildSharedLimit();

  expect(submitEdit(extra, { strength }, { groups: [group] }).errors).toEqual(expectedErrors);
});

it.each([{ strength: '650 mg' }, { clinicalName: 'acetaminophen 650 MG Oral Tablet' }])(
  'requires the amount per unit after the edit %j of a member without a strength',
  (editedValues) => {
    const { extra, group } = buildSharedLimit({ strength: null });

    expect(submitEdit(extra, editedValues, { groups: [group] }).errors).toHaveProperty('amountsPerUnit');
  },
);

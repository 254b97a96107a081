import * as fc from 'fast-check';

import { readQuantity } from 'domain/importers/medTimer/readQuantity';
import { formatAmount, UNITS } from 'domain/units';

it.each([
  ['2', 2, 'tablet'],
  ['0,5', 0.5, 'tablet'],
  ['.5', 0.5, 'tablet'],
  ['1/2', 0.5, 'tablet'],
  ['1 1/2 Tabs.', 1.5, 'tablet'],
  ['1½ Tabletten', 1.5, 'tablet'],
  ['٢', 2, 'tablet'],
  ['0,125 mg', 0.125, 'mg'],
  ['400MG', 400, 'mg'],
  ['1\u202F000 mg', 1000, 'mg'],
  ['1.000,5 mg', 1000.5, 'mg'],
  ['50 µg', 50, 'mcg'],
  ['7.5 ml', 7.5, 'mL'],
  ['800 I.E.', 800, 'IU'],
  ['2 gélules', 2, 'capsule'],
])('reads all of "%s" as %d %s', (text, amount, unit) => {
  expect(readQuantity(text, 'tablets')).toMatchObject({ amount, unit, hasUnreadText: false });
});

it.each([
  ['1 capsule (25 mg)', 1, 'capsule'],
  ['2 (500 mg)', 2, 'tablet'],
  ['2 puffs before sport', 2, 'puff'],
  ['about 20 drops', 20, 'drop'],
])('reads part of "%s" as %d %s', (text, amount, unit) => {
  expect(readQuantity(text, 'tablets')).toMatchObject({ amount, unit, hasUnreadText: true });
});

it.each(['', '?', 'a little', '1,000 mg', '1.000', '1-2 tablets', '1 or 2', '1-0-1', '2 x 500 mg', '8/500 mg', '-1'])(
  'reads no amount from "%s"',
  (text) => {
    expect(readQuantity(text, 'tablets').amount).toBeNull();
  },
);

it('does not give the default unit to an amount in an unknown unit', () => {
  expect(readQuantity('2 scoops', 'mg')).toMatchObject({ amount: 2, unit: 'unit', originalUnit: 'scoops' });
});

it('reads back every unit with two decimals under either decimal separator', () => {
  const amounts = fc.integer({ min: 1, max: 1_000_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(amounts, fc.constantFrom(...UNITS), fc.constantFrom('.', ','), (amount, unit, separator) => {
      expect(readQuantity(formatAmount(amount, unit).replace('.', separator), '')).toMatchObject({ amount, unit });
    }),
  );
});

import { formatAmount, toSpokenText, UNITS } from 'domain/units';
import { parseSpokenAmount } from 'domain/voice/spokenAmounts';
import { GERMAN_LOCALE, US_LOCALE } from 'test/builders';

it.each([
  ['2', 2, null],
  ['Two.', 2, null],
  ['half', 0.5, null],
  ['half a tablet', 0.5, 'tablet'],
  ['a quarter of a tablet', 0.25, 'tablet'],
  ['three quarters', 0.75, null],
  ['one and a half tablets', 1.5, 'tablet'],
  ['a tablet and a half', 1.5, 'tablet'],
  ['1½ tsp', 1.5, 'teaspoon'],
  ['1 1/2', 1.5, null],
  ['two point five milliliters', 2.5, 'mL'],
  ['point two five', 0.25, null],
  ['twenty-five micrograms', 25, 'mcg'],
  ['400mg', 400, 'mg'],
  ['two hundred and fifty milligrams', 250, 'mg'],
  ['a thousand international units', 1000, 'IU'],
  ['1,000 mg', 1000, 'mg'],
])('parses "%s"', (text, amount, unit) => {
  expect(parseSpokenAmount(text, US_LOCALE)).toEqual({ amount, unit });
});

it.each(['', 'lots', 'tablets', 'two fifty', '2 3', '11/2', 'constructor', 'two buckets'])('rejects "%s"', (text) => {
  expect(parseSpokenAmount(text, US_LOCALE)).toBeNull();
});

it('reads the separators of the region', () => {
  expect(['1.000', '1,5'].map((text) => parseSpokenAmount(text, GERMAN_LOCALE).amount)).toEqual([1000, 1.5]);
});

it('parses every unit as an answer speaks it', () => {
  const units = UNITS.map((unit) => parseSpokenAmount(toSpokenText(formatAmount(2, unit)), US_LOCALE).unit);

  expect(units).toEqual(UNITS);
});

import * as fc from 'fast-check';

import { GERMAN_LOCALE, US_LOCALE } from 'test/builders';
import { formatNumberInput, parseNumberInput } from 'utils/numberInput';

describe.each([US_LOCALE, GERMAN_LOCALE])('with the decimal separator $decimalSeparator', (locale) => {
  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    [' 5. ', 5],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['２．５', 2.5],
    ['٢٫٥', 2.5],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseNumberInput(text, locale)).toEqual({ value });
  });

  it('parses blank text as unset', () => {
    expect(parseNumberInput('  ', locale)).toEqual({ value: null });
  });

  it.each(['two', '2 mg', '1e3', '0x10', '1/0', '1..5', '1 2', '11/2'])('rejects "%s"', (text) => {
    expect(parseNumberInput(text, locale)).toEqual({ error: expect.any(String) });
  });

  it('parses each formatted number back to itself', () => {
    const numberArbitrary = fc.tuple(fc.nat(1e9), fc.nat(6)).map(([digits, exponent]) => digits / 10 ** exponent);
    fc.assert(
      fc.property(numberArbitrary, (value) => {
        expect(parseNumberInput(formatNumberInput(value, locale), locale)).toEqual({ value });
      }),
      { examples: [[1.125]] },
    );
  });

  it('never returns NaN', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0129.,/ -½’') }), (text) => {
        expect(parseNumberInput(text, locale).value).not.toBeNaN();
      }),
      { numRuns: 1000 },
    );
  });
});

it.each([
  ['1,000', US_LOCALE, '1000 or 1.'],
  ['1.250', GERMAN_LOCALE, '1250 or 1,25.'],
])('names both readings of "%s", which could hold a thousands separator', (text, locale, readings) => {
  expect(parseNumberInput(text, locale).error).toContain(readings);
});

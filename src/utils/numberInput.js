import { formatNumber, roundAmount } from 'utils/numbers';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d*)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Converts fraction characters, and the digits of full-width, Arabic and Persian keypads, to ASCII. */
function normalizeNumberText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('\u066B', '.')
    .replace('\u2044', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses a typed number. Returns { value }, where value is null for blank text, or { error } for the user. */
export function parseNumberInput(input, locale) {
  const text = normalizeNumberText(input);
  if (text === '') {
    return { value: null };
  }

  if (DECIMAL_PATTERN.test(text)) {
    const value = Number(text.replace(',', '.'));
    const separator = text.match(SINGLE_GROUP_PATTERN)?.[1];
    if (separator && separator !== locale.decimalSeparator) {
      const readings = [text.replace(separator, ''), formatNumberInput(value, locale)];
      return { error: `“${text}” could mean ${readings.join(' or ')}. Type the one you mean.` };
    }
    return { value };
  }

  const fraction = text.match(FRACTION_PATTERN);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    const value = roundAmount(Number(whole) + numerator / denominator);
    // "11/2" is more often "1 1/2" without its space than 5.5.
    return Number(numerator) < Number(denominator)
      ? { value }
      : { error: `“${text}” would be ${formatNumber(value)}. Type it as a decimal, or like 1 1/2.` };
  }

  const grouped = text.match(GROUPED_PATTERN);
  if (grouped) {
    const [, integerPart, , decimalPart = 0] = grouped;
    return { value: Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`) };
  }

  return { error: 'Enter a number, without its unit.' };
}

/** Returns the field text that parseNumberInput reads back as value. */
export function formatNumberInput(value, locale) {
  return value === null ? '' : String(value).replace('.', locale.decimalSeparator);
}

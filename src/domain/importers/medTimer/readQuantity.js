import { findUnit } from 'domain/importers/medTimer/unitNames';
import { createUnitFields } from 'domain/importers/quantities';
import { parseNumberInput } from 'utils/numberInput';

const MAX_TEXT_LENGTH = 200;
const DIGIT = '\\d¼-¾⅐-⅞\\u0660-\\u0669\\u06F0-\\u06F9\\uFF10-\\uFF19';
/** Captures the text before the first number, the number, the words up to a bracket or another number, and the rest. */
const AMOUNT_PATTERN = new RegExp(
  `^([^${DIGIT}]*?)((?:\\B[.,])?[${DIGIT}](?:[${DIGIT}.,'’/\\u066B ]*[${DIGIT}])?)([^${DIGIT}(]*)(.*)$`,
);
/** Between two numbers, these make a range, a product or a schedule: "1-2", "2 x 500 mg", "1-0-1". */
const OPERATOR_PATTERN = /^([-–—~+*x×:]|to|or|and|bis|oder|à|ou)$/i;
/** "8/500" is the strength of a combination, not a fraction. */
const COMBINATION_PATTERN = /\/ ?\d{2}/;

export function readUnit(unitName) {
  return createUnitFields(findUnit(unitName), unitName);
}

/** The file does not name its locale, so a number that depends on it, such as "1,000", reads as null. */
function readNumber(numberText) {
  const readings = ['.', ','].map((decimalSeparator) => parseNumberInput(numberText, { decimalSeparator }));
  return readings.some(({ error }) => error) ? null : readings[0].value;
}

/** Reads the first number of a free-text amount and the unit after it. A bare number is in defaultUnitName. */
export function readQuantity(text, defaultUnitName) {
  const match = text.length <= MAX_TEXT_LENGTH && text.replace(/\s+/g, ' ').match(AMOUNT_PATTERN);
  if (!match) {
    return { amount: null, text };
  }
  const [prefix, numberText, words, suffix] = match.slice(1).map((part) => part.trim());
  if (prefix === '-' || COMBINATION_PATTERN.test(numberText) || (suffix && OPERATOR_PATTERN.test(words))) {
    return { amount: null, text };
  }

  const [firstWord] = words.split(/[ ,;]/);
  const unitName = findUnit(firstWord) ? firstWord : words;
  return {
    amount: readNumber(numberText),
    ...readUnit(unitName || defaultUnitName),
    text,
    hasUnreadText: Boolean(prefix || suffix) || unitName !== words,
  };
}

import { parseNumberInput } from 'utils/numberInput';

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

export const NUMBERS_BY_WORD = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, 20 + 10 * index]),
]);

function parseDecimalDigits(text) {
  const digits = text.split(' ').map((word) => NUMBERS_BY_WORD.get(word) ?? word);
  return digits.every((digit) => /^\d$/.test(digit)) ? Number(`0.${digits.join('')}`) : NaN;
}

/** [pattern, getValue(...groups)]. The first pattern that matches decides. */
const NUMBER_FORMS = [
  [/^\d+$/, (digits) => Number(digits)],
  [/^an?$/, () => 1],
  [/^(?:(?:a|one) )?half(?: of)?(?: an?)?$/, () => 0.5],
  [/^(?:(a|one|three) )?quarters?(?: of)?(?: an?)?$/, (_, count = 'one') => parseNumberWords(count) / 4],
  [/^(.+) and (.*(?:half|quarter).*)$/, (_, whole, fraction) => parseNumberWords(whole) + parseNumberWords(fraction)],
  [/^(?:(.+) )?point (.+)$/, (_, whole = 'zero', digits) => parseNumberWords(whole) + parseDecimalDigits(digits)],
  [
    /^(.+) thousand(?: and)?(?: (.+))?$/,
    (_, count, rest = 'zero') => 1000 * parseNumberWords(count) + parseNumberWords(rest),
  ],
  [
    /^(.+) hundred(?: and)?(?: (.+))?$/,
    (_, count, rest = 'zero') => 100 * parseNumberWords(count) + parseNumberWords(rest),
  ],
  [
    new RegExp(`^(${TENS.join('|')}) (${SMALL_NUMBERS.slice(1, 10).join('|')})$`),
    (_, tens, ones) => parseNumberWords(tens) + parseNumberWords(ones),
  ],
];

function parseNumberWords(text) {
  const [pattern, getValue] = NUMBER_FORMS.find(([candidate]) => candidate.test(text)) ?? [];
  return pattern ? getValue(...text.match(pattern)) : (NUMBERS_BY_WORD.get(text) ?? NaN);
}

/** Returns the value of lower-case text such as "2", "1 1/2", "half" or "two hundred and fifty", or NaN. */
export function parseSpokenNumber(text, locale) {
  // Dictation writes "a thousand" with the region's separator, and the speaker cannot write it another way.
  const groupPattern = locale.decimalSeparator === '.' ? /^([1-9]\d?),(\d{3})$/ : /^([1-9]\d?)\.(\d{3})$/;
  return parseNumberInput(text.replace(groupPattern, '$1$2'), locale).value ?? parseNumberWords(text);
}

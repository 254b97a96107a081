import { UNITS_BY_WORD } from 'domain/voice/spokenAmounts';
import { NUMBERS_BY_WORD } from 'domain/voice/spokenNumbers';
import { normalizeText } from 'utils/text';

const IGNORED_WORDS = ['my', 'the', 'of', 'for', 'and', 'some'];
const WORD_PATTERN = /\d+(?:\.\d+)?|[^\d\s.,:;!?"“”()[\]/+&%–—-]+/g;

/** Returns the words of text without case, accents, punctuation or filler, and with numbers and units in one form. */
function listWords(text) {
  const words = normalizeText(text).replaceAll("'", '').match(WORD_PATTERN) ?? [];
  return words
    .filter((word) => !IGNORED_WORDS.includes(word))
    .map((word) => String(NUMBERS_BY_WORD.get(word) ?? UNITS_BY_WORD.get(word) ?? word).toLowerCase());
}

/** Returns the words of the nickname and the words of the clinical name. */
function listNames(medication) {
  return [medication.nickname ?? '', medication.clinicalName].map(listWords);
}

/** Returns true for a word that many clinical names hold, such as "200", "mg" or "tablet". */
function isGenericWord(word) {
  return /^\d/.test(word) || UNITS_BY_WORD.has(word) || word === 'oral';
}

function hasAllWords(medication, words) {
  const [nicknameWords, clinicalWords] = listNames(medication);
  const nameWords = words.every(isGenericWord) ? nicknameWords : [...nicknameWords, ...clinicalWords];
  return words.every((word) => nameWords.some((nameWord) => word === nameWord || word === `${nameWord}s`));
}

/** Returns true if spokenName is a whole name of medication. Spaces do not count, since dictation moves them. */
export function hasExactName(medication, spokenName) {
  const text = listWords(spokenName).join('');
  return text !== '' && listNames(medication).some((nameWords) => nameWords.join('') === text);
}

export function hasNameStartingWith(medication, spokenName) {
  const words = listWords(spokenName);
  return listNames(medication).some((nameWords) => words.every((word, index) => word === nameWords[index]));
}

/**
 * Returns the medications whose nickname or clinical name is spokenName or, if there are none, holds all its words.
 * There is no approximate match, because different drugs often have similar names.
 */
export function matchMedications(medications, spokenName) {
  const exactMatches = medications.filter((medication) => hasExactName(medication, spokenName));
  const words = listWords(spokenName);
  if (exactMatches.length > 0 || words.every((word) => /^\d/.test(word))) {
    return exactMatches;
  }
  return medications.filter((medication) => hasAllWords(medication, words));
}

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { memoizeByReference } from 'utils/memoize';
import { normalizeText } from 'utils/text';

const MAX_COMPLETION_COUNT = 12;

/** RxNorm's display names are in mixed case, such as "metFORMIN". */
const listLowerCaseNames = memoizeByReference((displayNames) => displayNames.map((name) => name.toLowerCase()));

/**
 * Returns the display names that start with query, in lower case, with combinations last.
 * If there are none, it returns the names that query starts with, so that "ibuprofen 200mg" finds ibuprofen.
 */
export function listCompletions(displayNames, query) {
  const text = normalizeText(query);
  const names = listLowerCaseNames(displayNames);
  const longerNames = names.filter((name) => name.startsWith(text));
  if (longerNames.length > 0) {
    return sortBy(uniq(longerNames), [(name) => name.includes(' / '), (name) => name]).slice(0, MAX_COMPLETION_COUNT);
  }
  const leadingNames = names.filter((name) => text.startsWith(name) && /[^a-z]/.test(text[name.length]));
  return sortBy(uniq(leadingNames), (name) => -name.length);
}

import deburr from 'lodash/deburr';

import { formatNumber } from 'utils/numbers';

/** Returns "1 dose" or "3 doses". A fraction below 1 takes the singular: "0.5 tablet". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${isSingular(count) ? singular : plural}`;
}

export function isSingular(count) {
  return count > 0 && count <= 1;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns text in a form for comparison that ignores case, accents, apostrophe style and repeated whitespace. */
export function normalizeText(text) {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

import { parseCommand } from 'domain/voice/parseCommand';

const LINK_PATTERN = /^sincedose:\/{2,3}(log|total|last|list|voice)\/?(?:\?([^#]*))?(?:#.*)?$/i;
/** Far above the length of a valid link, even if every character is percent-encoded. */
const MAX_URL_LENGTH = 8192;

/** Returns the command of a link such as sincedose://log?medication=ibuprofen&amount=2, or null for any other URL. */
export function parseDeepLink(url, medications, locale) {
  const match = url.length <= MAX_URL_LENGTH && url.match(LINK_PATTERN);
  if (!match) {
    return null;
  }
  const [, host, query = ''] = match;
  const type = host.toLowerCase();
  const getParameter = (name) => new URLSearchParams(query).get(name)?.trim() ?? '';
  if (type === 'voice') {
    return parseCommand(getParameter('command'), medications, locale);
  }
  return { type, name: getParameter('medication'), amountText: getParameter('amount') };
}

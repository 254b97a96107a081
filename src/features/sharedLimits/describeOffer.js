import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';

import { MAX_NICKNAME_LENGTH } from 'domain/constants';
import { getDisplayName } from 'domain/records';
import { formatList } from 'utils/text';

export const NAME_MATCH_CAVEAT =
  'Sincedose only compares names, so it can miss a shared ingredient. Check each label, or ask a pharmacist.';

/** Returns the text of an offer, and the params of the SharedLimitForm that accepts it. */
export function describeOffer({ ingredient, medications, group }) {
  const quantifier = medications.length === 2 ? 'both' : 'all';
  return {
    message: `${formatList(medications.map(getDisplayName))} ${quantifier} list ${ingredient}.`,
    actionLabel: group ? `Add to ${group.name}` : `Set a limit for ${ingredient}`,
    formParams: {
      groupId: group?.id,
      name: truncate(upperFirst(ingredient), { length: MAX_NICKNAME_LENGTH, omission: '…' }),
      medicationIds: medications.map(({ id }) => id),
    },
  };
}

import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { listPartitionEventsWhere } from 'domain/eventSeries';
import { normalizeText } from 'utils/text';

const MAX_SUGGESTION_COUNT = 6;
const SEARCHED_MONTH_COUNT = 12;

/** Returns the distinct reasons of a medication's recent doses, latest first. */
export function listRecentIndications(data, medicationId) {
  const indications = data.doseEvents.partitions
    .slice(-SEARCHED_MONTH_COUNT)
    .flatMap((partition) => listPartitionEventsWhere(partition, 'medicationId', medicationId))
    .map((dose) => dose.indication)
    .filter(Boolean)
    .reverse();
  return uniqBy(uniq(indications), normalizeText).slice(0, MAX_SUGGESTION_COUNT);
}

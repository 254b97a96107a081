import { COLLECTION_NAMES, mapCollections, removeObsoleteTombstones } from 'domain/backup/collections';
import { mergeById, pickNewer } from 'domain/backup/merge';
import { addPlaceholderMedications, isPlaceholder } from 'domain/backup/placeholders';
import { replayStocks } from 'domain/backup/stockReplay';

/** Returns valid collections from records that may repeat an id or refer to a missing medication. */
export function repairCollections(records) {
  const uniqueRecords = mapCollections(COLLECTION_NAMES, (name) => mergeById([], records[name], pickNewer));
  const collections = removeObsoleteTombstones(addPlaceholderMedications(uniqueRecords));
  const placeholderIds = collections.medications.filter(isPlaceholder).map(({ id }) => id);
  return replayStocks(collections, new Set(placeholderIds));
}

// "Collections" are app data in which every collection is a plain array, as in an export.

/** The user's word for one record of each collection, in the order of an export. */
export const RECORD_LABELS = {
  medications: 'medication',
  doseEvents: 'dose',
  stockEvents: 'stock change',
  reminders: 'reminder',
  limitGroups: 'shared limit',
  tombstones: 'deletion',
};

export const COLLECTION_NAMES = Object.keys(RECORD_LABELS);

/** The collections whose records a tombstone can refer to. */
export const LIVE_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'tombstones');

/** The number of records that are processed between two chances to yield the thread. */
export const BATCH_SIZE = 200;

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns an object with getValue(name) for each of collectionNames. */
export function mapCollections(collectionNames, getValue) {
  return Object.fromEntries(collectionNames.map((name) => [name, getValue(name)]));
}

/** Returns false if app data holds nothing but preferences and tombstones. */
export function hasRecords(data) {
  return data.medications.length > 0 || data.reminders.length > 0;
}

/** Returns collections without the tombstones of records that exist. */
export function removeObsoleteTombstones(collections) {
  const tombstonesById = indexById(collections.tombstones);
  for (const name of LIVE_COLLECTION_NAMES) {
    collections[name].forEach(({ id }) => tombstonesById.delete(id));
  }
  return { ...collections, tombstones: [...tombstonesById.values()] };
}

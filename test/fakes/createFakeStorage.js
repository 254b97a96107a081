const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/**
 * Creates an in-memory AsyncStorage with the weaknesses of both phones: Android cannot read a value over 2 MB, and on
 * iOS multiSet is not atomic and a failed write still changes the memory cache.
 *
 * An operation is the read, write or removal of one key, or a listing of keys. Failures are injected per operation.
 */
export function createFakeStorage(initialEntries = []) {
  const diskValues = new Map(initialEntries);
  const failedWriteValues = new Map();
  let shouldFail = () => false;

  function startOperation(type, key) {
    if (shouldFail({ type, key })) {
      throw new Error(`Injected failure: type=${type}, key=${key}`);
    }
  }

  function readValue(key) {
    startOperation('read', key);
    const value = failedWriteValues.get(key) ?? diskValues.get(key) ?? null;
    if (value !== null && new TextEncoder().encode(value).length > ANDROID_MAX_READ_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function writeValue(key, value) {
    failedWriteValues.set(key, value);
    startOperation('write', key);
    failedWriteValues.delete(key);
    diskValues.set(key, value);
  }

  function removeValue(key) {
    startOperation('remove', key);
    failedWriteValues.delete(key);
    diskValues.delete(key);
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
    async getAllKeys() {
      startOperation('list', '');
      return [...diskValues.keys()];
    },

    /** Fails each operation for which predicate({ type, key }) is true. type is 'read', 'write', 'remove' or 'list'. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = () => false;
    },
    /** Returns the [key, value] pairs that survive the end of the process. */
    listDiskEntries: () => [...diskValues],
  };
}

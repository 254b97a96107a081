/** Caches compute(object) for as long as object is reachable. object must be immutable. */
export function memoizeByReference(compute) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) {
      cache.set(object, compute(object));
    }
    return cache.get(object);
  };
}

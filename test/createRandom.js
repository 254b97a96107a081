import { v4 as createUuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a seeded Park-Miller generator. The same seed gives the same values on every platform. */
export function createRandom(seed) {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;

  /** Returns a number from 0 up to but excluding 1. */
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer from 0 up to but excluding limit. */
  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getFraction,
    getInteger,
    pickItem: (items) => items[getInteger(items.length)],
    createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) }),
  };
}

import noop from 'lodash/noop';

const SLICE_DURATION_MS = 25;

/**
 * Returns a function for a long task to await between its steps. Once the task has run for SLICE_DURATION_MS, the
 * function passes its argument to onYield and yields to the event loop, so that touches and rendering continue.
 */
export function createTimeSlicer(onYield = noop) {
  let sliceStartTime = Date.now();
  return async (progress) => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onYield(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  };
}

import noop from 'lodash/noop';

/** Creates a queue that runs async tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  let pendingCount = 0;

  return {
    enqueueTask(task) {
      pendingCount += 1;
      const result = lastTask.then(task).finally(() => {
        pendingCount -= 1;
      });
      lastTask = result.then(noop, noop);
      return result;
    },
    isIdle: () => pendingCount === 0,
    /** Resolves when the tasks enqueued so far have settled. */
    waitForTasks: () => lastTask,
  };
}

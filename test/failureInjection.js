import { createFakeStorage } from 'test/fakes/createFakeStorage';

/** Rows for describe.each. shouldFail receives the index of a call and the index of the first failure. */
export const FAILURE_MODES = [
  { name: 'one failed call', shouldFail: (callIndex, failureIndex) => callIndex === failureIndex },
  { name: 'a crash', shouldFail: (callIndex, failureIndex) => callIndex >= failureIndex },
];

/** Returns services as the next process finds them: storage holds only what reached the disk. */
export function restartServices(services) {
  return { ...services, storage: createFakeStorage(services.storage.listDiskEntries()) };
}

/**
 * Runs runOperation(context) once for each storage operation and file call that it makes, failing at that one.
 * createContext resolves with a new { services, store? }. Resolves with each context, plus hasSucceeded.
 */
export async function runWithEachFailure({ shouldFail }, createContext, runOperation) {
  const runs = [];
  for (let failureIndex = 0; ; failureIndex += 1) {
    const context = await createContext();
    const fakes = [context.services.storage, context.services.files];
    let callCount = 0;
    fakes.forEach((fake) => fake.failWhen(() => shouldFail(callCount++, failureIndex)));
    const [result] = await Promise.allSettled([runOperation(context)]);
    await context.store?.getState().waitUntilIdle();
    fakes.forEach((fake) => fake.stopFailing());
    runs.push({ ...context, hasSucceeded: result.status === 'fulfilled' });
    if (callCount <= failureIndex) {
      return runs;
    }
  }
}

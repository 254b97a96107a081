import once from 'lodash/once';

import { createAppData } from 'domain/appData';
import { UserFacingError } from 'domain/errors';
import { readRecoveryPreferences } from 'store/backup/readRecoveryPreferences';
import { createPersistence } from 'store/persistence/createPersistence';
import { createTechnicalLog } from 'store/technicalLog';
import { createTaskQueue } from 'utils/taskQueue';

const WRITE_FAILED_MESSAGE = 'Couldn’t save, so nothing was changed. Check your phone’s free space.';
const RECOVERY_MESSAGE = 'Couldn’t save, because your data needs to be recovered first. Open Sincedose.';

/** Creates what actions and effects share: the services, the log, and the one path by which data changes. */
export function createStoreContext({ services, getState, setState }) {
  const persistence = createPersistence(services);
  const log = createTechnicalLog({ storage: services.storage, getState, setState });
  const actionQueue = createTaskQueue();
  const effects = [];

  /**
   * Starts effect with { trigger, previousData, data }, after its own earlier runs. Effects do not delay actions.
   * trigger is 'launch', 'foreground', 'commit', 'replace' (an import, a restore or the end of a recovery) or 'erase'.
   */
  function startEffect(effect, trigger, previousData = getState().data) {
    const { data, loadStatus } = getState();
    if (loadStatus === 'ready') {
      effect.queue
        .enqueueTask(() => effect.runEffect({ trigger, previousData, data }))
        .catch(() => log.warn('Effect failed', { effectIndex: effects.indexOf(effect) }));
    }
  }

  function runEffects(trigger, previousData) {
    effects.forEach((effect) => startEffect(effect, trigger, previousData));
  }

  /** Registers runEffect, and returns a function that starts it alone with a given trigger. */
  function addEffect(runEffect) {
    const effect = { runEffect, queue: createTaskQueue() };
    effects.push(effect);
    return (trigger) => startEffect(effect, trigger);
  }

  /** Reads storage into state. Call it inside the action queue. */
  async function readStoredData() {
    try {
      const { data, isFreshInstall } = await persistence.loadData();
      // Storage that cannot be opened reads as empty, with no error. Backups show that it held data.
      if (isFreshInstall && (await services.files.listBackups()).length > 0) {
        throw new Error('Backups exist without a manifest');
      }
      setState({ data, loadStatus: 'ready', now: Date.now() });
    } catch {
      log.error('Stored data could not be read');
      const preferences = (await readRecoveryPreferences(services)) ?? getState().data.preferences;
      setState({ data: createAppData({ preferences }), loadStatus: 'recovery' });
    }
    runEffects('launch');
  }

  const loadData = once(() => actionQueue.enqueueTask(readStoredData));

  /** Runs task after loading and after every earlier action. */
  function enqueueAction(task) {
    loadData();
    return actionQueue.enqueueTask(task);
  }

  /** Stores data with writeData, then publishes it to state and effects. Call it inside the action queue. */
  async function commitData(data, trigger, writeData = persistence.commitData) {
    const previousData = getState().data;
    try {
      await writeData(data);
    } catch (error) {
      log.error('Commit failed');
      throw new UserFacingError(WRITE_FAILED_MESSAGE, { cause: error });
    }
    setState({ data, loadStatus: 'ready', now: Date.now() });
    runEffects(trigger, previousData);
  }

  /** Runs transition(data, { now, createId }), commits the data that it returns, and resolves with its other results. */
  function applyTransition(transition, trigger = 'commit') {
    return enqueueAction(async () => {
      const { data: previousData, loadStatus } = getState();
      if (loadStatus !== 'ready') {
        throw new UserFacingError(RECOVERY_MESSAGE);
      }
      const { data, ...results } = await transition(previousData, { now: Date.now(), createId: services.createId });
      if (data !== previousData) {
        await commitData(data, trigger);
      }
      return results;
    });
  }

  /** Resolves when no action, effect or log write is pending. An action or an effect must not await it. */
  async function waitUntilIdle() {
    const queues = [actionQueue, log.queue, ...effects.map(({ queue }) => queue)];
    do {
      await Promise.all(queues.map((queue) => queue.waitForTasks()));
    } while (!queues.every((queue) => queue.isIdle()));
  }

  return {
    services,
    persistence,
    log,
    getState,
    setState,
    addEffect,
    runEffects,
    readStoredData,
    loadData,
    enqueueAction,
    commitData,
    applyTransition,
    waitUntilIdle,
  };
}

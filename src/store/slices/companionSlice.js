import isEqual from 'lodash/isEqual';

import { parseInboxFile } from 'domain/companion/inboxEntries';
import { listPendingRequests } from 'domain/companion/pendingDoses';
import { applyInboxFiles } from 'store/effects/applyInboxFiles';
import { createSnapshotPublisher } from 'store/effects/createSnapshotPublisher';
import { selectHasPendingDoses } from 'store/selectors';
import { createTaskQueue } from 'utils/taskQueue';

/** The app's side of the snapshot and inbox protocol in modules/sincedose/README.md. */
export function createCompanionSlice(context) {
  const { services, log, getState, setState, addEffect, loadData } = context;
  const { loadSavedIds, publishSnapshot, publishChanges } = createSnapshotPublisher(context);
  const dismissedFileNames = new Set();
  /** Shared by the effect and drainInbox, so that their snapshot writes do not overlap. */
  const { enqueueTask } = createTaskQueue();

  /** Resolves with null if the inbox cannot be read. */
  async function listInboxFiles() {
    try {
      return (await services.companion.listInboxEntries()).map(parseInboxFile);
    } catch {
      log.warn('Inbox could not be read');
      return null;
    }
  }

  function showNotices(notices) {
    const havePendingDosesChanged = !isEqual(
      listPendingRequests(getState().inboxNotices),
      listPendingRequests(notices),
    );
    setState({ inboxNotices: notices.filter(({ fileName }) => !dismissedFileNames.has(fileName)) });
    // A pending dose moves a wait alert without a commit.
    if (havePendingDosesChanged) {
      getState().retryScheduling();
    }
  }

  /** Commits, publishes, and only then removes files, so that a failure at any step loses no dose. */
  async function processInbox({ discardsEntries }) {
    const files = await listInboxFiles();
    if (!files) {
      // The badges count the pending doses among the current notices.
      showNotices(discardsEntries ? [] : getState().inboxNotices);
      await publishSnapshot();
      return;
    }
    showNotices(discardsEntries ? [] : await applyInboxFiles(files, await loadSavedIds(), getState));
    const findNotice = (file) => getState().inboxNotices.find(({ fileName }) => fileName === file.fileName);

    const processedFiles = files.filter((file) => file.id && findNotice(file)?.type !== 'saveFailed');
    await publishSnapshot(processedFiles.map(({ id }) => id));

    for (const { fileName } of files.filter((file) => !findNotice(file))) {
      await services.companion.removeInboxEntry(fileName);
      dismissedFileNames.delete(fileName);
    }
  }

  /** Resolves after loading and one drain, which is skipped during recovery. It never rejects. */
  async function drainInbox() {
    await loadData();
    if (getState().loadStatus === 'ready') {
      await enqueueTask(() => processInbox({ discardsEntries: false })).catch(() => log.warn('Inbox drain failed'));
    }
  }

  function handleTrigger(trigger) {
    // A commit shows that storage works again, so it retries the pending doses.
    const needsDrain = trigger !== 'commit' || selectHasPendingDoses(getState());
    return needsDrain ? processInbox({ discardsEntries: trigger === 'erase' }) : publishChanges();
  }

  const startEffect = addEffect(({ trigger }) => enqueueTask(() => handleTrigger(trigger)));
  const requestInboxDrain = () => startEffect('inbox');
  services.companion.onInboxChange(requestInboxDrain);

  return {
    /** The inbox entries that the user has yet to see, as defined in domain/companion/inboxNotices. */
    inboxNotices: [],
    drainInbox,
    requestInboxDrain,
    dismissInboxNotice(fileName) {
      dismissedFileNames.add(fileName);
      showNotices(getState().inboxNotices);
      requestInboxDrain();
    },
  };
}

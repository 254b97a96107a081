/** Creates the effect that finishes an interrupted erase and, at launch, lists backups and removes temporary files. */
export function createCleanupEffect({ services, persistence, enqueueAction }, repository) {
  return async ({ trigger }) => {
    if (trigger === 'launch') {
      await Promise.all([
        enqueueAction(persistence.finishErase),
        repository.enqueueTask(repository.refreshBackups),
        repository.enqueueTask(() => services.files.removeTemporaryFiles()),
      ]);
    } else if (trigger === 'foreground') {
      await enqueueAction(persistence.finishErase);
    }
  };
}

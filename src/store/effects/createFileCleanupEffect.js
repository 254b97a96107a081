/** Creates the effect that, at launch, rebuilds state.backups and removes the temporary files of earlier runs. */
export function createFileCleanupEffect(services, repository) {
  return async ({ trigger }) => {
    if (trigger === 'launch') {
      await Promise.all([
        repository.enqueueTask(repository.refreshBackups),
        repository.enqueueTask(() => services.files.removeTemporaryFiles()),
      ]);
    }
  };
}

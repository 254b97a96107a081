export function createBackupSlice() {
  return {};
}

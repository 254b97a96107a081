export function createBrowserFiles() {
  return { listBackups: async () => [] };
}

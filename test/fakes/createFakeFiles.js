export function createFakeFiles() {
  return { listBackups: async () => [] };
}

export function createFakeCompanion() {
  return {};
}

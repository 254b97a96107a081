export function createFakeDeepLinks() {
  return {};
}

export function createFakeTipStore() {
  return {};
}

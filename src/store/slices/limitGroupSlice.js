export function createLimitGroupSlice() {
  return {};
}

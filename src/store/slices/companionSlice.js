export function createCompanionSlice() {
  return {};
}

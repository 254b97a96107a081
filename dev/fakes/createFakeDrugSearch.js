export function createFakeDrugSearch() {
  return {};
}

export function EraseDataRow() {
  return null;
}

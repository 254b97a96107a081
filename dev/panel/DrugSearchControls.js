export function DrugSearchControls() {
  return null;
}

export function CompanionControls() {
  return null;
}

export function TipControls() {
  return null;
}

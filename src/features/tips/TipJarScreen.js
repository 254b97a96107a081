export function TipJarScreen() {
  return null;
}

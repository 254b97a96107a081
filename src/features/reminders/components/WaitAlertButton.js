export function WaitAlertButton() {
  return null;
}

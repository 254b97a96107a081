export function createBrowserPrinter() {
  return {};
}

export function useLinking() {
  return undefined;
}

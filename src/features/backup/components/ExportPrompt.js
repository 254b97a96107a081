export function ExportPrompt() {
  return null;
}

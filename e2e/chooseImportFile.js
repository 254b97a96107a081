import { openTab, pressButton } from './controls';

/** Presses Import JSON on the Settings tab, and picks a file that holds text. */
export async function chooseImportFile(page, text) {
  await openTab(page, 'Settings');
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import JSON');
  const chooser = await pendingChooser;
  await chooser.setFiles({ name: 'import.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

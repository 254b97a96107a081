/** Presses Import JSON on the Settings tab, and picks a file that holds text. */
export async function chooseImportFile(page, text) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import JSON' }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({ name: 'import.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

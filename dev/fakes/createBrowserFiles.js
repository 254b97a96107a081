import { createFakeFiles } from 'test/fakes/createFakeFiles';

function downloadFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function openFileChooser() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Backups are in memory. The picker is the browser's file chooser, and a share downloads the file. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  return {
    ...files,
    async pickFile() {
      const file = await openFileChooser();
      return file ? { uri: URL.createObjectURL(file), fileName: file.name, sizeBytes: file.size } : null;
    },
    readPickedFile: async (uri) => (await fetch(uri)).text(),
    async shareText(file) {
      await files.shareText(file);
      const { fileName, mimeType, text } = files.sharedFiles.at(-1);
      downloadFile({ uri: URL.createObjectURL(new Blob([text], { type: mimeType })), fileName });
    },
    /** file.uri is a blob or data URL. */
    async shareFile(file) {
      await files.shareFile(file);
      downloadFile(file);
    },
  };
}

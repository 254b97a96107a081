import { requireNativeModule } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';

import { createTimeSlicer } from 'utils/timeSlicing';

const BACKUP_DIRECTORY_NAME = 'Backups';
const SHARE_DIRECTORY_NAME = 'Shared';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** In the cache directory. expo-document-picker writes the second, and expo-print the third. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME, 'Print'];
const TEMPORARY_EXTENSION = '.tmp';

function createDirectory(parentDirectory, name) {
  const directory = new Directory(parentDirectory, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function listBackupDirectory() {
  const directory = new Directory(Paths.document, BACKUP_DIRECTORY_NAME);
  return directory.exists ? directory.list() : [];
}

const getBackupFile = (fileName) => new File(Paths.document, BACKUP_DIRECTORY_NAME, fileName);
const isTemporaryFile = (file) => file.name.endsWith(TEMPORARY_EXTENSION);

/** Yields the thread between chunks. On a full iPhone, File.write with append raises an uncaught native exception. */
async function writeChunks(file, chunks) {
  const yieldThread = createTimeSlicer();
  const handle = file.open();
  try {
    for (const chunk of chunks) {
      handle.writeBytes(new TextEncoder().encode(chunk));
      await yieldThread();
    }
  } finally {
    handle.close();
  }
}

/** Writes chunks, an iterable of strings, to a temporary file in directory, and then awaits finishFile(file). */
async function writeTemporaryFile(directory, chunks, finishFile) {
  const file = new File(directory, uniqueId() + TEMPORARY_EXTENSION);
  try {
    file.create({ overwrite: true });
    await writeChunks(file, chunks);
    await finishFile(file);
  } catch (error) {
    // On a full disk the partial file would leave no space for the next dose.
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
}

/** Moves the file at uri into the temporary directory. Resolves when the share sheet closes, shared or not. */
async function shareFile({ uri, fileName, mimeType }) {
  const file = new File(createDirectory(Paths.cache, SHARE_DIRECTORY_NAME), fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
}

/** Creates the adapter for the backup directory, the share sheet and the file picker. */
export function createFiles() {
  return {
    async listBackups() {
      return listBackupDirectory()
        .filter((file) => !isTemporaryFile(file))
        .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
    },

    readBackup: async (fileName) => getBackupFile(fileName).text(),

    /** Creates the whole file or none of it. Rejects if fileName exists. */
    async writeBackup(fileName, chunks) {
      const directory = createDirectory(Paths.document, BACKUP_DIRECTORY_NAME);
      await requireNativeModule('Sincedose').excludeFromBackup(directory.uri);
      // A rename within one directory is atomic.
      await writeTemporaryFile(directory, chunks, (file) => file.rename(fileName));
    },

    renameBackup: async (fileName, nextFileName) => getBackupFile(fileName).rename(nextFileName),

    removeBackup: async (fileName) => getBackupFile(fileName).delete(),

    shareFile,

    async shareText({ fileName, mimeType, chunks }) {
      const directory = createDirectory(Paths.cache, SHARE_DIRECTORY_NAME);
      await writeTemporaryFile(directory, chunks, ({ uri }) => shareFile({ uri, fileName, mimeType }));
    },

    /** Resolves with { uri, fileName, sizeBytes } of a temporary copy, or with null if the user cancels. */
    async pickFile() {
      // iOS has already copied the file to its own temporary directory, where a second copy would leave it behind.
      const copyToCacheDirectory = Platform.OS === 'android';
      // Android providers may type JSON as application/octet-stream, and may omit the size.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      if (canceled) {
        return null;
      }
      const [{ uri, name }] = assets;
      const file = new File(uri);
      if (!copyToCacheDirectory) {
        await file.move(new File(createDirectory(Paths.cache, PICKER_DIRECTORY_NAME), 'picked'), { overwrite: true });
      }
      return { uri: file.uri, fileName: name, sizeBytes: file.size };
    },

    readPickedFile: async (uri) => new File(uri).text(),

    async removeTemporaryFiles() {
      const directories = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
      directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
      listBackupDirectory()
        .filter(isTemporaryFile)
        .forEach((file) => file.delete());
    },
  };
}

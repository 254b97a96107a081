import mapValues from 'lodash/mapValues';

import { countUtf8Bytes } from 'utils/text';

const joinChunks = (chunks) => [...chunks].join('');

/** Creates an in-memory backup directory, temporary directory, file picker and share sheet. */
export function createFakeFiles() {
  const backupTexts = new Map();
  const temporaryFileNames = new Set();
  const pickedTextsByUri = new Map();
  const sharedFiles = [];
  let nextPickedFile = null;
  let shouldFail = () => false;

  function injectFailures(call, callName) {
    return async (...callArguments) => {
      if (shouldFail({ callName })) {
        throw new Error(`Injected failure: callName=${callName}`);
      }
      return call(...callArguments);
    };
  }

  function readBackup(fileName) {
    if (!backupTexts.has(fileName)) {
      throw new Error(`No such file: fileName=${fileName}`);
    }
    return backupTexts.get(fileName);
  }

  function writeBackup(fileName, text) {
    if (backupTexts.has(fileName)) {
      throw new Error(`Destination already exists: fileName=${fileName}`);
    }
    backupTexts.set(fileName, text);
  }

  function recordShare(file) {
    temporaryFileNames.add(file.fileName);
    sharedFiles.push(file);
  }

  function pickFile() {
    if (!nextPickedFile) {
      return null;
    }
    const { text, fileName = 'import.json', sizeBytes = countUtf8Bytes(text) } = nextPickedFile;
    nextPickedFile = null;
    const uri = `file:///picked/${pickedTextsByUri.size}`;
    temporaryFileNames.add(fileName);
    pickedTextsByUri.set(uri, text);
    return { uri, fileName, sizeBytes };
  }

  const calls = {
    listBackups: () => [...backupTexts].map(([fileName, text]) => ({ fileName, sizeBytes: countUtf8Bytes(text) })),
    readBackup,
    writeBackup: (fileName, chunks) => writeBackup(fileName, joinChunks(chunks)),
    renameBackup(fileName, nextFileName) {
      writeBackup(nextFileName, readBackup(fileName));
      backupTexts.delete(fileName);
    },
    removeBackup(fileName) {
      readBackup(fileName);
      backupTexts.delete(fileName);
    },
    shareText: ({ chunks, ...file }) => recordShare({ ...file, text: joinChunks(chunks) }),
    shareFile: recordShare,
    pickFile,
    readPickedFile: (uri) => pickedTextsByUri.get(uri),
    removeTemporaryFiles: () => temporaryFileNames.clear(),
  };

  return {
    ...mapValues(calls, injectFailures),

    backupTexts,
    temporaryFileNames,
    /** The argument of each shareText and shareFile call, with chunks joined as text. */
    sharedFiles,
    /** Sets the result of the next pickFile call, which is otherwise cancelled. file is { text, fileName?, sizeBytes? }. */
    setPickedFile(file) {
      nextPickedFile = file;
    },
    /** Fails each call for which predicate({ callName }) is true. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = () => false;
    },
  };
}

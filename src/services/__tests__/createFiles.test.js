// expo-file-system runs on the in-memory mock that it ships.

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from 'services/createFiles';

const mockExcludeFromBackup = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFiles();
const backupDirectory = new Directory(Paths.document, 'Backups');

function createCacheFile(directoryName, text) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'generated');
  file.write(text);
  return file;
}

afterEach(() => {
  jest.clearAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('backups', () => {
  it('lists none before the directory exists', async () => {
    expect(await files.listBackups()).toEqual([]);
  });

  it('lists and reads a written file', async () => {
    await files.writeBackup('a.json', ['é']);

    expect(await files.listBackups()).toEqual([{ fileName: 'a.json', sizeBytes: 2 }]);
    expect(await files.readBackup('a.json')).toBe('é');
  });

  it('writes the chunks in order', async () => {
    await files.writeBackup('a.json', ['[1', ',2', ']']);

    expect(await files.readBackup('a.json')).toBe('[1,2]');
  });

  it('excludes the directory from system backup', async () => {
    await files.writeBackup('a.json', ['{}']);

    expect(mockExcludeFromBackup).toHaveBeenCalledWith(backupDirectory.uri);
  });

  it('leaves no file when a write fails partway', async () => {
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(function openOnFullDisk() {
      const writeBytes = () => {
        this.write('{');
        throw new Error('No space left on device');
      };
      return { writeBytes, close: jest.fn() };
    });

    await expect(files.writeBackup('a.json', ['{}'])).rejects.toThrow('No space left');

    expect(backupDirectory.list()).toEqual([]);
  });

  it('leaves no file when the rename fails', async () => {
    jest.spyOn(File.prototype, 'rename').mockImplementationOnce(() => {
      throw new Error('Rename failed');
    });

    await expect(files.writeBackup('a.json', ['{}'])).rejects.toThrow('Rename failed');

    expect(backupDirectory.list()).toEqual([]);
  });

  it('does not list the temporary file of a crashed write', async () => {
    backupDirectory.create();
    new File(backupDirectory, 'a.json.tmp').write('{');

    expect(await files.listBackups()).toEqual([]);
  });

  it('renames a file', async () => {
    await files.writeBackup('a.json', ['{}']);

    await files.renameBackup('a.json', 'b.json');

    expect(await files.listBackups()).toMatchObject([{ fileName: 'b.json' }]);
  });

  it('removes a file', async () => {
    await files.writeBackup('a.json', ['{}']);

    await files.removeBackup('a.json');

    expect(await files.listBackups()).toEqual([]);
  });
});

describe('sharing', () => {
  const readSharedFile = () => new File(shareAsync.mock.lastCall[0]).text();

  it('shares text as a named file', async () => {
    await files.shareText({ fileName: 'export.json', mimeType: 'application/json', chunks: ['{}'] });

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/export\.json$/), { mimeType: 'application/json' });
    expect(await readSharedFile()).toBe('{}');
  });

  it('does not mix the chunks of two overlapping calls for one name', async () => {
    const file = { fileName: 'export.json', mimeType: 'application/json', chunks: ['[1', ']'] };

    await Promise.all([files.shareText(file), files.shareText(file)]);

    expect(await readSharedFile()).toBe('[1]');
  });

  it('replaces an earlier shared file of the same name', async () => {
    const options = { fileName: 'report.pdf', mimeType: 'application/pdf' };
    await files.shareFile({ ...options, uri: createCacheFile('Print', 'first').uri });

    await files.shareFile({ ...options, uri: createCacheFile('Print', 'second').uri });

    expect(await readSharedFile()).toBe('second');
  });
});

describe('picking', () => {
  it('resolves with null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('measures and reads a file whose provider gave no size', async () => {
    const { uri } = createCacheFile('DocumentPicker', '{}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'export.json' }] });

    const pickedFile = await files.pickFile();

    expect(pickedFile).toEqual({
      uri: expect.stringContaining('/DocumentPicker/'),
      fileName: 'export.json',
      sizeBytes: 2,
    });
    expect(await files.readPickedFile(pickedFile.uri)).toBe('{}');
  });

  it('leaves no copy after the temporary files are removed', async () => {
    let copyUri;
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const copy = copyToCacheDirectory ? createCacheFile('DocumentPicker', '') : new File(Paths.cache, 'systemCopy');
      copy.write('{}');
      copyUri = copy.uri;
      return { canceled: false, assets: [{ uri: copyUri, name: 'export.json' }] };
    });
    await files.pickFile();

    await files.removeTemporaryFiles();

    expect(new File(copyUri).exists).toBe(false);
  });
});

it('removes every temporary file and no backup', async () => {
  await files.writeBackup('a.json', ['{}']);
  await files.shareText({ fileName: 'export.json', mimeType: 'application/json', chunks: ['{}'] });
  new File(backupDirectory, 'b.json.tmp').write('{');
  createCacheFile('DocumentPicker', '{}');
  createCacheFile('Print', 'report');

  await files.removeTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
  expect(backupDirectory.list().map(({ name }) => name)).toEqual(['a.json']);
});

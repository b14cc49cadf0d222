import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '../files';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listItems(): (File | Directory)[] {
  return [...Paths.cache.list(), ...Paths.document.list()];
}

function mockPickedFile(text: string): void {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const file = new File(directory, 'picked');
  file.write(text);
  const asset = { name: 'backup.json', uri: file.uri, mimeType: 'text/plain', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

/** Stops the move after the next `moveCount` once it has deleted its destination. */
function interruptMove(moveCount: number): void {
  const { moveSync } = File.prototype;
  const spy = jest.spyOn(File.prototype, 'moveSync');
  for (let index = 0; index < moveCount; index += 1) spy.mockImplementationOnce(moveSync);
  spy.mockImplementationOnce((destination, options) => {
    spy.mockRestore();
    if (options?.overwrite && destination.exists) destination.delete();
    throw new Error('Interrupted');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const item of listItems()) item.delete();
});

describe('shareFile', () => {
  it.each([
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
  ] as const)('shares a %s file under its name and type', async (format, expectedOptions) => {
    await deviceFiles.shareFile({ name: `export.${format}`, format, text: 'Résumé' });
    const file = new File(Paths.cache, 'exports', `export.${format}`);
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expectedOptions);
    expect(await file.text()).toBe('Résumé');
  });

  it('replaces an earlier export of the same name', async () => {
    await deviceFiles.shareFile({ name: 'export.csv', format: 'csv', text: 'Earlier' });
    await deviceFiles.shareFile({ name: 'export.csv', format: 'csv', text: 'Later' });
    expect(await new File(Paths.cache, 'exports', 'export.csv').text()).toBe('Later');
  });
});

describe('pickFile', () => {
  it('offers files of every type', async () => {
    mockPickedFile('{}');
    await deviceFiles.pickFile();
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('gives the size and text of a file whose provider reports no size', async () => {
    mockPickedFile('"é"');
    const file = await deviceFiles.pickFile();
    expect([file?.byteCount, await file?.readText()]).toEqual([4, '"é"']);
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFiles.pickFile()).toBeNull();
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes shared and picked files', async () => {
    await deviceFiles.shareFile({ name: 'export.csv', format: 'csv', text: 'Date' });
    mockPickedFile('{}');
    await deviceFiles.deleteTemporaryFiles();
    expect(listItems()).toEqual([]);
  });

  it('keeps the automatic backup', async () => {
    await deviceFiles.writeAutomaticBackup('Backup');
    await deviceFiles.deleteTemporaryFiles();
    expect(await deviceFiles.readAutomaticBackup()).toBe('Backup');
  });
});

describe('the automatic backup', () => {
  it('is null before the first write', async () => {
    expect(await deviceFiles.readAutomaticBackup()).toBeNull();
  });

  it('is the text last written', async () => {
    await deviceFiles.writeAutomaticBackup('Old');
    await deviceFiles.writeAutomaticBackup('New');
    expect(await deviceFiles.readAutomaticBackup()).toBe('New');
  });

  it('is one file in the cache directory on iOS and in the document directory on Android', async () => {
    await deviceFiles.writeAutomaticBackup('Old');
    await deviceFiles.writeAutomaticBackup('New');
    const directory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
    expect(listItems().map(({ uri }) => uri)).toEqual([
      new File(directory, 'automatic-backup.current.json').uri,
    ]);
  });

  it('survives a write that stops halfway', async () => {
    await deviceFiles.writeAutomaticBackup('Old');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeHalf(this: File) {
      write.call(this, 'Ne');
      throw new Error('Disk full');
    });
    await expect(deviceFiles.writeAutomaticBackup('New')).rejects.toThrow('Disk full');
    expect(await deviceFiles.readAutomaticBackup()).toBe('Old');
  });

  it.each([0, 1])('survives an interruption after %i moves', async (moveCount) => {
    await deviceFiles.writeAutomaticBackup('Old');
    interruptMove(moveCount);
    await expect(deviceFiles.writeAutomaticBackup('New')).rejects.toThrow('Interrupted');
    expect(await deviceFiles.readAutomaticBackup()).toBe('Old');
  });

  it('survives two interruptions in a row', async () => {
    await deviceFiles.writeAutomaticBackup('Old');
    for (const moveCount of [1, 0]) {
      interruptMove(moveCount);
      await expect(deviceFiles.writeAutomaticBackup('New')).rejects.toThrow('Interrupted');
    }
    expect(await deviceFiles.readAutomaticBackup()).toBe('Old');
  });

  it('is deleted together with the files of an interrupted write', async () => {
    await deviceFiles.writeAutomaticBackup('Old');
    interruptMove(1);
    await expect(deviceFiles.writeAutomaticBackup('New')).rejects.toThrow('Interrupted');
    await deviceFiles.deleteAutomaticBackup();
    expect(listItems()).toEqual([]);
  });
});

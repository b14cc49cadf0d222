import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, OutgoingFile } from '../types';

const SHARING_OPTIONS: Record<OutgoingFile['format'], SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, inside the cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/**
 * A backup is written as `partial` and then becomes `current`. Moving a file deletes its
 * destination first, so the backup it replaces is kept as `previous` until the move is done.
 */
function getBackupFile(stage: 'partial' | 'current' | 'previous'): File {
  // No cloud backup reaches these: iCloud skips the cache, and Android's `allowBackup` is false.
  const directory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  return new File(directory, `automatic-backup.${stage}.json`);
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const deviceFiles: Files = {
  async shareFile({ name, format, text }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(text);
    // The file stays: on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, SHARING_OPTIONS[format]);
  },

  async pickFile() {
    // Providers label JSON as text/plain, application/octet-stream and more, so no type is excluded.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.size` is missing for some providers; the copy's size never is.
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async deleteTemporaryFiles() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },

  async readAutomaticBackup() {
    const file = [getBackupFile('current'), getBackupFile('previous')].find(({ exists }) => exists);
    return file ? file.text() : null;
  },

  async writeAutomaticBackup(text) {
    const partialFile = getBackupFile('partial');
    try {
      partialFile.write(text);
    } catch (error) {
      // A full disk needs the space back.
      deleteIfPresent(partialFile);
      throw error;
    }
    const currentFile = getBackupFile('current');
    if (currentFile.exists) currentFile.moveSync(getBackupFile('previous'), { overwrite: true });
    partialFile.moveSync(getBackupFile('current'));
    deleteIfPresent(getBackupFile('previous'));
  },

  async deleteAutomaticBackup() {
    // `current` goes last, so that an interruption never uncovers an older backup.
    deleteIfPresent(getBackupFile('partial'));
    deleteIfPresent(getBackupFile('previous'));
    deleteIfPresent(getBackupFile('current'));
  },
};

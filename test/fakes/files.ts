import type { Files, OutgoingFile } from '../../src/services/types';
import { countBytes } from './keyValueStore';

export interface FakeFiles extends Files {
  /** Every file passed to the share sheet, oldest first. */
  readonly sharedFiles: OutgoingFile[];
  automaticBackup: string | null;
  temporaryFileCount: number;
  /** Sets the contents of the file that the user picks; null makes the user cancel. */
  setPickedText(text: string | null): void;
  /** While true, every operation rejects and changes nothing. */
  setFailing(isFailing: boolean): void;
}

export function createFakeFiles(): FakeFiles {
  let pickedText: string | null = null;
  let areOperationsFailing = false;

  function checkOperation(): void {
    if (areOperationsFailing) throw new Error('Simulated file system failure');
  }

  const files: FakeFiles = {
    sharedFiles: [],
    automaticBackup: null,
    temporaryFileCount: 0,
    async shareFile(file) {
      checkOperation();
      files.sharedFiles.push(file);
      files.temporaryFileCount += 1;
    },
    async pickFile() {
      checkOperation();
      const text = pickedText;
      if (text === null) return null;
      files.temporaryFileCount += 1;
      return {
        byteCount: countBytes(text),
        async readText() {
          checkOperation();
          return text;
        },
      };
    },
    async deleteTemporaryFiles() {
      checkOperation();
      files.temporaryFileCount = 0;
    },
    async readAutomaticBackup() {
      checkOperation();
      return files.automaticBackup;
    },
    async writeAutomaticBackup(text) {
      checkOperation();
      files.automaticBackup = text;
    },
    async deleteAutomaticBackup() {
      checkOperation();
      files.automaticBackup = null;
    },
    setPickedText(text) {
      pickedText = text;
    },
    setFailing(isFailing) {
      areOperationsFailing = isFailing;
    },
  };
  return files;
}

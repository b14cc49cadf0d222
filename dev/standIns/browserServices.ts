import type { Files, KeyValueStore, Lifecycle, Services } from '../../src/services/types';
import type { FakeServices } from '../../test/fakes/services';

const AUTOMATIC_BACKUP_KEY = 'automaticBackup';

const keyValueStore: KeyValueStore = {
  readValues: async (keys) => keys.map((key) => localStorage.getItem(key)),
  writeValues: async (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
  removeKeys: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  listKeys: async () => Object.keys(localStorage),
};

const files: Files = {
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
  // A browser download leaves no temporary file.
  deleteTemporaryFiles: async () => undefined,
  readAutomaticBackup: async () => localStorage.getItem(AUTOMATIC_BACKUP_KEY),
  writeAutomaticBackup: async (text) => localStorage.setItem(AUTOMATIC_BACKUP_KEY, text),
  deleteAutomaticBackup: async () => localStorage.removeItem(AUTOMATIC_BACKUP_KEY),
};

const addStateListener: Lifecycle['addStateListener'] = (listener) => {
  const reportState = () => listener(document.hidden ? 'background' : 'foreground');
  document.addEventListener('visibilitychange', reportState);
  return () => document.removeEventListener('visibilitychange', reportState);
};

/** The services of the preview without a scenario: its data lives in the browser across reloads. */
export function createBrowserServices(fakes: FakeServices): Services {
  // A browser keeps no notification permission for the fake, so a reload would look like a revocation.
  fakes.notifier.permission = 'granted';
  return {
    ...fakes,
    createId: () => crypto.randomUUID(),
    files,
    keyValueStore,
    lifecycle: { ...fakes.lifecycle, addStateListener },
  };
}

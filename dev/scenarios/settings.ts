import { MAX_BACKUP_BYTES } from '../../src/domain/limits';
import { ACCENT_NAMES, type AccentName, SCHEMA_VERSION } from '../../src/domain/schemas';
import { createScenario } from './createScenario';
import { pickBackup } from './sampleBackup';
import { ACTIVE_SAMPLES, createThesis, INACTIVE_SAMPLES } from './sampleProjects';
import {
  DENY_NOTIFICATIONS,
  expectText,
  FAIL_FILES,
  OPEN_SETTINGS,
  pressControl,
  scrollToHeading,
  simulateDevice,
} from './steps';
import type { Scenario, Step } from './types';

function createSettingsScenario(...steps: (Step | Step[])[]): Scenario {
  return createScenario([createThesis, ...INACTIVE_SAMPLES], OPEN_SETTINGS, ...steps);
}

/** Home, in the colours of `accent`. */
function createAccentScenario(accent: AccentName): Scenario {
  const scenario = createScenario(ACTIVE_SAMPLES);
  function createData() {
    const data = scenario.createData();
    return { ...data, settings: { ...data.settings, accent } };
  }
  return { ...scenario, createData };
}

const ACCENT_SCENARIOS = ACCENT_NAMES.map((accent): [string, Scenario] => [
  `accent-${accent}`,
  createAccentScenario(accent),
]);

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: createSettingsScenario(expectText('Appearance')),
  'settings-data': createSettingsScenario(scrollToHeading('Your data')),
  'settings-about': createSettingsScenario(scrollToHeading('About')),
  'settings-other-accent': createSettingsScenario(pressControl('Mint')),
  'settings-reminders-on': createSettingsScenario(
    pressControl(/^Reminders/),
    expectText('Edit a project'),
  ),
  'settings-reminders-denied': createSettingsScenario(
    DENY_NOTIFICATIONS,
    pressControl(/^Reminders/),
    expectText('Enable notifications in system settings.'),
  ),
  'settings-store-offline': createSettingsScenario(
    simulateDevice(({ links }) => {
      links.isOffline = true;
    }),
    pressControl(/^Joplin/),
    expectText('Couldn’t open the store.'),
  ),
  'settings-delete-all': createSettingsScenario(
    pressControl('Delete all data'),
    expectText('Delete all data?'),
  ),
  ...Object.fromEntries(ACCENT_SCENARIOS),

  restore: createSettingsScenario(pickBackup(), expectText('Restore this backup?')),
  'restore-foreign': createSettingsScenario(
    pickBackup(() => 'date,amount'),
    expectText('not a Countback backup'),
  ),
  'restore-truncated': createSettingsScenario(
    pickBackup((text) => text.slice(0, 500)),
    expectText('incomplete or damaged'),
  ),
  'restore-newer': createSettingsScenario(
    pickBackup((text) =>
      JSON.stringify({ ...JSON.parse(text), schemaVersion: SCHEMA_VERSION + 1 }),
    ),
    expectText('update the app'),
  ),
  'restore-invalid': createSettingsScenario(
    pickBackup((text) => text.replace('"totalAmount":120', '"totalAmount":0')),
    expectText('cannot be restored'),
  ),
  'restore-oversized': createSettingsScenario(
    simulateDevice(({ files }) => {
      files.pickFile = async () => ({ byteCount: MAX_BACKUP_BYTES + 1, readText: async () => '' });
    }),
    pressControl('Restore from a backup'),
    expectText('too large'),
  ),
  'restore-unreadable': createSettingsScenario(
    FAIL_FILES,
    pressControl('Restore from a backup'),
    expectText('could not be opened'),
  ),
};

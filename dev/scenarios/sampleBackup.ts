import { serializeBackup } from '../../src/storage/backup';
import { toInstant } from '../../src/utils/localTime';
import { buildData, WEDNESDAY } from '../../test/factories';
import { ALL_SAMPLES } from './sampleProjects';
import { pressControl, simulateDevice } from './steps';
import type { Step } from './types';

export function createSampleBackup(): string {
  const data = buildData(ALL_SAMPLES.map((createProject) => createProject()));
  return serializeBackup(data, toInstant(WEDNESDAY, '13:41').toISOString());
}

/** Presses "Restore from a backup" and picks the sample backup, as changed by `editText`. */
export function pickBackup(editText = (text: string) => text): Step[] {
  return [
    simulateDevice(({ files }) => files.setPickedText(editText(createSampleBackup()))),
    pressControl('Restore from a backup'),
  ];
}

import type { AppData } from '../../src/domain/appData';
import type { FakeServices } from '../../test/fakes/services';

/** A string matches the whole text. */
export type TextPattern = string | RegExp;

export type Step =
  | { kind: 'press'; name: TextPattern }
  | { kind: 'type'; label: TextPattern; text: string }
  | { kind: 'scroll'; heading: TextPattern }
  | { kind: 'expect'; text: string }
  | { kind: 'device'; simulate(services: FakeServices, data: AppData): void };

export interface Scenario {
  /** The local time at which the clock starts, as `YYYY-MM-DDTHH:mm`. */
  now: string;
  createData(): AppData;
  /** Runs after the data is stored and before the app starts. */
  prepare?(services: FakeServices, data: AppData): void;
  /** Played in order once the app has started. */
  steps?: readonly Step[];
  /** The message of an error that the scenario throws on purpose, and React logs. */
  expectedError?: string;
}

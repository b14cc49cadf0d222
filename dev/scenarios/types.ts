import type { AppData } from '../../src/domain/appData';
import type { FakeServices } from '../../test/fakes/services';

export interface Scenario {
  /** The local time at which the clock starts, as `YYYY-MM-DDTHH:mm`. */
  now: string;
  createData(): AppData;
  /** Runs after the data is stored and before the app starts. */
  prepare?(services: FakeServices): void;
}

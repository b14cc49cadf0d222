import { CALENDAR_SCENARIOS } from './calendar';
import { DETAIL_SCENARIOS } from './detail';
import { EDIT_SCENARIOS } from './edit';
import { ENTRY_SCENARIOS } from './entry';
import { HOME_SCENARIOS } from './home';
import { LAUNCH_SCENARIOS } from './launch';
import { LIMIT_SCENARIOS } from './limits';
import { HISTORY_SCENARIOS, INACTIVE_LIST_SCENARIOS } from './lists';
import { SETTINGS_SCENARIOS } from './settings';
import { TOAST_SCENARIOS } from './toasts';
import type { Scenario } from './types';

/** Every state of the interface. The screenshots and the browser tests visit each one. */
export const SCENARIOS: Record<string, Scenario> = {
  ...HOME_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...EDIT_SCENARIOS,
  ...ENTRY_SCENARIOS,
  ...CALENDAR_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...INACTIVE_LIST_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...LAUNCH_SCENARIOS,
  ...TOAST_SCENARIOS,
  ...LIMIT_SCENARIOS,
};

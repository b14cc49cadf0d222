/**
 * Connects the widgets to the system. Call it once, when the entry point loads.
 * Implemented in `registerWidgets.ios.ts` and `registerWidgets.android.ts`.
 */
export function registerWidgets(): void;

export const MAX_PROJECT_COUNT = 500;
export const MAX_ENTRY_COUNT = 100_000;
export const MAX_OFF_DATE_COUNT = 1_000;
export const MAX_DATE_DISTANCE_YEARS = 10;
export const MAX_BACKUP_BYTES = 100_000_000;

export const MAX_AMOUNT = 1_000_000;
export const MAX_BUFFER_DAYS = 60;

/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 12;
export const MAX_NOTE_LENGTH = 100;

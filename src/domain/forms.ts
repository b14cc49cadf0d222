/** The id of a project or entry that a form builds only to validate and preview it. */
export const PREVIEW_ID = '00000000-0000-0000-0000-000000000000';

export const WHOLE_NUMBER_MESSAGE = 'Enter a whole number.';

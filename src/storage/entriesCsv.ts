import { unparse } from 'papaparse';

import type { AppData } from '../domain/appData';
import { compareEntries } from '../domain/ledger';

const HEADER = ['Date', 'Project', 'Amount', 'Unit', 'Note', 'Logged at (UTC)'];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate, with or without a line break in it. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** `2027-01-11T08:30:00.000Z` becomes `2027-01-11 08:30:00`, which spreadsheets read as a time. */
function formatTimestamp(timestamp: string): string {
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 19)}`;
}

/** One row for each entry of every project, oldest first. */
export function serializeEntriesCsv(data: AppData): string {
  const rows = data.projects
    .flatMap(({ project, entries }) => entries.map((entry) => ({ project, entry })))
    .sort((first, second) => compareEntries(first.entry, second.entry))
    .map(({ project, entry }) => [
      entry.date,
      project.name,
      entry.amount,
      project.unit,
      entry.note,
      formatTimestamp(entry.createdAt),
    ]);
  const csv = unparse({ fields: HEADER, data: rows }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}

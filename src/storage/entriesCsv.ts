import { unparse } from 'papaparse';

import type { AppData, TrackedProject } from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import { compareEntries, type LedgerEntry } from '../domain/ledger';

interface Row extends LedgerEntry {
  line: string;
}

const HEADER = ['Date', 'Project', 'Amount', 'Unit', 'Note', 'Logged at (UTC)'];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate, with or without a line break in it. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** `2027-01-11T08:30:00.000Z` becomes `2027-01-11 08:30:00`, which spreadsheets read as a time. */
function formatTimestamp(timestamp: string): string {
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 19)}`;
}

/** Quotes and escapes the user's text. No other field ever needs it, and `unparse` is slow on Hermes. */
function formatText(text: string): string {
  return unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
}

function listRows({ project, entries }: TrackedProject): Row[] {
  const name = formatText(project.name);
  const unit = formatText(project.unit);
  return entries.map(({ date, amount, note, createdAt }) => {
    const noteText = note === null ? '' : formatText(note);
    const line = [date, name, amount, unit, noteText, formatTimestamp(createdAt)].join(',');
    return { date, amount, createdAt, line };
  });
}

/** Sorts each date's rows separately, which takes far fewer comparisons than one sort of them all. */
function sortRows(rows: readonly Row[]): Row[] {
  const rowsByDate = new Map<CalendarDate, Row[]>();
  for (const row of rows) {
    const dateRows = rowsByDate.get(row.date);
    if (dateRows) dateRows.push(row);
    else rowsByDate.set(row.date, [row]);
  }
  return [...rowsByDate.keys()]
    .sort()
    .flatMap((date) => rowsByDate.get(date)?.sort(compareEntries) ?? []);
}

/** One row for each entry of every project, oldest first. */
export function serializeEntriesCsv(data: AppData): string {
  const lines = sortRows(data.projects.flatMap(listRows)).map(({ line }) => line);
  return BYTE_ORDER_MARK + [HEADER.join(',')].concat(lines).join('\r\n');
}

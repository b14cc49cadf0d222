import { MAX_NOTE_LENGTH } from '../domain/limits';
import type { ProgressEntry } from '../domain/schemas';
import type { RecordId } from './records';

/** Holds 100 entries without a note, or 25 with the longest note. */
const MAX_PAGE_BYTES = 20_000;
const MAX_ENTRY_BYTES_WITHOUT_NOTE = 200;
/** The length of the JSON escape `\u0001`. */
const MAX_BYTES_PER_CHARACTER = 6;

/** Consecutive entries of one project, stored as one record. */
export interface Page {
  id: RecordId;
  entries: readonly ProgressEntry[];
  /** An upper bound on the serialized size of `entries`. */
  byteCount: number;
}

/** A page whose `id` is null still has to be written. */
export type DraftPage = Omit<Page, 'id'> & { id: RecordId | null };

export function estimateByteCount(entries: readonly ProgressEntry[]): number {
  return entries.reduce((byteCount, { note }) => {
    const characterCount = note === null ? 0 : Math.min(note.length, MAX_NOTE_LENGTH);
    return byteCount + MAX_ENTRY_BYTES_WITHOUT_NOTE + characterCount * MAX_BYTES_PER_CHARACTER;
  }, 0);
}

/** Splits `entries` into the stored pages that are unchanged and one draft for each other entry. */
function matchStoredPages(entries: readonly ProgressEntry[], storedPages: readonly Page[]) {
  const pagesByFirstEntry = new Map(storedPages.map((page) => [page.entries[0], page]));
  const pages: DraftPage[] = [];
  let index = 0;
  while (index < entries.length) {
    const storedPage = pagesByFirstEntry.get(entries[index]);
    if (storedPage?.entries.every((entry, offset) => entry === entries[index + offset])) {
      pages.push(storedPage);
      index += storedPage.entries.length;
    } else {
      const singleEntry = entries.slice(index, index + 1);
      pages.push({ id: null, entries: singleEntry, byteCount: estimateByteCount(singleEntry) });
      index += 1;
    }
  }
  return pages;
}

/**
 * Divides `entries` into pages, keeping the stored pages whose entries are unchanged. Neighbours
 * that fit in one page are merged, so pages stay over half full on average: one entry appended to
 * pages of 100 and 40 gives the same 100 and a new page of 41.
 */
export function paginateEntries(
  entries: readonly ProgressEntry[],
  storedPages: readonly Page[],
): DraftPage[] {
  const pages: DraftPage[] = [];
  for (const page of matchStoredPages(entries, storedPages)) {
    const lastPage = pages[pages.length - 1];
    if (lastPage && lastPage.byteCount + page.byteCount <= MAX_PAGE_BYTES) {
      pages[pages.length - 1] = {
        id: null,
        entries: lastPage.entries.concat(page.entries),
        byteCount: lastPage.byteCount + page.byteCount,
      };
    } else {
      pages.push(page);
    }
  }
  return pages;
}

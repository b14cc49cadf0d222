import * as v from 'valibot';

import { countEntries } from '../domain/appData';
import {
  type ProgressEntry,
  projectSchema,
  scheduledNotificationSchema,
  settingsSchema,
} from '../domain/schemas';
import type { KeyValueStore } from '../services/types';
import { findInconsistency } from './consistency';
import { createEntryListSchema } from './entryListSchema';
import { createProjectLayout, type Layout, type ProjectLayout } from './layout';
import { listRecordIds, type ManifestContents } from './manifest';
import { estimateByteCount, type Page } from './pages';
import { parseRecord, type RecordId, toRecordKey } from './records';

const notificationsSchema = v.array(scheduledNotificationSchema);

type RecordTexts = ReadonlyMap<RecordId, string | null | undefined>;

function parseProjectLayout(
  [recordId, ...pageIds]: ManifestContents['projects'][number],
  texts: RecordTexts,
  pageSchema: v.GenericSchema<ProgressEntry[]>,
): ProjectLayout | null {
  const project = parseRecord(recordId, texts.get(recordId), projectSchema);
  if (!project) return null;
  const pages: Page[] = [];
  for (const id of pageIds) {
    const entries = parseRecord(id, texts.get(id), pageSchema);
    if (!entries) return null;
    pages.push({ id, entries, byteCount: estimateByteCount(entries) });
  }
  const entries = pages.flatMap((page) => page.entries);
  return createProjectLayout({ project, entries }, recordId, pages);
}

function parseLayout(contents: ManifestContents, texts: RecordTexts): Layout | null {
  const { settings: settingsId, notifications: notificationsId } = contents;
  const settings = parseRecord(settingsId, texts.get(settingsId), settingsSchema);
  const notifications = parseRecord(
    notificationsId,
    texts.get(notificationsId),
    notificationsSchema,
  );
  const pageSchema = v.pipe(createEntryListSchema(), v.nonEmpty());
  const projects = contents.projects.map((ids) => parseProjectLayout(ids, texts, pageSchema));
  if (!settings || !notifications || !projects.every((project) => project !== null)) return null;

  const data = { settings, projects: projects.map(({ tracked }) => tracked), notifications };
  const isValid =
    projects.length === contents.projectCount &&
    countEntries(data) === contents.entryCount &&
    findInconsistency(data.projects) === null;
  return isValid ? { data, settingsId, notificationsId, projects } : null;
}

/**
 * Reads and validates every record that the manifest lists. Resolves to null when any is missing
 * or invalid, and rejects when reading fails.
 */
export async function readLayout(
  keyValueStore: KeyValueStore,
  contents: ManifestContents,
): Promise<Layout | null> {
  const ids = listRecordIds(contents);
  const texts = await keyValueStore.readValues(ids.map(toRecordKey));
  return parseLayout(contents, new Map(ids.map((id, index) => [id, texts[index]])));
}

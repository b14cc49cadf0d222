import * as v from 'valibot';

import { type AppData, countEntries, type TrackedProject } from '../domain/appData';
import { formatCount, formatNumber } from '../domain/format';
import { sortEntries } from '../domain/ledger';
import { MAX_BACKUP_BYTES, MAX_ENTRY_COUNT, MAX_PROJECT_COUNT } from '../domain/limits';
import { createFailure, createSuccess, type Failure, type Result } from '../domain/result';
import {
  type ProgressEntry,
  projectSchema,
  SCHEMA_VERSION,
  settingsSchema,
  timestampSchema,
} from '../domain/schemas';
import type { PickedFile } from '../services/types';
import { describeBackupIssue } from './backupIssues';
import { findInconsistency } from './consistency';
import { createEntryListSchema } from './entryListSchema';
import { hasNewerSchemaVersion, parseJson } from './json';

export interface Backup {
  /** `notifications` is empty: scheduled notifications belong to one phone. */
  data: AppData;
  exportedAt: string;
}

const BACKUP_FORMAT = 'countback-backup';

const FOREIGN_MESSAGE = 'This file is not a Countback backup. Choose an exported .json backup.';
const DAMAGED_MESSAGE = 'This backup is incomplete or damaged. Try another copy of it.';
const NEWER_MESSAGE =
  'This backup comes from a newer version of Countback. To restore it, update the app.';
const UNREADABLE_MESSAGE = 'This file could not be read. Try choosing it again.';
const OVERSIZED_MESSAGE = `This file is too large. A backup can be up to ${MAX_BACKUP_BYTES / 1_000_000} MB.`;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT) });

const backupSchema = v.object({
  ...headerSchema.entries,
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  // The counts reveal a project or entry that was lost without breaking the JSON.
  projectCount: v.number(),
  entryCount: v.number(),
  settings: settingsSchema,
  projects: v.array(projectSchema),
  entries: v.lazy(createEntryListSchema),
});

type BackupDocument = v.InferOutput<typeof backupSchema>;

// Unlike `v.array`, it does not visit the items.
const listSchema = v.custom<unknown[]>(Array.isArray);
const listsSchema = v.object({ projects: listSchema, entries: listSchema });

/** Not indented, which keeps the largest possible backup under `MAX_BACKUP_BYTES`. */
export function serializeBackup(data: AppData, exportedAt: string): string {
  const document: BackupDocument = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    projectCount: data.projects.length,
    entryCount: countEntries(data),
    settings: data.settings,
    projects: data.projects.map(({ project }) => project),
    entries: data.projects.flatMap(({ entries }) => entries),
  };
  return JSON.stringify(document);
}

function createContentFailure(cause: string): Failure {
  return createFailure(`This backup cannot be restored. ${cause}`);
}

/** Runs before the items are validated, so that the refusal is quick. */
function findLimitFailure(document: unknown): Failure | null {
  if (!v.is(listsSchema, document)) return null;
  const limits = [
    { noun: 'projects', count: document.projects.length, maxCount: MAX_PROJECT_COUNT },
    { noun: 'entries', count: document.entries.length, maxCount: MAX_ENTRY_COUNT },
  ];
  const limit = limits.find(({ count, maxCount }) => count > maxCount);
  if (!limit) return null;
  return createContentFailure(
    `It has ${formatNumber(limit.count)} ${limit.noun}, and Countback holds up to ${formatNumber(limit.maxCount)}.`,
  );
}

function findCountMismatch({ projects, projectCount, entries, entryCount }: BackupDocument) {
  if (projects.length !== projectCount) {
    return `It should hold ${formatCount(projectCount, 'project')} but holds ${formatNumber(projects.length)}.`;
  }
  if (entries.length !== entryCount) {
    return `It should hold ${formatCount(entryCount, 'entry', 'entries')} but holds ${formatNumber(entries.length)}.`;
  }
  return null;
}

function groupEntries({ projects, entries }: BackupDocument): Result<TrackedProject[]> {
  const entriesByProjectId = new Map<string, ProgressEntry[]>(projects.map(({ id }) => [id, []]));
  for (const entry of entries) {
    const projectEntries = entriesByProjectId.get(entry.projectId);
    if (!projectEntries) {
      return createContentFailure(`An entry dated ${entry.date} belongs to a missing project.`);
    }
    projectEntries.push(entry);
  }
  return createSuccess(
    projects.map((project) => ({
      project,
      entries: sortEntries(entriesByProjectId.get(project.id) ?? []),
    })),
  );
}

function validateDocument(document: unknown): Result<Backup> {
  if (!v.is(headerSchema, document)) return createFailure(FOREIGN_MESSAGE);
  if (hasNewerSchemaVersion(document)) return createFailure(NEWER_MESSAGE);
  const limitFailure = findLimitFailure(document);
  if (limitFailure) return limitFailure;

  // The empty `message` replaces valibot's default messages and keeps those of the schemas.
  const result = v.safeParse(backupSchema, document, { abortEarly: true, message: '' });
  if (!result.success) return createContentFailure(describeBackupIssue(result.issues[0]));
  const projects = groupEntries(result.output);
  if (!projects.ok) return projects;
  const inconsistency = findInconsistency(projects.value) ?? findCountMismatch(result.output);
  if (inconsistency) return createContentFailure(inconsistency);

  const { settings, exportedAt } = result.output;
  const data = { settings, projects: projects.value, notifications: [] };
  return createSuccess({ data, exportedAt });
}

/** Validates all of `text`. A failure's message names the cause for the user. */
export function parseBackup(text: string): Result<Backup> {
  if (text.length > MAX_BACKUP_BYTES) return createFailure(OVERSIZED_MESSAGE);
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const document = parseJson(json);
  if (document !== undefined) return validateDocument(document);
  const isPartOfBackup =
    json.includes(`"${BACKUP_FORMAT}"`) || `{"format":"${BACKUP_FORMAT}"`.startsWith(json);
  return createFailure(isPartOfBackup ? DAMAGED_MESSAGE : FOREIGN_MESSAGE);
}

/** Never rejects. An oversized file is refused without being read. */
export async function readBackupFile(file: PickedFile): Promise<Result<Backup>> {
  if (file.byteCount > MAX_BACKUP_BYTES) return createFailure(OVERSIZED_MESSAGE);
  return file.readText().then(parseBackup, () => createFailure(UNREADABLE_MESSAGE));
}

import * as v from 'valibot';

import { SCHEMA_VERSION } from '../domain/schemas';
import { hasNewerSchemaVersion, parseJson } from './json';
import { type RecordId, recordIdSchema } from './records';

/**
 * AsyncStorage on iOS keeps a value of over 1,024 characters in a file, which it replaces
 * atomically. To store a shorter value it deletes that file first, and an interruption then loses
 * the key. Padding keeps the manifest in a file.
 */
const MIN_MANIFEST_LENGTH = 1_025;

/** The id of a project's record and then those of its pages, separated by spaces. */
const idListSchema = v.pipe(
  v.string(),
  v.transform((idList) => idList.split(' ')),
  v.tupleWithRest([recordIdSchema], recordIdSchema),
);

const contentsSchema = v.object({
  settings: recordIdSchema,
  notifications: recordIdSchema,
  projects: v.array(idListSchema),
  // The counts reveal a project, page or entry that was lost without breaking the JSON.
  projectCount: v.number(),
  entryCount: v.number(),
});

const manifestSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  contents: v.nullable(contentsSchema),
});

export type ManifestContents = v.InferOutput<typeof contentsSchema>;

export type ParsedManifest =
  { status: 'valid'; contents: ManifestContents } | { status: 'empty' | 'corrupt' | 'newer' };

/** @param contents Null declares the store empty, whatever records it holds. */
export function serializeManifest(contents: v.InferInput<typeof contentsSchema> | null): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, contents }).padEnd(MIN_MANIFEST_LENGTH);
}

export function parseManifest(text: string): ParsedManifest {
  const document = parseJson(text);
  if (hasNewerSchemaVersion(document)) return { status: 'newer' };
  const result = v.safeParse(manifestSchema, document, { abortEarly: true });
  if (!result.success) return { status: 'corrupt' };
  const { contents } = result.output;
  return contents ? { status: 'valid', contents } : { status: 'empty' };
}

export function listRecordIds(contents: ManifestContents): RecordId[] {
  return [contents.settings, contents.notifications].concat(contents.projects.flat());
}

import * as v from 'valibot';

import { SCHEMA_VERSION } from '../domain/schemas';

const newerDocumentSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.gtValue(SCHEMA_VERSION)),
});

/** Returns undefined, which JSON cannot represent, when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** True for a manifest or backup that a later version of the app wrote. */
export function hasNewerSchemaVersion(document: unknown): boolean {
  return v.is(newerDocumentSchema, document);
}

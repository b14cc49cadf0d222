import * as v from 'valibot';

import { formatNumber } from '../domain/format';
import { projectSchema } from '../domain/schemas';

const MAX_QUOTED_LENGTH = 40;

const namedProjectSchema = v.pick(projectSchema, ['name']);

function describeValue(value: unknown): string {
  // Only scalars are quoted: a nested value can be as large as the file.
  const text = typeof value === 'object' && value !== null ? '' : JSON.stringify(value);
  return text && text.length <= MAX_QUOTED_LENGTH ? ` (${text})` : '';
}

/** Names the object that holds the invalid field, and that field unless the object itself is invalid. */
function locateIssue(path: readonly v.IssuePathItem[]): { subject: string; field: unknown } {
  const [section, item, field] = path;
  if (!item) return { subject: 'The file', field: section?.key };
  if (typeof item.key !== 'number') return { subject: 'The settings section', field: item.key };

  const position = formatNumber(item.key + 1);
  if (section?.key === 'entries') return { subject: `Entry ${position}`, field: field?.key };
  const subject = v.is(namedProjectSchema, item.value)
    ? `The project “${item.value.name}”`
    : `Project ${position}`;
  return { subject, field: field?.key };
}

/** `The project “Essay” has an invalid totalAmount (0).`, then the rule's own message, if any. */
export function describeBackupIssue(issue: v.BaseIssue<unknown>): string {
  const { subject, field } = locateIssue(issue.path ?? []);
  if (typeof field !== 'string') return `${subject} is damaged.`;
  if (issue.input === undefined) return `${subject} has no ${field}.`;
  return `${subject} has an invalid ${field}${describeValue(issue.input)}. ${issue.message}`.trim();
}

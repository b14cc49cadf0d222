import type { SharedDaysOff } from '../domain/daysOff';
import { formatCount } from '../domain/format';

/** What shared days off do to the other projects; undefined when they touch none. */
export function describeSharedDaysOff({ changed, refused }: SharedDaysOff): string | undefined {
  const names = refused.map(({ name }) => name).join(', ');
  const sentences = [
    changed.length > 0 && `Changes ${formatCount(changed.length, 'other project')}.`,
    refused.length > 0 && `Not for ${names}: too few workdays would be left.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

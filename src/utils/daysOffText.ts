import type { Project } from '../domain/schemas';

/** Names the projects that shared days off leave out; undefined when there are none. */
export function describeRefusedProjects(refused: readonly Project[]): string | undefined {
  if (refused.length === 0) return undefined;
  const names = refused.map(({ name }) => name).join(', ');
  return `Not for ${names}: too few workdays would be left.`;
}

/** Opens the app on Home. */
export const HOME_URL = 'countback://';

const PROJECT_URL_PATTERN = /^countback:\/{2,3}project\/([^/?#]+)\/?(?:[?#].*)?$/i;

export function createProjectUrl(projectId: string): string {
  return `${HOME_URL}project/${projectId}`;
}

/** The project id in a `countback://project/<id>` link; null for any other URL. */
export function parseProjectUrl(url: string): string | null {
  return PROJECT_URL_PATTERN.exec(url)?.[1] ?? null;
}

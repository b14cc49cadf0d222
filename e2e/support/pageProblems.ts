import type { ConsoleMessage, Page, Request } from '@playwright/test';

/**
 * Records console errors, uncaught errors, and requests to any origin but that of `baseUrl`.
 *
 * @returns A function that stops recording and returns one line for each problem.
 */
export function recordPageProblems(page: Page, baseUrl = ''): () => string[] {
  const problems: string[] = [];
  const recordError = (error: Error) => problems.push(`Uncaught error: ${error.message}`);

  function recordMessage(message: ConsoleMessage): void {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  }

  function recordRequest(request: Request): void {
    const isForeign = new URL(request.url()).origin !== new URL(baseUrl).origin;
    if (isForeign) problems.push(`Request to another origin: ${request.url()}`);
  }

  page.on('pageerror', recordError).on('console', recordMessage).on('request', recordRequest);
  return () => {
    page.off('pageerror', recordError).off('console', recordMessage).off('request', recordRequest);
    return problems;
  };
}

import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

export async function injectAxe(page: Page): Promise<void> {
  await page.addScriptTag({ content: axeCore.source });
}

/** One line for each element with a serious or critical violation. Call `injectAxe` first. */
export function listAxeFindings(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
  });
}

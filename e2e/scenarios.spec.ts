import { expect } from '@playwright/test';

import { SCENARIOS } from '../dev/scenarios';
import { injectAxe, listAxeFindings } from './support/axe';
import { listControlProblems } from './support/controlAudit';
import { LARGE_FONT_PHONE, SMALL_PHONE, SMALL_RIGHT_TO_LEFT_PHONE } from './support/devices';
import { listLayoutProblems } from './support/layoutAudit';
import { recordPageProblems } from './support/pageProblems';
import { COLOR_SCHEMES, openScenario, setColorScheme } from './support/preview';
import { test } from './support/sharedPage';

for (const [name, { expectedError }] of Object.entries(SCENARIOS)) {
  test.describe(name, () => {
    let stopRecording: () => string[];

    test.beforeEach(({ sharedPage: page, baseURL }) => {
      stopRecording = recordPageProblems(page, baseURL);
    });

    test.afterEach(() => {
      const expectedProblems = expectedError ? [expect.stringContaining(expectedError)] : [];
      expect(stopRecording(), 'console errors and foreign requests').toEqual(expectedProblems);
    });

    test('is accessible', async ({ sharedPage: page }) => {
      await openScenario(page, name, SMALL_PHONE);
      await injectAxe(page);

      expect.soft(await page.evaluate(listControlProblems), 'controls').toEqual([]);
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        expect.soft(await listAxeFindings(page), `axe in ${colorScheme} mode`).toEqual([]);
      }
    });

    test('fits 320 pt at 200% font', async ({ sharedPage: page }) => {
      await openScenario(page, name, LARGE_FONT_PHONE);

      expect(await page.evaluate(listLayoutProblems)).toEqual([]);
    });

    test('fits 320 pt in right-to-left', async ({ sharedPage: page }) => {
      await openScenario(page, name, SMALL_RIGHT_TO_LEFT_PHONE);

      expect(await page.evaluate(listLayoutProblems)).toEqual([]);
    });
  });
}

import { test as baseTest, type Page } from '@playwright/test';

import { holdToasts } from './preview';

/**
 * Gives each worker one page for all its scenarios, so that Chromium compiles the bundle once. A
 * scenario keeps its data in memory, so a navigation resets it.
 */
export const test = baseTest.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale, timezoneId, deviceScaleFactor, contextOptions } = project.use;
      const page = await browser.newPage({
        ...contextOptions,
        baseURL,
        locale,
        timezoneId,
        deviceScaleFactor,
      });
      await holdToasts(page);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
});

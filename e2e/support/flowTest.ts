import { test as baseTest, expect } from '@playwright/test';

import { recordPageProblems } from './pageProblems';
import { holdToasts } from './preview';

/** A test on a fresh page. It also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, provide) => {
    await holdToasts(page);
    const stopRecording = recordPageProblems(page, baseURL);
    await provide(page);
    expect(stopRecording()).toEqual([]);
  },
});

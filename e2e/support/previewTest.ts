import { test as baseTest, expect } from '@playwright/test';
import { collectProblems } from './collectProblems';

/** Fails a test in which the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = collectProblems(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

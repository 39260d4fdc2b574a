import { test as baseTest, expect } from '@playwright/test';

/** Fails a test in which the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

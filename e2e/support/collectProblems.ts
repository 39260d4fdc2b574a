import type { Page } from '@playwright/test';

/** Returns an array that receives every warning, error and uncaught exception of `page`. */
export function collectProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

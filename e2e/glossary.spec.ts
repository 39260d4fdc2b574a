import { expect } from '@playwright/test';
import { openPreview, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test.use({ viewport: { width: 320, height: 568 } });

test('a learner on a small phone jumps to letters, searches and opens the topic of a term', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Glossary');

  for (const [letter, firstTerm] of [
    ['T', 'Tangent'],
    ['Z', 'Zero error'],
    ['B', 'Balanced'],
  ]) {
    await pressControl(page, `Jump to ${letter}`, 'radio');
    await expect(page.getByRole('button', { name: firstTerm }).first()).toBeInViewport({
      ratio: 0.9,
    });
    await expect(page.getByRole('heading', { name: letter, exact: true })).toBeInViewport();
    await expect(page.getByRole('radio', { name: `Jump to ${letter}` })).toBeChecked();
  }

  await page.getByLabel('Search terms').fill('xyzzy');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.getByLabel('Search terms').fill('limewater');
  await pressControl(page, /^Limewater/);
  await pressControl(page, 'Open the topic');
  await expect(page.getByRole('heading', { name: 'Chemical analysis' })).toBeVisible();
});

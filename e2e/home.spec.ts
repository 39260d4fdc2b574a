import { expect } from '@playwright/test';
import { openPreview } from './support/previewActions';
import { test } from './support/previewTest';

for (const width of [320, 360, 380]) {
  test(`Home's labelled links are visible, with the chips on one line, at a width of ${width}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    await openPreview(page, { learner: 'regular' });
    await expect(page.getByText('Settings', { exact: true })).toBeVisible();

    const firstBounds = await page.getByRole('button', { name: 'Glossary' }).boundingBox();
    const lastBounds = await page.getByRole('button', { name: 'Progress' }).boundingBox();

    expect(lastBounds?.y).toBe(firstBounds?.y);
  });
}

import { expect } from '@playwright/test';
import { openPreview, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Study', 'tab');
});

test('the three links of Study share one row on a small phone', async ({ page }) => {
  const firstBox = await page.getByRole('button', { name: 'Bookmarks' }).boundingBox();
  const lastBox = await page.getByRole('button', { name: 'Exam Skills' }).boundingBox();

  expect(lastBox.y).toBe(firstBox.y);
});

test('pressing a clipped section chip scrolls it into view', async ({ page }) => {
  await pressControl(page, 'Bonding and structure');
  const chip = page.getByRole('radio', { name: 'Definitions' });
  await expect(chip).not.toBeInViewport({ ratio: 1 });
  const { x, y, height } = await chip.boundingBox();

  // A locator's click would scroll the chip into view itself.
  await page.mouse.click(x + 20, y + height / 2);

  await expect(chip).toBeInViewport({ ratio: 1 });
});

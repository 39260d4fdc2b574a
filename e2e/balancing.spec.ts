import { expect } from '@playwright/test';
import { openPreview, pressControl, reloadPreview } from './support/previewActions';
import { test } from './support/previewTest';

test('a learner builds an equation, follows a hint, saves the working and finishes it after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, /^Balancing/);
  await pressControl(page, 'Formula picker');
  await pressControl(page, /^H 2$/, 'checkbox');
  await pressControl(page, /^O 2$/, 'checkbox');
  await pressControl(page, 'Now the products');
  await pressControl(page, 'Molecules', 'radio');
  await pressControl(page, /^H 2 O$/, 'checkbox');
  await pressControl(page, 'Use this equation');

  await pressControl(page, 'Hint');
  await expect(page.getByText('Look at oxygen next')).toBeInViewport();
  await pressControl(page, 'Next hint');
  await pressControl(page, 'Next hint');
  await expect(page.getByText('Put 2 in front of H₂O')).toBeInViewport();
  await pressControl(page, 'Increase H 2 O');
  await pressControl(page, 'Save working');
  await page.getByRole('textbox', { name: 'Label' }).fill('Water homework');
  await pressControl(page, /^Save$/);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await reloadPreview(page);
  await pressControl(page, /^Progress/);
  await pressControl(page, /workings/i, 'radio');
  await pressControl(page, /^Water homework/);
  await expect(page.getByLabel('2 in front of H 2 O')).toBeVisible();
  await pressControl(page, /^Increase H 2$/);
  await expect(page.getByText('Balanced', { exact: true })).toBeInViewport();
});

import { expect } from '@playwright/test';
import { openPreview, pressControl, reloadPreview } from './support/previewActions';
import { test } from './support/previewTest';

test('a learner lists bonds, finds ΔH, works back to a bond energy and reopens the working', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, /^Energy changes coach/);
  await pressControl(page, 'Add a bond broken');
  await pressControl(page, 'H–H');
  await pressControl(page, 'Add a bond broken');
  await pressControl(page, 'Cl–Cl');
  await pressControl(page, 'Add a bond made');
  await page.getByRole('textbox', { name: /type another/ }).fill('Cl-H');
  await pressControl(page, 'Add this bond');
  await page.getByRole('textbox', { name: 'Number of H–Cl bonds made' }).fill('2');
  await pressControl(page, 'Calculate');
  await expect(page.getByLabel('−185 kilojoules per mole', { exact: true })).toBeVisible();
  await expect(page.getByText('Exothermic', { exact: true })).toBeVisible();
  await pressControl(page, 'Show a catalyst', 'switch');
  await expect(page.getByRole('img', { name: /products are below.*catalyst/ })).toBeVisible();

  await pressControl(page, 'Edit bonds');
  await pressControl(page, 'A bond energy', 'radio');
  await pressControl(page, 'H–Cl', 'radio');
  await page.getByRole('textbox', { name: /Overall energy change/ }).fill('183');
  await pressControl(page, 'Change sign');
  await pressControl(page, 'Calculate');
  await pressControl(page, 'Save working');
  await pressControl(page, /^Save$/);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await reloadPreview(page);
  await pressControl(page, /^Progress/);
  await pressControl(page, 'Saved workings', 'radio');
  await pressControl(page, /^H–Cl bond energy/);
  await expect(page.getByLabel('431 kilojoules per mole', { exact: true })).toBeVisible();
});

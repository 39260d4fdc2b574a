import { expect } from '@playwright/test';
import { openPreview, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test('a number key inserts at the cursor of a coach’s field', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, /^Moles coach/);
  const field = page.getByRole('textbox', { name: 'Mass, m' });
  await field.pressSequentially('125');
  await field.press('ArrowLeft');
  await field.press('ArrowLeft');

  await pressControl(page, 'Decimal point');
  await expect(field).toHaveValue('1.25');

  await field.focus();
  await page.keyboard.type('0');
  await expect(field).toHaveValue('1.025');
});

test('the second tap on a sheet’s button does not reach the screen below', async ({ page }) => {
  await openPreview(page, { learner: 'regular' });
  await pressControl(page, /^Progress/);
  await pressControl(page, /history/i, 'radio');
  const deleteButtons = page.getByRole('button', { name: /^Delete ./ });
  await deleteButtons.first().click();

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .dblclick();

  await deleteButtons.first().click({ trial: true });
  await expect(page.getByRole('heading', { name: 'Progress', exact: true })).toBeVisible();
});

test('a sheet shows a scroll hint until its end is in view', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, /^Balancing/);
  await pressControl(page, /^Course equations|course equation/i);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByTestId('scroll-hint')).toBeVisible();

  await expect(async () => {
    await sheet.getByRole('button').last().hover();
    await page.mouse.wheel(0, 1000);
    await expect(sheet.getByTestId('scroll-hint')).toBeHidden({ timeout: 500 });
  }).toPass();
});

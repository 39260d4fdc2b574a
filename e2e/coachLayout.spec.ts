import { expect } from '@playwright/test';
import { chooseSpecies, fillField, openPreview, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test('a hint and the steppers are both in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await pressControl(page, /^Balancing/);
  await fillField(page, 'Type an equation', 'CH4 + O2 -> CO2 + H2O');
  await pressControl(page, 'Start balancing');

  await pressControl(page, 'Hint');

  await expect(page.getByText('Hint 1 of 3')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Increase H 2 O' })).toBeInViewport({ ratio: 1 });
});

test('the rate sliders stay in view beside the graph on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page);
  await pressControl(page, /^Rates coach/);

  await page.getByRole('img', { name: /^Graph of/ }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('slider', { name: 'Temperature' })).toBeInViewport({ ratio: 1 });
});

test('a change of rate is explained and drawn without scrolling on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page);
  await pressControl(page, /^Rates coach/);
  const curvePreview = page.getByTestId('curve-preview');
  const baselineMarkup = await curvePreview.innerHTML();

  await pressControl(page, 'Increase temperature');

  await expect(page.getByText(/^Particles move faster/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: /acid particles/ })).toBeInViewport({ ratio: 1 });
  await expect(curvePreview).toBeInViewport({ ratio: 1 });
  await expect.poll(() => curvePreview.innerHTML()).not.toBe(baselineMarkup);
});

test('a change of rate is explained without scrolling on a shorter phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openPreview(page);
  await pressControl(page, /^Rates coach/);

  await pressControl(page, 'Increase temperature');

  await expect(page.getByText(/^Particles move faster/)).toBeInViewport({ ratio: 1 });
});

test('the last presented energy step scrolls to the answer on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page, { learner: 'teacher' });
  await pressControl(page, /^Energy changes coach/);
  await pressControl(page, 'Choose a reaction');
  await pressControl(page, /^Burning methane/);
  await pressControl(page, 'Calculate');
  await pressControl(page, 'Show next step');

  await pressControl(page, 'Show the answer');

  await expect(page.getByText('Show a catalyst')).toBeVisible();
  await expect(page.getByTestId('result-value')).toBeInViewport({ ratio: 1 });
});

test('presented working scrolls without moving the values on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openPreview(page, { learner: 'teacher' });
  await pressControl(page, 'Concentration coach');
  await pressControl(page, 'Titration', 'radio');
  await fillField(page, 'Balanced equation', 'HCl + NaOH -> NaCl + H2O');
  await chooseSpecies(page, 'You know the concentration of', 'HCl');
  await pressControl(page, 'Mean titre', 'radio');
  await fillField(page, /^Concentration/, '0.1');
  await fillField(page, 'Volume in the flask', '25');
  await fillField(page, 'Mean titre', '20');
  await expect(page.getByText('The plan')).toBeInViewport();

  await pressControl(page, 'Calculate');
  while (await page.getByRole('button', { name: 'Show next step' }).isVisible()) {
    await pressControl(page, 'Show next step');
  }
  await pressControl(page, 'Show the answer');

  await expect(page.getByTestId('result-value')).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Mean titre' })).toBeInViewport();
});

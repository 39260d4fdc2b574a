import { expect } from '@playwright/test';
import { openPreview, pressControl, reloadPreview } from './support/previewActions';
import { test } from './support/previewTest';

async function moveSliderToEnd(page, name) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 4, y: height - 24 } });
}

async function openCoach(page) {
  await openPreview(page);
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, /^Rates coach/);
}

test('a learner speeds a reaction up, saves the conditions and reopens them', async ({ page }) => {
  await openCoach(page);
  await expect(page.getByTestId('particle')).toHaveCount(16);

  await moveSliderToEnd(page, 'Concentration');
  await expect(page.getByTestId('particle')).toHaveCount(32);
  await moveSliderToEnd(page, 'Surface area');
  await expect(page.getByText('Larger surface area', { exact: true })).toBeVisible();
  await pressControl(page, 'Catalyst', 'switch');
  await expect(page.getByRole('img', { name: /Collision frequency ×\s8/ })).toBeVisible();
  await pressControl(page, 'Save working');
  await pressControl(page, /^Save$/);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await reloadPreview(page);
  await pressControl(page, /^Progress/);
  await pressControl(page, 'Saved workings', 'radio');
  await pressControl(page, /^20.*powder, catalyst/);
  await expect(page.getByRole('img', { name: /Rate of reaction ×\s24/ })).toBeVisible();
});

test('the particles are still moving after a whole cycle', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  await openCoach(page);
  const particle = page.getByTestId('particle').first();
  await particle.waitFor();

  await page.clock.fastForward(60_000);
  await page.clock.runFor(100);
  const style = await particle.getAttribute('style');
  await page.clock.runFor(500);

  await expect(particle).not.toHaveAttribute('style', style);
});

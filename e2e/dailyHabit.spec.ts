import { expect } from '@playwright/test';
import { openPreview, playQuestions, pressControl, reloadPreview } from './support/previewActions';
import { test } from './support/previewTest';

test('a learner extends a streak, tidies the history, sets a reminder and then resets', async ({
  page,
}) => {
  await openPreview(page, { learner: 'regular' });
  await pressControl(page, 'Challenge', 'tab');
  await pressControl(page, /^Start/);
  await playQuestions(page, [true, true, false, true, true]);
  await expect(page.getByText('+80 XP').last()).toBeVisible();
  await pressControl(page, /^Done/);
  await expect(page.getByRole('heading', { name: '7 day streak' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^14:1\d:\d\d$/);

  await pressControl(page, 'Home', 'tab');
  await pressControl(page, /^Progress/);
  await pressControl(page, 'Quiz history', 'radio');
  await pressControl(page, /^Delete Daily Challenge, Today/);
  await pressControl(page, /^Delete$/);
  await expect(page.getByText(/^Today · 4 of 5/)).toBeHidden();

  await reloadPreview(page);
  await expect(page.getByRole('button', { name: '7 day streak' })).toBeVisible();
  await pressControl(page, /^Settings/);
  await pressControl(page, 'Daily reminder', 'switch');
  await pressControl(page, /^Time/);
  await pressControl(page, '19:30', 'radio');
  await expect(page.getByRole('button', { name: 'Time 19:30' })).toBeVisible();

  await pressControl(page, 'Reset all progress');
  await pressControl(page, 'Reset everything');
  await expect(page.getByRole('button', { name: '0 day streak' })).toBeVisible();
  await reloadPreview(page);
  await expect(page.getByRole('button', { name: '0 XP', exact: true })).toBeVisible();
});

import { expect } from '@playwright/test';
import { openPreview, playQuestions, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test('a learner reads a note, takes a quiz, retries a mistake and keeps the XP after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Study', 'tab');
  await pressControl(page, 'Energy changes');
  await pressControl(page, 'Hand warmers and cold packs');
  await expect(page.getByText('Common mistake')).toBeVisible();
  await pressControl(page, 'Back');

  await pressControl(page, 'Quiz this topic');
  await pressControl(page, '5 questions', 'radio');
  await pressControl(page, 'Start quiz');
  await playQuestions(page, [true, false, true, true, true]);
  await expect(page.getByText('+40')).toBeVisible();

  await pressControl(page, 'Retry wrong ones');
  await playQuestions(page, [true]);
  await expect(page.getByText('+5')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: '45 XP' })).toBeVisible();
});

import { expect } from '@playwright/test';
import {
  content,
  enterAnswer,
  getShownQuestion,
  openPreview,
  playQuestions,
  pressControl,
  reloadPreview,
} from './support/previewActions';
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

  await reloadPreview(page);
  await expect(page.getByRole('button', { name: '45 XP' })).toBeVisible();
});

test('a learner drags an item of an ordering question to the end', async ({ page }) => {
  const { noteId } = content
    .listQuestionSummaries()
    .find(({ id }) => content.getQuestion(id)?.type === 'ordering');
  await openPreview(page);
  await pressControl(page, 'Study', 'tab');
  await page.getByLabel('Search notes').fill(content.getNote(noteId).title);
  await page
    .getByRole('button', { name: content.getNote(noteId).title })
    .first()
    .click();
  await pressControl(page, 'Try a question');
  while ((await getShownQuestion(page)).type !== 'ordering') {
    await enterAnswer(page, true);
    await pressControl(page, /^Check$/);
    await pressControl(page, 'Try another');
  }
  const tiles = page.getByRole('checkbox');
  const firstItem = (await tiles.first().getAttribute('aria-label')).slice('1: '.length);
  const handle = page.getByTestId('drag-handle-0');

  await handle.hover();
  await page.mouse.down();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 20, y + 500, { steps: 12 });
  await page.mouse.up();

  await expect(tiles.last()).toHaveAccessibleName(`${await tiles.count()}: ${firstItem}`);
});

test('the chosen option stays in view above the feedback', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openPreview(page);
  await pressControl(page, 'Practice', 'tab');
  await pressControl(page, 'Energy changes');
  await pressControl(page, 'Start quiz');
  while ((await getShownQuestion(page)).type !== 'mcq') {
    await playQuestions(page, [true]);
  }
  const firstOption = page.getByRole('radio').first();
  await firstOption.click();

  await pressControl(page, /^Check$/);

  await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
  await expect(firstOption).toBeInViewport({ ratio: 0.9 });
});

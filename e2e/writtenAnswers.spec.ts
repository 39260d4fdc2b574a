import { expect } from '@playwright/test';
import { openPreview, pressControl, reloadPreview } from './support/previewActions';
import { test } from './support/previewTest';

const QUESTION_TITLE = 'Diamond and graphite';
const ANSWER_TEXT = 'Both are giant covalent structures, but only graphite conducts.';

async function openQuestion(page) {
  await pressControl(page, 'Exam Skills');
  await pressControl(page, 'Choose a question');
  await pressControl(page, QUESTION_TITLE);
}

test('a learner writes an answer, keeps it after a reload and marks it by level', async ({
  page,
}) => {
  await openPreview(page);
  await openQuestion(page);
  await page.getByLabel('Your answer').pressSequentially(ANSWER_TEXT);

  await reloadPreview(page);
  await openQuestion(page);
  await expect(page.getByLabel('Your answer')).toHaveValue(ANSWER_TEXT);

  await pressControl(page, 'Check my answer');
  await expect(page.getByText('Model answer', { exact: true })).toBeVisible();
  await pressControl(page, 'Mark my answer');
  await pressControl(page, 'Not yet');
  await pressControl(page, 'Level 1');
  await pressControl(page, /^2 marks/);
  await expect(page.getByText('2 out of 6')).toBeInViewport();

  await pressControl(page, 'Done');
  await expect(page.getByRole('button', { name: QUESTION_TITLE })).toContainText('Marked 2 of 6');
});

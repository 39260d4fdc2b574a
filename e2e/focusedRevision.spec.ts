import { expect } from '@playwright/test';
import {
  getShownQuestion,
  openPreview,
  playQuestions,
  pressControl,
  reloadPreview,
} from './support/previewActions';
import { test } from './support/previewTest';

async function listServedQuestions(page, questionCount) {
  const questions = [];
  for (let index = 0; index < questionCount; index += 1) {
    questions.push(await getShownQuestion(page));
    await playQuestions(page, [true]);
  }
  return questions;
}

async function chooseCombinedFoundation(page) {
  await pressControl(page, 'Choose your course');
  await pressControl(page, 'Combined Science', 'radio');
  await pressControl(page, 'Foundation', 'radio');
  await expect(page.getByText('80 of 124 sections')).toBeVisible();
  await pressControl(page, 'Done');
}

test('a learner chooses Combined Foundation and is quizzed on that course only', async ({
  page,
}) => {
  await openPreview(page);
  await chooseCombinedFoundation(page);
  await reloadPreview(page);

  await pressControl(page, 'Quantitative chemistry');
  await expect(page.getByText('Moles of gas')).toBeHidden();
  await pressControl(page, 'Quiz this topic');
  await pressControl(page, '5 questions', 'radio');
  await pressControl(page, 'Start quiz');

  for (const question of await listServedQuestions(page, 5)) {
    expect(question).toMatchObject({ tier: 'both', course: 'both' });
  }
});

test('a learner’s mistakes come back the next day as a review', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Suggested');
  await pressControl(page, 'Start quiz');
  await playQuestions(page, [true, false, true, false, true]);
  await pressControl(page, 'Done');
  await expect(page.getByText(/to review/)).toBeHidden();

  await openPreview(page, { date: '2027-01-12T17:00', seed: 'next-day' });
  await expect(page.getByRole('button', { name: 'Exam Skills' })).toBeInViewport({ ratio: 1 });
  await pressControl(page, '2 questions to review');
  await playQuestions(page, [true, true]);
  await pressControl(page, 'Done');

  await expect(page.getByRole('button', { name: '50 XP' })).toBeVisible();
  await expect(page.getByText(/to review/)).toBeHidden();
});

test('a learner makes a section secure from the checklist', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Energy changes Not started');
  await pressControl(page, '0 of 5 sections secure');

  await pressControl(page, /^Quiz on/);
  await pressControl(page, 'Start quiz');
  await playQuestions(page, [false, true, true, true, true]);
  await pressControl(page, 'Done');

  await expect(page.getByRole('button', { name: /Secure$/ })).toBeVisible();
});

test('a teacher and a learner on another device get the same quiz from one code', async ({
  page,
  browser,
}) => {
  await openPreview(page, { learner: 'teacher' });
  await pressControl(page, 'Practice', 'tab');
  await pressControl(page, 'Set a class quiz');
  await pressControl(page, '5 questions', 'radio');
  await pressControl(page, 'Create code');
  const label = await page.getByRole('img', { name: /^Class code/ }).getAttribute('aria-label');
  await pressControl(page, 'Run this quiz');
  const expectedQuestions = await listServedQuestions(page, 5);

  const learnerPage = await browser.newPage();
  await openPreview(learnerPage, { seed: 'learner' });
  await chooseCombinedFoundation(learnerPage);
  await pressControl(learnerPage, 'Practice', 'tab');
  await pressControl(learnerPage, 'Enter a code');
  await learnerPage.getByRole('textbox').fill(label.replace('Class code', '').toLowerCase());
  await pressControl(learnerPage, 'Start quiz');

  expect(await listServedQuestions(learnerPage, 5)).toEqual(expectedQuestions);
  await learnerPage.close();
});

test('a small phone scrolls to the subtopics when they are offered', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await pressControl(page, 'Practice', 'tab');
  await pressControl(page, 'Quantitative chemistry');

  await pressControl(page, 'Choose subtopics', 'radio');

  await expect(page.getByRole('checkbox').first()).toBeInViewport({ ratio: 1 });
});

test('a small phone scrolls to the message about too few taught topics', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await pressControl(page, /^Choose your course/);

  for (let index = 2; index < 10; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }

  await expect(page.getByText('Keep at least 3 topics')).toBeInViewport({ ratio: 1 });
});

import { expect, type Page } from '@playwright/test';
import { createAnswer } from '../../dev/samples/playAttempt';
import { CONTENT_FILES } from '../../src/content/contentFiles';
import { createContent } from '../../src/content/createContent';
import { getPlainText } from '../../src/helpers/notes/inlineMarkup';
import { formatForSpeech } from '../../src/helpers/text/getSpokenText';
import type { Question } from '../../src/types/questions';

export const content = createContent(CONTENT_FILES);

type Role = Parameters<Page['getByRole']>[0];

function getSpokenName(text: string): string {
  return formatForSpeech(getPlainText(text));
}

/** `parameters` are the URL parameters that docs/development.md lists. */
export function createPreviewPath(parameters: Record<string, string> = {}): string {
  return `/?${new URLSearchParams({ date: '2027-01-11T09:41', seed: 'e2e', ...parameters })}`;
}

export async function openPreview(
  page: Page,
  parameters: Record<string, string> = {},
): Promise<void> {
  await page.goto(createPreviewPath(parameters));
  await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: 90_000 });
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).last().click();
}

export async function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  await page.getByRole('textbox', { name }).fill(text);
}

export async function chooseSpecies(
  page: Page,
  prompt: string,
  formulaText: string,
): Promise<void> {
  await page
    .getByRole('radiogroup', { name: prompt })
    .getByText(formulaText, { exact: true })
    .click();
}

export async function chooseUnit(page: Page, pickerName: RegExp, unit: string): Promise<void> {
  await pressControl(page, pickerName);
  await page.getByRole('dialog').getByText(unit, { exact: true }).click();
}

export async function getShownQuestion(page: Page): Promise<Question> {
  const testId = await page
    .getByTestId(/^question-/)
    .filter({ visible: true })
    .last()
    .getAttribute('data-testid');
  const question = content.getQuestion(testId?.replace('question-', '') ?? '');
  if (!question) {
    throw new Error(`The content has no question for testId ${testId}`);
  }
  return question;
}

async function arrangeItems(page: Page, items: string[]): Promise<void> {
  const tiles = page.getByRole('checkbox');
  // The first swap always moves something, so Check is enabled even if the target is the start order.
  await tiles.nth(0).click();
  await tiles.nth(1).click();
  for (const [targetIndex, item] of items.entries()) {
    const names = await tiles.evaluateAll(elements =>
      elements.map(element => element.ariaLabel?.slice('1: '.length)),
    );
    await tiles.nth(names.indexOf(getSpokenName(item))).click();
    await tiles.nth(targetIndex).click();
  }
}

/** Enters a right or wrong answer to the question on screen, without checking it. */
export async function enterAnswer(page: Page, isCorrect: boolean): Promise<void> {
  const answer = createAnswer(await getShownQuestion(page), isCorrect);
  if (typeof answer === 'string') {
    await page.getByRole('radio', { name: getSpokenName(answer), exact: true }).click();
  } else if (Array.isArray(answer)) {
    await arrangeItems(page, answer);
  } else {
    await page.getByRole('textbox', { name: 'Your answer' }).fill(String(answer.value));
    if (answer.unit) {
      await pressControl(page, /^Unit:/);
      await page
        .getByRole('radio')
        .filter({ has: page.getByText(answer.unit, { exact: true }) })
        .click();
    }
  }
}

/** Answers one question for each of `results`, moving on after each. */
export async function playQuestions(page: Page, results: boolean[]): Promise<void> {
  for (const isCorrect of results) {
    await enterAnswer(page, isCorrect);
    await pressControl(page, /^Check$/);
    await pressControl(page, /^(Next|See results)$/);
  }
}

/** Reloads once the app's writes are stored, because a reload aborts one that is in flight. */
export async function reloadPreview(page: Page): Promise<void> {
  // Reading IndexedDB queues behind its writes, so two equal reads mean that none is pending.
  const readStorage = async (): Promise<string> =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(async () => (await readStorage()) === (await readStorage())).toBe(true);
  await page.reload();
}

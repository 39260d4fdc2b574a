import type { Page } from '@playwright/test';
import { collectProblems } from '../support/collectProblems';
import { createPreviewPath } from '../support/previewActions';

export type Step = (page: Page) => Promise<unknown>;

/** One launch of the app. Each scene's steps start from where the previous scene ended. */
export type Journey = {
  parameters?: Record<string, string>;
  /** Matches the console error that the journey causes deliberately. */
  expectedProblem?: RegExp;
  scenes: Record<string, Step[]>;
};

const IDLE_DURATION_MS = 150;
const IDLE_TIMEOUT_MS = 1500;

/** Resolves once the document has not changed for `IDLE_DURATION_MS` and has been painted. */
export async function waitForIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ durationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let changeTime = performance.now();
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      do {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (performance.now() < Math.min(changeTime + durationMs, deadline));
      observer.disconnect();
    },
    { durationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Calls `visitScene` at each scene. Throws if a step fails or the page logs a problem. */
export async function playJourney(
  page: Page,
  { parameters, expectedProblem, scenes }: Journey,
  visitScene: (sceneName: string) => Promise<void>,
): Promise<void> {
  const problems = collectProblems(page);
  await page.goto(createPreviewPath(parameters));
  for (const [sceneName, steps] of Object.entries(scenes)) {
    try {
      for (const runStep of steps) {
        await runStep(page);
      }
    } catch (cause) {
      throw new Error(`Scene ${sceneName} was not reached: ${String(cause)}`, { cause });
    }
    await waitForIdle(page);
    await visitScene(sceneName);
  }
  const unexpectedProblems = problems.filter(problem => !expectedProblem?.test(problem));
  if (unexpectedProblems.length > 0) {
    throw new Error(`The page logged: ${unexpectedProblems.join('\n')}`);
  }
}

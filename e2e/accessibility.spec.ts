import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { findHorizontalOverflows, findSmallControls } from './support/findLayoutErrors';
import { playJourney, waitForIdle } from './tour/journey';
import { TOUR } from './tour/tour';

const FAILING_IMPACTS = ['serious', 'critical'];
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** axe skips the contrast of text that is scrolled out of view. */
const TALL_VIEWPORT = { width: 320, height: 2000 };
const AXE_RUNS = [
  { colorScheme: 'dark', viewport: TALL_VIEWPORT },
  { colorScheme: 'light', viewport: TALL_VIEWPORT },
  // This rule applies only to content that overflows.
  { colorScheme: 'light', viewport: SMALL_VIEWPORT, runOnly: ['scrollable-region-focusable'] },
];

test.use({ viewport: SMALL_VIEWPORT });

async function findAxeViolations(page, { colorScheme, viewport, runOnly }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitForIdle(page);
  // Legacy mode differs only for cross-origin frames, and saves opening a page for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], runOnly })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id} in ${colorScheme}: ${node.html} ${node.failureSummary}`),
    );
}

for (const journey of TOUR) {
  const [firstSceneName] = Object.keys(journey.scenes);

  test(`the journey from ${firstSceneName} is accessible on a small phone`, async ({ page }) => {
    const errors = [];

    await playJourney(page, journey, async sceneName => {
      const sceneErrors = [
        ...(await findHorizontalOverflows(page)),
        ...(await findSmallControls(page)),
      ];
      for (const axeRun of AXE_RUNS) {
        sceneErrors.push(...(await findAxeViolations(page, axeRun)));
      }
      errors.push(...sceneErrors.map(error => `${sceneName}: ${error}`));
    });

    expect(errors).toEqual([]);
  });
}

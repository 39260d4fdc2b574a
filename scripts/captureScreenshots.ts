import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { playJourney, waitForIdle, type Journey } from '../e2e/tour/journey';
import { TOUR } from '../e2e/tour/tour';
import { runWithPreview, type Preview } from './runWithPreview';
import { captureScrolledViews } from './screenshots/captureScrolledViews';
import { getVariantName, selectDevices, type Device } from './screenshots/variants';

const USAGE = 'Usage: npm run screenshots -- [scene regex] [--variant regex] [--output directory]';
const PAGE_COUNT = Math.min(availableParallelism() + 2, 8);
const STEP_TIMEOUT_MS = 60_000;

type Task = { journey: Journey; device: Device; sceneFilter: RegExp; outputDirectory: string };

/** Returns the journeys that have a scene matching `sceneFilter`, cut after the last such scene. */
function selectJourneys(sceneFilter: RegExp): Journey[] {
  return TOUR.flatMap(journey => {
    const scenes = Object.entries(journey.scenes);
    const lastIndex = scenes.findLastIndex(([sceneName]) => sceneFilter.test(sceneName));
    return lastIndex < 0
      ? []
      : { ...journey, scenes: Object.fromEntries(scenes.slice(0, lastIndex + 1)) };
  });
}

function deleteSceneFiles(directory: string, sceneName: string): void {
  mkdirSync(directory, { recursive: true });
  readdirSync(directory)
    .filter(fileName => fileName.startsWith(`${sceneName}.`))
    .forEach(fileName => rmSync(path.join(directory, fileName)));
}

async function captureJourney(
  { browser, baseURL }: Preview,
  { journey, device, sceneFilter, outputDirectory }: Task,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: device.viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await playJourney(page, journey, async sceneName => {
      for (const colorScheme of sceneFilter.test(sceneName) ? device.colourSchemes : []) {
        const directory = path.join(outputDirectory, getVariantName(device.name, colorScheme));
        deleteSceneFiles(directory, sceneName);
        await page.emulateMedia({ colorScheme });
        await waitForIdle(page);
        await captureScrolledViews(page, path.join(directory, sceneName));
      }
    });
  } finally {
    await page.close();
  }
}

/** Runs the tasks on `PAGE_COUNT` pages at once. A failed task does not stop the others. */
async function runTasks(preview: Preview, tasks: Task[]): Promise<void> {
  const queue = tasks.values();
  async function drainQueue(): Promise<void> {
    for (const task of queue) {
      await captureJourney(preview, task).catch((error: unknown) => {
        const [firstSceneName] = Object.keys(task.journey.scenes);
        console.error(`Journey ${firstSceneName} on ${task.device.name}: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: PAGE_COUNT }, drainQueue));
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', default: '' },
      output: { type: 'string', default: 'screenshots' },
    },
  });
  const sceneFilter = new RegExp(positionals.join('|'));
  const tasks = selectDevices(new RegExp(values.variant)).flatMap(device =>
    selectJourneys(sceneFilter).map(journey => ({
      journey,
      device,
      sceneFilter,
      outputDirectory: values.output,
    })),
  );
  if (tasks.length === 0) {
    throw new Error(
      `No scene matches ${sceneFilter} in a variant matching /${values.variant}/. ${USAGE}`,
    );
  }
  await runWithPreview(preview => runTasks(preview, tasks));
  console.log(`Saved to ${values.output}/<variant>/<scene>.png`);
}

captureScreenshots().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

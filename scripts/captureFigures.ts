import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';
import { runWithPreview, type Preview } from './runWithPreview';

const OUTPUT_DIRECTORY = 'screenshots/figures';
const VIEWPORT = { width: 1920, height: 1080 };
const USAGE =
  'Usage: npm run content:figures -- <topic id, figure kind or figure id>... [--width 320]';

async function captureSheets(page: Page, url: string, filePrefix: string): Promise<void> {
  await page.goto(url, { waitUntil: 'networkidle' });
  await page.evaluate('document.fonts.ready');
  const sheets = await page.locator('section').all();
  if (sheets.length === 0) {
    throw new Error(`No figure was rendered at ${url}. ${USAGE}`);
  }
  for (const [index, sheet] of sheets.entries()) {
    const filePath = `${filePrefix}-${index + 1}.png`;
    await sheet.screenshot({ path: filePath });
    console.log(filePath);
  }
}

async function captureGallery(
  { browser, baseURL }: Preview,
  selectors: string[],
  width: string,
): Promise<void> {
  const page = await browser.newPage({ viewport: VIEWPORT });
  page.on('pageerror', error => console.error(error));
  for (const show of selectors) {
    for (const theme of ['light', 'dark']) {
      const url = `${baseURL}gallery.html?${new URLSearchParams({ show, theme, width })}`;
      await captureSheets(page, url, `${OUTPUT_DIRECTORY}/${show}-${theme}`);
    }
  }
}

async function captureFigures(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { width: { type: 'string', default: '320' } },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  await runWithPreview(preview => captureGallery(preview, positionals, values.width), {
    page: 'dev/gallery.html',
  });
}

captureFigures().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

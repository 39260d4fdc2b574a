import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { build, preview, type InlineConfig } from 'vite';
import { findChromium } from './findChromium';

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
  config: InlineConfig,
  selectors: string[],
  width: string,
): Promise<void> {
  const server = await preview(config);
  try {
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
      const page = await browser.newPage({ viewport: VIEWPORT });
      page.on('pageerror', error => console.error(error));
      for (const show of selectors) {
        for (const theme of ['light', 'dark']) {
          const query = new URLSearchParams({ show, theme, width });
          const url = `${server.resolvedUrls?.local[0]}gallery.html?${query}`;
          await captureSheets(page, url, `${OUTPUT_DIRECTORY}/${show}-${theme}`);
        }
      }
    } finally {
      await browser.close();
    }
  } finally {
    await server.close();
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
  mkdirSync('build', { recursive: true });
  // A directory and a port of its own let several captures run at once.
  const outDir = mkdtempSync(path.resolve('build/gallery-'));
  const config: InlineConfig = {
    configFile: 'vite.config.mts',
    logLevel: 'error',
    build: { outDir, rolldownOptions: { input: path.resolve('dev/gallery.html') } },
    preview: { port: 0 },
  };
  try {
    await build(config);
    await captureGallery(config, positionals, values.width);
  } finally {
    rmSync(outDir, { recursive: true });
  }
}

captureFigures().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { build, preview, type InlineConfig } from 'vite';
import { findChromium } from './findChromium';

export type Preview = { browser: Browser; baseURL: string };

/** Serves a production build of `page` on the loopback address for as long as `runTask` runs. */
export async function runWithPreview(
  runTask: (preview: Preview) => Promise<void>,
  { page = 'dev/index.html', isJitless = false } = {},
): Promise<void> {
  mkdirSync('build', { recursive: true });
  // A directory and a port of its own let several scripts run at once.
  const outDir = mkdtempSync(path.resolve('build/preview-'));
  const config: InlineConfig = {
    configFile: 'vite.config.mts',
    logLevel: 'error',
    build: { outDir, rolldownOptions: { input: path.resolve(page) } },
    preview: { port: 0 },
  };
  await build(config);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Chromium would otherwise stall some launches to serialise a code cache.
    args: ['--v8-cache-options=none', ...(isJitless ? ['--js-flags=--jitless'] : [])],
  });
  const server = await preview(config);
  try {
    await runTask({ browser, baseURL: server.resolvedUrls?.local[0] ?? '' });
  } finally {
    await browser.close();
    await server.close();
    rmSync(outDir, { recursive: true });
  }
}

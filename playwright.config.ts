import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const OUTPUT_DIRECTORY = `../build/preview-${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${PORT}`,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    // A click can miss a control in a sheet that is still sliding. A test of motion opts back in.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build --logLevel error --outDir ${OUTPUT_DIRECTORY} && vite preview --outDir ${OUTPUT_DIRECTORY} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 120_000,
  },
});

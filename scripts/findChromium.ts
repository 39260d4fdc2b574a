import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(candidatePath => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH does not exist: ${CHROMIUM_PATH}`
        : `PATH has none of ${EXECUTABLE_NAMES.join(', ')}: install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

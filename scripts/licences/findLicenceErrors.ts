import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { createLicenceIndex, LICENCE_INDEX_PATH } from './createLicenceIndex';

/** `modulePaths` are those of both platforms' release bundles. */
export function findLicenceErrors(modulePaths: string[]): string[] {
  const storedIndex: unknown = JSON.parse(readFileSync(LICENCE_INDEX_PATH, 'utf8'));
  return isDeepStrictEqual(storedIndex, createLicenceIndex(modulePaths))
    ? []
    : [`${LICENCE_INDEX_PATH} does not match the bundled packages: run \`npm run licences:index\``];
}

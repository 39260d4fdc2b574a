import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createLicenceIndex, LICENCE_INDEX_PATH } from './licences/createLicenceIndex';
import { buildBundle } from './release/buildBundle';
import { PLATFORMS } from './release/runReactNative';

const OUTPUT_DIRECTORY = path.resolve('build/licences');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const modulePaths = PLATFORMS.flatMap(
  platform => buildBundle(platform, OUTPUT_DIRECTORY).modulePaths,
);
const index = createLicenceIndex(modulePaths);
writeFileSync(LICENCE_INDEX_PATH, `${JSON.stringify(index, null, 2)}\n`);
console.log(`Wrote ${index.licences.length} licences to ${LICENCE_INDEX_PATH}`);

import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findLicenceErrors } from './licences/findLicenceErrors';
import { buildBundle } from './release/buildBundle';
import { findAutolinkingErrors } from './release/findAutolinkingErrors';
import { findBundleErrors } from './release/findBundleErrors';
import { findCodegenErrors } from './release/findCodegenErrors';
import { PLATFORMS } from './release/runReactNative';

const OUTPUT_DIRECTORY = path.resolve('build/release');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const errors = [
  ...findAutolinkingErrors(),
  ...findCodegenErrors(path.join(OUTPUT_DIRECTORY, 'codegen')),
];
const bundledModulePaths: string[] = [];
for (const platform of PLATFORMS) {
  const { bytecodePath, modulePaths } = buildBundle(platform, OUTPUT_DIRECTORY);
  const byteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${modulePaths.length} modules`,
  );
  errors.push(...findBundleErrors(byteCount, modulePaths).map(error => `${platform}: ${error}`));
  bundledModulePaths.push(...modulePaths);
}
errors.push(...findLicenceErrors(bundledModulePaths));

for (const error of errors) {
  console.error(error);
  process.exitCode = 1;
}

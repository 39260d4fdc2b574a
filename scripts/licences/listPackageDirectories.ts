import { dependencies } from '../../package.json';

const PACKAGE_DIRECTORY_PATTERN = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

/**
 * The directory of each package that owns one of `modulePaths`, and of each direct dependency,
 * whose native code ships even if none of its modules does.
 */
export function listPackageDirectories(modulePaths: string[]): string[] {
  return [
    ...new Set([
      ...Object.keys(dependencies).map(name => `node_modules/${name}`),
      ...modulePaths.flatMap(modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
    ]),
  ].sort();
}

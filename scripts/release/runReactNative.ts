import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Runs the React Native CLI and returns its stdout. Throws if the exit code is not 0. */
export function runReactNative(cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runReactNative, type Platform } from './runReactNative';

type Bundle = {
  bytecodePath: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
};

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Resolves the compiler through react-native, because bytecode must match its Hermes version. */
function findHermesc(): string {
  const executablePath = HERMESC_PATHS[process.platform];
  if (executablePath === undefined) {
    throw new Error(`hermes-compiler has no hermesc for platform ${process.platform}`);
  }
  const reactNativeRequire = createRequire(path.resolve('node_modules/react-native/package.json'));
  const packageDirectory = path.dirname(reactNativeRequire.resolve('hermes-compiler/package.json'));
  return path.join(packageDirectory, 'hermesc', executablePath);
}

/** Builds the release bundle unminified, as Gradle and Xcode do for Hermes, and compiles it. */
export function buildBundle(platform: Platform, outputDirectory: string): Bundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache outlives a change to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  execFileSync(findHermesc(), ['-O', '-emit-binary', '-w', '-out', bytecodePath, bundlePath]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bytecodePath,
    modulePaths: sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PLATFORMS, runReactNative, type Platform } from './runReactNative';

type CliConfig = {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
};

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

export function findAutolinkingErrors(): string[] {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  return Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native' && hasNativeCode(packageName))
    .flatMap(packageName =>
      PLATFORMS.filter(platform => !config.dependencies[packageName]?.platforms[platform]).map(
        platform => `${platform}: autolinking does not find ${packageName}`,
      ),
    );
}

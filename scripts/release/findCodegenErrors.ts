import { execFileSync } from 'node:child_process';
import { PLATFORMS, runReactNative } from './runReactNative';

function readNativeProjectStatus(): string {
  return execFileSync('git', ['status', '--porcelain', '--', ...PLATFORMS], { encoding: 'utf8' });
}

/** Throws if codegen fails, and reports any file that it leaves in the native projects. */
export function findCodegenErrors(outputDirectory: string): string[] {
  const statusBefore = readNativeProjectStatus();
  for (const platform of PLATFORMS) {
    runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
  }
  const statusAfter = readNativeProjectStatus();
  return statusAfter === statusBefore ? [] : [`codegen changed the work tree:\n${statusAfter}`];
}

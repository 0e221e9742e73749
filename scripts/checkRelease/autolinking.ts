import { existsSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, PROJECT_ROOT, runTool, type Platform } from './project';
import { dependencies } from '../../package.json';

function hasNativeCode(packageName: string): boolean {
  return ['android', 'ios', 'apple'].some((directory) =>
    existsSync(path.join(PROJECT_ROOT, 'node_modules', packageName, directory)),
  );
}

function runAutolinking<Output>(command: string, platform: string): Output {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', args)) as Output;
}

/** React Native libraries and Expo modules are linked by separate commands. */
function listLinkedPackages(platform: Platform): string[] {
  const { dependencies: libraries } = runAutolinking<{
    dependencies: Record<string, { name: string; platforms: Record<Platform, unknown> }>;
  }>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.values(libraries).flatMap(({ name, platforms }) => (platforms[platform] ? name : [])),
    ...modules.map(({ packageName }) => packageName),
  ];
}

export function checkAutolinking(): string[] {
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  return PLATFORMS.flatMap((platform) => {
    const linkedPackages = listLinkedPackages(platform);
    return nativePackages
      .filter((packageName) => !linkedPackages.includes(packageName))
      .map((packageName) => `${packageName} has native code but is not linked on ${platform}`);
  });
}

import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { getPackageName } from './bundledModules';
import { PLATFORMS, type Platform } from './commands';

/** The part of `react-native config` that lists autolinked packages. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface PackageLock {
  packages: Record<string, { dev?: boolean }>;
}

function hasNativeCode(directory: string): boolean {
  return (
    existsSync(`${directory}/android/build.gradle`) ||
    existsSync(`${directory}/android/build.gradle.kts`) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

/** Includes transitive dependencies, because React Native autolinks only direct ones. */
export function listNativePackageNames(): string[] {
  const lock: PackageLock = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.entries(lock.packages)
    .filter(([directory, entry]) => directory.startsWith('node_modules/') && !entry.dev)
    .map(([directory]) => directory)
    .filter(directory => existsSync(directory) && hasNativeCode(directory))
    .map(getPackageName)
    .filter(name => name !== 'react-native');
}

export function findAutolinkingErrors(packageNames: string[], config: AutolinkingConfig): string[] {
  return packageNames.flatMap(name =>
    PLATFORMS.filter(platform => !config.dependencies[name]?.platforms[platform]).map(
      platform => `${platform}: native package "${name}" is not autolinked.`,
    ),
  );
}

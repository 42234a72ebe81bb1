import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { findAutolinkingErrors, listNativePackageNames } from './autolinking';
import {
  findToolingModules,
  getLargestPackages,
  splitBundle,
  type BundledModule,
  type PackageSize,
} from './bundledModules';
import {
  PLATFORMS,
  readReactNativeConfig,
  runCodegen,
  runHermesc,
  runMetro,
  type Platform,
} from './commands';
import { findNetworkUsages } from './networkUsage';

const OUTPUT_DIRECTORY = 'build/bundle';
const LARGEST_PACKAGE_COUNT = 10;

interface PlatformBuild {
  modules: BundledModule[];
  bytecodeBytes: number;
}

interface SizeReport {
  bytecodeBytes: number;
  largestPackages: PackageSize[];
}

function checkAutolinking(): string[] {
  const packageNames = listNativePackageNames();
  console.log(`Checking the autolinking of ${packageNames.length} native packages`);
  return findAutolinkingErrors(packageNames, JSON.parse(readReactNativeConfig()));
}

function buildPlatform(platform: Platform): PlatformBuild {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  console.log(`\n${platform}: running codegen, Metro and hermesc`);
  runCodegen(platform, `${OUTPUT_DIRECTORY}/codegen/${platform}`);
  runMetro(platform, bundlePath);
  runHermesc(bundlePath, bytecodePath);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    modules: splitBundle(readFileSync(bundlePath, 'utf8'), sourceMap.sources),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function printSizeReport({ bytecodeBytes, largestPackages }: SizeReport): void {
  console.log(`  Bytecode: ${bytecodeBytes.toLocaleString('en')} bytes`);
  console.log('  Largest packages, in bytes of unminified JavaScript:');
  for (const { name, bytes } of largestPackages) {
    console.log(`    ${bytes.toLocaleString('en').padStart(9)}  ${name}`);
  }
}

function checkToolingModules(platform: Platform, modules: BundledModule[]): string[] {
  return findToolingModules(modules).map(
    module => `${platform}: the release bundle contains the tooling module ${module.path}.`,
  );
}

function checkNetworkUsage(platform: Platform, modules: BundledModule[]): string[] {
  const usages = findNetworkUsages(modules);
  console.log('  Modules that reference a network API:');
  for (const { modulePath, apiNames } of usages) {
    console.log(`    ${modulePath} (${apiNames.join(', ')})`);
  }
  return usages
    .filter(usage => !usage.isAllowed)
    .map(
      ({ modulePath, apiNames }) =>
        `${platform}: ${modulePath} references ${apiNames.join(', ')}, ` +
        'and its package is not in dev/bundle/networkAllowList.ts.',
    );
}

/** Returns the error messages of every failed check. */
function buildAndCheckBundles(): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const errors = checkAutolinking();
  const reports: Partial<Record<Platform, SizeReport>> = {};
  for (const platform of PLATFORMS) {
    const { modules, bytecodeBytes } = buildPlatform(platform);
    const largestPackages = getLargestPackages(modules, LARGEST_PACKAGE_COUNT);
    reports[platform] = { bytecodeBytes, largestPackages };
    printSizeReport(reports[platform]);
    errors.push(...checkToolingModules(platform, modules), ...checkNetworkUsage(platform, modules));
  }
  writeFileSync(`${OUTPUT_DIRECTORY}/report.json`, `${JSON.stringify(reports, null, 2)}\n`);
  return errors;
}

const errorMessages = buildAndCheckBundles();
if (errorMessages.length > 0) {
  console.error(`\n${errorMessages.join('\n')}`);
  process.exitCode = 1;
} else {
  console.log('\nAll bundle checks passed.');
}

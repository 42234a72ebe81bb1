import path from 'node:path';

/** Stands for every module outside node_modules. */
const PROJECT_PACKAGE_NAME = 'scorelark';

// Metro starts each module with `__d(` and each polyfill with `(function (global)`.
const MODULE_START_PATTERN = /^(?=__d\(|\(function \(global\))/m;

export interface BundledModule {
  /** Relative to the project root, with forward slashes. */
  path: string;
  code: string;
}

export interface PackageSize {
  name: string;
  bytes: number;
}

/** `sources` is the source map's list of files, which Metro writes in bundle order. */
export function splitBundle(bundleCode: string, sources: string[]): BundledModule[] {
  const moduleCodes = bundleCode.split(MODULE_START_PATTERN);
  if (moduleCodes.length !== sources.length) {
    throw new Error(
      `The bundle has ${moduleCodes.length} modules, but its source map lists ${sources.length}.`,
    );
  }
  return sources.map((source, index) => ({
    path: path.relative('.', source).replaceAll(path.sep, '/'),
    code: moduleCodes[index] ?? '',
  }));
}

export function getPackageName(modulePath: string): string {
  const innermostPackage = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath);
  return innermostPackage?.[1] ?? PROJECT_PACKAGE_NAME;
}

export function findToolingModules(modules: BundledModule[]): BundledModule[] {
  return modules.filter(module => /^(dev|test)\//.test(module.path));
}

export function getLargestPackages(modules: BundledModule[], packageCount: number): PackageSize[] {
  const bytesByName = new Map<string, number>();
  for (const module of modules) {
    const name = getPackageName(module.path);
    bytesByName.set(name, (bytesByName.get(name) ?? 0) + Buffer.byteLength(module.code));
  }
  return Array.from(bytesByName, ([name, bytes]) => ({ name, bytes }))
    .sort((first, second) => second.bytes - first.bytes)
    .slice(0, packageCount);
}

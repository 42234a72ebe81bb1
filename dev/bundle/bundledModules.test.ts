import path from 'node:path';

import {
  findToolingModules,
  getLargestPackages,
  getPackageName,
  splitBundle,
} from './bundledModules';

describe('splitBundle', () => {
  const prelude = 'var __DEV__=false;\n';
  const polyfill = '(function (global) {\n})(globalThis);\n';
  const entry = '__d(function () {\n  __d();\n},0,[]);\n';

  it('pairs each module with its source path', () => {
    const sources = ['__prelude__', path.resolve('polyfill.js'), path.resolve('index.js')];

    expect(splitBundle(prelude + polyfill + entry, sources)).toEqual([
      { path: '__prelude__', code: prelude },
      { path: 'polyfill.js', code: polyfill },
      { path: 'index.js', code: entry },
    ]);
  });

  it('throws when the module count differs from the source count', () => {
    expect(() => splitBundle(prelude + entry, ['__prelude__'])).toThrow('has 2 modules');
  });
});

describe('getPackageName', () => {
  it.each([
    ['src/state/store.ts', 'scorelark'],
    ['node_modules/zod/v4/index.js', 'zod'],
    ['node_modules/@noble/curves/ed25519.js', '@noble/curves'],
    ['node_modules/@scope/outer/node_modules/inner/index.js', 'inner'],
  ])('maps %s to %s', (modulePath, expectedName) => {
    expect(getPackageName(modulePath)).toBe(expectedName);
  });
});

describe('findToolingModules', () => {
  it.each(['dev/main.tsx', 'test/fakes/time.ts'])('reports %s', modulePath => {
    expect(findToolingModules([{ path: modulePath, code: '' }])).toHaveLength(1);
  });

  it.each(['src/device.ts', 'node_modules/library/dev/index.js'])('ignores %s', modulePath => {
    expect(findToolingModules([{ path: modulePath, code: '' }])).toEqual([]);
  });
});

describe('getLargestPackages', () => {
  it('returns the packages with the highest UTF-8 byte totals, largest first', () => {
    const modules = [
      { path: 'node_modules/small/index.js', code: 'a' },
      { path: 'node_modules/medium/index.js', code: 'abc' },
      { path: 'node_modules/large/first.js', code: 'ab' },
      { path: 'node_modules/large/second.js', code: 'é' },
    ];

    expect(getLargestPackages(modules, 2)).toEqual([
      { name: 'large', bytes: 4 },
      { name: 'medium', bytes: 3 },
    ]);
  });
});

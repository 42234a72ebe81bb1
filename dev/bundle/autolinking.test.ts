import { findAutolinkingErrors, listNativePackageNames } from './autolinking';

describe('listNativePackageNames', () => {
  it('includes a package with native code', () => {
    expect(listNativePackageNames()).toContain('react-native-tcp-socket');
  });

  it('excludes a JavaScript-only package', () => {
    expect(listNativePackageNames()).not.toContain('zod');
  });

  it('excludes react-native, which the projects link directly', () => {
    expect(listNativePackageNames()).not.toContain('react-native');
  });
});

describe('findAutolinkingErrors', () => {
  const config = {
    dependencies: {
      linked: { platforms: { android: {}, ios: {} } },
      'android-only': { platforms: { android: {}, ios: null } },
    },
  };

  it('accepts a package that is linked on both platforms', () => {
    expect(findAutolinkingErrors(['linked'], config)).toEqual([]);
  });

  it('names the platform that a package is not linked on', () => {
    expect(findAutolinkingErrors(['android-only'], config)).toEqual([
      'ios: native package "android-only" is not autolinked.',
    ]);
  });

  it('reports both platforms for a package that is absent from the config', () => {
    expect(findAutolinkingErrors(['transitive'], config)).toHaveLength(2);
  });
});

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_FILE_PATTERN = /\/src\/ui\/.*\.tsx?$|\/react-native-gesture-handler\/lib\/.*\.js$/;
const WORKLET_SOURCE_PATTERN = /worklet|react-native-(reanimated|gesture-handler)/;

/** Runs the Babel plugin that Reanimated's hooks depend on, as Metro does for phones. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'scorelark-worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (!WORKLET_FILE_PATTERN.test(filename) || !WORKLET_SOURCE_PATTERN.test(source)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

const { layerAliasPlugin } = require('./babel.aliases');

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

// Rules, link, storage and state need no React Native, whose preset is slow to start.
const nodeProject = {
  displayName: 'node',
  roots,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/data/native/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          layerAliasPlugin,
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!@noble/)'],
};

const reactNativeProject = {
  displayName: 'react-native',
  roots,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/renderSetup.ts',
  ],
  testMatch: ['**/*.test.tsx', '<rootDir>/src/data/native/**/*.test.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@sayem314|@shopify/flash-list|@noble|@reduxjs|immer|react-redux)',
  ],
};

module.exports = {
  projects: [nodeProject, reactNativeProject],
  // With a cold cache, the first component test also waits for React Native to be transformed.
  testTimeout: 240000,
};

const { layerAliasPlugin } = require('./babel.aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    layerAliasPlugin,
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

exports.layerAliasPlugin = [
  'module-resolver',
  {
    cwd: __dirname,
    alias: {
      '@domain': './src/domain',
      '@data': './src/data',
      '@state': './src/state',
      '@ui': './src/ui',
    },
  },
];

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod 4 uses `export * as`, which the preset does not transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      // Metro evaluates a module at its first use. Jest does the same, to expose a reliance on import order.
      exclude: (filePath) => filePath?.includes('__tests__'),
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};

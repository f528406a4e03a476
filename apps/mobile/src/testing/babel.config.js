module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Reanimated's mock imports the library's index for a few constants. Lazy imports skip the
      // other 250 modules.
      test: /node_modules\/react-native-reanimated\//,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
}

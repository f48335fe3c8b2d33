module.exports = {
  presets: ['babel-preset-expo'],
  // The preset leaves `import()` to Metro, and Jest's CommonJS runtime cannot evaluate it.
  plugins: ['babel-plugin-dynamic-import-node'],
  overrides: [
    {
      // Their entry points import hundreds of modules that most test files never call.
      test: /node_modules.(d3-|react-native-(reanimated|sortables|svg|zoom-toolkit))/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
  // Each of these would search the disk for every module.
  babelrc: false,
  browserslistConfigFile: false,
  inputSourceMap: false,
};

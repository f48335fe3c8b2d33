module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // zip.js loads optional codecs, of which the app uses none, with an `import()` that Metro
      // leaves in the bundle and that Hermes cannot compile.
      test: (filename) => filename?.includes('@zip.js') ?? false,
      plugins: ['babel-plugin-dynamic-import-node'],
    },
  ],
};

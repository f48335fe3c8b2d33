module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // zip.js loads optional codecs, of which the app uses none, with an `import()` that Metro
      // leaves in the bundle and that Hermes cannot compile. A chunk for `load-deflate64` would move
      // zip.js into the common chunk, which every launch loads.
      test: (filename) => /@zip\.js|load-deflate64/.test(filename ?? ''),
      plugins: ['babel-plugin-dynamic-import-node'],
    },
  ],
};

/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@exodus',
  '@formatjs',
  '@reduxjs',
  '@zip.js',
  'd3-',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
  'htmlparser2',
  'immer',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test/native'],
    testMatch: ['**/*.jest.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // This entry point has an `import` condition, which Metro resolves, and no `require` condition.
    moduleNameMapper: { '^@zip.js/zip.js/(.*)': '<rootDir>/node_modules/@zip.js/zip.js/$1' },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        // The preset leaves `import()` to Metro, and Jest's CommonJS runtime cannot evaluate it.
        { presets: ['babel-preset-expo'], plugins: ['babel-plugin-dynamic-import-node'], caller },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // With a cold cache, the first render transforms React Native.
  testTimeout: 240_000,
};

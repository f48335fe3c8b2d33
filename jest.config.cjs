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

/**
 * Each read of a global crosses the sandbox's interceptor, and React reads these for every element.
 * A global that a test replaces, such as `Date` or `Promise`, must not be listed.
 */
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
];

function createProject(platform) {
  const babelOptions = {
    // Without `engine`, the preset would also compile the classes and async functions that Hermes runs.
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    configFile: require.resolve('./test/native/support/babel.config.cjs'),
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test/native'],
    testMatch: ['**/*.jest.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // This entry point has an `import` condition, which Metro resolves, and no `require` condition.
      '^@zip.js/zip.js/(.*)': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      // Metro and the library's own mock use `src`. Its `main` is a second copy to transform.
      '^react-native-reanimated$': '<rootDir>/node_modules/react-native-reanimated/src',
    },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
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

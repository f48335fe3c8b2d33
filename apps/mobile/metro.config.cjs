const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production bundle inlines this variable, and Metro would reuse a cached module with an old value.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

// jschardet has a build for Node, which needs node:zlib, and one for browsers, which also runs on Hermes.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    moduleName,
    platform,
  );

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production bundle inlines this variable, and Metro would reuse a cached module with an old value.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;

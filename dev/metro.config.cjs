const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../apps/mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = appConfig.resolver.resolveRequest;

module.exports = config;

const tsx = require('tsx/cjs/api');

// Adds to app.json what comes from the message catalogs.

function requireMessageModule(modulePath) {
  return tsx.require(`@pet-records/domain/messages/${modulePath}`, __filename);
}

const { DEFAULT_LANGUAGE, LANGUAGES } = requireMessageModule('languages');

/** The `reminders.usageDescription.${key}` messages, by Info.plist key. */
function getUsageDescriptions(language) {
  const { usageDescription } = requireMessageModule(`locales/${language}/reminders`).default;
  return { ...usageDescription };
}

/** Expo writes each value between double quotes without escaping it. */
function toStringsFileValues(texts) {
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, JSON.stringify(text).slice(1, -1)]),
  );
}

/** @param {import('expo/config').ConfigContext} context */
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: { ...config.ios.infoPlist, ...getUsageDescriptions(DEFAULT_LANGUAGE) },
  },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: toStringsFileValues(getUsageDescriptions(language)) },
    ]),
  ),
  plugins: [...config.plugins, ['expo-localization', { supportedLocales: LANGUAGES }]],
});

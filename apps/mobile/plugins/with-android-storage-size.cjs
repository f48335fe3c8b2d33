const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A cap, not a reservation. The default of 6 MB holds about 15,000 rows. */
const MAX_DATABASE_MEGABYTES = '1024';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAndroidStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      MAX_DATABASE_MEGABYTES,
    );
    return modConfig;
  });
};

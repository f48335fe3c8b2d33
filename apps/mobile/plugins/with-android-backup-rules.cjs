const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Installs the rules in android-backup-rules/, which bring the records to a new phone.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithRuleFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await cp(path.join(__dirname, 'android-backup-rules'), path.join(resourceDirectory, 'xml'), {
        recursive: true,
      });
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRuleFiles, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
};

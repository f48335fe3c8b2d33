const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always adds the remote push entitlement. Mods run in
 * reverse order, so this plugin must be listed before that one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

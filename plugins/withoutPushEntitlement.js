const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push notification entitlement, which expo-widgets adds even when push is off. List
 * it before expo-widgets: mods run in the reverse order of their registration.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};

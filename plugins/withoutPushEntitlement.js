const { withEntitlementsPlist } = require('expo/config-plugins');

const PUSH_ENTITLEMENT_KEY = 'aps-environment';

/**
 * Removes the push notification entitlement, which expo-widgets adds even when push is off. List
 * it before expo-widgets: mods run in the reverse order of their registration.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    const entries = Object.entries(entitlementsConfig.modResults);
    const modResults = Object.fromEntries(entries.filter(([key]) => key !== PUSH_ENTITLEMENT_KEY));
    return { ...entitlementsConfig, modResults };
  });
};

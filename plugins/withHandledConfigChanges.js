const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A keyboard or pedal that connects changes `navigation`; an external display changes `density`. */
const HANDLED_CHANGES = ['navigation', 'density'];

/** Keeps Android from restarting the activity for these changes. */
module.exports = function withHandledConfigChanges(config) {
  return withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set([
      ...attributes['android:configChanges'].split('|'),
      ...HANDLED_CHANGES,
    ]);
    attributes['android:configChanges'] = [...changes].join('|');
    return mod;
  });
};

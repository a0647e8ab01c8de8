const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Supports split screen and free-form windows on Android. */
module.exports = function withResizableActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:resizeableActivity'] = 'true';
    return mod;
  });
};

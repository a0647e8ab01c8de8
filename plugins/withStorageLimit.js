const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_LIMIT_MB = 512;

/** Raises AsyncStorage's default limit of 6 MB on Android, which a large library would exceed. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB)
    );
    return mod;
  });
};

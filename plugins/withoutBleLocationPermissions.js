const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

/**
 * Removes the uncapped location permissions of RxAndroidBle, which react-native-ble-plx depends
 * on. Google Play refuses a bundle that declares a permission with two values of maxSdkVersion.
 */
module.exports = function withoutBleLocationPermissions(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission-sdk-23'] = PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    }));
    return mod;
  });
};

const { withInfoPlist } = require('expo/config-plugins');

const addAppSourceFile = require('./addAppSourceFile');

/**
 * Lets an iPad open several windows. It replaces the scene manifest of expo-build-properties, so
 * list it before that plugin: mods run in the reverse order of their registration.
 */
module.exports = function withMultipleScenes(config) {
  return withInfoPlist(addAppSourceFile(config, 'WindowSceneDelegate.swift'), (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).WindowSceneDelegate',
          },
        ],
      },
    };
    mod.modResults.NSUserActivityTypes = ['$(PRODUCT_BUNDLE_IDENTIFIER).window'];
    return mod;
  });
};

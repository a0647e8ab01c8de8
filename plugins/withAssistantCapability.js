const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const METADATA_NAME = 'android.app.shortcuts';

/** The package name has to be literal here, which is why this file is generated. */
function createShortcutsXml(packageName) {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="${packageName}.MainActivity"
      android:targetPackage="${packageName}">
      <parameter android:name="feature" android:key="controller" />
    </intent>
  </capability>
</shortcuts>
`;
}

function writeShortcutsXml(mod) {
  const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'shortcuts.xml'), createShortcutsXml(mod.android.package));
  return mod;
}

/** Declares the Assistant capability that the dynamic shortcuts are bound to. */
module.exports = function withAssistantCapability(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeShortcutsXml]), (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== METADATA_NAME),
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });
};

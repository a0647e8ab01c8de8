// Asserts what `expo prebuild` generates for Android.
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { AndroidConfig, XML } = require('expo/config-plugins');

const appConfig = require('../app.json').expo;
const { generateNativeProject, readAutolinking } = require('./generateNativeProject');

const { getMainActivityOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];
/** The location entries of RxAndroidBle. Maven libraries are not in node_modules. */
const MAVEN_MANIFEST = {
  manifest: {
    'uses-permission-sdk-23': ['COARSE', 'FINE'].map((accuracy) => ({
      $: { 'android:name': `android.permission.ACCESS_${accuracy}_LOCATION` },
    })),
  },
};

const androidRoot = path.join(generateNativeProject('android'), 'android');
const linkedModules = readAutolinking('resolve', 'android').modules;

function readAppManifest() {
  return readAndroidManifestAsync(path.join(androidRoot, 'app/src/main/AndroidManifest.xml'));
}

async function readMainActivity() {
  return getMainActivityOrThrow(await readAppManifest());
}

function findLinkedProject(packageName) {
  return linkedModules.find((linked) => linked.packageName === packageName)?.projects[0];
}

/** A library that has both files uses the second with current versions of Gradle. */
function findLibraryManifest(sourceDirectory) {
  return ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((name) => path.join(sourceDirectory, 'src/main', name))
    .find(existsSync);
}

/** Merges the app's and the libraries' permissions as Gradle does. */
async function listMergedPermissions() {
  const libraries = Object.values(readAutolinking('react-native-config', 'android').dependencies);
  const sourceDirectories = [
    ...linkedModules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...libraries.map((library) => library.platforms.android.sourceDir),
  ];
  const manifestPaths = sourceDirectories.map(findLibraryManifest).filter(Boolean);
  const manifests = await Promise.all([
    readAppManifest(),
    ...manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  ]);
  const entries = [...manifests, MAVEN_MANIFEST].flatMap(({ manifest }) =>
    PERMISSION_ELEMENTS.flatMap((elementName) =>
      (manifest[elementName] ?? []).map(({ $ }) => ({
        ...$,
        // The manifest merger matches on the element's type as well as on its name.
        key: `${elementName} ${$['android:name']}`,
      }))
    )
  );
  const removedKeys = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map(({ key }) => key);
  const descriptions = entries
    .filter(({ key }) => !removedKeys.includes(key))
    .map((entry) => {
      const maxSdkVersion = entry['android:maxSdkVersion'];
      const name = entry['android:name'].replace('android.permission.', '');
      return maxSdkVersion ? `${name} up to API ${maxSdkVersion}` : name;
    });
  return [...new Set(descriptions)].sort();
}

async function listFilterData(action, attribute) {
  return (await readMainActivity())['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map((data) => data.$[`android:${attribute}`]))
    .filter(Boolean);
}

test('links the MIDI transport module', () => {
  const [{ classifier }] = findLinkedProject('midi-transport').modules;
  assert.equal(classifier, 'expo.modules.miditransport.MidiTransportModule');
});

test('links the app integration module with its life cycle listener', () => {
  const { modules, packages } = findLinkedProject('app-integration');
  assert.equal(modules[0].classifier, 'expo.modules.appintegration.AppIntegrationModule');
  assert.deepEqual(packages, ['expo.modules.appintegration.AppIntegrationPackage']);
});

test('does not link the iOS widget libraries, whose dependencies add permissions', () => {
  assert.equal(findLinkedProject('expo-widgets'), undefined);
  assert.equal(findLinkedProject('@expo/ui'), undefined);
});

test('requests exactly the expected permissions', async () => {
  assert.deepEqual(await listMergedPermissions(), [
    'ACCESS_FINE_LOCATION up to API 30',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH up to API 30',
    'BLUETOOTH_ADMIN up to API 30',
    'BLUETOOTH_ADVERTISE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'VIBRATE',
    'WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('declares the widget with provider information that exists', async () => {
  const { sourceDir } = findLinkedProject('app-integration');
  const { manifest } = await readAndroidManifestAsync(findLibraryManifest(sourceDir));
  const [metadata] = manifest.application[0].receiver[0]['meta-data'];
  const resourceFile = `${metadata.$['android:resource'].slice(1)}.xml`;
  const resource = await XML.readXMLAsync({
    path: path.join(sourceDir, 'src/main/res', resourceFile),
  });
  assert.equal(metadata.$['android:name'], 'android.appwidget.provider');
  assert.deepEqual(Object.keys(resource), ['appwidget-provider']);
});

test('declares the Assistant capability for the main activity', async () => {
  const [metadata] = (await readMainActivity())['meta-data'];
  const shortcutsPath = path.join(androidRoot, 'app/src/main/res/xml/shortcuts.xml');
  const [capability] = (await XML.readXMLAsync({ path: shortcutsPath })).shortcuts.capability;
  assert.equal(metadata.$['android:resource'], '@xml/shortcuts');
  assert.equal(capability.$['android:name'], 'actions.intent.OPEN_APP_FEATURE');
  assert.equal(capability.intent[0].$['android:targetPackage'], appConfig.android.package);
});

test('registers the link scheme', async () => {
  assert.ok((await listFilterData('VIEW', 'scheme')).includes('faderloom'));
});

for (const action of ['VIEW', 'SEND']) {
  test(`accepts the files that Import reads through ${action}`, async () => {
    assert.deepEqual(await listFilterData(action, 'mimeType'), [
      'application/json',
      'application/octet-stream',
      'application/zip',
      'text/comma-separated-values',
      'text/csv',
    ]);
  });
}

test('resizes in split screen without restarting the activity', async () => {
  const attributes = (await readMainActivity()).$;
  const handledChanges = attributes['android:configChanges'].split('|');
  assert.equal(attributes['android:resizeableActivity'], 'true');
  for (const change of ['orientation', 'screenLayout', 'screenSize', 'smallestScreenSize']) {
    assert.ok(handledChanges.includes(change), `configChanges lacks ${change}`);
  }
});

test('does not restart the activity when a keyboard or pedal connects', async () => {
  const handledChanges = (await readMainActivity()).$['android:configChanges'].split('|');
  const changes = ['keyboard', 'keyboardHidden', 'navigation', 'density'];
  assert.deepEqual(
    changes.filter((change) => !handledChanges.includes(change)),
    []
  );
});

test('publishes a MIDI device with one port in each direction', async () => {
  const { sourceDir } = findLinkedProject('midi-transport');
  const { manifest } = await readAndroidManifestAsync(findLibraryManifest(sourceDir));
  const [metadata] = manifest.application[0].service[0]['meta-data'];
  const { devices } = await XML.readXMLAsync({
    path: path.join(sourceDir, 'src/main/res', `${metadata.$['android:resource'].slice(1)}.xml`),
  });
  assert.deepEqual(Object.keys(devices.device[0]), ['$', 'input-port', 'output-port']);
});

test('resizes for the keyboard', async () => {
  assert.equal((await readMainActivity()).$['android:windowSoftInputMode'], 'adjustResize');
});

test('turns predictive back off, so that a screen can confirm leaving', async () => {
  const [application] = (await readAppManifest()).manifest.application;
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
});

test('raises the storage limit', () => {
  const properties = readFileSync(path.join(androidRoot, 'gradle.properties'), 'utf8');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=512$/m);
});

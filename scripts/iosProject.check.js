// Asserts what `expo prebuild` generates for iOS.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const appConfig = require('../app.json').expo;
const { generateNativeProject, readAutolinking } = require('./generateNativeProject');

const projectRoot = generateNativeProject('ios');
const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
const infoPlist = readPlist('Faderloom/Info.plist');
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

function readGeneratedFile(file) {
  return readFileSync(path.join(projectRoot, 'ios', file), 'utf8');
}

/** The round trip gives the parser's objects the prototype that deepEqual expects. */
function readPlist(file) {
  return JSON.parse(JSON.stringify(plist.parse(readGeneratedFile(file))));
}

function findTarget(name) {
  return Object.values(xcodeProject.pbxNativeTargetSection()).find(
    (target) => IOSConfig.XcodeUtils.unquote(target.name ?? '') === name
  );
}

/** The names of the files in the target's build phases of type `phaseType`. */
function listPhaseFiles(targetName, phaseType) {
  const phases = xcodeProject.hash.project.objects[phaseType];
  return findTarget(targetName)
    .buildPhases.flatMap(({ value }) => phases[value]?.files ?? [])
    .map(({ comment }) => comment.split(' in ')[0])
    .sort();
}

function findLinkedModule(packageName) {
  return readAutolinking('resolve', 'apple').modules.find(
    (linkedModule) => linkedModule.packageName === packageName
  );
}

test('links the MIDI transport module', () => {
  assert.equal(findLinkedModule('midi-transport').modules[0].class, 'MidiTransportModule');
});

test('links the app integration module with its root view controller', () => {
  const { modules, reactDelegateHandlers } = findLinkedModule('app-integration');
  assert.equal(modules[0].class, 'AppIntegrationModule');
  assert.deepEqual(reactDelegateHandlers, ['WindowReactDelegateHandler']);
});

test('declares multiple scenes with our scene delegate', () => {
  const manifest = infoPlist.UIApplicationSceneManifest;
  const [configuration] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(manifest.UIApplicationSupportsMultipleScenes, true);
  assert.equal(
    configuration.UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).WindowSceneDelegate'
  );
});

test('leaves the start of React Native to the scene delegate', () => {
  assert.doesNotMatch(readGeneratedFile('Faderloom/AppDelegate.swift'), /startReactNative/);
});

test('allows resizable windows on iPad', () => {
  assert.equal(infoPlist.UIRequiresFullScreen, false);
  assert.equal(infoPlist['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('compiles the scene delegate and the App Intents in the app target', () => {
  assert.deepEqual(listPhaseFiles('Faderloom', 'PBXSourcesBuildPhase'), [
    'AppDelegate.swift',
    'ControllerIntents.swift',
    'WindowSceneDelegate.swift',
  ]);
});

test('offers a Siri phrase with the controller as its parameter', () => {
  const source = readGeneratedFile('Faderloom/ControllerIntents.swift');
  assert.ok(source.includes('"Open \\(\\.$controller) in \\(.applicationName)"'));
});

test('builds and embeds the widget extension', () => {
  const sources = listPhaseFiles('ExpoWidgetsTarget', 'PBXSourcesBuildPhase');
  assert.ok(sources.includes('RecentControllersWidget.swift'));
  assert.deepEqual(listPhaseFiles('Faderloom', 'PBXCopyFilesBuildPhase'), [
    'ExpoWidgetsTarget.appex',
  ]);
});

test('shares an app group with the widget', () => {
  const [widgetGroup] = readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')[
    APP_GROUPS_KEY
  ];
  assert.ok(readPlist('Faderloom/Faderloom.entitlements')[APP_GROUPS_KEY].includes(widgetGroup));
});

test('registers the link scheme', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('faderloom'));
});

test('accepts every document type that Import reads', () => {
  const importedTypes = ['tosc', 'touchosc', 'expressionmap', 'reabank'].map(
    (extension) => `${appConfig.ios.bundleIdentifier}.imported.${extension}`
  );
  assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [
    'public.json',
    'com.apple.property-list',
    'public.comma-separated-values-text',
    'public.zip-archive',
    ...importedTypes,
  ]);
  assert.deepEqual(
    infoPlist.UTImportedTypeDeclarations.map((declaration) => declaration.UTTypeIdentifier),
    importedTypes
  );
});

test('has exactly the expected usage texts, in our own words', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) assert.match(infoPlist[key], /^Faderloom uses /);
});

test('declares the Bonjour service of network MIDI', () => {
  assert.ok(infoPlist.NSBonjourServices.includes('_apple-midi._udp'));
});

test('has no entitlement besides app groups, and no background mode', () => {
  assert.deepEqual(Object.keys(readPlist('Faderloom/Faderloom.entitlements')), [APP_GROUPS_KEY]);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('includes the library in device backups', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

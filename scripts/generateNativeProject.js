const { cpSync, symlinkSync } = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory, PROJECT_ROOT, runExpo } = require('./runExpo');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins'];

/** Runs `expo prebuild` in a temporary copy of the project, and returns that copy's path. */
function generateNativeProject(platform) {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo('expo', ['prebuild', '--no-install', '--platform', platform], directory);
  return directory;
}

/** `command` is `resolve` for Expo modules, or `react-native-config` for other libraries. */
function readAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpo('expo-modules-autolinking', args, PROJECT_ROOT));
}

module.exports = { generateNativeProject, readAutolinking };

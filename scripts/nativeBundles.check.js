// Exports the production bundles, which also finds imports that only a browser can resolve.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { createTemporaryDirectory, PROJECT_ROOT, runExpo } = require('./runExpo');

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/(dev|tests|e2e|benchmarks)\/|\/canvaskit-wasm\//;

const outputDirectory = createTemporaryDirectory();
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler is not published for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(
  'expo',
  [
    'export',
    ...platformArguments,
    ...bytecodeArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ],
  PROJECT_ROOT
);

/** The bundle's source files, by their path from the project root with a leading slash. */
function listSources(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(directory, file), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle contains the real services`, () => {
    assert.ok(listSources(platform).includes('/src/services/createNativeServices.ts'));
  });

  test(`the ${platform} bundle contains nothing from dev/ or the tests`, () => {
    assert.deepEqual(
      listSources(platform).filter((source) => DEV_SOURCE_PATTERN.test(source)),
      []
    );
  });
}

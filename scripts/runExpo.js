const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs one of the project's Expo programs without network access, and returns its output. */
function runExpo(programName, args, workingDirectory) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', programName), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** The directory is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'faderloom-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

module.exports = { createTemporaryDirectory, PROJECT_ROOT, runExpo };

import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

const PREVIEW_PORT = 8377;

/** A dev server or static export that is already running. Absent: the preview is built and served. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  tsconfig: './e2e/tsconfig.json',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Without a GPU, each Chromium keeps more than one core busy.
  workers: availableParallelism() >= 4 ? 3 : 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic'] },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `${process.env.PREVIEW_IS_BUILT ? '' : 'npm run build:preview && '}node e2e/support/servePreview.js ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
  projects: [
    { name: 'browser', testDir: 'e2e/browser' },
    { name: 'interop', testDir: 'e2e/interop', workers: 1, fullyParallel: false },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks/browser', testMatch: '*.bench.ts', workers: 1 },
    { name: 'peer', testDir: 'benchmarks/peer', testMatch: '*.bench.ts', workers: 1 },
  ],
});

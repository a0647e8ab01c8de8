const { availableParallelism } = require('node:os');

const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'];
const RESOLVER = '<rootDir>/tests/setup/resolveModule.js';
// The `paths` of tsconfig.json.
const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(modules|dev|tests)/(.*)$': '<rootDir>/$1/$2',
};
// Published only as ES modules, so Babel has to compile them.
const ES_MODULE_PACKAGES = 'osc-min|saxen|flatbush|flatqueue';

const createPlatformProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ROOTS,
  testMatch,
  resolver: RESOLVER,
  moduleNameMapper: PATH_ALIASES,
  setupFiles: ['<rootDir>/tests/setup/loadCanvasKit.js'],
  // A real timer of a list or a navigator could fire between two steps of a test, outside `act`.
  // Fake timers advance only inside `waitFor` and `findBy…`, however busy the machine is.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  setupFilesAfterEnv: [
    '<rootDir>/tests/setup/failOnConsole.js',
    '<rootDir>/tests/setup/failOnSecondModal.js',
    '<rootDir>/tests/setup/mockNativeLibraries.js',
    '<rootDir>/tests/setup/mockPreviewQueue.js',
    '<rootDir>/tests/setup/mockSurfaceFonts.js',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/react-native-skia|${ES_MODULE_PACKAGES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// *.test.ts needs no React Native, and starts much faster without it.
const logicProject = {
  displayName: 'logic',
  roots: ROOTS,
  testMatch: ['**/*.test.ts'],
  resolver: RESOLVER,
  moduleNameMapper: PATH_ALIASES,
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
  setupFilesAfterEnv: [
    '<rootDir>/tests/setup/failOnConsole.js',
    '<rootDir>/tests/setup/seedPropertyTests.js',
  ],
};

module.exports = {
  projects: [
    logicProject,
    // *.test.tsx renders components on iOS. Where the platforms differ, the name says so:
    // *.platforms.test.tsx runs on both presets, and *.android.test.tsx only on Android.
    createPlatformProject('ios', ['**/*.test.tsx', '!**/*.android.test.tsx']),
    createPlatformProject('android', ['**/*.{platforms,android}.test.tsx']),
  ],
  // The default leaves one core idle, which is half of a small CI machine. The limit bounds memory.
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: '<rootDir>/tests/setup/SoakFirstSequencer.js',
  // Long enough for the soak on a busy machine.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};

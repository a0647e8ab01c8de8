const DefaultSequencer = require('@jest/test-sequencer').default;

const isSoak = ({ path }) => /soak\.test\.ts$/i.test(path);

// Without timings from an earlier run, Jest starts small files last. A soak is small and slow, so
// one worker would run it after the others have finished.
module.exports = class SoakFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isSoak(second) - isSoak(first));
  }
};

import { createTestLaunchpad } from '@tests/launchpad';
import { createGridState, DEFAULT_NOTE_SETTINGS } from '@/core/document/gridStateSchema';

const OCTAVE_UP_BUTTON = 91;
const MAJOR_SCALE_BUTTON = 79;

function createChangedLiveState(): unknown {
  const { model } = createTestLaunchpad();
  model.selectMode('note');
  model.pressButton(OCTAVE_UP_BUTTON)?.release();
  model.pressButton(MAJOR_SCALE_BUTTON)?.release();
  return JSON.parse(JSON.stringify(model.getLiveState?.()));
}

test('restores the octave and scale that the buttons chose, and sends nothing', () => {
  const { model, sentMidi } = createTestLaunchpad();
  model.restoreLiveState?.(createChangedLiveState());
  const expected = { octave: 1, isScaleLayout: true, scaleIndex: 0 };
  expect(model.getSnapshot().noteSettings).toMatchObject(expected);
  expect(sentMidi).toEqual([]);
});

test('keeps settings that were saved after the live state', () => {
  const { model, document } = createTestLaunchpad();
  const noteSettings = { ...DEFAULT_NOTE_SETTINGS, octave: -2 };
  model.setDocument({ ...document, grid: { ...createGridState(), noteSettings } });
  model.restoreLiveState?.(createChangedLiveState());
  expect(model.getSnapshot().noteSettings).toEqual(noteSettings);
});

test('ignores a damaged live state', () => {
  const { model } = createTestLaunchpad();
  model.restoreLiveState?.({ current: { octave: 99 } });
  expect(model.getSnapshot().noteSettings).toEqual(DEFAULT_NOTE_SETTINGS);
});

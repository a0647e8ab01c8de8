import { createTestLaunchpad } from '@tests/launchpad';
import { createGridState, DEFAULT_NOTE_SETTINGS } from '@/core/document/gridStateSchema';

const OCTAVE_UP_BUTTON = 91;
const MAJOR_SCALE_BUTTON = 79;

function createChangedLiveState(): unknown {
  const { device } = createTestLaunchpad();
  device.selectMode('note');
  device.pressButton(OCTAVE_UP_BUTTON)?.release();
  device.pressButton(MAJOR_SCALE_BUTTON)?.release();
  return JSON.parse(JSON.stringify(device.getLiveState?.()));
}

test('restores the octave and scale that the buttons chose, and sends nothing', () => {
  const { device, sentMidi } = createTestLaunchpad();
  device.restoreLiveState?.(createChangedLiveState());
  const expected = { octave: 1, isScaleLayout: true, scaleIndex: 0 };
  expect(device.getSnapshot().noteSettings).toMatchObject(expected);
  expect(sentMidi).toEqual([]);
});

test('keeps settings that were saved after the live state', () => {
  const { device, document } = createTestLaunchpad();
  const noteSettings = { ...DEFAULT_NOTE_SETTINGS, octave: -2 };
  device.setDocument({ ...document, grid: { ...createGridState(), noteSettings } });
  device.restoreLiveState?.(createChangedLiveState());
  expect(device.getSnapshot().noteSettings).toEqual(noteSettings);
});

test('ignores a damaged live state', () => {
  const { device } = createTestLaunchpad();
  device.restoreLiveState?.({ current: { octave: 99 } });
  expect(device.getSnapshot().noteSettings).toEqual(DEFAULT_NOTE_SETTINGS);
});

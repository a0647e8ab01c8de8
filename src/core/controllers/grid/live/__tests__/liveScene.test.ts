import { intersectsRect } from '@tests/intersectsRect';
import { createLiveRig } from '@tests/liveRig';
import { insetRect } from '@/core/surface/geometry';
import { computeLiveLayout } from '../scene/liveLayout';
import { createLiveScene } from '../scene/liveScene';

function openScene(page, size = { width: 1180, height: 760 }) {
  const layout = computeLiveLayout(size, page);
  const rig = createLiveRig(undefined, layout.request);
  const scene = createLiveScene(rig.session, layout, () => undefined);
  rig.clock.advance(1_000);
  return {
    ...rig,
    scene,
    getControl: (key) => scene.controls.find((control) => control.key === key),
  };
}

describe.each([
  [1180, 760],
  [820, 1120],
  [390, 680],
  [320, 530],
  [750, 310],
  [390, 320],
])('at %d × %d', (width, height) => {
  test.each(['session', 'mixer', 'device'])(
    'the controls of the %s fit without overlap',
    (page) => {
      const frames = openScene(page, { width, height }).scene.controls.map(({ frame }) =>
        insetRect(frame, 0.01)
      );
      for (const frame of frames) {
        expect(Math.min(frame.x, frame.y, frame.width, frame.height)).toBeGreaterThan(0);
        expect(frame.x + frame.width).toBeLessThanOrEqual(width);
        expect(frame.y + frame.height).toBeLessThanOrEqual(height);
        expect(frames.filter((other) => intersectsRect(frame, other))).toEqual([frame]);
      }
    }
  );
});

test('playback redraws only the tempo, the playing clips and their meters', () => {
  const { scene, clock } = openScene('session');
  const changedKeys = new Set();
  scene.subscribe((key) => changedKeys.add(key));
  clock.advance(200);
  changedKeys.clear();
  clock.advance(2_000);
  const trackKeys = [0, 1, 2, 3].flatMap((column) => [
    `Pad row 6 column ${column + 1}`,
    `meter ${column}`,
  ]);
  expect(changedKeys).toEqual(new Set(['Tempo', ...trackKeys]));
});

test('an upward drag on the tempo raises it by whole BPM', () => {
  const { getControl, clock, liveSet } = openScene('session');
  getControl('Tempo').behavior.begin({ x: 10, y: 30 }, 0).move({ x: 10, y: 5 }, 50);
  clock.advance(200);
  expect(liveSet.song.tempo).toBe(127);
});

test.each([
  ['Stop', { is_playing: false }],
  ['Metronome', { metronome: true }],
  ['Session record', { session_record: true }],
])('%s changes the song', (key, expected) => {
  const { getControl, clock, liveSet } = openScene('session');
  getControl(key).accessibility[0].activate();
  clock.advance(200);
  expect(liveSet.song).toMatchObject(expected);
});

test('Stop all stops every clip', () => {
  const { getControl, clock, liveSet } = openScene('session');
  getControl('Stop all clips').accessibility[0].activate();
  clock.advance(2_500);
  expect(liveSet.song.tracks.filter((track) => track.playing_slot_index >= 0)).toEqual([]);
});

test('Next knobs reaches the last send and then returns to Pan', () => {
  const { getControl, clock } = openScene('mixer');
  const labels = [1, 2].map(() => {
    getControl('Next knobs').accessibility[0].activate();
    clock.advance(500);
    return getControl('Knob 1 column 1').getVisual(0).knob.label;
  });
  expect(labels).toEqual(['Send C', 'Pan']);
});

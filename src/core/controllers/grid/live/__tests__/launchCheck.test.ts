import { createGeneratedSong } from '@dev/hosts/live/sampleSongs';
import { createLiveRig } from '@tests/liveRig';

const NO_QUANTIZATION = 0;

/** At 120 BPM, a second has passed. Every slot has a clip named like "2.1" (track, scene). */
function connect(songChanges = {}) {
  const rig = createLiveRig({ ...createGeneratedSong(10, 10), tempo: 120, ...songChanges });
  for (let track = 0; track < 10; track++) {
    for (let scene = 0; scene < 10; scene++) rig.liveSet.setClip(track, scene, `${track}.${scene}`);
  }
  rig.clock.advance(1_000);
  return rig;
}

describe.each([false, true])('while is_playing is %s', (isPlaying) => {
  test.each([
    ['an inserted track', (liveSet) => liveSet.insertTrack(0, 'New')],
    ['a deleted scene', (liveSet) => liveSet.deleteScene(0)],
    ['moved tracks', (liveSet) => liveSet.song.tracks.reverse()],
    ['moved clips', (liveSet) => liveSet.song.tracks[2].clips.reverse()],
    ['a replaced clip', (liveSet) => liveSet.setClip(2, 1, 'Other')],
  ])('a tap in the same millisecond as %s launches nothing', (_, edit) => {
    const { session, clock, liveSet } = connect({ is_playing: isPlaying });
    edit(liveSet);
    session.pressSlot(2, 1);
    clock.advance(2_000);
    expect(liveSet.firedClipNames).toEqual([]);
  });
});

test('a scene that has just moved is not launched', () => {
  const { session, clock, liveSet } = connect();
  liveSet.song.scenes.reverse();
  session.launchScene(1);
  clock.advance(2_000);
  expect(liveSet.firedClipNames).toEqual([]);
});

test('a cancelled launch is reported', () => {
  const { session, clock, liveSet } = connect();
  liveSet.insertTrack(0, 'New');
  session.pressSlot(2, 1);
  clock.advance(300);
  expect(session.getSnapshot().launchProblem).toBe('cancelled');
});

test('a lost check is repeated, and the clip launches once', () => {
  const { session, clock, liveSet } = connect();
  liveSet.isDatagramLost = () => true;
  session.pressSlot(2, 1);
  clock.advance(200);
  liveSet.isDatagramLost = () => false;
  clock.advance(2_000);
  expect(liveSet.firedClipNames).toEqual(['2.1']);
});

test('a tap during an outage does not launch when replies return', () => {
  const { session, clock, liveSet } = connect();
  liveSet.isDatagramLost = () => true;
  session.pressSlot(2, 1);
  clock.advance(1_200);
  liveSet.isDatagramLost = () => false;
  clock.advance(2_000);
  expect(liveSet.firedClipNames).toEqual([]);
});

test('Stop all cancels a launch that awaits its check', () => {
  const { session, clock, liveSet } = connect();
  session.pressSlot(2, 1);
  session.stopAllClips();
  clock.advance(2_000);
  expect(liveSet.firedClipNames).toEqual([]);
});

test.each([
  ['without quantization', { clip_trigger_quantization: NO_QUANTIZATION }, 0],
  ['just before the bar', {}, 850],
])('%s, a launch arrives with the next tick', (_, songChanges, delayMs) => {
  const { session, clock, liveSet } = connect({ is_playing: true, ...songChanges });
  clock.advance(delayMs);
  session.pressSlot(2, 1);
  clock.advance(105);
  expect(liveSet.firedClipNames).toEqual(['2.1']);
});

test('an unchecked launch is discarded when its slot has become empty', () => {
  const { session, clock, liveSet } = connect({
    is_playing: true,
    clip_trigger_quantization: NO_QUANTIZATION,
  });
  liveSet.song.tracks[2].playing_slot_index = 0;
  liveSet.setClip(2, 1, null);
  session.pressSlot(2, 1);
  clock.advance(500);
  expect(liveSet.song.tracks[2].playing_slot_index).toBe(0);
});

describe('without quantization', () => {
  const connectUnquantized = () =>
    connect({ is_playing: true, clip_trigger_quantization: NO_QUANTIZATION });

  test.each([0, 200, 400, 600])(
    'a tap 150 ms after scenes moved at %i ms launches nothing',
    (delayMs) => {
      const { session, clock, liveSet } = connectUnquantized();
      clock.advance(delayMs);
      liveSet.song.scenes.reverse();
      for (const { clips } of liveSet.song.tracks) clips.reverse();
      clock.advance(150);
      session.pressSlot(2, 1);
      clock.advance(500);
      expect(liveSet.firedClipNames).toEqual([]);
    }
  );

  test('a launch that hit another clip is reported', () => {
    const { session, clock, liveSet } = connectUnquantized();
    liveSet.setClip(2, 1, 'Other');
    session.pressSlot(2, 1);
    clock.advance(150);
    expect(session.getSnapshot().launchProblem).toBe('contradicted');
  });

  test('a launch that hit its clip is not reported, although the clip is replaced next', () => {
    const { session, clock, liveSet } = connectUnquantized();
    session.pressSlot(2, 1);
    clock.advance(150);
    liveSet.setClip(2, 1, 'Other');
    clock.advance(2_000);
    expect(session.getSnapshot().launchProblem).toBeUndefined();
  });
});

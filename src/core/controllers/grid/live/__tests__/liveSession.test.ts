import { createGeneratedSong } from '@dev/hosts/live/sampleSongs';
import { createLiveRig } from '@tests/liveRig';
import { MAX_REQUEST_BYTES } from '@/core/protocols/abletonOsc/packBundles';
import { decodeOscPacket, encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { searchCatalog } from '../setCatalog';

function connect(...options: Parameters<typeof createLiveRig>) {
  const rig = createLiveRig(...options);
  rig.clock.advance(1_000);
  return rig;
}

function replaceReplies({ network }, address, replacement) {
  network.changeReply = (packet) =>
    decodeOscPacket(packet)[0].address === address ? encodeOscMessage(replacement) : packet;
}

describe('session', () => {
  test('shows names and colors of tracks, scenes and clips', () => {
    const { session, getClip } = connect();
    const { tracks, scenes } = session.getView();
    expect([tracks[2].state.name, scenes[3].name]).toEqual(['Bass', 'Chorus']);
    expect(getClip(2, 3)).toEqual({ name: 'Octave Jump', color: '#AEE04A', state: 'stopped' });
  });

  test('a launched clip is queued, and then plays with progress', () => {
    const { session, clock, getClip } = connect();
    session.pressSlot(2, 3);
    clock.advance(400);
    expect(getClip(2, 3).state).toBe('queued');
    clock.advance(3_000);
    expect(getClip(2, 3)).toMatchObject({
      state: 'playing',
      progress: { bars: { index: 1, count: 4 } },
    });
  });

  test('an empty slot of an armed track records', () => {
    const { session, clock, getClip } = connect();
    session.pressSlot(7, 2);
    clock.advance(2_500);
    expect(getClip(7, 2)).toMatchObject({ name: 'Take 3', state: 'recording' });
  });

  test('an empty slot stops its track, and never launches a clip that was just put there', () => {
    const { session, clock, liveSet } = connect();
    liveSet.setClip(2, 0, 'Unseen');
    session.pressSlot(2, 0);
    clock.advance(200);
    expect(liveSet.firedClipNames).toEqual([]);
    expect(liveSet.song.tracks[2].fired_slot_index).toBe(-2);
  });

  test('a scene button launches the scene that the moved view shows', () => {
    const { session, clock, liveSet } = connect();
    session.moveView({ firstSceneIndex: 8 });
    clock.advance(500);
    session.launchScene(0);
    clock.advance(200);
    expect(liveSet.firedClipNames[0]).toBe('Kick Only 2');
  });

  test('the view stops at the end of the set', () => {
    const { session } = connect();
    session.moveView({ firstTrackIndex: 100, firstSceneIndex: -5 });
    expect(session.getView().position).toMatchObject({ firstTrackIndex: 8, firstSceneIndex: 0 });
  });

  test('playback leaves the snapshot unchanged', () => {
    const { session, clock } = connect();
    const snapshot = session.getSnapshot();
    clock.advance(5_000);
    expect(session.getSnapshot()).toBe(snapshot);
  });

  test('an inactive session sends nothing and leaves no timer', () => {
    const { session, clock, requests } = connect();
    session.setActive(false);
    requests.length = 0;
    clock.advance(1_000);
    expect([requests.length, clock.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('a change of the set', () => {
  test.each([
    ['an inserted track', (liveSet) => liveSet.insertTrack(0, 'New')],
    ['an inserted scene', (liveSet) => liveSet.insertScene(0, 'New')],
    ['moved tracks', (liveSet) => liveSet.song.tracks.reverse()],
    ['a reload with the same names', (liveSet) => liveSet.loadSong(liveSet.song)],
  ])('within 300 ms of %s, pads keep their names and launch nothing', (_, edit) => {
    const { session, clock, liveSet } = connect(createGeneratedSong(10, 10));
    edit(liveSet);
    clock.advance(300);
    expect(session.getView().tracks[1].slots[0].isConfirmed).toBe(false);
    session.pressSlot(1, 0);
    session.launchScene(1);
    clock.advance(200);
    expect(liveSet.firedClipNames).toEqual([]);
  });

  test('a fader that is held across it does not move the track that took its index', () => {
    const { session, clock, liveSet } = connect(undefined, { page: 'mixer', knobCount: 1 });
    const setVolume = session.beginChange(session.getView().mixer.strips[0].volume);
    liveSet.insertTrack(0, 'New');
    clock.advance(2_000);
    setVolume(0.1);
    clock.advance(200);
    expect(liveSet.song.tracks[0].volume).toBe(0.85);
  });
});

describe('bad input', () => {
  test('without replies it says so and launches nothing', () => {
    const { session, clock, liveSet, listRequestTexts } = connect();
    liveSet.isDatagramLost = () => true;
    clock.advance(2_000);
    session.pressSlot(0, 0);
    expect(session.getSnapshot().connection).toBe('noReply');
    expect(listRequestTexts().filter((text) => text.includes('/fire '))).toEqual([]);
  });

  test('it recovers when replies return', () => {
    const { clock, liveSet, isViewConfirmed } = connect();
    liveSet.isDatagramLost = () => true;
    clock.advance(5_000);
    liveSet.isDatagramLost = () => false;
    clock.advance(1_500);
    expect(isViewConfirmed()).toBe(true);
  });

  test('a malformed name is reported with its address, and its pad is inert', () => {
    const rig = connect();
    const address = '/live/clip/get/name';
    const args = [0, 0, 7].map((value) => ({ type: 'i', value }));
    replaceReplies(rig, address, { address, args });
    rig.clock.advance(1_500);
    rig.session.pressSlot(0, 0);
    rig.clock.advance(200);
    expect(rig.session.getSnapshot()).toMatchObject({
      problemType: 'malformedReply',
      problemDetail: address,
    });
    expect(rig.liveSet.firedClipNames).toEqual([]);
  });

  test.each([
    ['/live/song/get/tempo', { type: 'f', value: NaN }],
    ['/live/song/get/signature_numerator', { type: 'i', value: 2_000_000_000 }],
  ])('a reply to %s with %o is reported as malformed', (address, argument) => {
    const rig = connect();
    replaceReplies(rig, address, { address, args: [argument] });
    rig.clock.advance(2_000);
    expect(rig.session.getSnapshot()).toMatchObject({
      problemType: 'malformedReply',
      problemDetail: address,
    });
  });

  test('an address that the script lacks is reported', () => {
    const rig = connect();
    const args = [{ type: 's', value: 'Unknown OSC address: /live/scene/get/name' }];
    replaceReplies(rig, '/live/scene/get/name', { address: '/live/error', args });
    rig.clock.advance(1_500);
    expect(rig.session.getSnapshot()).toMatchObject({
      problemType: 'unknownAddress',
      problemDetail: '/live/scene/get/name',
    });
  });

  test('a request that keeps failing is reported with the error of the script', () => {
    const rig = connect();
    const args = [{ type: 's', value: 'No meter' }];
    replaceReplies(rig, '/live/song/get/track_data', { address: '/live/error', args });
    rig.clock.advance(2_000);
    expect(rig.session.getSnapshot().problemDetail).toBe(
      '/live/song/get/track_data 0 8 (No meter)'
    );
  });

  test.each([
    [2_001, 1, true],
    [1, 1_001, true],
    [2_000, 1, false],
    [1, 1_000, false],
  ])('%d tracks and %d scenes exceed the limits: %s', (trackCount, sceneCount, expected) => {
    const { session, isViewConfirmed } = connect(createGeneratedSong(trackCount, sceneCount));
    expect([session.getSnapshot().exceedsLimits, isViewConfirmed()]).toEqual([expected, !expected]);
  });
});

describe('mixer and device', () => {
  test('finds the sends, and writes one', () => {
    const { session, clock, liveSet } = connect(undefined, { page: 'mixer', knobCount: 3 });
    const { knobNames, strips } = session.getView().mixer;
    session.beginChange(strips[1].knobs[2])(0.5);
    clock.advance(200);
    expect(knobNames).toEqual(['Pan', 'Send A', 'Send B', 'Send C']);
    expect(liveSet.song.tracks[1].sends[1]).toBe(0.5);
  });

  test('a lost write is replaced by the value that Live has', () => {
    const { session, clock, liveSet } = connect(undefined, { page: 'mixer', knobCount: 1 });
    const { volume } = session.getView().mixer.strips[0];
    liveSet.isDatagramLost = () => true;
    session.beginChange(volume)(0.2);
    clock.advance(10);
    liveSet.isDatagramLost = () => false;
    clock.advance(600);
    expect(volume.reading.value).toBeCloseTo(0.85);
  });

  test.each(['mute', 'solo', 'arm'] as const)('toggles %s', (name) => {
    const { session, clock, liveSet } = connect();
    session.toggleTrackSwitch(3, name);
    clock.advance(200);
    expect(liveSet.song.tracks[3][name]).toBe(true);
  });

  test('a quantized parameter moves in whole steps and shows the text of Live', () => {
    const { session, clock } = connect(undefined, { page: 'device', knobCount: 8 });
    const getParameter = () => session.getView().device.parameters[1];
    session.beginChange(getParameter())(1.7);
    clock.advance(300);
    expect([getParameter().name, getParameter().valueText.value]).toEqual([
      'Filter Type',
      'Bandpass',
    ]);
  });

  test('a selected master track has no device, and the clips stay confirmed', () => {
    const rig = connect(undefined, { page: 'device', knobCount: 8 });
    rig.liveSet.song.selectedTrack = undefined;
    rig.clock.advance(2_000);
    expect([rig.session.getView().device, rig.isViewConfirmed()]).toEqual([undefined, true]);
  });
});

describe('the catalog', () => {
  function readCatalog(song) {
    const rig = connect(song);
    rig.session.requestCatalog();
    rig.clock.advance(6_000);
    return { ...rig, search: (text) => searchCatalog(rig.session.getCatalog(), text, 50) };
  }

  test('finds a clip outside the view, ignoring accents', () => {
    expect(readCatalog(undefined).search('cafe 2')).toMatchObject([
      { name: 'Café 2', sceneIndex: 8, clip: { trackIndex: 14, trackName: 'Samples' } },
    ]);
  });

  test('finds a scene', () => {
    expect(readCatalog(undefined).search('breakdown 3')).toEqual([
      { name: 'Breakdown 3', sceneIndex: 20 },
    ]);
  });

  test('reads names that do not fit one datagram one by one', () => {
    const song = createGeneratedSong(1, 150);
    for (const clip of song.tracks[0].clips) if (clip) clip.name += 'x'.repeat(100);
    expect(readCatalog(song).search('1.149')).toHaveLength(1);
  });

  test('of 1,000 scenes stays within the datagram limits', () => {
    const { requests, replies, search } = readCatalog(createGeneratedSong(2, 1_000));
    expect(search('2.1000')).toHaveLength(1);
    expect(Math.max(...requests.map(({ length }) => length))).toBeLessThanOrEqual(
      MAX_REQUEST_BYTES
    );
    expect(
      replies.flatMap(decodeOscPacket).filter(({ address }) => address === '/live/error')
    ).toEqual([]);
  });

  test('neither reloads the script nor starts a listener', () => {
    const { listRequestTexts } = readCatalog(createGeneratedSong(2, 1_000));
    expect(listRequestTexts().filter((text) => /reload|listen/.test(text))).toEqual([]);
  });
});

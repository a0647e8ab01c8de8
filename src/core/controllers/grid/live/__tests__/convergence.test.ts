import fc from 'fast-check';

import { createGeneratedSong } from '@dev/hosts/live/sampleSongs';
import { createLiveRig } from '@tests/liveRig';
import { createLiveMessage } from '@/core/protocols/abletonOsc/queries';
import { decodeOscPacket, encodeOscMessage } from '@/core/protocols/osc/oscPackets';

const LOSS_RATE = 0.1;
const CONVERGENCE_MS = 3_000;

const EDITS = {
  insertTrack: (set, index, name) => set.insertTrack(index % set.song.tracks.length, name),
  insertScene: (set, index, name) => set.insertScene(index % set.song.scenes.length, name),
  deleteTrack: (set, index) => set.deleteTrack(index % set.song.tracks.length),
  deleteScene: (set, index) => set.deleteScene(index % set.song.scenes.length),
  renameTrack: (set, index, name) => (set.song.tracks[index % set.song.tracks.length].name = name),
  renameScene: (set, index, name) => (set.song.scenes[index % set.song.scenes.length].name = name),
  setClip: (set, index, name) => set.setClip(index % set.song.tracks.length, index % 3, name),
  deleteClip: (set, index) => set.setClip(index % set.song.tracks.length, index % 3, null),
  /** The same track and scene names with other clips, which only the restart reveals at once. */
  reload(set, _index, name) {
    const song = createGeneratedSong(set.song.tracks.length, set.song.scenes.length);
    for (const clip of song.tracks.flatMap(({ clips }) => clips)) if (clip) clip.name += name;
    set.loadSong(song);
  },
};

const stepArbitrary = fc.record({
  edit: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(20),
  delayMs: fc.nat(700),
});

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function getShownSet(session) {
  const { tracks, scenes } = session.getView();
  return {
    sceneNames: scenes.map(({ name }) => name),
    tracks: tracks.map(({ state, slots }) => [state?.name, ...slots.map(({ clip }) => clip?.name)]),
  };
}

function getActualSet({ tracks, scenes }, { firstTrackIndex, firstSceneIndex }) {
  const listRows = (items) => items.slice(firstSceneIndex, firstSceneIndex + 8);
  return {
    sceneNames: listRows(scenes).map(({ name }) => name),
    tracks: tracks
      .slice(firstTrackIndex, firstTrackIndex + 8)
      .map(({ name, clips }) => [name, ...listRows(clips).map((clip) => clip?.name)]),
  };
}

test('after edits and 10% loss, the view converges in 3 s and each pad launches what it shows', () => {
  const scenario = fc.record({
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
    lossSeed: fc.integer({ min: 1, max: 2_000_000_000 }),
    firstIndex: fc.nat(3),
  });
  fc.assert(
    fc.property(scenario, ({ steps, lossSeed, firstIndex }) => {
      const rig = createLiveRig(createGeneratedSong(11, 11));
      const { clock, session, liveSet } = rig;
      // Another client has left listeners behind, which keep these indexes.
      for (const property of ['name', 'playing_slot_index', 'arm']) {
        rig.server.receive(
          encodeOscMessage(createLiveMessage(`track/start_listen/${property}`, [4]))
        );
      }
      const getRandom = createRandom(lossSeed);
      const isDatagramLost = () => getRandom() < LOSS_RATE;
      liveSet.isDatagramLost = isDatagramLost;
      session.moveView({ firstTrackIndex: firstIndex, firstSceneIndex: firstIndex });
      clock.advance(1_000);
      steps.forEach(({ edit, index, delayMs }, stepIndex) => {
        clock.advance(delayMs);
        EDITS[edit](liveSet, index, `New ${stepIndex}`);
      });
      clock.advance(CONVERGENCE_MS);
      expect(rig.isViewConfirmed()).toBe(true);
      expect(getShownSet(session)).toEqual(getActualSet(liveSet.song, session.getView().position));

      // A launch is never repeated, so its own datagram is spared. Its check is not.
      let isLaunchInTransit = false;
      rig.network.onRequest = (packet) =>
        (isLaunchInTransit = decodeOscPacket(packet).at(-1).address.endsWith('/fire'));
      liveSet.isDatagramLost = () => {
        const isSpared = isLaunchInTransit;
        isLaunchInTransit = false;
        return !isSpared && isDatagramLost();
      };
      const shownNames = [];
      for (let column = 0; column < 8; column++) {
        for (let row = 0; row < 8; row++) {
          const clip = rig.getClip(column, row);
          if (clip) shownNames.push(clip.name);
          session.pressSlot(column, row);
        }
        clock.advance(100);
      }
      clock.advance(1_000);
      expect(liveSet.firedClipNames).toEqual(shownNames);
    }),
    { numRuns: 40 }
  );
});

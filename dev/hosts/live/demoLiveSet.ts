import type { Clock } from '@/core/common/clock';
import { LIVE_REPLY_PORT, LIVE_REQUEST_PORT } from '@/core/protocols/abletonOsc/queries';
import type { UdpNetwork, UdpSocket } from '@/core/runtime/network/udp';
import { createDemoLiveScript, type DemoLiveScript } from './demoLiveScript';
import { getItem } from './liveAddresses';
import { createDemoClip, createDemoTrack, type DemoSong } from './liveObjects';
import { createGeneratedSong, createSampleSong } from './sampleSongs';

/** Ableton Live with AbletonOSC. As in Live, no edit announces itself. */
export interface DemoLiveSet {
  /** Edit it directly to rename something. */
  song: DemoSong;
  /** The name of every clip that was launched, in order. */
  firedClipNames: string[];
  /** Asked for each datagram in either direction. Replace it to lose some. */
  isDatagramLost: () => boolean;
  insertTrack: (index: number, name: string) => void;
  deleteTrack: (index: number) => void;
  insertScene: (index: number, name: string) => void;
  deleteScene: (index: number) => void;
  /** A null `name` deletes the clip. */
  setClip: (trackIndex: number, sceneIndex: number, name: string | null) => void;
  /** Restarts the script without its listeners, and tells nobody. */
  loadSong: (song: DemoSong) => void;
  loadGeneratedSong: (trackCount: number, sceneCount: number) => void;
}

export interface DemoLiveServer {
  liveSet: DemoLiveSet;
  receive: (packet: Uint8Array) => void;
}

export function createDemoLiveServer(
  clock: Clock,
  send: (packet: Uint8Array) => void,
  initialSong: DemoSong = createSampleSong()
): DemoLiveServer {
  const firedClipNames: string[] = [];
  const startScript = (song: DemoSong): DemoLiveScript =>
    createDemoLiveScript(clock, song, firedClipNames, (packet) => {
      if (!liveSet.isDatagramLost()) send(packet);
    });
  let script = startScript(initialSong);

  function editSong(edit: (song: DemoSong) => unknown): void {
    edit(liveSet.song);
    script.scheduleTick();
  }

  /** Applies `edit` to the slots of every track, whose playing clips keep playing. */
  function editSlots(edit: (clips: DemoSong['tracks'][number]['clips']) => unknown): void {
    for (const track of liveSet.song.tracks) {
      const playingClip = track.clips[track.playing_slot_index];
      edit(track.clips);
      track.playing_slot_index = playingClip ? track.clips.indexOf(playingClip) : -1;
      track.fired_slot_index = -1;
    }
  }

  const liveSet: DemoLiveSet = {
    song: initialSong,
    firedClipNames,
    isDatagramLost: () => false,
    insertTrack: (index, name) =>
      editSong(({ tracks, scenes }) => {
        const clipNames = scenes.map(() => '');
        tracks.splice(index, 0, createDemoTrack(name, tracks.length, clipNames));
      }),
    deleteTrack: (index) => editSong(({ tracks }) => tracks.splice(index, 1)),
    insertScene(index, name) {
      editSlots((clips) => clips.splice(index, 0, null));
      editSong(({ scenes }) => scenes.splice(index, 0, { name, color: 0 }));
    },
    deleteScene(index) {
      editSlots((clips) => clips.splice(index, 1));
      editSong(({ scenes }) => scenes.splice(index, 1));
    },
    setClip: (trackIndex, sceneIndex, name) =>
      editSong(({ tracks }) => {
        const track = getItem(tracks, trackIndex);
        track.clips[sceneIndex] = name === null ? null : createDemoClip(name, track.color);
      }),
    loadSong(song) {
      script.stop();
      liveSet.song = song;
      script = startScript(song);
    },
    loadGeneratedSong: (trackCount, sceneCount) =>
      liveSet.loadSong(createGeneratedSong(trackCount, sceneCount)),
  };

  return {
    liveSet,
    receive(packet) {
      if (!liveSet.isDatagramLost()) script.receive(packet);
    },
  };
}

/** Runs the demo set on `computer`. It replies to the most recent sender, at the fixed port. */
export function startDemoLiveSet(clock: Clock, computer: UdpNetwork): DemoLiveSet {
  let socket: UdpSocket | undefined;
  let senderHost = '127.0.0.1';
  const { liveSet, receive } = createDemoLiveServer(clock, (packet) =>
    socket?.send(packet, { host: senderHost, port: LIVE_REPLY_PORT })
  );
  void computer
    .openSocket(LIVE_REQUEST_PORT, {
      onDatagram(packet, sender) {
        senderHost = sender.host;
        receive(packet);
      },
      onError: () => undefined,
    })
    .then((openedSocket) => (socket = openedSocket));
  return liveSet;
}

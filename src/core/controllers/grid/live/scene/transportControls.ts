import { QUANTIZATION_NAMES } from '@/core/protocols/abletonOsc/commands';
import { createAxisTracker, createDragBehavior } from '@/core/surface/behaviors/dragBehavior';
import type { Rect } from '@/core/surface/geometry';
import type { LiveSong } from '../readSong';
import {
  createKeyControl,
  type LiveControl,
  type LiveControlContext,
  STATE_COLORS,
} from './liveControls';
import type { LiveLayout } from './liveLayout';

/** Above the distance that a resting finger moves. */
const POINTS_PER_BPM = 8;
const SIXTEENTHS_PER_BEAT = 4;

/** Bar, beat and sixteenth, as in Live's control bar. */
function formatPosition({ beatPosition, beatsPerBar }: LiveSong): string {
  const indexes = [
    beatPosition / beatsPerBar,
    beatPosition % beatsPerBar,
    (beatPosition % 1) * SIXTEENTHS_PER_BEAT,
  ];
  return indexes.map((index) => Math.floor(index) + 1).join('.');
}

/** A vertical drag changes the tempo in whole BPM. */
function createTempoControl(
  { session, touchChanges }: LiveControlContext,
  frame: Rect
): LiveControl {
  const key = 'Tempo';
  function getTempo(): number | undefined {
    const isConnected = session.getSnapshot().connection === 'connected';
    return isConnected ? session.getView().song.tempo.value : undefined;
  }
  function changeTempo(stepCount: number): void {
    const tempo = getTempo();
    if (tempo === undefined || stepCount === 0) return;
    session.setTempo(Math.round(tempo) + stepCount);
    touchChanges.emit(key);
  }
  return {
    key,
    frame,
    getVisual() {
      const { song } = session.getView();
      const tempo = getTempo();
      const { beatsPerBar } = song;
      const beatIndex =
        song.isPlaying && tempo !== undefined
          ? Math.floor(song.beatPosition % beatsPerBar)
          : undefined;
      const detail = tempo === undefined ? undefined : formatPosition(song);
      return { kind: 'tempo', tempo, detail, beatIndex, beatsPerBar };
    },
    behavior: createDragBehavior({}, (start) => {
      const getMovedDistance = createAxisTracker(start, false);
      let distance = 0;
      return (point) => {
        distance += getMovedDistance(point);
        changeTempo(Math.trunc(distance / POINTS_PER_BPM));
        distance %= POINTS_PER_BPM;
      };
    }),
    accessibility: [
      {
        label: key,
        role: 'adjustable',
        adjust: changeTempo,
        getState: () => ({ text: `${getTempo()?.toFixed(1) ?? 'Unknown'} BPM` }),
      },
    ],
  };
}

export function createTransportControls(
  context: LiveControlContext,
  [play, stop, record, tempo, metronome, quantization]: LiveLayout['transport']
): LiveControl[] {
  const { session, openSheet } = context;
  const getSong = (): LiveSong => session.getView().song;
  const isOffline = (): boolean => session.getSnapshot().connection !== 'connected';
  return [
    createKeyControl(context, {
      label: 'Play',
      frame: play,
      onPress: session.startPlaying,
      getFace: () => ({
        icon: 'play',
        color: STATE_COLORS.play,
        isLit: getSong().isPlaying && !isOffline(),
      }),
    }),
    createKeyControl(context, {
      label: 'Stop',
      frame: stop,
      onPress: session.stopPlaying,
      getFace: () => ({ icon: 'stop' }),
    }),
    createKeyControl(context, {
      label: 'Session record',
      frame: record,
      onPress: session.toggleRecording,
      getFace: () => ({
        icon: 'record',
        color: STATE_COLORS.record,
        idleColor: STATE_COLORS.record,
        isLit: getSong().isRecording && !isOffline(),
        isDisabled: isOffline(),
      }),
    }),
    createTempoControl(context, tempo),
    createKeyControl(context, {
      label: 'Metronome',
      frame: metronome,
      onPress: session.toggleMetronome,
      getFace: () => ({
        icon: 'metronome',
        isLit: getSong().hasMetronome && !isOffline(),
        isDisabled: isOffline(),
      }),
    }),
    createKeyControl(context, {
      label: 'Launch quantization',
      frame: quantization,
      actsOnLift: true,
      onPress: () => openSheet('quantization'),
      getFace: () => ({
        text: QUANTIZATION_NAMES[getSong().quantization ?? -1] ?? '--',
        isDisabled: isOffline(),
      }),
    }),
  ];
}

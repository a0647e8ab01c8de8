import type { CancelTimer, Clock } from '@/core/common/clock';
import { clamp } from '@/core/common/math';
import {
  BUTTON_GROUPS,
  type ButtonId,
  findStripButton,
  getStripButtonId,
  type LedId,
  type StripButton,
} from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';
import {
  type AutomationMode,
  BAR_MS,
  createDemoTracks,
  type DemoTrack,
  getDemoLevel,
  MAX_PAN,
} from './demoDawProject';
import {
  type DemoParameter,
  getEqParameter,
  getPan,
  getPluginParameter,
  getSend,
  getVolume,
} from './demoParameters';

const PLAYBACK_INTERVAL_MS = 100;
const JOG_TICK_MS = 125;
const TRACK_SEND_IDS: readonly ButtonId[] = ['sendA', 'sendB', 'sendC', 'sendD', 'sendE'];
/** These show the selected track's parameters across the strips, as Mackie Control hosts do. */
const SELECTED_TRACK_VIEWS: Partial<Record<ButtonId, typeof getSend>> = {
  assignSend: getSend,
  assignEq: getEqParameter,
  assignPlugin: getPluginParameter,
};
const ASSIGNMENT_IDS: readonly ButtonId[] = [
  'assignPan',
  'assignSend',
  'assignEq',
  'assignPlugin',
  ...TRACK_SEND_IDS,
];
const TOGGLE_IDS: readonly ButtonId[] = [
  ...BUTTON_GROUPS.mode,
  ...BUTTON_GROUPS.wheel,
  ...BUTTON_GROUPS.automationEnable,
  'record',
  'flip',
  'online',
  'quickPunch',
  'preRoll',
  'postRoll',
  'pluginBypass',
];
const AUTOMATION_LEDS: Record<AutomationMode, LedState> = {
  read: 'green',
  touch: 'orange',
  latch: 'orange',
  trim: 'orange',
  write: 'on',
  automationOff: 'off',
};

export interface DemoStrip {
  name: string;
  vpot: DemoParameter | undefined;
  fader: DemoParameter | undefined;
  /** The value that the assignment is about, wherever Flip has put it. */
  valueText: string;
}

export interface SessionEvents {
  onChange: () => void;
  onStripChange: (stripIndex: number) => void;
  onPositionChange: () => void;
  onMeter: (stripIndex: number, level: number) => void;
}

export interface DemoSession {
  state: { masterValue: number; positionMs: number; showsBeats: boolean; assignmentId: ButtonId };
  getStrip: (stripIndex: number) => DemoStrip;
  listStripLeds: (stripIndex: number, unitIndex: number) => [LedId, LedState][];
  listPanelLeds: () => [LedId, LedState][];
  isPlaying: () => boolean;
  /** The track whose plug-in a HUI edits. */
  getInsertTrack: () => DemoTrack | undefined;
  pressButton: (id: ButtonId) => void;
  releaseButton: (id: ButtonId) => void;
  turnJog: (tickCount: number) => void;
  turnVpot: (stripIndex: number, tickCount: number) => void;
  moveFader: (stripIndex: number, position: number) => void;
  stopPlayback: () => void;
}

/** A 40-track project behind a control surface, apart from any protocol's bytes. */
export function createDemoSession(
  clock: Clock,
  getStripCount: () => number,
  events: SessionEvents
): DemoSession {
  const tracks = createDemoTracks();
  const toggledIds = new Set<ButtonId>(['cycle', 'enableFader', 'enablePan']);
  const heldIds = new Set<ButtonId>();
  const state = {
    masterValue: 12443,
    positionMs: 32 * BAR_MS,
    showsBeats: true,
    assignmentId: 'assignPan' as ButtonId,
  };
  let firstTrackIndex = 0;
  let insertTrack = tracks[0];
  let cancelPlayback: CancelTimer | undefined;

  const getTrack = (stripIndex: number): DemoTrack | undefined =>
    tracks[firstTrackIndex + stripIndex];
  const hasSolo = (): boolean => tracks.some((track) => track.solo);

  function getAssignedParameter(stripIndex: number): DemoParameter | undefined {
    const selectedTrack = tracks.find((track) => track.select);
    const getSelectedParameter = SELECTED_TRACK_VIEWS[state.assignmentId];
    if (getSelectedParameter)
      return selectedTrack && getSelectedParameter(selectedTrack, stripIndex);
    const track = getTrack(stripIndex);
    if (!track || state.assignmentId === 'assignPan') return track && getPan(track);
    const send = getSend(track, TRACK_SEND_IDS.indexOf(state.assignmentId));
    return send && { ...send, name: track.name };
  }

  function getStrip(stripIndex: number): DemoStrip {
    const track = getTrack(stripIndex);
    const assigned = getAssignedParameter(stripIndex);
    const volume = track && getVolume(track);
    const [vpot, fader] = toggledIds.has('flip') ? [volume, assigned] : [assigned, volume];
    return { name: assigned?.name ?? '', vpot, fader, valueText: assigned?.text ?? '' };
  }

  /** The LEDs of one strip, by the ids that they have on the unit's strip `unitIndex`. */
  function listStripLeds(stripIndex: number, unitIndex: number): [LedId, LedState][] {
    const track = getTrack(stripIndex);
    const states = {
      record: track?.record,
      solo: track?.solo,
      mute: track?.mute,
      select: track?.select,
      insert: track === insertTrack,
    };
    return [
      ...(['record', 'solo', 'mute', 'select', 'insert'] as const).map(
        (kind): [LedId, LedState] => [
          getStripButtonId(kind, unitIndex),
          states[kind] ? 'on' : 'off',
        ]
      ),
      [
        getStripButtonId('auto', unitIndex),
        AUTOMATION_LEDS[track?.automationMode ?? 'automationOff'],
      ],
    ];
  }

  function listPanelLeds(): [LedId, LedState][] {
    const isPlaying = cancelPlayback !== undefined;
    const leds: [LedId, boolean][] = [
      ...TOGGLE_IDS.map((id): [LedId, boolean] => [id, toggledIds.has(id)]),
      ...ASSIGNMENT_IDS.map((id): [LedId, boolean] => [id, id === state.assignmentId]),
      ['play', isPlaying],
      ['stop', !isPlaying],
      ['beatsLed', state.showsBeats],
      ['smpteLed', !state.showsBeats],
    ];
    return [
      ...leds.map(([id, isOn]): [LedId, LedState] => [id, isOn ? 'on' : 'off']),
      ['soloLed', hasSolo() ? 'blinking' : 'off'],
    ];
  }

  function movePlayhead(distanceMs: number): void {
    state.positionMs = Math.max(0, state.positionMs + distanceMs);
    events.onPositionChange();
  }

  function advancePlayback(): void {
    cancelPlayback = clock.startTimer(advancePlayback, PLAYBACK_INTERVAL_MS);
    movePlayhead(PLAYBACK_INTERVAL_MS);
    for (let stripIndex = 0; stripIndex < getStripCount(); stripIndex++) {
      const track = getTrack(stripIndex);
      const isAudible = track && !track.mute && (track.solo || !hasSolo());
      events.onMeter(
        stripIndex,
        isAudible ? getDemoLevel(track, firstTrackIndex + stripIndex, state.positionMs) : 0
      );
    }
  }

  function stopPlayback(): void {
    cancelPlayback?.();
    cancelPlayback = undefined;
  }

  function pressStripButton({ kind, stripIndex }: StripButton): void {
    const track = getTrack(stripIndex);
    const { vpot } = getStrip(stripIndex);
    if (kind === 'vpot') vpot?.setPosition(vpot.defaultPosition);
    else if (!track) return;
    else if (kind === 'select') tracks.forEach((other) => (other.select = other === track));
    else if (kind === 'insert') insertTrack = track;
    else if (kind !== 'auto') track[kind] = !track[kind];
    else
      track.automationMode =
        (Object.keys(AUTOMATION_LEDS) as AutomationMode[]).find((mode) => heldIds.has(mode)) ??
        track.automationMode;
  }

  function pressButton(id: ButtonId): void {
    const stripCount = getStripCount();
    const bankSteps: Partial<Record<ButtonId, number>> = {
      bankLeft: -stripCount,
      bankRight: stripCount,
      channelLeft: -1,
      channelRight: 1,
    };
    const bankStep = bankSteps[id];
    const stripButton = findStripButton(id);
    heldIds.add(id);
    if (stripButton) pressStripButton(stripButton);
    else if (bankStep)
      firstTrackIndex = clamp(firstTrackIndex + bankStep, 0, tracks.length - stripCount);
    else if (ASSIGNMENT_IDS.includes(id)) state.assignmentId = id;
    else if (id === 'timeFormat') state.showsBeats = !state.showsBeats;
    else if (id === 'rewind' || id === 'forward') movePlayhead(id === 'rewind' ? -BAR_MS : BAR_MS);
    else if (id === 'returnToZero') movePlayhead(-Infinity);
    else if (id === 'stop') stopPlayback();
    else if (id === 'play' && !cancelPlayback) advancePlayback();
    else if (!toggledIds.delete(id)) toggledIds.add(id);
    events.onChange();
  }

  return {
    state,
    getStrip,
    listStripLeds,
    listPanelLeds,
    pressButton,
    stopPlayback,
    isPlaying: () => cancelPlayback !== undefined,
    getInsertTrack: () => insertTrack,
    releaseButton: (id: ButtonId) => void heldIds.delete(id),
    turnJog: (tickCount: number) => movePlayhead(tickCount * JOG_TICK_MS),
    turnVpot(stripIndex: number, tickCount: number): void {
      const { vpot } = getStrip(stripIndex);
      vpot?.setPosition(vpot.position + tickCount / (2 * MAX_PAN));
      events.onStripChange(stripIndex);
    },
    moveFader(stripIndex: number, position: number): void {
      getStrip(stripIndex).fader?.setPosition(position);
      events.onStripChange(stripIndex);
    },
  };
}

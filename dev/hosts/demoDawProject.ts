import { MAX_METER_LEVEL } from '@/core/protocols/mackie/protocol';

const TEMPO_BPM = 120;
const BEAT_MS = 60_000 / TEMPO_BPM;
const FRAMES_PER_SECOND = 25;

export const BAR_MS = 4 * BEAT_MS;
export const MAX_PAN = 64;

export type AutomationMode = 'read' | 'write' | 'trim' | 'touch' | 'latch' | 'automationOff';

export interface DemoTrack {
  name: string;
  faderValue: number;
  /** -64..64. */
  pan: number;
  record: boolean;
  solo: boolean;
  mute: boolean;
  select: boolean;
  /** The levels of sends 1..8, the EQ bands and the plug-in parameters, each in 0..1. */
  sends: number[];
  eq: number[];
  plugin: number[];
  automationMode: AutomationMode;
}

const TRACK_NAMES = [
  'Kick Snare Hats Bass Rhodes Guitar LeadVx BackVx',
  'Tom1 Tom2 OH-L OH-R Room Shaker Clap Conga',
  'Piano Organ Pad Lead Arp Sub AcGtr Solo',
  'Vln1 Vln2 Viola Cello Trumpt Sax Tromb Choir',
  'Double Harm1 Harm2 AdLib Riser Plate Hall Delay',
].flatMap((bank) => bank.split(' '));
const FADER_VALUES = [11900, 10600, 8300, 12443, 9700, 7200, 13400, 9100, 11000];
const PANS = [0, -4, 22, 0, -38, 45, 0, -20, 12];

const AUTOMATION_MODES: AutomationMode[] = [
  'read',
  'read',
  'automationOff',
  'touch',
  'read',
  'automationOff',
  'write',
];

function listLevels(seed: number): number[] {
  return Array.from({ length: 8 }, (_, index) => (2 + ((seed * 3 + index * 5) % 7)) / 10);
}

export function createDemoTracks(): DemoTrack[] {
  return TRACK_NAMES.map((name, index) => ({
    name,
    faderValue: FADER_VALUES[index % FADER_VALUES.length] ?? 0,
    pan: PANS[index % PANS.length] ?? 0,
    record: name === 'Snare',
    solo: false,
    mute: name === 'Guitar',
    select: name === 'LeadVx',
    sends: listLevels(index),
    eq: listLevels(index + 3),
    plugin: listLevels(index + 5),
    automationMode: AUTOMATION_MODES[index % AUTOMATION_MODES.length] ?? 'read',
  }));
}

/** A level that falls over each beat, offset per track and scaled by its fader. */
export function getDemoLevel(track: DemoTrack, trackIndex: number, positionMs: number): number {
  const beatPhase = (positionMs / BEAT_MS + trackIndex * 0.37) % 1;
  const gain = track.faderValue / 13000;
  return Math.min(MAX_METER_LEVEL, Math.round(MAX_METER_LEVEL * gain * (0.95 - 0.4 * beatPhase)));
}

/** Ten characters, grouped 3-2-2-3. */
export function formatDemoPosition(positionMs: number, showsBeats: boolean): string {
  const seconds = positionMs / 1000;
  const beats = positionMs / BEAT_MS;
  const [first, second, third, fourth] = (
    showsBeats
      ? [beats / 4 + 1, (beats % 4) + 1, ((beats * 4) % 4) + 1, ((beats * 4) % 1) * 240 + 1]
      : [seconds / 3600, (seconds / 60) % 60, seconds % 60, (seconds % 1) * FRAMES_PER_SECOND]
  ).map((value) => String(Math.floor(value))) as [string, string, string, string];
  return first.padStart(3) + second.padStart(2, '0') + third.padStart(2, '0') + fourth.padStart(3);
}

import { clamp } from '@/core/common/math';
import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import { type DemoTrack, MAX_PAN } from './demoDawProject';

/** What a V-pot or a fader of the demo controls. */
export interface DemoParameter {
  name: string;
  /** In 0..1. */
  position: number;
  text: string;
  isBipolar: boolean;
  /** What a V-pot push sets. */
  defaultPosition: number;
  setPosition: (position: number) => void;
}

const SEND_NAMES = ['Plate', 'Hall', 'Delay', 'Slap', 'Cue1', 'Cue2', 'Crush', 'Wide'];
const EQ_BANDS = ['Low', 'LoMid', 'HiMid', 'High'];
const PLUGIN_PARAMETERS: [string, (position: number) => string][] = [
  ['Thresh', (position) => `${Math.round(60 * position - 60)}dB`],
  ['Ratio', (position) => `${(1 + 8 * position).toFixed(1)}:1`],
  ['Attack', (position) => `${Math.round(100 * position)}ms`],
  ['Releas', (position) => `${Math.round(900 * position)}ms`],
  ['Knee', (position) => `${Math.round(24 * position)}dB`],
  ['Makeup', (position) => `+${Math.round(18 * position)}dB`],
  ['HPF', (position) => `${Math.round(20 + 400 * position)}Hz`],
  ['Mix', (position) => `${Math.round(100 * position)}%`],
];

function formatSigned(value: number, fractionDigits = 0): string {
  return `${value > 0 ? '+' : ''}${value.toFixed(fractionDigits)}`;
}

function formatLevel(position: number): string {
  return position === 0 ? '-inf' : formatSigned(50 * Math.log10(position / 0.76), 1);
}

function createListParameter(
  values: number[],
  index: number,
  name: string,
  format: (position: number) => string,
  isBipolar = false
): DemoParameter {
  const position = values[index] ?? 0;
  const setPosition = (next: number): void => void (values[index] = clamp(next, 0, 1));
  return { name, position, text: format(position), isBipolar, defaultPosition: 0.5, setPosition };
}

export function getVolume(track: DemoTrack): DemoParameter {
  const position = track.faderValue / MAX_14_BIT;
  return {
    name: track.name,
    position,
    text: formatLevel(position),
    isBipolar: false,
    defaultPosition: 0.76,
    setPosition: (next) => void (track.faderValue = Math.round(clamp(next, 0, 1) * MAX_14_BIT)),
  };
}

export function getPan(track: DemoTrack): DemoParameter {
  return {
    name: track.name,
    position: (track.pan + MAX_PAN) / (2 * MAX_PAN),
    text: formatSigned(track.pan).padStart(4),
    isBipolar: true,
    defaultPosition: 0.5,
    setPosition: (next) => void (track.pan = Math.round((2 * clamp(next, 0, 1) - 1) * MAX_PAN)),
  };
}

export function getSend(track: DemoTrack, index: number): DemoParameter | undefined {
  const name = SEND_NAMES[index];
  return name ? createListParameter(track.sends, index, name, formatLevel) : undefined;
}

/** Each band has a frequency, then a gain. */
export function getEqParameter(track: DemoTrack, index: number): DemoParameter | undefined {
  const bandIndex = Math.floor(index / 2);
  const band = EQ_BANDS[bandIndex];
  if (!band) return undefined;
  if (index % 2 === 1)
    return createListParameter(
      track.eq,
      index,
      `${band}G`,
      (position) => formatSigned(36 * position - 18, 1),
      true
    );
  return createListParameter(
    track.eq,
    index,
    `${band}F`,
    (position) => `${Math.round(30 * 4 ** (bandIndex + position))}Hz`
  );
}

export function getPluginParameter(track: DemoTrack, index: number): DemoParameter | undefined {
  const definition = PLUGIN_PARAMETERS[index];
  return definition && createListParameter(track.plugin, index, ...definition);
}

/** The ring byte of both protocols. */
export function encodeRing(parameter: DemoParameter | undefined): number {
  if (!parameter) return 0;
  const { position, isBipolar } = parameter;
  const mode = isBipolar ? (position === 0.5 ? 0x50 : 0x10) : 0x20;
  return mode | (6 + Math.round(10 * position - 5));
}

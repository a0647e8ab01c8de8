// The demo's Live objects. Their fields have the names of Live's own properties, which the
// addresses of AbletonOSC repeat.

import { getControlHue } from '@/core/common/color';

export interface DemoClip {
  name: string;
  color: number;
  loop_start: number;
  loop_end: number;
  playing_position: number;
  is_recording: boolean;
  /** Null, as for a MIDI clip. */
  warping: null;
}

export interface DemoParameter {
  name: string;
  value: number;
  min: number;
  max: number;
  is_quantized: boolean;
  formatValue: (value: number) => string;
}

export interface DemoTrack {
  name: string;
  color: number;
  mute: boolean;
  solo: boolean;
  arm: boolean;
  volume: number;
  panning: number;
  sends: number[];
  playing_slot_index: number;
  fired_slot_index: number;
  output_meter_level: number;
  clips: (DemoClip | null)[];
  devices: { name: string; parameters: DemoParameter[] }[];
}

export interface DemoSong {
  tracks: DemoTrack[];
  scenes: { name: string; color: number }[];
  selectedTrack: DemoTrack | undefined;
  tempo: number;
  is_playing: boolean;
  metronome: boolean;
  session_record: boolean;
  current_song_time: number;
  signature_numerator: number;
  signature_denominator: number;
  clip_trigger_quantization: number;
}

const formatPercent = (value: number): string => `${Math.round(value * 100)} %`;
const formatDecibels = (value: number): string => `${value.toFixed(1)} dB`;
const formatFrequency = (value: number): string => {
  const hertz = 20 * 1000 ** value;
  return hertz < 1000 ? `${Math.round(hertz)} Hz` : `${(hertz / 1000).toFixed(2)} kHz`;
};

function createParameter(name: string, value: number, formatValue = formatPercent): DemoParameter {
  const range = formatValue === formatDecibels ? { min: -24, max: 24 } : { min: 0, max: 1 };
  return { name, value, ...range, is_quantized: false, formatValue };
}

function createChoice(name: string, value: number, texts: string[]): DemoParameter {
  const formatValue = (index: number): string => texts[index] ?? '';
  return { name, value, min: 0, max: texts.length - 1, is_quantized: true, formatValue };
}

function createDevices(): DemoTrack['devices'] {
  const filterParameters = [
    createChoice('Device On', 1, ['Off', 'On']),
    createChoice('Filter Type', 0, ['Lowpass', 'Highpass', 'Bandpass', 'Notch']),
    createParameter('Frequency', 0.62, formatFrequency),
    createParameter('Resonance', 0.3),
    createParameter('Drive', 4, formatDecibels),
    createParameter('Env. Modulation', 0.45),
    createParameter('Env. Attack', 0.1),
    createParameter('Env. Release', 0.55),
    createParameter('LFO Amount', 0.2),
    createChoice('LFO Waveform', 2, ['Sine', 'Square', 'Triangle', 'Saw']),
    createParameter('LFO Rate', 0.35),
    createParameter('Output', -2, formatDecibels),
  ];
  const macros = Array.from({ length: 20 }, (_, index) =>
    createParameter(`Macro ${index + 1}`, (index % 5) / 5)
  );
  return [
    { name: 'Auto Filter', parameters: filterParameters },
    { name: 'Audio Effect Rack', parameters: macros },
  ];
}

export function createDemoClip(name: string, color: number, barCount = 4): DemoClip {
  const loop = { loop_start: 0, loop_end: barCount * 4, playing_position: 0 };
  return { name, color, ...loop, is_recording: false, warping: null };
}

/** `clipNames` has one entry for each scene. An empty name is an empty slot. */
export function createDemoTrack(name: string, index: number, clipNames: string[]): DemoTrack {
  const color = Number.parseInt(getControlHue(index).slice(1), 16);
  const barCount = 4 * (1 + (index % 2));
  return {
    name,
    color,
    mute: false,
    solo: false,
    arm: false,
    volume: 0.85 - (index % 4) * 0.09,
    panning: ((index % 3) - 1) * (index % 2) * 0.4,
    sends: [(index % 4) * 0.2, (index % 3) * 0.15, 0],
    playing_slot_index: -1,
    fired_slot_index: -1,
    output_meter_level: 0,
    clips: clipNames.map((text) => (text === '' ? null : createDemoClip(text, color, barCount))),
    devices: createDevices(),
  };
}

export function createDemoSong(tracks: DemoTrack[], sceneNames: string[]): DemoSong {
  return {
    tracks,
    scenes: sceneNames.map((name) => ({ name, color: 0 })),
    selectedTrack: tracks[0],
    tempo: 124,
    is_playing: false,
    metronome: false,
    session_record: false,
    current_song_time: 0,
    signature_numerator: 4,
    signature_denominator: 4,
    clip_trigger_quantization: 4,
  };
}

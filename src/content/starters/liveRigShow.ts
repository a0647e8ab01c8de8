/** The devices, presets, set list and pedal of the Live Rig starter. */

import type { CreateId } from '@/core/document/createDocument';
import { createDestination, getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument, Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { movePrograms } from '@/core/editor/setLists/songPrograms';
import { MODULE_DEVICE_ID, MORPH_PRESET_IDS, SILENCE_PRESET_ID } from './liveRigPages';

/** General Purpose 5, which MIDI 1.0 gives no meaning. */
const PEDAL_CC = 80;
const FADE_OUT_MS = 4_000;

interface SongPlan extends Pick<SetListSong, 'name' | 'key' | 'tempoBpm' | 'cue'> {
  pageName: string;
  /** The step of each stepper of the Stage page, from the left. */
  programs: string[];
  /** The value of each fader of the Stage page, from the left. */
  levels: number[];
}

const SONG_PLANS: readonly SongPlan[] = [
  {
    name: 'First Light',
    key: 'C major',
    tempoBpm: 120,
    cue: 'Piano alone until the lights are up',
    pageName: 'Stage',
    programs: ['Grand Piano', 'Warm Pad', 'Sunrise'],
    levels: [112, 40, 0, 48, 72, 56, 80, 30, 64, 40, 24, 16],
  },
  {
    name: 'Glass Orchard',
    key: 'D minor',
    tempoBpm: 118,
    cue: 'Pad alone for 8 bars, then drums on the count',
    pageName: 'Stage',
    programs: ['Tine Piano', 'Crystal', 'Amber Dusk'],
    levels: [104, 91, 34, 58, 98, 74, 22, 47, 107, 79, 57, 25],
  },
  {
    name: 'Salt and Signal',
    key: 'F major',
    tempoBpm: 96,
    cue: 'Play the beat on the pads',
    pageName: 'Pads',
    programs: ['Clavinet', 'Synth Bass', 'Deep Blue'],
    levels: [96, 20, 70, 24, 110, 48, 4, 12, 50, 110, 90, 60],
  },
  {
    name: 'Lantern Static',
    key: 'B minor',
    tempoBpm: 132,
    cue: 'Raise Intensity through the last chorus',
    pageName: 'Stage',
    programs: ['Organ', 'Saw Lead', 'Lanterns'],
    levels: [60, 48, 116, 40, 104, 100, 8, 64, 80, 120, 100, 70],
  },
  {
    name: 'Low Meridian',
    key: 'A minor',
    tempoBpm: 84,
    cue: 'Hold the last chord, then Fade out',
    pageName: 'Stage',
    programs: ['Strings', 'Choir', 'House Lights'],
    levels: [88, 110, 10, 100, 84, 40, 96, 80, 40, 20, 64, 30],
  },
];

/** The faders of Keys and Module, in the order of MORPH_PRESET_IDS. */
const MORPH_LEVELS = {
  'Warm Felt': [112, 40, 0, 36, 60, 40, 40, 20],
  Shimmer: [90, 110, 10, 110, 100, 112, 30, 96],
  'Dark Drone': [30, 96, 70, 80, 104, 16, 110, 40],
  'Big Chorus': [116, 100, 104, 60, 120, 96, 6, 116],
};

function addDevices(controller: Controller, createId: CreateId): Controller {
  const keys = { ...getMidiDestination(controller), name: 'Keys', sendsClock: false };
  return {
    ...controller,
    destinations: [
      keys,
      { id: MODULE_DEVICE_ID, name: 'Module', protocol: 'midi', baseChannel: 3, sendsClock: true },
      { ...createDestination('osc'), name: 'Lights' },
    ],
    remoteMappings: [
      {
        id: createId(),
        source: { type: 'cc', destinationId: keys.id, number: PEDAL_CC },
        events: [createActionEvent(createId(), { kind: 'nextSong' }, { trigger: 'press' })],
      },
    ],
  };
}

function createValues(
  modules: readonly ControlModule[],
  levels: readonly number[],
  programs: readonly string[] = []
): Preset['values'] {
  const faders = modules.filter(({ kind }) => kind === 'fader');
  const steppers = modules.filter(({ kind }) => kind === 'stepper');
  const values: Preset['values'] = {};
  steppers.forEach(({ id, stepList }, index) => {
    const step = stepList?.find(({ label }) => label === programs[index]);
    if (step) values[id] = [step.value];
  });
  faders.forEach(({ id }, index) => {
    const level = levels[index];
    if (level !== undefined) values[id] = [level];
  });
  return values;
}

export function completeLiveRig(
  document: ControllerDocument,
  createId: CreateId
): ControllerDocument {
  const { controller, pages } = document;
  const modules = pages[0]?.modules ?? [];
  const rig = { ...document, controller: addDevices(controller, createId) };
  const songsWithPresets = SONG_PLANS.map(({ pageName, levels, programs, ...fields }) => {
    const storedValues = createValues(modules, levels, programs);
    const { events, values } = movePrograms(rig, { events: [], values: storedValues }, createId);
    const preset = { id: createId(), name: fields.name, values };
    const pageId = pages.find((page) => page.name === pageName)?.id;
    return { preset, song: { id: createId(), ...fields, presetId: preset.id, pageId, events } };
  });
  const songs = songsWithPresets.map(({ song }) => song);
  const songPresets = songsWithPresets.map(({ preset }) => preset);
  const morphPresets = Object.entries(MORPH_LEVELS).map(([name, levels], index) => ({
    id: MORPH_PRESET_IDS[index] ?? createId(),
    name,
    values: createValues(modules, levels),
  }));
  const silence = {
    id: SILENCE_PRESET_ID,
    name: 'Silence',
    fadeMs: FADE_OUT_MS,
    values: createValues(modules, new Array<number>(12).fill(0)),
  };
  return {
    ...rig,
    presets: [...songPresets, ...morphPresets, silence].map((preset, index) => ({
      ...preset,
      slot: index + 1,
    })),
    setLists: [{ id: createId(), name: 'Autumn Tour', songs }],
  };
}

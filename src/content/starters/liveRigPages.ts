import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import {
  createKeyboardFields,
  createModuleFactory,
  getCellFrame,
  HUES,
  PERCENT_RANGE,
  type StarterEvent,
  type StarterFields,
} from './starterBuilder';

export const MODULE_DEVICE_ID = 'module';
export const MORPH_PRESET_IDS = ['warm-felt', 'shimmer', 'dark-drone', 'big-chorus'];
export const SILENCE_PRESET_ID = 'silence';

const DRUM_CHANNEL = 10;
/** One fader of each device, in the order of DEVICE_PANELS. */
const MACRO_TARGET_LABELS = ['Pad', 'Cutoff', 'Wash'];

const createKeysCc = (number: number, channel?: number): StarterEvent => ({
  type: 'cc',
  number,
  channel,
});
const createModuleCc = (number: number): StarterEvent => ({
  type: 'cc',
  number,
  destinationId: MODULE_DEVICE_ID,
});
const createLightsOsc = (name: string, oscArgType: 'f' | 'i' = 'f'): StarterEvent => ({
  type: 'osc',
  oscAddress: `/lights/${name}`,
  oscArguments: [{ oscArgType }],
});
const createPressAction = (action: Action): StarterEvent => ({
  type: 'action',
  trigger: 'press',
  action,
});

interface DevicePanel {
  name: string;
  caption: string;
  color: string;
  programLabel: string;
  programEvent: StarterEvent;
  /** General MIDI programs, or the lighting desk's scene numbers. */
  programs: Record<string, number>;
  faders: Record<string, StarterEvent>;
  faderFields?: StarterFields;
  buttons: { label: string; icon: string; event: StarterEvent; isMomentary?: boolean }[];
}

const DEVICE_PANELS: readonly DevicePanel[] = [
  {
    name: 'Keys',
    caption: 'Ch 1',
    color: HUES.yellow,
    programLabel: 'Keys program',
    programEvent: { type: 'programChange' },
    programs: {
      'Grand Piano': 0,
      'Tine Piano': 4,
      Clavinet: 7,
      Vibraphone: 11,
      Organ: 16,
      Strings: 48,
    },
    faders: {
      Piano: createKeysCc(7),
      Pad: createKeysCc(7, 2),
      Organ: createKeysCc(7, 4),
      Reverb: createKeysCc(91),
    },
    buttons: [
      { label: 'Sustain', icon: 'piano', event: createKeysCc(64), isMomentary: true },
      { label: 'Soft pedal', icon: 'volume-low', event: createKeysCc(67) },
    ],
  },
  {
    name: 'Module',
    caption: 'Ch 3',
    color: HUES.cyan,
    programLabel: 'Module program',
    programEvent: { type: 'programChange', destinationId: MODULE_DEVICE_ID },
    programs: {
      'Synth Bass': 38,
      Choir: 52,
      Brass: 62,
      'Saw Lead': 81,
      'Warm Pad': 89,
      Crystal: 98,
    },
    faders: {
      Level: createModuleCc(7),
      Cutoff: createModuleCc(74),
      Attack: createModuleCc(73),
      Chorus: createModuleCc(93),
    },
    buttons: [
      { label: 'Hold', icon: 'infinity', event: createModuleCc(64), isMomentary: true },
      { label: 'Glide', icon: 'waveform', event: createModuleCc(65) },
    ],
  },
  {
    name: 'Lights',
    caption: 'OSC',
    color: HUES.lime,
    programLabel: 'Scene',
    programEvent: { ...createLightsOsc('scene', 'i'), min: 0, max: 127 },
    programs: {
      'House Lights': 1,
      'Amber Dusk': 2,
      'Deep Blue': 3,
      'White Out': 4,
      Lanterns: 5,
      Sunrise: 6,
    },
    faders: {
      Wash: createLightsOsc('wash'),
      Spots: createLightsOsc('spots'),
      Back: createLightsOsc('back'),
      Haze: createLightsOsc('haze'),
    },
    faderFields: { displayRange: PERCENT_RANGE },
    buttons: [
      { label: 'Strobe', icon: 'flash', event: createLightsOsc('strobe'), isMomentary: true },
      { label: 'Blackout', icon: 'lightbulb-off-outline', event: createLightsOsc('blackout') },
    ],
  },
];

const DEFAULT_LEVELS = [104, 84, 36, 58];

function createDeviceModules(
  createId: CreateId,
  panel: DevicePanel,
  panelIndex: number
): ControlModule[] {
  const create = createModuleFactory(createId, panel.color);
  const x = panelIndex * 20;
  const stepList = Object.entries(panel.programs).map(([label, value]) => ({ label, value }));
  return [
    create('panel', panel.name, [x, 27, 20, 29], { caption: panel.caption, showsConnection: true }),
    create('stepper', panel.programLabel, [x + 1, 30, 18, 5], {
      stepList,
      defaultValues: [stepList[0]?.value ?? 0],
      events: [panel.programEvent],
    }),
    ...Object.entries(panel.faders).map(([label, event], index) =>
      create('fader', label, getCellFrame([x + 2, 35, 4, 20], 4, index), {
        ...panel.faderFields,
        defaultValues: [DEFAULT_LEVELS[index] ?? 0],
        events: [event],
      })
    ),
    ...panel.buttons.map(({ label, icon, event, isMomentary }, index) =>
      create('button', label, getCellFrame([x, 56, 10, 6], 2, index), {
        icon,
        buttonMode: isMomentary ? 'momentary' : 'toggle',
        events: [event],
      })
    ),
  ];
}

function listStageModules(createId: CreateId): ControlModule[] {
  const createTempo = createModuleFactory(createId, HUES.green);
  const createMacro = createModuleFactory(createId, HUES.pink);
  const createMorph = createModuleFactory(createId, HUES.purple);
  const deviceModules = DEVICE_PANELS.flatMap((panel, index) =>
    createDeviceModules(createId, panel, index)
  );
  const macroTargets = deviceModules.filter(({ label }) => MACRO_TARGET_LABELS.includes(label));
  const macroEvents = macroTargets.map(({ id }): StarterEvent => ({
    type: 'action',
    action: { kind: 'setModule', targetId: id },
  }));
  return [
    createModuleFactory(createId, HUES.orange)('setList', 'Set list', [0, 0, 60, 27]),
    createTempo('panel', 'Tempo', [60, 0, 20, 27]),
    createTempo('tempo', 'Clock', [61, 3, 18, 23]),
    createMacro('panel', 'Macro', [80, 0, 16, 27], { caption: '3 targets' }),
    createMacro('knob', 'Intensity', [81, 3, 14, 16], {
      displayRange: PERCENT_RANGE,
      defaultValues: [84],
      isExcludedFromPresets: true,
      helpText: 'Moves Pad, Cutoff and Wash together.',
      events: macroEvents,
    }),
    ...macroTargets.map(({ id, label, color }, index) =>
      createModuleFactory(createId, color)(
        'display',
        `${DEVICE_PANELS[index]?.name} · ${label}`,
        getCellFrame([81, 20, 14, 2], 1, index),
        { style: 'bar', sourceModuleId: id }
      )
    ),
    ...deviceModules,
    createMorph('panel', 'Morph', [60, 27, 36, 29], { caption: 'Keys and Module' }),
    createMorph('xy', 'Morph', [61, 30, 34, 25], {
      morphPresetIds: MORPH_PRESET_IDS,
      defaultValues: [82, 78],
      isExcludedFromPresets: true,
    }),
    createMorph('button', 'Freeze', [60, 56, 12, 6], {
      icon: 'snowflake',
      events: [createModuleCc(69)],
    }),
    createMorph('button', 'Reset song', [72, 56, 12, 6], {
      icon: 'backup-restore',
      events: [createPressAction({ kind: 'resendSong' })],
    }),
    createMorph('button', 'Fade out', [84, 56, 12, 6], {
      icon: 'volume-off',
      events: [createPressAction({ kind: 'recallPreset', targetId: SILENCE_PRESET_ID })],
    }),
  ];
}

/** Keeps the songs and the clock within reach on the pages that a song can show. */
function listHeaderModules(createId: CreateId): ControlModule[] {
  return [
    createModuleFactory(createId, HUES.orange)('setList', 'Set list', [0, 0, 64, 16]),
    createModuleFactory(createId, HUES.green)('tempo', 'Clock', [64, 0, 32, 16]),
  ];
}

const MIX_KNOBS = {
  Pan: 10,
  Expression: 11,
  Modulation: 1,
  Resonance: 71,
  Release: 72,
  Vibrato: 77,
};

function listMixModules(createId: CreateId): ControlModule[] {
  const devices = [
    { name: 'Keys', color: HUES.yellow, createCc: createKeysCc },
    { name: 'Module', color: HUES.cyan, createCc: createModuleCc },
  ];
  return devices.flatMap(({ name, color, createCc }, deviceIndex) => {
    const create = createModuleFactory(createId, color);
    const x = deviceIndex * 48;
    return [
      create('panel', name, [x, 16, 48, 46], { showsConnection: true }),
      ...Object.entries(MIX_KNOBS).map(([label, number], index) =>
        create(
          'knob',
          `${name} ${label.toLowerCase()}`,
          getCellFrame([x + 2, 22, 12, 16], 3, index, 4),
          {
            defaultValues: [{ Expression: 127, Modulation: 0 }[label] ?? 64],
            isBipolar: label === 'Pan',
            events: [createCc(number)],
          }
        )
      ),
    ];
  });
}

const DRUM_NOTES = {
  Kick: 36,
  Snare: 38,
  Clap: 39,
  'Closed hat': 42,
  'Open hat': 46,
  Tom: 45,
  Crash: 49,
  Ride: 51,
};

function listPadModules(createId: CreateId): ControlModule[] {
  const createPad = createModuleFactory(createId, HUES.cyan);
  return [
    ...Object.entries(DRUM_NOTES).map(([label, number], index) =>
      createPad('pad', label, getCellFrame([0, 16, 24, 13], 4, index), {
        events: [{ type: 'note', number, channel: DRUM_CHANNEL, destinationId: MODULE_DEVICE_ID }],
      })
    ),
    createModuleFactory(createId, HUES.yellow)(
      'keyboard',
      'Keys',
      [0, 42, 96, 20],
      createKeyboardFields(48, 25, true)
    ),
  ];
}

export function createLiveRigPages(createId: CreateId): ControllerPage[] {
  const createFilledPage = (name: string, modules: ControlModule[]): ControllerPage => ({
    ...createPage(createId(), name),
    modules,
  });
  return [
    createFilledPage('Stage', listStageModules(createId)),
    createFilledPage('Mix', [...listHeaderModules(createId), ...listMixModules(createId)]),
    createFilledPage('Pads', [...listHeaderModules(createId), ...listPadModules(createId)]),
  ];
}

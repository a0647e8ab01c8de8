import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createModuleFactory, getCellFrame, HUES } from './starterBuilder';

/** Reaper sends the name of its current track to this address. */
const TRACK_NAME_ADDRESS = '/track/name';
/** Apart from the instruments' channel 1, so that a DAW's remote mapping takes only these. */
const COMMAND_CHANNEL = 16;
const FIRST_COMMAND_CC = 70;
const COMMAND_COLUMN_COUNT = 6;

const ARTICULATION_ICONS = {
  Legato: 'chart-bell-curve-cumulative',
  Sustain: 'music-note-whole',
  Muted: 'volume-low',
  Marcato: 'music-note-quarter',
  Staccato: 'music-note-eighth',
  Spiccato: 'music-note-sixteenth',
  Pizzicato: 'gesture-tap',
  Tremolo: 'waveform',
  Flutter: 'waveform',
  Trill: 'sine-wave',
  Harmonics: 'rhombus-outline',
  Swell: 'less-than',
  Rip: 'trending-up',
};

interface Instrument {
  name: string;
  color: string;
  articulations: (keyof typeof ARTICULATION_ICONS)[];
}

const BOWED: Instrument['articulations'] = [
  ...(['Legato', 'Sustain', 'Muted', 'Marcato', 'Spiccato'] as const),
  ...(['Pizzicato', 'Tremolo', 'Trill', 'Harmonics'] as const),
];

const INSTRUMENTS: Instrument[] = [
  { name: 'Violins', color: HUES.purple, articulations: BOWED },
  { name: 'Cellos', color: HUES.pink, articulations: BOWED },
  {
    name: 'Flutes',
    color: HUES.green,
    articulations: ['Legato', 'Sustain', 'Marcato', 'Staccato', 'Flutter', 'Trill'],
  },
  {
    name: 'Horns',
    color: HUES.yellow,
    articulations: ['Legato', 'Sustain', 'Muted', 'Staccato', 'Swell', 'Rip'],
  },
];

const COMMAND_GROUPS: { color: string; icons: Record<string, string> }[] = [
  {
    color: HUES.green,
    icons: {
      'To start': 'skip-previous',
      Play: 'play',
      Stop: 'stop',
      Record: 'record',
      Loop: 'repeat',
      Click: 'metronome',
    },
  },
  {
    color: HUES.orange,
    icons: {
      Undo: 'undo',
      Redo: 'redo',
      Split: 'content-cut',
      Glue: 'set-merge',
      Duplicate: 'content-duplicate',
      Delete: 'delete',
    },
  },
  {
    color: HUES.purple,
    icons: {
      Quantize: 'grid',
      'Join notes': 'arrow-expand-horizontal',
      'Octave up': 'arrow-up-bold',
      'Octave down': 'arrow-down-bold',
      'Nudge left': 'arrow-left-bold',
      'Nudge right': 'arrow-right-bold',
    },
  },
  {
    color: HUES.blue,
    icons: {
      Mixer: 'tune-vertical',
      'Piano roll': 'piano',
      Score: 'music-clef-treble',
      Video: 'movie-open',
      'Add marker': 'flag',
      Save: 'content-save',
    },
  },
];

function createSharedFaders(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.cyan);
  const panel = create('panel', 'Performance', [70, 0, 26, 62]);
  return [
    Object.assign(panel, { isOnEveryPage: true }),
    create('fader', 'Dynamics', [71, 4, 12, 57], { cc: 1, defaultValues: [92] }),
    create('fader', 'Expression', [83, 4, 12, 57], { cc: 11, defaultValues: [112] }),
  ];
}

function createInstrumentPage(
  createId: CreateId,
  { name, color, articulations }: Instrument,
  sharedModules: ControlModule[]
): ControllerPage {
  const create = createModuleFactory(createId, color);
  const entries = articulations.map((label, note) => ({
    ...createKeyswitchEntry(createId, label, note),
    icon: ARTICULATION_ICONS[label],
  }));
  const bank = create('keyswitch', `${name} articulations`, [2, 4, 66, 56], {
    keyswitch: { mode: 'tap', columnCount: 3, entries },
    // A recall would send the keyswitch of every page to the one selected track.
    isExcludedFromPresets: true,
  });
  return {
    ...createPage(createId(), name),
    rules: [{ kind: 'track' }, { kind: 'osc', address: TRACK_NAME_ADDRESS }],
    modules: [create('panel', name, [0, 0, 70, 62]), bank, ...sharedModules],
  };
}

function createCommandPage(createId: CreateId): ControllerPage {
  const create = createModuleFactory(createId, HUES.gray);
  const buttons = COMMAND_GROUPS.flatMap(({ color, icons }) =>
    Object.entries(icons).map(([label, icon]) => ({ label, icon, color }))
  ).map(({ label, icon, color }, index) => {
    const button = create(
      'button',
      label,
      getCellFrame([2, 4, 11, 14], COMMAND_COLUMN_COUNT, index),
      {
        color,
        events: [{ type: 'cc', channel: COMMAND_CHANNEL, number: FIRST_COMMAND_CC + index }],
      }
    );
    return Object.assign(button, { icon });
  });
  const panel = create('panel', 'Commands', [0, 0, 70, 62], {
    caption: `Channel ${COMMAND_CHANNEL}`,
  });
  return { ...createPage(createId(), 'Commands'), modules: [panel, ...buttons] };
}

export function createScoringDeskPages(createId: CreateId): ControllerPage[] {
  return [
    ...INSTRUMENTS.map((instrument, index) =>
      createInstrumentPage(createId, instrument, index === 0 ? createSharedFaders(createId) : [])
    ),
    createCommandPage(createId),
  ];
}

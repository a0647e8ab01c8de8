/** One controller with the features that move values, play notes or change the page. */

import { createKeyboardFields } from '@/content/starters/starterBuilder';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createThruZone } from '@/core/document/remote/thruZones';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { createEvent } from '@/core/eventTypes/createEvent';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { DEFAULT_LFO } from '@/core/moduleKinds/lfoSchema';
import { DEFAULT_CHORD } from '@/core/moduleKinds/padChord';
import { createAction, createLink } from '../../actionFixtures';
import { createFixtureId, createFixtureModule, createFixturePage } from '../../modularFixtures';
import type { ModuleSpec } from '../../modularHarness';
import { createMapping, PEDAL } from '../../remoteFixtures';
import { createMidiDevice } from '../../stageRig';
import { PARAMETER_COUNT, SYNTH_SETTINGS, SYSEX_PARAMETER_COUNT } from './simulatedSynth';

/** In each preset, every parameter has `value`. The song of the same name recalls it. */
export const SOUNDS = [
  { name: 'Soft', value: 20, fadeMs: 0 },
  { name: 'Loud', value: 100, fadeMs: 0 },
  { name: 'Swell', value: 60, fadeMs: 600 },
];
/** CC 90 from Keys, with the index of a page plus 1, shows that page. */
export const PAGE_RULE_CC = 90;
export const PARAMETER_LABELS = Array.from({ length: PARAMETER_COUNT }, (_, index) => `P${index}`);
export const NOTE_LABELS = ['Hit', 'Strum', 'Drone', 'MPE'];

const BUTTON_ACTIONS = {
  NextSong: { kind: 'nextSong' },
  PreviousSong: { kind: 'previousSong' },
  NextPreset: { kind: 'nextPreset' },
  GetPatch: { kind: 'getPatch' },
  Compare: { kind: 'compare' },
  Randomize: { kind: 'randomizePage', targetId: 'Parameters', amountPercent: 50 },
  Undo: { kind: 'undoRandomize' },
  Edit: { kind: 'goToPage', targetId: 'Parameters' },
  Clock: { kind: 'clock', command: 'toggle' },
} as const;
/** The buttons that work without an answer from the synthesizer. */
export const BUTTON_LABELS = Object.keys(BUTTON_ACTIONS).filter((label) => label !== 'GetPatch');

function createParameter(label: string, index: number): ModuleSpec {
  const event =
    index < SYSEX_PARAMETER_COUNT
      ? { type: 'sysex', sysexHex: `F0 7D 10 0${index} VV F7` }
      : { type: 'cc', number: index };
  return ['knob', label, { events: [{ ...event, dumpField: { offset: index } }] }];
}

function createButton(label: string, action: Action): ModuleSpec {
  return ['button', label, { events: [createAction(action, { trigger: 'press' })] }];
}

const PARAMETER_SPECS = [
  ...PARAMETER_LABELS.map(createParameter),
  createButton('Back', { kind: 'goToPage', targetId: 'Play' }),
];

const PERFORMANCE_SPECS: ModuleSpec[] = [
  ...Object.entries(BUTTON_ACTIONS).map(([label, action]) => createButton(label, action)),
  ['fader', 'Morph', { morphPresetIds: ['Soft', 'Loud'] }],
  ['fader', 'Macro', { events: [createLink('P1'), createLink('P20')] }],
  ['fader', 'Wobble', { cc: 74, lfo: DEFAULT_LFO }],
  ['pad', 'Hit', { events: [{ type: 'note', number: 36 }] }],
  [
    'pad',
    'Strum',
    { chord: { ...DEFAULT_CHORD, strumMs: 40 }, events: [{ type: 'note', number: 60 }] },
  ],
  ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: 67 }] }],
  [
    'keyboard',
    'MPE',
    {
      ...createKeyboardFields(48, 13, false),
      mpe: { ...DEFAULT_MPE, memberCount: 3 },
      events: [{ type: 'note', destinationId: 'keys' }],
    },
  ],
];

/** The id of the page is its name, and that of each module its label. */
function createNamedPage(name: string, pageIndex: number, specs: ModuleSpec[]) {
  const modules = specs.map(([kind, label, fields], index) => ({
    ...createFixtureModule(kind, label, [(index % 8) * 12, (index >> 3) * 6, 12, 6], fields),
    id: label,
  }));
  const rule = { kind: 'midi', messageType: 'cc', number: PAGE_RULE_CC, value: pageIndex + 1 };
  return { ...createFixturePage(name, modules), id: name, rules: [rule] };
}

function createSong({ name }, index: number) {
  const program = { trigger: 'press', valueMode: 'fixed', fixedValue: index } as const;
  const events = [createEvent(createFixtureId(), 'programChange', program)];
  return { id: `${name}-song`, name, presetId: name, pageId: 'Play', tempoBpm: 90 + index, events };
}

/** "Synth" has the parameters. "Keys" has the pedal, and plays Synth by thru. */
export function addStudioLayout(
  document: ControllerDocument,
  [synthPortName, keysPortName] = ['Monitor', 'Keyboard']
): ControllerDocument {
  const destinations = [
    createMidiDevice('Synth', synthPortName, SYNTH_SETTINGS),
    createMidiDevice('Keys', keysPortName, {
      isThruEnabled: true,
      thruZones: [createThruZone('synth')],
    }),
  ];
  const remoteMappings = [createMapping(PEDAL, { kind: 'nextSong' })];
  return {
    controller: { ...document.controller, destinations, remoteMappings },
    pages: [
      createNamedPage('Play', 0, PERFORMANCE_SPECS),
      createNamedPage('Parameters', 1, PARAMETER_SPECS),
    ],
    presets: SOUNDS.map(({ name, value, fadeMs }, index) => ({
      id: name,
      slot: index + 1,
      name,
      fadeMs,
      values: Object.fromEntries(PARAMETER_LABELS.map((label) => [label, [value]])),
    })),
    setLists: [{ id: 'show', name: 'Show', songs: SOUNDS.map(createSong) }],
  };
}

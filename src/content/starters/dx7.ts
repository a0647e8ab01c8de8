/** An editor for the 145 parameters of a Yamaha DX7 voice. The defaults are those of INIT VOICE. */

import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { formatHex } from '@/core/protocols/midi/hex';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { encodeBase128 } from '@/core/protocols/sysex/dumpFormat';
import { DX7_DUMP } from '../dumpFormats';
import {
  createKeyboardFields,
  createModuleFactory,
  createNamedSteps,
  GET_PATCH_BUTTON,
  getCellFrame,
  HUES,
  type StarterEvent,
  type StarterFields,
  type StarterFrame,
  type StarterModuleFactory,
} from './starterBuilder';

export const DX7_SETTINGS = { sysexDeviceId: 0, sysexIntervalMs: 50, patchDump: DX7_DUMP };

const OPERATOR_COLORS = [HUES.cyan, HUES.green, HUES.lime, HUES.yellow, HUES.orange, HUES.pink];
const OPERATOR_PARAMETER_COUNT = 21;
const NAME_PARAMETER = 145;
const NAME_LENGTH = 10;
/** The note of break point 0. Break point 39 is middle C. */
const LOWEST_BREAK_POINT_NOTE = 21;
const CURVES = ['−Lin', '−Exp', '+Exp', '+Lin'];
const LFO_WAVES = ['Triangle', 'Saw down', 'Saw up', 'Square', 'Sine', 'Sample & hold'];
const BREAK_POINTS = Array.from({ length: 100 }, (_, index) =>
  formatNoteName(LOWEST_BREAK_POINT_NOTE + index, 'C3')
);

/** A parameter's number is also its offset in the voice dump. */
function createParameterEvent(number: number): StarterEvent {
  const sysexHex = `F0 43 {10+id} ${formatHex(encodeBase128(number, 2))} VV F7`;
  return { type: 'sysex', sysexHex, dumpField: { offset: number } };
}

function createParameter(
  number: number,
  max = 99,
  value = 0,
  fields?: StarterFields
): StarterFields {
  const events = [createParameterEvent(number)];
  return { max, defaultValues: [value], startsUnknown: true, events, ...fields };
}

function createChoice(number: number, labels: readonly string[], value = 0): StarterFields {
  return createParameter(number, labels.length - 1, value, { stepList: createNamedSteps(labels) });
}

function createSwitch(number: number, value: number): StarterFields {
  return createParameter(number, 1, value, { buttonMode: 'toggle' });
}

/** The dump starts with operator 6. */
function getFirstParameter(operator: number): number {
  return (6 - operator) * OPERATOR_PARAMETER_COUNT;
}

/** Four rates from `firstParameter`, then four levels. */
function createEnvelope(
  create: StarterModuleFactory,
  name: string,
  firstFrame: StarterFrame,
  firstParameter: number,
  levels: readonly number[]
): ControlModule[] {
  return [99, 99, 99, 99, ...levels].map((value, index) =>
    create(
      'fader',
      `${name} ${index < 4 ? 'R' : 'L'}${(index % 4) + 1}`,
      getCellFrame(firstFrame, 8, index),
      createParameter(firstParameter + index, 99, value)
    )
  );
}

function createActionButton(icon: StarterFields['icon'], action: Action): StarterFields {
  return { icon, events: [{ type: 'action', trigger: 'press', action }] };
}

function createVoiceModules(createId: CreateId, pageId: string): ControlModule[] {
  const createVoice = createModuleFactory(createId, HUES.yellow);
  const createAlgorithm = createModuleFactory(createId, HUES.purple);
  const nameEvent = {
    ...createParameterEvent(NAME_PARAMETER),
    sends: false,
    dumpField: { offset: NAME_PARAMETER, textLength: NAME_LENGTH },
  };
  return [
    createVoice('panel', 'Voice', [0, 0, 96, 12]),
    createVoice('display', 'Voice name', [1, 3, 34, 8], {
      caption: 'Not read yet',
      events: [nameEvent],
    }),
    createVoice('button', 'Get patch', [35, 3, 15, 8], {
      ...GET_PATCH_BUTTON,
      helpText:
        'The original DX7 ignores requests. Turn on SYS INFO AVAIL and select a voice: it then sends the voice by itself.',
    }),
    createVoice(
      'button',
      'Compare',
      [50, 3, 15, 8],
      createActionButton('compare-horizontal', { kind: 'compare' })
    ),
    createVoice(
      'button',
      'Randomize',
      [65, 3, 15, 8],
      createActionButton('dice-5-outline', {
        kind: 'randomizePage',
        targetId: pageId,
        amountPercent: 25,
      })
    ),
    createVoice(
      'button',
      'Undo',
      [80, 3, 15, 8],
      createActionButton('undo', { kind: 'undoRandomize' })
    ),
    createAlgorithm('panel', 'Structure', [0, 12, 28, 33]),
    createAlgorithm(
      'stepper',
      'Algorithm',
      [1, 15, 26, 8],
      createParameter(134, 31, 0, { displayRange: { min: 1, max: 32, unit: '' } })
    ),
    createAlgorithm('knob', 'Feedback', [1, 24, 13, 13], createParameter(135, 7)),
    createAlgorithm(
      'knob',
      'Transpose',
      [14, 24, 13, 13],
      createParameter(144, 48, 24, { isBipolar: true, isExcludedFromRandomize: true })
    ),
    createAlgorithm('button', 'Oscillator sync', [1, 38, 26, 6], createSwitch(136, 1)),
    createModuleFactory(createId, HUES.cyan)('panel', 'Operators', [28, 12, 68, 33]),
    ...OPERATOR_COLORS.map((color, index) =>
      createModuleFactory(createId, color)(
        'fader',
        `OP${index + 1} Level`,
        getCellFrame([29, 15, 11, 29], 6, index),
        createParameter(getFirstParameter(index + 1) + 16, 99, index === 0 ? 99 : 0)
      )
    ),
    createKeyboard(createId),
  ];
}

function createKeyboard(createId: CreateId): ControlModule {
  const create = createModuleFactory(createId, HUES.orange);
  return create('keyboard', 'Keys', [0, 45, 96, 17], createKeyboardFields(36, 37, true));
}

/** One operator fills half a page, from `x`. Its output level is on the first page. */
function createOperatorModules(createId: CreateId, operator: number, x: number): ControlModule[] {
  const create = createModuleFactory(createId, OPERATOR_COLORS[operator - 1] ?? HUES.cyan);
  const name = `OP${operator}`;
  const first = getFirstParameter(operator);
  const createKnobRow = (y: number, knobs: Record<string, StarterFields>): ControlModule[] =>
    Object.entries(knobs).map(([label, fields], index) =>
      create('knob', `${name} ${label}`, getCellFrame([x + 2, y, 11, 11], 4, index), fields)
    );
  return [
    create('panel', `Operator ${operator}`, [x, 0, 48, 62]),
    ...createEnvelope(create, name, [x + 4, 3, 5, 23], first, [99, 99, 99, 0]),
    ...createKnobRow(27, {
      Mode: createChoice(first + 17, ['Ratio', 'Fixed']),
      Coarse: createParameter(first + 18, 31, 1),
      Fine: createParameter(first + 19),
      Detune: createParameter(first + 20, 14, 7, { isBipolar: true }),
    }),
    ...createKnobRow(38, {
      Velocity: createParameter(first + 15, 7),
      'Amp mod': createParameter(first + 14, 3),
      'Rate scale': createParameter(first + 13, 7),
      'Break point': createChoice(first + 8, BREAK_POINTS, 39),
    }),
    ...createKnobRow(49, {
      'Left curve': createChoice(first + 11, CURVES),
      'Left depth': createParameter(first + 9),
      'Right depth': createParameter(first + 10),
      'Right curve': createChoice(first + 12, CURVES),
    }),
  ];
}

function createModulationModules(createId: CreateId): ControlModule[] {
  const createLfo = createModuleFactory(createId, HUES.pink);
  const createPitch = createModuleFactory(createId, HUES.blue);
  const knobs = {
    Speed: createParameter(137, 99, 35),
    Delay: createParameter(138),
    'Amp depth': createParameter(140),
    'Pitch depth': createParameter(139),
    'Pitch sensitivity': createParameter(143, 7, 3),
  };
  return [
    createLfo('panel', 'LFO', [0, 0, 38, 45]),
    createLfo('stepper', 'Wave', [1, 3, 36, 8], createChoice(142, LFO_WAVES)),
    ...Object.entries(knobs).map(([label, fields], index) =>
      createLfo('knob', label, getCellFrame([1, 13, 12, 15], 3, index), fields)
    ),
    createLfo('button', 'Key sync', [25, 31, 12, 9], createSwitch(141, 1)),
    createPitch('panel', 'Pitch envelope', [38, 0, 58, 45]),
    ...createEnvelope(createPitch, 'Pitch', [39, 3, 7, 41], 126, [50, 50, 50, 50]),
    createKeyboard(createId),
  ];
}

export function createDx7Pages(createId: CreateId): ControllerPage[] {
  const operatorPages = [1, 3, 5].map((operator) => ({
    ...createPage(createId(), `OP ${operator}–${operator + 1}`),
    modules: [
      ...createOperatorModules(createId, operator, 0),
      ...createOperatorModules(createId, operator + 1, 48),
    ],
  }));
  const voicePage = createPage(createId(), 'Voice');
  return [
    { ...voicePage, modules: createVoiceModules(createId, voicePage.id) },
    ...operatorPages,
    { ...createPage(createId(), 'Modulation'), modules: createModulationModules(createId) },
  ];
}

/** An editor for the 145 parameters of a Yamaha DX7 voice. The defaults are those of INIT VOICE. */

import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { OPERATORS } from '@/core/surface/fmAlgorithms';
import { DX7_DUMP } from '../dumpFormats';
import { createOperatorModules } from './dx7Operators';
import {
  createChoice,
  createEnvelopeFaders,
  createGraphFields,
  createParameter,
  createParameterEvent,
  createSwitch,
} from './dx7Parameters';
import {
  createKeyboardFields,
  createModuleFactory,
  GET_PATCH_BUTTON,
  getCellFrame,
  HUES,
  type StarterFields,
} from './starterBuilder';

export const DX7_SETTINGS = { sysexDeviceId: 0, sysexIntervalMs: 50, patchDump: DX7_DUMP };

const NAME_PARAMETER = 145;
const NAME_LENGTH = 10;
const LFO_WAVES = ['Triangle', 'Saw down', 'Saw up', 'Square', 'Sine', 'Sample & hold'];

function createActionButton(icon: StarterFields['icon'], action: Action): StarterFields {
  return { icon, events: [{ type: 'action', trigger: 'press', action }] };
}

function createVoiceModules(createId: CreateId, pageId: string): ControlModule[] {
  const createVoice = createModuleFactory(createId, HUES.yellow);
  const nameEvent = {
    ...createParameterEvent(NAME_PARAMETER),
    sends: false,
    dumpField: { offset: NAME_PARAMETER, textLength: NAME_LENGTH },
  };
  return [
    createVoice('panel', 'Voice', [0, 0, 96, 11], { showsConnection: true }),
    createVoice('display', 'Voice name', [1, 3, 34, 7], {
      caption: 'Not read yet',
      events: [nameEvent],
    }),
    createVoice('button', 'Get patch', [35, 3, 15, 7], {
      ...GET_PATCH_BUTTON,
      helpText:
        'The original DX7 ignores requests. Turn on SYS INFO AVAIL and select a voice: it then sends the voice by itself.',
    }),
    createVoice(
      'button',
      'Compare',
      [50, 3, 15, 7],
      createActionButton('compare-horizontal', { kind: 'compare' })
    ),
    createVoice(
      'button',
      'Randomize',
      [65, 3, 15, 7],
      createActionButton('dice-5-outline', {
        kind: 'randomizePage',
        targetId: pageId,
        amountPercent: 25,
      })
    ),
    createVoice(
      'button',
      'Undo',
      [80, 3, 15, 7],
      createActionButton('undo', { kind: 'undoRandomize' })
    ),
  ];
}

function createStructureModules(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.purple);
  const algorithm = create(
    'stepper',
    'Algorithm',
    [1, 33, 26, 6],
    createParameter(134, 31, 0, { displayRange: { min: 1, max: 32, unit: '' } })
  );
  return [
    create('panel', 'Structure', [0, 11, 28, 39]),
    create('display', 'Routing', [1, 14, 26, 19], {
      style: 'fmAlgorithm',
      sourceModuleId: algorithm.id,
    }),
    algorithm,
    create('knob', 'Feedback', [1, 39, 8, 10], createParameter(135, 7)),
    create(
      'knob',
      'Transpose',
      [9, 39, 8, 10],
      createParameter(144, 48, 24, { isBipolar: true, isExcludedFromRandomize: true })
    ),
    create('button', 'Oscillator sync', [18, 41, 9, 6], createSwitch(136, 1)),
  ];
}

function createKeyboard(createId: CreateId): ControlModule {
  const create = createModuleFactory(createId, HUES.orange);
  return create('keyboard', 'Keys', [0, 50, 96, 12], createKeyboardFields(36, 37, true));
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
  const envelope = createEnvelopeFaders(
    createPitch,
    'Pitch',
    [39, 26, 7, 23],
    126,
    [50, 50, 50, 50]
  );
  return [
    createLfo('panel', 'LFO', [0, 0, 38, 50]),
    createLfo('stepper', 'Wave', [1, 3, 36, 8], createChoice(142, LFO_WAVES)),
    ...Object.entries(knobs).map(([label, fields], index) =>
      createLfo('knob', label, getCellFrame([2, 15, 10, 14], 3, index, 2), fields)
    ),
    createLfo('button', 'Key sync', [26, 34, 10, 8], createSwitch(141, 1)),
    createPitch('panel', 'Pitch envelope', [38, 0, 58, 50]),
    createPitch('rateLevel', 'Pitch envelope', [39, 3, 56, 22], createGraphFields(envelope)),
    ...envelope,
    createKeyboard(createId),
  ];
}

export function createDx7Pages(createId: CreateId): ControllerPage[] {
  const operators = OPERATORS.map((operator) => createOperatorModules(createId, operator));
  const operatorPages = [1, 3, 5].map((operator) => ({
    ...createPage(createId(), `OP ${operator}–${operator + 1}`),
    modules: operators.slice(operator - 1, operator + 1).flatMap(({ halfPage }) => halfPage),
  }));
  const voicePage = createPage(createId(), 'Voice');
  const voiceModules = [
    ...createVoiceModules(createId, voicePage.id),
    ...createStructureModules(createId),
    ...operators.map(({ tabButton }) => tabButton),
    // The Editor shows the tab in front, which must be operator 1.
    ...[...operators].reverse().flatMap(({ tab }) => tab),
    createKeyboard(createId),
  ];
  return [
    { ...voicePage, modules: voiceModules },
    ...operatorPages,
    { ...createPage(createId(), 'Modulation'), modules: createModulationModules(createId) },
  ];
}

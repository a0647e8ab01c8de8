/** An editor for a Roland GS module, such as a Sound Canvas. The defaults are those after a reset. */

import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatHex, formatHexByte, parseHex } from '@/core/protocols/midi/hex';
import { decodeBase128, encodeBase128 } from '@/core/protocols/sysex/dumpFormat';
import { GS_DUMP } from '../dumpFormats';
import {
  createModuleFactory,
  createNamedSteps,
  GET_PATCH_BUTTON,
  getCellFrame,
  HUES,
  type StarterFields,
} from './starterBuilder';

const PART_NUMBERS = Array.from({ length: 16 }, (_, index) => index + 1);
const PARTS_PER_PAGE = 4;
const DRUM_PART = 10;
const PART_COLORS = [HUES.cyan, HUES.green, HUES.yellow, HUES.pink];
const REVERB_TYPES = [
  'Room 1',
  'Room 2',
  'Room 3',
  'Hall 1',
  'Hall 2',
  'Plate',
  'Delay',
  'Panning delay',
];
const CHORUS_TYPES = [
  'Chorus 1',
  'Chorus 2',
  'Chorus 3',
  'Chorus 4',
  'Feedback chorus',
  'Flanger',
  'Short delay',
  'Short delay (FB)',
];

interface GsParameter {
  /** Three bytes in hex. */
  address: string;
  /** In bytes. Absent: 1. */
  size?: number;
  fields: StarterFields;
}

function createDataSet(address: string, data: string): string {
  return `F0 41 {id} 42 12 [${address} ${data}] {negsum} F7`;
}

function createRequest({ address, size = 1 }: GsParameter): string {
  return `F0 41 {id} 42 11 [${address} ${formatHex(encodeBase128(size, 3))}] {negsum} F7`;
}

function createParameter(address: string, value: number, fields?: StarterFields): GsParameter {
  const events = [{ type: 'sysex' as const, sysexHex: createDataSet(address, 'VV') }];
  return { address, fields: { defaultValues: [value], startsUnknown: true, events, ...fields } };
}

function createChoice(address: string, value: number, labels: readonly string[]): GsParameter {
  return createParameter(address, value, {
    max: labels.length - 1,
    stepList: createNamedSteps(labels),
  });
}

const PAN = { min: 1, isBipolar: true };
const KEY_SHIFT = { min: 0x28, max: 0x58, isBipolar: true };

const MASTER_TUNE: GsParameter = {
  ...createParameter('40 00 00', 1024, {
    min: 24,
    max: 2024,
    isBipolar: true,
    displayRange: { min: -100, max: 100, unit: 'ct' },
    events: [
      { type: 'sysex', sysexHex: createDataSet('40 00 00', '{v:12-15} {v:8-11} {v:4-7} {v:0-3}') },
    ],
  }),
  size: 4,
};

const SYSTEM = {
  'Master tune': MASTER_TUNE,
  'Master volume': createParameter('40 00 04', 127),
  'Master key shift': createParameter('40 00 05', 64, KEY_SHIFT),
  'Master pan': createParameter('40 00 06', 64, PAN),
};

/** An effect has a type, which sets its other parameters, then a level and some knobs. */
const REVERB = {
  'Reverb type': createChoice('40 01 30', 4, REVERB_TYPES),
  'Reverb level': createParameter('40 01 33', 64),
  'Reverb time': createParameter('40 01 34', 64),
  Character: createParameter('40 01 31', 4, { max: 7 }),
  'Reverb low-pass': createParameter('40 01 32', 0, { max: 7 }),
  'Delay feedback': createParameter('40 01 35', 0),
};

const CHORUS = {
  'Chorus type': createChoice('40 01 38', 2, CHORUS_TYPES),
  'Chorus level': createParameter('40 01 3A', 64),
  'Chorus rate': createParameter('40 01 3D', 3),
  'Chorus depth': createParameter('40 01 3E', 19),
  'Chorus delay': createParameter('40 01 3C', 80),
  'Chorus feedback': createParameter('40 01 3B', 8),
  'Chorus low-pass': createParameter('40 01 39', 0, { max: 7 }),
  'Send to reverb': createParameter('40 01 3F', 0),
};

/** Part 10 has block 0, and the parts after it close the gap. */
function getPartAddress(part: number, lastByte: string): string {
  const block = part === DRUM_PART ? 0 : part - Number(part > DRUM_PART);
  return `40 ${formatHexByte(0x10 + block)} ${lastByte}`;
}

/** The tone number is two bytes, a bank and a program. */
function createProgramParameter(part: number): GsParameter {
  const dumpField = { offset: decodeBase128(parseHex(getPartAddress(part, '01'))) };
  const parameter = createParameter(getPartAddress(part, '00'), 0, {
    displayRange: { min: 1, max: 128, unit: '' },
    events: [{ type: 'programChange', channel: part, dumpField }],
  });
  return { ...parameter, size: 2 };
}

function listPartParameters(
  part: number
): Record<'program' | 'mode' | 'level' | 'pan' | 'key shift' | 'reverb' | 'chorus', GsParameter> {
  return {
    program: createProgramParameter(part),
    mode: createChoice(getPartAddress(part, '15'), Number(part === DRUM_PART), [
      'Normal',
      'Drums 1',
      'Drums 2',
    ]),
    level: createParameter(getPartAddress(part, '19'), 100),
    pan: createParameter(getPartAddress(part, '1C'), 64, PAN),
    'key shift': createParameter(getPartAddress(part, '16'), 64, KEY_SHIFT),
    reverb: createParameter(getPartAddress(part, '22'), 40),
    chorus: createParameter(getPartAddress(part, '21'), 0),
  };
}

/** A module answers only the addresses and sizes of its manual, so each parameter is requested. */
export const GS_SETTINGS = {
  sysexDeviceId: 0x10,
  sysexIntervalMs: 40,
  patchDump: {
    ...GS_DUMP,
    requests: [SYSTEM, REVERB, CHORUS, ...PART_NUMBERS.map(listPartParameters)]
      .flatMap((parameters) => Object.values(parameters))
      .map(createRequest),
  },
};

function createSystemModules(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.orange);
  const reset = {
    type: 'sysex',
    trigger: 'press',
    sysexHex: createDataSet('40 00 7F', '00'),
  } as const;
  return [
    create('panel', 'System', [0, 0, 30, 62]),
    create('button', 'Get patch', [1, 3, 14, 8], GET_PATCH_BUTTON),
    create('button', 'GS reset', [15, 3, 14, 8], {
      icon: 'backup-restore',
      helpText: 'Returns every setting of the module to its default. Tap Get patch afterwards.',
      events: [reset],
    }),
    ...Object.entries(SYSTEM).map(([label, { fields }], index) =>
      index < 2
        ? create('fader', label, getCellFrame([1, 12, 14, 34], 2, index), fields)
        : create('knob', label, getCellFrame([1, 47, 14, 14], 2, index - 2), fields)
    ),
  ];
}

function createEffectModules(
  createId: CreateId,
  { name, color, x }: { name: string; color: string; x: number },
  parameters: Record<string, GsParameter>
): ControlModule[] {
  const create = createModuleFactory(createId, color);
  const knobRowCount = Math.ceil((Object.keys(parameters).length - 2) / 2);
  const firstKnobCell = [x + 2, 21, 15, Math.floor(39 / knobRowCount)] as const;
  const modules = Object.entries(parameters).map(([label, { fields }], index) => {
    if (index === 0) return create('stepper', label, [x + 1, 3, 31, 8], fields);
    if (index === 1)
      return create('fader', label, [x + 2, 12, 29, 7], { ...fields, isHorizontal: true });
    const [knobX, knobY, , knobHeight] = getCellFrame(firstKnobCell, 2, index - 2);
    return create('knob', label, [knobX + 1, knobY, 12, knobHeight], fields);
  });
  return [create('panel', name, [x, 0, 33, 62]), ...modules];
}

function createPartModules(createId: CreateId, part: number): ControlModule[] {
  const columnIndex = (part - 1) % PARTS_PER_PAGE;
  const create = createModuleFactory(createId, PART_COLORS[columnIndex] ?? HUES.cyan);
  const x = columnIndex * 24;
  const name = `Part ${part}`;
  const { program, mode, level, ...knobs } = listPartParameters(part);
  return [
    create('panel', name, [x, 0, 24, 62]),
    create('stepper', `${name} program`, [x + 1, 3, 22, 6], program.fields),
    create('stepper', `${name} mode`, [x + 1, 9, 22, 6], mode.fields),
    create('fader', `${name} level`, [x + 1, 16, 10, 45], level.fields),
    ...Object.entries(knobs).map(([label, { fields }], index) =>
      create('knob', `${name} ${label}`, getCellFrame([x + 11, 16, 12, 11], 1, index), fields)
    ),
  ];
}

export function createRolandGsPages(createId: CreateId): ControllerPage[] {
  const modules = [
    ...createSystemModules(createId),
    ...createEffectModules(createId, { name: 'Reverb', color: HUES.purple, x: 30 }, REVERB),
    ...createEffectModules(createId, { name: 'Chorus', color: HUES.cyan, x: 63 }, CHORUS),
  ];
  const partPages = [1, 5, 9, 13].map((firstPart) => {
    const parts = PART_NUMBERS.slice(firstPart - 1, firstPart - 1 + PARTS_PER_PAGE);
    return {
      ...createPage(createId(), `Parts ${firstPart}–${parts.at(-1)}`),
      modules: parts.flatMap((part) => createPartModules(createId, part)),
    };
  });
  return [{ ...createPage(createId(), 'Effects'), modules }, ...partPages];
}

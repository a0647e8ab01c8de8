import fc from 'fast-check';

import { SCALES } from '@/core/common/scales';
import { KEYSWITCH_ENTRY_TRIGGERS } from '@/core/document/events/eventTriggers';
import { createModule } from '@/core/document/layout/createModule';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { createEvent } from '@/core/eventTypes/createEvent';
import { mmcSchema } from '@/core/eventTypes/definitions/mmc';
import { realtimeSchema } from '@/core/eventTypes/definitions/realtime';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { DEFAULT_CHORD } from '@/core/moduleKinds/padChord';

/** The module whose value a generated SysEx event can carry in a shared byte. */
export const SHARING_MODULE = createModule('other', 'knob', { x: 100, defaultValues: [5] });

const dataByte = fc.nat(127);
const createOptionalRecord = (fields) => fc.record(fields, { requiredKeys: [] });

/** `createEvent` drops the fields of other types. */
const eventFields = createOptionalRecord({
  channel: fc.integer({ min: 1, max: 16 }),
  number: fc.nat(31),
  valueMode: fc.constantFrom('direct', 'fixed'),
  min: fc.nat(3),
  max: fc.integer({ min: 4, max: 15 }),
  curve: fc.constantFrom('linear', 'exponential', 'logarithmic'),
  isInverted: fc.boolean(),
  delayMs: fc.nat(20),
  isHighResolution: fc.boolean(),
  lsbNumber: fc.integer({ min: 32, max: 63 }),
  isPolyphonic: fc.boolean(),
  sendsNullTerminator: fc.boolean(),
  bankMsb: dataByte,
  bankLsb: dataByte,
  relativeMode: fc.constantFrom('twosComplement', 'signedBit', 'binaryOffset', 'minMax'),
  mmcCommand: fc.constantFrom(...mmcSchema.shape.mmcCommand.options),
  realtimeCommand: fc.constantFrom(...realtimeSchema.shape.realtimeCommand.options),
  sysexHex: fc.constantFrom(
    'F0 7D 01 F7',
    'F0 7D {v:7-13} {v:0-6} F7',
    'F0 41 10 42 12 [40 01 33 VV] {negsum} F7',
    `F0 7D {v:0-3+@${SHARING_MODULE.id}:0-2<<4} F7`
  ),
  oscArguments: fc.array(fc.record({ oscArgType: fc.constantFrom(...'fisThd') }), { maxLength: 3 }),
});

const stepList = fc.constant([0, 40, 127].map((value) => ({ label: `Step ${value}`, value })));
const steps = fc.constantFrom(2, 5);

const FIELDS_BY_KIND = {
  button: {
    buttonMode: fc.constantFrom('momentary', 'toggle'),
    stepList,
  },
  fader: { steps, stepList, hasSpringReturn: fc.boolean() },
  knob: { steps, stepList, isEndless: fc.boolean() },
  stepper: { steps, stepList },
  xy: { hasSpringReturn: fc.boolean() },
  pad: {
    chord: fc
      .record({ inversion: fc.nat(2), strumMs: fc.nat(20), strumDirection: fc.constant('down') })
      .map((fields) => ({ ...DEFAULT_CHORD, ...fields })),
  },
  keyboard: {
    keyboard: fc
      .nat(100)
      .map((firstNote) => ({ firstNote, keyCount: 25, hasGlide: false, hasOctaveButtons: false })),
    scale: fc.record({ root: fc.nat(11), scaleIndex: fc.nat(SCALES.length - 1) }),
    mpe: fc.constantFrom(DEFAULT_MPE, { ...DEFAULT_MPE, zone: 'upper' }),
    slidePressure: fc.constantFrom('channel', 'polyphonic'),
  },
};

function createModuleFields(kind, event) {
  if (kind === 'keyswitch') {
    return fc.constantFrom('hold', 'latch').map((mode) => ({
      keyswitch: { mode, entries: [{ id: 'entry', label: 'A', events: [event] }] },
    }));
  }
  // A toggle that starts off is turned on by the first press.
  const defaultValue = kind === 'button' ? fc.constant(0) : dataByte;
  return fc
    .tuple(
      createOptionalRecord(FIELDS_BY_KIND[kind] ?? {}),
      fc.array(defaultValue, { minLength: 4, maxLength: 4 })
    )
    .map(([fields, defaultValues]) => ({ ...fields, defaultValues, events: [event] }));
}

/** A valid module of `kind` whose only event is of `type`. */
export function createModuleArbitrary(kind, type) {
  const triggers =
    kind === 'keyswitch' ? KEYSWITCH_ENTRY_TRIGGERS : getModuleDefinition(kind).triggers;
  return fc
    .tuple(fc.constantFrom(...triggers), fc.nat(15), eventFields)
    .map(([trigger, fixedValue, fields]) =>
      createEvent('e', type, { ...fields, trigger, fixedValue })
    )
    .chain((event) =>
      createModuleFields(kind, event).map((fields) => ({
        module: createModule('m', kind, fields),
        event,
      }))
    )
    .filter(({ module }) => listModuleProblems(module).length === 0);
}

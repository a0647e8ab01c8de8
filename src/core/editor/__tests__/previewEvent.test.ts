import fc from 'fast-check';

import { createTestContext } from '@tests/modelContext';
import { createModularDocument, createWidePage } from '@tests/modularHarness';
import { createModularModel } from '@/core/controllers/modular/modularModel';
import { createModule } from '@/core/document/layout/createModule';
import { KEYSWITCH_ENTRY_TRIGGERS } from '@/core/document/events/eventTriggers';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { createEvent } from '@/core/eventTypes/createEvent';
import { eventTypeSchema } from '@/core/eventTypes/eventSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { formatHex } from '@/core/protocols/midi/hex';
import { previewEvent } from '../previewEvent';

const MIDDLE_C_NOTE = 60;
const SETTLE_MS = 100;
/** The kinds that send nothing. */
const PASSIVE_KINDS = ['display', 'panel', 'setList', 'tempo'];
/** An action has no bytes to preview, and no valid one can be generated without a target. */
const MESSAGE_TYPES = eventTypeSchema.options.filter((type) => type !== 'action');

function getPreview(module, event) {
  const owner = {
    baseChannel: 1,
    min: module.min,
    max: module.max,
    module: module.keyswitch ? undefined : module,
  };
  return previewEvent(event, owner).map(formatHex);
}

/** What Play sends for the gesture that the preview of `event` stands for. */
function playModule(module, event) {
  const { context, clock, sentMidi, sentOsc } = createTestContext();
  const model = createModularModel(createModularDocument([createWidePage([module])]), context);
  const state = model.findModuleState(module.id);
  function recordMessages(act) {
    clock.advance(SETTLE_MS);
    sentMidi.length = sentOsc.length = 0;
    act();
    clock.advance(SETTLE_MS);
    return [...sentMidi, ...sentOsc.map(formatHex)];
  }
  const press =
    {
      button: () => model.pressModule(state, 1),
      pad: () => model.pressModule(state, 1),
      keyboard: () => model.pressKey(state, MIDDLE_C_NOTE, 1),
      keyswitch: () => model.pressKeyswitch(state, 0),
    }[module.kind] ?? (() => model.beginValueTouch(state));

  let touch;
  const pressMessages = recordMessages(() => (touch = press()));
  if (event.trigger === 'release') {
    return recordMessages(() => (module.buttonMode === 'toggle' ? press() : touch.release()));
  }
  if (event.trigger === 'press' || !touch.setPositions) return pressMessages;
  if (module.isEndless && event.relativeMode) return recordMessages(() => touch.moveBySteps(1));
  const defaultPositions = [...state.positions];
  touch.setPositions(defaultPositions.map((position) => (position < 0.5 ? 1 : 0)));
  return recordMessages(() => touch.setPositions(defaultPositions));
}

const dataByte = fc.nat(127);

const eventFields = fc.record(
  {
    channel: fc.integer({ min: 1, max: 16 }),
    number: fc.nat(31),
    valueMode: fc.constantFrom('direct', 'fixed'),
    curve: fc.constantFrom('linear', 'exponential', 'logarithmic'),
    isInverted: fc.boolean(),
    delayMs: fc.nat(20),
    isHighResolution: fc.boolean(),
    isPolyphonic: fc.boolean(),
    sendsNullTerminator: fc.boolean(),
    bankMsb: dataByte,
    relativeMode: fc.constantFrom('twosComplement', 'signedBit', 'binaryOffset', 'minMax'),
    oscArguments: fc.array(fc.record({ oscArgType: fc.constantFrom(...'fisThd') }), {
      maxLength: 3,
    }),
  },
  { requiredKeys: [] }
);

function createModuleArbitrary(kind, type) {
  const triggers =
    kind === 'keyswitch' ? KEYSWITCH_ENTRY_TRIGGERS : getModuleDefinition(kind).triggers;
  const kindFields = {
    button: { buttonMode: fc.constantFrom('momentary', 'toggle'), defaultValues: fc.constant([0]) },
    knob: { isEndless: fc.boolean() },
    fader: { steps: fc.constantFrom(undefined, 2, 5) },
  }[kind];
  const moduleFields = fc.record({
    defaultValues: fc.array(dataByte, { minLength: 4, maxLength: 4 }),
    ...kindFields,
  });
  return fc
    .tuple(fc.constantFrom(...triggers), dataByte, eventFields, moduleFields)
    .map(([trigger, fixedValue, fields, values]) => {
      const event = createEvent('e', type, { ...fields, trigger, fixedValue });
      const keyswitch = { mode: 'hold', entries: [{ id: 'entry', label: 'A', events: [event] }] };
      const module = createModule(
        'm',
        kind,
        kind === 'keyswitch' ? { keyswitch } : { ...values, events: [event] }
      );
      return { module, event };
    })
    .filter(({ module }) => listModuleProblems(module).length === 0);
}

describe.each(moduleKindSchema.options.filter((kind) => !PASSIVE_KINDS.includes(kind)))(
  'on a %s',
  (kind) => {
    test.each(MESSAGE_TYPES)('the preview of a %s event equals what Play sends', (type) => {
      fc.assert(
        fc.property(createModuleArbitrary(kind, type), ({ module, event }) => {
          expect(getPreview(module, event)).toEqual(playModule(module, event));
        }),
        { numRuns: 20 }
      );
    });
  }
);

test.each([
  ['envelope', { defaultValues: [24, 50, 76, 30] }, { trigger: 'sustainStage' }, 'B0 18 4C'],
  ['xy', { defaultValues: [10, 100] }, { trigger: 'axisY' }, 'B0 18 64'],
  ['fader', { defaultValues: [100] }, { trigger: 'release' }, 'B0 18 00'],
  ['fader', { defaultValues: [100] }, { trigger: 'press' }, 'B0 18 7F'],
  ['knob', { defaultValues: [100] }, { relativeMode: 'signedBit' }, 'B0 18 64'],
  ['knob', { isEndless: true }, { relativeMode: 'minMax', min: 4, max: 5 }, 'B0 18 05'],
])('previews a %s with %j and the CC event %j as %s', (kind, moduleFields, fields, expected) => {
  const event = createEvent('e', 'cc', { number: 24, ...fields });
  expect(getPreview(createModule('m', kind, moduleFields), event)).toEqual([expected]);
});

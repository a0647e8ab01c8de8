import fc from 'fast-check';

import { createTestContext } from '@tests/modelContext';
import { createModularDocument, createWidePage } from '@tests/modularHarness';
import { createModularModel } from '@/core/controllers/modular/modularModel';
import { createModule } from '@/core/document/layout/createModule';
import { createEvent } from '@/core/eventTypes/createEvent';
import { eventTypeSchema } from '@/core/eventTypes/eventSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { isToggle } from '@/core/moduleKinds/positions';
import { formatHex } from '@/core/protocols/midi/hex';
import { getKeyboardGeometry } from '@/core/surface/controlGeometry/keyboardGeometry';
import { previewEvent } from '../previewEvent';
import { createModuleArbitrary, SHARING_MODULE } from './previewArbitraries';

const MIDDLE_C_NOTE = 60;
const SETTLE_MS = 100;
/** A keyswitch bank has events only in its entries, and those of a display only receive. */
const SENDING_KINDS = moduleKindSchema.options.filter(
  (kind) =>
    kind === 'keyswitch' || (kind !== 'display' && getModuleDefinition(kind).triggers.length > 0)
);
/** An action has no bytes, so the Editor shows no preview for it. */
const MESSAGE_TYPES = eventTypeSchema.options.filter((type) => type !== 'action');

function getPreview(module, event) {
  const owner = {
    baseChannel: 1,
    min: module.min,
    max: module.max,
    module: module.keyswitch ? undefined : module,
  };
  return previewEvent(event, owner, [createWidePage([module, SHARING_MODULE])]).map(formatHex);
}

/** Of the keys that Play draws, the one nearest to middle C; the lower of two. */
function findMiddleKey({ keyboard, scale }) {
  const { whiteKeys, blackKeys } = getKeyboardGeometry(
    { width: 600, height: 100 },
    { ...keyboard, scale }
  );
  const getDistance = (note) => Math.abs(note - MIDDLE_C_NOTE);
  return [...whiteKeys, ...blackKeys]
    .map(({ index }) => keyboard.firstNote + index)
    .sort((first, second) => getDistance(first) - getDistance(second) || first - second)[0];
}

/** What Play sends for the gesture that the preview of `event` stands for. */
function playModule(module, event) {
  const { context, clock, sentMidi, sentOsc } = createTestContext();
  const document = createModularDocument([createWidePage([module, SHARING_MODULE])]);
  const model = createModularModel(document, context);
  model.setOnScreen(true);
  const state = model.findModuleState(module.id);
  const defaultPositions = [...state.positions];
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
      keyboard: () => model.pressKey(state, findMiddleKey(module), 1),
      keyswitch: () => model.pressKeyswitch(state, 0),
    }[module.kind] ?? (() => model.beginValueTouch(state));

  let touch;
  const pressMessages = recordMessages(() => (touch = press()));
  if (event.trigger === 'release') {
    const isLatching = isToggle(module) || module.keyswitch?.mode === 'latch';
    return recordMessages(() => (isLatching ? press() : touch.release()));
  }
  if (event.trigger === 'press' || !touch.setPositions) return pressMessages;
  if (module.isEndless && event.relativeMode) return recordMessages(() => touch.moveBySteps(1));
  recordMessages(() =>
    touch.setPositions(defaultPositions.map((position) => (position < 0.5 ? 1 : 0)))
  );
  return recordMessages(() => touch.setPositions(defaultPositions));
}

describe.each(SENDING_KINDS)('on a %s', (kind) => {
  test.each(MESSAGE_TYPES)('the preview of a %s event equals what Play sends', (type) => {
    fc.assert(
      fc.property(createModuleArbitrary(kind, type), ({ module, event }) => {
        const sentMessages = playModule(module, event);
        expect(sentMessages).not.toEqual([]);
        expect(getPreview(module, event)).toEqual(sentMessages);
      }),
      { numRuns: 20 }
    );
  });
});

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

test('previews a key that a keyboard with a scale lock has', () => {
  const event = createEvent('e', 'note');
  const module = createModule('m', 'keyboard', { scale: { root: 2, scaleIndex: 0 } });
  expect(getPreview(module, event)).toEqual(['90 3B 7F']);
});

test('previews the default value of the module that shares a SysEx byte', () => {
  const sysexHex = `F0 7D {v:0-3+@${SHARING_MODULE.id}:0-2<<4} F7`;
  const event = createEvent('e', 'sysex', { sysexHex });
  const module = createModule('m', 'knob', { max: 15, defaultValues: [3] });
  expect(getPreview(module, event)).toEqual(['F0 7D 53 F7']);
});

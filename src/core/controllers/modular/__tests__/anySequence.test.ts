import fc from 'fast-check';

import { getFakePortId } from '@dev/midi.fake';
import { flushPromises } from '@tests/manualClock';
import { createFixtureId } from '@tests/modularFixtures';
import {
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  openPageWindow,
} from '@tests/modularHarness';
import { startStores } from '@tests/testStores';
import {
  createKeyboardFields,
  listChordEvents,
  PITCH_WHEEL,
} from '@/content/starters/starterBuilder';
import { changeController } from '@tests/changeController';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControllerPage } from '@/core/document/documentSchema';
import { getPosition } from '@/core/moduleKinds/moduleState';
import { getRawValue } from '@/core/moduleKinds/positions';
import type { ModularModel } from '../modularModel';

const MODULES_PER_PAGE = 7;
const MODULE_WIDTH = 360;
const MODULE_HEIGHT = 240;

function createBank(mode: 'hold' | 'latch'): ModuleSpec {
  const entries = [60, 61].map((note) =>
    createKeyswitchEntry(createFixtureId, `Note ${note}`, note)
  );
  return ['keyswitch', mode, { keyswitch: { mode, entries } }];
}

/** Every kind that takes touches. Notes overlap between modules, and CC 7 is on both pages. */
function createPages(): ControllerPage[] {
  const rows: ModuleSpec[][] = [
    [
      ['keyboard', 'Keys', createKeyboardFields(60, 12, true)],
      ['pad', 'Chord', { events: listChordEvents([60, 64, 67]) }],
      ['fader', 'Volume', { cc: 7, events: [{ type: 'note', number: 104, trigger: 'press' }] }],
      ['fader', 'Pitch', PITCH_WHEEL],
      ['xy', 'Space', { cc: [12, 13] }],
      ['button', 'Sustain', { cc: 64 }],
      createBank('hold'),
    ],
    [
      ['knob', 'Volume copy', { cc: 7 }],
      ['envelope', 'Amp', { cc: [73, 75, 79, 72] }],
      ['stepper', 'Voices', { cc: 16 }],
      ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: 64 }] }],
      ['pad', 'Flam', { events: [{ type: 'note' }, { type: 'note', number: 62, delayMs: 40 }] }],
      ['knob', 'Jog', { cc: 20, isEndless: true }],
      createBank('latch'),
    ],
  ];
  return rows.map((specs) => createWidePage(createModuleRow(specs)));
}

const finger = fc.integer({ min: 0, max: 9 });
const touch = {
  id: finger,
  x: fc.integer({ min: 0, max: MODULES_PER_PAGE * MODULE_WIDTH }),
  y: fc.integer({ min: -40, max: MODULE_HEIGHT }),
};
const createTouchStep = (phase: 'down' | 'move' | 'up' | 'cancel') =>
  fc.record({ kind: fc.constant(phase), ...touch });
const step = fc.oneof(
  { weight: 8, arbitrary: createTouchStep('down') },
  { weight: 10, arbitrary: createTouchStep('move') },
  { weight: 3, arbitrary: createTouchStep('up') },
  { weight: 1, arbitrary: createTouchStep('cancel') },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('wait' as const),
      durationMs: fc.integer({ min: 1, max: 500 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('changePage' as const, 'switchController' as const),
    }),
  }
);
const steps = fc.array(step, { minLength: 20, maxLength: 120 });
type Steps = typeof steps extends fc.Arbitrary<infer TSteps> ? TSteps : never;

/** Two controllers, on channels 1 and 2 of one port, played through the real stores and router. */
async function playSteps(sequence: Steps) {
  const { clock, services, stores, createDocument } = await startStores();
  const controllers: { id: string; pages: ControllerPage[]; model: ModularModel }[] = [];
  for (const baseChannel of [1, 2]) {
    const { controller, ...document } = createDocument({ pages: createPages() });
    await stores.library.getState().addDocument({
      ...document,
      controller: changeController(controller, {
        baseChannel,
        midiOutPort: getFakePortId('Monitor'),
      }),
    });
    const { model } = await stores.runtime.getState().startRuntime(controller.id);
    controllers.push({ id: controller.id, pages: document.pages, model: model as ModularModel });
  }
  await flushPromises();

  let controllerIndex = 0;
  let pageIndex = 0;
  function openController() {
    const { id, model, pages } = controllers[controllerIndex]!;
    const detach = stores.runtime.getState().attachView(id);
    return { ...openPageWindow(model, clock, pages[pageIndex]!), detach };
  }

  let view = openController();
  for (const next of sequence) {
    if (next.kind === 'wait') {
      clock.advance(next.durationMs);
    } else if ('id' in next) {
      view.router.routeTouches(next.kind, [next], clock.getTimeMs());
    } else if (next.kind === 'changePage') {
      pageIndex = 1 - pageIndex;
      view.showPage(controllers[controllerIndex]!.pages[pageIndex]!);
    } else {
      view.cancelAll();
      view.detach();
      controllerIndex = 1 - controllerIndex;
      view = openController();
    }
  }
  // The controller stays open, so that no final release of everything can hide a stuck note.
  view.cancelAll();
  clock.advance(1000);
  return { controllers, messages: services.midi.sentMessages };
}

function listSoundingNotes(messages: number[][]) {
  const notes = new Set<string>();
  for (const [status = 0, note] of messages) {
    const key = `${status & 0x0f}/${note}`;
    if (status >> 4 === 0x9) notes.add(key);
    if (status >> 4 === 0x8) notes.delete(key);
  }
  return [...notes];
}

test('after any sequence of touches, cancels, page changes and controller switches, only latched notes sound', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { controllers, messages } = await playSteps(sequence);
      const latchedNotes = controllers.flatMap(({ model, pages }, channelIndex) =>
        pages[1]!.modules.flatMap(({ id, keyswitch, events }) => {
          const { latchHold, selectedIndex = 0 } = model.findModuleState(id)!;
          const [event] = keyswitch?.entries[selectedIndex]!.events ?? events;
          return latchHold ? `${channelIndex}/${event!.number}` : [];
        })
      );
      expect(listSoundingNotes(messages).sort()).toEqual([...new Set(latchedNotes)].sort());
      for (const { model } of controllers) model.releaseAll();
      expect(listSoundingNotes(messages)).toEqual([]);
    }),
    { numRuns: 150 }
  );
});

test('after any such sequence, the last value sent is the value that each control shows', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { controllers, messages } = await playSteps(sequence);
      controllers.forEach(({ model, pages }, channelIndex) => {
        for (const module of pages.flatMap((page) => page.modules)) {
          module.events
            .filter((event) => event.type === 'cc')
            .forEach(({ number }, axisIndex) => {
              const last = messages.findLast(
                ([status, data1]) => status === 0xb0 + channelIndex && data1 === number
              );
              const shown = getRawValue(
                module,
                getPosition(model.findModuleState(module.id)!, axisIndex)
              );
              expect([module.label, last?.[2] ?? module.defaultValues[axisIndex]]).toEqual([
                module.label,
                shown,
              ]);
            });
        }
        const lastBend = messages.findLast(([status]) => status === 0xe0 + channelIndex);
        expect(lastBend?.slice(1) ?? [0x00, 0x40]).toEqual([0x00, 0x40]);
      });
    }),
    { numRuns: 150 }
  );
});

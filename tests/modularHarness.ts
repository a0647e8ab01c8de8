import type { StarterFields } from '@/content/starters/starterBuilder';
import { createControllerDocument } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule, ModuleKind } from '@/core/moduleKinds/moduleSchema';
import { parseHex } from '@/core/protocols/midi/hex';
import { createModularModel, type ModularModel } from '@/core/controllers/modular/modularModel';
import { createPageScene } from '@/core/controllers/modular/scene/pageScene';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { createPointerRouter } from '@/core/surface/pointerRouter';
import { changeController, type ControllerChanges } from './changeController';
import { createTestContext } from './modelContext';
import type { ManualClock } from './manualClock';
import { createFixtureId, createFixtureModule, createFixturePage } from './modularFixtures';

/** Longer than the throttle interval, so that each move is sent. */
const MOVE_INTERVAL_MS = 20;

export type ModuleSpec = [kind: ModuleKind, label: string, fields?: StarterFields];

/** Lays the modules out side by side, 30 by 20 units each. */
export function createModuleRow(specs: ModuleSpec[]) {
  return specs.map(([kind, label, fields], index) =>
    createFixtureModule(kind, label, [index * 30, 0, 30, 20], fields)
  );
}

export function createModularDocument(pages: ControllerPage[], controller: ControllerChanges = {}) {
  const document = createControllerDocument({
    name: 'Synth',
    type: 'modular',
    themeId: 'default',
    pages,
    createId: createFixtureId,
    timestamp: '2027-01-01T00:00:00.000Z',
  });
  return { ...document, controller: changeController(document.controller, controller) };
}

export function createWidePage(modules: ControlModule[]) {
  return { ...createFixturePage('Main', modules), width: 1024 };
}

/** One window on `model`: the real scene and router. Points are fractions of an element's frame. */
export function openPageWindow(model: ModularModel, clock: ManualClock, firstPage: ControllerPage) {
  const router = createPointerRouter();
  const onTypeValue = jest.fn();
  let scene = createPageScene(model, firstPage, { middleC: 'C3', onTypeValue });
  router.setScene(scene, clock.getTimeMs());

  function findElement(label: string) {
    for (const control of scene.controls) {
      const element = control.accessibility?.find((candidate) => candidate.label === label);
      if (element) return { control, element };
    }
    throw new Error(`no element has label "${label}"`);
  }

  function route(phase: 'down' | 'move', label: string, x: number, y: number, id: number) {
    const { control, element } = findElement(label);
    const frame = element.frame ?? control.frame;
    const point = { x: frame.x + frame.width * x, y: frame.y + frame.height * y };
    router.routeTouches(phase, [{ id, ...point }], clock.getTimeMs());
  }

  const press = (label: string, x = 0.5, y = 0.5, id = 0) => route('down', label, x, y, id);
  const lift = (id = 0) => router.routeTouches('up', [{ id, x: 0, y: 0 }], clock.getTimeMs());

  function move(label: string, x: number, y: number, id = 0) {
    clock.advance(MOVE_INTERVAL_MS);
    route('move', label, x, y, id);
  }

  return {
    router,
    onTypeValue,
    press,
    move,
    lift,
    getScene: () => scene,
    cancelAll: () => router.cancelAll(clock.getTimeMs()),
    tap(label: string, x?: number, y?: number) {
      press(label, x, y);
      lift();
    },
    /** Drags a vertical control past its top (1) or bottom (-1). */
    dragToEnd(label: string, direction: 1 | -1 = 1) {
      press(label);
      move(label, 0.5, 0.5 - direction * 2);
      lift();
    },
    showPage(page: ControllerPage) {
      scene = createPageScene(model, page, { middleC: 'C3', onTypeValue });
      router.setScene(scene, clock.getTimeMs());
    },
    getElement: (label: string) => findElement(label).element,
    getValue: (label: string) => findElement(label).element.getState().value?.now,
    getText: (label: string) => findElement(label).element.getState().text,
    isChecked: (label: string) => findElement(label).element.getState().isChecked,
    getVisual: (label: string) => findElement(label).control.getVisual(0),
  };
}

/** A connected model that shows the first of `pages`. */
export function playPages(pages: ControllerPage[], controller?: ControllerChanges) {
  const { context, clock, sentMidi, sentOsc } = createTestContext();
  const document = createModularDocument(pages, controller);
  const model = createModularModel(document, context);
  return {
    ...openPageWindow(model, clock, pages[0]!),
    context,
    clock,
    model,
    document,
    sentMidi,
    getSentOsc: () => sentOsc.flatMap(decodeOscPacket).map(formatOscMessage),
    receive: (...messages: string[]) => messages.forEach((hex) => model.receiveMidi(parseHex(hex))),
  };
}

export function playModules(...specs: ModuleSpec[]) {
  return playPages([createWidePage(createModuleRow(specs))]);
}

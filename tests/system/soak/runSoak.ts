import type { ControllerDocument } from '../../../src/core/controller/documentSchema';
import { createCustomButton, setCustomButton } from '../../../src/core/mackie/customButtons';
import { getDawSettings } from '../../../src/core/mackie/dawSettings';
import { storePreset } from '../../../src/core/modular/presetEdits';
import type { SurfaceScene } from '../../../src/core/surface/scene';
import { flushPromises } from '../../manualClock';
import { openSoakWindow } from './soakWindow';
import { createStageSetup, PORT_NAMES, RECEIVER_KINDS } from './stageSetup';

const FRAME_MS = 17;
const POINTER_COUNT = 10;
const PRESET_SLOT_COUNT = 4;
/** Long enough for every delayed event and paced preset to be sent. */
const SETTLE_MS = 2_000;

/** A Park-Miller generator of integers in 0..count - 1. */
function createRandomSource(seed: number) {
  let state = seed;
  return (count: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
}

/** Plays all three surfaces at random for `minuteCount` simulated minutes. */
export async function runSoak(seed: number, minuteCount: number, onMinute?: () => void) {
  const { clock, services, stores, controllerIds, receivers, assignPort } =
    await createStageSetup();
  const { midi, windows, createId } = services;
  const getRandomIndex = createRandomSource(seed);
  const chooseItem = <TItem>(items: readonly TItem[]) => items[getRandomIndex(items.length)]!;
  const portNames = [...receivers.keys()];
  const openWindow = (id = chooseItem(controllerIds)) => openSoakWindow(stores, clock, id);
  const pointers = new Map<number, { id: number; x: number; y: number }>();
  const stuckControls: string[] = [];
  let window = await openWindow();

  function movePointer({ controls }: SurfaceScene<unknown>) {
    const id = getRandomIndex(POINTER_COUNT);
    const previous = pointers.get(id);
    const { x, y, width, height } = chooseItem(controls).frame;
    const touch = previous
      ? { id, x: previous.x + getRandomIndex(41) - 20, y: previous.y + getRandomIndex(41) - 20 }
      : {
          id,
          x: x + (width * getRandomIndex(100)) / 100,
          y: y + (height * getRandomIndex(100)) / 100,
        };
    const endPhase =
      previous && getRandomIndex(8) === 0 && chooseItem(['up', 'up', 'cancel'] as const);
    if (endPhase) pointers.delete(id);
    else pointers.set(id, touch);
    window.router.routeTouches(
      endPhase || (previous ? 'move' : 'down'),
      [touch],
      clock.getTimeMs()
    );
  }

  function editDocument(document: ControllerDocument): ControllerDocument {
    const { controller, pages, grid } = document;
    const channel = 1 + getRandomIndex(4);
    if (grid)
      return { ...document, grid: { ...grid, noteSettings: { ...grid.noteSettings, channel } } };
    if (controller.type === 'modular') {
      return {
        ...document,
        controller: { ...controller, baseChannel: channel },
        pages: [...pages].reverse(),
      };
    }
    const note = getRandomIndex(32);
    const button = createCustomButton(createId(), getDawSettings(document).template, note);
    return setCustomButton(document, note, chooseItem([button, undefined]));
  }

  async function storeOrRecallPreset() {
    const { device } = window.runtime;
    if (device.type !== 'modular') return;
    const slot = 1 + getRandomIndex(PRESET_SLOT_COUNT);
    if (getRandomIndex(4) > 0) return device.recallPreset(slot);
    const preset = { id: createId(), slot, name: 'Sound', values: device.getPresetValues() };
    await stores.library
      .getState()
      .updateDocument(window.controllerId, (document) => storePreset(document, preset));
  }

  async function restorePorts() {
    for (const name of portNames) midi.restorePort(name);
    await flushPromises();
  }

  /** Later presses would release a stuck control by chance, so every backgrounding is checked. */
  async function enterBackground() {
    window.close();
    windows.setAppActive(false);
    await restorePorts();
    for (const [portName, receiver] of receivers) {
      stuckControls.push(
        ...receiver.listHeld().map((name) => `${clock.getTimeMs()} ms, ${portName}: ${name}`)
      );
    }
  }

  const getControllerPorts = () => PORT_NAMES[RECEIVER_KINDS[window.runtime.device.type]];
  const incidents: (() => unknown)[] = [
    () => window.showNextPage(),
    () => window.runtime.panic(),
    storeOrRecallPreset,
    () => stores.library.getState().updateDocument(window.controllerId, editDocument),
    () => midi.dropPort(chooseItem(getControllerPorts())),
    () => midi.restorePort(chooseItem(getControllerPorts())),
    () => {
      const name = chooseItem(getControllerPorts());
      midi.dropPort(name);
      midi.restorePort(name, { id: `fake:${name}:${getRandomIndex(3)}` });
    },
    () => assignPort(window.controllerId, ['midiIn', 'midiOut'], chooseItem(getControllerPorts())),
    () =>
      window.runtime.device.type === 'grid' &&
      assignPort(window.controllerId, ['noteOut'], chooseItem(PORT_NAMES.synthesizer)),
    () =>
      midi.injectMessage(
        [0x80 + getRandomIndex(0x70), getRandomIndex(128), getRandomIndex(128)],
        chooseItem(portNames)
      ),
    async () => {
      window.close();
      window = await openWindow();
    },
    async () => {
      await enterBackground();
      clock.advance(getRandomIndex(SETTLE_MS));
      windows.setAppActive(true);
      window = await openWindow(window.controllerId);
    },
  ];

  for (let minute = 1; minute <= minuteCount; minute++) {
    while (clock.getTimeMs() < minute * 60_000) {
      const scene = window.renderFrame();
      movePointer(scene);
      movePointer(scene);
      if (getRandomIndex(40) === 0) await chooseItem(incidents)();
      clock.advance(FRAME_MS);
      // Hosts answer in microtasks. Longer chains continue over the next frames, as real I/O does.
      await Promise.resolve();
    }
    // The logs of the fakes would count as growing memory.
    midi.sentMessages.length = 0;
    services.shortcuts.publishedCatalogs.length = 0;
    onMinute?.();
  }

  await enterBackground();
  // The simulated hosts have timers of their own, which stop with their ports.
  for (const name of portNames) midi.dropPort(name);
  await flushPromises();
  clock.advance(SETTLE_MS);
  return {
    stuckControls,
    timerCount: clock.getTimerCount(),
    writeFailure: stores.storage.getState().writeFailure,
    pressCounts: [...receivers.values()].map((receiver) => receiver.getPressCount()),
  };
}

import { configureDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createCustomButton, setCustomButton } from '@/core/controllers/daw/customButtons';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';
import { flushPromises } from '../../manualClock';
import { encodeBundle, encodeFloatMessage, OSC_HOST_PORTS } from './oscHost';
import { OSC_FEEDBACK_ADDRESSES } from './oscPage';
import { createRandomPlayer } from './randomPlayer';
import { playRemoteInput } from './remoteRig';
import { openSoakWindow } from './soakWindow';
import { createStageSetup, getReceiverKind, PORT_NAMES } from './stageSetup';

const FRAME_MS = 17;
/** Long enough for every delayed event and paced preset to be sent. */
const SETTLE_MS = 2_000;
/** Live values are stored within this time of a change. */
const LIVE_SAVE_DEADLINE_MS = 5_000;

/** Plays all three surfaces at random for `minuteCount` simulated minutes. */
export async function runSoak(seed: number, minuteCount: number, onMinute?: () => void) {
  const stage = await createStageSetup();
  const { clock, services, stores, controllerIds, receivers, oscHost, assignPort } = stage;
  const { midi, network, windows, liveSet, createId } = services;
  const { getRandomIndex, chooseItem, movePointer, storeOrRecallPreset } = createRandomPlayer(
    stage,
    seed
  );
  const portNames = [...receivers.keys()];
  const openWindow = (id = chooseItem(controllerIds)) => openSoakWindow(stores, clock, id);
  const stuckControls: string[] = [];
  let launchCount = 0;
  let window = await openWindow();

  function editDocument(document: ControllerDocument): ControllerDocument {
    const { controller, pages, grid } = document;
    const channel = 1 + getRandomIndex(4);
    if (grid)
      return { ...document, grid: { ...grid, noteSettings: { ...grid.noteSettings, channel } } };
    if (controller.type === 'modular') {
      return {
        ...document,
        controller: configureDestination(controller, { baseChannel: channel }),
        pages: [...pages].reverse(),
      };
    }
    const id = MACKIE_BUTTON_IDS[getRandomIndex(32)]!;
    const button = createCustomButton(createId(), getDawSettings(document).template, id);
    return setCustomButton(document, id, chooseItem([button, undefined]));
  }

  async function restorePorts() {
    for (const name of portNames) midi.restorePort(name);
    await flushPromises();
  }

  /** A message, a bundle, or either of them truncated. */
  function sendOscFeedback() {
    const createMessage = () =>
      encodeFloatMessage(chooseItem(OSC_FEEDBACK_ADDRESSES), getRandomIndex(121) / 100 - 0.1);
    const packet = chooseItem([createMessage(), encodeBundle([createMessage(), createMessage()])]);
    const length = getRandomIndex(8) === 0 ? getRandomIndex(packet.length) : packet.length;
    oscHost.sendPacket(packet.subarray(0, length), network.device.address);
  }

  /** Releases that wait for a lost socket are dropped with its destination, so it must be open. */
  async function changeOscPort() {
    if (window.runtime.getStatus().osc !== 'connected' || window.runtime.model.type === 'grid')
      return;
    const oscPort = chooseItem(OSC_HOST_PORTS);
    await stores.library.getState().configurePorts(window.controllerId, { oscPort });
  }

  function recordStuckControls(portName: string, heldNames: readonly string[]) {
    stuckControls.push(...heldNames.map((name) => `${clock.getTimeMs()} ms, ${portName}: ${name}`));
  }

  /** Later presses would release a stuck control by chance, so every backgrounding is checked. */
  async function visitBackground(durationMs: number) {
    window.close();
    windows.setAppActive(false);
    await restorePorts();
    for (const [portName, receiver] of receivers)
      recordStuckControls(portName, receiver.listHeld());
    if (getRandomIndex(2) === 0) network.device.reclaimSockets();
    clock.advance(durationMs);
    windows.setAppActive(true);
    // A lost socket opens again on the return, and its datagrams arrive in the next frame.
    await flushPromises();
    clock.advance(2 * FRAME_MS);
    recordStuckControls('OSC', oscHost.listHeld());
  }

  const getControllerPorts = () => PORT_NAMES[getReceiverKind(window.runtime.getController())];
  const randomActions: (() => unknown)[] = [
    () => window.showNextPage(),
    () => window.runtime.panic(),
    () => storeOrRecallPreset(window),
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
      window.runtime.model.type === 'grid' &&
      assignPort(window.controllerId, ['noteOut'], chooseItem(PORT_NAMES.synthesizer)),
    () =>
      midi.injectMessage(
        [0x80 + getRandomIndex(0x70), getRandomIndex(128), getRandomIndex(128)],
        chooseItem(portNames)
      ),
    () => window.runtime.model.type === 'daw' && void window.runtime.model.trackFinder.scan(),
    changeOscPort,
    () => stage.synth.selectPatch(getRandomIndex(128)),
    () => liveSet.setClip(getRandomIndex(4), getRandomIndex(4), chooseItem(['New', null])),
    () => network.device.reclaimSockets(),
    async () => {
      window.close();
      window = await openWindow();
    },
    async () => {
      await visitBackground(getRandomIndex(SETTLE_MS));
      window = await openWindow(window.controllerId);
    },
  ];

  for (let minute = 1; minute <= minuteCount; minute++) {
    while (clock.getTimeMs() < minute * 60_000) {
      const scene = window.renderFrame();
      movePointer(window, scene);
      movePointer(window, scene);
      if (getRandomIndex(10) === 0) sendOscFeedback();
      playRemoteInput(midi, window.runtime, chooseItem);
      if (getRandomIndex(40) === 0) await chooseItem(randomActions)();
      clock.advance(FRAME_MS);
      // Hosts answer in microtasks. Longer chains continue over the next frames, as real I/O does.
      await Promise.resolve();
    }
    // The logs of the fakes would count as growing memory.
    midi.sentMessages.length = 0;
    services.shortcuts.publishedCatalogs.length = 0;
    launchCount += liveSet.firedClipNames.splice(0).length;
    onMinute?.();
  }

  await visitBackground(0);
  // The simulated hosts have timers of their own, which stop with their ports.
  for (const name of portNames) midi.dropPort(name);
  await flushPromises();
  clock.advance(LIVE_SAVE_DEADLINE_MS);
  return {
    stuckControls,
    launchCount,
    patchRequestCount: stage.synth.getRequestCount(),
    timerCount: clock.getTimerCount(),
    writeFailure: stores.storage.getState().writeFailure,
    pressCounts: [...receivers.values(), oscHost].map((receiver) => receiver.getPressCount()),
  };
}

import { getFakePortId } from '@dev/midi.fake';
import type { Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { flushPromises } from './manualClock';
import { createFixturePage } from './modularFixtures';
import { startStores } from './testStores';

export function createPortDestination(id: string, portName: string, fields: object = {}) {
  const portId = getFakePortId(portName);
  const input = { midiInPort: portId, midiInPortName: portName };
  const output = { midiOutPort: portId, midiOutPortName: portName };
  return { id, protocol: 'midi' as const, baseChannel: 1, ...input, ...output, ...fields };
}

interface RigOptions {
  destinations?: ReturnType<typeof createPortDestination>[];
  modules?: ControlModule[];
  presets?: Preset[];
}

/** A controller on screen, with the real runtime on fake ports. Records when each message leaves. */
export async function startClockRig({
  destinations = [createPortDestination('keys', 'Monitor')],
  modules = [],
  presets = [],
}: RigOptions = {}) {
  const app = await startStores();
  const { midi } = app.services;
  const sent: { hex: string; portName: string; timeMs: number }[] = [];
  const stopRecording = midi.addSendListener((message, portName, timeMs) =>
    sent.push({ hex: formatHex(message), portName, timeMs })
  );
  const document = app.createDocument({ pages: [createFixturePage('Main', modules)] });
  const controller = { ...document.controller, destinations };
  await app.stores.library.getState().addDocument({ ...document, controller, presets });
  const runtime = await app.stores.runtime.getState().startRuntime(controller.id);
  const detachView = app.stores.runtime.getState().attachView(controller.id);
  await flushPromises();
  const listSent = (portName = 'Monitor') => sent.filter((entry) => entry.portName === portName);
  return {
    app,
    clock: app.clock,
    midi,
    runtime,
    midiClock: runtime.midiClock,
    sent,
    stopRecording,
    detachView,
    listSent,
    listHex: (portName?: string) => listSent(portName).map(({ hex }) => hex),
    receive: (hex: string, portName?: string) => midi.injectMessage(parseHex(hex), portName),
  };
}

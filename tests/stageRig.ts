import { getFakePortId } from '@dev/midi.fake';
import type { Destination, MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { advanceTime } from './networkTime';
import { startStores } from './testStores';

export function createMidiDevice(
  name: string,
  portName: string,
  fields: Partial<MidiDestination> = {}
): MidiDestination {
  const portId = getFakePortId(portName);
  const input = { midiInPort: portId, midiInPortName: portName };
  const output = { midiOutPort: portId, midiOutPortName: portName };
  const id = name.toLowerCase();
  return { id, name, protocol: 'midi', baseChannel: 1, ...input, ...output, ...fields };
}

/** Starts a modular controller with `destinations` on the fake ports, and shows it. */
export async function startStageRig(
  destinations: Destination[],
  edit = (document: ControllerDocument) => document
) {
  const app = await startStores();
  const { library, runtime: runtimes } = app.stores;
  const created = app.createDocument();
  const document = edit({ ...created, controller: { ...created.controller, destinations } });
  const { id } = document.controller;
  await library.getState().addDocument(document);
  const runtime = await runtimes.getState().startRuntime(id);
  const detachView = runtimes.getState().attachView(id);
  await advanceTime(app.clock, 100);
  const sent: string[] = [];
  app.services.midi.addSendListener((message, portName) => {
    sent.push(`${portName}: ${formatHex(message)}`);
  });
  return {
    ...app,
    id,
    runtime,
    detachView,
    /** As "Monitor 2: 90 3C 64". */
    sent,
    receiveHex: (hex: string, portName?: string) =>
      app.services.midi.injectMessage(parseHex(hex) ?? [], portName),
    advanceTime: (durationMs: number) => advanceTime(app.clock, durationMs),
    editController: (editController: (controller: Controller) => Controller) =>
      library.getState().updateDocument(id, (current) => ({
        ...current,
        controller: editController(current.controller),
      })),
  };
}

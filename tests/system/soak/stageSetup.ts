import { createDemoClipHost } from '@dev/hosts/demoClipHost';
import { createDemoDaw } from '@dev/hosts/demoDaw';
import { getStarterLayout } from '@dev/sampleDocuments';
import { setSixteenStrips } from '@/core/controllers/daw/dawSettings';
import { selectLiveHost } from '@/core/controllers/grid/live/hostChoice';
import type { NewDocumentOptions } from '@/core/document/createDocument';
import { EXTENDER_DESTINATION_ID } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import {
  createPortAssignment,
  type PortRole,
  setNoteOutput,
} from '@/core/runtime/destinationPorts';
import { startStores } from '../../testStores';
import { connectSynth } from '../combined/simulatedSynth';
import { addStudioLayout } from '../combined/studioLayout';
import { createExpressionPage } from './expressionPage';
import { createLatchingPage } from './latchingPage';
import { createMovementPage } from './movementPage';
import { createOscHost, OSC_HOST_ADDRESS, OSC_HOST_PORTS, OSC_RECEIVE_PORT } from './oscHost';
import { createOscPage } from './oscPage';
import { createReceiverModel, type ReceiverKind } from './receiverModel';
import { addRemoteRig } from './remoteRig';
import { createSongShow } from './songShow';

export const PORT_NAMES: Record<ReceiverKind, string[]> = {
  synthesizer: ['Monitor', 'Loopback'],
  mackieHost: ['Demo DAW', 'Spare DAW'],
  huiHost: ['Demo HUI', 'Demo Second HUI'],
  launchpadHost: ['Demo Clip Host', 'Spare Clip Host'],
};

const RECEIVER_KINDS = {
  modular: 'synthesizer',
  daw: 'mackieHost',
  grid: 'launchpadHost',
} as const;

export function getReceiverKind({
  type,
  templateId,
}: Pick<NewDocumentOptions, 'type' | 'templateId'>) {
  return templateId === 'proTools' ? 'huiHost' : RECEIVER_KINDS[type];
}

const OSC_SETTINGS = {
  isOscEnabled: true,
  oscHost: OSC_HOST_ADDRESS,
  oscPort: OSC_HOST_PORTS[0],
  oscReceivePort: OSC_RECEIVE_PORT,
};

/**
 * Modular, DAW and grid controllers. Those of one protocol start on the same MIDI port,
 * and the modular ones share one OSC socket. Further ones have thru and remote mappings, patch
 * dumps and page rules, 16 strips, and the Live session.
 */
export async function createStageSetup() {
  const app = await startStores();
  const { midi, createId } = app.services;
  midi.addPort('Spare DAW', 'wired', createDemoDaw);
  midi.addPort('Spare Clip Host', 'wired', createDemoClipHost);

  const receivers = new Map(
    (Object.keys(PORT_NAMES) as ReceiverKind[]).flatMap((kind) =>
      PORT_NAMES[kind].map((name) => [name, createReceiverModel(kind)] as const)
    )
  );
  midi.addSendListener((message, portName) => receivers.get(portName)!.receive(message));

  /** Does nothing while the port is absent, because the user cannot choose it then. */
  async function assignPort(
    controllerId: string,
    roles: (PortRole | 'noteOut')[],
    portName: string,
    destinationId?: string
  ) {
    const port = midi.listPorts().find(({ name }) => name === portName);
    if (!port) return;
    if (roles.includes('noteOut')) {
      await app.stores.library.getState().updateDocument(controllerId, (document) => ({
        ...document,
        controller: setNoteOutput(document.controller, port),
      }));
      return;
    }
    const settings = Object.assign({}, ...roles.map((role) => createPortAssignment(role, port)));
    await app.stores.library.getState().configurePorts(controllerId, settings, destinationId);
  }

  const controllers: (Partial<NewDocumentOptions> & Pick<NewDocumentOptions, 'type'>)[] = [
    ...['poly-synth', 'mono-lead', 'strings'].map((starterId) => ({
      type: 'modular' as const,
      pages: getStarterLayout(starterId).createPages(createId),
    })),
    { type: 'modular', pages: [createLatchingPage()] },
    { type: 'modular', pages: [createMovementPage()] },
    { type: 'modular', pages: [createExpressionPage()] },
    { type: 'modular', pages: [createOscPage()] },
    createSongShow(),
    { type: 'daw', templateId: 'logic' },
    { type: 'daw', templateId: 'cubase' },
    { type: 'daw', templateId: 'proTools' },
    { type: 'grid' },
    { type: 'grid' },
  ];
  const controllerIds: string[] = [];

  async function addController(
    options: (typeof controllers)[number],
    edit = (document: ControllerDocument) => document
  ) {
    const id = await app.addController(options);
    await assignPort(id, ['midiIn', 'midiOut'], PORT_NAMES[getReceiverKind(options)][0]!);
    await app.stores.library.getState().updateDocument(id, edit);
    controllerIds.push(id);
    return id;
  }

  for (const options of controllers) {
    const id = await addController(options);
    if (options.type === 'modular')
      await app.stores.library.getState().configurePorts(id, OSC_SETTINGS);
  }
  await addController({ type: 'modular' }, addRemoteRig);
  await addController({ type: 'modular' }, (document) =>
    addStudioLayout(document, PORT_NAMES.synthesizer)
  );
  for (const templateId of ['reaper', 'proTools'] as const) {
    const options = { type: 'daw', templateId } as const;
    const id = await addController(options, (document) => setSixteenStrips(document, true));
    const portName = PORT_NAMES[getReceiverKind(options)][1]!;
    await assignPort(id, ['midiIn', 'midiOut'], portName, EXTENDER_DESTINATION_ID);
  }
  await addController({ type: 'grid' }, (document) =>
    selectLiveHost(document, app.services.network.studioMac.host.address)
  );
  const synth = connectSynth(midi, app.clock, 'Monitor');

  const oscHost = await createOscHost(app.services.network.lan);
  return { ...app, controllerIds, receivers, oscHost, synth, assignPort };
}

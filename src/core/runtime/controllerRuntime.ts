import type { Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { createMessageOutput, type ManagedOutput } from './output/createMessageOutput';
import {
  ALL_NOTES_OFF,
  ALL_SOUND_OFF,
  encodeControlChange,
  SUSTAIN_PEDAL,
} from '@/core/protocols/midi/messages';
import { createStreamParser } from '@/core/protocols/midi/streamParser';
import { getOscEndpoint, getPortReference, isPortAllowed } from './controllerPorts';
import { type ControllerDevice, createDevice } from '@/core/controllers/createDevice';
import { combineStatuses, createMidiPort } from './createMidiPort';
import type {
  MessagePort,
  MidiPort,
  OscPort,
  PortProvider,
  PortStatus,
  TrafficEntry,
} from './ports';
import { sendOnReconnect } from './sendOnReconnect';

const MIDI_OUTPUT_ROLES = ['midiOut', 'noteOut'] as const;

export interface RuntimeDependencies {
  clock: Clock;
  hub: PortProvider;
  createOscPort: () => OscPort;
  onTraffic: (entry: TrafficEntry) => void;
}

export interface RuntimeStatus {
  midi: PortStatus;
  osc: PortStatus;
  /** Another DAW or grid controller, opened later, has taken this one's MIDI port. */
  isPreempted: boolean;
}

/** One controller's device model, ports, throttles and held controls. It outlives screens. */
export interface ControllerRuntime {
  device: ControllerDevice;
  getController: () => Controller;
  /** Returns the same object until the status changes. */
  getStatus: () => RuntimeStatus;
  onStatus: (listener: () => void) => Unsubscribe;
  setDocument: (document: ControllerDocument) => void;
  setPreempted: (isPreempted: boolean) => void;
  /** Leaving releases everything held or latched, and lets a paced recall finish. */
  setOnScreen: (isOnScreen: boolean) => void;
  releaseAll: () => void;
  /** Releases everything, then silences the channels that the controller uses. */
  panic: () => void;
  dispose: () => void;
}

export function createControllerRuntime(
  initialDocument: ControllerDocument,
  { clock, hub, createOscPort, onTraffic }: RuntimeDependencies
): ControllerRuntime {
  let document = initialDocument;
  let status: RuntimeStatus = { midi: 'closed', osc: 'closed', isPreempted: false };
  let isPreempted = false;
  const controllerId = document.controller.id;
  const statusChanges = createListeners();

  const createPort = (): MidiPort =>
    createMidiPort(hub, clock, (port) => isPortAllowed(document.controller, port));
  const midiPort = createPort();
  const notePort = createPort();
  const oscPort = createOscPort();

  function createOutput(port: MessagePort, protocol: TrafficEntry['protocol']): ManagedOutput {
    const output = createMessageOutput(clock, (bytes) => {
      port.send(bytes);
      onTraffic({ controllerId, direction: 'out', protocol, bytes });
    });
    let wasOpen = false;
    port.onStatus(() => {
      const isOpen = port.isOutputOpen();
      output.setConnected(isOpen);
      // Both edges cancel what is scheduled: nothing done while disconnected is ever sent.
      if (isOpen !== wasOpen) device.cancelScheduledOutput?.();
      wasOpen = isOpen;
      publishStatus();
    });
    return output;
  }

  const midi = createOutput(midiPort, 'midi');
  const notes = createOutput(notePort, 'midi');
  const osc = createOutput(oscPort, 'osc');
  const device = createDevice(document, { clock, midi, osc, notes });

  const parser = createStreamParser((bytes) => {
    onTraffic({ controllerId, direction: 'in', protocol: 'midi', bytes });
    device.receiveMidi(bytes);
  });
  midiPort.onMessage(parser.parse);
  oscPort.onMessage((bytes) => {
    onTraffic({ controllerId, direction: 'in', protocol: 'osc', bytes });
    device.receiveOsc?.(bytes);
  });

  let isMidiConnected = false;
  midiPort.onStatus((midiStatus) => {
    if (isMidiConnected === (midiStatus === 'connected')) return;
    isMidiConnected = !isMidiConnected;
    if (isMidiConnected) {
      device.handleConnect?.();
    } else {
      parser.reset();
      device.handleDisconnect?.();
    }
  });

  function publishStatus(): void {
    status = {
      midi: combineStatuses([midiPort.getStatus(), notePort.getStatus()]),
      osc: oscPort.getStatus(),
      isPreempted,
    };
    statusChanges.emit();
  }

  function openPorts(): void {
    const { controller } = document;
    const input = getPortReference(controller, 'midiIn');
    const output = getPortReference(controller, 'midiOut');
    if (isPreempted) midiPort.close();
    else midiPort.open(input, output);
    notePort.open(undefined, getPortReference(controller, 'noteOut'));
    const endpoint = getOscEndpoint(controller);
    if (endpoint) oscPort.open(endpoint);
    else oscPort.close();
  }

  function releaseAll(): void {
    device.releaseAll();
    for (const output of [midi, notes, osc]) output.releaseHolds();
  }

  /** Call before giving up the port of `role`: if it is lost, its receiver still needs releases. */
  function detachPendingReleases(role: 'midiOut' | 'noteOut'): void {
    const messages = (role === 'midiOut' ? midi : notes).takePendingReleases();
    const reference = getPortReference(document.controller, role);
    if (reference && messages.length > 0) sendOnReconnect(createPort(), reference, messages);
  }

  function releaseChangedDestinations(previous: Controller, next: Controller): void {
    const changedRoles = MIDI_OUTPUT_ROLES.filter(
      (role) => previous[`${role}Port`] !== next[`${role}Port`]
    );
    const hasNewOscEndpoint =
      JSON.stringify(getOscEndpoint(previous)) !== JSON.stringify(getOscEndpoint(next));
    const hasNewNetworkAccess = previous.isNetworkMidiEnabled !== next.isNetworkMidiEnabled;
    if (changedRoles.length > 0 || hasNewOscEndpoint || hasNewNetworkAccess) releaseAll();
    changedRoles.forEach(detachPendingReleases);
    if (hasNewOscEndpoint) osc.takePendingReleases();
  }

  // A port that was matched by name is left when the chosen one returns.
  for (const port of [midiPort, notePort]) port.onLeaveOutput(releaseAll);
  openPorts();

  return {
    device,
    getController: () => document.controller,
    getStatus: () => status,
    onStatus: statusChanges.subscribe,
    setDocument(nextDocument) {
      if (nextDocument === document) return;
      releaseChangedDestinations(document.controller, nextDocument.controller);
      document = nextDocument;
      device.setDocument(document);
      openPorts();
    },
    setPreempted(nextIsPreempted) {
      if (nextIsPreempted === isPreempted) return;
      releaseAll();
      detachPendingReleases('midiOut');
      isPreempted = nextIsPreempted;
      openPorts();
      publishStatus();
    },
    setOnScreen(isOnScreen) {
      device.setOnScreen?.(isOnScreen);
      if (isOnScreen) return;
      if (!device.setOnScreen) device.releaseAll();
      for (const output of [midi, notes, osc]) output.releaseHolds();
    },
    releaseAll,
    panic() {
      releaseAll();
      const messages = device
        .listPanicChannels()
        .flatMap((channel) =>
          [SUSTAIN_PEDAL, ALL_NOTES_OFF, ALL_SOUND_OFF].map((number) =>
            encodeControlChange(channel, number, 0)
          )
        );
      const noteOutput = document.controller.noteOutPort === undefined ? midi : notes;
      noteOutput.send(messages);
    },
    dispose() {
      releaseAll();
      MIDI_OUTPUT_ROLES.forEach(detachPendingReleases);
      for (const port of [midiPort, notePort, oscPort]) port.close();
      device.dispose();
    },
  };
}

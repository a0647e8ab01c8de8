/** Applies the patch dumps of a controller's devices to its modules, as feedback: nothing is sent. */

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import {
  getDestinationName,
  getMidiDestination,
  listMidiDestinations,
} from '@/core/document/destinations/destinations';
import {
  getDeviceAddress,
  type MidiDestination,
} from '@/core/document/destinations/destinationSchema';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import type { PatchDump } from '@/core/document/patchDumpSchema';
import { type DumpLocation, findDumpLocation, readDumpValue } from '@/core/eventTypes/dumpFields';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import type { DumpBlock } from '@/core/protocols/sysex/dumpFormat';
import { describeDumpDamage } from '@/core/protocols/sysex/dumpReader';
import type { AppRequest } from '@/core/runtime/ControllerModel';
import { getEventRouteId, getRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import type { FeedbackReceiver } from '../feedback/addressIndex';
import { createEventReceiver } from '../feedback/moduleFeedback';
import type { ValueDependencies } from '../setModuleValue';
import { createDumpExchange, type DumpExchange, type DumpFailure } from './dumpExchange';

export interface PatchDumps {
  /** Call it after the registry has the same `document`. */
  setDocument: (document: ControllerDocument) => void;
  /** Without `destinationId`, from every device that has a patch dump. */
  requestPatch: (destinationId?: string) => void;
  receiveMidi: (message: Uint8Array, routeId: RouteId) => void;
  /** The reply to an earlier request then leaves the address of `event` alone. */
  handleSent: (event: ControlEvent, routeId: RouteId) => void;
  /** A whole patch has been applied. */
  onPatchRead: (listener: () => void) => Unsubscribe;
  /** Stops waiting for replies. */
  cancel: () => void;
}

interface DumpBinding {
  event: ControlEvent;
  location: DumpLocation;
  receive: FeedbackReceiver;
}

/** A binary search, because each Roland parameter change is also a block. `bindings` is sorted. */
function findBindingIndex(bindings: readonly DumpBinding[], offset: number): number {
  let [low, high] = [0, bindings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((bindings[middle]?.location.offset ?? 0) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

function selectBindings(
  bindings: readonly DumpBinding[],
  { startOffset, data }: DumpBlock
): DumpBinding[] {
  return bindings.slice(
    findBindingIndex(bindings, startOffset),
    findBindingIndex(bindings, startOffset + data.length)
  );
}

function describeFailure(failure: DumpFailure, name: string): string {
  if (failure.kind === 'noReply') {
    return `No reply from ${name}. Check both cables and the device id, or send the patch from its own panel.`;
  }
  if (failure.kind === 'incomplete')
    return `Only a part of the patch came from ${name}. Try again.`;
  return `The patch from ${name} ${describeDumpDamage(failure)}, so it was not used. Try again.`;
}

function describeRequestProblem(
  destination: MidiDestination,
  isConnected: boolean
): string | undefined {
  const name = getDestinationName(destination);
  if (destination.patchDump?.requests.length === 0) {
    return `${name} has no request. Send the patch from its own panel.`;
  }
  if (destination.midiInPort === undefined || destination.midiOutPort === undefined) {
    return 'Get patch needs a MIDI input and an output. Choose them in Connections.';
  }
  return isConnected ? undefined : `${name} is not connected.`;
}

export function createPatchDumps(
  dependencies: ValueDependencies,
  requestApp: (request: AppRequest) => void
): PatchDumps {
  const { context, registry } = dependencies;
  const devices = new Map<RouteId, { destination: MidiDestination; exchange: DumpExchange }>();
  /** Sorted by offset. */
  const bindingsByRoute = new Map<RouteId, DumpBinding[]>();
  const patchReads = createListeners();
  let document: ControllerDocument | undefined;
  let baseChannel = 1;

  const reportProblem = (message: string): void => requestApp({ type: 'problem', message });

  function listBindings(routeId: RouteId, replies: PatchDump['replies']): DumpBinding[] {
    return registry.listStates().flatMap((state) =>
      state.module.events.flatMap((event) => {
        const isReceiving = event.receives && getEventRouteId(event) === routeId;
        const location = isReceiving && findDumpLocation(event, replies);
        const receive = location && createEventReceiver(dependencies, state, event);
        return receive ? { event, location, receive } : [];
      })
    );
  }

  function createExchange(
    routeId: RouteId,
    destination: MidiDestination,
    patchDump: PatchDump
  ): DumpExchange {
    const name = getDestinationName(destination);
    const ports = { clock: context.clock, output: context.getOutput(routeId) };
    return createDumpExchange(patchDump, getDeviceAddress(destination), ports, {
      onBlock(block, sentAddresses) {
        const bindings = bindingsByRoute.get(routeId) ?? [];
        for (const { event, location, receive } of selectBindings(bindings, block)) {
          if (sentAddresses.size > 0 && sentAddresses.has(getEventAddress(event, baseChannel)))
            continue;
          const value = readDumpValue(event, location, block);
          if (value !== undefined) receive(value, 0);
        }
      },
      onComplete(wasRequested) {
        patchReads.emit();
        if (wasRequested) requestApp({ type: 'notice', message: `Patch read from ${name}.` });
      },
      onFailure: (failure) => reportProblem(describeFailure(failure, name)),
    });
  }

  function cancel(): void {
    for (const { exchange } of devices.values()) exchange.cancel();
  }

  function createDevices(controller: Controller): void {
    cancel();
    devices.clear();
    baseChannel = getMidiDestination(controller).baseChannel;
    for (const destination of listMidiDestinations(controller)) {
      if (!destination.patchDump) continue;
      const routeId = getRouteId(controller, destination);
      const exchange = createExchange(routeId, destination, destination.patchDump);
      devices.set(routeId, { destination, exchange });
    }
  }

  function bindModules(): void {
    bindingsByRoute.clear();
    for (const [routeId, { destination }] of devices) {
      const bindings = listBindings(routeId, destination.patchDump?.replies ?? []);
      bindings.sort((first, second) => first.location.offset - second.location.offset);
      bindingsByRoute.set(routeId, bindings);
    }
  }

  return {
    setDocument(nextDocument) {
      const { controller, pages } = nextDocument;
      const hasNewDestinations = controller.destinations !== document?.controller.destinations;
      const hasNewPages = pages !== document?.pages;
      document = nextDocument;
      // An edit of the pages keeps an outstanding request.
      if (hasNewDestinations) createDevices(controller);
      if (hasNewDestinations || hasNewPages) bindModules();
    },
    requestPatch(destinationId) {
      const requested = [...devices].filter(
        ([, { destination }]) => destinationId === undefined || destination.id === destinationId
      );
      if (requested.length === 0) {
        reportProblem('No patch dump is set up. Edit this button, and open its SysEx settings.');
      }
      for (const [routeId, { destination, exchange }] of requested) {
        const problem = describeRequestProblem(
          destination,
          context.getOutput(routeId).isConnected()
        );
        if (problem === undefined) exchange.requestPatch();
        else reportProblem(problem);
      }
    },
    receiveMidi(message, routeId) {
      if (message[0] === SYSEX_START) devices.get(routeId)?.exchange.receiveSysex(message);
    },
    handleSent: (event, routeId) => devices.get(routeId)?.exchange.handleSent(event, baseChannel),
    onPatchRead: patchReads.subscribe,
    cancel,
  };
}

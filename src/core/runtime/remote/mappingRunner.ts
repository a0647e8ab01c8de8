/** Runs the actions of the remote mappings that a signal matches. */

import { deepEqual } from 'fast-equals';

import { areSourcesOverlapping, getSourceAddress } from '@/core/document/remote/remoteMappings';
import type { RemoteMapping, RemoteSource } from '@/core/document/remote/remoteSchema';
import { followsControl } from '@/core/eventTypes/actions/actionDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { EventListRunner } from '../ControllerModel';
import type { Hold } from '../output/MessageOutput';
import type { RouteId } from '../routes/routeIds';
import { createPedal, type Pedal } from './pedal';
import type { RemoteSignal } from './remoteSignals';

interface Binding {
  mapping: RemoteMapping;
  pedal: Pedal;
  /** Those that follow every value, as of an expression pedal. */
  valueEvents: ControlEvent[];
  pressEvents: ControlEvent[];
  hold?: Hold;
}

export interface MappingRunner {
  setMappings: (mappings: readonly RemoteMapping[]) => void;
  isMapped: (source: RemoteSource) => boolean;
  runSignal: (signal: RemoteSignal, causeRouteId?: RouteId) => void;
  /** Ends the presses that come from `destinationId`, or all of them. */
  endPresses: (destinationId?: string) => void;
}

function createSourcePedal(source: RemoteSource): Pedal {
  if (source.type === 'key' || source.type === 'note') return createPedal('high');
  return createPedal(source.polarity);
}

function createBinding(mapping: RemoteMapping): Binding {
  const { source, events } = mapping;
  const hasValues = source.type === 'cc' || source.type === 'osc';
  const valueEvents = events.filter(
    ({ action, trigger }) => hasValues && trigger === 'change' && action && followsControl(action)
  );
  const pressEvents = events.filter((event) => !valueEvents.includes(event));
  return { mapping, pedal: createSourcePedal(source), valueEvents, pressEvents };
}

function releaseHold(binding: Binding): void {
  const { hold } = binding;
  binding.hold = undefined;
  hold?.release();
}

export function createMappingRunner(eventLists: EventListRunner): MappingRunner {
  let bindings: Binding[] = [];
  let bindingsByAddress = new Map<string, Binding[]>();

  function listBindings(source: RemoteSource): Binding[] {
    const candidates = bindingsByAddress.get(getSourceAddress(source)) ?? [];
    return candidates.filter(({ mapping }) => areSourcesOverlapping(mapping.source, source));
  }

  function runBinding(binding: Binding, position?: number, causeRouteId?: RouteId): void {
    if (position === undefined) {
      eventLists.press(binding.mapping.events, causeRouteId).release();
      return;
    }
    const { source } = binding.mapping;
    const { edge, depth } = binding.pedal.readPosition(position);
    if (edge) releaseHold(binding);
    if (edge === 'press') binding.hold = eventLists.press(binding.pressEvents, causeRouteId);
    if ('polarity' in source && source.polarity === 'latching') releaseHold(binding);
    eventLists.sendValue(binding.valueEvents, depth, causeRouteId);
  }

  function endPress(binding: Binding): void {
    binding.pedal.lift();
    releaseHold(binding);
  }

  return {
    setMappings(mappings) {
      const previousBindings = bindings;
      bindings = mappings.map(
        (mapping) =>
          previousBindings.find((binding) => deepEqual(binding.mapping, mapping)) ??
          createBinding(mapping)
      );
      previousBindings.filter((binding) => !bindings.includes(binding)).forEach(endPress);
      bindingsByAddress = new Map();
      for (const binding of bindings) {
        const address = getSourceAddress(binding.mapping.source);
        bindingsByAddress.set(address, [...(bindingsByAddress.get(address) ?? []), binding]);
      }
    },
    isMapped: (source) => listBindings(source).length > 0,
    runSignal({ source, position }, causeRouteId) {
      for (const binding of listBindings(source)) runBinding(binding, position, causeRouteId);
    },
    endPresses(destinationId) {
      for (const binding of bindings) {
        const { source } = binding.mapping;
        const isFromDestination = source.type !== 'key' && source.destinationId === destinationId;
        if (destinationId === undefined || isFromDestination) endPress(binding);
      }
    },
  };
}

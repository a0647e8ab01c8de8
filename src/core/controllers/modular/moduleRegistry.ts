import { deepEqual } from 'fast-equals';

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createModuleState } from '@/core/moduleKinds/createModuleState';
import { getSharedByteValue } from '@/core/moduleKinds/moduleProperties';
import { assignValue, type ModuleState } from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import type { EventSource } from '../events/eventPlayer';
import { type ModuleValueEvent, resolveModuleValueEvents } from './moduleValueEvents';
import { getStoredValues, parseStoredValues } from './storedValues';

export interface ModuleEventSource extends EventSource {
  state: ModuleState;
}

export interface ModuleValueSource {
  source: ModuleEventSource;
  valueEvents: readonly ModuleValueEvent[];
}

/** The states of the modules of every page. */
export interface ModuleRegistry {
  /** In document order. */
  listStates: () => readonly ModuleState[];
  findState: (moduleId: string) => ModuleState | undefined;
  /** The other toggles of the exclusive group of `state`. */
  listGroupPeers: (state: ModuleState) => ModuleState[];
  /** `events` defaults to the module's own. */
  createSource: (state: ModuleState, events?: readonly ControlEvent[]) => ModuleEventSource;
  /** Resolved once per document, because every move and every LFO frame reads it. */
  getValueSource: (state: ModuleState) => ModuleValueSource;
  /** Keeps the state, and where it still fits the value, of each module that keeps its id. */
  setDocument: (document: ControllerDocument) => void;
  /** The module must be redrawn. */
  notifyChange: (state: ModuleState) => void;
  onChange: (listener: (moduleId: string) => void) => Unsubscribe;
  /** Like `notifyChange`, when what is kept between launches may have changed too. */
  notifyValueChange: (state: ModuleState) => void;
  onValueChange: (listener: (moduleId: string) => void) => Unsubscribe;
}

/** Returns a function that lists the states whose module `isSelected` accepts, once per document. */
export function createStateSelector(
  isSelected: (module: ControlModule) => boolean
): (registry: ModuleRegistry) => readonly ModuleState[] {
  const selectStates = memoizeByIdentity((states: readonly ModuleState[]) =>
    states.filter((state) => isSelected(state.module))
  );
  return (registry) => selectStates(registry.listStates());
}

/** A bank's default is the same while it names the same entry, at whatever index. */
function getDefaultKey({ keyswitch, defaultValues }: ControlModule): string | undefined {
  return keyswitch ? keyswitch.entries[defaultValues[0] ?? 0]?.id : defaultValues.join();
}

function replaceModule(state: ModuleState, module: ControlModule): void {
  const previous = state.module;
  const keepsValue =
    previous.kind === module.kind &&
    previous.startsUnknown === module.startsUnknown &&
    getDefaultKey(previous) === getDefaultKey(module);
  const values = keepsValue ? getStoredValues(state) : undefined;
  const keepsOctave = deepEqual(previous.keyboard, module.keyboard);
  const octaveShift = keepsOctave ? state.octaveShift : 0;
  // The parts of the model that set these fields also clear them.
  const { isLfoRunning, morphNames, onMove, deferredValue, isEventQueued, latchHold } = state;
  const kept = { isLfoRunning, morphNames, onMove, deferredValue, isEventQueued, latchHold };
  Object.assign(state, createModuleState(module), kept, { octaveShift });
  const value = values && parseStoredValues(state, values);
  if (value) assignValue(state, value);
}

export function createModuleRegistry(): ModuleRegistry {
  let states: ModuleState[] = [];
  let statesById = new Map<string, ModuleState>();
  let groupedStates: ModuleState[] = [];
  let baseChannel = 1;
  const valueSources = new Map<ModuleState, ModuleValueSource>();
  const changes = createListeners<[string]>();
  const valueChanges = createListeners<[string]>();

  function getModuleValue(moduleId: string): number {
    const state = statesById.get(moduleId);
    return state ? getSharedByteValue(state.module, state.positions) : 0;
  }

  function createSource(
    state: ModuleState,
    events: readonly ControlEvent[] = state.module.events
  ): ModuleEventSource {
    const { id, min, max } = state.module;
    return { state, moduleId: id, events, baseChannel, min, max, getModuleValue };
  }

  function addValueSource(state: ModuleState): ModuleValueSource {
    const source = createSource(state);
    const valueSource = { source, valueEvents: resolveModuleValueEvents(state.module, source) };
    valueSources.set(state, valueSource);
    return valueSource;
  }

  return {
    listStates: () => states,
    findState: (moduleId) => statesById.get(moduleId),
    listGroupPeers(state) {
      const group = state.module.exclusiveGroup;
      if (!group) return [];
      return groupedStates.filter((peer) => peer !== state && peer.module.exclusiveGroup === group);
    },
    createSource,
    getValueSource: (state) => valueSources.get(state) ?? addValueSource(state),
    setDocument({ controller, pages }) {
      valueSources.clear();
      baseChannel = getMidiDestination(controller).baseChannel;
      const previousModules = states.map(({ module }) => module);
      states = pages
        .flatMap((page) => page.modules)
        .map((module) => {
          const state = statesById.get(module.id) ?? createModuleState(module);
          if (state.module !== module) replaceModule(state, module);
          return state;
        });
      statesById = new Map(states.map((state) => [state.module.id, state]));
      groupedStates = states.filter(({ module }) => module.exclusiveGroup && isToggle(module));
      for (const module of previousModules) {
        if (statesById.get(module.id)?.module !== module) valueChanges.emit(module.id);
      }
    },
    notifyChange: (state) => changes.emit(state.module.id),
    onChange: changes.subscribe,
    notifyValueChange({ module, hasStoredValue }) {
      changes.emit(module.id);
      if (hasStoredValue || module.keyboard) valueChanges.emit(module.id);
    },
    onValueChange: valueChanges.subscribe,
  };
}

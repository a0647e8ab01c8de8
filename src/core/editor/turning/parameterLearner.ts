import type { CancelTimer, Clock } from '@/core/common/clock';
import type { TrafficEntry } from '@/core/runtime/ports';
import { type ControllerCollector, createControllerCollector } from './controllerCollector';
import { createSysexCollector } from '../learn/sysexCollector';
import type { ParameterCollector, TurnedParameter } from '../learn/TurnedParameter';

export const TURNING_REFRESH_MS = 100;
export const MAX_TURNED_PARAMETER_COUNT = 256;

export interface TurningState {
  /** In the order of their first message. */
  parameters: TurnedParameter[];
  /** The parameter that moved last. */
  activeId?: number;
}

export interface ParameterLearner {
  receiveTraffic: (entry: TrafficEntry) => void;
  removeParameter: (id: number) => void;
  stop: () => void;
}

/** Infers the parameters that controller `controllerId` receives, from any MIDI destination. */
export function createParameterLearner(
  clock: Clock,
  controllerId: string,
  onChange: (state: TurningState) => void
): ParameterLearner {
  const collectorsByDestination = new Map<string, [ControllerCollector, ParameterCollector]>();
  let state: TurningState = { parameters: [] };
  let parameterCount = 0;
  let cancelTimer: CancelTimer | undefined;
  let hasRecentMessage = false;

  const createParameterId = (): number => ++parameterCount;
  const listCollectors = (): ParameterCollector[] => [...collectorsByDestination.values()].flat();

  function publishState(): void {
    const parameters = listCollectors()
      .flatMap((collector) => collector.listParameters())
      .sort((first, second) => first.id - second.id);
    for (const { id } of parameters.splice(MAX_TURNED_PARAMETER_COUNT)) forgetParameter(id);
    const changed = parameters.findLast((parameter) => !state.parameters.includes(parameter));
    if (!changed && parameters.length === state.parameters.length) return;
    state = { parameters, activeId: changed?.id ?? state.activeId };
    onChange(state);
  }

  function forgetParameter(id: number): void {
    for (const collector of listCollectors()) collector.removeParameter(id);
  }

  /** A group is ended only after a whole interval without input, so that no pair is split. */
  function refreshState(): void {
    cancelTimer = hasRecentMessage ? clock.startTimer(refreshState, TURNING_REFRESH_MS) : undefined;
    if (!hasRecentMessage) {
      for (const [controllers] of collectorsByDestination.values()) controllers.flushGroup();
    }
    hasRecentMessage = false;
    publishState();
  }

  return {
    receiveTraffic(entry) {
      const { destinationId, bytes } = entry;
      const isOwnInput = entry.direction === 'in' && entry.controllerId === controllerId;
      // Clock and Active Sensing have one byte, and never pause.
      if (!isOwnInput || entry.protocol !== 'midi' || bytes.length === 1) return;
      const collectors = collectorsByDestination.get(destinationId) ?? [
        createControllerCollector(destinationId, createParameterId),
        createSysexCollector(destinationId, createParameterId),
      ];
      collectorsByDestination.set(destinationId, collectors);
      for (const collector of collectors) collector.receiveMessage(bytes, clock.getTimeMs());
      hasRecentMessage = true;
      cancelTimer ??= clock.startTimer(refreshState, TURNING_REFRESH_MS);
    },
    removeParameter(id) {
      forgetParameter(id);
      publishState();
    },
    stop() {
      cancelTimer?.();
      cancelTimer = undefined;
    },
  };
}

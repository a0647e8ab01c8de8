import type { CancelTimer, Clock } from '@/core/common/clock';
import type { TrafficEntry } from '@/core/runtime/ports';
import { isParameterSysex } from './sysexCollector';
import type { LearnedMessage } from './LearnedMessage';
import {
  createMidiLearner,
  isLearnableMessage,
  isUnselectedDataEntry,
  type MidiLearner,
} from './learnMidi';
import { learnOscMessage } from './learnOsc';
import { createSysexLearner } from './learnSysex';

/** How long after the first MIDI message the rest of a 14-bit pair or an NRPN may arrive. */
export const LEARN_BURST_MS = 80;

/**
 * A device that selected its parameter before Learn began sends only `dataEntry`. It selects the
 * parameter again after the user has moved another one.
 */
export interface ReselectionRequest {
  dataEntry: LearnedMessage;
  /** Absent until the user has moved the other parameter. */
  otherParameter?: LearnedMessage;
}

export interface LearnListeners {
  /** Called once. */
  onLearn: (message: LearnedMessage) => void;
  onReselectionRequest: (request: ReselectionRequest) => void;
  /** A SysEx parameter is moving. It is learned when it has stopped. */
  onSysexMove?: () => void;
}

export interface ControlLearner {
  receiveTraffic: (entry: TrafficEntry) => void;
  cancelLearning: () => void;
}

function isSameParameter(first: LearnedMessage, second: LearnedMessage): boolean {
  return first.type === second.type && first.number === second.number;
}

/** Learns the first control that controller `controllerId` receives, from any destination. */
export function createControlLearner(
  clock: Clock,
  controllerId: string,
  { onLearn, onReselectionRequest, onSysexMove }: LearnListeners
): ControlLearner {
  const learners = new Map<string, MidiLearner>();
  let burst: { destinationId: string; messages: Uint8Array[] } | undefined;
  let request: ReselectionRequest | undefined;
  let cancelTimer: CancelTimer | undefined;
  let isFinished = false;
  const sysexLearner = createSysexLearner(clock, { onLearn: handleMessage, onMove: onSysexMove });

  function cancelLearning(): void {
    isFinished = true;
    cancelTimer?.();
    sysexLearner.cancelLearning();
  }

  function requestReselection(nextRequest: ReselectionRequest): void {
    request = nextRequest;
    onReselectionRequest(nextRequest);
  }

  function handleMessage(message: LearnedMessage): void {
    if (request) {
      if (message.type !== 'rpn' && message.type !== 'nrpn') return;
      if (!request.otherParameter)
        return requestReselection({ ...request, otherParameter: message });
      if (isSameParameter(message, request.otherParameter)) return;
    } else if (isUnselectedDataEntry(message)) {
      return requestReselection({ dataEntry: message });
    }
    cancelLearning();
    onLearn(message);
  }

  function finishBurst(): void {
    if (!burst) return;
    const { destinationId, messages } = burst;
    burst = undefined;
    const learnMidi = learners.get(destinationId) ?? createMidiLearner();
    learners.set(destinationId, learnMidi);
    const message = learnMidi(messages);
    if (message) handleMessage({ ...message, destinationId });
  }

  return {
    cancelLearning,
    receiveTraffic(entry) {
      const { destinationId, bytes } = entry;
      if (isFinished || entry.direction !== 'in' || entry.controllerId !== controllerId) return;
      if (entry.protocol === 'osc') {
        const message = learnOscMessage(bytes);
        if (message) handleMessage({ ...message, destinationId });
      } else if (isParameterSysex(bytes)) {
        sysexLearner.receiveMessage(bytes, destinationId);
      } else if (isLearnableMessage(bytes)) {
        if (!burst) cancelTimer = clock.startTimer(finishBurst, LEARN_BURST_MS);
        burst ??= { destinationId, messages: [] };
        if (burst.destinationId === destinationId) burst.messages.push(bytes);
      }
    },
  };
}

import type { CancelTimer, Clock } from '@/core/common/clock';
import type { OscArgument } from '@/core/document/eventSchema';
import { MAX_OSC_ARGUMENTS } from '@/core/document/limits';
import { decodeOscPacket } from '@/core/protocols/osc/oscPackets';
import type { TrafficEntry } from '@/core/runtime/ports';
import { isLearnableMessage, type LearnedAddress, learnMidiAddress } from './learnMidi';

/** How long after the first MIDI message the rest of a 14-bit pair or an NRPN may arrive. */
export const LEARN_BURST_MS = 80;

/** `destinationId` is the destination that sent the message. */
export type LearnListener = (address: LearnedAddress, destinationId: string) => void;

export interface LearnSession {
  receiveTraffic: (entry: TrafficEntry) => void;
  cancelLearning: () => void;
}

/**
 * Floats carry the value. Without a float the last argument does. The others select the parameter,
 * as in `/strip/gain 3 0.5`, and become constants.
 */
function learnOscAddress(packet: Uint8Array): LearnedAddress | undefined {
  const [message] = decodeOscPacket(packet);
  if (!message) return undefined;
  const args = message.args.filter((argument) => argument.type !== 'other');
  const hasFloat = args.some(({ type }) => type === 'f' || type === 'd');
  const oscArguments = args.map(({ type, value }, index): OscArgument => {
    const isValue = hasFloat ? type === 'f' || type === 'd' : index === args.length - 1;
    return isValue ? { oscArgType: type } : { oscArgType: type, constant: value };
  });
  return {
    type: 'osc',
    oscAddress: message.address,
    oscArguments: oscArguments.slice(0, MAX_OSC_ARGUMENTS),
    ...(!hasFloat && { min: 0, max: 127 }),
  };
}

/** Calls `onLearn` once, with the first control that controller `controllerId` receives. */
export function createLearnSession(
  clock: Clock,
  controllerId: string,
  onLearn: LearnListener
): LearnSession {
  let burst: Uint8Array[] = [];
  let burstDestinationId: string | undefined;
  let cancelTimer: CancelTimer | undefined;
  let isFinished = false;

  function cancelLearning(): void {
    isFinished = true;
    cancelTimer?.();
  }

  function finishLearning(address: LearnedAddress | undefined, destinationId: string): void {
    burst = [];
    if (!address) return;
    cancelLearning();
    onLearn(address, destinationId);
  }

  return {
    cancelLearning,
    receiveTraffic(entry) {
      if (isFinished || entry.direction !== 'in' || entry.controllerId !== controllerId) return;
      if (entry.protocol === 'osc') {
        finishLearning(learnOscAddress(entry.bytes), entry.destinationId);
      } else if (isLearnableMessage(entry.bytes)) {
        if (burst.length > 0 && entry.destinationId !== burstDestinationId) return;
        burstDestinationId = entry.destinationId;
        burst.push(entry.bytes);
        if (burst.length > 1) return;
        cancelTimer = clock.startTimer(
          () => finishLearning(learnMidiAddress(burst), entry.destinationId),
          LEARN_BURST_MS
        );
      }
    },
  };
}

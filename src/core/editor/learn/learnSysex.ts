import type { CancelTimer, Clock } from '@/core/common/clock';
import { createSysexCollector } from './sysexCollector';
import { findSysexFormat } from './sysexFormats';
import type { ParameterCollector } from './TurnedParameter';
import type { LearnedMessage } from './LearnedMessage';

/** Long enough for the user to reverse at one end of the knob. */
export const SYSEX_LEARN_PAUSE_MS = 1_500;

interface SysexLearner {
  receiveMessage: (message: Uint8Array, destinationId: string) => void;
  cancelLearning: () => void;
}

/**
 * Learns the parameter that has sent the most values, once the input pauses. A message of an unknown
 * format that never changes, such as a host's keep-alive, is not a control.
 */
export function createSysexLearner(
  clock: Clock,
  { onLearn, onMove }: { onLearn: (message: LearnedMessage) => void; onMove?: () => void }
): SysexLearner {
  const collectors = new Map<string, ParameterCollector>();
  let previousMessage: Uint8Array | undefined;
  let cancelTimer: CancelTimer | undefined;
  let hasKnownFormat = false;

  function finishLearning(): void {
    const [parameter] = [...collectors.values()]
      .flatMap((collector) => collector.listParameters())
      .sort((first, second) => second.distinctValueCount - first.distinctValueCount);
    if (!parameter) return;
    if (parameter.distinctValueCount > 1) onLearn({ ...parameter.message, ...parameter.range });
    else if (hasKnownFormat) onLearn(parameter.message);
  }

  return {
    receiveMessage(message, destinationId) {
      if (message.join() === previousMessage?.join()) return;
      const collector =
        collectors.get(destinationId) ?? createSysexCollector(destinationId, () => 0);
      collectors.set(destinationId, collector);
      collector.receiveMessage(message, clock.getTimeMs());
      hasKnownFormat ||= findSysexFormat(message) !== undefined;
      if (hasKnownFormat || previousMessage) onMove?.();
      previousMessage = message;
      cancelTimer?.();
      cancelTimer = clock.startTimer(finishLearning, SYSEX_LEARN_PAUSE_MS);
    },
    cancelLearning: () => cancelTimer?.(),
  };
}

import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { OpenInput } from '../ports';
import { createFeedbackBacklog } from './feedbackBacklog';

/** The messages of one port, for every controller that has it open. */
export interface SharedInput {
  receiveMessage: (message: Uint8Array) => void;
  subscribe: (listener: (message: Uint8Array) => void) => Required<OpenInput>;
}

/** Idle listeners share one backlog, so that a value costs the same for any count of them. */
export function createSharedInput(clock: Clock): SharedInput {
  const messages = createListeners<[Uint8Array]>();
  const idleMessages = createListeners<[Uint8Array]>();
  const backlog = createFeedbackBacklog(clock, idleMessages.emit);
  let idleCount = 0;

  return {
    receiveMessage(message) {
      // The backlog first: `message` may switch controllers, and each must still receive it once.
      if (idleCount > 0) backlog.addMessage(message);
      messages.emit(message);
    },
    subscribe(listener) {
      let isIdle = false;
      let unsubscribe = messages.subscribe(listener);

      function setIdle(nextIsIdle: boolean): void {
        if (nextIsIdle === isIdle) return;
        isIdle = nextIsIdle;
        // A listener that leaves the backlog needs its messages, and one that joins has had them.
        backlog.flush();
        unsubscribe();
        unsubscribe = (isIdle ? idleMessages : messages).subscribe(listener);
        idleCount += isIdle ? 1 : -1;
      }

      return {
        setIdle,
        close() {
          setIdle(false);
          unsubscribe();
        },
      };
    },
  };
}

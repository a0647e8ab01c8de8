import type { Hold } from '@/core/common/Hold';
import type { WithdrawMessage } from '../ports';

export type { Hold };

/** Any value that identifies one stream of values, such as an event object or a strip index. */
export type ThrottleKey = object | string | number;

/** Where a controller model sends. While the port is disconnected, everything is discarded. */
export interface MessageOutput {
  /**
   * Sends at once, after any pending throttled values. Only SysEx can wait, for its device's
   * interval; meanwhile a newer value with the same `key` replaces it.
   */
  send: (messages: readonly Uint8Array[], key?: ThrottleKey) => void;
  /**
   * Sends an absolute value, at most once per 5 ms for each `key`. The first value goes out at
   * once and the last one always. `messages` is never split.
   */
  sendAbsolute: (key: ThrottleKey, messages: readonly Uint8Array[]) => void;
  /** Like `sendAbsolute`, but sums `tickCount` while throttled. `encode` never receives 0. */
  sendRelative: (
    key: ThrottleKey,
    tickCount: number,
    encode: (tickCount: number) => readonly Uint8Array[]
  ) => void;
  /**
   * Sends `pressMessages` and records `releaseMessages`. Every Note On goes through here, so the
   * runtime can release it on backgrounding, Panic, a port change, or a reconnect after a loss.
   * A release message that another hold also has is sent by the last of them.
   */
  sendHeld: (pressMessages: readonly Uint8Array[], releaseMessages: readonly Uint8Array[]) => Hold;
  /** Sends pending throttled values now. Call it when a drag ends. */
  flush: () => void;
}

/** What the scheduler, the modulators and MPE need beyond `MessageOutput`. */
export interface TimedOutput extends MessageOutput {
  /** Gives `messages` to the port's own queue. Returns undefined when the port has none. */
  enqueue: (messages: readonly Uint8Array[], dueMs: number) => WithdrawMessage[] | undefined;
  /**
   * Sends `message` once when the runtime next releases every hold. Unlike a hold, it does not
   * suppress the equal release message of a hold meanwhile.
   */
  addReset: (message: Uint8Array) => void;
  /** Grows with everything that is sent or enqueued. */
  getSentByteCount: () => number;
  /** While false, everything is discarded. */
  isConnected: () => boolean;
  /** How long a SysEx message that is sent now would wait. */
  getSysexDelayMs: () => number;
  /** Whether a value of `key` waits for the SysEx interval. */
  hasQueuedSysex: (key: ThrottleKey) => boolean;
}

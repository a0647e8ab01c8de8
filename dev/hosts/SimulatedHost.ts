import type { Clock } from '@/core/common/clock';

/** The program at the other end of a fake port. It runs while the port's input is open. */
export interface SimulatedHost {
  /** Receives one complete message from the app. */
  receive: (message: Uint8Array) => void;
  /** Stops every timer. */
  stop: () => void;
}

/** The app listens only after the port has opened, so a host sends its first message from a timer. */
export type CreateHost = (clock: Clock, send: (bytes: Uint8Array) => void) => SimulatedHost;

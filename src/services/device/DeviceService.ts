import type { Unsubscribe } from '@/core/common/listeners';

export type HapticKind = 'tap' | 'selection' | 'success' | 'warning';

/** Small features of the phone or tablet itself. */
export interface DeviceService {
  platform: 'ios' | 'android';
  appVersion: string;
  playHaptic: (kind: HapticKind) => void;
  /** Keeps the display on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  /** Calls `listener` with the current state, and again on every change. */
  watchOnline: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /**
   * How long a message with a button stays, given the system's accessibility settings. Undefined:
   * until it is dismissed.
   */
  getActionTimeoutMs: (defaultTimeoutMs: number) => Promise<number | undefined>;
  /** Opens an `https:` address in the system browser. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

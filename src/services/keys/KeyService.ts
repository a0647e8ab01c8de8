import type { Unsubscribe } from '@/core/common/listeners';

/** `code` is that of a `HardwareKey`. */
export type KeyListener = (code: string, isDown: boolean) => void;

/** Hardware keyboards, which include page-turner pedals. */
export interface KeyService {
  /** Reports the keys in `codes`, without auto-repeat. A key that types into a field is not reported. */
  watchKeys: (codes: readonly string[], listener: KeyListener) => Unsubscribe;
}

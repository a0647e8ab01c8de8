import type { Unsubscribe } from '@/core/common/listeners';

export const MAIN_WINDOW_ID = 'main';

/** The app's windows and their life cycle. */
export interface WindowService {
  /** True on iPad only. Offer `openInNewWindow` only where this is true. */
  supportsMultipleWindows: boolean;
  /** False while the window is in the background. */
  isWindowActive: (windowId: string) => boolean;
  /** False also while a system overlay, such as Control Center, covers the window. */
  isWindowFocused: (windowId: string) => boolean;
  /** False while no window is active. */
  isAppActive: () => boolean;
  /** Called synchronously whenever any of the above may have changed. */
  onActiveChange: (listener: () => void) => Unsubscribe;
  /** Asks the system for another window that shows the controller. */
  openInNewWindow: (controllerId: string) => void;
  /**
   * Makes the system's edge gestures need a second swipe in this window, dims or hides the home
   * indicator and turns off the three-finger editing gestures, until every caller has called the returned function.
   */
  deferSystemGestures: (windowId: string) => Unsubscribe;
  /**
   * Calls `listener` once for each URL that the system gave to this window, including those that
   * arrived before the call.
   */
  watchLinks: (windowId: string, listener: (url: string) => void) => Unsubscribe;
}

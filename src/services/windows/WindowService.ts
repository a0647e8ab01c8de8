import type { Unsubscribe } from '../../core/common/listeners';

export const MAIN_WINDOW_ID = 'main';

/** The app's windows and their life cycle. */
export interface WindowService {
  /** False while the window is in the background or covered by a system overlay. */
  isWindowActive: (windowId: string) => boolean;
  /** False while no window is active. */
  isAppActive: () => boolean;
  /** Called synchronously whenever either of the above may have changed. */
  onActiveChange: (listener: () => void) => Unsubscribe;
}

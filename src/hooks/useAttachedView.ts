import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Unsubscribe } from '@/core/common/listeners';
import { isControllerOnScreen } from '@/routes/isControllerOnScreen';
import { useAppContext } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Counts a started controller as on screen while this route shows it and the window is in the
 * foreground. It detaches synchronously on backgrounding, before the system can suspend the app.
 */
export function useAttachedView(controllerId: string): void {
  const { services, stores, windowId } = useAppContext();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;

  useEffect(() => {
    let detachView: Unsubscribe | undefined;
    function updateAttachment(): void {
      const isOnScreen =
        services.windows.isWindowActive(windowId) &&
        isControllerOnScreen(navigation.getState().routes, routeKey, controllerId);
      if (isOnScreen) {
        detachView ??= stores.runtime.getState().attachView(controllerId);
      } else {
        detachView?.();
        detachView = undefined;
      }
    }
    const unsubscribeWindows = services.windows.onActiveChange(updateAttachment);
    const unsubscribeNavigation = navigation.addListener('state', updateAttachment);
    updateAttachment();
    return () => {
      unsubscribeWindows();
      unsubscribeNavigation();
      detachView?.();
    };
  }, [controllerId, navigation, routeKey, services, stores, windowId]);
}

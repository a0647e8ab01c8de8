import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppContext } from '../useAppContext';

/**
 * Runs `effect` while this screen is focused and its window is active. The cleanup runs
 * synchronously on backgrounding, before the system can suspend the app. Memoize `effect`.
 */
export function useActiveEffect(effect: () => (() => void) | undefined): void {
  const { services, windowId } = useAppContext();
  useFocusEffect(
    useCallback(() => {
      let isRunning = false;
      let cleanUp: (() => void) | undefined;
      function setRunning(shouldRun: boolean): void {
        if (shouldRun === isRunning) return;
        isRunning = shouldRun;
        if (shouldRun) cleanUp = effect();
        else cleanUp?.();
      }
      const followWindow = (): void => setRunning(services.windows.isWindowActive(windowId));
      const unsubscribe = services.windows.onActiveChange(followWindow);
      followWindow();
      return () => {
        unsubscribe();
        setRunning(false);
      };
    }, [effect, services, windowId])
  );
}

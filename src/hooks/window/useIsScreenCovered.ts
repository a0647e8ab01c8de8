import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** True while another screen covers the caller's. Unlike `useIsFocused`, it works outside screens. */
export function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}

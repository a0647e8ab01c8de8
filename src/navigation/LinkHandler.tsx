import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseLink } from '@/core/document/links/links';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findEntry } from '@/stores/libraryEntry';

const UNKNOWN_CONTROLLER_MESSAGE =
  'That controller is not in your library. It may have been deleted.';

/** Opens the links that the system gives to this window, once the library has loaded. */
export function LinkHandler(): null {
  const { services, stores, windowId } = useAppContext();
  const isReady = useAppStore('startup', ({ status }) => status === 'ready');
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!isReady) return undefined;

    function openController(controllerId: string | undefined): void {
      const { entries } = stores.library.getState();
      if (controllerId && findEntry(entries, controllerId)) {
        navigation.navigate('Surface', { controllerId });
      } else {
        const params = { message: UNKNOWN_CONTROLLER_MESSAGE };
        navigation.navigate('Tabs', { screen: 'Library', params }, { pop: true });
      }
    }

    return services.windows.watchLinks(windowId, (url) => {
      const link = parseLink(url);
      if (link?.kind === 'controller') openController(link.controllerId);
      if (link?.kind === 'file')
        navigation.dispatch(StackActions.push('Import', { uri: link.uri }));
    });
  }, [isReady, navigation, services, stores, windowId]);

  return null;
}

import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseLink } from '@/core/document/links/links';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { findEntry } from '@/stores/libraryEntry';

const UNKNOWN_CONTROLLER_MESSAGE =
  'That controller is not in your library. It may have been deleted.';

/** Any other screen may hold unsaved work, and may refuse to close. */
const CLOSABLE_ROUTE_NAMES = ['Tabs', 'Surface'];

/** Opens the links that the system gives to this window, once the library has loaded. */
export function LinkHandler(): null {
  const { services, stores, windowId } = useAppContext();
  const isReady = useAppStore('startup', ({ status }) => status === 'ready');
  const navigation = useAppNavigation();
  const showToast = useToast();

  useEffect(() => {
    if (!isReady) return undefined;

    function openController(controllerId: string | undefined): void {
      const { entries } = stores.library.getState();
      const routes = navigation.getState()?.routes ?? [];
      if (controllerId && findEntry(entries, controllerId)) {
        navigation.navigate('Surface', { controllerId });
      } else if (routes.some(({ name }) => !CLOSABLE_ROUTE_NAMES.includes(name))) {
        showToast(UNKNOWN_CONTROLLER_MESSAGE, { tone: 'warning' });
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
  }, [isReady, navigation, services, showToast, stores, windowId]);

  return null;
}

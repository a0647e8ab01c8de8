import { useState } from 'react';

import { getErrorMessage } from '../../core/common/errors';
import type { ControllerFile } from '../../core/controllerFile/controllerFile';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { importControllers } from '../../stores/importControllers';

export function useAddToLibrary(): {
  isAdding: boolean;
  addToLibrary: (file: ControllerFile) => Promise<void>;
} {
  const { services, stores } = useAppContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);

  async function addToLibrary(file: ControllerFile): Promise<void> {
    setIsAdding(true);
    try {
      const { result, addedIds } = await importControllers(services, stores, file);
      if (result === 'limitReached') {
        navigation.navigate('Upgrade', { reason: 'controllerLimit' });
        return;
      }
      navigation.popTo('Tabs', { screen: 'Library' });
      // After a failed write the storage banner speaks instead.
      if (result === 'saved') {
        const subject = addedIds.length === 1 ? 'the controller' : `${addedIds.length} controllers`;
        showToast(`Added ${subject} to your library.`, { tone: 'success' });
      }
    } catch (error) {
      showToast(`Nothing was added. An image could not be stored: ${getErrorMessage(error)}`, {
        tone: 'error',
      });
    } finally {
      setIsAdding(false);
    }
  }

  return { isAdding, addToLibrary };
}

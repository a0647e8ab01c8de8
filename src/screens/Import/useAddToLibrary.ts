import { useState } from 'react';

import { getErrorMessage } from '@/core/common/errors';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { useUpgrade } from '@/hooks/useUpgrade';
import { importControllers } from '@/stores/importControllers';

export function useAddToLibrary(): {
  isAdding: boolean;
  addToLibrary: (file: ControllerFile) => Promise<void>;
} {
  const { services, stores } = useAppContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openUpgrade = useUpgrade();
  const [isAdding, setIsAdding] = useState(false);

  function reportSuccess([controllerId, ...otherIds]: readonly string[]): void {
    if (controllerId === undefined || otherIds.length > 0) {
      showToast(`Added ${otherIds.length + 1} controllers to your library.`, { tone: 'success' });
      return;
    }
    showToast('Added the controller to your library.', {
      tone: 'success',
      action: { label: 'Open', onPress: () => navigation.navigate('Surface', { controllerId }) },
    });
  }

  async function addToLibrary(file: ControllerFile): Promise<void> {
    setIsAdding(true);
    try {
      const { result, addedIds } = await importControllers(services, stores, file);
      if (result === 'limitReached') {
        openUpgrade('controllerLimit', () => void addToLibrary(file));
        return;
      }
      navigation.popTo('Tabs', { screen: 'Library' });
      // After a failed write the storage banner speaks instead.
      if (result === 'saved') reportSuccess(addedIds);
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

import { getErrorMessage } from '@/core/common/errors';
import { TaskCancelledError } from '@/core/common/slicedTask';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSlicedTask } from '@/hooks/useSlicedTask';
import { useToast } from '@/hooks/useToast';
import { useUpgrade } from '@/hooks/useUpgrade';
import { importControllers } from '@/stores/importControllers';

export function useAddToLibrary(): {
  isAdding: boolean;
  /** In 0..100 while adding takes noticeable time. */
  percent: number | undefined;
  addToLibrary: (file: ControllerFile) => Promise<void>;
  cancelAdding: () => void;
} {
  const { services, stores } = useAppContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openUpgrade = useUpgrade();
  const { isRunning, percent, runTask, cancelTask } = useSlicedTask();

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

  function reportStop(addedCount: number, chosenCount: number, error: unknown): void {
    const summary =
      addedCount === 0
        ? 'Nothing was added.'
        : `Added ${addedCount} of ${chosenCount} controllers.`;
    if (error === undefined || error instanceof TaskCancelledError) showToast(summary);
    else showToast(`${summary} Saving failed: ${getErrorMessage(error)}`, { tone: 'error' });
  }

  async function addToLibrary(file: ControllerFile): Promise<void> {
    const outcome = await runTask((task) => importControllers(services, stores, file, task));
    if (!outcome) return;
    const { result, addedIds } = outcome;
    if (result === 'limitReached' && addedIds.length === 0) {
      openUpgrade('controllerLimit', () => void addToLibrary(file));
      return;
    }
    // Staying would offer to add the same controllers again. The user may have left already.
    const isImportOpen = navigation.getState().routes.some(({ name }) => name === 'Import');
    if (addedIds.length > 0 && isImportOpen) {
      navigation.popTo('Tabs', { screen: 'Library' });
    }
    if (result === 'saved') reportSuccess(addedIds);
    else
      reportStop(
        addedIds.length,
        file.entries.length,
        'error' in outcome ? outcome.error : undefined
      );
  }

  return { isAdding: isRunning, percent, addToLibrary, cancelAdding: cancelTask };
}

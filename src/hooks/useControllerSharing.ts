import { getErrorMessage } from '@/core/common/errors';
import { createFileName } from '@/core/document/file/fileNames';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { exportControllers } from '@/stores/exportControllers';
import { findEntry } from '@/stores/libraryEntry';
import { useAppContext } from './useAppContext';
import { useFeatureGate } from './useFeature';
import { useToast } from './useToast';

/** Each function reports its own result to the user and never rejects. */
export interface ControllerSharing {
  shareController: (controllerId: string) => Promise<void>;
  saveToCloud: (controllerId: string) => void;
  backUpLibrary: () => Promise<void>;
}

export function useControllerSharing(): ControllerSharing {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const requireFeature = useFeatureGate();
  const getName = (id: string): string =>
    findEntry(stores.library.getState().entries, id)?.controller.name ?? '';

  async function exportFile(
    ids: string[],
    title: string,
    destination: 'share' | 'save'
  ): Promise<void> {
    const { files } = services;
    try {
      const fileName = createFileName(title);
      const { text, warnings } = await exportControllers(services, stores.library, ids);
      if (destination === 'share') await files.shareFile(fileName, text);
      else if ((await files.saveFile(fileName, text)) === 'cancelled') return;
      if (warnings.length > 0) showToast(warnings.join(' '), { tone: 'warning' });
      else if (destination === 'save') showToast(`Saved “${title}”.`, { tone: 'success' });
    } catch (error) {
      const prefix = error instanceof FileProblemError ? '' : 'The file could not be written: ';
      showToast(prefix + getErrorMessage(error), { tone: 'error' });
    }
  }

  return {
    shareController: (id) => exportFile([id], getName(id), 'share'),
    saveToCloud(id) {
      requireFeature('cloudSave', () => void exportFile([id], getName(id), 'save'));
    },
    backUpLibrary() {
      const { entries, damagedIds } = stores.library.getState();
      const ids = [...entries.map(({ controller }) => controller.id), ...damagedIds];
      return exportFile(
        ids,
        `Library backup ${services.clock.getTimestamp().slice(0, 10)}`,
        'share'
      );
    },
  };
}

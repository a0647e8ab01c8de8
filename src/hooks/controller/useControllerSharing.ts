import { getErrorMessage } from '@/core/common/errors';
import { TaskCancelledError } from '@/core/common/slicedTask';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { exportControllers, type ExportRequest } from '@/stores/exportControllers';
import { findEntry } from '@/stores/libraryEntry';
import { useAppContext } from '../useAppContext';
import { useFeatureGate } from '../useFeature';
import { useSlicedTask } from '../useSlicedTask';
import { useToast } from '../useToast';

/** Each function reports its own result to the user and never rejects. */
export interface ControllerSharing {
  shareController: (controllerId: string) => Promise<void>;
  saveToCloud: (controllerId: string) => void;
  backUpLibrary: () => Promise<void>;
  /** In 0..100 while a file takes noticeable time to write. */
  exportPercent: number | undefined;
  cancelExport: () => void;
}

export function useControllerSharing(): ControllerSharing {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const requireFeature = useFeatureGate();
  const { percent, runTask, cancelTask } = useSlicedTask();

  function createRequest(controllerId: string): ExportRequest {
    const entry = findEntry(stores.library.getState().entries, controllerId);
    return { controllerId, title: entry?.controller.name ?? '' };
  }

  async function exportFile(request: ExportRequest, destination: 'share' | 'save'): Promise<void> {
    try {
      const exported = await runTask((task) =>
        exportControllers(services, stores.library, request, task)
      );
      if (!exported) return;
      const { file, warnings } = exported;
      if (destination === 'share') await file.share();
      else if ((await file.save()) === 'cancelled') return;
      if (warnings.length > 0) showToast(warnings.join(' '), { tone: 'warning' });
      else if (destination === 'save') showToast(`Saved “${request.title}”.`, { tone: 'success' });
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        showToast('Cancelled. No file was saved.');
        return;
      }
      const prefix = error instanceof FileProblemError ? '' : 'The file could not be written: ';
      showToast(prefix + getErrorMessage(error), { tone: 'error' });
    }
  }

  return {
    shareController: (id) => exportFile(createRequest(id), 'share'),
    saveToCloud(id) {
      requireFeature('cloudSave', () => void exportFile(createRequest(id), 'save'));
    },
    backUpLibrary() {
      const title = `Library backup ${services.clock.getTimestamp().slice(0, 10)}`;
      return exportFile({ title }, 'share');
    },
    exportPercent: percent,
    cancelExport: cancelTask,
  };
}

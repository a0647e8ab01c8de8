import { useSheetStack } from './sheetStack';

/**
 * Returns a stable function to call together with a sheet's `onClose`. It runs `action` once the
 * sheet is gone: iOS cannot present a share sheet or a picker while it dismisses a modal.
 */
export function useAfterSheetCloses(): (action: () => void) => void {
  return useSheetStack().getState().enqueueAction;
}

import type { ControllerDocument } from '@/core/document/documentSchema';
import { createGridState, type GridState } from '@/core/document/gridStateSchema';
import { useAppStore } from '@/hooks/useAppContext';

export type UpdateGridState = (getChanges: (grid: GridState) => Partial<GridState>) => void;

/** The stored grid state of `document` and a function that saves changes to it. */
export function useGridState(document: ControllerDocument): [GridState, UpdateGridState] {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  // A failed write keeps the change in memory, and the storage banner offers Retry.
  const updateGrid: UpdateGridState = (getChanges) => {
    void updateDocument(document.controller.id, (latest) => {
      const grid = latest.grid ?? createGridState();
      return { ...latest, grid: { ...grid, ...getChanges(grid) } };
    });
  };
  return [document.grid ?? createGridState(), updateGrid];
}

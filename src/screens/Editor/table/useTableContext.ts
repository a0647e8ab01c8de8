import { useMemo } from 'react';

import { findIcon } from '@/components/common/iconCatalog';
import type { CellContext } from '@/core/editor/table/parseCell';
import { useAppStore } from '@/hooks/useAppContext';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import { useWorkspace } from '../workspace';

/** Undefined after the controller was deleted in another window. */
export function useTableContext(): CellContext | undefined {
  const controller = useLibraryController(useWorkspace().controllerId);
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  return useMemo(() => controller && { controller, middleC, findIcon }, [controller, middleC]);
}

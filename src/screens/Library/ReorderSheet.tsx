import type { ReactElement } from 'react';
import { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { announceText } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { REORDER_ROW_HEIGHT, ReorderRow, type RowDrag } from './ReorderRow';

export function ReorderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const entries = useAppStore('library', (state) => state.entries);
  const moveController = useAppStore('library', (state) => state.moveController);
  const drag = useSharedValue<RowDrag | undefined>(undefined);

  function moveRow(controllerId: string, targetIndex: number): void {
    void moveController(controllerId, targetIndex);
    drag.set(undefined);
    announceText(`Moved to position ${targetIndex + 1} of ${entries.length}`);
  }

  return (
    <ModalSheet
      isVisible
      title="Reorder controllers"
      subtitle="Drag a handle, or use the arrows."
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.controller.id}
        getItemLayout={(_, index) => ({
          index,
          length: REORDER_ROW_HEIGHT,
          offset: index * REORDER_ROW_HEIGHT,
        })}
        initialNumToRender={14}
        windowSize={3}
        renderItem={({ item, index }) => (
          <ReorderRow
            controller={item.controller}
            index={index}
            lastIndex={entries.length - 1}
            drag={drag}
            onMove={(targetIndex) => moveRow(item.controller.id, targetIndex)}
          />
        )}
      />
    </ModalSheet>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { announceText } from '@/hooks/useAnnouncement';
import { palette, radii, sizes } from '@/theme/tokens';
import { Icon } from './Icon';
import { MoveButtons, type MoveButtonsProps } from './MoveButtons';

const ROW_MIN_HEIGHT = 52;
/** The dragged row is marked by its background, so it keeps its size and opacity. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface DraggableListProps<TItem> {
  items: readonly TItem[];
  getKey: (item: TItem) => string;
  /** Completes the labels of the arrow buttons, as in "Move Verse up". */
  getName: (item: TItem) => string;
  /** The content between the handle and the arrow buttons. */
  renderItem: (item: TItem, position: MoveButtonsProps) => ReactNode;
  /** Must reorder `items` at once, not after a write. */
  onMove: (item: TItem, targetIndex: number) => void;
}

function DraggableRow({
  children,
  ...position
}: MoveButtonsProps & { children: ReactNode }): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <View style={[styles.row, useIsActive() && styles.draggedRow]}>
      <View testID={`drag-handle-${position.index}`} style={styles.handle} onTouchStart={startDrag}>
        <Icon name="drag" color={palette.textTertiary} />
      </View>
      {children}
      <MoveButtons {...position} />
    </View>
  );
}

/**
 * A virtualized list whose rows move by their handle, scrolling at the edges, or by arrow buttons.
 * It scrolls by itself, so its parent must not.
 */
export function DraggableList<TItem>({
  items,
  getKey,
  getName,
  renderItem,
  onMove,
}: DraggableListProps<TItem>): ReactElement {
  function moveItem(index: number, targetIndex: number): void {
    const item = items[index];
    if (item === undefined) return;
    onMove(item, targetIndex);
    announceText(`Moved to position ${targetIndex + 1} of ${items.length}`);
  }

  return (
    <ReorderableList
      data={[...items]}
      keyExtractor={getKey}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      initialNumToRender={14}
      windowSize={5}
      onReorder={({ from, to }) => moveItem(from, to)}
      renderItem={({ item, index }) => {
        const position = {
          itemName: getName(item),
          index,
          itemCount: items.length,
          onMove: (targetIndex: number) => moveItem(index, targetIndex),
        };
        return <DraggableRow {...position}>{renderItem(item, position)}</DraggableRow>;
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
  draggedRow: { backgroundColor: palette.surfaceControl },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/notices/EmptyState';
import { useCardLayout } from '@/components/layout/useCardLayout';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { findEntry, type LibraryEntry } from '@/stores/libraryEntry';
import { spacing } from '@/theme/tokens';
import { ControllerActions } from './ControllerActions';
import { ControllerCard } from './ControllerCard';
import { DamagedControllerCard } from './DamagedControllerCard';
import { LibraryToolbar } from './LibraryToolbar';
import { NewControllerCard } from './NewControllerCard';
import { ReorderSheet } from './ReorderSheet';
import { filterEntries, NO_FILTER, orderEntries } from './selectEntries';
import { useLibraryFilter } from './useLibraryFilter';

type CardItem =
  { kind: 'controller'; id: string; entry: LibraryEntry } | { kind: 'damaged' | 'new'; id: string };

/** Ids of controllers cannot contain a slash. */
const NEW_ITEM: CardItem = { kind: 'new', id: '/new' };

export function ControllerCardList(): ReactElement {
  const { height } = useLayoutSize();
  const { columnCount, cardWidth, gap, isCompact } = useCardLayout();
  const entries = useAppStore('library', (state) => state.entries);
  const damagedIds = useAppStore('library', (state) => state.damagedIds);
  const recentIds = useAppStore('library', (state) => state.recentIds);
  const librarySort = useAppStore('settings', ({ settings }) => settings.librarySort);
  const [filter, setFilter] = useLibraryFilter(entries);
  const [isReordering, setIsReordering] = useState(false);
  const [menu, setMenu] = useState({ controllerId: '', isVisible: false });
  const openMenu = useCallback(
    (controllerId: string) => setMenu({ controllerId, isVisible: true }),
    []
  );
  const menuEntry = findEntry(entries, menu.controllerId);

  const orderedEntries = useMemo(
    () => orderEntries(entries, librarySort, recentIds),
    [entries, librarySort, recentIds]
  );
  const items = useMemo(() => {
    const controllerItems = filterEntries(orderedEntries, filter).map((entry): CardItem => ({
      kind: 'controller',
      id: entry.controller.id,
      entry,
    }));
    if (filter.type !== 'all' || filter.query !== '') return controllerItems;
    const damagedItems = damagedIds.map((id): CardItem => ({ kind: 'damaged', id }));
    return [...controllerItems, ...damagedItems, NEW_ITEM];
  }, [orderedEntries, damagedIds, filter]);

  function renderCard({ item }: { item: CardItem }): ReactElement {
    switch (item.kind) {
      case 'new':
        return <NewControllerCard width={cardWidth} />;
      case 'damaged':
        return <DamagedControllerCard controllerId={item.id} width={cardWidth} />;
      case 'controller':
        return (
          <ControllerCard
            entry={item.entry}
            width={cardWidth}
            isCompact={isCompact}
            onOpenMenu={openMenu}
          />
        );
    }
  }

  return (
    <>
      <FlatList
        // FlatList cannot change its column count.
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={renderCard}
        // Counted in rows. A card is about as high as it is wide.
        initialNumToRender={Math.ceil(height / cardWidth)}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={columnCount > 1 ? { gap } : undefined}
        contentContainerStyle={[styles.content, { gap }]}
        ListHeaderComponent={
          <LibraryToolbar
            filter={filter}
            onChange={setFilter}
            onReorder={() => setIsReordering(true)}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No controllers match"
            message="Try another name or type."
            secondaryAction={{ label: 'Show all', onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
      {isReordering && <ReorderSheet onClose={() => setIsReordering(false)} />}
      {menuEntry && (
        <ControllerActions
          entry={menuEntry}
          isMenuVisible={menu.isVisible}
          onCloseMenu={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.md } });

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { SearchField } from '@/components/fields/SearchField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { controllerTypeSchema } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { useColumnScale, useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { AppSettings } from '@/stores/settingsStore';
import { spacing } from '@/theme/tokens';
import type { LibraryFilter } from './selectEntries';

const TYPE_OPTIONS: ChoiceOption<LibraryFilter['type']>[] = [
  { value: 'all', label: 'All' },
  ...controllerTypeSchema.options.map((value) => ({ value, label: CONTROLLER_TYPES[value].name })),
];

const SORT_LABELS: Record<AppSettings['librarySort'], string> = {
  custom: 'My order',
  recent: 'Recently played',
  name: 'Name',
};

const SORTS = [
  { sort: 'custom', icon: 'format-list-numbered' },
  { sort: 'recent', icon: 'history' },
  { sort: 'name', icon: 'sort-alphabetical-ascending' },
] as const;

const MIN_ONE_ROW_WIDTH = 640;
const FILTER_WIDTH = 340;
const SEARCH_ROW_WIDTH = 440;

interface LibraryToolbarProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
  onReorder: () => void;
}

export function LibraryToolbar({ filter, onChange, onReorder }: LibraryToolbarProps): ReactElement {
  const { width, sizeClass } = useLayoutSize();
  const fontScale = useFontScale();
  const librarySort = useAppStore('settings', ({ settings }) => settings.librarySort);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isNarrow = width < MIN_ONE_ROW_WIDTH * useColumnScale();
  const sortButtonProps = { icon: 'sort', onPress: () => setIsMenuVisible(true) } as const;
  const sortLabel = `Sort: ${SORT_LABELS[librarySort]}`;

  function startReordering(): void {
    updateSettings({ librarySort: 'custom' });
    onReorder();
  }

  return (
    <View style={[styles.toolbar, !isNarrow && styles.wideToolbar]}>
      <SegmentedControl
        label="Controller type"
        options={TYPE_OPTIONS}
        value={filter.type}
        style={!isNarrow && [styles.shrinking, { flexBasis: FILTER_WIDTH * fontScale }]}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <View
        style={[
          styles.searchRow,
          !isNarrow && [styles.shrinking, { flexBasis: SEARCH_ROW_WIDTH * fontScale }],
        ]}
      >
        <SearchField
          label="Search controllers"
          value={filter.query}
          style={styles.search}
          onChange={(query) => onChange({ ...filter, query })}
        />
        {sizeClass === 'regular' && fontScale === 1 ? (
          <ActionButton
            {...sortButtonProps}
            label={SORT_LABELS[librarySort]}
            aria-label={sortLabel}
            trailingIcon="chevron-down"
          />
        ) : (
          <IconButton {...sortButtonProps} label={sortLabel} />
        )}
      </View>
      <MenuSheet
        isVisible={isMenuVisible}
        title="Sort by"
        onClose={() => setIsMenuVisible(false)}
        items={[
          ...SORTS.map(({ sort, icon }) => ({
            icon,
            label: SORT_LABELS[sort],
            isChecked: sort === librarySort,
            onSelect: () => updateSettings({ librarySort: sort }),
          })),
          { label: 'Reorder controllers', icon: 'swap-vertical', onSelect: startReordering },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  wideToolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});

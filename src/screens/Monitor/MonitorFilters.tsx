import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { SearchField } from '@/components/fields/SearchField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import {
  getDestinationName,
  hasAddedDestinations,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import type { MessageCategory } from '@/core/monitor/describeMessage';
import type { TrafficFilter } from '@/core/monitor/trafficFilter';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';

const MIN_CATEGORY_WIDTH = 100;

const DIRECTION_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'out', label: 'Out', icon: 'arrow-up' },
  { value: 'in', label: 'In', icon: 'arrow-down' },
] as const;

const CATEGORY_OPTIONS: readonly { category: MessageCategory; label: string }[] = [
  { category: 'notes', label: 'Notes' },
  { category: 'controllers', label: 'CC, bend' },
  { category: 'sysex', label: 'SysEx' },
  { category: 'osc', label: 'OSC' },
  { category: 'clock', label: 'Clock' },
  { category: 'other', label: 'Other' },
];

interface MonitorFiltersProps {
  controller: Controller | undefined;
  filter: TrafficFilter;
  onChange: (filter: TrafficFilter) => void;
}

export function MonitorFilters({
  controller,
  filter,
  onChange,
}: MonitorFiltersProps): ReactElement {
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  const minWidth = MIN_CATEGORY_WIDTH * useFontScale();

  function toggleCategory(category: MessageCategory): void {
    const hiddenCategories = filter.hiddenCategories.includes(category)
      ? filter.hiddenCategories.filter((other) => other !== category)
      : [...filter.hiddenCategories, category];
    onChange({ ...filter, hiddenCategories });
  }

  return (
    <View style={styles.filters}>
      <SearchField
        label="Search text or hex"
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      {controller && hasAddedDestinations(controller) && (
        <SelectField
          label="Device"
          options={[
            { value: undefined, label: 'All devices' },
            ...controller.destinations.map((destination) => ({
              value: destination.id,
              label: getDestinationName(destination),
            })),
          ]}
          value={filter.destinationId}
          onChange={(destinationId) => onChange({ ...filter, destinationId })}
        />
      )}
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={filter.direction}
        onChange={(direction) => onChange({ ...filter, direction })}
      />
      <View style={styles.categories}>
        {CATEGORY_OPTIONS.map(({ category, label }) => {
          const isShown = !filter.hiddenCategories.includes(category);
          return (
            <ActionButton
              key={category}
              role="checkbox"
              aria-checked={isShown}
              label={label}
              icon={isShown ? 'check' : 'eye-off-outline'}
              variant={isShown ? 'selected' : 'secondary'}
              style={[styles.category, { minWidth, flexBasis: isShort ? '30%' : '45%' }]}
              onPress={() => toggleCategory(category)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 12 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  category: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: 10 },
});

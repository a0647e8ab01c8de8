import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { DEFAULT_TRAFFIC_FILTER, isDefaultFilter } from '@/core/monitor/trafficFilter';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackScreenProps } from '@/routes/routes';
import { findEntry } from '@/stores/libraryEntry';
import { spacing } from '@/theme/tokens';
import { MessageLog } from './MessageLog';
import { MonitorFilters } from './MonitorFilters';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 1000;

export function MonitorScreen({ route }: StackScreenProps<'Monitor'>): ReactElement {
  const { controllerId } = route.params;
  const { trafficLog } = useAppContext().stores;
  const controller = useAppStore(
    'library',
    ({ entries }) => findEntry(entries, controllerId ?? '')?.controller
  );
  const hasSidePanel = useLayoutSize().width >= MIN_SIDE_PANEL_WINDOW_WIDTH * useColumnScale();
  const [filter, setFilter] = useState(DEFAULT_TRAFFIC_FILTER);
  const [isPaused, setIsPaused] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [clearCount, setClearCount] = useState(0);
  const filters = <MonitorFilters controller={controller} filter={filter} onChange={setFilter} />;
  const closeFilterSheet = (): void => setIsFilterSheetOpen(false);

  function clearMessages(): void {
    trafficLog.clearMessages(controllerId);
    setClearCount(clearCount + 1);
  }

  const actions = (
    <>
      {!hasSidePanel && (
        <IconButton
          icon="filter-variant"
          label="Filter"
          variant={isDefaultFilter(filter) ? 'secondary' : 'selected'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      )}
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        variant={isPaused ? 'selected' : 'secondary'}
        onPress={() => setIsPaused(!isPaused)}
      />
    </>
  );

  return (
    <ScreenFrame
      title="Monitor"
      subtitle={controller?.name ?? 'All controllers'}
      hasBackButton
      isScrollable={false}
      actions={actions}
    >
      <View style={styles.columns}>
        <MessageLog
          key={clearCount}
          controllerId={controllerId}
          filter={filter}
          isPaused={isPaused}
          onClear={clearMessages}
          onResetFilter={() => setFilter(DEFAULT_TRAFFIC_FILTER)}
        />
        {hasSidePanel && (
          <OutlinedCard title="Filter" icon="filter-variant" style={styles.sidePanel}>
            <ScrollView keyboardShouldPersistTaps="handled">{filters}</ScrollView>
          </OutlinedCard>
        )}
      </View>
      <ModalSheet
        isVisible={isFilterSheetOpen && !hasSidePanel}
        title="Filter"
        onClose={closeFilterSheet}
        footer={
          <ActionButton
            label="Done"
            variant="primary"
            style={styles.fill}
            onPress={closeFilterSheet}
          />
        }
      >
        {filters}
      </ModalSheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  sidePanel: { width: 340, maxHeight: '100%', alignSelf: 'flex-start' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ToolbarTabs } from '@/components/surfaceFrame/ToolbarTabs';
import type { SurfaceAction } from '@/components/surfaceFrame/surfaceActions';
import { SurfaceToolbar } from '@/components/surfaceFrame/SurfaceToolbar';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { GridArrangement } from '@/core/controllers/grid/gridLayout';
import type { GridMode } from '@/core/controllers/grid/gridInput';
import { useLockedFeatures } from '@/hooks/useFeature';

export type GridTab = GridMode | 'billboard';
export type GridSheetName = 'settings' | 'setup';

const TABS = [
  { value: 'session', label: 'Session', icon: 'view-grid-outline' },
  { value: 'note', label: 'Note', icon: 'music-note' },
  { value: 'mixer', label: 'Mixer', icon: 'tune-vertical' },
  { value: 'billboard', label: 'Billboard', icon: 'message-text-outline' },
] as const;

const TABS_WIDTH = 360;

interface GridToolbarProps {
  arrangement: GridArrangement;
  tab: GridTab;
  onSelectTab: (tab: GridTab) => void;
  onOpenSheet: (name: GridSheetName) => void;
}

/** Half of a phone has the modes in the menu, because a row of tabs would shrink every pad. */
export function GridToolbar(props: GridToolbarProps): ReactElement {
  const { arrangement, tab, onSelectTab, onOpenSheet } = props;
  const [lockedFeature] = useLockedFeatures(useSurfacePane().controller.id);
  const hasTabs = arrangement !== 'compact';
  const isStacked = arrangement === 'flanked';
  const modeActions = TABS.map<SurfaceAction>(({ value, label, icon }) => ({
    label,
    icon,
    isSelected: value === tab,
    isMenuOnly: true,
    isPerformanceSafe: true,
    onPress: () => onSelectTab(value),
  }));

  return (
    <SurfaceToolbar
      hasPanic
      isStacked={isStacked}
      centerWidth={TABS_WIDTH}
      center={
        hasTabs && (
          <ToolbarTabs
            label="Grid mode"
            options={TABS}
            value={tab}
            isStacked={isStacked}
            style={[!isStacked && styles.tabs, arrangement === 'hardware' && styles.inlineTabs]}
            onChange={onSelectTab}
          />
        )
      }
      actions={[
        ...(hasTabs ? [] : modeActions),
        {
          label: 'Grid settings',
          icon: 'tune-variant',
          feature: lockedFeature,
          onPress: () => onOpenSheet('settings'),
        },
        {
          label: 'Set up your DAW',
          icon: 'book-open-outline',
          isMenuOnly: true,
          onPress: () => onOpenSheet('setup'),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  inlineTabs: { maxWidth: 420 },
});

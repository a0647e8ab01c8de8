import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconGlyphName } from '@/components/common/Icon';
import type { HostConnection } from '@/components/surfaceFrame/ConnectionButton';
import { ToolbarTabs } from '@/components/surfaceFrame/ToolbarTabs';
import type { SurfaceAction } from '@/components/surfaceFrame/surfaceActions';
import { SurfaceToolbar } from '@/components/surfaceFrame/SurfaceToolbar';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { GridArrangement } from '@/core/controllers/grid/gridLayout';
import { useLockedFeatures } from '@/hooks/useFeature';

export const GRID_TABS = {
  session: { value: 'session', label: 'Session', icon: 'view-grid-outline' },
  note: { value: 'note', label: 'Note', icon: 'music-note' },
  mixer: { value: 'mixer', label: 'Mixer', icon: 'tune-vertical' },
  billboard: { value: 'billboard', label: 'Billboard', icon: 'message-text-outline' },
  device: { value: 'device', label: 'Device', icon: 'knob' },
} as const;

const TABS_WIDTH = 360;

interface GridToolbarProps<TTab> {
  arrangement: GridArrangement;
  tabs: readonly { value: TTab; label: string; icon: IconGlyphName }[];
  tab: TTab;
  menuActions: readonly SurfaceAction[];
  hostConnection?: HostConnection;
  onSelectTab: (tab: TTab) => void;
  onOpenSettings: () => void;
}

/** Half of a phone has the modes in the menu, because a row of tabs would shrink every pad. */
export function GridToolbar<TTab extends string>(props: GridToolbarProps<TTab>): ReactElement {
  const { arrangement, tabs, tab, menuActions, onSelectTab, onOpenSettings } = props;
  const [lockedFeature] = useLockedFeatures(useSurfacePane().controller.id);
  const hasTabs = arrangement !== 'compact';
  const isStacked = arrangement === 'flanked';
  const modeActions = tabs.map<SurfaceAction>(({ value, label, icon }) => ({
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
      hostConnection={props.hostConnection}
      isStacked={isStacked}
      centerWidth={TABS_WIDTH}
      center={
        hasTabs && (
          <ToolbarTabs
            label="Grid mode"
            options={tabs}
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
          onPress: onOpenSettings,
        },
        ...menuActions.map((action) => ({ ...action, isMenuOnly: true })),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  inlineTabs: { maxWidth: 420 },
});

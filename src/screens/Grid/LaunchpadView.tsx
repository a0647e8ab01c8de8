import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SurfaceNotice, useHostNotice } from '@/components/host/useHostNotice';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { SurfaceSafeArea } from '@/components/surfaceFrame/SurfaceSafeArea';
import type { GridMode } from '@/core/controllers/grid/gridInput';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { isInstrumentLayout } from '@/core/protocols/launchpad/protocol';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette } from '@/theme/tokens';
import { BillboardCard } from './Billboard/BillboardCard';
import { BillboardSheet } from './Billboard/BillboardSheet';
import { useBillboardForm } from './Billboard/useBillboardForm';
import { GridSettingsSheet } from './GridSettingsSheet';
import { GridStage } from './GridStage';
import { GRID_TABS, GridToolbar } from './GridToolbar';
import type { HostViewProps } from './HostViewProps';
import { PadLegendSheet } from './PadLegendSheet';
import type { RotationProps } from './RotationField';
import { getGridArrangement, hasRoomForPanel } from './screenLayout';
import { SetupStepsSheet } from './SetupStepsSheet';
import { SidePanel } from './SidePanel';
import { useDismissibleNotice } from './useDismissibleNotice';
import { useGridState } from './useGridState';

const TABS = [GRID_TABS.session, GRID_TABS.note, GRID_TABS.mixer, GRID_TABS.billboard];

function getGridMode({ layout, isMixer }: GridSnapshot): GridMode {
  if (isInstrumentLayout(layout)) return 'note';
  return isMixer ? 'mixer' : 'session';
}

function createTextNotice(text: string, stopText: () => void): SurfaceNotice {
  const action = { label: 'Stop', icon: 'stop', onPress: stopText } as const;
  return {
    icon: 'message-text-outline',
    title: 'On the pads',
    message: text,
    hue: palette.accent,
    action,
  };
}

export function LaunchpadView({ document, model, onSetUpLive }: HostViewProps): ReactElement {
  const { themeId } = document.controller;
  const layoutSize = useLayoutSize();
  const hasPanel = hasRoomForPanel(layoutSize);
  const arrangement = getGridArrangement(layoutSize);
  const snapshot = useSyncExternalStore(model.onSnapshot, model.getSnapshot);
  const [grid, updateGrid] = useGridState(document);
  const [openSheet, setOpenSheet] = useState<'settings' | 'setup' | 'legend'>();
  const [isEditingBillboard, setIsEditingBillboard] = useState(false);
  const closeSheet = (): void => setOpenSheet(undefined);
  const connectionNotice = useHostNotice({
    isHostOnline: snapshot.hasHost,
    waitingMessage: snapshot.isUnconfirmed
      ? 'Unconfirmed: the pads may be out of date.'
      : 'Add this as a Launchpad\u00A0X.',
    onShowSteps: () => setOpenSheet('setup'),
  });
  const [undismissedNotice, dismissNotice] = useDismissibleNotice(connectionNotice);
  const form = useBillboardForm({
    model,
    grid,
    updateGrid,
    // A sheet would hide the text.
    onStart: () => setIsEditingBillboard((isEditing) => isEditing && hasPanel),
  });

  const { scrollingText } = snapshot;
  const mode = getGridMode(snapshot);
  const showsPanel = isEditingBillboard && hasPanel;
  const textNotice =
    scrollingText !== undefined && !showsPanel
      ? createTextNotice(scrollingText, form.stopMessage)
      : undefined;
  const noticeCoversButtons = arrangement !== 'hardware';
  // Notes need the buttons that the notice would cover, and the toolbar still shows the status.
  const hostNotice = noticeCoversButtons && mode === 'note' ? undefined : undismissedNotice;
  // Without tabs the buttons change the mode, and in Programmer mode they belong to the host.
  const hasModeButtons = arrangement === 'compact' || snapshot.layout === 'programmer';

  function selectTab(tab: (typeof TABS)[number]['value']): void {
    setIsEditingBillboard(tab === 'billboard');
    if (tab === 'billboard') return;
    form.stopMessage();
    model.selectMode(tab);
  }

  const rotationProps: RotationProps = {
    rotation: grid.rotation,
    onRotationChange: (rotation) => updateGrid(() => ({ rotation })),
  };
  const toolbar = (
    <GridToolbar
      arrangement={arrangement}
      tabs={TABS}
      tab={isEditingBillboard || scrollingText !== undefined ? 'billboard' : mode}
      menuActions={[
        {
          label: 'Set up your DAW',
          icon: 'book-open-outline',
          onPress: () => setOpenSheet('setup'),
        },
        {
          label: 'What the pads mean',
          icon: 'help-circle-outline',
          isPerformanceSafe: true,
          onPress: () => setOpenSheet('legend'),
        },
        {
          label: 'Clip names from Live',
          icon: 'format-text',
          feature: 'liveSession',
          onPress: onSetUpLive,
        },
      ]}
      onSelectTab={selectTab}
      onOpenSettings={() => setOpenSheet('settings')}
    />
  );

  return (
    <SurfaceSafeArea>
      {arrangement !== 'flanked' && toolbar}
      <View style={[styles.content, { backgroundColor: BACKGROUND_COLORS[themeId] }]}>
        <GridStage
          model={model}
          snapshot={snapshot}
          rotation={grid.rotation}
          themeId={themeId}
          arrangement={arrangement}
          topRow={hasModeButtons ? 'all' : 'withoutModes'}
          toolbar={toolbar}
          notice={textNotice ?? hostNotice}
          onDismissNotice={noticeCoversButtons && !textNotice ? dismissNotice : undefined}
        />
        {showsPanel && (
          <SidePanel>
            <BillboardCard form={form} runningText={scrollingText} />
          </SidePanel>
        )}
      </View>
      <BillboardSheet
        isVisible={isEditingBillboard && !hasPanel}
        form={form}
        runningText={scrollingText}
        onClose={() => setIsEditingBillboard(false)}
      />
      <GridSettingsSheet
        isVisible={openSheet === 'settings'}
        document={document}
        model={model}
        onClose={closeSheet}
      />
      <PadLegendSheet isVisible={openSheet === 'legend'} snapshot={snapshot} onClose={closeSheet} />
      <SetupStepsSheet
        {...rotationProps}
        isVisible={openSheet === 'setup'}
        isConnected={connectionNotice === undefined}
        retryAction={{ label: 'Try again', onPress: model.requestRefresh }}
        onClose={closeSheet}
      />
    </SurfaceSafeArea>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row' },
});

import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SurfaceNotice, useHostNotice } from '../../components/host/useHostNotice';
import { BACKGROUND_COLORS } from '../../components/surface/drawing/backdrop';
import { StripTabs } from '../../components/surfaceFrame/StripTabs';
import { SurfaceFrame } from '../../components/surfaceFrame/SurfaceFrame';
import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import type { ControllerDocument } from '../../core/controller/documentSchema';
import type { NoteSettings } from '../../core/controller/gridStateSchema';
import type { LaunchpadDevice, LaunchpadSnapshot } from '../../core/launchpad/launchpadDevice';
import type { GridMode } from '../../core/launchpad/launchpadInput';
import { isInstrumentLayout } from '../../core/launchpad/protocol';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette } from '../../theme/tokens';
import { BillboardCard } from './Billboard/BillboardCard';
import { BillboardSheet } from './Billboard/BillboardSheet';
import { useBillboardForm } from './Billboard/useBillboardForm';
import { GridNotice } from './GridNotice';
import { BottomPanel, getPanelPlacement, SidePanel } from './GridPanel';
import { GridSettingsSheet } from './GridSettingsSheet';
import { GridStage } from './GridStage';
import { ModeCard } from './ModeCard';
import { SetupStepsSheet } from './SetupStepsSheet';
import { TempoCard } from './TempoCard';
import { useGridState } from './useGridState';

interface GridLauncherViewProps {
  document: ControllerDocument;
  device: LaunchpadDevice;
}

const TAB_OPTIONS = [
  { value: 'session', label: 'Session' },
  { value: 'note', label: 'Note' },
  { value: 'mixer', label: 'Mixer' },
  { value: 'billboard', label: 'Billboard' },
] as const;

function getGridMode({ layout, isMixer }: LaunchpadSnapshot): GridMode {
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

export function GridLauncherView({ document, device }: GridLauncherViewProps): ReactElement {
  const { themeId } = document.controller;
  const { isEditable } = useSurfaceSession();
  const layoutSize = useLayoutSize();
  const placement = getPanelPlacement(layoutSize);
  const snapshot = useSyncExternalStore(device.onSnapshot, device.getSnapshot);
  const [grid, updateGrid] = useGridState(document);
  const [openSheet, setOpenSheet] = useState<'settings' | 'setup'>();
  const [isEditingBillboard, setIsEditingBillboard] = useState(false);
  const [dismissedTitle, setDismissedTitle] = useState<string>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const connectionNotice = useHostNotice({
    isHostOnline: snapshot.hasHost,
    waitingMessage: 'Add this as a Launchpad X.',
    onShowSteps: () => setOpenSheet('setup'),
  });
  // A dismissal lasts until the state changes, so that the next loss is reported again.
  if (dismissedTitle !== undefined && dismissedTitle !== connectionNotice?.title) {
    setDismissedTitle(undefined);
  }
  const form = useBillboardForm({
    device,
    grid,
    updateGrid,
    // A sheet would hide the text.
    onStart: () => setIsEditingBillboard((isEditing) => isEditing && placement === 'side'),
  });

  const { scrollingText } = snapshot;
  const isRunning = scrollingText !== undefined;
  const mode = getGridMode(snapshot);
  const textNotice =
    isRunning && placement !== 'side'
      ? createTextNotice(scrollingText, form.stopMessage)
      : undefined;
  // Notes need the buttons that the notice would cover, and the strip still shows the status.
  const overlaysConnection =
    placement === 'none' && mode !== 'note' && dismissedTitle === undefined;

  function selectTab(tab: GridMode | 'billboard'): void {
    setIsEditingBillboard(tab === 'billboard');
    if (tab === 'billboard') return;
    form.stopMessage();
    device.selectMode(tab);
  }

  function changeNoteSettings(changes: Partial<NoteSettings>): void {
    updateGrid(() => ({ noteSettings: { ...device.state.noteSettings, ...changes } }));
  }

  const hostCard = connectionNotice ? (
    <GridNotice notice={connectionNotice} />
  ) : (
    <TempoCard device={device} />
  );
  const modeCard = <ModeCard snapshot={snapshot} onNoteChange={changeNoteSettings} />;

  return (
    <SurfaceFrame
      hasPanic
      centerWidth={layoutSize.sizeClass === 'regular' ? 360 : 300}
      center={
        <StripTabs
          label="Grid mode"
          options={TAB_OPTIONS}
          value={isEditingBillboard || isRunning ? 'billboard' : mode}
          style={[styles.tabs, layoutSize.sizeClass !== 'compactPortrait' && styles.inlineTabs]}
          onChange={selectTab}
        />
      }
      actions={[
        isEditable && {
          label: 'Grid settings',
          icon: 'tune-variant',
          onPress: () => setOpenSheet('settings'),
        },
        {
          label: 'Set up your DAW',
          icon: 'book-open-outline',
          isMenuOnly: true,
          onPress: () => setOpenSheet('setup'),
        },
      ]}
    >
      <View
        style={[
          styles.content,
          placement === 'side' && styles.row,
          { backgroundColor: BACKGROUND_COLORS[themeId] },
        ]}
      >
        <GridStage
          device={device}
          snapshot={snapshot}
          rotation={grid.rotation}
          themeId={themeId}
          notice={textNotice ?? (overlaysConnection ? connectionNotice : undefined)}
          onDismissNotice={
            textNotice ? undefined : () => setDismissedTitle(connectionNotice?.title)
          }
        />
        {placement === 'side' && (
          <SidePanel>
            {/* The wrappers keep these cards at their own height, so that only Billboard grows. */}
            {!isEditingBillboard && <View>{hostCard}</View>}
            {!isEditingBillboard && <View>{modeCard}</View>}
            <BillboardCard form={form} isRunning={isRunning} isExpanded={isEditingBillboard} />
          </SidePanel>
        )}
        {placement === 'below' && (
          <BottomPanel>
            {hostCard}
            {modeCard}
          </BottomPanel>
        )}
      </View>
      <BillboardSheet
        isVisible={isEditingBillboard && placement !== 'side'}
        form={form}
        isRunning={isRunning}
        onClose={() => setIsEditingBillboard(false)}
      />
      <GridSettingsSheet
        isVisible={openSheet === 'settings'}
        snapshot={snapshot}
        rotation={grid.rotation}
        onNoteChange={changeNoteSettings}
        onRotationChange={(rotation) => updateGrid(() => ({ rotation }))}
        onProgrammerModeChange={device.setProgrammerMode}
        onClose={closeSheet}
      />
      <SetupStepsSheet
        isVisible={openSheet === 'setup'}
        isConnected={connectionNotice === undefined}
        onClose={closeSheet}
      />
    </SurfaceFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  row: { flexDirection: 'row' },
  tabs: { flex: 1 },
  inlineTabs: { maxWidth: 420 },
});

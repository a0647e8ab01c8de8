import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SurfaceNotice, useHostNotice } from '@/components/host/useHostNotice';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { SurfaceSafeArea } from '@/components/surfaceFrame/SurfaceSafeArea';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { NoteSettings } from '@/core/document/gridStateSchema';
import type { GridModel, GridSnapshot } from '@/core/controllers/grid/gridModel';
import type { GridMode } from '@/core/controllers/grid/gridInput';
import { isInstrumentLayout } from '@/core/protocols/launchpad/protocol';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { BillboardCard } from './Billboard/BillboardCard';
import { BillboardSheet } from './Billboard/BillboardSheet';
import { BillboardShortcutCard } from './Billboard/BillboardShortcutCard';
import { useBillboardForm } from './Billboard/useBillboardForm';
import { GridNotice } from './GridNotice';
import { BottomPanel, SidePanel } from './GridPanel';
import { GridSettingsSheet } from './GridSettingsSheet';
import { GridStage } from './GridStage';
import { type GridSheetName, GridToolbar, type GridTab } from './GridToolbar';
import { ModeCard } from './ModeCard';
import type { RotationProps } from './RotationField';
import { getGridArrangement, getPanelPlacement } from './screenLayout';
import { SetupStepsSheet } from './SetupStepsSheet';
import { TempoCard } from './TempoCard';
import { useGridState } from './useGridState';

interface GridLauncherViewProps {
  document: ControllerDocument;
  model: GridModel;
}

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

export function GridLauncherView({ document, model }: GridLauncherViewProps): ReactElement {
  const { themeId } = document.controller;
  const layoutSize = useLayoutSize();
  const placement = getPanelPlacement(layoutSize);
  const arrangement = getGridArrangement(layoutSize);
  const snapshot = useSyncExternalStore(model.onSnapshot, model.getSnapshot);
  const [grid, updateGrid] = useGridState(document);
  const [openSheet, setOpenSheet] = useState<GridSheetName>();
  const [isEditingBillboard, setIsEditingBillboard] = useState(false);
  const [dismissedTitle, setDismissedTitle] = useState<string>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const connectionNotice = useHostNotice({
    isHostOnline: snapshot.hasHost,
    waitingMessage: snapshot.isUnconfirmed
      ? 'Unconfirmed: the pads may be out of date.'
      : 'Add this as a Launchpad\u00A0X.',
    onShowSteps: () => setOpenSheet('setup'),
  });
  // A dismissal lasts until the state changes, so that the next loss is reported again.
  if (dismissedTitle !== undefined && dismissedTitle !== connectionNotice?.title) {
    setDismissedTitle(undefined);
  }
  const form = useBillboardForm({
    model,
    grid,
    updateGrid,
    // A sheet would hide the text.
    onStart: () => setIsEditingBillboard((isEditing) => isEditing && placement === 'side'),
  });

  const { scrollingText } = snapshot;
  const isRunning = scrollingText !== undefined;
  const mode = getGridMode(snapshot);
  const textNotice =
    isRunning && placement === 'none'
      ? createTextNotice(scrollingText, form.stopMessage)
      : undefined;
  // Notes need the buttons that the notice would cover, and the toolbar still shows the status.
  const overlaysConnection =
    placement === 'none' && mode !== 'note' && dismissedTitle === undefined;

  function selectTab(tab: GridTab): void {
    setIsEditingBillboard(tab === 'billboard');
    if (tab === 'billboard') return;
    form.stopMessage();
    model.selectMode(tab);
  }

  function changeNoteSettings(changes: Partial<NoteSettings>): void {
    updateGrid(() => ({ noteSettings: { ...model.state.noteSettings, ...changes } }));
  }

  const rotationProps: RotationProps = {
    rotation: grid.rotation,
    onRotationChange: (rotation) => updateGrid(() => ({ rotation })),
  };
  const hostCard = connectionNotice ? (
    <GridNotice notice={connectionNotice} isRow={placement === 'below'} style={styles.noticeCard} />
  ) : (
    <TempoCard model={model} />
  );
  const modeCard = <ModeCard snapshot={snapshot} onNoteChange={changeNoteSettings} />;

  const toolbar = (
    <GridToolbar
      arrangement={arrangement}
      tab={isEditingBillboard || isRunning ? 'billboard' : mode}
      onSelectTab={selectTab}
      onOpenSheet={setOpenSheet}
    />
  );

  return (
    <SurfaceSafeArea>
      {arrangement !== 'flanked' && toolbar}
      <View
        style={[
          styles.content,
          placement === 'side' && styles.row,
          { backgroundColor: BACKGROUND_COLORS[themeId] },
        ]}
      >
        <GridStage
          model={model}
          snapshot={snapshot}
          rotation={grid.rotation}
          themeId={themeId}
          arrangement={arrangement}
          toolbar={toolbar}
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
            <BillboardCard
              form={form}
              runningText={scrollingText}
              isExpanded={isEditingBillboard}
            />
          </SidePanel>
        )}
        {placement === 'below' && (
          <BottomPanel>
            <>
              {hostCard}
              <BillboardShortcutCard
                form={form}
                runningText={scrollingText}
                onEdit={() => selectTab('billboard')}
              />
            </>
            {modeCard}
          </BottomPanel>
        )}
      </View>
      <BillboardSheet
        isVisible={isEditingBillboard && placement !== 'side'}
        form={form}
        runningText={scrollingText}
        onClose={() => setIsEditingBillboard(false)}
      />
      <GridSettingsSheet
        {...rotationProps}
        isVisible={openSheet === 'settings'}
        snapshot={snapshot}
        onNoteChange={changeNoteSettings}
        onProgrammerModeChange={model.setProgrammerMode}
        onClose={closeSheet}
      />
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
  content: { flex: 1 },
  noticeCard: { minHeight: 124, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row' },
});

import { memo, type ReactElement, useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { PendingInputProvider } from '@/components/liveForm/PendingInputProvider';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette } from '@/theme/tokens';
import { CanvasTools } from './canvas/CanvasTools';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorBottomBar, type EditorSheetName, EditorTopBar } from './chrome/EditorBars';
import { LeaveDialog } from './chrome/LeaveDialog';
import { PaletteBar } from './chrome/PaletteBar';
import { PaletteSheet } from './chrome/PaletteSheet';
import { ProblemSheet } from './chrome/ProblemSheet';
import { ThemeSheet } from './chrome/ThemeSheet';
import { WorkspaceContext, useWorkspace, useNewWorkspace, useWorkspaceState } from './workspace';
import { InspectorPane } from './inspector/InspectorPane';
import { PageSettings } from './inspector/PageSettings';
import { PageRulesSheet } from './pageRules/PageRulesSheet';
import { TurningSheet } from './turning/TurningSheet';
import { isGroupSelection } from './workspaceStore';
import { useChromeScale } from './useChromeScale';
import { useSaveFlow } from './useSaveFlow';
import { DraftPagesProvider } from './DraftPagesProvider';

const SIDE_INSPECTOR_WIDTH = 340;
const LABELED_TOOLS_WIDTH = 680;

const WorkspaceLayout = memo(function WorkspaceLayout(): ReactElement {
  const { canvas, updateView } = useWorkspace();
  const isTurning = useWorkspaceState(({ view }) => view.isTurning);
  const isEditingRules = useWorkspaceState(({ view }) => view.isEditingRules);
  const isPageWide = useWorkspaceState(({ page }) => page.width > page.height);
  const isGroup = useWorkspaceState(isGroupSelection);
  const hasSelection = useWorkspaceState(({ selectedModules }) => selectedModules.length > 0);
  const { width, height, sizeClass } = useLayoutSize();
  const chromeScale = useChromeScale();
  const insets = useSafeAreaInsets();
  const saveFlow = useSaveFlow();
  const canvasViewRef = useRef<View>(null);
  const [openSheet, setOpenSheet] = useState<EditorSheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openPalette = (): void => setOpenSheet('palette');

  const isRegular = sizeClass === 'regular';
  const isPhonePortrait = sizeClass === 'compactPortrait';
  // On a tablet in portrait, a wide page is larger above the inspector and a tall one beside it.
  const isStacked = isPhonePortrait || (isRegular && height > width && isPageWide);
  const hasInspector = isRegular || isGroup || hasSelection;
  const sideWidth = Math.min(SIDE_INSPECTOR_WIDTH * chromeScale, width / 2);
  const canvasWidth = isStacked ? width : width - sideWidth;
  const hasToolLabels = canvasWidth >= LABELED_TOOLS_WIDTH * chromeScale;
  const barProps = { saveFlow, onOpenSheet: setOpenSheet };
  const safePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safePadding]}>
        <ChromeTextScale>
          <EditorTopBar {...barProps} />
        </ChromeTextScale>
        <View style={[styles.fill, !isStacked && styles.row]}>
          {sizeClass === 'compactLandscape' && <CanvasTools variant="column" />}
          <View
            style={[
              styles.canvasColumn,
              !(isStacked && hasInspector) && { paddingBottom: insets.bottom },
            ]}
          >
            <ChromeTextScale>
              <EditorCanvas ref={canvasViewRef} onAddModule={isRegular ? undefined : openPalette} />
              {isRegular && <CanvasTools variant={hasToolLabels ? 'labeled' : 'icons'} />}
              {isRegular && <PaletteBar canvas={canvas} canvasViewRef={canvasViewRef} />}
              {isPhonePortrait && (isGroup || !hasInspector) && <CanvasTools variant="icons" />}
              {isPhonePortrait && !hasInspector && <EditorBottomBar {...barProps} />}
            </ChromeTextScale>
          </View>
          {hasInspector && <InspectorPane sideWidth={isStacked ? undefined : sideWidth} />}
        </View>
      </View>
      {openSheet === 'palette' && <PaletteSheet onClose={closeSheet} />}
      {openSheet === 'theme' && <ThemeSheet onClose={closeSheet} />}
      <ModalSheet
        isVisible={openSheet === 'settings'}
        title="Page settings"
        placement="side"
        maxWidth={380}
        onClose={closeSheet}
      >
        <PageSettings onDone={closeSheet} />
      </ModalSheet>
      {isTurning && <TurningSheet onClose={() => updateView({ isTurning: false })} />}
      {isEditingRules && <PageRulesSheet onClose={() => updateView({ isEditingRules: false })} />}
      <ProblemSheet saveFlow={saveFlow} />
      <LeaveDialog saveFlow={saveFlow} />
    </KeyboardAvoidingView>
  );
});

interface EditorWorkspaceProps {
  document: ControllerDocument;
  model: ModularModel;
}

export function EditorWorkspace({ document, model }: EditorWorkspaceProps): ReactElement {
  const { services, windowId } = useAppContext();
  const workspace = useNewWorkspace(document, model);
  useActiveEffect(
    useCallback(() => services.windows.deferSystemGestures(windowId), [services, windowId])
  );
  return (
    <WorkspaceContext value={workspace}>
      <PendingInputProvider>
        <DraftPagesProvider>
          <WorkspaceLayout />
        </DraftPagesProvider>
      </PendingInputProvider>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surfaceBase },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  canvasColumn: { flex: 1, minHeight: 96, overflow: 'hidden' },
});

import { type ReactElement, useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalSheet } from '../../components/common/ModalSheet';
import { RejectedInputContext } from '../../components/liveForm/useLiveForm';
import type { ControllerDocument } from '../../core/controller/documentSchema';
import type { ModularDevice } from '../../core/modular/modularDevice';
import { useActiveEffect } from '../../hooks/useActiveEffect';
import { useAppContext } from '../../hooks/useAppContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette, radii } from '../../theme/tokens';
import { CanvasTools } from './canvas/CanvasTools';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorBottomBar, type EditorSheetName, EditorTopBar } from './chrome/EditorBars';
import { PaletteBar } from './chrome/PaletteBar';
import { PaletteSheet } from './chrome/PaletteSheet';
import { SaveDialogs } from './chrome/SaveDialogs';
import { ThemeSheet } from './chrome/ThemeSheet';
import { EditorSessionContext, useEditorSession, useNewEditorSession } from './editorSession';
import { Inspector } from './inspector/Inspector';
import { PageSettings } from './inspector/PageSettings';
import { useSaveFlow } from './useSaveFlow';

const SIDE_INSPECTOR_WIDTH = 340;
const LABELED_TOOLS_WIDTH = 680;
/** The fractions of the window's height that an inspector below the canvas takes. */
const BOTTOM_INSPECTOR_RATIOS = { tablet: 0.38, phone: 0.48, phoneGroup: 0.32 };

/**
 * The inspector takes its space from the canvas and never covers it, so the selected module stays
 * visible and can be dragged while its sheet is open.
 */
function WorkspaceLayout(): ReactElement {
  const { canvas, page, selectedModules, view } = useEditorSession();
  const { width, height, sizeClass } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const saveFlow = useSaveFlow();
  const canvasViewRef = useRef<View>(null);
  const [openSheet, setOpenSheet] = useState<EditorSheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const isRegular = sizeClass === 'regular';
  const isPhonePortrait = sizeClass === 'compactPortrait';
  // On a tablet in portrait, a wide page is larger above the inspector and a tall one beside it.
  const isStacked = isPhonePortrait || (isRegular && height > width && page.width > page.height);
  const hasInspector = isRegular || view.isMultiSelect || selectedModules.length > 0;
  const isGroup = view.isMultiSelect || selectedModules.length > 1;
  const ratioName = isRegular ? 'tablet' : isGroup ? 'phoneGroup' : 'phone';
  const canvasWidth = isStacked ? width : width - SIDE_INSPECTOR_WIDTH;
  const hasToolLabels = canvasWidth >= LABELED_TOOLS_WIDTH * Math.max(1, fontScale);
  const barProps = { saveFlow, onOpenSheet: setOpenSheet };
  const inspectorStyle = isStacked
    ? [
        styles.bottomInspector,
        !isRegular && styles.bottomSheet,
        { height: height * BOTTOM_INSPECTOR_RATIOS[ratioName] + insets.bottom },
      ]
    : [styles.sideInspector, { width: Math.min(SIDE_INSPECTOR_WIDTH, width / 2) }];
  const safePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safePadding]}>
        <EditorTopBar {...barProps} />
        <View style={[styles.fill, !isStacked && styles.row]}>
          {sizeClass === 'compactLandscape' && <CanvasTools variant="column" />}
          <View
            style={[
              styles.canvasColumn,
              !(isStacked && hasInspector) && { paddingBottom: insets.bottom },
            ]}
          >
            <EditorCanvas
              ref={canvasViewRef}
              onAddModule={isRegular ? undefined : () => setOpenSheet('palette')}
            />
            {isRegular && <CanvasTools variant={hasToolLabels ? 'labeled' : 'icons'} />}
            {isRegular && <PaletteBar canvas={canvas} canvasViewRef={canvasViewRef} />}
            {isPhonePortrait && (isGroup || !hasInspector) && <CanvasTools variant="icons" />}
            {isPhonePortrait && !hasInspector && <EditorBottomBar {...barProps} />}
          </View>
          {hasInspector && (
            <View style={[styles.inspector, inspectorStyle, { paddingBottom: insets.bottom }]}>
              <Inspector variant={isRegular ? (isStacked ? 'columns' : 'list') : 'tabs'} />
            </View>
          )}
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
      <SaveDialogs saveFlow={saveFlow} />
    </KeyboardAvoidingView>
  );
}

interface EditorWorkspaceProps {
  document: ControllerDocument;
  device: ModularDevice;
}

export function EditorWorkspace({ document, device }: EditorWorkspaceProps): ReactElement {
  const { services, windowId } = useAppContext();
  const session = useNewEditorSession(document, device);
  const [rejectedInputs] = useState(() => new Map<string, string>());
  useActiveEffect(
    useCallback(() => services.windows.deferSystemGestures(windowId), [services, windowId])
  );
  return (
    <EditorSessionContext value={session}>
      <RejectedInputContext value={rejectedInputs}>
        <WorkspaceLayout />
      </RejectedInputContext>
    </EditorSessionContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surfaceBase },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  canvasColumn: { flex: 1, minHeight: 96, overflow: 'hidden' },
  inspector: {
    overflow: 'hidden',
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  sideInspector: { borderLeftWidth: 1 },
  bottomInspector: { flexShrink: 1, borderTopWidth: 1 },
  bottomSheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});

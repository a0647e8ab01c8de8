import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { BUTTON_VARIANTS } from '@/components/common/buttonVariants';
import type { IconGlyphName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SpringPressable } from '@/components/common/SpringPressable';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import type { CanvasController } from '@/core/editor/canvas/canvasController';
import { useAppStore } from '@/hooks/useAppContext';
import { radii, sizes, spacing } from '@/theme/tokens';
import { RedoButton } from '../chrome/HistoryButtons';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { RowDialog } from '../inspector/selection/RowDialog';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import { useSelectionActions } from '../useSelectionActions';

const ZOOM_STEP = 1.4;

interface CanvasToolButtonProps {
  label: string;
  icon: IconGlyphName;
  hasLabel: boolean;
  /** Absent: an ordinary button. */
  isOn?: boolean;
  onPress: () => void;
}

function CanvasToolButton({ hasLabel, isOn, ...buttonProps }: CanvasToolButtonProps): ReactElement {
  const ButtonComponent = hasLabel ? ActionButton : IconButton;
  const role = isOn === undefined ? 'button' : 'switch';
  return (
    <ButtonComponent
      {...buttonProps}
      role={role}
      aria-checked={isOn}
      variant={isOn ? 'selected' : 'secondary'}
    />
  );
}

function ZoomControl({ canvas }: { canvas: CanvasController }): ReactElement {
  const { scale } = useSyncExternalStore(canvas.subscribe, canvas.getRestingViewport);
  const percentage = `${Math.round(scale * 100)}%`;
  return (
    <View style={[styles.zoom, BUTTON_VARIANTS.secondary.container]}>
      <IconButton
        icon="minus"
        label="Zoom out"
        variant="plain"
        onPress={() => canvas.zoomBy(1 / ZOOM_STEP)}
      />
      <SpringPressable
        aria-label={`Show the whole page. Zoom is ${percentage}`}
        style={styles.percentage}
        onPress={canvas.showWholePage}
      >
        <AppText variant="button">{percentage}</AppText>
      </SpringPressable>
      <IconButton
        icon="plus"
        label="Zoom in"
        variant="plain"
        onPress={() => canvas.zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

/** `column` is laid out beside the canvas, for a window of low height. */
export function CanvasTools({
  variant,
}: {
  variant: 'labeled' | 'icons' | 'column';
}): ReactElement {
  const { canvas, updateView } = useWorkspace();
  const themeId = useWorkspaceState(({ layout }) => layout.themeId);
  const isSnapping = useWorkspaceState(({ view }) => view.isSnapping);
  const isMultiSelect = useWorkspaceState(({ view }) => view.isMultiSelect);
  const isSingle = useWorkspaceState(({ selectedModules }) => selectedModules.length === 1);
  const canPaste = useAppStore('editor', ({ clipboard }) => clipboard.length > 0);
  const { pasteClipboard } = useSelectionActions();
  const [isMakingRow, setIsMakingRow] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const hasLabel = variant === 'labeled';
  const backgroundColor = BACKGROUND_COLORS[themeId];
  return (
    <View
      style={[
        variant === 'column' ? styles.column : styles.row,
        hasLabel && styles.wideRow,
        { backgroundColor },
      ]}
    >
      <CanvasToolButton
        label="Snap"
        icon="magnet"
        hasLabel={hasLabel}
        isOn={isSnapping}
        onPress={() => updateView({ isSnapping: !isSnapping })}
      />
      <CanvasToolButton
        label="Select several"
        icon="select-multiple"
        hasLabel={hasLabel}
        isOn={isMultiSelect}
        onPress={() => updateView({ isMultiSelect: !isMultiSelect })}
      />
      {isNarrowWindow && <RedoButton />}
      {canPaste && (
        <CanvasToolButton
          label="Paste"
          icon="content-paste"
          hasLabel={hasLabel}
          onPress={pasteClipboard}
        />
      )}
      {isSingle && hasLabel && (
        <CanvasToolButton
          label="Make a row"
          icon="view-column-outline"
          hasLabel
          onPress={() => setIsMakingRow(true)}
        />
      )}
      {isMakingRow && <RowDialog onClose={() => setIsMakingRow(false)} />}
      {variant === 'column' ? (
        <IconButton
          icon="fit-to-screen-outline"
          label="Show the whole page"
          onPress={canvas.showWholePage}
        />
      ) : (
        <ZoomControl canvas={canvas} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  wideRow: { paddingHorizontal: 14, paddingBottom: 12 },
  column: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: 14 },
  zoom: {
    height: sizes.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
  },
  percentage: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

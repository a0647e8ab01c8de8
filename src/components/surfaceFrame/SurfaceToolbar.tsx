import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeatureGate } from '@/hooks/useFeature';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';
import { ConnectionButton, type HostConnection } from './ConnectionButton';
import { ControllerMenuButton } from './ControllerMenuButton';
import { TOOLBAR_FONT_SCALE, ToolbarButton } from './ToolbarButton';
import { computeToolbarLayout, STACKED_TOOLBAR_LAYOUT, TOOLBAR_GAP } from './toolbarLayout';
import type { SurfaceAction } from './surfaceActions';
import { useOtherControllers } from './useOtherControllers';
import { usePaneInsets } from './usePaneInsets';
import { useSurfacePane } from './useSurfacePane';

const REGULAR_PADDING = { paddingHorizontal: 12, paddingVertical: spacing.sm };
const COMPACT_PADDING = { paddingHorizontal: spacing.sm, paddingVertical: 5 };

export interface SurfaceToolbarProps {
  /** Shown in the middle of the toolbar, or in a row below it in a narrow window. */
  center?: ReactNode;
  /** The width to keep free for `center`. */
  centerWidth?: number;
  /** In order of importance. `false` entries are skipped, which allows `condition && action`. */
  actions?: readonly (SurfaceAction | false)[];
  hasPanic?: boolean;
  hostConnection?: HostConnection;
  /** Wraps into a block that is four buttons wide, for the corner of a short window. */
  isStacked?: boolean;
}

/** Back, the controller's menu, the connection status, the surface's actions and the lock. */
export function SurfaceToolbar(props: SurfaceToolbarProps): ReactElement {
  const { center, centerWidth = center ? 280 : 0, actions = [], hasPanic, isStacked } = props;
  const pane = useSurfacePane();
  const { controller, isLocked, otherPaneId } = pane;
  const { width, sizeClass } = useLayoutSize();
  const insets = usePaneInsets();
  const fontScale = Math.min(useFontScale(), TOOLBAR_FONT_SCALE);
  const requireFeature = useFeatureGate();
  const otherControllers = useOtherControllers();

  const padding = sizeClass === 'regular' ? REGULAR_PADDING : COMPACT_PADDING;
  const availableActions = actions
    .filter((action) => action !== false)
    .filter((action) => !isLocked || action.isPerformanceSafe);
  const toolbarActions = availableActions.filter((action) => !action.isMenuOnly);
  const [previousController] = otherControllers;
  const switchButtonCount = previousController ? 1 : 0;
  const layout = isStacked
    ? STACKED_TOOLBAR_LAYOUT
    : computeToolbarLayout(width - insets.left - insets.right - 2 * padding.paddingHorizontal, {
        fixedButtonCount: hasPanic ? 4 : 3,
        optionalButtonCount: switchButtonCount + toolbarActions.length,
        centerWidth,
        fontScale,
      });
  const visibleActionCount = Math.max(0, layout.visibleButtonCount - switchButtonCount);
  const fillStyle = isStacked && styles.fill;

  const navigationButtons = (
    <>
      <ToolbarButton
        icon={otherPaneId ? 'close' : 'chevron-left'}
        label={otherPaneId ? `Close ${controller.name}` : 'Back'}
        isDisabled={isLocked}
        onPress={pane.close}
      />
      <ControllerMenuButton
        actions={availableActions}
        otherControllers={otherControllers}
        style={fillStyle}
      />
    </>
  );
  const switchButton = previousController && layout.visibleButtonCount > 0 && (
    <ToolbarButton
      icon="swap-horizontal"
      label={`Switch to ${previousController.name}`}
      style={fillStyle}
      onPress={() => pane.switchController(previousController.id)}
    />
  );
  const commandButtons = (
    <>
      <ConnectionButton
        host={props.hostConnection}
        showsText={layout.showsStatusText}
        style={fillStyle}
      />
      {toolbarActions.slice(0, visibleActionCount).map((action) => (
        <ToolbarButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          showsLabel={layout.showsLabels}
          isSelected={action.isSelected}
          feature={action.feature}
          style={fillStyle}
          onPress={() => requireFeature(action.feature, action.onPress)}
        />
      ))}
      {hasPanic && (
        <ToolbarButton
          icon="alert-octagon-outline"
          label="Panic"
          showsLabel={layout.showsPanicLabel}
          style={fillStyle}
          onPress={pane.panic}
        />
      )}
      <ToolbarButton
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label={isLocked ? 'Unlock' : 'Performance lock'}
        isSelected={isLocked}
        style={fillStyle}
        onPress={() => pane.setLocked(!isLocked)}
      />
    </>
  );

  if (isStacked) {
    return (
      <View style={styles.rows}>
        <View style={styles.row}>{navigationButtons}</View>
        <View style={styles.row}>
          {switchButton}
          {commandButtons}
        </View>
        {center}
      </View>
    );
  }
  return (
    <View style={[styles.rows, padding]}>
      <View style={styles.row}>
        {navigationButtons}
        {switchButton}
        <View
          style={[styles.center, layout.isCenterInline ? { minWidth: centerWidth } : styles.spacer]}
        >
          {layout.isCenterInline && center}
        </View>
        {commandButtons}
      </View>
      {!layout.isCenterInline && center ? <View style={styles.row}>{center}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: TOOLBAR_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: TOOLBAR_GAP },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: TOOLBAR_GAP,
  },
  spacer: { marginLeft: -TOOLBAR_GAP },
  fill: { flexGrow: 1 },
});

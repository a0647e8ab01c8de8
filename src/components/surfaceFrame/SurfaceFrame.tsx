import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeatureGate } from '../../hooks/useFeature';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CONTROLLER_TYPE_ICONS } from '../controllerTypes';
import { ConnectionButton } from './ConnectionButton';
import { ControllerMenu } from './ControllerMenu';
import { STRIP_FONT_SCALE, StripButton, stripStyles } from './StripButton';
import { computeStripLayout, STRIP_GAP } from './stripLayout';
import { StripPressable } from './StripPressable';
import type { SurfaceAction } from './surfaceActions';
import { useOtherControllers } from './useOtherControllers';
import { useSurfaceSession } from './useSurfaceSession';

interface SurfaceFrameProps {
  /** Shown in the middle of the strip, or in a row below it in a narrow window. */
  center?: ReactNode;
  /** The width to keep free for `center`. */
  centerWidth?: number;
  /** In order of importance. `false` entries are skipped, which allows `condition && action`. */
  actions?: readonly (SurfaceAction | false)[];
  hasPanic?: boolean;
  /** Fills the rest of the pane, inside the safe area, with no margin. */
  children: ReactNode;
}

/** The safe area and top strip that every surface has. */
export function SurfaceFrame({
  center,
  centerWidth = center ? 280 : 0,
  actions = [],
  hasPanic = false,
  children,
}: SurfaceFrameProps): ReactElement {
  const session = useSurfaceSession();
  const { controller, isLocked, otherPaneId } = session;
  const { width, sizeClass } = useLayoutSize();
  const insets = useSafeAreaInsets();
  const requireFeature = useFeatureGate();
  const otherControllers = useOtherControllers();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const getInset = (edge: Edge): number => (session.safeEdges.includes(edge) ? insets[edge] : 0);
  const isRegular = sizeClass === 'regular';
  const margin = isRegular ? 12 : spacing.sm;
  const availableActions = actions
    .filter((action) => action !== false)
    .filter((action) => !isLocked || action.isPerformanceSafe);
  const stripActions = availableActions.filter((action) => !action.isMenuOnly);
  const [previousController] = otherControllers;
  const switchButtonCount = previousController ? 1 : 0;
  const layout = computeStripLayout(width - getInset('left') - getInset('right') - 2 * margin, {
    fixedButtonCount: hasPanic ? 4 : 3,
    optionalButtonCount: switchButtonCount + stripActions.length,
    centerWidth,
  });
  const visibleActionCount = Math.max(0, layout.visibleButtonCount - switchButtonCount);
  const stripPadding = { paddingHorizontal: margin, paddingVertical: isRegular ? spacing.sm : 5 };
  const safePadding = {
    paddingTop: getInset('top'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
    paddingRight: getInset('right'),
  };

  return (
    <View style={[styles.frame, safePadding]}>
      <View style={[styles.strip, stripPadding]}>
        <View style={styles.row}>
          <StripButton
            icon={otherPaneId ? 'close' : 'chevron-left'}
            label={otherPaneId ? `Close ${controller.name}` : 'Back'}
            isDisabled={isLocked}
            onPress={session.close}
          />
          <StripPressable
            label={`${controller.name} menu`}
            onPress={() => setIsMenuVisible(true)}
            style={[stripStyles.raised, styles.switcher]}
          >
            {isRegular && <Icon name={CONTROLLER_TYPE_ICONS[controller.type]} size={20} />}
            <AppText
              variant={isRegular ? 'heading' : 'button'}
              numberOfLines={1}
              maxFontSizeMultiplier={STRIP_FONT_SCALE}
              style={stripStyles.label}
            >
              {controller.name}
            </AppText>
            <Icon name="chevron-down" size={18} color={palette.textSecondary} />
          </StripPressable>
          {previousController && layout.visibleButtonCount > 0 && (
            <StripButton
              icon="swap-horizontal"
              label={`Switch to ${previousController.name}`}
              onPress={() => session.switchController(previousController.id)}
            />
          )}
          <View
            style={[
              styles.center,
              layout.isCenterInline ? { minWidth: centerWidth } : styles.spacer,
            ]}
          >
            {layout.isCenterInline && center}
          </View>
          <ConnectionButton showsText={layout.showsStatusText} />
          {stripActions.slice(0, visibleActionCount).map((action) => (
            <StripButton
              key={action.label}
              icon={action.icon}
              label={action.label}
              showsLabel={layout.showsLabels}
              isSelected={action.isSelected}
              feature={action.feature}
              onPress={() => {
                if (requireFeature(action.feature)) action.onPress();
              }}
            />
          ))}
          {hasPanic && (
            <StripButton
              icon="alert-octagon-outline"
              label="Panic"
              showsLabel={layout.showsLabels}
              onPress={session.panic}
            />
          )}
          <StripButton
            icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
            label={isLocked ? 'Unlock' : 'Performance lock'}
            isSelected={isLocked}
            onPress={() => session.setLocked(!isLocked)}
          />
        </View>
        {!layout.isCenterInline && center ? <View style={styles.row}>{center}</View> : null}
      </View>
      <View style={styles.content}>{children}</View>
      <ControllerMenu
        isVisible={isMenuVisible}
        actions={availableActions}
        otherControllers={otherControllers}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.surfaceBase },
  strip: { gap: STRIP_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: STRIP_GAP },
  switcher: {
    flexShrink: 1,
    maxWidth: 260,
    gap: STRIP_GAP,
    paddingLeft: 12,
    paddingRight: spacing.sm,
  },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: STRIP_GAP,
  },
  spacer: { marginLeft: -STRIP_GAP },
  content: { flex: 1 },
});

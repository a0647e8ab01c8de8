import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii } from '@/theme/tokens';
import { useWorkspaceState } from '../workspace';
import { isGroupSelection } from '../workspaceStore';
import { useChromeScale } from '../useChromeScale';
import { Inspector } from './Inspector';
import { InspectorGrabber } from './InspectorGrabber';
import { useIsKeyboardVisible } from '@/hooks/window/useIsKeyboardVisible';

/** The fractions of the window's height that an inspector below the canvas takes. */
const HEIGHT_RATIOS = { tablet: 0.38, phone: 0.48, phoneGroup: 0.38, expanded: 0.72 };

/**
 * Shrinks the canvas instead of covering it, so the selected module stays visible and
 * can be dragged. Without `sideWidth` it lies below the canvas.
 */
export function InspectorPane({ sideWidth }: { sideWidth: number | undefined }): ReactElement {
  const { height, sizeClass } = useLayoutSize();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const chromeScale = useChromeScale();
  const isGroup = useWorkspaceState(isGroupSelection);
  const [isExpanded, setIsExpanded] = useState(false);
  const isRegular = sizeClass === 'regular';
  const isBelow = sideWidth === undefined;
  // The header collapses above the keyboard, and the grabber would cover the first field.
  const hasGrabber = !useIsKeyboardVisible() && isBelow;

  const restingRatio = HEIGHT_RATIOS[isRegular ? 'tablet' : isGroup ? 'phoneGroup' : 'phone'];
  const heightRatio = isExpanded ? HEIGHT_RATIOS.expanded : restingRatio * chromeScale;
  const frameStyle = isBelow
    ? [styles.below, !isRegular && styles.sheet, { height: height * heightRatio + paddingBottom }]
    : [styles.beside, { width: sideWidth }];
  return (
    <View style={[styles.pane, frameStyle, { paddingBottom }]}>
      <Inspector variant={isRegular ? (isBelow ? 'columns' : 'list') : 'tabs'} />
      {hasGrabber && <InspectorGrabber isExpanded={isExpanded} onChange={setIsExpanded} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    overflow: 'hidden',
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  beside: { borderLeftWidth: 1 },
  below: { flexShrink: 1, borderTopWidth: 1 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});

import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { GridSurface, type GridSurfaceProps } from '@/components/grid/GridSurface';
import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { BACKGROUND_COLORS, fitThemedViewport } from '@/components/surface/drawing/backdrop';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import { computeGridLayout, type GridArrangement } from '@/core/controllers/grid/gridLayout';
import { insetRect, type Rect } from '@/core/surface/geometry';
import { toViewRect } from '@/core/surface/viewport';
import { useFontScale } from '@/hooks/useFontScale';
import { GridNotice } from './GridNotice';

interface GridStageProps extends Omit<GridSurfaceProps, 'layout'> {
  /** Covers some buttons instead of taking space, so the pads never move under a finger. */
  notice: SurfaceNotice | undefined;
  onDismissNotice: (() => void) | undefined;
  arrangement: GridArrangement;
  /** Shown only by an arrangement that has a corner for it. */
  toolbar: ReactNode;
}

/** Fits the whole grid into the space that it is given. */
export function GridStage(props: GridStageProps): ReactElement {
  const { notice, onDismissNotice, arrangement, toolbar, ...surface } = props;
  const fontScale = useFontScale();
  const isShortWindow = arrangement === 'compact' || arrangement === 'flanked';
  const isRotated = surface.rotation !== 'none';
  const { size, handleLayout } = useMeasuredSize();
  const { themeId } = surface;
  const layout = useMemo(() => {
    if (!size) return undefined;
    // A theme with side panels scales the scene down; a taller scene still fills the height.
    const height = size.height / fitThemedViewport(size, size, themeId).scale;
    return computeGridLayout({ width: size.width, height }, arrangement, isRotated);
  }, [size, themeId, arrangement, isRotated]);
  if (!size || !layout) return <View style={styles.stage} onLayout={handleLayout} />;

  const viewport = fitThemedViewport(layout, size, themeId);
  const getOverlayStyle = (area: Rect): ViewStyle => {
    const { x, y, width, height } = toViewRect(viewport, area);
    return { position: 'absolute', zIndex: 1, left: x, top: y, width, minHeight: height };
  };
  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {layout.toolbarArea && <View style={getOverlayStyle(layout.toolbarArea)}>{toolbar}</View>}
      {notice && (
        <ChromeTextScale>
          <GridNotice
            notice={notice}
            isRow={arrangement !== 'flanked'}
            style={[
              styles.notice,
              getOverlayStyle(insetRect(layout.noticeArea, -1)),
              // Hides the glow of a lit button beneath.
              { boxShadow: `0 0 2px 3px ${BACKGROUND_COLORS[themeId]}` },
            ]}
            isTitleOnly={isShortWindow && fontScale > 1}
            onDismiss={onDismissNotice}
          />
        </ChromeTextScale>
      )}
      <GridSurface {...surface} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  notice: { borderRadius: 10 },
});

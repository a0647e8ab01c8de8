import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { GridSurface, type GridSurfaceProps } from '@/components/grid/GridSurface';
import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { BACKGROUND_COLORS, fitThemedViewport } from '@/components/surface/drawing/backdrop';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import {
  computeGridLayout,
  type GridArrangement,
  type TopRow,
} from '@/core/controllers/grid/gridLayout';
import { insetRect } from '@/core/surface/geometry';
import { useFontScale } from '@/hooks/window/useFontScale';
import { GridNotice } from './GridNotice';
import { getOverlayStyle, getSceneSize } from './stageGeometry';

interface GridStageProps extends Omit<GridSurfaceProps, 'layout'> {
  /** Covers the tempo or some buttons instead of taking space, so the pads never move under a finger. */
  notice: SurfaceNotice | undefined;
  onDismissNotice: (() => void) | undefined;
  arrangement: GridArrangement;
  topRow: TopRow;
  /** Shown only by an arrangement that has a corner for it. */
  toolbar?: ReactNode;
}

/** Fits the whole grid into the space that it is given. */
export function GridStage(props: GridStageProps): ReactElement {
  const { notice, onDismissNotice, arrangement, topRow, toolbar, ...surface } = props;
  const fontScale = useFontScale();
  const isRotated = surface.rotation !== 'none';
  const { size, handleLayout } = useMeasuredSize();
  const { themeId } = surface;
  const layout = useMemo(
    () => size && computeGridLayout(getSceneSize(size, themeId), arrangement, isRotated, topRow),
    [size, themeId, arrangement, isRotated, topRow]
  );
  if (!size || !layout) return <View style={styles.stage} onLayout={handleLayout} />;

  const viewport = fitThemedViewport(layout, size, themeId);
  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {layout.toolbarArea && (
        <View style={getOverlayStyle(viewport, layout.toolbarArea)}>{toolbar}</View>
      )}
      {notice && (
        <ChromeTextScale>
          <GridNotice
            notice={notice}
            isRow={arrangement !== 'flanked'}
            style={[
              styles.notice,
              getOverlayStyle(viewport, insetRect(layout.noticeArea, -1)),
              // Hides the glow of a lit button beneath.
              { boxShadow: `0 0 2px 3px ${BACKGROUND_COLORS[themeId]}` },
            ]}
            isTitleOnly={arrangement !== 'stacked' && fontScale > 1}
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

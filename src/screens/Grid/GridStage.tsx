import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridSurface, type GridSurfaceProps } from '../../components/grid/GridSurface';
import type { SurfaceNotice } from '../../components/host/useHostNotice';
import { fitThemedViewport } from '../../components/surface/drawing/backdrop';
import { useMeasuredSize } from '../../components/surface/useMeasuredSize';
import { computeGridLayout, type GridArrangement } from '../../core/launchpad/gridLayout';
import { toViewRect } from '../../core/surface/viewport';
import { isHalfPhone, type LayoutSize, useLayoutSize } from '../../hooks/useLayoutSize';
import { GridNotice } from './GridNotice';

interface GridStageProps extends Omit<GridSurfaceProps, 'layout'> {
  /** Covers some buttons instead of taking space, so the pads never move under a finger. */
  notice: SurfaceNotice | undefined;
  onDismissNotice: (() => void) | undefined;
}

function chooseArrangement(layoutSize: LayoutSize): GridArrangement {
  if (isHalfPhone(layoutSize)) return 'compact';
  if (layoutSize.sizeClass === 'regular') return 'hardware';
  return layoutSize.sizeClass === 'compactPortrait' ? 'stacked' : 'flanked';
}

/** Fits the whole grid into the space that it is given. */
export function GridStage({ notice, onDismissNotice, ...surface }: GridStageProps): ReactElement {
  const arrangement = chooseArrangement(useLayoutSize());
  const isRotated = surface.rotation !== 'none';
  const { size, handleLayout } = useMeasuredSize();
  const { themeId } = surface;
  const layout = useMemo(() => {
    if (!size) return undefined;
    // A theme with side panels scales the scene down; a taller scene still fills the height.
    const height = size.height / fitThemedViewport(size, size, themeId).scale;
    return computeGridLayout({ width: size.width, height }, arrangement, isRotated);
  }, [size, themeId, arrangement, isRotated]);
  const area =
    size && layout && toViewRect(fitThemedViewport(layout, size, themeId), layout.noticeArea);

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {layout && <GridSurface {...surface} layout={layout} />}
      {notice && area && (
        <GridNotice
          notice={notice}
          isRow={area.width > area.height}
          style={[
            styles.notice,
            {
              left: area.x - 1,
              top: area.y - 1,
              width: area.width + 2,
              minHeight: area.height + 2,
            },
          ]}
          onDismiss={onDismissNotice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  notice: { position: 'absolute', borderRadius: 10 },
});

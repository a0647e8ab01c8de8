import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridSurface, type GridSurfaceProps } from '../../components/grid/GridSurface';
import { fitThemedViewport } from '../../components/surface/drawing/backdrop';
import { computeGridLayout, type GridArrangement } from '../../core/launchpad/gridLayout';
import type { Size } from '../../core/surface/geometry';
import { toViewRect } from '../../core/surface/viewport';
import { type SizeClass, useLayoutSize } from '../../hooks/useLayoutSize';
import { GridNotice } from './GridNotice';
import type { GridNoticeContent } from './useConnectionNotice';

interface GridStageProps extends Omit<GridSurfaceProps, 'layout'> {
  /** Covers some buttons instead of taking space, so the pads never move under a finger. */
  notice: GridNoticeContent | undefined;
  onDismissNotice: (() => void) | undefined;
}

const ARRANGEMENTS: Record<SizeClass, GridArrangement> = {
  regular: 'hardware',
  compactPortrait: 'stacked',
  compactLandscape: 'flanked',
};

/** Fits the whole grid into the space that it is given. */
export function GridStage({ notice, onDismissNotice, ...surface }: GridStageProps): ReactElement {
  const arrangement = ARRANGEMENTS[useLayoutSize().sizeClass];
  const isRotated = surface.rotation !== 'none';
  const [size, setSize] = useState<Size>();
  const { themeId } = surface;
  const layout = useMemo(() => {
    if (!size) return undefined;
    // A theme with side panels scales the scene down; a taller scene still fills the height.
    const height = size.height / fitThemedViewport(size, size, themeId).scale;
    return computeGridLayout({ width: size.width, height }, arrangement, isRotated);
  }, [size, themeId, arrangement, isRotated]);
  const area =
    size && layout && toViewRect(fitThemedViewport(layout, size, themeId), layout.noticeArea);

  function updateSize({ width, height }: Size): void {
    const isNew = width !== size?.width || height !== size.height;
    if (isNew && width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={styles.stage} onLayout={(event) => updateSize(event.nativeEvent.layout)}>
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

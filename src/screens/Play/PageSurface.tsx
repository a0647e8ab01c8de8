import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { ControllerPage, ThemeId } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { createPageSceneBuilder } from '@/core/controllers/modular/scene/pageScene';
import { findZoomScale, getZoomedViewport } from '@/core/controllers/modular/scene/pageZoom';
import type { Point, Size } from '@/core/surface/geometry';
import { fitViewport, getVisibleRect } from '@/core/surface/viewport';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { PageOverview } from './PageOverview';
import { TempoPrompt } from './TempoPrompt';
import { ValuePrompt } from './ValuePrompt';
import { ZOOM_BAR_HEIGHT, ZOOM_BAR_PADDING, ZOOM_BAR_WIDTH, ZoomBar } from './ZoomBar';

const MAX_OVERVIEW_SIZE = { width: 170, height: 170 };

interface PageSurfaceProps {
  model: ModularModel;
  page: ControllerPage;
  themeId: ThemeId;
}

function getSurfaceSize({ width, height }: Size, isBarBeside: boolean): Size {
  return isBarBeside
    ? { width: width - ZOOM_BAR_WIDTH, height }
    : { width, height: height - ZOOM_BAR_HEIGHT };
}

function getOverviewSize(scene: Size, isBarBeside: boolean): Size {
  const bounds = isBarBeside
    ? { ...MAX_OVERVIEW_SIZE, width: ZOOM_BAR_WIDTH - 2 * ZOOM_BAR_PADDING }
    : { ...MAX_OVERVIEW_SIZE, height: ZOOM_BAR_HEIGHT - 2 * ZOOM_BAR_PADDING };
  const { scale } = fitViewport(scene, bounds);
  return { width: scene.width * scale, height: scene.height * scale };
}

/** One playable page, scaled to fit. Where that makes its controls too small, it offers zoom. */
export function PageSurface({ model, page, themeId }: PageSurfaceProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const { controller } = useSurfacePane();
  const connections = useAppStore('runtime', ({ runtimes }) => runtimes.get(controller.id));
  const { sizeClass } = useLayoutSize();
  const { size: area, handleLayout, viewRef } = useMeasuredSize();
  // Undefined while the whole page is shown.
  const [focus, setFocus] = useState<Point>();
  const [promptedState, setPromptedState] = useState<ModuleState>();
  const buildScene = useMemo(
    () => createPageSceneBuilder(model, { middleC, connections, onTypeValue: setPromptedState }),
    [model, middleC, connections]
  );
  const scene = useMemo(() => buildScene(page), [buildScene, page]);

  const zoomScale = useMemo(() => area && findZoomScale(page, area), [page, area]);
  const isBarBeside = area !== undefined && area.width > area.height;
  const surfaceSize = area && getSurfaceSize(area, isBarBeside);
  const viewport =
    surfaceSize && zoomScale && focus
      ? getZoomedViewport(scene, surfaceSize, zoomScale, focus)
      : undefined;

  return (
    <View
      style={[
        styles.margin,
        sizeClass === 'regular' && styles.wideMargin,
        { backgroundColor: BACKGROUND_COLORS[themeId] },
      ]}
    >
      <View ref={viewRef} onLayout={handleLayout} style={[styles.area, isBarBeside && styles.row]}>
        <SurfaceView drawVisual={drawControlVisual} {...{ scene, themeId, viewport }} />
        {zoomScale !== undefined && (
          <ZoomBar
            isBeside={isBarBeside}
            suggestsRotation={isBarBeside ? page.height > page.width : page.width > page.height}
            onToggle={() => setFocus(focus ? undefined : { x: 0, y: 0 })}
            overview={
              viewport &&
              surfaceSize && (
                <PageOverview
                  scene={scene}
                  themeId={themeId}
                  size={getOverviewSize(scene, isBarBeside)}
                  visibleRect={getVisibleRect(viewport, surfaceSize)}
                  onFocus={setFocus}
                />
              )
            }
          />
        )}
      </View>
      {promptedState?.module.kind === 'tempo' && (
        <TempoPrompt midiClock={model.midiClock} onClose={() => setPromptedState(undefined)} />
      )}
      {promptedState && promptedState.module.kind !== 'tempo' && (
        <ValuePrompt
          model={model}
          state={promptedState}
          onClose={() => setPromptedState(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { flex: 1, paddingHorizontal: 4, paddingBottom: 4 },
  wideMargin: { paddingHorizontal: 9, paddingBottom: 9 },
  area: { flex: 1 },
  row: { flexDirection: 'row' },
});

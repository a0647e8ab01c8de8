import { type ReactElement, useMemo } from 'react';

import { PictureCanvas, type SharedPicture, useSharedPicture } from './PictureCanvas';
import type { SurfaceLayers } from './surfaceRenderer';

export interface SharedLayers extends SurfaceLayers {
  basePicture: SharedPicture['picture'];
  patchPicture: SharedPicture['picture'];
}

/** The result is stable. */
export function useSharedLayers(): SharedLayers {
  const { picture: basePicture, publishPicture: publishBase } = useSharedPicture();
  const { picture: patchPicture, publishPicture: publishPatches } = useSharedPicture();
  return useMemo(
    () => ({ basePicture, patchPicture, publishBase, publishPatches }),
    [basePicture, patchPicture, publishBase, publishPatches]
  );
}

interface LayeredCanvasProps {
  layers: SharedLayers;
  hasPatchLayer?: boolean;
}

/**
 * A Skia view clears and replays its whole picture on the UI thread, which also delivers touches.
 * So changes go to a second view, and the system composites it over the unchanged first one.
 *
 * Neither is `opaque`. On Android that makes a SurfaceView, which cannot be transparent as the patch
 * layer is, and which would present the base out of step with it and with the screen's fade.
 */
export function LayeredCanvas({ layers, hasPatchLayer = true }: LayeredCanvasProps): ReactElement {
  return (
    <>
      <PictureCanvas picture={layers.basePicture} />
      {hasPatchLayer && <PictureCanvas picture={layers.patchPicture} />}
    </>
  );
}

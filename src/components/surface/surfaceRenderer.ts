import type { SkPicture } from '@shopify/react-native-skia';

import type { Clock } from '../../core/common/clock';
import type { Unsubscribe } from '../../core/common/listeners';
import type { ThemeId } from '../../core/controller/documentSchema';
import type { Size } from '../../core/surface/geometry';
import type { SurfaceScene } from '../../core/surface/scene';
import type { Viewport } from '../../core/surface/viewport';
import type { ImageService } from '../../services/files/ImageService';
import { drawOnBackdrop } from './drawing/backdrop';
import { type DrawVisual, Painter } from './drawing/Painter';
import { createPanelImages } from './drawing/panelImages';
import { recordPicture } from './drawing/recordPicture';
import { createPictureCache } from './pictureCache';

export interface SurfaceContent<TVisual> {
  scene: SurfaceScene<TVisual>;
  /** A different function records every control again, so pass a stable one. */
  drawVisual: DrawVisual<TVisual>;
  themeId: ThemeId;
  viewport: Viewport;
  /** The size of the view. */
  size: Size;
}

export interface SurfaceRenderer<TVisual> {
  /** Publishes a picture at once, and another on each frame in which a control changed. */
  setContent: (content: SurfaceContent<TVisual>) => void;
  /** While hidden, changes are remembered but not drawn. */
  setVisible: (isVisible: boolean) => void;
  /** Frees every picture and image. `setContent` starts the renderer again. */
  release: () => void;
}

/** `publish` takes ownership of the picture. */
export function createSurfaceRenderer<TVisual>(
  services: { clock: Pick<Clock, 'getTimeMs'>; images: Pick<ImageService, 'readImage'> },
  publish: (picture: SkPicture) => void
): SurfaceRenderer<TVisual> {
  const pictures = createPictureCache<TVisual>();
  const images = createPanelImages(services.images, () => {
    pictures.invalidateAll();
    requestFrame();
  });
  let content: SurfaceContent<TVisual> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  let frameRequest: number | undefined;
  let isVisible = true;
  let isStale = false;

  function requestFrame(): void {
    isStale = true;
    if (isVisible) frameRequest ??= requestAnimationFrame(renderFrame);
  }

  function cancelFrame(): void {
    if (frameRequest !== undefined) cancelAnimationFrame(frameRequest);
    frameRequest = undefined;
  }

  function invalidateControl(key: string): void {
    if (pictures.invalidate(key)) requestFrame();
  }

  function renderFrame(): void {
    cancelFrame();
    isStale = false;
    if (!content) return;
    const { scene, drawVisual, themeId, viewport, size } = content;
    let animatingKeys: readonly string[] = [];
    const picture = recordPicture((canvas) => {
      const painter = new Painter(canvas, { themeId, images });
      drawOnBackdrop(painter, { scene, view: size, viewport }, () => {
        animatingKeys = pictures.draw(painter, drawVisual, services.clock.getTimeMs());
      });
    });
    publish(picture);
    animatingKeys.forEach(invalidateControl);
  }

  return {
    setContent(nextContent) {
      const { scene, themeId, drawVisual } = nextContent;
      if (themeId !== content?.themeId || drawVisual !== content.drawVisual) {
        pictures.invalidateAll();
      }
      if (scene !== content?.scene) {
        unsubscribe?.();
        pictures.setControls(scene.controls);
        unsubscribe = scene.subscribe(invalidateControl);
      }
      content = nextContent;
      renderFrame();
    },
    setVisible(nextIsVisible) {
      isVisible = nextIsVisible;
      if (isStale) requestFrame();
    },
    release() {
      cancelFrame();
      unsubscribe?.();
      unsubscribe = undefined;
      content = undefined;
      pictures.setControls([]);
      images.dispose();
    },
  };
}

import type { SkPicture } from '@shopify/react-native-skia';

import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import type { ThemeId } from '@/core/document/documentSchema';
import { insetRect, type Size } from '@/core/surface/geometry';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { Viewport } from '@/core/surface/viewport';
import type { ImageService } from '@/services/files/ImageService';
import { drawOnBackdrop } from './drawing/backdrop';
import { type DrawVisual, Painter } from './drawing/Painter';
import { createPanelImages } from './drawing/panelImages';
import { recordPicture } from './drawing/recordPicture';
import { createPictureCache } from './pictureCache';
import { getTouchActivity } from './touchActivity';

/** How far a control's glow may reach beyond its frame. */
const GLOW_MARGIN = 32;
/**
 * A touch that arrives during recording waits for it. So while the user plays, feedback gets this
 * much of each frame, and a larger burst is spread over the following frames.
 */
const PLAYING_BUDGET_MS = 2.5;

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
  const { clock } = services;
  const touchActivity = getTouchActivity(clock);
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
    if (pictures.invalidate(key, touchActivity.isHandlingTouch())) requestFrame();
  }

  function renderFrame(): void {
    cancelFrame();
    isStale = false;
    if (!content) return;
    const { scene, drawVisual, themeId, viewport, size } = content;
    const context = { themeId, images };
    const timeMs = clock.getTimeMs();
    const isPlaying = touchActivity.isPlaying();
    const hasTimeLeft = (): boolean => !isPlaying || clock.getTimeMs() - timeMs < PLAYING_BUDGET_MS;
    const animatingKeys: string[] = [];

    function recordControl(control: SurfaceControl<TVisual>): SkPicture {
      const { frame } = control;
      const picture = recordPicture(
        (canvas) => {
          const painter = new Painter(canvas, context);
          painter.drawAt(frame, () => drawVisual(painter, control.getVisual(timeMs), frame));
        },
        insetRect(frame, -GLOW_MARGIN)
      );
      if (control.isAnimating?.(timeMs)) animatingKeys.push(control.key);
      return picture;
    }

    const picture = recordPicture((canvas) => {
      const painter = new Painter(canvas, context);
      drawOnBackdrop(painter, { scene, view: size, viewport }, () =>
        pictures.draw(painter, { recordControl, hasTimeLeft })
      );
    });
    publish(picture);
    animatingKeys.forEach(invalidateControl);
    if (pictures.hasOutdatedPictures()) requestFrame();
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

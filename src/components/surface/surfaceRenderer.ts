import { ClipOp, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import type { ThemeId } from '@/core/document/documentSchema';
import { insetRect, type Rect, roundRectOutward, type Size } from '@/core/surface/geometry';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import { toViewRect, type Viewport } from '@/core/surface/viewport';
import type { ImageService } from '@/services/files/ImageService';
import { drawOnBackdrop } from './drawing/backdrop';
import { type DrawVisual, Painter } from './drawing/Painter';
import { createPanelImages } from './drawing/panelImages';
import { recordPicture } from './drawing/recordPicture';
import { createFrameScheduler } from './frameScheduler';
import { hasSameFlatFields } from './hasSameFlatFields';
import { createPatchPlanner } from './patchPlanner';
import { type ControlRecording, createPictureCache } from './pictureCache';
import { getTouchActivity } from './touchActivity';

/** Skia skips a control whose frame is further than this from the clip. */
const CULL_MARGIN = 40;
/** Added around a patch for antialiased edges, in points of the view. */
const PATCH_PADDING = 1;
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
  /** Draws above the controls, in view coordinates, on every frame. */
  drawForeground?: (canvas: SkCanvas) => void;
}

/** Two stacked canvases. Each function takes ownership of its picture. */
export interface SurfaceLayers {
  /** The whole surface, published rarely. */
  publishBase: (picture: SkPicture) => void;
  /** Transparent, except for the rectangles that changed since the base, and the foreground. */
  publishPatches: (picture: SkPicture) => void;
}

export interface SurfaceRenderer<TVisual> {
  /** Publishes at once, and again on each frame in which a control changed. */
  setContent: (content: SurfaceContent<TVisual>) => void;
  /** While hidden, changes are tracked but not drawn. */
  setVisible: (isVisible: boolean) => void;
  /** Frees every picture and image. `setContent` starts the renderer again. */
  release: () => void;
}

/** Equal for two contents whose controls and backdrop lie on the same pixels. */
function getPlacementKey<TVisual>({ scene, viewport, size }: SurfaceContent<TVisual>): string {
  const { scale, offsetX, offsetY } = viewport;
  return [scene.width, scene.height, size.width, size.height, scale, offsetX, offsetY].join();
}

export function createSurfaceRenderer<TVisual>(
  services: { clock: Pick<Clock, 'getTimeMs'>; images: Pick<ImageService, 'readImage'> },
  layers: SurfaceLayers
): SurfaceRenderer<TVisual> {
  const { clock } = services;
  const touchActivity = getTouchActivity(clock);
  const planner = createPatchPlanner(clock);
  const pictures = createPictureCache<TVisual>(planner);
  const scheduler = createFrameScheduler(renderFrame);
  const images = createPanelImages(services.images, () => {
    pictures.invalidateAll();
    requestFrame();
  });
  let content: SurfaceContent<TVisual> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  let isVisible = true;
  let isStale = false;
  let isPatchLayerEmpty = true;

  function requestFrame(isImmediate = false): void {
    isStale = true;
    if (!isVisible) return;
    if (isImmediate) scheduler.requestImmediateFrame();
    else scheduler.requestFrame();
  }

  function invalidateControl(key: string): void {
    const isTouched = touchActivity.isHandlingTouch();
    if (pictures.invalidate(key, isTouched)) requestFrame(isTouched);
  }

  /** With `isImmediate`, records only the touched controls, to keep the touch's task short. */
  function updateRecordings(
    { drawVisual, themeId }: SurfaceContent<TVisual>,
    isImmediate: boolean
  ): readonly ControlRecording[] {
    const context = { themeId, images };
    const timeMs = clock.getTimeMs();
    const isPlaying = touchActivity.isPlaying();
    const animatingKeys: string[] = [];
    const hasTimeLeft = (): boolean =>
      !isImmediate && (!isPlaying || clock.getTimeMs() - timeMs < PLAYING_BUDGET_MS);

    function recordVisual(visual: TVisual, frame: Rect): ControlRecording {
      let overhang = 0;
      const picture = recordPicture(
        (canvas) => {
          const painter = new Painter(canvas, context);
          painter.drawAt(frame, () => drawVisual(painter, visual, frame));
          overhang = painter.getOverhang();
        },
        insetRect(frame, -CULL_MARGIN)
      );
      return { picture, bounds: insetRect(frame, -overhang), frame, visual };
    }

    function recordControl(
      control: SurfaceControl<TVisual>,
      retired?: ControlRecording
    ): ControlRecording {
      const { frame } = control;
      const visual = control.getVisual(timeMs);
      const isReusable =
        retired &&
        hasSameFlatFields(retired.frame, frame) &&
        hasSameFlatFields(retired.visual, visual);
      const recording = isReusable ? retired : recordVisual(visual, frame);
      if (control.isAnimating?.(timeMs)) animatingKeys.push(control.key);
      return recording;
    }

    const recordings = pictures.update({ recordControl, hasTimeLeft });
    animatingKeys.forEach(invalidateControl);
    if (pictures.hasOutdatedPictures()) requestFrame();
    return recordings;
  }

  function drawRecordings(
    canvas: SkCanvas,
    { scene, size, viewport, themeId }: SurfaceContent<TVisual>,
    recordings: readonly ControlRecording[]
  ): void {
    const painter = new Painter(canvas, { themeId, images });
    drawOnBackdrop(painter, { scene, view: size, viewport }, () => {
      const sceneCanvas = painter.canvas;
      for (const { picture } of recordings) sceneCanvas.drawPicture(picture);
    });
  }

  /** Returns the count of patches. It is 0 after publishing a new base instead. */
  function drawChanges(
    canvas: SkCanvas,
    shown: SurfaceContent<TVisual>,
    isImmediate: boolean
  ): number {
    const recordings = updateRecordings(shown, isImmediate);
    const patches = planner.planPatches(recordings, PATCH_PADDING / shown.viewport.scale);
    if (!patches) {
      layers.publishBase(recordPicture((base) => drawRecordings(base, shown, recordings)));
      return 0;
    }
    for (const { rect, items } of patches) {
      canvas.save();
      // Without antialiasing, each pixel comes wholly from the patch or wholly from the base.
      // The GPU rounds an edge at half a pixel differently for each shape, which leaves a seam.
      canvas.clipRect(roundRectOutward(toViewRect(shown.viewport, rect)), ClipOp.Intersect, false);
      drawRecordings(canvas, shown, items);
      canvas.restore();
    }
    return patches.length;
  }

  function renderFrame(isImmediate: boolean): void {
    const shown = content;
    if (!shown) return;
    isStale = false;
    const wasPatchLayerEmpty = isPatchLayerEmpty;
    const picture = recordPicture((canvas) => {
      isPatchLayerEmpty = drawChanges(canvas, shown, isImmediate) === 0 && !shown.drawForeground;
      shown.drawForeground?.(canvas);
    });
    // After the base, so that clearing the patches never uncovers an outdated base.
    if (isPatchLayerEmpty && wasPatchLayerEmpty) picture.dispose();
    else layers.publishPatches(picture);
  }

  return {
    setContent(nextContent) {
      const { scene, themeId, drawVisual } = nextContent;
      const isRestyled = themeId !== content?.themeId || drawVisual !== content.drawVisual;
      if (isRestyled) pictures.invalidateAll();
      if (!content || isRestyled || getPlacementKey(nextContent) !== getPlacementKey(content)) {
        planner.markAllChanged();
      }
      if (scene !== content?.scene) {
        unsubscribe?.();
        pictures.setControls(scene.controls);
        unsubscribe = scene.subscribe(invalidateControl);
      }
      content = nextContent;
      scheduler.cancel();
      renderFrame(false);
    },
    setVisible(nextIsVisible) {
      isVisible = nextIsVisible;
      if (isStale) requestFrame();
    },
    release() {
      scheduler.cancel();
      unsubscribe?.();
      unsubscribe = undefined;
      content = undefined;
      pictures.invalidateAll();
      pictures.setControls([]);
      images.dispose();
    },
  };
}

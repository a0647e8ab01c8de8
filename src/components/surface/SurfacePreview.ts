import type { SkPicture } from '@shopify/react-native-skia';

import type { ThemeId } from '@/core/document/documentSchema';
import type { Size } from '@/core/surface/geometry';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ImageService } from '@/services/files/ImageService';
import { loadSurfaceFonts } from './drawing/fonts';
import { type DrawVisual, Painter } from './drawing/Painter';
import { createPanelImages } from './drawing/panelImages';
import { rasterizeImage, recordPicture } from './drawing/recordPicture';

/** A still picture of a surface, whatever its visual type. */
export interface SurfacePreview extends Size {
  draw: (painter: Painter) => void;
}

export interface PreviewImageOptions {
  themeId: ThemeId;
  longSidePixels: number;
  images: Pick<ImageService, 'readImage'>;
}

export function createScenePreview<TVisual>(
  scene: Size & { controls: readonly Pick<SurfaceControl<TVisual>, 'frame' | 'getVisual'>[] },
  drawVisual: DrawVisual<TVisual>
): SurfacePreview {
  return {
    width: scene.width,
    height: scene.height,
    draw(painter) {
      for (const control of scene.controls) {
        const { frame } = control;
        painter.drawAt(frame, () => drawVisual(painter, control.getVisual(0), frame));
      }
    },
  };
}

/** A base64 PNG, transparent between the controls. Drawn in memory, without a GPU context. */
export async function renderPreviewPng(
  preview: SurfacePreview,
  options: PreviewImageOptions
): Promise<string> {
  await loadSurfaceFonts();
  let hasLoadedImage = false;
  const images = createPanelImages(options.images, () => (hasLoadedImage = true));
  const context = { themeId: options.themeId, images };
  const recordPreview = (): SkPicture =>
    recordPicture((canvas) => preview.draw(new Painter(canvas, context)));

  // Only drawing tells which images the preview needs.
  let picture = recordPreview();
  await images.waitUntilLoaded();
  if (hasLoadedImage) {
    picture.dispose();
    picture = recordPreview();
  }

  const scale = options.longSidePixels / Math.max(preview.width, preview.height);
  const size = { width: preview.width * scale, height: preview.height * scale };
  const image = rasterizeImage(size, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
  });
  const base64 = image.encodeToBase64();
  for (const resource of [image, picture, images]) resource.dispose();
  return base64;
}

import type { SkImage } from '@shopify/react-native-skia';

import type { ThemeId } from '../../core/controller/documentSchema';
import type { Size } from '../../core/surface/geometry';
import type { SurfaceScene } from '../../core/surface/scene';
import type { ImageService } from '../../services/files/ImageService';
import { drawOnBackdrop, fitThemedViewport } from './drawing/backdrop';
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
  /** In pixels. */
  size: Size;
  /** In pixels. Absent: the image has no backdrop and is transparent between the controls. */
  backdropMargin?: number;
}

export function createScenePreview<TVisual>(
  scene: Pick<SurfaceScene<TVisual>, 'width' | 'height' | 'controls'>,
  drawVisual: DrawVisual<TVisual>
): SurfacePreview {
  return {
    width: scene.width,
    height: scene.height,
    draw(painter) {
      for (const { frame, getVisual } of scene.controls) {
        painter.drawAt(frame, () => drawVisual(painter, getVisual(0), frame));
      }
    },
  };
}

/** Draws in memory, without a GPU context. The caller disposes the image. */
export async function renderPreviewImage(
  preview: SurfacePreview,
  { themeId, size, backdropMargin }: PreviewImageOptions,
  imageService: Pick<ImageService, 'readImage'>
): Promise<SkImage> {
  await loadSurfaceFonts();
  let isOutdated = false;
  const images = createPanelImages(imageService, () => (isOutdated = true));
  const context = { themeId, images };
  const recordControls = (): ReturnType<typeof recordPicture> =>
    recordPicture((canvas) => preview.draw(new Painter(canvas, context)));

  let picture = recordControls();
  await images.waitUntilLoaded();
  if (isOutdated) {
    picture.dispose();
    picture = recordControls();
  }
  const image = rasterizeImage(size, (canvas) => {
    if (backdropMargin === undefined) {
      canvas.scale(size.width / preview.width, size.height / preview.height);
      canvas.drawPicture(picture);
      return;
    }
    const viewport = fitThemedViewport(preview, size, themeId, backdropMargin);
    const layout = { scene: preview, view: size, viewport };
    drawOnBackdrop(new Painter(canvas, context), layout, () => canvas.drawPicture(picture));
  });
  picture.dispose();
  images.dispose();
  return image;
}

/** Like `renderPreviewImage`, as a base64 PNG. */
export async function renderPreviewPng(
  ...args: Parameters<typeof renderPreviewImage>
): Promise<string> {
  const image = await renderPreviewImage(...args);
  const base64 = image.encodeToBase64();
  image.dispose();
  return base64;
}

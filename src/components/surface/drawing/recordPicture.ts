import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
  type SkPictureRecorder,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/core/surface/geometry';

// A recorder reports 1 MB to the garbage collector, so they are reused: one per nesting level.
const idleRecorders: SkPictureRecorder[] = [];

/** Skia skips a picture whose `bounds` are outside the view. The caller disposes the picture. */
export function recordPicture(draw: (canvas: SkCanvas) => void, bounds?: Rect): SkPicture {
  const recorder = idleRecorders.pop() ?? Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  idleRecorders.push(recorder);
  return picture;
}

/** Draws in memory, without a GPU context. `size` is in pixels. The caller disposes the image. */
export function rasterizeImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const width = Math.max(1, Math.round(size.width));
  const height = Math.max(1, Math.round(size.height));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width}x${height} pixels`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

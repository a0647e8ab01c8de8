import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type TileMode,
} from '@shopify/react-native-skia';

import { getBounds, insetRect, type Size } from '@/core/surface/geometry';
import { rasterizeImage } from './recordPicture';

/**
 * A copy of `image` at `size` pixels, blurred by `sigma` of those pixels. A blur filter in a picture
 * would run again for every patch that overlaps the image.
 */
export function createBlurredImage(
  image: SkImage,
  size: Size,
  sigma: number,
  edgeMode: TileMode
): SkImage {
  const matrix = Skia.Matrix().scale(size.width / image.width(), size.height / image.height());
  const shader = image.makeShaderOptions(
    edgeMode,
    edgeMode,
    FilterMode.Linear,
    MipmapMode.Linear,
    matrix
  );
  const filter = sigma > 0 ? Skia.ImageFilter.MakeBlur(sigma, sigma, edgeMode, null) : null;
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setImageFilter(filter);
  const blurredImage = rasterizeImage(size, (canvas) =>
    canvas.drawRect(insetRect(getBounds(size), -3 * sigma - 1), paint)
  );
  for (const resource of [paint, filter, shader]) resource?.dispose();
  return blurredImage;
}

import { AlphaType, ColorType, type SkCanvas } from '@shopify/react-native-skia';

import { formatHexColor } from '@/core/common/color';
import type { Size } from '@/core/surface/geometry';
import { rasterizeImage } from '../drawing/recordPicture';

/** Draws at one pixel per point. */
export function readPixels(size: Size, draw: (canvas: SkCanvas) => void) {
  const image = rasterizeImage(size, draw);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Buffer.from(image.readPixels(0, 0, { ...size, ...format }) as Uint8Array);
  image.dispose();
  const getOffset = (x: number, y: number) => (y * size.width + x) * 4;
  return {
    bytes,
    /** Equal for equal pictures. */
    signature: bytes.toString('base64'),
    getAlpha: (x: number, y: number) => bytes[getOffset(x, y) + 3],
    getColor(x: number, y: number) {
      const [red, green, blue] = bytes.subarray(getOffset(x, y));
      return formatHexColor([red, green, blue]);
    },
  };
}

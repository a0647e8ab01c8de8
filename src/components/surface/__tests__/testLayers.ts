import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/core/surface/geometry';
import { rasterizeImage } from '../drawing/recordPicture';
import { readPixels } from './readPixels';

/** Stands in for the two canvases of a surface. */
export function createTestLayers(viewSize: Size, pixelRatio = 1) {
  const pixelSize = { width: viewSize.width * pixelRatio, height: viewSize.height * pixelRatio };
  const pictures: { base?: SkPicture; patches?: SkPicture } = {};
  const publications: ('base' | 'patches')[] = [];
  const createPublisher = (layer: 'base' | 'patches') => (picture: SkPicture) => {
    pictures[layer]?.dispose();
    pictures[layer] = picture;
    publications.push(layer);
  };
  return {
    pictures,
    publications,
    publishBase: createPublisher('base'),
    publishPatches: createPublisher('patches'),
    /** Rasterizes each layer by itself and composites them, as the system does. */
    readPixels: () =>
      readPixels(pixelSize, (screen) => {
        for (const picture of [pictures.base, pictures.patches]) {
          if (!picture) continue;
          const image = rasterizeImage(pixelSize, (canvas) => {
            canvas.scale(pixelRatio, pixelRatio);
            canvas.drawPicture(picture);
          });
          screen.drawImage(image, 0, 0);
          image.dispose();
        }
      }),
  };
}

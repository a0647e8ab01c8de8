import { Skia, type SkImage, TileMode } from '@shopify/react-native-skia';

import type { ImageService } from '@/services/files/ImageService';
import { createBlurredImage } from './blurImage';
import { createSkiaCache } from './boundedCache';

/** A blur's strength is in points of an image shown with this long side. */
const BLUR_REFERENCE_SIDE = 600;
/** A blurred copy is downscaled until its blur is at most this many pixels. */
const MAX_BLUR_PIXELS = 2.5;

/** `missing`: the file is gone or cannot be decoded. */
export type PanelImage = SkImage | 'loading' | 'missing';

export interface PanelImages {
  /** Starts to load the image on the first call. */
  getImage: (imageUri: string, blur: number) => PanelImage;
  /** Resolves when every image that was asked for has loaded. */
  waitUntilLoaded: () => Promise<unknown>;
  dispose: () => void;
}

const getCachedBlur = createSkiaCache<SkImage>(12);

function blurPanelImage(image: SkImage, blur: number): SkImage {
  const sigma = Math.min(blur, MAX_BLUR_PIXELS);
  const scale = (BLUR_REFERENCE_SIDE * sigma) / blur / Math.max(image.width(), image.height());
  const size = { width: image.width() * scale, height: image.height() * scale };
  return createBlurredImage(image, size, sigma, TileMode.Clamp);
}

function decodeImage(base64: string): SkImage | null {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** The background images of one canvas. `onLoad` is called when an image stops being `loading`. */
export function createPanelImages(
  service: Pick<ImageService, 'readImage'>,
  onLoad?: () => void
): PanelImages {
  const images = new Map<string, PanelImage>();
  const loads: Promise<void>[] = [];

  async function loadImage(imageUri: string): Promise<void> {
    let image: SkImage | null = null;
    try {
      const base64 = await service.readImage(imageUri);
      if (images.get(imageUri) !== 'loading') return;
      image = base64 === undefined ? null : decodeImage(base64);
    } catch {
      // The panel shows an unreadable file as a missing image.
    }
    images.set(imageUri, image ?? 'missing');
    onLoad?.();
  }

  return {
    getImage(imageUri, blur) {
      if (!images.has(imageUri)) {
        images.set(imageUri, 'loading');
        loads.push(loadImage(imageUri));
      }
      const image = images.get(imageUri) ?? 'missing';
      if (typeof image === 'string' || blur === 0) return image;
      return getCachedBlur(`${imageUri} ${blur}`, () => blurPanelImage(image, blur));
    },
    waitUntilLoaded: () => Promise.all(loads),
    dispose() {
      for (const image of images.values()) if (typeof image !== 'string') image.dispose();
      images.clear();
    },
  };
}

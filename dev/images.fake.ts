import type { CreateId } from '@/core/document/createDocument';
import type { ImageService } from '@/services/files/ImageService';
import type { Thumbnail, ThumbnailCache } from './thumbnailCache';

export interface FakeImages extends ImageService {
  /** Base64 by `imageUri`. */
  storedImages: Map<string, string>;
  /** What the next `pickImage` yields. Without it, the picker is cancelled. */
  setNextPickedImage: (image: { base64: string } | 'undecodable') => void;
}

export function createFakeImages(
  createId: CreateId,
  thumbnails: ThumbnailCache = new Map<string, Thumbnail>()
): FakeImages {
  const storedImages = new Map<string, string>();
  let nextImage: { base64: string } | 'undecodable' | undefined;
  return {
    storedImages,
    setNextPickedImage(image) {
      nextImage = image;
    },
    pickImage() {
      const image = nextImage;
      nextImage = undefined;
      if (image === undefined) return Promise.resolve(undefined);
      if (image === 'undecodable') return Promise.reject(new Error('image data is not decodable'));
      const imageUri = `images/${createId()}.jpg`;
      storedImages.set(imageUri, image.base64);
      return Promise.resolve(imageUri);
    },
    hasImage: (imageUri) => Promise.resolve(storedImages.has(imageUri)),
    readImage: (imageUri) => Promise.resolve(storedImages.get(imageUri)),
    writeImage: (imageUri, base64) => Promise.resolve(void storedImages.set(imageUri, base64)),
    deleteOtherImages(referencedUris) {
      for (const uri of storedImages.keys()) if (!referencedUris.has(uri)) storedImages.delete(uri);
      return Promise.resolve();
    },
    async findThumbnail(controllerId, version) {
      const thumbnail = await thumbnails.get(controllerId);
      return thumbnail?.version === version ? thumbnail.uri : undefined;
    },
    async writeThumbnail(controllerId, version, pngBase64) {
      const uri = `data:image/png;base64,${pngBase64}`;
      await thumbnails.set(controllerId, { version, uri });
      return uri;
    },
  };
}

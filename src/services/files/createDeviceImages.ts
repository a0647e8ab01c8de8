import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CreateId } from '@/core/document/createDocument';
import { MAX_IMAGE_SIDE_PIXELS } from '@/core/common/limits';
import type { ImageService } from './ImageService';

const IMAGE_DIRECTORY = 'images';
const JPEG_QUALITY = 0.85;

/** Writes a temporary file and renames it to `target`, so an interruption leaves no partial image. */
async function writeBase64(target: File, base64: string): Promise<void> {
  const partial = new File(target.parentDirectory, `${target.name}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  partial.write(base64, { encoding: 'base64' });
  await partial.move(target, { overwrite: true });
}

function getThumbnailFile(controllerId: string, version: string): File {
  return new File(Paths.cache, 'thumbnails', controllerId, `${version.replace(/\W/g, '')}.png`);
}

export function createDeviceImages(createId: CreateId): ImageService {
  return {
    async pickImage() {
      const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
      if (!asset) return undefined;
      const context = ImageManipulator.manipulate(asset.uri);
      if (Math.max(asset.width, asset.height) > MAX_IMAGE_SIDE_PIXELS) {
        const longSide = asset.width >= asset.height ? 'width' : 'height';
        context.resize({ [longSide]: MAX_IMAGE_SIDE_PIXELS });
      }
      const image = await context.renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      // The garbage collector does not count the memory of these native bitmaps.
      image.release();
      context.release();
      const imageUri = `${IMAGE_DIRECTORY}/${createId()}.jpg`;
      new Directory(Paths.document, IMAGE_DIRECTORY).create({ idempotent: true });
      await new File(uri).move(new File(Paths.document, imageUri));
      return imageUri;
    },

    hasImage: (imageUri) => Promise.resolve(new File(Paths.document, imageUri).exists),

    async readImage(imageUri) {
      const file = new File(Paths.document, imageUri);
      return file.exists ? await file.base64() : undefined;
    },

    writeImage: (imageUri, base64) => writeBase64(new File(Paths.document, imageUri), base64),

    deleteOtherImages(referencedUris) {
      const directory = new Directory(Paths.document, IMAGE_DIRECTORY);
      for (const entry of directory.exists ? directory.list() : []) {
        if (!referencedUris.has(`${IMAGE_DIRECTORY}/${entry.name}`)) entry.delete();
      }
      return Promise.resolve();
    },

    findThumbnail(controllerId, version) {
      const file = getThumbnailFile(controllerId, version);
      return Promise.resolve(file.exists ? file.uri : undefined);
    },

    async writeThumbnail(controllerId, version, pngBase64) {
      const file = getThumbnailFile(controllerId, version);
      if (file.parentDirectory.exists) file.parentDirectory.delete();
      await writeBase64(file, pngBase64);
      return file.uri;
    },
  };
}

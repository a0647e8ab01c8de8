import { z } from 'zod';

import { controllerDocumentSchema } from '../documentSchema';
import { MAX_IMPORT_BYTES } from '../limits';
import { FORMAT_VERSION } from '../migrations/migrate';
import { imageUriSchema } from '../moduleSchema';
import { FileProblemError, formatMegabytes } from './FileProblemError';

export const FILE_FORMAT_NAME = 'faderloom';

/** The base64 of the first bytes of a JPEG and of a PNG file. */
const IMAGE_SIGNATURES = ['/9j/', 'iVBORw0KGgo'];

function isImageBase64(text: string): boolean {
  if (!IMAGE_SIGNATURES.some((signature) => text.startsWith(signature))) return false;
  try {
    // atob alone would also accept white space and missing padding.
    return btoa(atob(text)) === text;
  } catch {
    return false;
  }
}

const imageDataSchema = z
  .string()
  .refine(isImageBase64, { error: 'An image must be a JPEG or PNG file in base64.' });

/** A shared controller, or a backup of many. docs/file-format.md describes it. */
export const controllerFileSchema = z.object({
  controllers: z.array(controllerDocumentSchema).min(1, { error: 'The list is empty.' }),
  /** Base64 by `imageUri`. */
  images: z.record(imageUriSchema, imageDataSchema),
});

export type ControllerFile = z.infer<typeof controllerFileSchema>;

/** Throws FileProblemError when the result would be too large to import again. */
export function serializeControllerFile({ controllers, images }: ControllerFile): string {
  const header = { format: FILE_FORMAT_NAME, schemaVersion: FORMAT_VERSION };
  const text = JSON.stringify({ ...header, controllers, images });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new FileProblemError(
      `The file would be ${formatMegabytes(byteCount)}, and only files up to ` +
        `${formatMegabytes(MAX_IMPORT_BYTES)} can be imported again. ` +
        (controllers.length > 1
          ? 'Share the controllers with large background images one at a time.'
          : 'Remove some background images and try again.')
    );
  }
  return text;
}

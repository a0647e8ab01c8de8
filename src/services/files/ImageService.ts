/** Background images, by their `imageUri` (see `imageUriSchema`), and cached thumbnails. */
export interface ImageService {
  /**
   * Lets the user pick an image, downscales it and stores it. Resolves to its `imageUri`, or to
   * undefined on cancel. Rejects when the image cannot be decoded or stored.
   */
  pickImage: () => Promise<string | undefined>;
  hasImage: (imageUri: string) => Promise<boolean>;
  /** Resolves to base64, or to undefined when the file is missing. */
  readImage: (imageUri: string) => Promise<string | undefined>;
  writeImage: (imageUri: string, base64: string) => Promise<void>;
  /** Deletes every stored image that is not in `referencedUris`. */
  deleteOtherImages: (referencedUris: ReadonlySet<string>) => Promise<void>;
  /** Resolves to a URI for `<Image>`, or to undefined when `version` is not the cached one. */
  findThumbnail: (controllerId: string, version: string) => Promise<string | undefined>;
  /** Replaces the controller's cached thumbnail with a PNG and resolves to its URI. */
  writeThumbnail: (controllerId: string, version: string, pngBase64: string) => Promise<string>;
}

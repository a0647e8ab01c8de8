export interface Thumbnail {
  version: string;
  uri: string;
}

/** By controller id. A Map is one. */
export interface ThumbnailCache {
  get: (controllerId: string) => Thumbnail | undefined | Promise<Thumbnail | undefined>;
  set: (controllerId: string, thumbnail: Thumbnail) => unknown;
}

/**
 * Keeps thumbnails across reloads, as a phone's cache directory does, without using the small quota
 * of localStorage. Undefined without the Cache API: on a phone, or on an insecure origin.
 */
export async function openThumbnailCache(): Promise<ThumbnailCache | undefined> {
  if (typeof caches === 'undefined') return undefined;
  const cache = await caches.open('thumbnails');
  return {
    async get(controllerId) {
      const response = await cache.match(`/thumbnails/${controllerId}`);
      return (await response?.json()) as Thumbnail | undefined;
    },
    set: (controllerId, thumbnail) =>
      cache.put(`/thumbnails/${controllerId}`, Response.json(thumbnail)),
  };
}

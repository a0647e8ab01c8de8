import { createStores, type TestApp } from '../testStores';
import version1Snapshot from './fixtures/version-1.storage.json';

interface StorageSnapshot {
  values: Record<string, string>;
  images: Record<string, string>;
}

/** Stores that are not started yet, on the storage and images of `snapshot`. */
export async function createReleasedApp(
  snapshot: StorageSnapshot = version1Snapshot
): Promise<TestApp> {
  const app = createStores('essential');
  const { storage, images, billing } = app.services;
  // The store is unreachable, so the plan can come only from storage.
  billing.failure = 'unreachable';
  for (const [key, value] of Object.entries(snapshot.values)) await storage.writeValue(key, value);
  for (const [uri, base64] of Object.entries(snapshot.images)) await images.writeImage(uri, base64);
  return app;
}

export async function startReleasedApp(snapshot?: StorageSnapshot): Promise<TestApp> {
  const app = await createReleasedApp(snapshot);
  await app.stores.startup.getState().start();
  return app;
}

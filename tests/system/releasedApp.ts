import { createStores, type TestApp } from '../testStores';
import snapshot from './fixtures/version-1.storage.json';

/** Stores that are not started yet, on the storage and images of format version 1. */
export async function createReleasedApp(): Promise<TestApp> {
  const app = createStores('essential');
  const { storage, images, billing } = app.services;
  // The store is unreachable, so the plan can come only from storage.
  billing.failure = 'unreachable';
  for (const [key, value] of Object.entries(snapshot.values)) await storage.writeValue(key, value);
  for (const [uri, base64] of Object.entries(snapshot.images)) await images.writeImage(uri, base64);
  return app;
}

export async function startReleasedApp(): Promise<TestApp> {
  const app = await createReleasedApp();
  await app.stores.startup.getState().start();
  return app;
}

import { createDevServices, type DevOverrides } from '@dev/createDevServices';
import { createFaderPage } from '@dev/sampleDocuments';
import { createControllerDocument, type NewDocumentOptions } from '@/core/document/createDocument';
import type { Plan } from '@/core/document/plans/features';
import { getAppStores } from '@/stores/appStores';
import { createManualClock, flushPromises } from './manualClock';

export type TestApp = ReturnType<typeof createStores>;

/** Creates the stores on fakes and a manual clock, without starting or rendering them. */
export function createStores(plan: Plan = 'pro', { storage }: DevOverrides = {}) {
  const clock = createManualClock(17);
  const services = createDevServices({ plan }, { clock, storage });
  const stores = getAppStores(services);

  /** By default a modular controller with one fader on CC 7. */
  function createDocument(options: Partial<NewDocumentOptions> = {}) {
    return createControllerDocument({
      name: 'Synth',
      type: 'modular',
      themeId: 'default',
      pages: [createFaderPage(1, services.createId)],
      createId: services.createId,
      timestamp: clock.getTimestamp(),
      ...options,
    });
  }

  async function addController(options?: Partial<NewDocumentOptions>) {
    const document = createDocument(options);
    await stores.library.getState().addDocument(document);
    return document.controller.id;
  }

  function loadAllDocuments() {
    const { entries, loadDocument } = stores.library.getState();
    return Promise.all(entries.map((entry) => loadDocument(entry.controller.id)));
  }

  return { clock, services, stores, createDocument, addController, loadAllDocuments };
}

async function startApp(app: TestApp) {
  await app.stores.startup.getState().start();
  await app.stores.plan.getState().refreshEntitlements();
  return app;
}

export function startStores(plan?: Plan, overrides?: DevOverrides) {
  return startApp(createStores(plan, overrides));
}

/** Starts new stores on the storage and images of `services`, with free space on the disk. */
export async function restartApp({ services }: TestApp) {
  await flushPromises();
  services.storage.remainingWriteCount = Infinity;
  const app = createStores('pro', { storage: services.storage });
  for (const [imageUri, base64] of services.images.storedImages) {
    await app.services.images.writeImage(imageUri, base64);
  }
  return startApp(app);
}

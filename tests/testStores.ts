import { createDevServices, type DevOverrides } from '../dev/createDevServices';
import { createFaderPage } from '../dev/sampleDocuments';
import {
  createControllerDocument,
  type NewDocumentOptions,
} from '../src/core/controller/createDocument';
import type { Plan } from '../src/core/plans/features';
import { getAppStores } from '../src/stores/appStores';
import { createManualClock } from './manualClock';

/** Starts the stores on fakes and a manual clock, without rendering. */
export async function startStores(plan: Plan = 'pro', { storage }: DevOverrides = {}) {
  const clock = createManualClock(17);
  const services = createDevServices({ plan }, { clock, storage });
  const stores = getAppStores(services);
  await stores.startup.getState().start();
  await stores.plan.getState().refreshEntitlements();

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

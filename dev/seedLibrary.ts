import type { InitialState } from '@react-navigation/native';

import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { selectLiveHost } from '@/core/controllers/grid/live/hostChoice';
import { configureDestination } from '@/core/document/destinations/destinations';
import { createControllerDocument, type NewDocumentOptions } from '@/core/document/createDocument';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getAppStores } from '@/stores/appStores';
import { connectLiveRig } from './connectLiveRig';
import type { DevOptions, DevServices } from './createDevServices';
import { getFakePortId } from './midi.fake';
import { createFaderPage, getStarterLayout } from './sampleDocuments';

/** The id of the controller that `?open=` creates. */
export const OPENED_CONTROLLER_ID = 'dev-controller';

const OPENED_NAMES = { modular: 'Test Surface', daw: 'Studio Mix', grid: 'Friday Set' };

type SeedOptions = Omit<NewDocumentOptions, 'createId' | 'timestamp'>;

function createSeed(
  { createId, clock }: DevServices,
  id: string,
  options: SeedOptions,
  portName = 'none'
): ControllerDocument {
  const document = createControllerDocument({
    ...options,
    createId,
    timestamp: clock.getTimestamp(),
  });
  const portId = getFakePortId(portName);
  const ports = portName !== 'none' && {
    midiInPort: portId,
    midiInPortName: portName,
    midiOutPort: portId,
    midiOutPortName: portName,
  };
  return {
    ...document,
    controller: configureDestination({ ...document.controller, id }, ports || {}),
  };
}

function listSampleDocuments(services: DevServices): ControllerDocument[] {
  const starters = STARTER_LAYOUTS.map(
    ({ id, name, themeId, createPages, completeDocument }, index) =>
      createSeed(
        services,
        `sample-${id}`,
        { name, type: 'modular', themeId, pages: createPages(services.createId), completeDocument },
        ['Monitor', 'Loopback', 'Stage Interface'][index]
      )
  );
  const mix = { name: 'Studio Mix', type: 'daw', themeId: 'default', templateId: 'logic' } as const;
  const grid = { name: 'Friday Set', type: 'grid', themeId: 'default' } as const;
  return [
    ...starters.slice(0, 1),
    createSeed(services, 'sample-daw', mix, 'Demo DAW'),
    createSeed(services, 'sample-grid', grid, 'Demo Clip Host'),
    ...starters.slice(1),
  ];
}

function listGeneratedDocuments(services: DevServices, count: number, options: DevOptions) {
  return Array.from({ length: count }, (_, index) =>
    createSeed(
      services,
      `generated-${index + 1}`,
      {
        name: `Controller ${index + 1}`,
        type: 'modular',
        themeId: options.theme ?? 'default',
        pages: [createFaderPage(options.modules ?? 8, services.createId)],
      },
      options.port ?? 'Monitor'
    )
  );
}

function listSeedDocuments(services: DevServices, options: DevOptions): ControllerDocument[] {
  const { library = 0, open } = options;
  const documents =
    library === 'sample'
      ? listSampleDocuments(services)
      : listGeneratedDocuments(services, library, options);
  if (!open) return documents;
  const starter = options.starter === undefined ? undefined : getStarterLayout(options.starter);
  const seedOptions = {
    name: starter?.name ?? OPENED_NAMES[open],
    type: open,
    themeId: options.theme ?? starter?.themeId ?? 'default',
    templateId: options.template,
    completeDocument: starter?.completeDocument,
    pages: starter?.createPages(services.createId) ?? [
      createFaderPage(options.modules ?? 1, services.createId),
    ],
  };
  const opened = createSeed(services, OPENED_CONTROLLER_ID, seedOptions, options.port ?? 'Monitor');
  if (starter?.id === 'live-rig' && options.port !== 'none') {
    return [connectLiveRig(opened, services), ...documents];
  }
  const isLiveSession = open === 'grid' && options.host === 'live';
  const liveAddress = services.network.studioMac.host.address;
  return [isLiveSession ? selectLiveHost(opened, liveAddress) : opened, ...documents];
}

/** Adds the controllers that `options` ask for, up to the plan's limit, and returns the first screen. */
export async function seedLibrary(
  services: DevServices,
  options: DevOptions
): Promise<InitialState | undefined> {
  const documents = listSeedDocuments(services, options);
  if (documents.length === 0) return undefined;
  const { startup, library, plan } = getAppStores(services);
  await startup.getState().start();
  await plan.getState().refreshEntitlements();
  for (const document of documents) {
    await library.getState().deleteController(document.controller.id);
    await library.getState().addDocument(document);
  }
  if (!options.open) return undefined;
  const params = { controllerId: OPENED_CONTROLLER_ID };
  return { routes: [{ name: 'Tabs' }, { name: options.screen ?? 'Surface', params }] };
}

import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { revokeNetworkAccess } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createControllerFile } from '@/core/document/file/controllerFile';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { exportText, importFile, openFile } from '../controllerFiles';
import { createMapping } from '../remoteFixtures';
import { restartApp, startStores, type TestApp } from '../testStores';

// The starters hold set lists, remote mappings, actions, page rules, patch dumps and devices.

function copyAsJson(document: ControllerDocument): ControllerDocument {
  return JSON.parse(JSON.stringify(document));
}

/** Replaces each page, module and preset id with its index, and omits what a copy may change. */
function describeStructure({ controller, ...parts }: ControllerDocument): string {
  const { pages, presets } = parts;
  const targets = [...pages, ...pages.flatMap((page) => page.modules), ...presets];
  const indexes = new Map(targets.map(({ id }, index) => [id, `#${index}`]));
  const { destinations, remoteMappings } = controller;
  const text = JSON.stringify({ ...parts, destinations, remoteMappings }, (key, value) =>
    key === 'events' ? value.map((event) => ({ ...event, id: undefined })) : value
  );
  return text.replace(/[\w-]+/g, (word) => indexes.get(word) ?? word);
}

async function restoreBackup(source: TestApp, target: TestApp) {
  await importFile(target, openFile((await exportText(source)).text));
  return (await restartApp(target)).loadAllDocuments();
}

describe.each(STARTER_LAYOUTS)('$name', ({ createPages, completeDocument }) => {
  let app: TestApp;
  let original: ControllerDocument;

  beforeEach(async () => {
    app = await startStores();
    await app.addController({ pages: createPages(app.services.createId), completeDocument });
    [original] = await (await restartApp(app)).loadAllDocuments();
  });

  test('is restored whole from a backup', async () => {
    const [restored] = await restoreBackup(app, await startStores());
    const expected = { ...original, controller: revokeNetworkAccess(original.controller) };
    expect(copyAsJson(restored)).toEqual(copyAsJson(expected));
  });

  test('keeps its references in a duplicate', async () => {
    await app.stores.library.getState().duplicateController(original.controller.id);
    const [, copy] = await (await restartApp(app)).loadAllDocuments();
    expect(JSON.parse(describeStructure(copy))).toEqual(JSON.parse(describeStructure(original)));
  });

  test('keeps its references when an import gives it new ids', async () => {
    const [, copy] = await restoreBackup(app, app);
    expect(JSON.parse(describeStructure(copy))).toEqual(JSON.parse(describeStructure(original)));
  });
});

describe('in a backup that is restored beside its originals', () => {
  async function restoreLinkedControllers() {
    const app = await startStores();
    const targetId = await app.addController({ name: 'Mixer' });
    const action = { kind: 'openController', targetId } as const;
    const source = app.createDocument({ name: 'Rig' });
    source.pages[0].modules[0].events = [createActionEvent('open', action, { trigger: 'press' })];
    source.controller.remoteMappings = [createMapping({ type: 'key', code: 'PageDown' }, action)];
    await app.stores.library.getState().addDocument(source);
    const documents = await restoreBackup(app, app);
    const findDocument = (name: string) => documents.find((item) => item.controller.name === name);
    return { rig: findDocument('Rig 2'), mixerId: findDocument('Mixer 2').controller.id };
  }

  test('a module opens the restored controller', async () => {
    const { rig, mixerId } = await restoreLinkedControllers();
    expect(rig.pages[0].modules[0].events[0].action.targetId).toBe(mixerId);
  });

  test('a remote mapping opens the restored controller', async () => {
    const { rig, mixerId } = await restoreLinkedControllers();
    expect(rig.controller.remoteMappings[0].events[0].action.targetId).toBe(mixerId);
  });
});

test('two controllers of a file that share a taken id are both added', async () => {
  const app = await startStores();
  await app.addController();
  const [original] = await app.loadAllDocuments();
  await importFile(app, createControllerFile([original, original]));
  expect(await (await restartApp(app)).loadAllDocuments()).toHaveLength(3);
});

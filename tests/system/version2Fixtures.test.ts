import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { controllerDocumentSchema } from '@/core/document/documentSchema';
import { parseControllerFile } from '../controllerFiles';
import expected from './fixtures/version-2.expected.json';
import snapshot from './fixtures/version-2.storage.json';
import { recordSentMessages } from './recordSentMessages';
import { startReleasedApp } from './releasedApp';

// A format version 2 build wrote the storage, a backup of it, and what it held and sent.
// They stand for users' data, so they are never regenerated. A new format needs a migration.

const BACKUP_TEXT = readFileSync(require.resolve('./fixtures/version-2.faderloom.json'), 'utf8');
const { controllers, images } = JSON.parse(BACKUP_TEXT);

function listFieldNames(schema: z.ZodType) {
  const names = new Set<string>();
  z.toJSONSchema(schema, {
    unrepresentable: 'any',
    override: ({ jsonSchema }) => {
      for (const name of Object.keys(jsonSchema.properties ?? {})) names.add(name);
    },
  });
  return [...names];
}

// A failure means that a field was added without a new format version and its fixtures.
test('the fixture of the current format version uses every stored field', () => {
  const names = listFieldNames(controllerDocumentSchema);
  expect(names.filter((name) => !BACKUP_TEXT.includes(`"${name}":`))).toEqual([]);
});

test('a version 2 backup opens whole', () => {
  expect(parseControllerFile(BACKUP_TEXT)).toMatchObject({ controllers, images });
});

describe('the storage of format version 2', () => {
  test('opens every controller whole and in order', async () => {
    const app = await startReleasedApp(snapshot);
    expect(await app.loadAllDocuments()).toMatchObject(controllers);
  });

  test('keeps its images', async () => {
    const { services } = await startReleasedApp(snapshot);
    expect(Object.fromEntries(services.images.storedImages)).toEqual(images);
  });

  test('restores the unsaved draft', async () => {
    const app = await startReleasedApp(snapshot);
    await app.loadAllDocuments();
    const draft = app.stores.editor.getState().histories.get('mpe')?.present;
    expect(draft?.pages[0].name).toBe('Unsaved');
  });

  test('restores the settings', async () => {
    const { stores } = await startReleasedApp(snapshot);
    expect(stores.settings.getState().settings).toMatchObject(expected.settings);
  });

  test.each(Object.entries(expected.liveStates))(
    'restores the live state of %s',
    async (id, liveState) => {
      const { stores } = await startReleasedApp(snapshot);
      const { model } = await stores.runtime.getState().startRuntime(id);
      expect(model.getLiveState()).toMatchObject(liveState);
    }
  );

  test.each(Object.entries(expected.messages))('%s sends the same bytes', async (id, messages) => {
    expect(await recordSentMessages(await startReleasedApp(snapshot), id)).toEqual(messages);
  });
});

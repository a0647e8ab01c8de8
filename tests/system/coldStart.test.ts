/** A runtime that starts from a stored document, whose further destinations have no route yet. */

import { DX7_SETTINGS } from '@/content/starters/dx7';
import { setSixteenStrips } from '@/core/controllers/daw/dawSettings';
import { putDestination } from '@/core/document/destinations/destinations';
import { createMidiDevice } from '../stageRig';
import { restartApp, startStores } from '../testStores';

async function listDestinationsAfterRestart(options, edit) {
  const original = await startStores();
  const id = await original.addController(options);
  await original.stores.library.getState().updateDocument(id, edit);
  const runtime = await (await restartApp(original)).stores.runtime.getState().startRuntime(id);
  return [...runtime.getStatus().destinations.keys()];
}

test.each(['logic', 'proTools'])('16 strips for %s open after a restart', async (templateId) => {
  const edit = (document) => setSixteenStrips(document, true);
  expect(await listDestinationsAfterRestart({ type: 'daw', templateId }, edit)).toContain(
    'extender'
  );
});

test('a second device with a patch dump opens after a restart', async () => {
  const edit = (document) => ({
    ...document,
    controller: putDestination(
      document.controller,
      createMidiDevice('DX7', 'Monitor 2', DX7_SETTINGS)
    ),
  });
  expect(await listDestinationsAfterRestart({}, edit)).toContain('dx7');
});

import { flattenDestinations } from '@tests/flattenDestinations';
import { screen } from '@testing-library/react-native';
import { fromByteArray } from 'base64-js';

import { createMixerNodes, createMk2File, toBytes } from '@tests/importFixtures';
import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

async function importBytes(name: string, bytes: Uint8Array) {
  const app = await renderApp();
  // With a constant time the import never yields, so all its updates happen inside act().
  jest.spyOn(app.services.clock, 'getTimeMs').mockReturnValue(0);
  app.services.files.setNextPickedFile({ name, base64: fromByteArray(bytes) });
  await pressButtons('Import');
  return app;
}

test('a layout is previewed with its report, and added without network access', async () => {
  const { stores } = await importBytes('Mixer.tosc', createMk2File(createMixerNodes(1, 2)));
  await screen.findByText('7 of 8 controls converted');
  await pressButtons('Add to library');
  await screen.findByText('1 / 4');
  const { controller } = stores.library.getState().entries[0]!;
  expect([controller.name, flattenDestinations(controller).isOscEnabled]).toEqual([
    'Mixer',
    undefined,
  ]);
});

test('a file of another kind gets a message and leaves the library unchanged', async () => {
  const { stores } = await importBytes('notes.csv', toBytes('<svg/>'));
  await screen.findByText(/This XML file is not .* Your library is unchanged\./);
  expect(stores.library.getState().entries).toEqual([]);
});

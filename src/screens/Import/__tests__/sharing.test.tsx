import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { MAX_IMPORT_BYTES } from '@/core/document/limits';

test('acceptance 9: a controller is identical after export, delete and import', async () => {
  const { services, stores } = await renderApp({ library: 1 });
  const loadDocument = () => act(() => stores.library.getState().loadDocument('generated-1'));
  const original = await loadDocument();

  await pressButtons('Actions for Controller 1');
  await pressButtons(/^Share/);
  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  await pressButtons('Actions for Controller 1');
  await pressButtons('Delete');
  await screen.findByText('Cancel');
  await pressButtons('Delete');
  await screen.findByText('Create your first controller');

  services.files.setNextPickedFile(services.files.sharedFiles[0]);
  await pressButtons('Import');
  await pressButtons('Add to library');
  await screen.findByText('1 / 4');
  expect(await loadDocument()).toEqual(original);
});

test('a file past the size limit is refused without being read', async () => {
  const { services } = await renderApp();
  const readBytes = jest.fn();
  const file = { name: 'large.json', size: MAX_IMPORT_BYTES + 1, readBytes };
  jest.spyOn(services.files, 'pickFile').mockResolvedValue(file);
  await pressButtons('Import');
  await screen.findByText(/This file is 51 MB. The limit is 50 MB./);
  expect(readBytes).not.toHaveBeenCalled();
});

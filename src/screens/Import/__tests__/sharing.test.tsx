import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportText } from '@tests/controllerFiles';
import { createMixerNodes, createMk2File } from '@tests/importFixtures';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { MAX_IMPORT_BYTES } from '@/core/common/limits';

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

test('a file past the size limit is refused without being read whole', async () => {
  const { services } = await renderApp();
  const readBytes = jest.fn();
  const file = {
    name: 'large.json',
    size: MAX_IMPORT_BYTES + 1,
    readBytes,
    readRange: () => new Uint8Array(1),
  };
  jest.spyOn(services.files, 'pickFiles').mockResolvedValue([file]);
  await pressButtons('Import');
  await screen.findByText(/This file is 51 MB. The limit is 50 MB./);
  expect(readBytes).not.toHaveBeenCalled();
});

async function pickExportedFile(app, name, controllerId?) {
  const { text } = await act(() => exportText(app, controllerId));
  app.services.files.setNextPickedFile({ name, base64: Buffer.from(text).toString('base64') });
  return Buffer.from(text);
}

const listNames = ({ stores }) =>
  stores.library.getState().entries.map(({ controller }) => controller.name);

/** No slice is ever used up, so a file is read without yielding. */
function stopClock({ services }) {
  jest.spyOn(services.clock, 'getTimeMs').mockReturnValue(0);
}

/** Every slice is used up at once, as with a large library. */
function slowDownClock({ services }) {
  let timeMs = 0;
  jest.spyOn(services.clock, 'getTimeMs').mockImplementation(() => (timeMs += 100));
}

test('a backup past the size limit is read in ranges', async () => {
  const app = await renderApp({ library: 2 });
  const backup = await pickExportedFile(app, 'backup.json');
  const bytes = Buffer.concat([
    backup.subarray(0, -1),
    Buffer.from(`,"padding":"${'a'.repeat(MAX_IMPORT_BYTES)}"}`),
  ]);
  const readRange = (start, end) => bytes.subarray(start, end);
  const file = { name: 'backup.json', size: bytes.length, readRange, readBytes: jest.fn() };
  jest.spyOn(app.services.files, 'pickFiles').mockResolvedValue([file]);
  await pressButtons('Import');
  await screen.findByText('Restore a backup');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('after Other file, the second file is the one that is added', async () => {
  const app = await renderApp({ library: 2 });
  stopClock(app);
  await pickExportedFile(app, 'first.json', 'generated-1');
  await pressButtons('Import');
  await screen.findByText('first.json');
  await pickExportedFile(app, 'second.json', 'generated-2');
  // A small file is ready before React renders, so the review of the first is never unmounted.
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Other file' }));
    await new Promise(setImmediate);
  });
  expect(screen.getByText('second.json')).toBeOnTheScreen();
  await pressButtons('Add to library');
  await screen.findByText('3 / 4');
  expect(listNames(app).at(-1)).toBe('Controller 2 2');
});

test('a file that is imported twice gives two names', async () => {
  const app = await renderApp();
  const base64 = Buffer.from(createMk2File(createMixerNodes(1, 2))).toString('base64');
  stopClock(app);
  for (const countText of ['1 / 4', '2 / 4']) {
    app.services.files.setNextPickedFile({ name: 'Mixer.tosc', base64 });
    await pressButtons('Import', 'Add to library');
    await screen.findByText(countText);
  }
  expect(listNames(app)).toEqual(['Mixer', 'Mixer 2']);
});

test('a Library search that would hide the imported controller is cleared', async () => {
  const app = await renderApp({ library: 2 });
  await pickExportedFile(app, 'first.json', 'generated-1');
  fireEvent.changeText(await screen.findByLabelText(/^Search/), 'Drums');
  await screen.findByText('No controllers match');
  await pressButtons('Import');
  await pressButtons('Add to library');
  expect(await screen.findByText('Controller 1 2')).toBeOnTheScreen();
});

test('Cancel stops a backup, and nothing is shared', async () => {
  const app = await renderApp({ library: 4 });
  await pressElement('tab', 'Settings');
  slowDownClock(app);
  await pressButtons('Back up library');
  await pressButtons('Cancel');
  await screen.findByText('Cancelled. No file was saved.');
  expect(app.services.files.sharedFiles).toEqual([]);
});

test('Cancel stops an import that is being added', async () => {
  const app = await renderApp({ library: 1 });
  await pickExportedFile(app, 'first.json', 'generated-1');
  await pressButtons('Import');
  await screen.findByText('Add to library');
  slowDownClock(app);
  await pressButtons('Add to library');
  await pressButtons('Cancel');
  await screen.findByText('Nothing was added.');
  expect(listNames(app)).toEqual(['Controller 1']);
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { createDevServices } from '@dev/createDevServices';
import { seedLibrary } from '@dev/seedLibrary';
import { createModule } from '@/core/document/layout/createModule';
import { pressButtons, pressElement } from '../pressElement';
import { renderApp } from '../renderApp';
import { dragControl, findControl } from '../surfaceTouches';

async function expectFaderToPlay({ midi }: ReturnType<typeof createDevServices>) {
  await dragControl('Fader 1', { x: 0.5, y: 0.5 }, { x: 0.5, y: -1 });
  expect(midi.sentMessages.at(-1)).toEqual([0xb0, 7, 127]);
}

/** Starts the app on a library of two controllers, after corrupting the first key with `keyPrefix`. */
async function renderWithDamagedRecord(keyPrefix: string) {
  const original = createDevServices();
  await seedLibrary(original, { library: 2 });
  const { storage } = original;
  const key = (await storage.listKeys()).find((other) => other.startsWith(keyPrefix)) ?? keyPrefix;
  await storage.writeValue(key, '{"schemaVersion":1,"da');
  return renderApp({}, createDevServices({}, { storage }));
}

describe('a full disk', () => {
  async function saveEditOnFullDisk() {
    const app = await renderApp({ open: 'modular', screen: 'Editor' });
    await pressButtons('Add Knob');
    app.services.storage.remainingWriteCount = 0;
    await pressButtons('Save');
    await screen.findByText('Your latest changes are not saved');
    return app;
  }

  test('is reported with its cause', async () => {
    await saveEditOnFullDisk();
    expect(screen.getByText(/^Free some storage space.*disk is full/)).toBeOnTheScreen();
  });

  test('loses no edit once Retry succeeds', async () => {
    const { services, unmount } = await saveEditOnFullDisk();
    services.storage.remainingWriteCount = Infinity;
    await pressButtons('Retry');
    await waitFor(() => expect(screen.queryByText('Your latest changes are not saved')).toBeNull());
    unmount();
    await renderApp({}, createDevServices({}, { storage: services.storage }));
    await pressButtons('Test Surface');
    expect(await findControl('Knob 1')).toBeOnTheScreen();
  });

  test('does not stop a controller from playing', async () => {
    const { services } = await renderApp({ library: 1 });
    services.storage.remainingWriteCount = 0;
    await pressButtons('Controller 1');
    await expectFaderToPlay(services);
  });
});

describe('a damaged record', () => {
  test('of a page is explained, and the other controller plays', async () => {
    const { services } = await renderWithDamagedRecord('controller-part/generated-1/');
    await pressButtons('Controller 1');
    await screen.findByText('This controller is damaged');
    await pressButtons('Go to the Library');
    await pressButtons('Controller 2');
    await expectFaderToPlay(services);
  });

  test('of the last values is named, and its controller plays', async () => {
    const { services } = await renderWithDamagedRecord('live/generated-1');
    await pressButtons('Controller 1');
    await screen.findByText('Could not read the last control values');
    await expectFaderToPlay(services);
  });

  test.each([
    ['settings', 'your settings'],
    ['entitlements', 'your plan'],
    ['network', 'your network sessions'],
    ['recents', 'your recent controllers'],
    ['draft/generated-1', 'unsaved changes from the Editor'],
  ])('under "%s" is named, and the library opens', async (key, recordName) => {
    await renderWithDamagedRecord(key);
    expect(await screen.findByText(`Could not read ${recordName}`)).toBeOnTheScreen();
    expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  });

  test.each([
    ['a page', 'controller-part/generated-1/', /“Controller 1” is damaged and was left out/],
    ['a controller', 'controller/generated-1', /Unreadable controllers were left out/],
  ])('of %s is left out of a backup with a warning', async (_name, keyPrefix, warning) => {
    const { services } = await renderWithDamagedRecord(keyPrefix);
    await pressElement('tab', 'Settings');
    await pressButtons('Back up library');
    await screen.findByText(warning);
    expect(services.files.sharedFiles[0]?.text).toContain('Controller 2');
  });
});

describe('a missing image', () => {
  async function renderWithMissingImage() {
    const app = await renderApp({ plan: 'pro', library: 1 });
    const panel = createModule('panel', 'panel', { imageUri: 'images/gone.jpg', y: 32 });
    await act(() =>
      app.stores.library.getState().updateDocument('generated-1', (document) => ({
        ...document,
        pages: document.pages.map((page) => ({ ...page, modules: [panel, ...page.modules] })),
      }))
    );
    return app;
  }

  test('does not stop its controller from playing', async () => {
    const { services } = await renderWithMissingImage();
    await pressButtons('Controller 1');
    await expectFaderToPlay(services);
  });

  test('is left out of a shared file with a warning', async () => {
    const { services } = await renderWithMissingImage();
    await pressButtons('Actions for Controller 1');
    await pressButtons(/^Share/);
    await screen.findByText('A background image of “Controller 1” is missing and was left out.');
    expect(services.files.sharedFiles[0]?.text).toContain('Fader 1');
  });
});

import { act, render, screen } from '@testing-library/react-native';

import { createDevServices } from '@dev/createDevServices';
import { seedLibrary } from '@dev/seedLibrary';
import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';
import { App } from '@/App';

const UNKNOWN_MESSAGE = /That controller is not in your library/;

const findSurface = (name: string) => screen.findByRole('button', { name: `${name} menu` });

test('a link on a cold start waits for storage, then opens the controller', async () => {
  const previousLaunch = createDevServices();
  await seedLibrary(previousLaunch, { library: 2 });
  const services = createDevServices({}, { storage: previousLaunch.storage });
  services.windows.deliverLink('faderloom://controller/generated-2');
  render(<App services={services} />);
  expect(await findSurface('Controller 2')).toBeOnTheScreen();
});

test('a link replaces the controller that is shown', async () => {
  const { services } = await renderApp({ open: 'modular', library: 1 });
  await findSurface('Test Surface');
  await act(async () => services.windows.deliverLink('faderloom://controller/generated-1'));
  expect(await findSurface('Controller 1')).toBeOnTheScreen();
});

test('a link sends no MIDI and changes no controller', async () => {
  const { services, stores } = await renderApp({ library: 1 });
  const { entries } = stores.library.getState();
  await act(async () =>
    services.windows.deliverLink('faderloom://controller/generated-1?name=Changed&send=B0077F')
  );
  await findControl('Fader 1');
  expect(services.midi.sentMessages).toEqual([]);
  expect(stores.library.getState().entries).toBe(entries);
});

test.each(['deleted', '..%2F'])('the id "%s" opens the Library with a message', async (id) => {
  const { services } = await renderApp({ open: 'modular' });
  await findSurface('Test Surface');
  await act(async () => services.windows.deliverLink(`faderloom://controller/${id}`));
  expect(await screen.findByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('an unknown id shows the message over an Editor with unsaved work, which stays open', async () => {
  const { services } = await renderApp({ open: 'modular', screen: 'Editor', plan: 'pro' });
  await pressButtons('Add page');
  await act(async () => services.windows.deliverLink('faderloom://controller/deleted'));
  expect(await screen.findByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('a URL that is not a link of the app changes nothing', async () => {
  const { services } = await renderApp({ open: 'modular' });
  await act(async () => services.windows.deliverLink('faderloom://expo-development-client/'));
  expect(await findSurface('Test Surface')).toBeOnTheScreen();
});

test('a file from another app opens in Import', async () => {
  const { services } = await renderApp();
  const openFile = jest.spyOn(services.files, 'openFile');
  await act(async () => services.windows.deliverLink('content://downloads/12'));
  expect(openFile).toHaveBeenCalledWith('content://downloads/12');
});

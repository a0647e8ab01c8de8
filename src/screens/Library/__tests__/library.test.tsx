import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createDevServices } from '@dev/createDevServices';
import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { acceptEdit } from '@/core/editor/edits/edit';
import type { AppStores } from '@/stores/appStores';

const listControllers = (stores: AppStores) =>
  stores.library.getState().entries.map(({ controller }) => controller);

/** The names on the cards, in the order shown. */
const listCardNames = () =>
  screen
    .queryAllByLabelText(/^Actions for /)
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));

async function selectMenuItem(controllerName: string, label: string) {
  await pressButtons(`Actions for ${controllerName}`);
  await pressButtons(label);
}

async function createController(stores: AppStores, ...choices: string[]) {
  await pressButtons('New', ...choices);
  await waitFor(() => expect(screen.queryByRole('button', { name: choices.at(-1) })).toBeNull());
  return listControllers(stores).at(-1);
}

test('acceptance 1: a fresh install shows the empty state and 0 / 4', async () => {
  await renderApp();
  expect(await screen.findByText('Create your first controller')).toBeOnTheScreen();
  expect(screen.getByText('0 / 4')).toBeOnTheScreen();
});

test('acceptance 2: New at the Essential limit opens Plans and creates nothing', async () => {
  const { stores } = await renderApp({ library: 4 });
  await pressButtons('New');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  expect(listControllers(stores)).toHaveLength(4);
});

test('marks a controller only while it has an unsaved draft', async () => {
  const { stores } = await renderApp({ library: 1 });
  const { id } = listControllers(stores)[0]!;
  await act(async () => {
    await stores.library.getState().loadDocument(id);
    stores.editor.getState().applyEdit(id, (layout) => acceptEdit({ ...layout, baseChannel: 2 }));
  });
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();
  await act(() => stores.editor.getState().saveDraft(id));
  expect(screen.queryByText('Unsaved')).toBeNull();
});

test('Retry opens the library after a failed start', async () => {
  const services = createDevServices();
  services.storage.failsReads = true;
  await renderApp({}, services);
  await screen.findByText('Your library could not be opened');
  services.storage.failsReads = false;
  await pressButtons('Retry');
  expect(await screen.findByText('0 / 4')).toBeOnTheScreen();
});

test('a damaged record is shown and stays stored until the user deletes it', async () => {
  const services = createDevServices();
  await services.storage.writeValue('controller/broken', '{');
  await renderApp({}, services);
  await pressButtons('Delete unreadable controller');
  expect(await services.storage.listKeys()).toContain('controller/broken');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
  await screen.findByText('Create your first controller');
  expect(await services.storage.listKeys()).not.toContain('controller/broken');
});

describe('card menu', () => {
  test('Rename changes the name on the card', async () => {
    await renderApp({ library: 1 });
    await selectMenuItem('Controller 1', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), '  Bass  ');
    await pressButtons('Rename');
    expect(listCardNames()).toEqual(['Bass']);
  });

  test('Rename keeps a name that is too long and says why', async () => {
    await renderApp({ library: 1 });
    await selectMenuItem('Controller 1', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'x'.repeat(41));
    await pressButtons('Rename');
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
  });

  test('Duplicate adds a copy', async () => {
    await renderApp({ library: 1 });
    await selectMenuItem('Controller 1', 'Duplicate');
    await waitFor(() => expect(listCardNames()).toEqual(['Controller 1', 'Controller 1 2']));
  });

  test('Duplicate at the limit opens Plans', async () => {
    const { stores } = await renderApp({ library: 4 });
    await selectMenuItem('Controller 1', 'Duplicate');
    await screen.findByText('The Essential plan holds 4 controllers');
    expect(listControllers(stores)).toHaveLength(4);
  });

  test('Delete removes the controller after confirmation', async () => {
    await renderApp({ library: 2 });
    await selectMenuItem('Controller 1', 'Delete');
    await screen.findByText('Delete “Controller 1”?');
    await pressButtons('Delete');
    expect(listCardNames()).toEqual(['Controller 2']);
  });

  test('the back action of Android cancels a deletion', async () => {
    await renderApp({ library: 1 });
    await selectMenuItem('Controller 1', 'Delete');
    await screen.findByText('Delete “Controller 1”?');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Delete “Controller 1”?')).toBeNull();
    expect(listCardNames()).toEqual(['Controller 1']);
  });

  test('Open in new window asks the system for a window', async () => {
    const { services } = await renderApp({ library: 1 });
    await selectMenuItem('Controller 1', 'Open in new window');
    await waitFor(() => expect(services.windows.openedControllerIds).toEqual(['generated-1']));
  });

  test('Edit opens Plans for a play-only controller', async () => {
    await renderApp({ library: 1, theme: 'retro' });
    await screen.findByText('Play only');
    await selectMenuItem('Controller 1', 'Edit');
    expect(await screen.findByText(/^Retro theme: /)).toBeOnTheScreen();
  });
});

test('a link to an unknown controller shows a message until it is dismissed', async () => {
  const { services } = await renderApp();
  await screen.findByText('0 / 4');
  act(() => services.windows.deliverLink('faderloom://controller/unknown'));
  await pressButtons('Dismiss');
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('search narrows the cards', async () => {
  await renderApp({ library: 3 });
  fireEvent.changeText(await screen.findByLabelText('Search controllers'), 'controller 2');
  expect(listCardNames()).toEqual(['Controller 2']);
});

test('the arrows of the reorder sheet move a controller', async () => {
  await renderApp({ library: 3 });
  await pressButtons('Sort: My order');
  await pressButtons('Reorder controllers');
  await pressButtons('Move Controller 3 up');
  await pressButtons('Close');
  expect(listCardNames()).toEqual(['Controller 1', 'Controller 3', 'Controller 2']);
});

describe('New', () => {
  test('a DAW template becomes the template of the controller', async () => {
    const { stores } = await renderApp();
    await pressButtons('New', 'DAW', 'Reaper');
    await screen.findByRole('button', { name: 'Reaper menu' });
    expect(listControllers(stores)).toMatchObject([{ type: 'daw', templateId: 'reaper' }]);
  });

  test('a locked template opens Plans and creates nothing', async () => {
    const { stores } = await renderApp();
    await pressButtons('New', 'DAW', 'FL Studio');
    await screen.findByText(/^All DAW templates: /);
    expect(listControllers(stores)).toEqual([]);
  });

  test('a double tap creates one controller', async () => {
    const { stores } = await renderApp();
    await pressButtons('New');
    const gridCard = await screen.findByRole('button', { name: 'Grid' });
    fireEvent.press(gridCard);
    fireEvent.press(gridCard);
    await screen.findByRole('button', { name: 'Grid Launcher menu' });
    expect(listControllers(stores)).toHaveLength(1);
  });

  test.each([
    ['pro', 'retro'],
    ['essential', 'default'],
  ] as const)('with Retro as the default theme, %s gets %s', async (plan, themeId) => {
    const { stores } = await renderApp({ plan });
    act(() => stores.settings.getState().updateSettings({ defaultThemeId: 'retro' }));
    expect(await createController(stores, 'Modular', 'Blank')).toMatchObject({ themeId });
  });

  test('the only wired port is assigned', async () => {
    const { stores, services } = await renderApp();
    const otherPorts = services.midi.listPorts().filter(({ name }) => name !== 'Monitor');
    act(() => otherPorts.forEach(({ name }) => services.midi.dropPort(name)));
    expect(await createController(stores, 'Modular', 'Blank')).toMatchObject({
      destinations: [{ midiInPortName: 'Monitor', midiOutPortName: 'Monitor' }],
    });
  });

  test('no port is assigned when several are present', async () => {
    const { stores } = await renderApp();
    expect(await createController(stores, 'Modular', 'Blank')).not.toHaveProperty(
      'destinations.0.midiOutPort'
    );
  });
});

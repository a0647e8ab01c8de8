import { act, fireEvent, render, type RenderResult, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { createDevServices } from '@dev/createDevServices';
import { seedLibrary } from '@dev/seedLibrary';
import { createSurfaceTouches, findControlPoint } from '@tests/surfaceTouches';
import { App } from '@/App';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import { formatHex } from '@/core/protocols/midi/hex';
import { getAppStores } from '@/stores/appStores';

const FIRST_ID = 'generated-1';
const SECOND_ID = 'generated-2';

function createPad(label: string, note: number, x: number) {
  const events = [createEvent(`${label}-note`, 'note', { number: note })];
  return createModule(label, 'pad', { label, x, y: 0, events });
}

/** Two controllers on the fake port "Monitor", each with the pads Kick (note 24) and Snare (26). */
async function startApp() {
  const services = createDevServices();
  await seedLibrary(services, { library: 2 });
  const stores = getAppStores(services);
  const modules = [createPad('Kick', 0x24, 0), createPad('Snare', 0x26, 20)];
  for (const id of [FIRST_ID, SECOND_ID]) {
    await stores.library.getState().updateDocument(id, (document) => ({
      ...document,
      pages: document.pages.map((page) => ({ ...page, modules })),
    }));
  }

  /** `screen` and the touch helpers then refer to this window. */
  async function openWindow(windowId: string, controllerId?: string) {
    if (controllerId)
      services.windows.deliverLink(`faderloom://controller/${controllerId}`, windowId);
    const view = render(<App services={services} windowId={windowId} />);
    await view.findAllByRole(
      controllerId ? 'button' : 'tab',
      controllerId ? { name: / menu$/ } : {}
    );
    return view;
  }
  async function holdPadInNewWindow(windowId: string, controllerId: string, label: string) {
    const view = await openWindow(windowId, controllerId);
    await createSurfaceTouches().press(0, await findControlPoint(label));
    return view;
  }
  const listNoteOffs = () =>
    services.midi.sentMessages.filter(([status]) => status === 0x80).map(formatHex);
  return { services, stores, openWindow, holdPadInNewWindow, listNoteOffs };
}

const querySurface = (view: RenderResult, name: string) =>
  view.queryByRole('button', { name: `${name} menu` });

async function pressButton(view: Pick<RenderResult, 'findByRole'>, name: string) {
  const button = await view.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('each window navigates by itself', async () => {
  const { openWindow } = await startApp();
  const first = await openWindow('first');
  const second = await openWindow('second');
  await act(async () => fireEvent.press(second.getByRole('tab', { name: 'Guides' })));
  expect(second.getByRole('tab', { name: 'Guides' })).toBeSelected();
  expect(first.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('only the window that received a link opens it', async () => {
  const { openWindow } = await startApp();
  const first = await openWindow('first');
  const second = await openWindow('second', SECOND_ID);
  expect(querySurface(second, 'Controller 2')).not.toBeNull();
  expect(querySurface(first, 'Controller 2')).toBeNull();
});

test('two windows share one open port', async () => {
  const { services, holdPadInNewWindow } = await startApp();
  const openOutput = jest.spyOn(services.midi, 'openOutput');
  await holdPadInNewWindow('first', FIRST_ID, 'Kick');
  await holdPadInNewWindow('second', SECOND_ID, 'Snare');
  expect(openOutput).toHaveBeenCalledTimes(1);
  expect(services.midi.sentMessages.map(([, note]) => note)).toEqual([0x24, 0x26]);
});

describe.each([
  ['different controllers', SECOND_ID],
  ['one controller', FIRST_ID],
])('with two windows on %s', (_description, secondControllerId) => {
  async function holdBothPads() {
    const app = await startApp();
    const first = await app.holdPadInNewWindow('first', FIRST_ID, 'Kick');
    await app.holdPadInNewWindow('second', secondControllerId, 'Snare');
    return { ...app, first };
  }

  test('closing one releases only its own note', async () => {
    const { first, listNoteOffs } = await holdBothPads();
    first.unmount();
    expect(listNoteOffs()).toEqual(['80 24 00']);
  });

  test('backgrounding one releases only its own note', async () => {
    const { services, listNoteOffs } = await holdBothPads();
    await act(async () => services.windows.setWindowActive('first', false));
    expect(listNoteOffs()).toEqual(['80 24 00']);
  });
});

test('a window keeps its port when another window closes', async () => {
  const { services, openWindow } = await startApp();
  (await openWindow('first', FIRST_ID)).unmount();
  await openWindow('second', FIRST_ID);
  await createSurfaceTouches().press(0, await findControlPoint('Snare'));
  expect(services.midi.sentMessages).toHaveLength(1);
});

test('edits to one controller from two windows are both saved', async () => {
  const { services, stores } = await startApp();
  const initialState = {
    routes: [{ name: 'Tabs' }, { name: 'Editor', params: { controllerId: FIRST_ID } }],
  };
  // Testing Library sends events to the latest render only, so both roots are in one tree.
  const windowIds = ['first', 'second'];
  const view = render(
    <>
      {windowIds.map((windowId) => (
        <View key={windowId} testID={windowId}>
          <App services={services} windowId={windowId} initialState={initialState} />
        </View>
      ))}
    </>
  );
  const [first, second] = windowIds.map((windowId) => within(view.getByTestId(windowId)));
  await pressButton(first, 'Add Fader');
  await pressButton(second, 'Add Knob');
  await pressButton(first, 'Save');
  const [page] = (await stores.library.getState().loadDocument(FIRST_ID)).pages;
  expect(page.modules.map(({ kind }) => kind)).toEqual(['pad', 'pad', 'fader', 'knob']);
});

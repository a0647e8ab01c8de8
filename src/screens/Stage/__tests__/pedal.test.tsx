import { act, screen, waitFor } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';
import { describeMissingTarget } from '@/core/eventTypes/actions/actionDefinitions';

const findAllConnected = () => screen.findByRole('button', { name: 'Connection: 3 devices' });

async function openLiveRig() {
  const app = await renderApp({ plan: 'pro', open: 'modular', starter: 'live-rig' });
  await findControl('Next song');
  await findAllConnected();
  const pressPedal = () =>
    act(async () => app.services.midi.injectMessage([0xb0, 80, 127, 0xb0, 80, 0], 'Monitor'));
  return { ...app, pressPedal };
}

describe('a song that a lost device missed', () => {
  async function missSong() {
    const app = await openLiveRig();
    await pressButtons('Stage view');
    await act(async () => app.services.midi.dropPort('Monitor 2'));
    await screen.findByRole('button', { name: 'Connection: Module lost' });
    await app.pressPedal();
    return app;
  }

  test('names that device in the stage view', async () => {
    await missSong();
    expect(await screen.findByText(/Not sent to Module\./)).toBeOnTheScreen();
  });

  test('is sent again, and stays the current song', async () => {
    const { midi } = (await missSong()).services;
    await act(async () => midi.restorePort('Monitor 2'));
    await findAllConnected();
    await pressButtons('Send again');
    const listPrograms = () => midi.sentMessages.filter(([status]) => status === 0xc2);
    await waitFor(() => expect(listPrograms()).toEqual([[0xc2, 89]]));
    expect(screen.getByTestId('stage-now')).toHaveTextContent(/^NowFirst Light/);
  });
});

describe('a pedal that is mapped to another controller', () => {
  /** Maps the pedal to opening `targetId`, and adds a controller "Encore" with the id `encore`. */
  async function mapPedal(targetId: string) {
    const app = await openLiveRig();
    const { documents, addDocument, updateDocument } = app.stores.library.getState();
    const rig = structuredClone(documents.get(OPENED_CONTROLLER_ID)!);
    const controller = { ...rig.controller, id: 'encore', name: 'Encore', remoteMappings: [] };
    await act(() => addDocument({ ...structuredClone(rig), controller }));
    rig.controller.remoteMappings[0].events[0].action = { kind: 'openController', targetId };
    await act(() => updateDocument(OPENED_CONTROLLER_ID, () => rig));
    return app;
  }

  test('opens it', async () => {
    await (await mapPedal('encore')).pressPedal();
    expect(await screen.findByRole('button', { name: 'Encore menu' })).toBeOnTheScreen();
  });

  test('is named before that controller is deleted', async () => {
    await mapPedal('encore');
    await pressButtons('Back', 'Actions for Encore', 'Delete');
    expect(await screen.findByText(/“Live Rig” can then no longer open it\./)).toBeOnTheScreen();
  });

  test('says so when that controller was deleted', async () => {
    await (await mapPedal('deleted')).pressPedal();
    expect(await screen.findByText(describeMissingTarget('openController'))).toBeOnTheScreen();
  });
});

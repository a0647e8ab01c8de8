import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevServices, type DevOptions } from '@dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { getHelloFrame } from '@tests/helloFrames';
import { pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl, tapControl } from '@tests/surfaceTouches';
import { systemClock } from '@/core/common/clock';
import { GRID_INDICES } from '@/core/protocols/launchpad/protocol';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';

async function openGrid(options: DevOptions = {}) {
  // The test sets the time that the app reads; its timers keep running.
  const time = { nowMs: 0 };
  const clock = { ...systemClock, getTimeMs: () => time.nowMs };
  const allOptions = { open: 'grid', ...options } as const;
  const app = await renderApp(allOptions, createDevServices(allOptions, { clock }));
  await findControl('Pad row 1 column 1');
  return {
    ...app,
    time,
    listSent: () => app.services.midi.sentMessages.map(formatHex),
    getDocument: () => app.stores.library.getState().documents.get(OPENED_CONTROLLER_ID)!,
  };
}

function getLitPads() {
  const litLabels = screen
    .queryAllByRole('switch', { checked: true })
    .map((pad) => pad.props['aria-label']);
  return GRID_INDICES.map((index) =>
    GRID_INDICES.map((column) =>
      litLabels.includes(`Pad row ${8 - index} column ${column + 1}`) ? '#' : '.'
    ).join('')
  );
}

test('acceptance 8: "Hello" at speed 5 scrolls across the grid at 14 pads per second', async () => {
  const { time } = await openGrid();
  await pressElement('tab', 'Billboard');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await pressElement('button', /^Speed/);
  await pressElement('radio', /^5/);
  await pressElement('button', 'Start');
  for (const stepCount of [4, 9, 14, 19]) {
    time.nowMs = ((stepCount + 0.5) * 1000) / 14;
    await waitFor(() => expect(getLitPads()).toEqual(getHelloFrame(stepCount)), {
      timeout: 10_000,
    });
  }
});

test('Start without a message asks for one', async () => {
  await openGrid();
  await pressElement('tab', 'Billboard');
  await pressElement('button', 'Start');
  expect(await screen.findByText('Enter a message.')).toBeTruthy();
});

async function saveEncoreMessage() {
  const { getDocument } = await openGrid();
  await pressElement('tab', 'Billboard');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Encore');
  await pressElement('button', 'Save message');
  return () => getDocument().grid?.billboardMessages;
}

test('a saved message is stored with the controller', async () => {
  const getMessages = await saveEncoreMessage();
  expect(getMessages()).toMatchObject([{ text: 'Encore', speed: 4, look: 'solid', loop: false }]);
});

test('Undo restores a deleted message', async () => {
  const getMessages = await saveEncoreMessage();
  const savedMessages = getMessages();
  await pressElement('button', 'Delete Encore');
  expect(getMessages()).toEqual([]);
  await pressElement('button', 'Undo');
  expect(getMessages()).toEqual(savedMessages);
});

test('shows waiting, then connected, then lost', async () => {
  const { services } = await openGrid();
  expect(screen.getByText('Waiting for your DAW')).toBeTruthy();
  await act(async () => services.midi.injectMessage(parseHex('F0 00 20 29 02 0C 10 01 F7')));
  expect(screen.queryByText('Waiting for your DAW')).toBeNull();
  await act(async () => services.midi.dropPort());
  expect(screen.getByText('Connection lost')).toBeTruthy();
});

test('without a port, offers to choose one', async () => {
  await openGrid({ port: 'none' });
  expect(screen.getByRole('button', { name: 'Choose port' })).toBeTruthy();
});

test('notes go to the second output that Grid settings chooses', async () => {
  const { services } = await openGrid();
  const sent: string[] = [];
  await pressElement('tab', 'Note');
  await pressElement('button', 'Grid settings');
  await pressElement('button', /^Note output/);
  await pressElement('radio', 'Loopback');
  await pressElement('button', 'Close');
  services.midi.addSendListener((bytes, portName) => sent.push(`${portName} ${formatHex(bytes)}`));
  await tapControl('Pad row 1 column 1', 0.5, 0.1);
  expect(sent).toEqual(['Loopback 93 24 7F', 'Loopback 93 24 00']);
});

test('names the note output when only that port is lost', async () => {
  const { services } = await openGrid();
  await pressElement('button', 'Grid settings');
  await pressElement('button', /^Note output/);
  await pressElement('radio', 'Loopback');
  await pressElement('button', 'Close');
  await act(async () => services.midi.dropPort('Loopback'));
  expect(screen.queryByText('Connection lost')).toBeNull();
  expect(screen.getAllByText('Loopback lost')).not.toEqual([]);
});

test('rotation moves the pads on screen and keeps their numbers', async () => {
  const { listSent } = await openGrid();
  await pressElement('button', 'Grid settings');
  await pressElement('tab', '90° right');
  await pressElement('button', 'Close');
  await tapControl('Pad row 8 column 1');
  expect(listSent()).toEqual(['90 0B 7F', '90 0B 00']);
});

test('Panic silences only the note channel', async () => {
  const { listSent } = await openGrid();
  await pressElement('button', 'Panic');
  expect(listSent()).toEqual(['B3 40 00', 'B3 7B 00', 'B3 78 00']);
});

test('a controller above the plan shows a lock on Grid settings', async () => {
  const { services, stores } = await openGrid({ theme: 'retro', plan: 'pro' });
  services.billing.ownedProductIds = [];
  await act(() => stores.plan.getState().refreshEntitlements());
  const button = await screen.findByRole('button', { name: 'Grid settings' });
  expect(button.props.accessibilityHint).toBe('Needs PRO');
});

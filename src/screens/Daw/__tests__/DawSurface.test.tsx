import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DevOptions } from '@dev/createDevServices';
import { createManualClock } from '@tests/manualClock';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl, tapControl } from '@tests/surfaceTouches';
import { drawDawVisual } from '@/components/daw/drawDawVisual';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';

// The real drawing, with its calls recorded.
jest.mock('@/components/daw/drawDawVisual', () => ({
  drawDawVisual: jest.fn(jest.requireActual('@/components/daw/drawDawVisual').drawDawVisual),
}));

const listDrawnVisuals = () => jest.mocked(drawDawVisual).mock.calls.map(([, visual]) => visual);

async function openSurface(options: DevOptions = {}) {
  const { services, stores } = await renderApp({ open: 'daw', ...options });
  if (!options.screen) await findControl('Fader 1');
  return {
    midi: services.midi,
    receive: (hex: string) => act(() => services.midi.injectMessage(parseHex(hex))),
    listSent: () => services.midi.sentMessages.map(formatHex),
    getDocument: () => stores.library.getState().documents.get('dev-controller')!,
  };
}

async function chooseAction(name: string | RegExp) {
  await pressButtons('Studio Mix menu');
  await pressButtons(name);
}

test('acceptance 6: display SysEx "Vox" appears on strip 1', async () => {
  const { receive } = await openSurface();
  await receive('F0 00 00 66 14 12 00 56 6F 78 F7');
  await waitFor(() =>
    expect(screen.getByLabelText('Display 1').props['aria-valuetext']).toBe('Vox')
  );
  expect(listDrawnVisuals()).toContainEqual(
    expect.objectContaining({ rows: ['Vox    ', '       '] })
  );
});

test('acceptance 7: fader 3 is drawn at the position from the host within 50 ms', async () => {
  const { midi } = await openSurface();
  const displayClock = createManualClock(17);
  const requestFrame = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => {
      displayClock.startTimer(() => callback(displayClock.getTimeMs()), 0);
      return 0;
    });
  jest.mocked(drawDawVisual).mockClear();
  act(() => midi.injectMessage(parseHex('E2 7F 7F')));
  displayClock.advance(50);
  requestFrame.mockRestore();
  expect(listDrawnVisuals()).toContainEqual(
    expect.objectContaining({ kind: 'fader', position: 1 })
  );
  await waitFor(() => expect(screen.getByLabelText('Fader 3').props['aria-valuenow']).toBe(16383));
});

test('asks for a port when it has none', async () => {
  await openSurface({ port: 'none' });
  expect(screen.getByText('Choose a MIDI port')).toBeOnTheScreen();
});

test("shows the DAW's set-up steps until it answers", async () => {
  const { receive } = await openSurface({ template: 'cubase' });
  await pressButtons('Show steps');
  expect(await screen.findByText(/Studio Setup/)).toBeOnTheScreen();
  await receive('90 5D 7F');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText(/^Waiting for/)).not.toBeOnTheScreen();
});

test('reports a lost port and asks for a refresh when it returns', async () => {
  const { midi, listSent } = await openSurface();
  await act(async () => midi.dropPort());
  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  await act(async () => midi.restorePort());
  await waitFor(() =>
    expect(listSent()).toEqual(Array(2).fill(expect.stringMatching(/^F0 00 00 66 14 01/)))
  );
});

test('a misspelled OSC host is not reported as a lost MIDI port', async () => {
  const { stores } = await renderApp({ open: 'daw', plan: 'pro', port: 'Demo DAW' });
  await findControl('Fader 1');
  const oscFields = { oscHost: 'studio.locl', oscPort: 8000, isOscEnabled: true };
  await act(() => stores.library.getState().configurePorts('dev-controller', oscFields));
  await screen.findAllByText(/ lost$/);
  expect(screen.queryByText('Connection lost')).toBeNull();
  expect(screen.getAllByText('OSC lost')).not.toEqual([]);
  expect(screen.getByText('MIDI is not affected.')).toBeOnTheScreen();
});

test('the Cheat Sheet narrows to the buttons that match a search', async () => {
  await openSurface({ template: 'logic' });
  await chooseAction('Cheat Sheet');
  fireEvent.changeText(await screen.findByLabelText('Search buttons'), 'metronome');
  expect(screen.getByText('Turn the metronome on or off.')).toBeOnTheScreen();
  expect(screen.queryByText('Save the project.')).not.toBeOnTheScreen();
});

describe('custom buttons', () => {
  async function openAssignment(label: string) {
    const surface = await openSurface({ plan: 'pro' });
    await chooseAction('Customize');
    await screen.findByText(/^Tap any button/);
    await tapControl(label);
    await screen.findByText(`Customize ${label}`);
    return surface;
  }

  test('can be saved and reset to the template', async () => {
    const { getDocument } = await openAssignment('Mute 1');
    fireEvent.changeText(screen.getByLabelText('Label'), 'Talkback');
    await pressButtons('Save button');
    await tapControl('Talkback');
    await pressButtons('Reset to template');
    expect(await findControl('Mute 1')).toBeOnTheScreen();
    expect(getDocument().daw!.customButtons).toEqual({});
  });

  test('warn about an event that the DAW would misread', async () => {
    await openAssignment('Play');
    fireEvent.changeText(screen.getByLabelText('Channel'), '1');
    expect(await screen.findByText(/will read this as the Play button/)).toBeOnTheScreen();
  });

  test('warn about an OSC event while the controller has no OSC host', async () => {
    await openAssignment('Play');
    await pressButtons(/^Type: /);
    await pressElement('radio', 'OSC');
    expect(await screen.findByText(/not sent until you turn on OSC/)).toBeOnTheScreen();
  });

  test('are not saved with a channel out of range', async () => {
    const { getDocument } = await openAssignment('Play');
    fireEvent.changeText(screen.getByLabelText('Channel'), '17');
    await screen.findByText('Choose a channel from 1 to 16.');
    await pressButtons('Save button');
    await waitFor(() =>
      expect(screen.getAllByText('Choose a channel from 1 to 16.').length).toBe(2)
    );
    expect(getDocument().daw!.customButtons).toEqual({});
  });
});

test('Find track needs the DAW expansion', async () => {
  await openSurface();
  await chooseAction(/^Find track/);
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeTruthy();
});

test('a double tap on Scan tracks does not cancel the scan', async () => {
  await openSurface({ plan: 'daw', port: 'Demo DAW' });
  await chooseAction(/^Find track/);
  const touch = { nativeEvent: { pageX: 200, pageY: 500 } };
  fireEvent.press(await screen.findByRole('button', { name: 'Scan tracks' }), touch);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }), touch);
  expect(await screen.findByText('40 tracks', {}, { timeout: 20_000 })).toBeTruthy();
});

test('a refund closes Find track', async () => {
  const { services, stores } = await renderApp({ open: 'daw', plan: 'daw' });
  await findControl('Fader 1');
  await chooseAction(/^Find track/);
  await screen.findByRole('button', { name: 'Scan tracks' });
  await act(async () => {
    services.billing.ownedProductIds = [];
    await stores.plan.getState().refreshEntitlements();
  });
  expect(screen.queryByRole('button', { name: 'Scan tracks' })).not.toBeOnTheScreen();
});

describe('Template Settings', () => {
  test('changes the template, and with it the device id', async () => {
    const { getDocument, listSent } = await openSurface({ screen: 'TemplateSettings' });
    await pressButtons(/^Template: /);
    fireEvent.press(await screen.findByRole('radio', { name: /Logic Pro/ }));
    await screen.findByRole('button', { name: 'Device ID: Logic Control' });
    expect(getDocument().controller.templateId).toBe('logic');
    expect(listSent().at(-1)).toMatch(/^F0 00 00 66 10 01/);
  });

  test('keeps the template when the chosen one needs the DAW expansion', async () => {
    const { getDocument } = await openSurface({ screen: 'TemplateSettings' });
    await pressButtons(/^Template: /);
    fireEvent.press(await screen.findByRole('radio', { name: /Bitwig/ }));
    await screen.findByRole('button', { name: 'Restore purchases' });
    expect(getDocument().controller.templateId).toBe('generic');
  });

  test('asks for a second port after 16 strips is turned on with the DAW expansion', async () => {
    await openSurface({ screen: 'TemplateSettings', plan: 'daw' });
    fireEvent.press(await screen.findByRole('switch', { name: /^16 strips/ }));
    expect(await screen.findByRole('button', { name: 'Second output: None' })).toBeTruthy();
  });

  test('says that the second port must differ from the first', async () => {
    await openSurface({ screen: 'TemplateSettings', plan: 'daw' });
    fireEvent.press(await screen.findByRole('switch', { name: /^16 strips/ }));
    await pressButtons('Second output: None');
    fireEvent.press(await screen.findByRole('radio', { name: 'Monitor' }));
    expect(await screen.findAllByText(/^The other eight strips use this port/)).toHaveLength(2);
  });

  test('keeps eight strips without the DAW expansion', async () => {
    const { getDocument } = await openSurface({ screen: 'TemplateSettings' });
    fireEvent.press(await screen.findByRole('switch', { name: /^16 strips/ }));
    await screen.findByRole('button', { name: 'Restore purchases' });
    expect(getDocument().controller.destinations.map(({ id }) => id)).not.toContain('extender');
  });

  test('makes the surface an extender', async () => {
    const { listSent } = await openSurface({ screen: 'TemplateSettings' });
    fireEvent.press(await screen.findByRole('switch', { name: /Extender/ }));
    await waitFor(() => expect(listSent().at(-1)).toMatch(/^F0 00 00 66 15 01/));
  });
});

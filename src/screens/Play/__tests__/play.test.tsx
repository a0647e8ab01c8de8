import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DevOptions } from '@dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { createFixtureModule, createFixturePage, createLargeBank } from '@tests/modularFixtures';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import {
  createSurfaceTouches,
  dragControl,
  findControl,
  findControlPoint,
  tapControl,
} from '@tests/surfaceTouches';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { formatHex } from '@/core/protocols/midi/hex';

async function openController(options: DevOptions = {}) {
  const app = await renderApp({ open: 'modular', ...options });
  const { library } = app.stores;
  return {
    ...app,
    getSentMessages: () => app.services.midi.sentMessages.map(formatHex),
    getDocument: () => library.getState().documents.get(OPENED_CONTROLLER_ID)!,
    changeDocument: (changes: Partial<ControllerDocument>) =>
      act(() =>
        library
          .getState()
          .updateDocument(OPENED_CONTROLLER_ID, (document) => ({ ...document, ...changes }))
      ),
  };
}

const dragFaderTo = (y: number) => dragControl('Fader 1', { x: 0.5, y: 0.5 }, { x: 0.5, y });
const chooseMenuAction = (label: string) => pressButtons(/ menu$/, label);

describe('Play', () => {
  test('acceptance 3: a fader on CC 7, channel 1, moved to the top sends B0 07 7F', async () => {
    const app = await openController();
    await dragFaderTo(-1);
    expect(app.getSentMessages()).toEqual(['B0 07 7F']);
  });

  test('ends a held note when the app goes to the background', async () => {
    const app = await openController({ starter: 'drum-kit' });
    await createSurfaceTouches().press(0, await findControlPoint('Kick', 0.5, 0.05));
    await act(async () => app.services.windows.setAppActive(false));
    expect(app.getSentMessages()).toEqual(['99 24 7F', '89 24 00']);
  });

  test('sends all values from the menu', async () => {
    const app = await openController({ modules: 2 });
    await chooseMenuAction('Send all values');
    await waitFor(() => expect(app.getSentMessages()).toEqual(['B0 07 00', 'B0 08 00']));
  });

  test('sends a value that is typed into a display', async () => {
    const app = await openController({ plan: 'pro', starter: 'mono-lead' });
    await tapControl('Frequency');
    fireEvent.changeText(await screen.findByLabelText('Value'), '20000');
    await pressButtons('Send');
    expect(app.getSentMessages()).toEqual(['B0 4A 7F']);
  });

  test('accepts a typed value with the unit prefix that the display shows', async () => {
    const app = await openController({ plan: 'pro', starter: 'mono-lead' });
    await tapControl('Frequency');
    fireEvent.changeText(await screen.findByLabelText('Value'), '1.39 kHz');
    await pressButtons('Send');
    expect(app.getSentMessages()).toEqual(['B0 4A 4E']);
  });

  test('selects a keyswitch from the search', async () => {
    const app = await openController();
    await app.changeDocument({ pages: [createFixturePage('Main', [createLargeBank(512)])] });
    await chooseMenuAction('Find a keyswitch');
    fireEvent.changeText(await screen.findByLabelText('Search by name or note'), 'basses 512');
    await pressButtons('Basses tremolo 512');
    expect(app.getSentMessages()).toEqual(['93 7F 64', '83 7F 00']);
  });

  test('says what to do when no port is chosen', async () => {
    await openController({ port: 'none' });
    expect(await screen.findByRole('button', { name: 'Choose a port' })).toBeTruthy();
  });

  test('names a port that is missing when the controller opens', async () => {
    await openController({ port: 'Borrowed Synth' });
    expect(await screen.findByText('Borrowed Synth is not connected.')).toBeOnTheScreen();
  });

  test('shows no banner when the port is lost during play', async () => {
    const app = await openController();
    await findControl('Fader 1');
    await act(async () => app.services.midi.dropPort('Monitor'));
    expect(await screen.findByRole('button', { name: /Port lost/ })).toBeOnTheScreen();
    expect(screen.queryByText('Choose a port')).not.toBeOnTheScreen();
  });

  test('says that a fader moved during a port loss was not sent, once the port returns', async () => {
    const app = await openController();
    await findControl('Fader 1');
    await act(async () => app.services.midi.dropPort('Monitor'));
    await dragFaderTo(-1);
    await act(async () => app.services.midi.restorePort('Monitor'));
    expect(
      await screen.findByText('Some values were not sent to Monitor. Use Send all values.')
    ).toBeOnTheScreen();
  });

  test('offers the Editor on an empty page', async () => {
    const app = await openController();
    await app.changeDocument({ pages: [createFixturePage('Main', [])] });
    expect(await screen.findByRole('button', { name: 'Add modules' })).toBeTruthy();
  });
});

describe('Play and the Editor', () => {
  test('the Editor opens on the page that was playing', async () => {
    await openController({ plan: 'pro', starter: 'mono-lead' });
    await pressElement('tab', 'Effects');
    await chooseMenuAction('Edit');
    expect(await screen.findByLabelText('Page name')).toHaveDisplayValue('Effects');
  });

  test('Play returns to the page that was edited', async () => {
    await openController({ plan: 'pro', starter: 'mono-lead' });
    await chooseMenuAction('Edit');
    await screen.findByLabelText('Page name');
    await pressElement('tab', 'Effects');
    await pressButtons('Play');
    await waitFor(() => expect(screen.queryByLabelText('Page name')).not.toBeOnTheScreen());
    expect(screen.getByRole('tab', { name: 'Effects' })).toBeSelected();
  });

  test('Play keeps its page while another window chooses a different one', async () => {
    const app = await openController({ plan: 'pro', starter: 'mono-lead' });
    await chooseMenuAction('Notes');
    await screen.findByText(/to type an exact value/);
    const { model } = app.stores.runtime.getState().runtimes.get(OPENED_CONTROLLER_ID);
    model.setLastPageId(app.getDocument().pages[1].id);
    await pressButtons('Back');
    expect(await screen.findByRole('tab', { name: 'Voice' })).toBeSelected();
  });
});

describe('a controller with PRO items on Essential', () => {
  test('changes pages', async () => {
    await openController({ starter: 'mono-lead' });
    await pressElement('tab', 'Effects');
    expect(await findControl('Delay mix')).toBeTruthy();
  });

  test('recalls a preset', async () => {
    const app = await openController({ plan: 'pro' });
    const values = { [app.getDocument().pages[0]!.modules[0]!.id]: [100] };
    await app.changeDocument({ presets: [{ id: 'verse', slot: 1, name: 'Verse', values }] });
    await act(async () => app.stores.plan.setState({ plan: 'essential' }));
    await pressButtons('Choose a preset');
    await pressButtons('Recall Verse');
    expect(app.getSentMessages()).toEqual(['B0 07 64']);
  });

  test('opens Plans instead of the Editor', async () => {
    await openController({ starter: 'mono-lead' });
    await chooseMenuAction('Edit');
    expect(await screen.findByRole('button', { name: /Restore/ })).toBeTruthy();
  });

  test('shows its help text', async () => {
    await openController({ starter: 'mono-lead', screen: 'Notes' });
    expect(await screen.findByText(/to type an exact value/)).toBeTruthy();
  });
});

describe('Presets', () => {
  test('acceptance 5: slot 128 restores its values, and there is no slot 129', async () => {
    const app = await openController({ plan: 'pro' });
    await dragFaderTo(-1);
    await chooseMenuAction('Presets');
    fireEvent.press(await screen.findByLabelText('Store in slot 128'));
    expect(screen.queryByLabelText('Store in slot 129')).toBeNull();
    fireEvent(await screen.findByLabelText('Name'), 'submitEditing');
    fireEvent.press(screen.getByLabelText('Back'));
    await dragFaderTo(2);
    expect(app.getSentMessages().at(-1)).toBe('B0 07 00');

    await pressButtons('Preset 128: Preset 128');
    await pressButtons('Recall Preset 128');
    expect(app.getSentMessages().at(-1)).toBe('B0 07 7F');
    await waitFor(() =>
      expect(screen.getByLabelText('Fader 1')).toHaveAccessibilityValue({ now: 127 })
    );
  });

  test('updates the current preset from the picker', async () => {
    const app = await openController({ plan: 'pro' });
    await app.changeDocument({ presets: [{ id: 'verse', slot: 1, name: 'Verse', values: {} }] });
    await pressButtons('Choose a preset');
    await pressButtons('Recall Verse');
    await dragFaderTo(-1);
    await pressButtons('Preset 1: Verse');
    await pressButtons('Update “Verse”');
    await pressButtons('Replace');
    await waitFor(() =>
      expect(Object.values(app.getDocument().presets[0].values)).toEqual([[127]])
    );
  });

  test('shows only the failure when the disk is full', async () => {
    const app = await openController({ plan: 'pro', screen: 'Presets' });
    fireEvent.press(await screen.findByLabelText('Store in slot 1'));
    app.services.storage.remainingWriteCount = 0;
    fireEvent(await screen.findByLabelText('Name'), 'submitEditing');
    await screen.findByText('Your latest changes are not saved');
    expect(screen.queryByText(/^Stored “/)).toBeNull();
  });

  test('keeps a latched note sounding while Presets covers the surface', async () => {
    const app = await openController({ plan: 'pro' });
    const drone = createFixtureModule('button', 'Drone', [0, 0, 20, 20], {
      buttonMode: 'toggle',
      events: [{ type: 'note' }],
    });
    await app.changeDocument({ pages: [createFixturePage('Main', [drone])] });
    await tapControl('Drone');
    await chooseMenuAction('Presets');
    await screen.findByLabelText('Store in slot 1');
    expect(app.getSentMessages()).toEqual(['90 3C 7F']);
  });

  test('stores nothing without PRO', async () => {
    const app = await openController({ screen: 'Presets' });
    fireEvent.press(await screen.findByLabelText('Store in slot 1'));
    expect(await screen.findByRole('button', { name: /^Unlock PRO for/ })).toBeOnTheScreen();
    expect([screen.queryByLabelText('Name'), app.getDocument().presets]).toEqual([null, []]);
  });
});

describe('Notes', () => {
  async function typeNotes() {
    const app = await openController({ plan: 'pro', screen: 'Notes' });
    await pressButtons('Write notes');
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Controller notes'), 'Use bank A.')
    );
    return app;
  }

  test('saves the controller notes', async () => {
    const app = await typeNotes();
    await pressButtons('Save');
    await waitFor(() => expect(app.getDocument().controller.notes).toBe('Use bank A.'));
  });

  test('stores typed text without Save', async () => {
    const app = await typeNotes();
    await waitFor(() => expect(app.getDocument().controller.notes).toBe('Use bank A.'), {
      timeout: 5000,
    });
  });

  test('Discard removes text that was already stored', async () => {
    const app = await typeNotes();
    for (const isActive of [false, true]) {
      await act(async () => app.services.windows.setAppActive(isActive));
    }
    await pressButtons('Back');
    await pressButtons('Discard');
    await waitFor(() => expect(app.getDocument().controller.notes).toBeUndefined());
  });

  test('asks before it discards typed text', async () => {
    await typeNotes();
    await pressButtons('Back');
    expect(await screen.findByText('Discard your changes?')).toBeTruthy();
  });
});

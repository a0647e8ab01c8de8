import { act, fireEvent, screen } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens a fader whose event is of type `typeName`. Returns a function that saves and reads it. */
async function openEvent(typeName: string) {
  const { stores } = await renderApp({ open: 'modular', screen: 'Editor', plan: 'pro' });
  const fader = await findControl('Fader 1');
  await act(async () => fireEvent(fader, 'accessibilityTap'));
  await pressButtons(/^Type: /);
  await pressElement('radio', typeName);
  return async () => {
    await pressButtons('Save');
    const { pages } = stores.library.getState().documents.get(OPENED_CONTROLLER_ID);
    return pages[0].modules[0].events[0];
  };
}

test('a cleared CC number has a message with the real range', async () => {
  await openEvent('Control Change');
  await typeText('Number', '');
  expect(
    screen.getByRole('alert', { name: 'Choose a CC number from 0 to 127.' })
  ).toBeOnTheScreen();
});

test('the channel of a note cannot be edited under MPE', async () => {
  await renderApp({ open: 'modular', screen: 'Editor', plan: 'pro' });
  await pressButtons('Add Keyboard');
  await pressElement('switch', /^MPE/);
  expect(screen.getByLabelText('Channel')).toHaveProp('readOnly', true);
});

test.each([
  ['C3', 60],
  ['F#3', 66],
])('the note name %s saves as %d', async (name, number) => {
  const saveEvent = await openEvent('Note');
  await typeText('Note', name);
  expect(await saveEvent()).toMatchObject({ type: 'note', number });
});

test.each(['', '200'])(
  'channel aftertouch saves after "%s" was typed as a polyphonic note',
  async (text) => {
    const saveEvent = await openEvent('Aftertouch');
    await pressElement('tab', 'Polyphonic');
    await typeText('Note', text);
    await pressElement('tab', 'Channel');
    expect(await saveEvent()).toMatchObject({ type: 'aftertouch', isPolyphonic: false, number: 0 });
  }
);

test('an OSC address with a space saves as written', async () => {
  const saveEvent = await openEvent('OSC');
  await typeText('Address', '/eos/cmd/effect 901 enter');
  expect(await saveEvent()).toMatchObject({ oscAddress: '/eos/cmd/effect 901 enter' });
});

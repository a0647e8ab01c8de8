import { act } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { createModule } from '@/core/document/layout/createModule';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createFixturePage } from '../modularFixtures';
import { renderApp } from '../renderApp';
import { createSurfaceTouches, findControlPoint } from '../surfaceTouches';

const NOTE_ON = 0x90;
const NOTE_OFF = 0x80;

async function coverWithOverlay({ services }) {
  await act(async () => services.windows.setAppFocused(false));
  return services.midi.sentMessages.map((message) => message[0] & 0xf0);
}

test('a system overlay ends the note of a finger', async () => {
  const app = await renderApp({ open: 'modular', starter: 'drum-kit' });
  await createSurfaceTouches().press(0, await findControlPoint('Kick'));
  expect(await coverWithOverlay(app)).toEqual([NOTE_ON, NOTE_OFF]);
});

test('a system overlay leaves a latched note sounding', async () => {
  const app = await renderApp({ open: 'modular', starter: 'drum-kit' });
  const drone = createModule('drone', 'button', {
    label: 'Drone',
    buttonMode: 'toggle',
    events: [createEvent('note', 'note')],
  });
  await act(() =>
    app.stores.library.getState().updateDocument(OPENED_CONTROLLER_ID, (document) => ({
      ...document,
      pages: [createFixturePage('Main', [drone])],
    }))
  );
  const touches = createSurfaceTouches();
  await touches.press(0, await findControlPoint('Drone'));
  await touches.lift(0);
  expect(await coverWithOverlay(app)).toEqual([NOTE_ON]);
});

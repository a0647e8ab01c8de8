import { act, fireEvent, screen } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { createFixtureId, createFixtureModule } from '@tests/modularFixtures';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';

const createBankFields = (mode: string) => ({
  keyswitch: { mode, entries: [createKeyswitchEntry(createFixtureId, 'Legato', 0)] },
});

async function inspectModule(kind: string, fields: object) {
  const { stores } = await renderApp({ open: 'modular', screen: 'Editor', plan: 'pro' });
  const modules = [createFixtureModule(kind, 'Subject', [0, 0, 20, 20], fields)];
  await act(() =>
    stores.library.getState().updateDocument(OPENED_CONTROLLER_ID, (document) => ({
      ...document,
      pages: [{ ...document.pages[0], modules }],
    }))
  );
  const element = await findControl('Subject');
  await act(async () => fireEvent(element, 'accessibilityTap'));
  await screen.findByText('Behavior');
}

test.each([
  ['a fader', 'fader', { cc: 7 }],
  ['a tap keyswitch', 'keyswitch', createBankFields('tap')],
])('"Leave out of presets" is offered on %s', async (_name, kind, fields) => {
  await inspectModule(kind, fields);
  expect(screen.getByText('Leave out of presets')).toBeOnTheScreen();
});

test.each([
  ['a spring fader', 'fader', { cc: 7, hasSpringReturn: true }],
  ['a hold keyswitch', 'keyswitch', createBankFields('hold')],
])('"Leave out of presets" is not offered on %s', async (_name, kind, fields) => {
  await inspectModule(kind, fields);
  expect(screen.queryByText('Leave out of presets')).not.toBeOnTheScreen();
});

test('"Leave out of Randomize" is removed when a fader is renamed to Volume', async () => {
  await inspectModule('fader', { cc: 74 });
  expect(screen.getByText('Leave out of Randomize')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Label'), 'Volume'));
  await act(async () => fireEvent(screen.getByLabelText('Label'), 'blur'));
  expect(screen.queryByText('Leave out of Randomize')).not.toBeOnTheScreen();
});

import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

async function chooseSlotOption(optionName: string) {
  const { stores } = await renderApp({ open: 'modular', plan: 'pro', screen: 'Presets' });
  const presets = [{ id: 'verse', slot: 2, name: 'Verse', values: {} }];
  const { updateDocument } = stores.library.getState();
  await act(() => updateDocument(OPENED_CONTROLLER_ID, (document) => ({ ...document, presets })));
  await pressButtons('Options for slot 2', optionName);
}

test('a preset can be renamed', async () => {
  await chooseSlotOption('Rename');
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Chorus');
  await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');
  expect(await screen.findByLabelText('Recall slot 2: Chorus')).toBeOnTheScreen();
});

test('a preset is cleared after confirmation', async () => {
  await chooseSlotOption('Clear');
  await screen.findByText('Clear “Verse”?');
  await pressButtons('Clear');
  expect(await screen.findByLabelText('Store in slot 2')).toBeOnTheScreen();
});

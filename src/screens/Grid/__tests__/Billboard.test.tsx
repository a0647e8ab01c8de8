import { act, fireEvent, screen } from '@testing-library/react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

const STYLE = { speed: 1, color: '#FF7A33', look: 'solid', loop: true };

async function openBillboard() {
  const { stores } = await renderApp({ open: 'grid' });
  await findControl('Pad row 1 column 1');
  const billboardMessages = ['Intro', 'Encore', 'Bye'].map((text) => ({
    ...STYLE,
    id: text,
    text,
  }));
  await act(() =>
    stores.library.getState().updateDocument(OPENED_CONTROLLER_ID, (document) => ({
      ...document,
      grid: { ...document.grid, billboardMessages },
    }))
  );
  await pressElement('tab', 'Billboard');
  const getGrid = () => stores.library.getState().documents.get(OPENED_CONTROLLER_ID).grid;
  const { model } = stores.runtime.getState().runtimes.get(OPENED_CONTROLLER_ID);
  return {
    listSavedTexts: () => getGrid().billboardMessages.map(({ text }) => text),
    getRunningText: () => model.scroller.getText(),
  };
}

const getField = () => screen.getByLabelText('Message');

test('the empty field shows an instruction, not a text that Start would refuse', async () => {
  await openBillboard();
  expect(getField().props).toMatchObject({ value: '', placeholder: 'Type a message' });
});

test('saving an edited message replaces it', async () => {
  const { listSavedTexts } = await openBillboard();
  await pressElement('button', 'Edit Encore');
  fireEvent.changeText(getField(), 'Encore 2');
  await pressElement('button', 'Save message');
  expect(listSavedTexts()).toEqual(['Intro', 'Encore 2', 'Bye']);
});

test('a started saved message becomes the one that Restart uses', async () => {
  const { getRunningText } = await openBillboard();
  fireEvent.changeText(getField(), 'Draft');
  await pressElement('button', 'Show Encore');
  await pressElement('tab', 'Billboard');
  const fieldText = getField().props.value;
  await pressElement('button', 'Restart');
  expect([fieldText, getRunningText()]).toEqual(['Encore', 'Encore']);
});

test('Loop can be turned off while the message runs', async () => {
  const { getRunningText } = await openBillboard();
  fireEvent.changeText(getField(), 'Hi');
  await pressElement('switch', 'Loop');
  await pressElement('button', 'Start');
  await pressElement('tab', 'Billboard');
  await pressElement('switch', 'Loop');
  await act(async () => jest.advanceTimersByTime(5000));
  expect(getRunningText()).toBeUndefined();
});

test('a started message that was not saved is in the field when the grid opens again', async () => {
  await openBillboard();
  fireEvent.changeText(getField(), 'Hi');
  await pressElement('button', 'Start');
  await pressButtons('Back', 'Friday Set');
  await findControl('Pad row 1 column 1');
  await pressElement('tab', 'Billboard');
  expect(getField().props.value).toBe('Hi');
});

test('Restore returns the unsaved text that a saved message replaced', async () => {
  await openBillboard();
  fireEvent.changeText(getField(), 'Draft');
  await pressElement('button', 'Edit Encore');
  await pressElement('button', 'Restore');
  expect(getField().props.value).toBe('Draft');
});

test('a double tap on Delete removes one message, which Undo restores at its index', async () => {
  const { listSavedTexts } = await openBillboard();
  await pressElement('button', 'Delete Encore');
  await pressElement('button', 'Delete Bye');
  expect(listSavedTexts()).toEqual(['Intro', 'Bye']);
  await pressElement('button', 'Undo');
  expect(listSavedTexts()).toEqual(['Intro', 'Encore', 'Bye']);
});

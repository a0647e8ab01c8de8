import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

const openSetLists = () =>
  renderApp({ plan: 'pro', open: 'modular', starter: 'live-rig', screen: 'SetLists' });

const typeText = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function pasteTwoTitles() {
  await openSetLists();
  await pressButtons('Paste titles');
  await typeText('Titles, one per line', '1. Ninth Ferry\n2. Paper Moon');
  await pressButtons('Add 2 songs');
}

async function editFirstSong() {
  await openSetLists();
  await pressButtons('Edit song 1: First Light');
}

async function choosePreset(name: string) {
  await pressButtons(/^Preset: /);
  await pressElement('radio', name);
}

test('pasted titles become songs', async () => {
  await pasteTwoTitles();
  expect(await screen.findByLabelText('Edit song 7: Paper Moon')).toBeOnTheScreen();
});

test('an arrow moves a song up', async () => {
  await pasteTwoTitles();
  await pressButtons('Move Paper Moon up');
  expect(await screen.findByLabelText('Edit song 6: Paper Moon')).toBeOnTheScreen();
});

test('a tempo above 300 BPM has a message', async () => {
  await editFirstSong();
  await typeText('Tempo (BPM)', '400');
  await pressButtons('Save song');
  expect(await screen.findByText('Choose a tempo from 20 to 300 BPM.')).toBeOnTheScreen();
});

test('a pasted song is saved with a tempo and the current values', async () => {
  await pasteTwoTitles();
  await pressButtons('Edit song 7: Paper Moon');
  await typeText('Tempo (BPM)', '100');
  await choosePreset('The current values');
  await pressButtons('Save song');
  expect(await screen.findByText('100 BPM · Preset 11 · 2 events')).toBeOnTheScreen();
});

test('an emptied tempo and "No preset" are saved', async () => {
  await editFirstSong();
  await typeText('Tempo (BPM)', '');
  await choosePreset('No preset');
  await pressButtons('Save song');
  expect(await screen.findByText('C major · Page Stage · 2 events')).toBeOnTheScreen();
});

import { flattenDestinations } from '@tests/flattenDestinations';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fromByteArray } from 'base64-js';
import { readFileSync } from 'node:fs';

import type { DevOptions } from '@dev/createDevServices';
import { createLargeChart, createMixerNodes, createMk2File, toBytes } from '@tests/importFixtures';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

const BACKUP_TEXT = readFileSync(
  'src/core/document/file/__tests__/fixtures/version-1.faderloom.json',
  'utf8'
);

async function importBytes(name: string, bytes: Uint8Array, options?: DevOptions) {
  const app = await renderApp(options);
  // With a constant time the import never yields, so all its updates happen inside act().
  jest.spyOn(app.services.clock, 'getTimeMs').mockReturnValue(0);
  app.services.files.setNextPickedFile({ name, base64: fromByteArray(bytes) });
  await pressButtons('Import');
  return app;
}

test('a layout is previewed with its report, and added without network access', async () => {
  const { stores } = await importBytes('Mixer.tosc', createMk2File(createMixerNodes(1, 2)));
  await screen.findByText('7 of 8 controls converted');
  await pressButtons('Add to library');
  await screen.findByText('1 / 4');
  const { controller } = stores.library.getState().entries[0]!;
  expect([controller.name, flattenDestinations(controller).isOscEnabled]).toEqual([
    'Mixer',
    undefined,
  ]);
});

test('a file of another kind gets a message and leaves the library unchanged', async () => {
  const { stores } = await importBytes('notes.csv', toBytes('<svg/>'));
  await screen.findByText(/This XML file is not .* Your library is unchanged\./);
  expect(stores.library.getState().entries).toEqual([]);
});

test('the report finds a control that was not converted', async () => {
  await importBytes('Mixer.tosc', createMk2File(createMixerNodes(3, 4)));
  await pressButtons(/^Show the full report/);
  await fireEventAsync.changeText(screen.getByLabelText('Search the report'), 'mixer 2');
  const paths = screen.getAllByText(/› Randomize/).map(({ children }) => children.join(''));
  expect(paths).toEqual(Array(2).fill('pager › Mixer 2 › Randomize'));
});

describe('a chart', () => {
  const importChart = () => importBytes('Mono.csv', toBytes(createLargeChart(18)));

  test('needs no paid feature in its Essential version', async () => {
    await importChart();
    await screen.findByText(/Multi-step controls/);
    await pressElement('switch', 'Essential version');
    expect(screen.queryByText(/Multi-step controls/)).toBeNull();
  });

  test('is added with the chosen sections', async () => {
    const { stores } = await importChart();
    await pressElement('switch', 'Essential version');
    await pressButtons(/^Sections/);
    await pressElement('switch', 'Voice 1');
    await pressButtons('Done');
    await screen.findByText('9 of 18 parameters converted');
    await pressButtons('Add to library');
    await screen.findByRole('button', { name: 'Actions for Acme Mono' });
    const { entries, loadDocument } = stores.library.getState();
    const { pages } = await act(() => loadDocument(entries[0].controller.id));
    expect(pages[0].modules[0].label).toBe('Voice 2');
  });

  test('cannot be added with options that leave nothing to play', async () => {
    await importChart();
    await pressButtons(/^Sections/, 'Choose none', 'Done');
    await screen.findByText('Choose at least one section that has a control.');
    expect(screen.getByRole('button', { name: 'Add to library' })).toBeDisabled();
  });
});

describe('a backup', () => {
  const importBackup = (options?: DevOptions) =>
    importBytes('backup.json', toBytes(BACKUP_TEXT), options);

  test.each([
    ['notes', /Load the patch first\./],
    ['paid items', /Retro theme/],
    ['OSC destination', /OSC destination: 192\.0\.2\.10:8000/],
  ])('is previewed with its %s', async (_name, expectedText) => {
    await importBackup();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('restores the controllers that the user chooses', async () => {
    const { stores } = await importBackup();
    await pressElement('switch', 'Studio Mix');
    await pressButtons('Add to library');
    await screen.findByText('2 / 4');
    const names = stores.library.getState().entries.map(({ controller }) => controller.name);
    expect(names).toEqual(['Stage Synth', 'Friday Set']);
  });

  test('opens Plans at the plan limit, and adds nothing', async () => {
    const { stores } = await importBackup({ library: 4, modules: 1 });
    await pressButtons('Add to library');
    await screen.findByRole('button', { name: /^Unlock PRO/ });
    expect(stores.library.getState().entries).toHaveLength(4);
  });

  test('from a newer version gets a message that says so', async () => {
    const text = BACKUP_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 99');
    await importBytes('new.json', toBytes(text));
    expect(await screen.findByText(/newer version of Faderloom/)).toBeOnTheScreen();
  });
});

test('a chart without expansion items is said to work on every plan', async () => {
  await importBytes('Mono.csv', toBytes(createLargeChart(4)));
  expect(await screen.findByText('Works on every plan')).toBeOnTheScreen();
});

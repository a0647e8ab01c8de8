import {
  createExpressionMap,
  createLargeChart,
  createMixerNodes,
  createMk2File,
  STRINGS_REABANK,
} from '@tests/importFixtures';
import { openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { importFile, importFiles } from '../support/files';
import { defineScreenshots } from '../support/screenshots';

const ARTICULATIONS = [
  'Long',
  'Long flautando',
  'Long sul tasto',
  'Short spiccato',
  'Short staccato',
  'Pizzicato',
  'Trill major',
  'Trill minor',
];
const MAP = createExpressionMap(
  ARTICULATIONS.map((name, note) => ({ name, outputs: [[144, note, 100]] }))
);

defineScreenshots('import from other products', async (page, capture) => {
  const openReview = async (name: string, content: string | Uint8Array) => {
    await importFile(page, name, content);
    await page.getByRole('button', { name: 'Add to library' }).waitFor();
  };
  await openApp(page, { library: 2 });

  await openReview('Violins.expressionmap', MAP);
  await capture('import-bank');
  await pressButton(page, /^Add to an existing controller/);
  await capture('import-bank-target');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Remote keys' }).click();
  await capture('import-option-problem');
  await pressButton(page, 'Back');

  await openReview('Small.csv', createLargeChart(4));
  await capture('import-chart-plain');
  await pressButton(page, 'Back');

  await openReview('Mono.csv', createLargeChart(120));
  await capture('import-chart');
  await pressButton(page, /^Sections/);
  await capture('import-sections');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await openReview('Mixer.tosc', createMk2File(createMixerNodes(12, 16)));
  await capture('import-layout');
  await pressButton(page, /^Show the full report/);
  await capture('import-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await importFile(page, 'Large.tosc', createMk2File(createMixerNodes(60, 300)));
  await capture('import-progress');
});

defineScreenshots('import a template', async (page, capture) => {
  await openApp(page, { library: 2 });
  await importFile(page, 'Acme Strings.reabank', STRINGS_REABANK);
  await page.getByRole('tab', { name: 'Programs' }).waitFor();
  await capture('import-reabank');
  await pressButton(page, 'Back');

  await importFiles(page, {
    'Acme Strings.reabank': STRINGS_REABANK,
    'Violins 2.expressionmap': MAP,
    'Read me.txt': 'Thank you for downloading.',
  });
  await page.getByRole('button', { name: 'Add to library' }).waitFor();
  await capture('import-template');
  await pressButton(page, /^Pages/);
  await capture('import-template-pages');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await importFiles(page, { 'Mono.csv': createLargeChart(4), 'Poly.csv': createLargeChart(4) });
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
  await capture('import-template-refused');
});

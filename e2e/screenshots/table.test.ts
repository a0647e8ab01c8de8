import { createModuleFactory, HUES } from '@/content/starters/starterBuilder';
import { themeIdSchema } from '@/core/document/documentSchema';
import { openApp } from '../support/app';
import { createBlankController, getButton, getField } from '../support/editor';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const SCORING_DESK = {
  open: 'modular',
  starter: 'scoring-desk',
  plan: 'pro',
  storage: 'memory',
} as const;

const PASTED_ROWS = [
  'Name\tIcon\tColor\tNote\tRemark',
  'Legato\tlegato\tViolet\tC-1\tslow',
  'Long, with a very slow and soft attack\tsustain\tBlue\tC#-1',
  'Spiccato\tspiccato\tAmber\tD-1',
  'Pizzicato\tpizzicato\tMint\tD#-1',
];

defineScreenshots('the table', async (page, capture) => {
  const getSheetButton = (name: string) => page.getByRole('dialog').getByRole('button', { name });
  await openApp(page, { ...SCORING_DESK, screen: 'Editor' });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(getButton(page, 'Violins articulations')));
  await getButton(page, 'More actions').tap();
  await getSheetButton('Edit as a table').tap();
  await capture('table');
  await getSheetButton('Number of row 2').tap();
  await getField(page, 'Number of row 2').fill('200');
  await capture('table-cell-error');
  await getField(page, 'Number of row 2').fill('12');
  await getSheetButton('Icon of row 1').tap();
  await capture('table-icons');
  await page.getByRole('radio', { name: 'play', exact: true }).tap();
  await getButton(page, 'Paste rows').tap();
  await capture('table-paste-empty');
  await getField(page, 'Rows from a spreadsheet').fill(`${PASTED_ROWS.join('\n')}\nTrill\t\tBleu`);
  await capture('table-paste-error');
  await getField(page, 'Rows from a spreadsheet').fill(PASTED_ROWS.join('\n'));
  await capture('table-paste-preview');
});

defineScreenshots('a grid of buttons', async (page, capture, viewportName) => {
  await openApp(page);
  await createBlankController(page);
  if (!viewportName.toLowerCase().includes('tablet')) await getButton(page, 'Add a module').tap();
  await getButton(page, 'Add Button').tap();
  await getButton(page, 'More actions').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Make a row' }).tap();
  await getField(page, 'Modules in the row').fill('4');
  await getField(page, 'Rows').fill('4');
  await capture('grid-dialog');
  await getButton(page, 'Make grid').tap();
  await capture('grid-result');
});

defineScreenshots('the fields of a selection', async (page, capture) => {
  await openApp(page, { ...SCORING_DESK, screen: 'Editor' });
  await page.getByRole('switch', { name: 'Select several' }).tap();
  const touchscreen = await createTouchscreen(page);
  for (const name of ['Dynamics', 'Expression']) {
    await touchscreen.tap(await getPoint(getButton(page, name)));
  }
  await getField(page, 'Width').scrollIntoViewIfNeeded();
  await capture('table-selection');
});

defineScreenshots('the addresses at which a host changes a module', async (page, capture) => {
  await openApp(page, { ...SCORING_DESK, screen: 'Editor' });
  await page.evaluate(() => {
    const { entries, configurePorts } = devHarness.stores.library.getState();
    return configurePorts(entries[0].controller.id, { oscHost: '127.0.0.1' });
  });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(getButton(page, 'Dynamics')));
  const lookTab = page.getByRole('tab', { name: 'Look' });
  await getButton(page, 'More actions').waitFor();
  if (await lookTab.isVisible()) await lookTab.tap();
  await getButton(page, /^Change over OSC/).tap();
  await getField(page, 'Label address').fill('/dynamics/label');
  await getField(page, 'Color address').fill('color');
  await capture('host-addresses');
});

defineScreenshots('the Scoring Desk', async (page, capture) => {
  await openApp(page, SCORING_DESK);
  await capture('scoring-desk');
  await page.getByRole('tab', { name: 'Commands' }).tap();
  await capture('scoring-desk-commands');
});

function createIconModules() {
  let idCount = 0;
  const create = createModuleFactory(() => `icon-${idCount++}`, HUES.cyan);
  const meter = { style: 'meter', color: HUES.green } as const;
  const entries = ['violin', 'trumpet', 'piano', 'waveform'].map((icon) => ({
    id: icon,
    label: icon,
    icon,
    events: [],
  }));
  const keys = [
    create('button', 'Split', [2, 2, 8, 5]),
    create('button', '', [11, 2, 5, 5]),
    create('button', 'Split', [17, 2, 12, 5], { style: 'outline' }),
    create('button', 'Split', [30, 2, 16, 5], { style: 'round' }),
    create('button', 'Split at cursor', [2, 9, 12, 12], {
      buttonMode: 'toggle',
      defaultValues: [127],
    }),
    create('pad', 'Split', [15, 9, 12, 12], { caption: 'C1' }),
    create('pad', '', [28, 9, 12, 12]),
    create('pad', 'Split', [41, 9, 5, 5]),
  ];
  return [
    ...keys.map((key) => ({ ...key, icon: 'content-cut' })),
    create('keyswitch', 'Bank', [2, 23, 44, 14], { keyswitch: { mode: 'tap', entries } }),
    create('display', 'Master', [2, 39, 44, 6], { ...meter, defaultValues: [127] }),
    create('display', 'Left', [49, 2, 6, 43], { ...meter, defaultValues: [108] }),
    create('display', 'Right', [56, 2, 6, 43], { ...meter, defaultValues: [60] }),
  ];
}

defineScreenshots('icons and meters in every theme', async (page, capture) => {
  await openApp(page, { open: 'modular', plan: 'pro', storage: 'memory' });
  for (const themeId of themeIdSchema.options) {
    await page.evaluate(
      (content) => {
        const { entries, updateDocument } = devHarness.stores.library.getState();
        return updateDocument(entries[0].controller.id, (document) => ({
          ...document,
          controller: { ...document.controller, themeId: content.themeId },
          pages: [{ ...document.pages[0], width: 64, height: 47, modules: content.modules }],
        }));
      },
      { themeId, modules: createIconModules() }
    );
    await capture(`icons-${themeId}`);
  }
});

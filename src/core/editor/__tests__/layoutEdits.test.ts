import fc from 'fast-check';

import { createModule } from '@/core/document/layout/createModule';
import { pageSchema } from '@/core/document/documentSchema';
import { MAX_PAGE_COUNT } from '@/core/common/limits';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { alignModules, distributeModules, restackModules } from '../edits/arrangeEdits';
import { containsFrame } from '@/core/document/layout/layoutFrames';
import { addModule, duplicateModules, pasteModules } from '../edits/insertEdits';
import { isSameLayout } from '../layout';
import { deleteModules, moveModules, updateModules } from '../edits/moduleEdits';
import {
  addPage,
  deletePage,
  duplicatePage,
  getPageSizeForWindow,
  movePage,
  renamePage,
  resizePage,
  selectTheme,
  setBaseChannel,
} from '../edits/pageEdits';
import { addModuleRow } from '../edits/rowEdit';
import {
  applyEdits,
  createFader,
  createLayout,
  getModules,
  PAGE_ID,
  runEdit,
} from './editorFixtures';

const IDS = ['a', 'b', 'c'];
const layout = createLayout(
  createFader('a', { x: 2, y: 4 }),
  createFader('b', { x: 10, y: 8, w: 10 }),
  createFader('c', { x: 40, y: 0 })
);
const listField = (edit, key: string) =>
  getModules(applyEdits(layout, edit)).map((module) => module[key]);

describe('module edits', () => {
  test('a move stops at the edge of the page and keeps the spacing', () => {
    expect(listField(moveModules(PAGE_ID, ['a', 'b'], { x: -9, y: 0 }), 'x')).toEqual([0, 8, 40]);
  });

  test('an update keeps the identity of the other modules', () => {
    const edited = applyEdits(layout, updateModules(PAGE_ID, ['a'], { label: 'Cutoff' }));
    expect(getModules(edited)[1]).toBe(getModules(layout)[1]);
  });

  test('an update to the same value changes nothing', () => {
    const edited = applyEdits(layout, updateModules(PAGE_ID, ['a'], { label: 'a' }));
    expect(isSameLayout(edited, layout)).toBe(true);
  });

  test('an update keeps min equal to max for Save to report', () => {
    expect(listField(updateModules(PAGE_ID, ['a'], { min: 127 }), 'min')).toEqual([127, 0, 0]);
  });

  test('an update that storage could not read back is refused', () => {
    expect(runEdit(layout, updateModules(PAGE_ID, ['a'], { color: 'red' })).status).toBe('refused');
  });

  test('a PRO style is locked on Essential', () => {
    const result = runEdit(layout, updateModules(PAGE_ID, ['a'], { style: 'slim' }), 'essential');
    expect(result).toEqual({ status: 'locked', feature: 'controlStyles' });
  });

  test.each([
    ['start', [2, 2, 2]],
    ['center', [21, 19, 21]],
    ['end', [40, 36, 40]],
  ] as const)('aligns to the %s', (alignment, expected) => {
    expect(listField(alignModules(PAGE_ID, IDS, 'x', alignment), 'x')).toEqual(expected);
  });

  test('distributes with equal gaps', () => {
    expect(listField(distributeModules(PAGE_ID, IDS, 'x'), 'x')).toEqual([2, 19, 40]);
  });

  test.each([
    ['front', ['a', 'c', 'b']],
    ['back', ['b', 'a', 'c']],
  ] as const)('restacks to the %s', (target, expected) => {
    expect(listField(restackModules(PAGE_ID, ['b'], target), 'id')).toEqual(expected);
  });
});

describe('a display on another page', () => {
  const twoPages = applyEdits(layout, addPage(PAGE_ID));
  const display = createModule('d', 'display', { sourceModuleId: 'a' });
  const bound = applyEdits(twoPages, pasteModules(twoPages.pages[1].id, [display]));

  test('stays bound while its source exists', () => {
    const edited = applyEdits(bound, deleteModules(PAGE_ID, ['b']));
    expect(getModules(edited, 1)[0].sourceModuleId).toBe('a');
  });

  test('is unbound when its source is deleted', () => {
    const edited = applyEdits(bound, deleteModules(PAGE_ID, ['a']));
    expect(getModules(edited, 1)[0].sourceModuleId).toBeUndefined();
  });

  test('is unbound when the page of its source is deleted', () => {
    expect(getModules(applyEdits(bound, deletePage(PAGE_ID)))[0].sourceModuleId).toBeUndefined();
  });
});

describe('page and controller edits', () => {
  test.each([
    ['multiplePages', addPage(PAGE_ID)],
    ['multiplePages', duplicatePage(PAGE_ID)],
    ['retroTheme', selectTheme('retro')],
  ])('%s is locked on the DAW plan', (feature, edit) => {
    expect(runEdit(layout, edit, 'daw')).toEqual({ status: 'locked', feature });
  });

  test.each([
    ['Enter a name.', renamePage(PAGE_ID, ' ')],
    ['A controller needs at least one page.', deletePage(PAGE_ID)],
    ['Choose a channel from 1 to 16.', setBaseChannel(17)],
    ['Choose a width from 8 to 1024.', resizePage(PAGE_ID, { width: 2, height: 20 })],
    ['This page has been deleted.', renamePage('deleted', 'Drums')],
  ])('refuses with "%s"', (message, edit) => {
    expect(runEdit(layout, edit)).toEqual({ status: 'refused', message });
  });

  test('names the page limit', () => {
    const full = applyEdits(layout, ...Array(MAX_PAGE_COUNT - 1).fill(addPage(PAGE_ID)));
    expect(runEdit(full, addPage(PAGE_ID))).toMatchObject({
      message: expect.stringContaining('512'),
    });
  });

  test.each([
    ['a duplicated page', duplicatePage(PAGE_ID)],
    ['a new module', addModule(PAGE_ID, createFader('Fader'))],
  ])('names the limit of modules in all pages for %s', (_description, edit) => {
    const page = { ...layout.pages[0], modules: Array(500).fill(createFader('Fader')) };
    expect(runEdit({ ...layout, pages: Array(128).fill(page) }, edit)).toEqual({
      status: 'refused',
      message: 'A controller can have at most 64000 modules.',
    });
  });

  test('reorders pages', () => {
    const edited = applyEdits(layout, addPage(PAGE_ID), movePage(PAGE_ID, 1));
    expect(edited.pages.map((page) => page.name)).toEqual(['Page 2', 'Main']);
  });

  test('a smaller page scales its modules by one factor', () => {
    const [first] = getModules(applyEdits(layout, resizePage(PAGE_ID, { width: 22, height: 62 })));
    expect(first).toMatchObject({ w: 3, h: 11 });
  });
});

test('any sequence of edits leaves a storable page with every module on it', () => {
  const stepArbitrary = fc.record({
    operation: fc.nat(7),
    kind: fc.constantFrom(...moduleKindSchema.options),
    first: fc.integer({ min: -20, max: 120 }),
    second: fc.integer({ min: -20, max: 120 }),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 25 }), (steps) => {
      let current = layout;
      for (const { operation, kind, first, second } of steps) {
        const ids = getModules(current)
          .slice(Math.abs(first) % 3, 4)
          .map((module) => module.id);
        const edit = [
          addModule(PAGE_ID, createModule('template', kind)),
          moveModules(PAGE_ID, ids, { x: first, y: second }),
          updateModules(PAGE_ID, ids, { w: first, h: second }),
          duplicateModules(PAGE_ID, ids),
          distributeModules(PAGE_ID, ids, 'x'),
          resizePage(PAGE_ID, { width: first, height: second }),
          addModuleRow(PAGE_ID, ids[0], { count: first % 6, ascending: 'number' }),
          deleteModules(PAGE_ID, ids),
        ][operation];
        const result = runEdit(current, edit);
        if (result.status === 'applied') current = result.layout;
      }
      const page = pageSchema.parse(current.pages[0]);
      const pageFrame = { x: 0, y: 0, w: page.width, h: page.height };
      expect(page.modules.filter((module) => !containsFrame(pageFrame, module))).toEqual([]);
    })
  );
});

test.each([
  [1180, 820, { width: 96, height: 62 }],
  [820, 1180, { width: 66, height: 90 }],
  [844, 390, { width: 62, height: 26 }],
  [320, 640, { width: 32, height: 58 }],
])('a window of %i by %i points gets the page size %j', (width, height, expected) => {
  expect(getPageSizeForWindow({ width, height })).toEqual(expected);
});

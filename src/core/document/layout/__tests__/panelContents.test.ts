import { createModule } from '../createModule';
import { alignModules } from '@/core/editor/edits/arrangeEdits';
import { duplicateModules } from '@/core/editor/edits/insertEdits';
import { includePanelContents, listPanelContents } from '../panelContents';
import {
  applyEdits,
  createFader,
  createLayout,
  getModules,
  PAGE_ID,
} from '@/core/editor/__tests__/editorFixtures';

const panel = createModule('panel', 'panel', { x: 10, y: 10, w: 20, h: 30 });
const innerFader = createFader('inner', { x: 12, y: 14 });
const overlappingFader = createFader('overlapping', { x: 27, y: 2 });
const layout = createLayout(panel, innerFader, overlappingFader);

test('a module that crosses the edge of a panel is not among its contents', () => {
  expect(listPanelContents(layout.pages[0], panel)).toEqual([innerFader]);
});

test('a module behind a panel is not among its contents', () => {
  expect(listPanelContents(createLayout(innerFader, panel).pages[0], panel)).toEqual([]);
});

test('a panel that is listed with a part of its contents adds no more of them', () => {
  const [page] = createLayout(panel, innerFader, createFader('second', { x: 20, y: 14 })).pages;
  expect(includePanelContents(page, [panel, innerFader])).toEqual([panel, innerFader]);
});

test('an aligned panel takes its contents along', () => {
  const aligned = applyEdits(layout, alignModules(PAGE_ID, ['panel', 'overlapping'], 'y', 'start'));
  expect(getModules(aligned).map(({ y }) => y)).toEqual([2, 6, 2]);
});

test('a duplicated panel has copies of its contents', () => {
  const duplicated = applyEdits(layout, duplicateModules(PAGE_ID, ['panel']));
  const [page] = duplicated.pages;
  const contents = listPanelContents(page, page.modules[1]);
  expect(contents).toMatchObject([{ label: 'inner' }]);
  expect(contents[0].id).not.toBe('inner');
});

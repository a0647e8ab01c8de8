import { createAction, createLink } from '@tests/actionFixtures';
import { createFixtureId, createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import { createModularDocument } from '@tests/modularHarness';
import { composePage } from '@/core/document/layout/composePage';
import { copyDocument, copyModules } from '@/core/document/copyWithNewIds';
import type { ControllerPage } from '@/core/document/documentSchema';
import {
  includePanelContents,
  listPanelContents,
  listUncoveredModules,
} from '@/core/document/layout/panelContents';
import { getEventTargetId } from '@/core/eventTypes/actionEvents';
import type { LayoutEdit } from '../edits/edit';
import { createListAction } from '../edits/eventEdits';
import { duplicateModules } from '../edits/insertEdits';
import { deleteModules, updateModules } from '../edits/moduleEdits';
import { updatePageBehavior } from '../edits/pageRuleEdits';
import { addTab, raiseTab } from '../edits/tabEdits';
import { listSelectionLinks } from '../moduleLinks';

const cutoff = createFixtureModule('fader', 'Cutoff', [2, 2, 5, 20]);
const level = createFixtureModule('fader', 'Level', [50, 0, 5, 20]);
const macro = createFixtureModule('knob', 'Macro', [60, 0, 8, 8], {
  events: [createLink(cutoff.id), createLink(level.id)],
});
const panel = createFixtureModule('panel', 'Filter', [0, 0, 30, 30]);
const page = createFixturePage('Main', [panel, cutoff, level, macro]);

const runEdit = (edit: LayoutEdit, editedPage = page, plan: 'pro' | 'daw' = 'pro') =>
  edit(
    { themeId: 'default', baseChannel: 1, pages: [editedPage] },
    { plan, createId: createFixtureId, destinations: [] }
  );

function editPage(edit: LayoutEdit, editedPage = page): ControllerPage {
  const result = runEdit(edit, editedPage);
  if (result.status !== 'applied') throw new Error(`the edit was ${result.status}`);
  return result.layout.pages[0]!;
}

const listLabels = (modules: ControllerPage['modules']) => modules.map(({ label }) => label);

test('a copy links to the copied targets, and to the originals of the others', () => {
  const [copiedCutoff, copiedMacro] = copyModules([cutoff, macro], createFixtureId);
  expect(copiedMacro?.events.map(getEventTargetId)).toEqual([copiedCutoff?.id, level.id]);
});

test('a copied controller goes to its own pages', () => {
  const events = [createAction({ kind: 'goToPage', targetId: page.id })];
  const menu = createFixturePage('Menu', [
    createFixtureModule('button', 'Go', [0, 0, 8, 8], { events }),
  ]);
  const { pages } = copyDocument(createModularDocument([page, menu]), createFixtureId, '');
  expect(pages[1]?.modules[0]?.events.map(getEventTargetId)).toEqual([pages[0]?.id]);
});

test('deleting a target names the module that loses it', () => {
  expect(runEdit(deleteModules(page.id, [cutoff.id]))).toMatchObject({
    notice: '“Macro” has an action that lost its target. Choose another, or undo.',
  });
});

test('a selected target has the links that end at it', () => {
  expect(listSelectionLinks(page.modules, [level.id])).toEqual([{ source: macro, target: level }]);
});

test('a new command runs at the press of a fader, not at each value', () => {
  expect(createListAction('id', 'nextPreset', ['change', 'press'], level).trigger).toBe('press');
});

test('page rules need PRO', () => {
  const edit = updatePageBehavior(page.id, { rules: [{ kind: 'track' }] });
  expect(runEdit(edit, page, 'daw')).toEqual({ status: 'locked', feature: 'pageRules' });
});

test('a shared panel brings its contents to another page', () => {
  const sharing = editPage(updateModules(page.id, [panel.id], { isOnEveryPage: true }));
  const other = createFixturePage('Other', []);
  expect(listLabels(composePage([sharing, other], other).modules)).toEqual(['Filter', 'Cutoff']);
});

describe('tabs', () => {
  const tabbed = editPage(addTab(page.id, panel.id));

  test('a new tab covers the first and its contents', () => {
    expect(listLabels(listUncoveredModules(tabbed))).toEqual(['Level', 'Macro', 'Tab 2']);
  });

  test('a raised tab keeps its contents', () => {
    const raised = editPage(raiseTab(page.id, panel.id), tabbed);
    expect(listLabels(listUncoveredModules(raised))).toEqual([
      'Level',
      'Macro',
      'Filter',
      'Cutoff',
    ]);
  });

  test('move together', () => {
    const moved = includePanelContents(tabbed, tabbed.modules.slice(-1));
    expect(listLabels(moved)).toEqual(['Filter', 'Cutoff', 'Tab 2']);
  });

  test('keep their own contents in a copy', () => {
    const doubled = editPage(duplicateModules(page.id, [panel.id]), tabbed);
    const copiedTab = doubled.modules.filter(({ kind }) => kind === 'panel')[2]!;
    expect(listPanelContents(doubled, copiedTab)).toHaveLength(1);
  });

  test('are resized together', () => {
    const resized = editPage(updateModules(page.id, [panel.id], { w: 40 }), tabbed);
    expect(resized.modules.at(-1)?.w).toBe(40);
  });
});

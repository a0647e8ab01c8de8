import { createModule } from '@/core/document/layout/createModule';
import { duplicateModules, pasteModules } from '../edits/insertEdits';
import { deleteModules } from '../edits/moduleEdits';
import {
  applyEdits,
  createFader,
  createLayout,
  getModules,
  PAGE_ID,
  runEdit,
} from './editorFixtures';

const graph = createModule('graph', 'rateLevel', {
  label: 'Amp',
  x: 20,
  stages: [{ rateId: 'rate', levelId: 'level' }, {}, {}, {}],
});
const layout = createLayout(createFader('rate'), createFader('level', { x: 10 }), graph);

test('a duplicated graph follows the sources that are duplicated with it, and keeps the others', () => {
  const edited = applyEdits(layout, duplicateModules(PAGE_ID, ['rate', 'graph']));
  const [rateCopy, graphCopy] = getModules(edited).slice(3);
  expect(graphCopy.stages[0]).toEqual({ rateId: rateCopy.id, levelId: 'level' });
});

test('deleting a source names the graph that showed it', () => {
  expect(runEdit(layout, deleteModules(PAGE_ID, ['rate'])).notice).toBe(
    '“Amp” showed a module that is gone. Choose another, or undo.'
  );
});

test('deleting a source names the display that showed it', () => {
  const bar = createModule('bar', 'display', { label: 'Bar', style: 'bar', sourceModuleId: 'a' });
  const result = runEdit(createLayout(createFader('a'), bar), deleteModules(PAGE_ID, ['a']));
  expect(result.notice).toMatch(/^“Bar” showed/);
});

test('deleting a graph with its sources reports nothing', () => {
  expect(runEdit(layout, deleteModules(PAGE_ID, ['rate', 'graph'])).notice).toBeUndefined();
});

test('a source that is cut and pasted stays in the graph', () => {
  const [rate] = getModules(layout);
  const edited = applyEdits(
    layout,
    deleteModules(PAGE_ID, ['rate']),
    pasteModules(PAGE_ID, [rate])
  );
  const [, keptGraph, pasted] = getModules(edited);
  expect(keptGraph.stages[0].rateId).toBe(pasted.id);
});

test('a graph is locked below PRO', () => {
  expect(runEdit(createLayout(), pasteModules(PAGE_ID, [graph]), 'daw').status).toBe('locked');
});

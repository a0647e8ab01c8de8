import { convertFile } from '@tests/convertFile';
import { createExpressionMap } from '@tests/importFixtures';
import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import { startStores } from '@tests/testStores';
import type { NewDocumentOptions } from '@/core/document/createDocument';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { acceptEdit } from '@/core/editor/edits/edit';
import type { Plan } from '@/core/document/plans/features';
import { addBankToController } from '../addBankToController';

const FULL_PAGE = createFixturePage('Main', [createFixtureModule('xy', 'Pad', [0, 0, 96, 62])]);

async function startWithController(plan: Plan, options?: Partial<NewDocumentOptions>) {
  const { stores, addController } = await startStores(plan);
  const id = await addController(options);
  const { document } = await convertFile(
    createExpressionMap([{ name: 'Long', outputs: [[144, 0, 1]] }])
  );
  return {
    id,
    editor: stores.editor,
    addBank: () => addBankToController(stores, id, document),
    loadDocument: () => stores.library.getState().loadDocument(id),
  };
}

const listKinds = ({ pages }) => pages.map(({ modules }) => modules.map(({ kind }) => kind));

test('saves the bank in a free area', async () => {
  const { addBank, loadDocument } = await startWithController('essential');
  expect(await addBank()).toEqual({ status: 'saved' });
  expect(listKinds(await loadDocument())).toEqual([['fader', 'keyswitch']]);
});

test('adds a page when none has room', async () => {
  const { addBank, loadDocument } = await startWithController('pro', { pages: [FULL_PAGE] });
  await addBank();
  const document = await loadDocument();
  expect(document.pages.map(({ name }) => name)).toEqual(['Main', 'Violins']);
  expect(findDocumentProblems(document)).toEqual([]);
});

test('extends a full page when the plan has only one', async () => {
  const { addBank, loadDocument } = await startWithController('essential', { pages: [FULL_PAGE] });
  await addBank();
  expect((await loadDocument()).pages).toMatchObject([
    { height: 67, modules: [{ y: 0 }, { y: 62 }] },
  ]);
});

test('joins unsaved changes without saving them', async () => {
  const { id, editor, addBank, loadDocument } = await startWithController('pro');
  editor.getState().applyEdit(id, (layout) => acceptEdit({ ...layout, baseChannel: 5 }));
  expect(await addBank()).toEqual({ status: 'drafted' });
  const draft = editor.getState().histories.get(id)!.present;
  expect([draft.baseChannel, listKinds(draft)]).toEqual([5, [['fader', 'keyswitch']]]);
  expect(listKinds(await loadDocument())).toEqual([['fader']]);
});

test('leaves a controller above the plan unchanged', async () => {
  const { addBank } = await startWithController('essential', { themeId: 'retro' });
  expect(await addBank()).toEqual({ status: 'locked', feature: 'retroTheme' });
});

import { flushPromises } from '@tests/manualClock';
import { startStores } from '@tests/testStores';
import { createEvent } from '@/core/eventTypes/createEvent';
import { COALESCE_TIMEOUT_MS } from '@/core/editor/history';
import { pasteModules } from '@/core/editor/edits/insertEdits';
import { type ModuleChanges, updateModules } from '@/core/editor/edits/moduleEdits';
import { selectTheme } from '@/core/editor/edits/pageEdits';
import { DRAFT_WRITE_DELAY_MS } from '../draftStorage';

/** Opens the first stored controller, or a new one with the fader "Fader 1". */
async function openEditor(storage?) {
  const app = await startStores('pro', { storage });
  const { library, editor } = app.stores;
  const id = library.getState().entries[0]?.controller.id ?? (await app.addController());
  const [page] = (await library.getState().loadDocument(id)).pages;
  const getSaved = () => library.getState().documents.get(id);
  const getDraft = () => editor.getState().histories.get(id)?.present;
  return {
    ...app,
    ...editor.getState(),
    id,
    page,
    library: library.getState(),
    storage: app.services.storage,
    getSaved,
    getDraft,
    getShownFader: () => (getDraft() ?? getSaved()).pages[0].modules[0],
    editFader: (changes: ModuleChanges, coalesceKey?: string) =>
      editor
        .getState()
        .applyEdit(id, updateModules(page.id, [page.modules[0].id], changes), coalesceKey),
    async waitForDraftWrite() {
      app.clock.advance(DRAFT_WRITE_DELAY_MS + 20);
      await flushPromises();
    },
    async listDraftKeys() {
      await flushPromises();
      return (await app.services.storage.listKeys()).filter((key) => key.startsWith('draft'));
    },
  };
}

describe('undo', () => {
  test('returns to the saved layout', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.undoEdit(editor.id);
    expect(editor.getDraft().pages).toBe(editor.getSaved().pages);
  });

  test('is reverted by redo', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.undoEdit(editor.id);
    editor.redoEdit(editor.id);
    expect(editor.getShownFader().label).toBe('Volume');
  });

  test('takes back quick keystrokes in one field as one step', async () => {
    const editor = await openEditor();
    for (const label of ['V', 'Vo', 'Vol']) editor.editFader({ label }, 'label');
    editor.undoEdit(editor.id);
    expect(editor.getShownFader().label).toBe('Fader 1');
  });

  test('keeps keystrokes before a pause as their own step', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'V' }, 'label');
    editor.clock.advance(COALESCE_TIMEOUT_MS + 1);
    editor.editFader({ label: 'Vo' }, 'label');
    editor.undoEdit(editor.id);
    expect(editor.getShownFader().label).toBe('V');
  });

  test('brings back a discarded draft', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.discardDraft(editor.id);
    editor.undoEdit(editor.id);
    expect(editor.getShownFader().label).toBe('Volume');
  });
});

describe('a draft', () => {
  test('is restored after a restart, with the saved controller unchanged', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume', min: 127 });
    await editor.waitForDraftWrite();
    const restarted = await openEditor(editor.storage);
    expect(restarted.getShownFader()).toMatchObject({ label: 'Volume', min: 127 });
    expect(restarted.getSaved().pages[0].modules[0].label).toBe('Fader 1');
  });

  test('is written at once when the app goes to the background', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.services.windows.setAppActive(false);
    await flushPromises();
    expect((await openEditor(editor.storage)).getShownFader().label).toBe('Volume');
  });

  test.each([
    ['it is saved', (editor) => editor.saveDraft(editor.id)],
    ['it is discarded', (editor) => editor.discardDraft(editor.id)],
    ['its controller is deleted', (editor) => editor.library.deleteController(editor.id)],
  ])('leaves storage when %s', async (_name, runAction) => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    await editor.waitForDraftWrite();
    await runAction(editor);
    expect(await editor.listDraftKeys()).toEqual([]);
  });

  test('that is damaged is reported and moved aside, and editing continues', async () => {
    const editor = await openEditor();
    await editor.storage.writeValue(`draft/${editor.id}`, '{broken');
    const restarted = await openEditor(editor.storage);
    restarted.editFader({ label: 'Volume' });
    await restarted.waitForDraftWrite();
    const keptKeys = (await editor.storage.listKeys()).filter((key) => key.startsWith('damaged/'));
    expect(await editor.storage.readValues(keptKeys)).toEqual(['{broken']);
    expect(restarted.stores.storage.getState().damagedRecordNames).toHaveLength(1);
    expect((await openEditor(editor.storage)).getShownFader().label).toBe('Volume');
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'is whole after a save that is interrupted at write %i',
    async (writeCount) => {
      const editor = await openEditor();
      editor.editFader({ label: 'Older' });
      await editor.waitForDraftWrite();
      editor.editFader({ label: 'Newer' });
      editor.storage.remainingWriteCount = writeCount;
      await editor.saveDraft(editor.id);
      await flushPromises();
      editor.storage.remainingWriteCount = Infinity;
      // The draft's page and its manifest are the first two writes.
      const expectedLabel = writeCount < 2 ? 'Older' : 'Newer';
      expect((await openEditor(editor.storage)).getShownFader().label).toBe(expectedLabel);
    }
  );

  test('that equals the saved controller is dropped after a restart', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.storage.remainingWriteCount = 5;
    await editor.saveDraft(editor.id);
    editor.storage.remainingWriteCount = Infinity;
    expect(await editor.listDraftKeys()).not.toEqual([]);
    expect((await openEditor(editor.storage)).getDraft()).toBeUndefined();
  });
});

describe('Save', () => {
  test('keeps the name, ports, notes and presets that changed meanwhile', async () => {
    const editor = await openEditor();
    editor.applyEdit(editor.id, selectTheme('modern'));
    const presets = [{ id: 'preset', slot: 1, name: 'Lead', values: {} }];
    await editor.library.renameController(editor.id, 'Renamed');
    await editor.library.configurePorts(editor.id, { midiOutPort: 'port' });
    await editor.library.updateDocument(editor.id, (document) => ({
      ...document,
      controller: { ...document.controller, notes: 'Read me' },
      presets,
    }));
    await editor.saveDraft(editor.id);
    expect(editor.getSaved()).toMatchObject({
      controller: {
        themeId: 'modern',
        name: 'Renamed',
        destinations: [{ midiOutPort: 'port' }],
        notes: 'Read me',
      },
      presets,
    });
  });

  test('keeps a module field that another screen changed meanwhile', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    const modules = [{ ...editor.page.modules[0], isExcludedFromPresets: true }];
    await editor.library.updateDocument(editor.id, (document) => ({
      ...document,
      pages: [{ ...editor.page, modules }],
    }));
    await editor.saveDraft(editor.id);
    expect(editor.getSaved().pages[0].modules[0]).toMatchObject({
      label: 'Volume',
      isExcludedFromPresets: true,
    });
  });

  test('keeps an edit that is made while it writes as a draft', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Saved' });
    const saving = editor.saveDraft(editor.id);
    editor.editFader({ label: 'Later' });
    await saving;
    const restarted = await openEditor(editor.storage);
    expect(restarted.getSaved().pages[0].modules[0].label).toBe('Saved');
    expect(restarted.getShownFader().label).toBe('Later');
  });

  test('lists every invalid event and commits nothing', async () => {
    const editor = await openEditor();
    const saved = editor.getSaved();
    editor.editFader({
      events: [
        createEvent('valid', 'cc'),
        createEvent('sysex', 'sysex', { sysexHex: 'F0 80 F7' }),
        createEvent('osc', 'osc', { oscAddress: 'a/b' }),
      ],
    });
    expect(await editor.saveDraft(editor.id)).toMatchObject({
      status: 'invalid',
      problems: [
        { location: 'Fader 1 · event 2, SysEx', target: { eventId: 'sysex' } },
        { location: 'Fader 1 · event 3, OSC', target: { eventId: 'osc' } },
      ],
    });
    expect(editor.getSaved()).toBe(saved);
  });

  test('reports a full disk', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.storage.remainingWriteCount = 0;
    expect(await editor.saveDraft(editor.id)).toEqual({ status: 'failed' });
  });

  test('is completed by Retry after a full disk', async () => {
    const editor = await openEditor();
    editor.editFader({ label: 'Volume' });
    editor.storage.remainingWriteCount = 0;
    await editor.saveDraft(editor.id);
    editor.storage.remainingWriteCount = Infinity;
    await editor.stores.storage.getState().retryWrites();
    expect((await openEditor(editor.storage)).getSaved().pages[0].modules[0].label).toBe('Volume');
  });
});

test('the clipboard pastes into another controller', async () => {
  const editor = await openEditor();
  editor.copyToClipboard(editor.page.modules);
  const otherId = await editor.addController();
  const [otherPage] = (await editor.library.loadDocument(otherId)).pages;
  const { clipboard } = editor.stores.editor.getState();
  const result = editor.applyEdit(otherId, pasteModules(otherPage.id, clipboard));
  expect(result.layout.pages[0].modules).toHaveLength(2);
});

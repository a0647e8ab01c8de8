import { createFixtureId } from '@tests/modularFixtures';
import { playModules } from '@tests/modularHarness';
import { copyDocument } from '@/core/document/copyWithNewIds';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { getEntryListChanges } from '@/core/editor/edits/keyswitchEntries';
import { storePreset } from '../presetEdits';

/** A bank whose default is Staccato, with Tremolo selected and stored in slot 1. */
function playBank() {
  const entries = ['Legato', 'Staccato', 'Tremolo', 'Pizzicato'].map((label, index) =>
    createKeyswitchEntry(createFixtureId, label, 24 + index)
  );
  const keyswitch = { mode: 'tap', entries } as const;
  const play = playModules(['keyswitch', 'Bank', { keyswitch, defaultValues: [1] }]);
  play.tap('Tremolo');
  const preset = { id: 'preset', slot: 1, name: 'Verse', values: play.model.getPresetValues() };
  const document = storePreset(play.document, preset);
  const [page] = document.pages;
  const [bank] = page.modules;
  const editedBank = { ...bank, ...getEntryListChanges(bank, entries.slice(1)) };
  return {
    ...play,
    document,
    editedBank,
    deleteFirstEntry: () =>
      play.model.setDocument({ ...document, pages: [{ ...page, modules: [editedBank] }] }),
    getSelectedLabel() {
      const { module, selectedIndex } = play.model.findModuleState(bank.id);
      return module.keyswitch.entries[selectedIndex].label;
    },
  };
}

describe('after an earlier entry is deleted', () => {
  test('a preset recalls the same entry', () => {
    const play = playBank();
    play.tap('Legato');
    play.deleteFirstEntry();
    play.model.recallPreset(1);
    expect(play.getSelectedLabel()).toBe('Tremolo');
  });

  test('the same entry stays selected', () => {
    const play = playBank();
    play.deleteFirstEntry();
    expect(play.getSelectedLabel()).toBe('Tremolo');
  });

  test('stored live values restore the same entry', () => {
    const play = playBank();
    const liveState = play.model.getLiveState();
    play.tap('Legato');
    play.deleteFirstEntry();
    play.model.restoreLiveState(liveState);
    expect(play.getSelectedLabel()).toBe('Tremolo');
  });

  test('the default is the same entry', () => {
    const { keyswitch, defaultValues } = playBank().editedBank;
    expect(keyswitch.entries[defaultValues[0]].label).toBe('Staccato');
  });
});

test('the preset of a copied controller names an entry of the copied bank', () => {
  const { pages, presets } = copyDocument(playBank().document, createFixtureId, '');
  const [{ id, keyswitch }] = pages[0].modules;
  expect(presets[0].values[id]).toEqual([keyswitch.entries[2].id]);
});

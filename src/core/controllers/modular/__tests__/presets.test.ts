import {
  createModularDocument,
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  playModules,
  playPages,
} from '@tests/modularHarness';
import { createKeyboardFields, PITCH_WHEEL } from '@/content/starters/starterBuilder';
import type { ControllerDocument } from '@/core/document/documentSchema';
import {
  clearPreset,
  findAdjacentPreset,
  renamePreset,
  setPresetExclusion,
  storePreset,
} from '../presetEdits';

const VOLUME: ModuleSpec = ['fader', 'Volume', { cc: 7, defaultValues: [100] }];
const createPreset = (slot: number, values = {}) => ({
  id: `preset-${slot}`,
  slot,
  name: 'Verse',
  values,
});

/** Stores the current values in slot 1, applies `edit`, and forgets what was sent. */
function storeSlot(
  play: ReturnType<typeof playModules>,
  edit = (document: ControllerDocument) => document
) {
  play.model.setDocument(
    edit(storePreset(play.document, createPreset(1, play.model.getPresetValues())))
  );
  play.sentMidi.length = 0;
}

describe('recall', () => {
  test('restores and sends every axis', () => {
    const play = playModules(VOLUME, ['xy', 'Space', { cc: [12, 13], defaultValues: [1, 2] }]);
    storeSlot(play);
    play.receive('B0 07 00', 'B0 0C 7F', 'B0 0D 7F');
    play.model.recallPreset(1);
    expect([play.getValue('Volume'), play.sentMidi]).toEqual([
      100,
      ['B0 07 64', 'B0 0C 01', 'B0 0D 02'],
    ]);
  });

  test('keeps the 14 bits of a fader whose own range has 7', () => {
    const play = playModules(['fader', 'Bend', { events: [{ type: 'pitchBend' }] }]);
    play.receive('E0 11 22');
    storeSlot(play);
    play.receive('E0 00 00');
    play.model.recallPreset(1);
    expect(play.sentMidi).toEqual(['E0 11 22']);
  });

  test('never triggers sounding notes, transport or momentary buttons', () => {
    const lit = { buttonMode: 'toggle' as const, defaultValues: [127] };
    const play = playModules(
      ['button', 'Drone', { ...lit, events: [{ type: 'note' }] }],
      ['button', 'Run', { ...lit, events: [{ type: 'mmc' }, { type: 'realtime' }] }],
      ['button', 'Sustain', { cc: 64 }]
    );
    storeSlot(play);
    play.model.recallPreset(1);
    expect(play.sentMidi).toEqual([]);
  });

  test('ends the note of a toggle that it turns off', () => {
    const play = playModules([
      'button',
      'Drone',
      { buttonMode: 'toggle', events: [{ type: 'note' }] },
    ]);
    storeSlot(play);
    play.tap('Drone');
    play.model.recallPreset(1);
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('sends a Program Change ahead of the values that it would replace', () => {
    const play = playModules(VOLUME, ['stepper', 'Patch', { events: [{ type: 'programChange' }] }]);
    storeSlot(play);
    play.model.recallPreset(1);
    expect(play.sentMidi).toEqual(['C0 00', 'B0 07 64']);
  });

  test('ends on the lit member of an exclusive group that shares a CC', () => {
    const createOption = (label: string, fixedValue: number, defaultValue: number): ModuleSpec => [
      'button',
      label,
      {
        buttonMode: 'toggle',
        exclusiveGroup: 'Wave',
        defaultValues: [defaultValue],
        events: [{ type: 'cc', valueMode: 'fixed', fixedValue }],
      },
    ];
    const play = playModules(createOption('Saw', 10, 127), createOption('Square', 20, 0));
    storeSlot(play);
    play.model.recallPreset(1);
    expect([play.sentMidi.at(-1), play.isChecked('Saw')]).toEqual(['B0 01 0A', true]);
  });

  test('leaves a module alone that was excluded after the store', () => {
    const play = playModules(VOLUME);
    storeSlot(play, (document) =>
      setPresetExclusion(document, document.pages[0]!.modules[0]!.id, true)
    );
    play.receive('B0 07 05');
    play.model.recallPreset(1);
    expect([play.getValue('Volume'), play.sentMidi]).toEqual([5, []]);
  });

  test('leaves a touched control under the finger', () => {
    const play = playModules(VOLUME);
    storeSlot(play);
    play.press('Volume');
    play.move('Volume', 0.5, -2);
    play.model.recallPreset(1);
    expect(play.getValue('Volume')).toBe(127);
  });

  test('works after modules were added and deleted', () => {
    const play = playModules(VOLUME, ['knob', 'Deleted', { cc: 20 }]);
    const added = createModuleRow([['knob', 'Added', { cc: 21 }]]);
    storeSlot(play, (document) => ({
      ...document,
      pages: [createWidePage([document.pages[0]!.modules[0]!, ...added])],
    }));
    play.model.recallPreset(1);
    expect(play.sentMidi).toEqual(['B0 07 64']);
  });

  describe('of 500 values', () => {
    function startRecall() {
      const specs = Array.from({ length: 500 }, (_, index): ModuleSpec => [
        'fader',
        `F${index}`,
        {
          defaultValues: [1],
          events: [{ type: 'cc', number: index % 100, channel: 1 + Math.floor(index / 100) }],
        },
      ]);
      const play = playModules(...specs);
      storeSlot(play);
      play.model.recallPreset(1);
      return play;
    }

    test('is paced at about one message per millisecond on 17 ms frames', () => {
      const play = startRecall();
      play.clock.advance(170);
      expect(play.sentMidi).toHaveLength(220);
      play.clock.advance(340);
      expect(new Set(play.sentMidi).size).toBe(500);
    });

    test('sends its first batch before it shows the last value', () => {
      const play = startRecall();
      play.model.cancelScheduledOutput();
      play.sentMidi.length = 0;
      let sentCountAtLastChange = 0;
      play.model.onModuleChange(() => (sentCountAtLastChange = play.sentMidi.length));
      play.model.recallPreset(1);
      expect(sentCountAtLastChange).toBe(50);
    });

    test('is not undone by feedback that arrives before a value is sent', () => {
      const play = startRecall();
      play.receive('B4 63 7F');
      play.clock.advance(1000);
      expect(play.sentMidi.at(-1)).toBe('B4 63 01');
    });

    test('that a lost port cancelled does not delay the next recall', () => {
      const play = startRecall();
      play.model.cancelScheduledOutput();
      play.model.recallPreset(1);
      expect(play.sentMidi).toHaveLength(100);
    });

    test('stops at Panic', () => {
      const play = startRecall();
      play.model.releaseAll();
      play.clock.advance(1000);
      expect(play.sentMidi).toHaveLength(50);
    });
  });
});

test('Send all values covers every page, also modules that presets exclude', () => {
  const rows: ModuleSpec[][] = [
    [['fader', 'Pitch', PITCH_WHEEL]],
    [['fader', 'Volume', { cc: 7, isExcludedFromPresets: true }]],
  ];
  const play = playPages(rows.map((specs) => createWidePage(createModuleRow(specs))));
  play.model.sendAllValues();
  expect(play.sentMidi).toEqual(['E0 00 40', 'B0 07 00']);
});

describe('an incoming Program Change', () => {
  const pages = [
    createWidePage(
      createModuleRow([VOLUME, ['stepper', 'Patch', { events: [{ type: 'programChange' }] }]])
    ),
    createWidePage([]),
  ];

  test('selects a page', () => {
    const play = playPages(pages, { programChangeTarget: 'page' });
    const listener = jest.fn();
    play.model.onPageRequest(listener);
    play.receive('C0 01', 'C0 02', 'C1 00');
    expect(listener.mock.calls).toEqual([[pages[1]!.id]]);
  });

  test('recalls a preset without sending a Program Change that could loop', () => {
    const play = playPages(pages, { programChangeTarget: 'preset' });
    storeSlot(play);
    play.receive('C0 00');
    expect([play.model.getPresetSlot(), play.sentMidi]).toEqual([1, ['B0 07 64']]);
  });

  test('recalls nothing by default', () => {
    const play = playPages(pages);
    storeSlot(play);
    play.receive('C0 00');
    expect(play.sentMidi).toEqual([]);
  });
});

describe('live state', () => {
  const pages = [
    createWidePage(
      createModuleRow([VOLUME, ['keyboard', 'Keys', createKeyboardFields(60, 12, true)]])
    ),
  ];

  test('restores values, octave, page and preset without sending', () => {
    const first = playPages(pages);
    first.dragToEnd('Volume');
    first.tap('Keys octave down');
    first.model.setLastPageId('page-2');
    first.model.setPresetSlot(12);
    const second = playPages(pages);
    second.model.restoreLiveState!(JSON.parse(JSON.stringify(first.model.getLiveState!())));
    expect([
      second.getValue('Volume'),
      second.getVisual('Keys C3'),
      second.model.getLastPageId(),
      second.model.getPresetSlot(),
      second.sentMidi,
    ]).toMatchObject([127, { firstNote: 48 }, 'page-2', 12, []]);
  });

  test('ignores data of another shape', () => {
    const play = playPages(pages);
    play.model.restoreLiveState!({ values: 'damaged' });
    expect(play.getValue('Volume')).toBe(100);
  });

  test('keeps the value of a module that an edit moves', () => {
    const play = playPages(pages);
    play.dragToEnd('Volume');
    const page = { ...pages[0]!, modules: [{ ...pages[0]!.modules[0]!, y: 5 }] };
    play.model.setDocument({ ...play.document, pages: [page] });
    play.showPage(page);
    expect(play.getValue('Volume')).toBe(127);
  });
});

describe('preset edits', () => {
  const document = {
    ...createModularDocument([createWidePage([])]),
    presets: [createPreset(3), createPreset(128)],
  };

  test.each([0, 129, 1.5])('refuse slot %s', (slot) => {
    expect(() => storePreset(document, createPreset(slot))).toThrow(
      'slot must be an integer in 1..128'
    );
  });

  test('rename one slot', () => {
    expect(renamePreset(document, 3, 'Chorus').presets.map(({ name }) => name)).toEqual([
      'Chorus',
      'Verse',
    ]);
  });

  test('clear one slot', () => {
    expect(clearPreset(document, 3).presets).toEqual([createPreset(128)]);
  });

  test.each([
    [3, 1, 128],
    [128, 1, 3],
    [3, -1, 128],
    [undefined, 1, 3],
  ] as const)('step from slot %s by %i to slot %i', (slot, direction, expected) => {
    expect(findAdjacentPreset(document.presets, slot, direction)?.slot).toBe(expected);
  });
});

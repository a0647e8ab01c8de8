import { createFixtureId } from '@tests/modularFixtures';
import {
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  playModules,
  playPages,
} from '@tests/modularHarness';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { storePreset } from '../presetEdits';

function createBank(mode: 'tap' | 'latch'): ModuleSpec {
  const entries = ['Legato', 'Pizzicato'].map((label, note) =>
    createKeyswitchEntry(createFixtureId, label, note)
  );
  return ['keyswitch', 'Bank', { keyswitch: { mode, entries } }];
}

const createToggle = (label: string, fields): ModuleSpec => [
  'button',
  label,
  { buttonMode: 'toggle', ...fields },
];

function storeValues(play) {
  const values = play.model.getPresetValues();
  play.model.setDocument(storePreset(play.document, { id: 'a', slot: 1, name: 'A', values }));
}

/** Returns what the recall sent. */
function recallValues(play) {
  play.clock.advance(100);
  play.sentMidi.length = 0;
  play.model.recallPreset(1);
  return play.sentMidi;
}

describe('a tap bank', () => {
  test('sends the keyswitch that a recall selects', () => {
    const play = playModules(createBank('tap'));
    play.tap('Pizzicato');
    storeValues(play);
    play.tap('Legato');
    expect([recallValues(play), play.isChecked('Pizzicato')]).toEqual([
      ['90 01 64', '80 01 00'],
      true,
    ]);
  });

  test('sends its keyswitch with Send all values', () => {
    const play = playModules(createBank('tap'));
    play.model.sendAllValues();
    expect(play.sentMidi).toEqual(['90 00 64', '80 00 00']);
  });
});

describe('a recall does not show what it will not send:', () => {
  test.each([
    ['a sounding note', { type: 'note' }],
    ['transport', { type: 'mmc', mmcCommand: 'play' }],
  ])('a toggle with %s', (_name, event) => {
    const play = playModules(createToggle('Run', { events: [event] }));
    play.tap('Run');
    storeValues(play);
    play.tap('Run');
    expect([recallValues(play), play.isChecked('Run')]).toEqual([[], false]);
  });

  test('the note of a latch bank', () => {
    const play = playModules(createBank('latch'));
    play.tap('Pizzicato');
    storeValues(play);
    play.tap('Legato');
    expect([recallValues(play), play.isChecked('Legato')]).toEqual([[], true]);
  });

  test.each([
    ['notes', { type: 'note' }],
    ['an event that only receives', { type: 'cc', sends: false }],
  ])('a fader with %s', (_name, event) => {
    const play = playModules(['fader', 'Level', { events: [event] }]);
    storeValues(play);
    play.dragToEnd('Level');
    expect([recallValues(play), play.getValue('Level')]).toEqual([[], 127]);
  });

  test('a program that is left out because a Program Change caused the recall', () => {
    const patch: ModuleSpec = [
      'fader',
      'Patch',
      { events: [{ type: 'programChange', channel: 2 }] },
    ];
    const pages = [createWidePage(createModuleRow([patch]))];
    const play = playPages(pages, { programChangeTarget: 'preset' });
    storeValues(play);
    play.dragToEnd('Patch');
    play.receive('C0 00');
    expect(play.getValue('Patch')).toBe(127);
  });
});

test('a recall ends the note of a toggle that the host turned on', () => {
  const play = playModules(createToggle('Drone', { events: [{ type: 'note' }] }));
  storeValues(play);
  play.receive('90 3C 7F');
  expect([recallValues(play), play.isChecked('Drone')]).toEqual([['80 3C 00'], false]);
});

describe('a recall sends nothing to the address of', () => {
  const excluded: ModuleSpec = ['fader', 'Mod', { cc: 1, isExcludedFromPresets: true }];

  test('an excluded module', () => {
    const play = playModules(excluded, ['knob', 'Twin', { cc: 1 }]);
    storeValues(play);
    play.dragToEnd('Mod');
    expect([recallValues(play), play.getValue('Mod'), play.getValue('Twin')]).toEqual([
      [],
      127,
      127,
    ]);
  });

  test('an excluded module, but recalls the other axis of an XY pad', () => {
    const play = playModules(excluded, ['xy', 'Space', { cc: [1, 2], defaultValues: [0, 5] }]);
    storeValues(play);
    play.dragToEnd('Mod');
    expect([recallValues(play), play.getValue('Space X')]).toEqual([['B0 02 05'], 127]);
  });

  test('a touched module', () => {
    const play = playModules(['fader', 'Mod', { cc: 1 }], ['knob', 'Twin', { cc: 1 }]);
    storeValues(play);
    play.press('Mod');
    play.move('Mod', 0.5, -2);
    expect(recallValues(play)).toEqual([]);
  });
});

test('a recall lights no second member beside an excluded one of an exclusive group', () => {
  const play = playModules(
    createToggle('Saw', { cc: 20, exclusiveGroup: 'Wave' }),
    createToggle('Square', { cc: 21, exclusiveGroup: 'Wave', isExcludedFromPresets: true })
  );
  play.tap('Saw');
  storeValues(play);
  play.tap('Square');
  recallValues(play);
  expect([play.isChecked('Saw'), play.isChecked('Square')]).toEqual([false, true]);
});

describe('the delayed event of a recall', () => {
  function startRecall() {
    const play = playModules(['fader', 'Level', { events: [{ type: 'cc', delayMs: 50 }] }]);
    storeValues(play);
    recallValues(play);
    return play;
  }

  test('is sent after leaving', () => {
    const play = startRecall();
    play.model.setOnScreen(false);
    play.clock.advance(100);
    expect(play.sentMidi).toEqual(['B0 01 00']);
  });

  test('is sent before the background stops timers', () => {
    const play = startRecall();
    play.model.flushScheduledOutput();
    expect(play.sentMidi).toEqual(['B0 01 00']);
  });
});

describe('a module with startsUnknown', () => {
  const playUnknown = () => playModules(['knob', 'Cutoff', { cc: 74, startsUnknown: true }]);

  test('shows a dash', () => {
    expect(playUnknown().getVisual('Cutoff').valueText).toBe('–');
  });

  test('is left out of presets and Send all values', () => {
    const play = playUnknown();
    play.model.sendAllValues();
    expect([play.sentMidi, play.model.getPresetValues()]).toEqual([[], {}]);
  });

  test('is known once the host reports it, even at its default', () => {
    const play = playUnknown();
    play.receive('B0 4A 00');
    play.model.sendAllValues();
    expect([play.sentMidi, Object.values(play.model.getLiveState().values)]).toEqual([
      ['B0 4A 00'],
      [[0]],
    ]);
  });
});

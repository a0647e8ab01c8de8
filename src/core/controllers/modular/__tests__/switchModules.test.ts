import { createFixtureId, createLargeBank } from '@tests/modularFixtures';
import {
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  openPageWindow,
  playModules,
  playPages,
} from '@tests/modularHarness';
import { createKeyboardFields, listChordEvents } from '@/content/starters/starterBuilder';
import { changeController } from '@tests/changeController';
import { createKeyswitchEntry, describeKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { listSearchableBanks, searchKeyswitches } from '../keyswitchSearch';

const KEYBOARD: ModuleSpec = [
  'keyboard',
  'Keys',
  { ...createKeyboardFields(60, 17, true), isVelocitySensitive: false },
];

describe('button', () => {
  test('sends on and off when it is momentary', () => {
    const play = playModules(['button', 'Sustain', { cc: 64 }]);
    play.tap('Sustain');
    expect(play.sentMidi).toEqual(['B0 40 7F', 'B0 40 00']);
  });

  test('sends a command once per tap', () => {
    const play = playModules(['button', 'Play', { events: [{ type: 'mmc' }] }]);
    play.tap('Play');
    expect(play.sentMidi).toEqual(['F0 7F 7F 06 02 F7']);
  });

  test('alternates when it is a toggle', () => {
    const play = playModules(['button', 'Mute', { cc: 80, buttonMode: 'toggle' }]);
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) play.tap('Mute');
    expect(play.sentMidi).toEqual(['B0 50 7F', 'B0 50 00', 'B0 50 7F']);
  });

  test('sends press when a toggle turns on and release when it turns off', () => {
    const play = playModules([
      'button',
      'Run',
      {
        buttonMode: 'toggle',
        events: [
          { type: 'realtime', trigger: 'press' },
          { type: 'realtime', trigger: 'release', realtimeCommand: 'stop' },
        ],
      },
    ]);
    play.tap('Run');
    play.tap('Run');
    expect(play.sentMidi).toEqual(['FA', 'FC']);
  });

  test('keeps a CC toggle on when everything is released', () => {
    const play = playModules(['button', 'Mute', { cc: 80, buttonMode: 'toggle' }]);
    play.tap('Mute');
    play.model.releaseAll();
    expect([play.sentMidi, play.isChecked('Mute')]).toEqual([['B0 50 7F'], true]);
  });

  test('turns a note toggle off when everything is released', () => {
    const play = playModules([
      'button',
      'Drone',
      { buttonMode: 'toggle', events: [{ type: 'note' }] },
    ]);
    play.tap('Drone');
    play.model.releaseAll();
    expect([play.sentMidi, play.isChecked('Drone')]).toEqual([['90 3C 7F', '80 3C 00'], false]);
  });

  test('turns off the lit member of its exclusive group first', () => {
    const group = { buttonMode: 'toggle', exclusiveGroup: 'Scene' } as const;
    const play = playModules(
      ['button', 'A', { ...group, cc: 80, defaultValues: [127] }],
      ['button', 'B', { ...group, cc: 81 }]
    );
    play.tap('B');
    expect(play.sentMidi).toEqual(['B0 50 00', 'B0 51 7F']);
  });

  test('cycles through its step list', () => {
    const stepList = [0, 40, 90].map((value) => ({ label: `Level ${value}`, value }));
    const play = playModules(['button', 'Drive', { cc: 20, stepList }]);
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) play.tap('Drive');
    expect(play.sentMidi).toEqual(['B0 14 28', 'B0 14 5A', 'B0 14 00']);
  });

  test('ends a note that its release trigger starts', () => {
    const play = playModules([
      'button',
      'Lift',
      { events: [{ type: 'note', trigger: 'release', valueMode: 'fixed', fixedValue: 64 }] },
    ]);
    play.tap('Lift');
    expect(play.sentMidi).toEqual(['90 3C 40', '80 3C 00']);
  });
});

describe('pad', () => {
  test('is louder toward its top', () => {
    const play = playModules(['pad', 'Kick', { events: [{ type: 'note', number: 36 }] }]);
    play.tap('Kick', 0.5, 0.999);
    play.tap('Kick', 0.5, 0.05);
    expect(play.sentMidi).toEqual(['90 24 1A', '80 24 00', '90 24 7F', '80 24 00']);
  });

  test('strikes again under a second finger, and sounds until the last one lifts', () => {
    const play = playModules(['pad', 'Kick', { events: [{ type: 'note', number: 36 }] }]);
    play.press('Kick', 0.5, 0.05, 0);
    play.press('Kick', 0.5, 0.999, 1);
    play.lift(0);
    expect(play.sentMidi).toEqual(['90 24 7F', '80 24 00', '90 24 1A']);
    play.lift(1);
    expect(play.sentMidi.at(-1)).toBe('80 24 00');
  });

  test('keeps a note sounding while another pad still holds it', () => {
    const play = playModules(
      ['pad', 'C', { events: listChordEvents([60, 64]) }],
      ['pad', 'Em', { events: listChordEvents([64, 67]) }]
    );
    play.press('C', 0.5, 0.05, 0);
    play.press('Em', 0.5, 0.05, 1);
    play.lift(0);
    expect(play.sentMidi.slice(4)).toEqual(['80 3C 00']);
  });
});

describe('keyboard', () => {
  const WHITE_KEYS = ['C3', 'D3', 'E3', 'F3', 'G3', 'A3', 'B3', 'C4', 'D4', 'E4'];
  const listNoteOffs = (messages: string[]) =>
    messages.filter((message) => message.startsWith('80'));

  function holdTenKeys() {
    const play = playModules(KEYBOARD);
    WHITE_KEYS.forEach((name, id) => play.press(`Keys ${name}`, 0.5, 0.9, id));
    return play;
  }

  test('ends the notes of ten fingers when a system gesture cancels them', () => {
    const play = holdTenKeys();
    play.cancelAll();
    expect(new Set(listNoteOffs(play.sentMidi)).size).toBe(10);
  });

  test('ends the notes of ten fingers when the page changes', () => {
    const play = holdTenKeys();
    play.showPage(createWidePage([]));
    expect(new Set(listNoteOffs(play.sentMidi)).size).toBe(10);
  });

  test('ends each note once when a lift follows Panic', () => {
    const play = holdTenKeys();
    play.model.releaseAll();
    play.cancelAll();
    expect(listNoteOffs(play.sentMidi)).toHaveLength(10);
  });

  test('releases the first key when a finger slides to the next', () => {
    const play = playModules(KEYBOARD);
    play.press('Keys C3', 0.5, 0.9);
    play.move('Keys D3', 0.5, 0.9);
    play.lift();
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00', '90 3E 7F', '80 3E 00']);
  });

  test('keeps the first key when glide is off', () => {
    const keyboard = { firstNote: 60, keyCount: 12, hasGlide: false, hasOctaveButtons: false };
    const play = playModules(['keyboard', 'Keys', { ...KEYBOARD[2], keyboard }]);
    play.press('Keys C3', 0.5, 0.9);
    play.move('Keys D3', 0.5, 0.9);
    expect(play.sentMidi).toEqual(['90 3C 7F']);
  });

  test('ends the note that started when the octave changes under a finger', () => {
    const play = playModules(KEYBOARD);
    play.press('Keys C3', 0.5, 0.9, 1);
    play.tap('Keys octave up');
    play.lift(1);
    play.tap('Keys C3', 0.5, 0.9);
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00', '90 48 7F', '80 48 00']);
  });

  test('ends a note on its own channel when the base channel changes', () => {
    const play = playModules(KEYBOARD);
    play.press('Keys C3', 0.5, 0.9);
    play.model.setDocument({
      ...play.document,
      controller: changeController(play.document.controller, { baseChannel: 2 }),
    });
    play.lift();
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('is redrawn for a received note once an octave shift brings it into range', () => {
    const play = playModules(KEYBOARD);
    const invalidate = jest.fn();
    play.receive('90 54 7F');
    play.tap('Keys octave up');
    play.getScene().subscribe(invalidate);
    play.receive('80 54 00');
    expect(invalidate).toHaveBeenCalledTimes(1);
  });

  test('stops shifting before a key would pass note 127', () => {
    const play = playModules(KEYBOARD);
    for (let tapIndex = 0; tapIndex < 9; tapIndex++) play.tap('Keys octave up');
    expect(play.getVisual('Keys C3')).toMatchObject({ firstNote: 108 });
  });

  test('plays while a second finger moves a fader', () => {
    const play = playModules(KEYBOARD, ['fader', 'Mod', { cc: 1 }]);
    play.press('Keys C3', 0.5, 0.9, 1);
    play.dragToEnd('Mod');
    play.lift(1);
    expect(play.sentMidi).toEqual(['90 3C 7F', 'B0 01 7F', '80 3C 00']);
  });

  test('sends the note and the velocity as two OSC arguments', () => {
    const oscArguments = [{ oscArgType: 'i' as const }, { oscArgType: 'f' as const }];
    const play = playModules([
      'keyboard',
      'Keys',
      { ...KEYBOARD[2], events: [{ type: 'osc', oscAddress: '/key', oscArguments }] },
    ]);
    play.tap('Keys D3', 0.5, 0.9);
    expect(play.getSentOsc()).toEqual(['/key 62 1', '/key 62 0']);
  });

  test('keeps the notes of one window when another changes its page', () => {
    const pages = [createWidePage(createModuleRow([KEYBOARD])), createWidePage([])];
    const play = playPages(pages);
    const otherWindow = openPageWindow(play.model, play.clock, pages[0]!);
    play.press('Keys C3', 0.5, 0.9);
    otherWindow.press('Keys D3', 0.5, 0.9);
    otherWindow.showPage(pages[1]!);
    expect(listNoteOffs(play.sentMidi)).toEqual(['80 3E 00']);
  });
});

describe('keyswitch bank', () => {
  function playBank(mode: 'tap' | 'hold' | 'latch') {
    const entries = ['Legato', 'Pizzicato'].map((label, index) =>
      createKeyswitchEntry(createFixtureId, label, 24 + index)
    );
    return playModules(['keyswitch', 'Bank', { keyswitch: { mode, entries } }]);
  }

  test('strikes its note at the fixed velocity in tap mode', () => {
    const play = playBank('tap');
    play.press('Pizzicato');
    expect([play.sentMidi, play.isChecked('Pizzicato')]).toEqual([['90 19 64', '80 19 00'], true]);
  });

  test('holds its note until the lift in hold mode', () => {
    const play = playBank('hold');
    play.press('Pizzicato');
    expect(play.sentMidi).toEqual(['90 19 64']);
    play.lift();
    expect(play.sentMidi).toEqual(['90 19 64', '80 19 00']);
  });

  test('holds its note until the next selection in latch mode', () => {
    const play = playBank('latch');
    play.tap('Pizzicato');
    play.tap('Legato');
    expect(play.sentMidi).toEqual(['90 19 64', '80 19 00', '90 18 64']);
  });

  test('unlatches an entry that is tapped again', () => {
    const play = playBank('latch');
    play.tap('Legato');
    play.tap('Legato');
    expect([play.sentMidi, play.isChecked('Legato')]).toEqual([['90 18 64', '80 18 00'], false]);
  });

  test('shows the note number beside the note name', () => {
    expect(playBank('tap').getVisual('Legato')).toMatchObject({
      entries: [{ detail: 'C0 · 24' }, { detail: 'C#0 · 25' }],
    });
  });

  test('names notes by the middle C setting', () => {
    const entry = createKeyswitchEntry(createFixtureId, 'Legato', 24);
    expect(describeKeyswitchEntry(entry, 'C4')).toBe('C1 · 24');
  });

  describe('with 512 entries', () => {
    const page = createWidePage([createLargeBank(512)]);

    test('scrolls on a drag without selecting', () => {
      const play = playPages([page]);
      play.dragToEnd('Articulations');
      expect([play.sentMidi, play.getVisual('Articulations')]).toMatchObject([
        [],
        { scrollOffset: 1476 },
      ]);
    });

    test('selects on a tap', () => {
      const play = playPages([page]);
      play.tap('Articulations', 0.2, 0.01);
      expect(play.sentMidi).toEqual(['90 01 64', '80 01 00']);
    });

    test('scrolls to an entry that the host selects', () => {
      const play = playPages([page]);
      play.receive('93 7F 64');
      expect(play.getVisual('Articulations')).toMatchObject({
        selectedIndex: 511,
        scrollOffset: 3815,
      });
    });

    test('finds entries by words in any order', () => {
      const matches = searchKeyswitches(listSearchableBanks([page]), 'PIZZ 259 cellos', 'C3');
      expect(matches.map(({ entryIndex }) => entryIndex)).toEqual([258]);
    });
  });
});

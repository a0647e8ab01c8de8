import { createFixtureId } from '@tests/modularFixtures';
import { type ModuleSpec, playModules } from '@tests/modularHarness';
import { createKeyboardFields, type StarterEvent } from '@/content/starters/starterBuilder';
import { createEvent } from '@/core/eventTypes/createEvent';
import type { OscArgument } from '@/core/eventTypes/eventSchema';
import { encodeOscMessage, type OscValue } from '@/core/protocols/osc/oscPackets';

const VOLUME: ModuleSpec = ['fader', 'Volume', { cc: 7 }];
const playFineFader = (event: StarterEvent) =>
  playModules(['fader', 'Fine', { max: 16383, events: [event] }]);

describe('MIDI feedback', () => {
  test('moves a fader and sends nothing', () => {
    const play = playModules(VOLUME, ['knob', 'Copy', { cc: [7, 8] }]);
    play.receive('B0 07 64');
    play.clock.advance(100);
    expect([play.getValue('Volume'), play.sentMidi]).toEqual([100, []]);
  });

  test('ignores another channel', () => {
    const play = playModules(VOLUME);
    play.receive('B1 07 64');
    expect(play.getValue('Volume')).toBe(0);
  });

  test('ignores an event whose receive switch is off', () => {
    const play = playModules([
      'fader',
      'Volume',
      { events: [{ type: 'cc', number: 7, receives: false }] },
    ]);
    play.receive('B0 07 64');
    expect(play.getValue('Volume')).toBe(0);
  });

  test.each<[string, StarterEvent, string[], number]>([
    ['a pitch bend', { type: 'pitchBend' }, ['E0 01 40'], 8193],
    [
      'a 14-bit CC pair',
      { type: 'cc', number: 1, isHighResolution: true },
      ['B0 01 40', 'B0 21 05'],
      8197,
    ],
    [
      'an LSB without a new MSB',
      { type: 'cc', number: 1, lsbNumber: 9, isHighResolution: true },
      ['B0 01 40', 'B0 09 05', 'B0 09 06'],
      8198,
    ],
    [
      'an NRPN',
      { type: 'nrpn', number: 300 },
      ['B0 63 02', 'B0 62 2C', 'B0 06 40', 'B0 26 05'],
      8197,
    ],
    [
      'a 7-bit RPN',
      { type: 'rpn', isHighResolution: false, max: 127 },
      ['B0 65 00', 'B0 64 00', 'B0 06 7F'],
      16383,
    ],
    [
      'no data entry after a null parameter',
      { type: 'nrpn' },
      ['B0 63 00', 'B0 62 00', 'B0 65 7F', 'B0 64 7F', 'B0 06 7F'],
      0,
    ],
    ['channel aftertouch', { type: 'aftertouch', max: 127 }, ['D0 7F'], 16383],
    [
      'polyphonic aftertouch',
      { type: 'aftertouch', isPolyphonic: true, number: 60, max: 127 },
      ['A0 3C 7F'],
      16383,
    ],
    ['a Program Change', { type: 'programChange', max: 127 }, ['C0 7F'], 16383],
    [
      'the value in a SysEx message',
      { type: 'sysex', max: 127 },
      ['F0 7D 7F F7', 'F0 7E 00 F7'],
      16383,
    ],
  ])('reads %s', (_title, event, messages, expected) => {
    const play = playFineFader(event);
    play.receive(...messages);
    expect(play.getValue('Fine')).toBe(expected);
  });

  test.each(['80 3C 40', '90 3C 00'])('turns a lit button off at %s', (noteOff) => {
    const play = playModules(['button', 'Clip', { events: [{ type: 'note' }] }]);
    play.receive('90 3C 01');
    expect(play.getVisual('Clip')).toMatchObject({ isLit: true });
    play.receive(noteOff);
    expect(play.getVisual('Clip')).toMatchObject({ isLit: false });
  });

  test('lights the keys of a keyboard until the port is lost', () => {
    const play = playModules(['keyboard', 'Keys', createKeyboardFields(60, 12, false)]);
    play.receive('90 3E 40');
    expect(play.getVisual('Keys C3')).toMatchObject({ activeNotes: new Set([62]) });
    play.model.handleDisconnect!();
    expect(play.getVisual('Keys C3')).toMatchObject({ activeNotes: new Set() });
  });

  test('lights only the toggle whose fixed value arrives', () => {
    const createOption = (label: string, fixedValue: number): ModuleSpec => [
      'button',
      label,
      {
        buttonMode: 'toggle',
        events: [{ type: 'cc', trigger: 'press', valueMode: 'fixed', fixedValue }],
      },
    ];
    const play = playModules(createOption('Saw', 0), createOption('Square', 10));
    play.receive('B0 01 00', 'B0 01 0A');
    expect([play.isChecked('Saw'), play.isChecked('Square')]).toEqual([false, true]);
  });

  test('turns off the rest of an exclusive group without sending', () => {
    const group = { buttonMode: 'toggle', exclusiveGroup: 'Scene' } as const;
    const play = playModules(
      ['button', 'A', { ...group, cc: 80, defaultValues: [127] }],
      ['button', 'B', { ...group, cc: 81 }]
    );
    play.receive('B0 51 7F');
    expect([play.isChecked('A'), play.sentMidi]).toEqual([false, []]);
  });
});

describe('keyswitch feedback', () => {
  /** Each entry is a list of [note, velocity]. */
  function playBank(notesByLabel: Record<string, [number, number][]>) {
    const entries = Object.entries(notesByLabel).map(([label, notes]) => ({
      id: createFixtureId(),
      label,
      events: notes.map(([number, fixedValue]) =>
        createEvent(createFixtureId(), 'note', {
          trigger: 'press',
          number,
          valueMode: 'fixed',
          fixedValue,
        })
      ),
    }));
    return playModules(['keyswitch', 'Bank', { keyswitch: { mode: 'tap', entries } }]);
  }

  test('selects by note at any velocity', () => {
    const play = playBank({ A: [[24, 100]], B: [[25, 100]] });
    play.receive('90 19 20', '80 19 00');
    expect(play.isChecked('B')).toBe(true);
  });

  test('selects by velocity among entries on one note', () => {
    const play = playBank({ A: [[24, 1]], B: [[24, 2]], C: [[24, 3]] });
    play.receive('90 18 02');
    expect(play.isChecked('B')).toBe(true);
  });

  test('selects by the whole sequence among entries that end alike', () => {
    const play = playBank({
      A: [
        [1, 100],
        [9, 100],
      ],
      B: [
        [2, 100],
        [9, 100],
      ],
    });
    play.receive('90 01 64', '90 02 64', '90 09 64');
    expect(play.isChecked('B')).toBe(true);
  });
});

describe('during a touch', () => {
  test('feedback waits for the release', () => {
    const play = playModules(VOLUME);
    play.press('Volume');
    play.receive('B0 07 10', 'B0 07 20');
    expect(play.getValue('Volume')).toBe(0);
    play.lift();
    expect([play.getValue('Volume'), play.sentMidi]).toEqual([32, []]);
  });

  test('feedback that is older than the last move is dropped', () => {
    const play = playModules(VOLUME);
    play.press('Volume');
    play.receive('B0 07 10');
    play.move('Volume', 0.5, -2);
    play.lift();
    expect(play.getValue('Volume')).toBe(127);
  });
});

test('a host that echoes one value too low causes no drift over many drags', () => {
  const play = playModules(['fader', 'Volume', { cc: 7, defaultValues: [64] }]);
  for (let dragIndex = 0; dragIndex < 20; dragIndex++) {
    play.press('Volume');
    play.move('Volume', 0.5, 0.4);
    play.move('Volume', 0.5, 0.4999);
    play.lift();
    play.receive(`B0 07 ${(play.getValue('Volume')! - 1).toString(16)}`);
  }
  expect(play.sentMidi.at(-1)).toBe('B0 07 40');
});

describe('controls on one address', () => {
  test('stay in step, and only the touched one sends', () => {
    const play = playModules(VOLUME, ['knob', 'Copy', { cc: [7, 8] }]);
    play.dragToEnd('Volume');
    expect([play.getValue('Copy'), play.sentMidi]).toEqual([127, ['B0 07 7F']]);
  });

  test('stay in step over OSC', () => {
    const fields = { events: [{ type: 'osc' as const }] };
    const play = playModules(['fader', 'A', fields], ['knob', 'B', fields]);
    play.dragToEnd('A');
    expect(play.getValue('B')).toBe(127);
  });

  test('keep a latched note lit when a pad on that note is released', () => {
    const events = [{ type: 'note' as const }];
    const play = playModules(
      ['button', 'Drone', { buttonMode: 'toggle', events }],
      ['pad', 'Root', { events }]
    );
    play.tap('Drone');
    play.tap('Root');
    expect(play.isChecked('Drone')).toBe(true);
  });

  test('do not read relative ticks as values', () => {
    const play = playModules(
      [
        'knob',
        'Jog',
        { isEndless: true, events: [{ type: 'cc', number: 7, relativeMode: 'twosComplement' }] },
      ],
      VOLUME
    );
    play.getElement('Jog').adjust!(-1);
    expect(play.getValue('Volume')).toBe(0);
  });
});

describe('OSC feedback', () => {
  const createOscEvent = (oscAddress: string, ...oscArguments: OscArgument[]): StarterEvent => ({
    type: 'osc',
    oscAddress,
    oscArguments,
  });
  const FLOAT: OscArgument = { oscArgType: 'f' };

  function receiveOsc(
    play: ReturnType<typeof playModules>,
    address: string,
    ...values: (number | string)[]
  ) {
    const args = values.map((value): OscValue =>
      typeof value === 'string' ? { type: 's', value } : { type: 'f', value }
    );
    play.model.receiveOsc!(encodeOscMessage({ address, args }));
  }

  test('moves a fader and sends nothing', () => {
    const play = playModules(['fader', 'Gain', { events: [createOscEvent('/gain', FLOAT)] }]);
    receiveOsc(play, '/gain', 0.25);
    expect([play.getValue('Gain'), play.getSentOsc()]).toEqual([32, []]);
  });

  test('uses constant arguments as part of the address', () => {
    const createStrip = (constant: number): ModuleSpec => [
      'fader',
      `Strip ${constant}`,
      { events: [createOscEvent('/gain', { oscArgType: 'i', constant }, FLOAT)] },
    ];
    const play = playModules(createStrip(1), createStrip(2));
    receiveOsc(play, '/gain', 2, 1);
    expect([play.getValue('Strip 1'), play.getValue('Strip 2')]).toEqual([0, 127]);
  });

  test('gives two arguments to the two axes of an XY pad', () => {
    const play = playModules(['xy', 'Space', { events: [createOscEvent('/xy', FLOAT, FLOAT)] }]);
    receiveOsc(play, '/xy', 1, 0);
    expect([play.getValue('Space X'), play.getValue('Space Y')]).toEqual([127, 0]);
  });

  test('shows a string on a display', () => {
    const play = playModules([
      'display',
      'Track',
      { events: [createOscEvent('/name', { oscArgType: 's' })] },
    ]);
    receiveOsc(play, '/name', 'Lead Vox');
    expect(play.getText('Track')).toBe('Lead Vox');
  });

  test('reaches every address that a pattern matches', () => {
    const play = playModules(
      ...[1, 2, 3].map((number): ModuleSpec => [
        'fader',
        `F${number}`,
        { events: [createOscEvent(`/f/${number}`, FLOAT)] },
      ])
    );
    receiveOsc(play, '/f/[1-2]', 1);
    expect(['F1', 'F2', 'F3'].map(play.getValue)).toEqual([127, 127, 0]);
  });

  test.each([NaN, 'loud'])('leaves a fader alone at the value %s', (value) => {
    const play = playModules([
      'fader',
      'Gain',
      { defaultValues: [50], events: [createOscEvent('/gain', FLOAT)] },
    ]);
    receiveOsc(play, '/gain', value);
    expect(play.getValue('Gain')).toBe(50);
  });
});

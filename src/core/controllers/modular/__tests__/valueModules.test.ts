import { createModuleRow, createWidePage, playModules, playPages } from '@tests/modularHarness';
import { PITCH_WHEEL } from '@/content/starters/starterBuilder';

const WAVES = [
  { label: 'Saw', value: 0 },
  { label: 'Square', value: 10 },
  { label: 'Noise', value: 127, color: '#FFFFFF' },
];

describe('fader', () => {
  test('sends nothing when it opens', () => {
    const { sentMidi, clock } = playModules(['fader', 'Volume', { cc: 7, defaultValues: [100] }]);
    clock.advance(1000);
    expect(sentMidi).toEqual([]);
  });

  test('sends its maximum at the top', () => {
    const play = playModules(['fader', 'Volume', { cc: 7 }]);
    play.dragToEnd('Volume');
    expect(play.sentMidi).toEqual(['B0 07 7F']);
  });

  test('sends on the base channel of the controller', () => {
    const page = createWidePage(createModuleRow([['fader', 'Volume', { cc: 7 }]]));
    const play = playPages([page], { baseChannel: 3 });
    play.dragToEnd('Volume');
    expect(play.sentMidi).toEqual(['B2 07 7F']);
  });

  test('sends nothing for a move within one value', () => {
    const play = playModules(['fader', 'Volume', { cc: 7 }]);
    play.press('Volume');
    play.move('Volume', 0.5, 0.499);
    expect(play.sentMidi).toEqual([]);
  });

  test('skips an event whose send switch is off', () => {
    const play = playModules([
      'fader',
      'Volume',
      { cc: 7, events: [{ type: 'cc', sends: false }] },
    ]);
    play.dragToEnd('Volume');
    expect(play.sentMidi).toEqual(['B0 07 7F']);
  });

  test('follows a horizontal drag when it is horizontal', () => {
    const play = playModules(['fader', 'Pan', { cc: 10, isHorizontal: true }]);
    play.press('Pan');
    play.move('Pan', 2, 0.5);
    expect(play.sentMidi).toEqual(['B0 0A 7F']);
  });

  test('returns to its default on a double tap', () => {
    const play = playModules(['fader', 'Volume', { cc: 7, defaultValues: [100] }]);
    play.dragToEnd('Volume');
    play.tap('Volume');
    play.tap('Volume');
    expect(play.sentMidi.at(-1)).toBe('B0 07 64');
  });

  test('sends its touch and release triggers around the values', () => {
    const events = (['press', 'release'] as const).map((trigger) => ({
      type: 'cc' as const,
      number: 104,
      trigger,
    }));
    const play = playModules(['fader', 'Volume', { cc: 7, events }]);
    play.dragToEnd('Volume');
    expect(play.sentMidi).toEqual(['B0 68 7F', 'B0 07 7F', 'B0 68 00']);
  });

  test('ends a touch note when the touch is cancelled', () => {
    const play = playModules([
      'fader',
      'Volume',
      { events: [{ type: 'note', number: 104, trigger: 'press' }] },
    ]);
    play.press('Volume');
    play.cancelAll();
    expect(play.sentMidi).toEqual(['90 68 7F', '80 68 00']);
  });

  test('springs back to the exact center of a pitch bend', () => {
    const play = playModules(['fader', 'Pitch', PITCH_WHEEL]);
    play.dragToEnd('Pitch');
    expect(play.sentMidi).toEqual(['E0 7F 7F', 'E0 00 40']);
  });

  test('ignores the finger that still holds a spring control after Panic', () => {
    const play = playModules(['fader', 'Pitch', PITCH_WHEEL]);
    play.press('Pitch');
    play.model.releaseAll();
    play.move('Pitch', 0.5, -1);
    expect(play.sentMidi).toEqual(['E0 00 40']);
  });

  test('sends only the values of its step list', () => {
    const play = playModules(['fader', 'Wave', { cc: 70, stepList: WAVES }]);
    play.press('Wave', 0.5, 0.9);
    for (let y = 0.9; y > -0.2; y -= 0.05) play.move('Wave', 0.5, y);
    expect(play.sentMidi).toEqual(['B0 46 0A', 'B0 46 7F']);
  });

  test('spaces the steps of a list evenly, whatever their values', () => {
    const play = playModules(['fader', 'Wave', { stepList: WAVES, defaultValues: [10] }]);
    expect(play.getVisual('Wave')).toMatchObject({ position: 0.5, valueText: 'Square' });
  });

  test('moves for a screen reader', () => {
    const play = playModules(['fader', 'Volume', { cc: 7 }]);
    play.getElement('Volume').adjust!(1);
    expect(play.sentMidi).toEqual(['B0 07 04']);
  });
});

describe('knob', () => {
  test('quantizes to its step count', () => {
    const play = playModules(['knob', 'Mode', { cc: 20, steps: 3 }]);
    play.press('Mode', 0.5, 0.9);
    for (let y = 0.9; y > 0; y -= 0.05) play.move('Mode', 0.5, y);
    expect(play.sentMidi).toEqual(['B0 14 40', 'B0 14 7F']);
  });

  test('wraps an absolute value when it is endless', () => {
    const play = playModules(['knob', 'Jog', { cc: 20, isEndless: true }]);
    play.getElement('Jog').adjust!(-1);
    expect(play.sentMidi).toEqual(['B0 14 7F']);
  });

  test('sends ticks to a relative event when it is endless', () => {
    const play = playModules([
      'knob',
      'Jog',
      { isEndless: true, events: [{ type: 'cc', relativeMode: 'signedBit' }] },
    ]);
    play.press('Jog');
    play.move('Jog', 0.5, 0.6);
    expect(play.sentMidi).toEqual(['B0 01 47']);
  });
});

describe('XY pad', () => {
  test('sends each axis to its own events', () => {
    const play = playModules(['xy', 'Space', { cc: [12, 13] }]);
    play.tap('Space Y', 0.99, 0.99);
    expect(play.sentMidi).toEqual(['B0 0C 7F', 'B0 0D 00']);
  });

  test('sends both axes in one OSC message', () => {
    const oscArguments = [{ oscArgType: 'f' as const }, { oscArgType: 'f' as const }];
    const play = playModules([
      'xy',
      'Space',
      { events: [{ type: 'osc', oscAddress: '/xy', oscArguments }] },
    ]);
    play.tap('Space Y', 0.99, 0.99);
    expect(play.getSentOsc()).toEqual(['/xy 1 0']);
  });

  test('springs back on both axes', () => {
    const play = playModules(['xy', 'Space', { cc: [12, 13], hasSpringReturn: true }]);
    play.tap('Space Y', 0.99, 0.99);
    expect(play.sentMidi.slice(2)).toEqual(['B0 0C 40', 'B0 0D 40']);
  });
});

test('an envelope sends only the stage that is dragged', () => {
  const play = playModules(['envelope', 'Amp', { cc: [73, 75, 79, 72] }]);
  play.press('Amp Release', 0.5, 0.95);
  play.move('Amp Release', 5, 0.95);
  expect(play.sentMidi).toEqual(['B0 48 7F']);
});

describe('stepper', () => {
  const FIELDS = { cc: 16, min: 1, max: 4, defaultValues: [1] };

  test('steps up on its right half', () => {
    const play = playModules(['stepper', 'Voices', FIELDS]);
    play.tap('Voices', 0.9);
    expect(play.sentMidi).toEqual(['B0 10 02']);
  });

  test('repeats while it is held, up to its maximum', () => {
    const play = playModules(['stepper', 'Voices', FIELDS]);
    play.press('Voices', 0.9);
    play.clock.advance(2000);
    expect(play.sentMidi).toEqual(['B0 10 02', 'B0 10 03', 'B0 10 04']);
  });

  test('stops repeating when the touch is cancelled', () => {
    const play = playModules(['stepper', 'Voices', FIELDS]);
    play.press('Voices', 0.9);
    play.cancelAll();
    expect(play.clock.getTimerCount()).toBe(0);
  });

  test('wraps around when that is set', () => {
    const play = playModules(['stepper', 'Voices', { ...FIELDS, wrapsAround: true }]);
    play.tap('Voices', 0.1);
    expect(play.sentMidi).toEqual(['B0 10 04']);
  });
});

describe('display', () => {
  function playBoundDisplay() {
    const [knob] = createModuleRow([['knob', 'Wave', { cc: 70, stepList: WAVES }]]);
    const displays = createModuleRow([['display', 'Readout', { sourceModuleId: knob!.id }]]);
    return { ...playPages([createWidePage(displays), createWidePage([knob!])]), knob };
  }

  test('shows the step name of its source on another page', () => {
    const play = playBoundDisplay();
    play.receive('B0 46 0A');
    expect(play.getText('Readout')).toBe('Square');
  });

  test('is redrawn when its source changes', () => {
    const play = playBoundDisplay();
    const invalidate = jest.fn();
    play.getScene().subscribe(invalidate);
    play.receive('B0 46 0A');
    expect(invalidate.mock.calls).toEqual([[play.getScene().controls[0]!.key]]);
  });

  test('asks for a value for its source when it is tapped', () => {
    const play = playBoundDisplay();
    play.tap('Readout');
    expect(play.onTypeValue.mock.calls[0][0].module).toBe(play.knob);
  });

  test('shows its caption until a value arrives', () => {
    const play = playModules(['display', 'Track', { cc: 20, caption: 'Stopped' }]);
    expect(play.getText('Track')).toBe('Stopped');
    play.receive('B0 14 00');
    expect(play.getText('Track')).toBe('0');
  });

  test('sends a typed value even when it already shows it', () => {
    const play = playModules(['display', 'Program', { events: [{ type: 'programChange' }] }]);
    play.tap('Program');
    play.model.enterPosition(play.onTypeValue.mock.calls[0][0], 0);
    expect(play.sentMidi).toEqual(['C0 00']);
  });
});

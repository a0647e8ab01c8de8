import { playModules } from '@tests/modularHarness';
import { PITCH_WHEEL, type StarterEvent } from '@/content/starters/starterBuilder';

describe('delays', () => {
  const PATCH_EVENTS: StarterEvent[] = [
    { type: 'sysex', trigger: 'press', sysexHex: 'F0 7D 01 F7' },
    { type: 'programChange', trigger: 'press', valueMode: 'fixed', fixedValue: 5, delayMs: 100 },
    { type: 'cc', trigger: 'press', number: 7 },
  ];

  test('hold back the delayed event and those after it', () => {
    const play = playModules(['button', 'Patch', { events: PATCH_EVENTS }]);
    play.tap('Patch');
    play.clock.advance(99);
    expect(play.sentMidi).toEqual(['F0 7D 01 F7']);
    play.clock.advance(20);
    expect(play.sentMidi).toEqual(['F0 7D 01 F7', 'C0 05', 'B0 07 7F']);
  });

  test('keep a release event behind the press events of a quick tap', () => {
    const events: StarterEvent[] = [
      { type: 'realtime', trigger: 'release', realtimeCommand: 'stop' },
      ...PATCH_EVENTS,
    ];
    const play = playModules(['button', 'Patch', { events }]);
    play.tap('Patch');
    play.clock.advance(200);
    expect(play.sentMidi).toEqual(['F0 7D 01 F7', 'C0 05', 'B0 07 7F', 'FC']);
  });

  test('end a delayed note after it starts', () => {
    const play = playModules(['button', 'Echo', { events: [{ type: 'note', delayMs: 100 }] }]);
    play.tap('Echo');
    play.clock.advance(200);
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('are cancelled when everything is released', () => {
    const play = playModules(['button', 'Patch', { events: PATCH_EVENTS }]);
    play.tap('Patch');
    play.model.releaseAll();
    play.clock.advance(200);
    expect(play.sentMidi).toEqual(['F0 7D 01 F7']);
  });

  test('still end a sounding note when they are cancelled', () => {
    const play = playModules(['button', 'Echo', { events: [{ type: 'note', delayMs: 100 }] }]);
    play.press('Echo');
    play.clock.advance(200);
    play.lift();
    play.model.cancelScheduledOutput!();
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });
});

describe('throttle', () => {
  test('sends the first and the last of a burst of moves', () => {
    const play = playModules(['fader', 'Volume', { cc: 7 }]);
    play.press('Volume', 0.5, 0.9);
    for (const y of [200, 150, 100, -100])
      play.router.routeTouches('move', [{ id: 0, x: 180, y }], 0);
    play.clock.advance(20);
    expect(play.sentMidi).toEqual(['B0 07 0A', 'B0 07 7F']);
  });

  test('lets the newest value win between two faders on one address', () => {
    const play = playModules(['fader', 'A', { cc: 7 }], ['fader', 'B', { cc: 7 }]);
    play.press('A', 0.5, 0.9, 0);
    play.press('B', 0.5, 0.9, 1);
    const moves = [
      { id: 0, x: 180, y: 150 },
      { id: 0, x: 180, y: 100 },
      { id: 1, x: 540, y: -100 },
    ];
    play.router.routeTouches('move', moves, 0);
    play.cancelAll();
    expect([play.sentMidi.at(-1), play.getValue('A'), play.getValue('B')]).toEqual([
      'B0 07 7F',
      127,
      127,
    ]);
  });
});

describe('after a port loss', () => {
  function reconnectDuring(play: ReturnType<typeof playModules>, act: () => void) {
    const setConnected = (isConnected: boolean) => {
      play.context.midi.setConnected(isConnected);
      play.model.cancelScheduledOutput!();
    };
    setConnected(false);
    play.sentMidi.length = 0;
    act();
    setConnected(true);
  }

  test('only what was held is released', () => {
    const play = playModules(['button', 'Sustain', { cc: 64 }], ['fader', 'Volume', { cc: 7 }]);
    play.press('Sustain', 0.5, 0.5, 1);
    reconnectDuring(play, () => {
      play.dragToEnd('Volume');
      play.lift(1);
    });
    expect(play.sentMidi).toEqual(['B0 40 00']);
  });

  test('a spring control that is still held stays at its center', () => {
    const play = playModules(['fader', 'Pitch', PITCH_WHEEL]);
    play.press('Pitch');
    reconnectDuring(play, () => play.move('Pitch', 0.5, 0.2));
    play.move('Pitch', 0.5, 0);
    play.lift();
    expect(play.sentMidi).toEqual(['E0 00 40']);
  });
});

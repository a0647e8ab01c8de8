import fc from 'fast-check';

import { createTestLaunchpad } from '@tests/launchpad';
import { DEFAULT_NOTE_SETTINGS } from '@/core/document/gridStateSchema';
import { applyVelocityCurve, getPadNote } from '../noteLayouts';
import { isInstrumentLayout, PAD_IDS, SIDE_BUTTONS } from '@/core/protocols/launchpad/protocol';

function createNoteLaunchpad(...args: Parameters<typeof createTestLaunchpad>) {
  const launchpad = createTestLaunchpad(...args);
  launchpad.command('10 01');
  launchpad.command('00 01');
  const listNotes = (padIds: number[]) => padIds.map((id) => getPadNote(launchpad.model.state, id));
  return { ...launchpad, listNotes };
}

describe('Session', () => {
  test('pads and buttons send on channel 1 whatever the base channel', () => {
    const { model, sentMidi } = createTestLaunchpad({ baseChannel: 7 });
    model.pressPad(11, 0.2)?.release();
    model.pressButton(89)?.release();
    expect(sentMidi).toEqual(['90 0B 7F', '90 0B 00', 'B0 59 7F', 'B0 59 00']);
  });

  test('releaseAll releases each held control once', () => {
    const { model, sentMidi } = createTestLaunchpad();
    const pad = model.pressPad(11, 0.2);
    model.pressButton(98);
    model.releaseAll();
    pad?.release();
    expect(sentMidi.slice(2)).toEqual(['90 0B 00', 'B0 62 00']);
  });
});

describe('modes', () => {
  test('Mixer sends the Session toggle once, and Session sends it again', () => {
    const { model, sentMidi } = createTestLaunchpad();
    model.selectMode('mixer');
    model.selectMode('mixer');
    expect(sentMidi).toEqual(['B0 5F 7F', 'B0 5F 00']);
    model.selectMode('session');
    expect(sentMidi).toHaveLength(4);
    expect(model.getSnapshot().isMixer).toBe(false);
  });

  test('Mixer is reached from Note through Session', () => {
    const { model, receive, sentMidi } = createNoteLaunchpad();
    model.selectMode('mixer');
    receive('B0 59 03');
    expect(sentMidi).toEqual(['B0 5F 7F', 'B0 5F 00', 'B0 5F 7F', 'B0 5F 00']);
    expect(model.getSnapshot()).toMatchObject({ layout: 'session', isMixer: true });
  });

  test('Mixer is not entered while the host is out of reach', () => {
    const { model, command } = createTestLaunchpad();
    command('10 01');
    model.handleDisconnect?.();
    model.selectMode('mixer');
    expect(model.getSnapshot().isMixer).toBe(false);
  });

  test('the right column selects a Custom layout, which Custom returns to', () => {
    const { model } = createTestLaunchpad();
    for (const buttonId of [97, 79, 96, 97]) model.pressButton(buttonId)?.release();
    expect(model.getSnapshot().layout).toBe('customKeys');
  });

  test('no mode change, Note-mode touch or Panic can launch a clip or scene', () => {
    const step = fc.record({
      mode: fc.constantFrom('session', 'note', 'mixer', 'custom', undefined),
      hostCommand: fc.constantFrom('0F 00', '0F 01', '0F 02', '16 00 00 00 00 05 00 01', '16'),
      padId: fc.constantFrom(...PAD_IDS),
      buttonId: fc.constantFrom(...SIDE_BUTTONS, 91, 92, 93, 94),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 5 }), (steps) => {
        const { model, command, sentMidi } = createNoteLaunchpad();
        for (const { mode, hostCommand, padId, buttonId } of steps) {
          command(hostCommand);
          if (mode === 'custom') model.pressButton(97)?.release();
          else if (mode) model.selectMode(mode);
          if (!isInstrumentLayout(model.state.layout)) continue;
          model.pressPad(padId, 1);
          model.pressButton(buttonId)?.release();
        }
        model.releaseAll();
        const launches = sentMidi.filter((hex) => /^(90|B0 (59|4F|45|3B|31|27|1D|13))/.test(hex));
        expect(launches).toEqual([]);
        expect(model.listPanicChannels()).toEqual([4]);
      })
    );
  });
});

describe('Note', () => {
  test('chromatic rows are a fourth apart', () => {
    const { listNotes } = createNoteLaunchpad();
    expect(listNotes([11, 12, 18, 21, 81])).toEqual([36, 37, 43, 41, 71]);
  });

  test('the scale layout has only notes of the scale, from the root', () => {
    const { model, listNotes } = createNoteLaunchpad();
    for (const buttonId of [79, 94, 94]) model.pressButton(buttonId);
    expect(listNotes([11, 12, 13, 14, 18, 21])).toEqual([38, 40, 42, 43, 50, 43]);
  });

  test('a pad above note 127 is silent', () => {
    const { model, command, sentMidi } = createNoteLaunchpad();
    command('16 00 06 00');
    expect(model.pressPad(88, 1)).toBeUndefined();
    expect(sentMidi).toEqual([]);
  });

  test('the low, medium and high curves give rising velocities for one touch', () => {
    const velocities = [0, 1, 2].map((velocityCurve) =>
      applyVelocityCurve({ ...DEFAULT_NOTE_SETTINGS, velocityCurve }, 0.5)
    );
    expect(velocities).toEqual([37, 64, 90]);
  });

  test('the fixed curve ignores the touch position', () => {
    const { model, command, sentMidi } = createNoteLaunchpad();
    command('04 03 64');
    model.pressPad(11, 0);
    expect(sentMidi).toEqual(['93 24 64']);
  });

  test('two pads of one note light together', () => {
    const { model, getLed } = createNoteLaunchpad();
    model.pressPad(16, 1);
    expect(getLed(21).rgb).toBe(0x00ff00);
  });

  test('two pads of one note end with the last finger', () => {
    const { model, sentMidi } = createNoteLaunchpad();
    const first = model.pressPad(16, 1);
    const second = model.pressPad(21, 1);
    first?.release();
    expect(sentMidi).not.toContain('93 29 00');
    second?.release();
    expect(sentMidi.at(-1)).toBe('93 29 00');
  });

  test('a received note lights its pad and is not echoed', () => {
    const { receive, getLed, sentMidi } = createNoteLaunchpad();
    receive('9F 24 7F');
    expect(getLed(11).rgb).toBe(0x00ff00);
    expect(sentMidi).toEqual([]);
  });

  type Launchpad = ReturnType<typeof createNoteLaunchpad>;
  test.each([
    ['octave', ({ model }: Launchpad) => model.pressButton(91)],
    ['scale', ({ model }: Launchpad) => model.pressButton(79)],
    ['mode', ({ model }: Launchpad) => model.selectMode('session')],
    ['layout by the host', ({ command }: Launchpad) => command('0F 01')],
    ['channel by the host', ({ command }: Launchpad) => command('16 00 00 00 06 05 00 01')],
  ])('changing the %s with ten fingers down leaves no note sounding', (_, change) => {
    const launchpad = createNoteLaunchpad();
    for (const padId of [11, 12, 13, 14, 15, 21, 22, 23, 24, 25])
      launchpad.model.pressPad(padId, 1);
    const noteOns = [...launchpad.sentMidi];
    change(launchpad);
    expect(new Set(noteOns).size).toBe(10);
    expect(launchpad.sentMidi.filter((hex) => hex.startsWith('93')).slice(10)).toEqual(
      noteOns.map((hex) => hex.replace(/7F$/, '00'))
    );
  });

  const listOutputs = (hostPort, notePort) => [
    { id: 'midi', protocol: 'midi', baseChannel: 1, midiOutPort: hostPort },
    { id: 'notes', protocol: 'midi', baseChannel: 1, midiOutPort: notePort },
  ];

  test('a second output carries notes on any channel', () => {
    const launchpad = createNoteLaunchpad({ destinations: listOutputs('host', 'synth') });
    launchpad.command('16 00 00 00 00 05 00 01');
    launchpad.model.pressPad(11, 1)?.release();
    expect(launchpad.sentNotes).toEqual(['90 24 7F', '90 24 00']);
    expect(launchpad.sentMidi).toEqual([]);
  });

  test("a second output that is the host's port keeps the free channel", () => {
    const launchpad = createNoteLaunchpad({ destinations: listOutputs('host', 'host') });
    launchpad.command('16 00 00 00 00 05 00 01');
    launchpad.model.pressPad(11, 1);
    expect(launchpad.sentMidi).toEqual(['93 24 7F']);
  });

  test('saving another part of the document keeps the octave', () => {
    const { model, document, listNotes } = createNoteLaunchpad();
    model.pressButton(91);
    model.setDocument({ ...document, grid: { ...document.grid!, rotation: 'left' } });
    expect(listNotes([11])).toEqual([48]);
  });
});

describe('the drum rack', () => {
  test('plays and lights on channel 9', () => {
    const { model, command, receive, getLed, sentMidi } = createNoteLaunchpad();
    command('0F 01');
    receive('98 63 05');
    model.pressPad(88, 1)?.release();
    expect(sentMidi).toEqual(['98 63 7F', '98 63 00']);
    expect(getLed(88).rgb).toBe(0xff0000);
  });

  test('leaves the arrows to the host in simple mode', () => {
    const { model, command, sentMidi } = createNoteLaunchpad();
    command('0F 01');
    model.pressButton(91);
    expect(sentMidi).toEqual(['B0 5B 7F']);
  });

  test('scrolls within 0..64 in intelligent mode, lighting the possible moves', () => {
    const { model, command, getLed, listNotes } = createNoteLaunchpad();
    command('0F 02');
    for (const buttonId of [91, 91, 94]) model.pressButton(buttonId);
    expect(listNotes([11])).toEqual([56]);
    expect([getLed(91).rgb, getLed(92).rgb]).toEqual([0, 0xffff00]);
  });
});

describe('faders', () => {
  function createFaderLaunchpad() {
    const launchpad = createTestLaunchpad();
    launchpad.command('01 00 00  00 00 15 05  01 00 30 00');
    launchpad.command('00 0D');
    return launchpad;
  }

  test('send any value on the configured CC, and the last one on release', () => {
    const { model, sentMidi } = createFaderLaunchpad();
    const touch = model.touchFader(0);
    for (const value of [50, 51, 53]) touch?.setValue(value);
    touch?.release();
    expect(sentMidi).toEqual(['B4 15 32', 'B4 15 35']);
  });

  test('keep the finger’s value and apply feedback on release', () => {
    const { model, receive } = createFaderLaunchpad();
    const touch = model.touchFader(0);
    touch?.setValue(50);
    receive('B4 15 10');
    expect(model.state.faderValues[0x15]).toBe(50);
    touch?.release();
    expect(model.state.faderValues[0x15]).toBe(0x10);
  });

  test('are disabled until they get a color', () => {
    const { model, receive } = createFaderLaunchpad();
    expect(model.touchFader(1)).toBeUndefined();
    receive('B5 30 15');
    expect(model.touchFader(1)).toBeDefined();
  });

  test('stop sending when the host replaces the bank under the finger', () => {
    const { model, command, sentMidi } = createFaderLaunchpad();
    const touch = model.touchFader(0);
    command('01 00 01  00 01 15 05');
    touch?.setValue(50);
    expect(sentMidi).toEqual([]);
  });
});

import fc from 'fast-check';

import { createTestLaunchpad, LAUNCHPAD_HEADER } from '@tests/launchpad';
import { changeController } from '@tests/changeController';
import { parseHex } from '@/core/protocols/midi/hex';
import { noteSettingsSchema } from '@/core/document/gridStateSchema';
import { UNLIT_LED } from '../leds';
import { COMMAND_IDS, encodeCommand, PAD_IDS } from '@/core/protocols/launchpad/protocol';

const IDENTITY = 'F0 7E 00 06 02 00 20 29 03 01 00 00 00 03 05 01 F7';

describe('connection sequences', () => {
  test.each(['7F', '00', '15'])('answers a device inquiry for id %s as hardware does', (id) => {
    const { receive, sentMidi } = createTestLaunchpad();
    receive(`F0 7E ${id} 06 01 F7`);
    expect(sentMidi).toEqual([IDENTITY]);
  });

  function connectBitwig() {
    const launchpad = createTestLaunchpad();
    launchpad.receive('F0 7E 7F 06 01 F7');
    launchpad.receive('F0 00 20 29 02 0C 10 01 F7  F0 00 20 29 02 0C 00 00 F7  90 51 05  B0 59 15');
    return launchpad;
  }

  test('Bitwig connects with an inquiry, DAW mode and Session', () => {
    const { model, getLed, sentMidi } = connectBitwig();
    expect(sentMidi).toEqual([IDENTITY]);
    expect(model.getSnapshot()).toMatchObject({ hasHost: true, layout: 'session' });
    expect([getLed(81).rgb, getLed(89).rgb]).toEqual([0xff0000, 0x00ff00]);
  });

  test('Bitwig leaves with standalone', () => {
    const { model, receive } = connectBitwig();
    receive('F0 00 20 29 02 0C 10 00 F7');
    expect(model.getSnapshot()).toMatchObject({ hasHost: false, layout: 'note' });
    expect(model.state.sessionLeds[81]).toEqual(UNLIT_LED);
  });

  function connectArdour() {
    const launchpad = createTestLaunchpad();
    launchpad.receive('F0 00 20 29 02 0C 10 01 F7');
    launchpad.receive('F0 00 20 29 02 0C 01 01 00 00 00 20 57 01 00 21 57 F7');
    launchpad.receive('F0 00 20 29 02 0C 00 00 F7  90 0B 2D  90 5B 03');
    return launchpad;
  }

  test('Ardour connects with a fader bank before Session', () => {
    const { model, getLed } = connectArdour();
    expect(model.state.faders.map((fader) => fader?.controlNumber)).toEqual([0x20, 0x21]);
    expect([getLed(11).rgb, getLed(91).rgb]).toEqual([0x0000ff, 0xffffff]);
  });

  test('Ardour leaves through Live mode', () => {
    const { model, receive } = connectArdour();
    receive('90 0B 00  90 5B 00  F0 00 20 29 02 0C 0E 00 F7  F0 00 20 29 02 0C 10 00 F7');
    expect(model.getSnapshot()).toMatchObject({ hasHost: false, layout: 'note' });
    expect(model.state.faders).toEqual([]);
  });

  test("Jengamon's script connects with Live mode, then DAW mode", () => {
    const { model, receive } = createTestLaunchpad();
    receive('F0 00 20 29 02 0C 0E 00 F7  F0 00 20 29 02 0C 10 01 F7');
    expect(model.getSnapshot()).toMatchObject({ hasHost: true, layout: 'note' });
    receive('F0 00 20 29 02 0C 10 00 F7');
    expect(model.getSnapshot().hasHost).toBe(false);
  });

  test('DrivenByMoss connects in Programmer mode', () => {
    const { model, receive, getLed } = createTestLaunchpad();
    receive('F0 00 20 29 02 0C 0E 01 F7  90 0B 05  B0 60 15');
    expect(model.getSnapshot()).toMatchObject({ hasHost: true, layout: 'programmer' });
    expect([getLed(11).rgb, getLed(96).rgb]).toEqual([0xff0000, 0x00ff00]);
  });

  test('in Programmer mode, mode buttons only send', () => {
    const { model, receive, sentMidi } = createTestLaunchpad();
    receive('F0 00 20 29 02 0C 0E 01 F7');
    model.pressButton(96)?.release();
    model.pressPad(88, 0.5)?.release();
    expect(model.getSnapshot().layout).toBe('programmer');
    expect(sentMidi).toEqual(['B0 60 7F', 'B0 60 00', '90 58 7F', '90 58 00']);
  });

  test('keeps what the host drew across a lost port, as unconfirmed', () => {
    const { model, command, receive, getLed } = createTestLaunchpad();
    command('10 01');
    receive('90 0B 05');
    model.handleDisconnect?.();
    model.handleConnect?.();
    expect(model.getSnapshot()).toMatchObject({ hasHost: false, isUnconfirmed: true });
    expect(getLed(11).rgb).toBe(0xff0000);
  });

  test('follows the Session of a host without a handshake while a Lights layout is shown', () => {
    const { model, receive, getLed } = createTestLaunchpad();
    receive('92 0B 15');
    for (const buttonId of [97, 69]) model.pressButton(buttonId)?.release();
    receive('90 0B 05');
    model.selectMode('session');
    expect(getLed(11)).toEqual({ rgb: 0xff0000, isPulsing: false });
  });

  test('waits for a new host after another port is chosen', () => {
    const { model, document, receive, getLed } = createTestLaunchpad({ midiInPort: 'first' });
    receive('90 0B 05');
    model.setDocument({
      ...document,
      controller: changeController(document.controller, { midiInPort: 'next' }),
    });
    expect(model.getSnapshot()).toMatchObject({ hasHost: false, layout: 'session' });
    expect(getLed(11)).toEqual(UNLIT_LED);
  });
});

describe('readbacks', () => {
  // The command, its default data, and other valid data.
  const SETTINGS = [
    ['00', '00', '0D'],
    ['01', '00 00', '00 01 00 01 15 05 07 00 1C 00'],
    ['04', '01 7F', '03 64'],
    ['08', '7F', '20'],
    ['09', '01', '00'],
    ['0A', '01 01', '00 01'],
    ['0B', '02 01', '01 02'],
    ['0D', '01', '00'],
    ['0E', '00', '01'],
    ['0F', '00', '02'],
    ['10', '00', '01'],
    ['13', '24', '40'],
    ['14', '00 00', '09 01'],
    ['15', '00', '01'],
    ['16', '00 00 00 03 05 00 01', '00 7F 02 06 04 00 08'],
    ['16', '00 00 00 03 05 00 01', '00 01 74 03 08 01 00 01 00 01 00 00 01 00 01 00 00'],
    ['17', '00', '05'],
    ['22', '15 31 29 00', '05 09 0D 01'],
    ['23', '00', '01'],
    ['78', '00', '05 7F 00 00'],
  ];

  test.each(SETTINGS)('command %s has the default %s', (id, defaultData) => {
    const { command, sentMidi } = createTestLaunchpad();
    command(id);
    expect(sentMidi).toEqual([`${LAUNCHPAD_HEADER} ${id} ${defaultData} F7`]);
  });

  test.each(SETTINGS)(
    'command %s replaces %s with %s and replies only when read',
    (id, _, data) => {
      const { command, sentMidi } = createTestLaunchpad();
      command(`${id} ${data}`);
      command(id);
      expect(sentMidi).toEqual([`${LAUNCHPAD_HEADER} ${id} ${data} F7`]);
    }
  );

  test('command 16 keeps one width per target', () => {
    const { command, sentMidi } = createTestLaunchpad();
    command('16 01 00 00 03 07 00 00');
    command('16 00');
    command('16 01');
    expect(sentMidi).toEqual([
      `${LAUNCHPAD_HEADER} 16 00 00 00 03 05 00 00 F7`,
      `${LAUNCHPAD_HEADER} 16 01 00 00 03 07 00 00 F7`,
    ]);
  });

  test('command 16 with three bytes sets only the octave and transposition', () => {
    const { command, sentMidi } = createTestLaunchpad();
    command('16 00 02 7E');
    command('16');
    expect(sentMidi).toEqual([`${LAUNCHPAD_HEADER} 16 00 02 7E 03 05 00 01 F7`]);
  });

  test('command 16 reports the channel in use when the host asks for a Session channel', () => {
    const { command, sentMidi } = createTestLaunchpad();
    command('16 00 00 00 00 05 00 01');
    command('16');
    expect(sentMidi).toEqual([`${LAUNCHPAD_HEADER} 16 00 00 00 03 05 00 01 F7`]);
  });

  test('polling redraws nothing', () => {
    const { model, command } = createTestLaunchpad();
    const onRedraw = jest.fn();
    model.onRedraw(onRedraw);
    command('16');
    expect(onRedraw).not.toHaveBeenCalled();
  });
});

describe('malformed input', () => {
  test.each([
    ['an unknown command', `${LAUNCHPAD_HEADER} 55 01 F7`],
    ['a frame without a command', `${LAUNCHPAD_HEADER} F7`],
    ['a command for the Mini MK3', 'F0 00 20 29 02 0D 10 00 F7'],
    ['an unknown layout', `${LAUNCHPAD_HEADER} 00 02 F7`],
    ['a truncated fader entry', `${LAUNCHPAD_HEADER} 01 00 01 00 00 15 05 01 00 F7`],
    ['a fader index above 7', `${LAUNCHPAD_HEADER} 01 00 01 08 00 15 05 F7`],
    ['a truncated lighting entry', `${LAUNCHPAD_HEADER} 03 00 0B 05 03 0C 7F F7`],
    ['an unknown lighting type', `${LAUNCHPAD_HEADER} 03 00 0B 05 04 0C 7F F7`],
    ['a truncated text color', `${LAUNCHPAD_HEADER} 07 00 0A 01 7F F7`],
    ['a truncated clear command', `${LAUNCHPAD_HEADER} 12 01 F7`],
    ['a truncated custom scale', `${LAUNCHPAD_HEADER} 16 00 01 00 03 05 01 01 00 F7`],
    ['a drum rack position above 64', `${LAUNCHPAD_HEADER} 13 41 F7`],
    ['a SysEx that a status byte interrupts', `${LAUNCHPAD_HEADER} 10 00 C0 01`],
    ['a CC with the number of a pad', 'B0 40 7F'],
  ])('ignores %s', (_, hex) => {
    const { model, command, receive, sentMidi } = createTestLaunchpad();
    command('10 01');
    receive('90 0B 05');
    const before = JSON.stringify([model.state, model.getSnapshot()]);
    receive(hex);
    expect(JSON.stringify([model.state, model.getSnapshot()])).toBe(before);
    expect(sentMidi).toEqual([]);
  });

  const dataByte = fc.oneof(fc.nat(3), fc.nat(127));
  const randomCommand = fc
    .tuple(fc.constantFrom(...Object.values(COMMAND_IDS)), fc.array(dataByte, { maxLength: 20 }))
    .map(([id, data]) => encodeCommand(id, data));
  const randomChunks = fc.array(fc.oneof(randomCommand, fc.uint8Array({ maxLength: 24 })), {
    minLength: 20,
    maxLength: 60,
  });

  function receiveChunks(chunks: Uint8Array[]) {
    const launchpad = createTestLaunchpad();
    for (const chunk of chunks) {
      launchpad.parser.parse(chunk);
      launchpad.clock.advance(20);
    }
    return launchpad;
  }

  test('stays valid under random input', () => {
    fc.assert(
      fc.property(randomChunks, (chunks) => {
        const { model, clock, getLed } = receiveChunks(chunks);
        expect(noteSettingsSchema.safeParse(model.state.noteSettings).success).toBe(true);
        expect(PAD_IDS.every((padId) => getLed(padId).rgb <= 0xffffff)).toBe(true);
        expect(model.beatClock.getBeatPosition(clock.getTimeMs())).toBeGreaterThanOrEqual(0);
      })
    );
  });

  test('answers random input with nothing but SysEx', () => {
    fc.assert(
      fc.property(randomChunks, (chunks) => {
        for (const reply of receiveChunks(chunks).sentMidi) {
          expect([...parseHex(reply)].filter((byte) => byte > 0x7f)).toEqual([0xf0, 0xf7]);
        }
      })
    );
  });
});

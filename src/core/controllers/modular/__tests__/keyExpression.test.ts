import { createKeyboardFields, type StarterFields } from '@/content/starters/starterBuilder';
import { previewEvent } from '@/core/editor/previewEvent';
import { DEFAULT_MPE, type MpeSettings } from '@/core/moduleKinds/keyboardFields';
import { formatHex } from '@/core/protocols/midi/hex';
import { type ModuleSpec, playModules } from '@tests/modularHarness';

function createKeys(fields: StarterFields, label = 'Keys'): ModuleSpec {
  const keys = { ...createKeyboardFields(60, 13, false), isVelocitySensitive: false };
  return ['keyboard', label, { ...keys, ...fields }];
}

/** On screen, with the zone already sent. */
function playMpe(settings: Partial<MpeSettings> = {}, ...otherSpecs: ModuleSpec[]) {
  const rig = playModules(createKeys({ mpe: { ...DEFAULT_MPE, ...settings } }), ...otherSpecs);
  rig.model.setOnScreen(true);
  const setupMessages = rig.sentMidi.splice(0);
  const listNoteOns = () => rig.sentMidi.filter((hex) => hex.startsWith('9'));
  return { ...rig, setupMessages, listNoteOns };
}

describe('a keyboard locked to a scale', () => {
  const D_MAJOR = createKeys({ scale: { root: 2, scaleIndex: 0 } });

  test('has only the keys of the scale', () => {
    const [control] = playModules(D_MAJOR).getScene().controls;
    expect(control.accessibility.map(({ label }) => label.slice('Keys '.length))).toEqual([
      'C#3',
      'D3',
      'E3',
      'F#3',
      'G3',
      'A3',
      'B3',
    ]);
  });

  test('glides to the next note of the scale', () => {
    const { press, move, sentMidi } = playModules(D_MAJOR);
    press('Keys E3');
    move('Keys E3', 1.5, 0.5);
    expect(sentMidi).toEqual(['90 40 7F', '80 40 00', '90 42 7F']);
  });
});

describe('sliding along a key without MPE', () => {
  test.each([
    ['channel', ['90 3C 7F', 'D0 7F', 'D0 00', '80 3C 00']],
    ['polyphonic', ['90 3C 7F', 'A0 3C 7F', 'A0 3C 00', '80 3C 00']],
    [undefined, ['90 3C 7F', '80 3C 00']],
  ] as const)('sends %s aftertouch', (slidePressure, expected) => {
    const { press, move, lift, sentMidi } = playModules(createKeys({ slidePressure }));
    press('Keys C3', 0.3, 0.9);
    move('Keys C3', 0.3, 0.3);
    lift();
    expect(sentMidi).toEqual(expected);
  });
});

describe('the MPE zone', () => {
  test('is sent before the bend range of each member', () => {
    expect(playMpe({ memberCount: 1 }).setupMessages.join(', ')).toBe(
      'B0 65 00, B0 64 06, B0 06 01, B0 65 7F, B0 64 7F, ' +
        'B1 65 00, B1 64 00, B1 06 30, B1 26 00, B1 65 7F, B1 64 7F'
    );
  });

  test('counts down from channel 15 when it is the upper one', () => {
    const { press, listNoteOns } = playMpe({ zone: 'upper' });
    press('Keys C3');
    expect(listNoteOns()).toEqual(['9E 3C 7F']);
  });

  test('is sent again before a keyboard with another bend range plays', () => {
    const narrow = createKeys({ mpe: { ...DEFAULT_MPE, bendRange: 12 } }, 'Narrow');
    const { press, sentMidi } = playMpe({}, narrow);
    press('Narrow C3');
    expect(sentMidi).toContain('B1 06 0C');
  });

  test('is silenced by Panic', () => {
    expect(playMpe({ zone: 'upper', memberCount: 2 }).model.listPanicChannels()).toEqual([
      1, 16, 15, 14,
    ]);
  });
});

describe('an MPE finger', () => {
  const NOTE_START = ['E1 00 40', 'B1 4A 40', 'D1 00', '91 3C 7F'];

  test('resets its channel before the note', () => {
    const { press, sentMidi } = playMpe();
    press('Keys C3');
    expect(sentMidi).toEqual(NOTE_START);
  });

  test('previews the same bytes', () => {
    const [module] = playMpe().document.pages[0].modules;
    const messages = previewEvent(module.events[0], { ...module, baseChannel: 1, module });
    expect(messages.map(formatHex)).toEqual(NOTE_START);
  });

  test.each([0.1, 0.5, 0.9])('is in tune on another key after landing at %d', (x) => {
    const { press, move, sentMidi } = playMpe();
    press('Keys C3', x, 0.8);
    move('Keys G3', 0.5, 0.8);
    // 8192 + 7 × 8192 / 48
    expect(sentMidi.slice(NOTE_START.length)).toEqual(['E1 2B 49']);
  });

  test('with rounding, is in tune beside the center of a key', () => {
    const { press, move, sentMidi } = playMpe({ roundsPitch: true });
    press('Keys C3', 0.5, 0.8);
    move('Keys G3', 0.65, 0.8);
    expect(sentMidi.at(-1)).toBe('E1 2B 49');
  });

  test('bends no further than the range', () => {
    const { press, move, sentMidi } = playMpe({ bendRange: 2 });
    press('Keys C3', 0.5, 0.8);
    move('Keys G3', 0.5, 0.8);
    expect(sentMidi.at(-1)).toBe('E1 7F 7F');
  });

  test('sends only CC 74 along the key', () => {
    const { press, move, sentMidi } = playMpe();
    press('Keys C3', 0.2, 0.9);
    move('Keys C3', 0.2, 0.1);
    expect(sentMidi.slice(NOTE_START.length)).toEqual(['B1 4A 7F']);
  });

  test('keeps its bend for the release', () => {
    const { press, move, lift, sentMidi } = playMpe();
    press('Keys C3', 0.5, 0.8);
    move('Keys G3', 0.5, 0.8);
    lift();
    expect(sentMidi.slice(-2)).toEqual(['E1 2B 49', '81 3C 00']);
  });

  test('reuses a channel only for the same note', () => {
    const { tap, listNoteOns } = playMpe();
    for (const name of ['C3', 'G3', 'C3']) tap(`Keys ${name}`, 0.5, 0.8);
    expect(listNoteOns()).toEqual(['91 3C 7F', '92 43 7F', '91 3C 7F']);
  });

  test('shares with the nearest note when no channel is free', () => {
    const { press, listNoteOns } = playMpe({ memberCount: 2 });
    ['C3', 'G3', 'A3'].forEach((name, id) => press(`Keys ${name}`, 0.5, 0.8, id));
    expect(listNoteOns()).toEqual(['91 3C 7F', '92 43 7F', '92 45 7F']);
  });

  test('avoids the channels of another keyboard', () => {
    const { press, listNoteOns } = playMpe({}, createKeys({ mpe: DEFAULT_MPE }, 'Other'));
    press('Keys C3', 0.5, 0.8, 0);
    press('Other C3', 0.5, 0.8, 1);
    expect(listNoteOns()).toEqual(['91 3C 7F', '92 3C 7F']);
  });
});

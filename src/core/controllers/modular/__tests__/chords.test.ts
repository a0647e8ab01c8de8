import type { StarterFields } from '@/content/starters/starterBuilder';
import { listModuleProblems, moduleSchema } from '@/core/document/validation/moduleValidation';
import { enableChord, setChordNotes } from '@/core/editor/edits/chordEdits';
import { createChordLearner } from '@/core/editor/learn/learnChord';
import { previewEvent } from '@/core/editor/previewEvent';
import { DEFAULT_CHORD, listPadChordNotes, type PadChord } from '@/core/moduleKinds/padChord';
import {
  CHORD_QUALITIES,
  formatChordSymbol,
  identifyChord,
  listChordNotes,
} from '@/core/protocols/midi/chords';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createModuleRow, playModules } from '@tests/modularHarness';

function createChordFields(chord: Partial<PadChord> = {}, root = 60): StarterFields {
  return {
    isVelocitySensitive: false,
    chord: { ...DEFAULT_CHORD, ...chord },
    events: [{ type: 'note', number: root }],
  };
}

const createPad = (fields: StarterFields) => createModuleRow([['pad', 'Pad', fields]])[0];
const playPad = (fields: StarterFields) => playModules(['pad', 'Pad', fields]);

describe('a chord pad', () => {
  test('starts and ends every note', () => {
    const { tap, sentMidi } = playPad(createChordFields());
    tap('Pad');
    expect(sentMidi).toEqual([
      '90 3C 7F',
      '90 40 7F',
      '90 43 7F',
      '80 3C 00',
      '80 40 00',
      '80 43 00',
    ]);
  });

  test('plays an inversion', () => {
    const { press, sentMidi } = playPad(createChordFields({ inversion: 1 }));
    press('Pad');
    expect(sentMidi).toEqual(['90 40 7F', '90 43 7F', '90 48 7F']);
  });

  test('shows the chord symbol', () => {
    const { getVisual } = playPad(createChordFields({ intervals: [0, 3, 7], inversion: 1 }, 57));
    expect(getVisual('Pad').detail).toBe('Am/C');
  });

  test('stays dark while another chord sounds its root', () => {
    const { receive, getVisual } = playPad(createChordFields());
    receive('90 3C 7F');
    expect(getVisual('Pad').intensity).toBe(0);
  });

  test('previews the bytes of every note', () => {
    const module = createPad(createChordFields({ strumMs: 30 }));
    const messages = previewEvent(module.events[0], { ...module, baseChannel: 1, module });
    expect(messages.map(formatHex)).toEqual(['90 3C 7F', '90 40 7F', '90 43 7F']);
  });

  test('reports a top note above 127', () => {
    expect(listModuleProblems(createPad(createChordFields({}, 125)))).toMatchObject([
      { path: ['chord'] },
    ]);
  });

  test('refuses stored intervals that do not rise from 0', () => {
    const module = createPad(createChordFields({ intervals: [0, 7, 4] }));
    expect(moduleSchema.safeParse(module).success).toBe(false);
  });
});

describe('a strum', () => {
  test('spaces the notes from the top down', () => {
    const { press, clock, sentMidi } = playPad(
      createChordFields({ strumMs: 100, strumDirection: 'down' })
    );
    press('Pad');
    clock.advance(150);
    expect(sentMidi).toEqual(['90 43 7F', '90 40 7F']);
  });

  test('plays to its end after a short tap', () => {
    const { tap, clock, sentMidi } = playPad(createChordFields({ strumMs: 100 }));
    tap('Pad');
    clock.advance(300);
    expect(sentMidi).toEqual([
      '90 3C 7F',
      '80 3C 00',
      '90 40 7F',
      '80 40 00',
      '90 43 7F',
      '80 43 00',
    ]);
  });

  test('stops at Panic', () => {
    const { press, model, clock, sentMidi } = playPad(createChordFields({ strumMs: 100 }));
    press('Pad');
    model.releaseAll();
    clock.advance(300);
    expect(sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('keeps two layered channels together', () => {
    const events = [1, 2].map((channel) => ({ type: 'note' as const, number: 60, channel }));
    const { press, clock, sentMidi } = playPad({ ...createChordFields({ strumMs: 100 }), events });
    press('Pad');
    clock.advance(150);
    expect(sentMidi).toEqual(['90 3C 7F', '91 3C 7F', '90 40 7F', '91 40 7F']);
  });
});

describe('learning a chord', () => {
  function learnMessages(...messages: string[]) {
    const onLearn = jest.fn();
    const receiveTraffic = createChordLearner('synth', onLearn);
    for (const hex of messages) {
      receiveTraffic({
        controllerId: 'synth',
        destinationId: 'midi',
        direction: 'in',
        protocol: 'midi',
        bytes: parseHex(hex),
      });
    }
    return onLearn.mock.calls;
  }

  test('takes the notes that are down at the first release', () => {
    expect(learnMessages('90 40 50', 'FE', '90 3C 50', '90 3C 00', '80 40 00')).toEqual([
      [[64, 60]],
    ]);
  });

  test('ignores a single note', () => {
    expect(learnMessages('90 40 50', '80 40 00')).toEqual([]);
  });

  test('names an inversion by its root', () => {
    const { root, shape } = identifyChord([72, 64, 67]);
    expect(formatChordSymbol(root, shape)).toBe('C/E');
  });

  test('reproduces every inversion of every quality', () => {
    const voicings = CHORD_QUALITIES.flatMap(({ intervals }) =>
      intervals.map((_, inversion) => listChordNotes(50, { intervals: [...intervals], inversion }))
    );
    const identified = voicings.map(identifyChord);
    expect(identified.map(({ root, shape }) => listChordNotes(root, shape))).toEqual(voicings);
  });

  test('keeps an open voicing as played', () => {
    const pad = createPad(createChordFields());
    expect(listPadChordNotes({ ...pad, ...setChordNotes(pad, [36, 55, 64, 71]) })).toEqual([
      36, 55, 64, 71,
    ]);
  });
});

test('turning Chord on replaces separate Note events with the same chord', () => {
  const pad = createPad({ events: [57, 60, 64].map((number) => ({ type: 'note', number })) });
  expect(enableChord(pad)).toMatchObject({
    chord: { intervals: [0, 3, 7] },
    events: [{ number: 57 }],
  });
});

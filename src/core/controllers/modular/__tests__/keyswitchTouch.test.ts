import { createFixtureId } from '@tests/modularFixtures';
import { playModules } from '@tests/modularHarness';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { storePreset } from '../presetEdits';

/** A finger rests on Legato, and preset 1 holds Pizzicato. */
function holdLegato(mode: string, type: 'note' | 'cc' = 'note') {
  const entries = ['Legato', 'Pizzicato'].map((label, number) => {
    const entry = createKeyswitchEntry(createFixtureId, label, number);
    return { ...entry, events: entry.events.map((event) => ({ ...event, type })) };
  });
  const play = playModules(['keyswitch', 'Bank', { keyswitch: { mode, entries } }]);
  play.tap('Pizzicato');
  const values = play.model.getPresetValues();
  play.model.setDocument(storePreset(play.document, { id: 'a', slot: 1, name: 'A', values }));
  play.clock.advance(1000);
  play.press('Legato');
  play.sentMidi.length = 0;
  return play;
}

describe.each(['tap', 'latch'])('a finger on a %s keyswitch', (mode) => {
  test('selects no other entry by sliding across the bank', () => {
    const play = holdLegato(mode);
    for (let offset = 0; offset <= 360; offset += 20) {
      play.router.routeTouches('move', [{ id: 0, x: offset, y: offset }], 0);
    }
    expect([play.sentMidi, play.isChecked('Legato')]).toEqual([[], true]);
  });

  test('keeps its entry when the system cancels the touch', () => {
    const play = holdLegato(mode);
    play.cancelAll();
    expect([play.sentMidi, play.isChecked('Legato')]).toEqual([[], true]);
  });

  test('does not undo a recall by lifting', () => {
    const play = holdLegato(mode, 'cc');
    play.model.recallPreset(1);
    play.lift();
    expect([play.sentMidi.at(-1), play.isChecked('Pizzicato')]).toEqual([
      expect.stringMatching(/^B0 01/),
      true,
    ]);
  });
});

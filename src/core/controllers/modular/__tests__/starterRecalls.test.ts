import { createFixtureId } from '@tests/modularFixtures';
import { playPages } from '@tests/modularHarness';
import { createMonoLeadPages } from '@/content/starters/monoLead';
import { createStringsPages } from '@/content/starters/strings';
import { storePreset } from '../presetEdits';

function storeValues(play) {
  const values = play.model.getPresetValues();
  play.model.setDocument(storePreset(play.document, { id: 'a', slot: 1, name: 'A', values }));
}

function recordMessages(play, action: () => void) {
  play.clock.advance(100);
  play.sentMidi.length = 0;
  action();
  play.clock.advance(1000);
  return play.sentMidi;
}

describe('Strings', () => {
  const PIZZICATO_NOTE_ON = '90 07 64';

  test('a recall sends the stored keyswitch', () => {
    const play = playPages(createStringsPages(createFixtureId));
    play.tap('Pizzicato');
    storeValues(play);
    play.tap('Legato');
    expect(recordMessages(play, () => play.model.recallPreset(1))).toContain(PIZZICATO_NOTE_ON);
  });

  test('Send all values sends the selected keyswitch', () => {
    const play = playPages(createStringsPages(createFixtureId));
    play.tap('Pizzicato');
    expect(recordMessages(play, () => play.model.sendAllValues())).toContain(PIZZICATO_NOTE_ON);
  });
});

test('Mono Lead: an excluded Mod fader stays up, although the other page has one on its CC', () => {
  const [voicePage, effectsPage] = createMonoLeadPages(createFixtureId);
  const modules = voicePage.modules.map((module) =>
    module.label === 'Mod' ? { ...module, isExcludedFromPresets: true } : module
  );
  const play = playPages([{ ...voicePage, modules }, effectsPage]);
  storeValues(play);
  play.dragToEnd('Mod');
  expect(recordMessages(play, () => play.model.recallPreset(1))).not.toContain('B0 01 00');
  expect(play.getValue('Mod')).toBe(127);
});

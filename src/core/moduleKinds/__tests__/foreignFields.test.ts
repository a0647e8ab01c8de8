import { createFixtureId } from '@tests/modularFixtures';
import { createWidePage, playModules, playPages } from '@tests/modularHarness';
import { createPlayableModule } from '@/core/document/layout/createPlayableModule';
import { moduleSchema } from '@/core/document/validation/moduleValidation';
import { createKeyswitchEntry } from '../keyswitchEntries';
import { moduleKindSchema } from '../moduleSchema';

/** Fields that format version 1 stored on any kind, and that only their own kind acts on. */
const FOREIGN_FIELDS = {
  keyswitch: { mode: 'tap', entries: [createKeyswitchEntry(createFixtureId, 'Legato', 1)] },
  keyboard: { firstNote: 48, keyCount: 25, hasGlide: true, hasOctaveButtons: true },
  axisLabels: ['X', 'Y'],
  buttonMode: 'momentary',
  texture: 'wood',
};

function listSentMessages(module) {
  const play = playPages([createWidePage([module])]);
  play.router.routeTouches('down', [{ id: 0, x: 60, y: 30 }], 0);
  play.router.routeTouches('move', [{ id: 0, x: 40, y: 10 }], 0);
  play.lift();
  play.model.sendAllValues();
  return play.sentMidi;
}

describe.each(moduleKindSchema.options)('a %s with the fields of other kinds', (kind) => {
  const module = createPlayableModule(createFixtureId, kind);
  const storedModule = { ...FOREIGN_FIELDS, ...module };

  test('opens whole', () => {
    expect(moduleSchema.parse(storedModule)).toEqual(storedModule);
  });

  test('sends what it sends without them', () => {
    expect(listSentMessages(storedModule)).toEqual(listSentMessages(module));
  });
});

test('a stored knob keeps its spring return', () => {
  const play = playModules(['knob', 'Bend', { cc: 1, hasSpringReturn: true }]);
  play.dragToEnd('Bend');
  expect(play.sentMidi).toEqual(['B0 01 7F', 'B0 01 00']);
});

import { identifyKeyswitchEntries } from '../version2/identifyKeyswitchEntries';

const { migrateDocument, migrateLiveState } = identifyKeyswitchEntries;
const bank = { id: 'bank', keyswitch: { entries: [{ id: 'legato' }, { id: 'tremolo' }] } };
const pages = [{ modules: [bank, { id: 'fader' }] }];

test.each([
  [[1], ['tremolo']],
  [[2], []],
  [[], []],
])('the preset value %j of a bank becomes %j', (stored, expected) => {
  const presets = [{ values: { bank: stored, fader: [1] } }];
  expect(migrateDocument({ controller: {}, pages, presets }).presets).toEqual([
    { values: { bank: expected, fader: [1] } },
  ]);
});

test('the live value of a bank becomes the id of its entry', () => {
  expect(migrateLiveState({ pageId: 'page', values: { bank: [0] } }, { pages })).toEqual({
    pageId: 'page',
    values: { bank: ['legato'] },
  });
});

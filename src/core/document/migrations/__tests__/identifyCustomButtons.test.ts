import { identifyCustomButtons } from '../version2/identifyCustomButtons';

test('stores each custom button under the id of its note, and leaves an unknown key to the schema', () => {
  const customButtons = { 0: 'a', 18: 'b', 39: 'c', 81: 'd', 101: 'e', 102: 'f' };
  const document = { controller: {}, pages: [], presets: [], daw: { customButtons } };
  expect(identifyCustomButtons.migrateDocument!(document).daw).toEqual({
    customButtons: { record1: 'a', mute3: 'b', vpot8: 'c', undo: 'd', scrub: 'e', 102: 'f' },
  });
});

import { createModularDocument, createWidePage } from '@tests/modularHarness';
import { copyPreset, findMovedSlot, movePreset, searchPresets } from '../presetEdits';

const document = {
  ...createModularDocument([createWidePage([])]),
  presets: [
    { id: 'piano', slot: 1, name: 'Felt Piano', values: { level: [90] } },
    { id: 'pad', slot: 12, name: 'Warm Pad', values: {} },
  ],
};
const listSlots = ({ presets }) => presets.map(({ id, slot }) => `${slot} ${id}`);

test('a move to an empty slot keeps the id', () => {
  expect(listSlots(movePreset(document, 1, 40))).toEqual(['12 pad', '40 piano']);
});

test('a move to a taken slot swaps the two presets', () => {
  expect(listSlots(movePreset(document, 1, 12))).toEqual(['1 pad', '12 piano']);
});

test('a copy has the values, a new id and a numbered name', () => {
  expect(copyPreset(document, 1, 2, 'copy').presets[1]).toEqual({
    id: 'copy',
    slot: 2,
    name: 'Felt Piano 2',
    values: { level: [90] },
  });
});

test('a copy never replaces a preset', () => {
  expect(copyPreset(document, 1, 12, 'copy')).toBe(document);
});

test('findMovedSlot follows a preset to its new slot', () => {
  expect(findMovedSlot(document.presets, movePreset(document, 1, 12).presets, 1)).toBe(12);
});

test.each(['warm', '012'])('the query "%s" finds one preset', (query) => {
  expect(searchPresets(document.presets, query).map(({ id }) => id)).toEqual(['pad']);
});

import { findIcon, searchIcons } from '../iconCatalog';

test.each(['content-cut', 'Content Cut', 'mdi:content_cut', 'split'])('finds "%s"', (text) => {
  expect(findIcon(text)).toBe('content-cut');
});

test('finds no icon for an inherited property', () => {
  expect(findIcon('constructor')).toBeUndefined();
});

test('ranks the icon for a musical word first', () => {
  expect(searchIcons('loop')[0]).toBe('repeat');
});

test('searches the whole set by words in any order', () => {
  expect(searchIcons('outline rocket')).toContain('rocket-outline');
});

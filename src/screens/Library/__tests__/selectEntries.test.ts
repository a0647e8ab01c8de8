import { createControllerDocument, type NewDocumentOptions } from '@/core/document/createDocument';
import { createLibraryEntry, type LibraryEntry } from '@/stores/libraryEntry';
import { filterEntries, orderEntries } from '../selectEntries';

function createEntry(name: string, options: Partial<NewDocumentOptions> = {}) {
  return createLibraryEntry(
    createControllerDocument({
      name,
      type: 'modular',
      themeId: 'default',
      createId: () => name,
      timestamp: '2027-01-01T00:00:00.000Z',
      ...options,
    })
  );
}

const ENTRIES = [
  createEntry('Set 10', { type: 'grid' }),
  createEntry('Mix', { type: 'daw', templateId: 'logic' }),
  createEntry('Étude'),
  createEntry('set 2'),
];

const listNames = (entries: readonly LibraryEntry[]) =>
  entries.map(({ controller }) => controller.name);

test('filters by type and query together', () => {
  expect(listNames(filterEntries(ENTRIES, { type: 'modular', query: 'set' }))).toEqual(['set 2']);
});

test('ignores case and accents in the query', () => {
  expect(listNames(filterEntries(ENTRIES, { type: 'all', query: 'ETUDE' }))).toEqual(['Étude']);
});

test('finds a DAW controller by its template', () => {
  expect(listNames(filterEntries(ENTRIES, { type: 'all', query: 'logic' }))).toEqual(['Mix']);
});

test('sorts names with numbers by value', () => {
  expect(listNames(orderEntries(ENTRIES, 'name', []))).toEqual(['Étude', 'Mix', 'set 2', 'Set 10']);
});

test('puts recently played controllers first and keeps the order of the rest', () => {
  const entries = orderEntries(ENTRIES, 'recent', ['set 2', 'Mix']);
  expect(listNames(entries)).toEqual(['set 2', 'Mix', 'Set 10', 'Étude']);
});

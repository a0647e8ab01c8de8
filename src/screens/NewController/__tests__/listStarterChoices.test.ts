import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { listStarterChoices } from '../listStarterChoices';

const listNames = (width: number, height: number) =>
  listStarterChoices({ width, height }).map(({ starter }) => starter.name);

test('a phone lists the pocket layouts first', () => {
  expect(listNames(390, 844).slice(0, 2)).toEqual(['Pocket Synth', 'Pocket Chords']);
});

test('a tablet keeps the order of the catalog', () => {
  expect(listNames(1180, 820)).toEqual(STARTER_LAYOUTS.map(({ name }) => name));
});

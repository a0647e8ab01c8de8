import fc from 'fast-check';

import { createFileName, createUniqueFileName } from '../fileNames';

test.each([
  ['Poly Synth', 'Poly Synth.faderloom.json'],
  ['Étude 和音 🎹', 'Étude 和音 🎹.faderloom.json'],
  ['../AC/DC: 100%?', 'AC DC 100.faderloom.json'],
  ['...', 'Controller.faderloom.json'],
  ['aux', 'Controller aux.faderloom.json'],
])('names "%s" as "%s"', (title, expected) => {
  expect(createFileName(title)).toBe(expected);
});

test('any name gives one visible path segment', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (title) => {
      expect(createFileName(title)).toMatch(/^[^. ][^/\\:*?"<>|\p{Cc}]*\.json$/u);
    })
  );
});

test('numbers a name that exists in any letter case', () => {
  expect(createUniqueFileName('Mix.faderloom.json', ['mix.faderloom.json'])).toBe(
    'Mix 2.faderloom.json'
  );
});

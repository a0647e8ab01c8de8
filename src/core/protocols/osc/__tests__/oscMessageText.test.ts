import { parseOscMessageText } from '../oscMessageText';

test.each([
  ['/*S', []],
  ['/updates 1', [{ type: 'i', value: 1 }]],
  ['/level  -1.0 ', [{ type: 'f', value: -1 }]],
  ['/name lead', [{ type: 's', value: 'lead' }]],
  ['/name "two words"', [{ type: 's', value: 'two words' }]],
  ['/name “12”', [{ type: 's', value: '12' }]],
])('parses the arguments of %s', (text, args) => {
  expect(parseOscMessageText(text)).toEqual({ address: text.split(' ')[0], args });
});

test.each(['', 'xremote', '/name "unclosed'])('refuses "%s"', (text) => {
  expect(parseOscMessageText(text)).toBeUndefined();
});

import { hostTextSchema } from '../hostText';

test.each([
  [' studio.local ', { host: 'studio.local' }],
  ['192.168.1.20', { host: '192.168.1.20' }],
  ['192.168.1.20:8000', { host: '192.168.1.20', port: 8000 }],
])('accepts "%s"', (text, expected) => {
  expect(hostTextSchema.parse(text)).toEqual(expected);
});

test.each([
  ['192.168.1.300', 'four numbers from 0 to 255'],
  ['192.168.1', 'four numbers from 0 to 255'],
  ['studio.local:70000', 'port from 1 to 65535'],
  ['http://studio.local', 'Enter an address'],
  ['', 'Enter an address'],
])('refuses "%s"', (text, expectedMessage) => {
  expect(hostTextSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

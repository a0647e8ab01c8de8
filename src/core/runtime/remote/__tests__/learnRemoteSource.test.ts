import { parseHex } from '@/core/protocols/midi/hex';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { learnRemoteSource } from '../learnRemoteSource';

const learnMidi = (hex) =>
  learnRemoteSource({ destinationId: 'keys', protocol: 'midi', bytes: parseHex(hex) });

test.each([
  ['B1 50 7F', { type: 'cc', number: 80, polarity: 'high' }],
  ['B1 50 00', { type: 'cc', number: 80, polarity: 'low' }],
  ['91 24 10', { type: 'note', number: 36 }],
  ['C1 05', { type: 'programChange', number: 5 }],
])('learns %s', (hex, expected) => {
  expect(learnMidi(hex)).toEqual({ destinationId: 'keys', channel: 2, ...expected });
});

test.each([
  ['a Note Off', '80 24 00'],
  ['Bank Select', 'B0 00 01'],
  ['All Notes Off', 'B0 7B 00'],
  ['the clock', 'F8'],
])('skips %s', (_name, hex) => {
  expect(learnMidi(hex)).toBeUndefined();
});

test('learns an OSC address', () => {
  const bytes = encodeOscMessage({ address: '/go', args: [] });
  expect(learnRemoteSource({ destinationId: 'desk', protocol: 'osc', bytes })).toEqual({
    type: 'osc',
    destinationId: 'desk',
    address: '/go',
  });
});

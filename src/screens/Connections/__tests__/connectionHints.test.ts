import { getOscHint } from '../connectionHints';

test.each([
  [5004, 'Network MIDI uses ports 5004 and 5005'],
  [5005, 'Network MIDI uses ports 5004 and 5005'],
  [9000, 'Another app'],
])('names what uses the receive port %i', (receivePort, expectedText) => {
  const endpoint = { host: 'studio.local', sendPort: 8000, receivePort, acceptsAnyHost: false };
  expect(getOscHint({ type: 'portInUse' }, endpoint, 5004).message).toContain(expectedText);
});

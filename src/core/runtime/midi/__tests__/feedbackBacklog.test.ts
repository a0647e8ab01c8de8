import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createManualClock } from '@tests/manualClock';
import { createFeedbackBacklog } from '../feedbackBacklog';

test.each([
  ['keeps the last value of each address', 'B0 07 01,B1 07 02,B0 07 03', 'B1 07 02,B0 07 03'],
  ['keeps an LSB after its MSB', 'B0 27 01,B0 07 02,B0 27 03', 'B0 07 02,B0 27 03'],
  [
    'keeps every NRPN step',
    'B0 62 01,B0 06 02,B0 62 03,B0 06 04',
    'B0 62 01,B0 06 02,B0 62 03,B0 06 04',
  ],
  [
    'keeps a value ahead of a later note',
    'B0 3A 01,90 3C 7F,B0 3A 02',
    'B0 3A 01,90 3C 7F,B0 3A 02',
  ],
  ['keeps both edges of a switch', 'B0 14 7F,B0 14 00', 'B0 14 7F,B0 14 00'],
  ['keeps the last edges of a repeated switch', 'B0 14 7F,B0 14 00,B0 14 7F', 'B0 14 00,B0 14 7F'],
  ['passes clock ahead of the backlog', 'E0 00 40,F8', 'F8,E0 00 40'],
])('%s', (_description, received, expected) => {
  const clock = createManualClock();
  const delivered = [];
  const backlog = createFeedbackBacklog(clock, (message) => delivered.push(formatHex(message)));
  for (const hex of received.split(',')) backlog.addMessage(parseHex(hex));
  clock.advance(1_000);
  expect(delivered.join()).toBe(expected);
});

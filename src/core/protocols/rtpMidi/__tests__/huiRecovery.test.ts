import { createManualClock, flushPromises } from '@tests/manualClock';
import { formatHex, parseHex } from '../../midi/hex';
import { decodeRtpPacket } from '../rtpPacket';
import { createRtpReceiver } from '../rtpReceiver';
import { createRtpSender } from '../rtpSender';

const SOLO_5 = ['B0 0F 04', 'B0 2F 43'];
const MUTE_5 = ['B0 0F 04', 'B0 2F 42'];
const SOLO_6 = ['B0 0F 05', 'B0 2F 43'];
const PLAY = ['B0 0F 0E', 'B0 2F 44'];

function sendMessages(messages: string[]) {
  const packets = [];
  const sender = createRtpSender({
    clock: createManualClock(),
    ssrc: 1,
    firstSequenceNumber: 0,
    sendDatagram: (bytes) => packets.push(decodeRtpPacket(bytes)),
  });
  for (const hex of messages) sender.sendMessage(parseHex(hex));
  return {
    sender,
    packets,
    listCommands: () => packets.map(({ commands }) => commands.map(formatHex)),
  };
}

function receivePackets(packets, lostIndexes: number[]) {
  const received: string[] = [];
  const receiver = createRtpReceiver({
    clock: createManualClock(),
    onMessage: (message) => received.push(formatHex(message)),
    sendFeedback: () => undefined,
  });
  packets.filter((_, index) => !lostIndexes.includes(index)).forEach(receiver.receivePacket);
  return received;
}

const receiveWithLoss = (messages: string[], lostIndexes: number[]) =>
  receivePackets(sendMessages(messages).packets, lostIndexes);

test('a zone and its port share a packet, so a peer without a journal cannot mix two pairs', () => {
  expect(sendMessages([...SOLO_5, ...PLAY]).listCommands()).toEqual([SOLO_5, PLAY]);
});

test.each([
  ['zone', MUTE_5],
  ['port', SOLO_6],
])('restores a lost pair that has the %s of the pair before it', (_half, lostPair) => {
  const messages = [...SOLO_5, ...lostPair, ...PLAY];
  expect(receiveWithLoss(messages, [1])).toEqual(messages);
});

test('restores the last pair of a burst, with its own zone', () => {
  expect(receiveWithLoss([...SOLO_5, ...SOLO_6, ...PLAY], [0, 1])).toEqual([...SOLO_6, ...PLAY]);
});

test('applies no port to an earlier zone when the peer sends them in separate packets', async () => {
  const { sender, packets } = sendMessages([]);
  for (const hex of [...MUTE_5, ...PLAY, ...SOLO_6]) {
    sender.sendMessage(parseHex(hex));
    await flushPromises();
  }
  expect(receivePackets(packets, [2, 3, 4])).toEqual([...MUTE_5, ...SOLO_6]);
});

describe('CC 15 without a port', () => {
  test('does not prevent the repair of an earlier CC 47', () => {
    const messages = ['B0 07 10', 'B0 2F 20', 'B0 0F 04', 'B0 07 11'];
    expect(receiveWithLoss(messages, [1, 2])).toEqual(messages);
  });

  test('is sent before the next message', () => {
    expect(sendMessages(['B0 0F 04', 'B0 07 10']).listCommands()).toEqual([
      ['B0 0F 04'],
      ['B0 07 10'],
    ]);
  });

  test('is sent without waiting for a timer', async () => {
    const { listCommands } = sendMessages(['B0 0F 04']);
    await flushPromises();
    expect(listCommands()).toEqual([['B0 0F 04']]);
  });

  test('is an unconfirmed release when the session ends at once', () => {
    const { sender } = sendMessages(['B0 0F 7F', 'B0 0F 00']);
    expect(sender.listUnconfirmedReleases().map(formatHex)).toEqual(['B0 0F 00']);
  });
});

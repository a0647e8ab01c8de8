import { createManualClock } from '@tests/manualClock';
import { formatHex, parseHex } from '../../midi/hex';
import { decodeRtpPacket } from '../rtpPacket';
import { createRtpReceiver } from '../rtpReceiver';
import { createRtpSender } from '../rtpSender';

/** Sends Solo 5, then Play, and returns what arrives when the packets at `lostIndexes` are lost. */
function receiveWithLoss(lostIndexes: number[]) {
  const clock = createManualClock();
  const received: string[] = [];
  const receiver = createRtpReceiver({
    clock,
    onMessage: (message) => received.push(formatHex(message)),
    sendFeedback: () => undefined,
  });
  let packetIndex = 0;
  const sender = createRtpSender({
    clock,
    ssrc: 1,
    firstSequenceNumber: 0,
    sendDatagram(bytes) {
      if (!lostIndexes.includes(packetIndex++)) receiver.receivePacket(decodeRtpPacket(bytes)!);
    },
  });
  for (const hex of ['B0 0F 04', 'B0 2F 43', 'B0 0F 0E', 'B0 2F 44'])
    sender.sendMessage(parseHex(hex));
  return received;
}

test.each([0, 1, 2])('restores both pairs after the loss of packet %i', (index) => {
  expect(receiveWithLoss([index])).toEqual(['B0 0F 04', 'B0 2F 43', 'B0 0F 0E', 'B0 2F 44']);
});

test('never delivers a port without its own zone', () => {
  expect(receiveWithLoss([0, 1, 2])).toEqual(['B0 0F 0E', 'B0 2F 44']);
});

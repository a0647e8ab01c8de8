import { createManualClock, flushPromises } from '@tests/manualClock';
import { formatHex, parseHex } from '../../midi/hex';
import { createBlePacketSender, MAX_PENDING_BYTES } from '../blePacketSender';

function createSender() {
  const packets: string[] = [];
  let link = { resolve: () => {}, reject: (_error: Error) => {} };
  const sender = createBlePacketSender({
    clock: createManualClock(),
    getPacketSize: () => 20,
    sendPacket(packet) {
      packets.push(formatHex(packet));
      return new Promise((resolve, reject) => (link = { resolve, reject }));
    },
  });
  function finishPacket(error?: Error) {
    if (error) link.reject(error);
    else link.resolve();
    return flushPromises();
  }
  return { sender, packets, finishPacket };
}

test('sends synchronously on an idle link', () => {
  const { sender, packets } = createSender();
  sender.send(parseHex('B0 07 7F'));
  expect(packets).toEqual(['80 80 B0 07 7F']);
});

test('packs the messages that arrive while a packet is in flight', async () => {
  const { sender, packets, finishPacket } = createSender();
  for (const message of ['F8', '90 3C 7F', '80 3C 00']) sender.send(parseHex(message));
  await finishPacket();
  expect(packets).toEqual(['80 80 F8', '80 80 90 3C 7F 80 80 3C 00']);
});

test('continues after a packet fails', async () => {
  const { sender, packets, finishPacket } = createSender();
  for (const message of ['FA', 'FC']) sender.send(parseHex(message));
  await finishPacket(new Error('busy'));
  expect(packets).toEqual(['80 80 FA', '80 80 FC']);
});

test('discards pending messages on request', async () => {
  const { sender, packets, finishPacket } = createSender();
  for (const message of ['FA', 'FC']) sender.send(parseHex(message));
  sender.discardPending();
  await finishPacket();
  expect(packets).toEqual(['80 80 FA']);
});

test('drops a message that would exceed the pending limit', async () => {
  const { sender, packets, finishPacket } = createSender();
  sender.send(parseHex('FA'));
  sender.send(new Uint8Array(MAX_PENDING_BYTES + 1).fill(0xf0, 0, 1));
  await finishPacket();
  expect(packets).toEqual(['80 80 FA']);
});

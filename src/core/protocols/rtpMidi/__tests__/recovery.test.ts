import fc from 'fast-check';

import { createManualClock } from '@tests/manualClock';
import { createTestPeers } from '@tests/rtpMidiPeers';
import { formatHex, parseHex } from '../../midi/hex';
import { decodeRtpPacket } from '../rtpPacket';
import { createRtpReceiver } from '../rtpReceiver';
import { createRtpSender } from '../rtpSender';

/** A sender whose packets the test hands to a receiver one by one. */
function createStream(firstSequenceNumber = 0) {
  const clock = createManualClock(17);
  const packets: Uint8Array[] = [];
  const receivedMessages: string[] = [];
  const sendDatagram = (bytes: Uint8Array) => void packets.push(bytes);
  const sender = createRtpSender({ clock, ssrc: 1, firstSequenceNumber, sendDatagram });
  const receiver = createRtpReceiver({
    clock,
    onMessage: (message) => receivedMessages.push(formatHex(message)),
    sendFeedback: sender.confirmPacket,
  });
  return {
    clock,
    packets,
    sender,
    receivedMessages,
    send: (...messages: string[]) => messages.map(parseHex).forEach(sender.sendMessage),
    deliver: (...indexes: number[]) =>
      indexes.map((index) => receiver.receivePacket(decodeRtpPacket(packets.at(index)!)!)),
  };
}

const createSysex = (dataLength: number) => `F0 ${'2A '.repeat(dataLength)}F7`;

test('repairs a lost Note Off before the next message', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('90 3C 64', '80 3C 00', 'B0 07 10');
  deliver(0, 2);
  expect(receivedMessages).toEqual(['90 3C 64', '90 3C 00', 'B0 07 10']);
});

test('repairs the loss of the first packet', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('E0 00 20', 'F8');
  deliver(1);
  expect(receivedMessages).toEqual(['E0 00 20', 'F8']);
});

test('repairs the loss of the last packet with a guard packet', () => {
  const { clock, send, deliver, receivedMessages } = createStream();
  send('B0 07 10', 'B0 07 7F');
  clock.advance(50);
  deliver(0, 2);
  expect(receivedMessages).toEqual(['B0 07 10', 'B0 07 7F']);
});

test('repeats a lost controller whose value equals the previous one', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('B0 10 01', 'B0 10 01', 'F8');
  deliver(0, 2);
  expect(receivedMessages).toEqual(['B0 10 01', 'B0 10 01', 'F8']);
});

test('repairs a lost NRPN number before its value', () => {
  const { send, deliver, receivedMessages } = createStream();
  const messages = ['B0 63 02', 'B0 62 2C', 'B0 06 40', 'B0 63 02', 'B0 62 2D', 'B0 06 10'];
  send(...messages);
  deliver(0, 1, 2, 3, 5);
  expect(receivedMessages).toEqual(messages);
});

test('does not apply a lost value to the parameter that was selected after it', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('B0 63 00', 'B0 62 01', 'B0 63 00', 'B0 62 02', 'B0 06 40', 'B0 63 00', 'B0 62 03', 'F8');
  deliver(0, 1, 7);
  expect(receivedMessages).toEqual(['B0 63 00', 'B0 62 01', 'B0 62 03', 'F8']);
});

test('repeats a lost NRPN selection that follows an RPN, even if its number is not new', () => {
  const { send, deliver, receivedMessages } = createStream();
  const messages = ['B0 63 02', 'B0 62 2C', 'B0 65 00', 'B0 64 00', 'B0 63 02', 'B0 62 2C'];
  send(...messages, 'F8', 'B0 06 10');
  deliver(0, 1, 2, 3, 7);
  expect(receivedMessages).toEqual([...messages, 'B0 06 10']);
});

/** Each data entry in `messages` with the parameter that it changes, such as `B0 nrpn 02 2C 06 40`. */
function listParameterChanges(messages: readonly string[]) {
  const registers: Record<string, string | undefined> = {};
  return messages.flatMap((hex) => {
    const [status = '', controller = '', value] = hex.split(' ');
    registers[`${status} ${controller}`] = value;
    if (controller !== '06' && controller !== '26') {
      registers[status] = controller < '64' ? 'nrpn' : 'rpn';
      return [];
    }
    const selectors = registers[status] === 'nrpn' ? ['63', '62'] : ['65', '64'];
    const number = selectors.map((selector) => registers[`${status} ${selector}`]).join(' ');
    return [`${status} ${registers[status]} ${number} ${controller} ${value}`];
  });
}

test('applies no RPN or NRPN value to another parameter, whichever packets are lost', () => {
  const transaction = fc.record({
    status: fc.constantFrom('B0', 'B1'),
    selectors: fc.constantFrom(['63', '62'], ['65', '64']),
    msb: fc.nat(1),
    lsb: fc.nat(1),
    hasDataLsb: fc.boolean(),
    hasNullTerminator: fc.boolean(),
  });
  const transactions = fc.array(transaction, { minLength: 8, maxLength: 16 });
  const lossPattern = fc.infiniteStream(fc.boolean());
  fc.assert(
    fc.property(transactions, lossPattern, (sentTransactions, losses) => {
      const { packets, send, deliver, receivedMessages } = createStream();
      const sentMessages = sentTransactions.flatMap((sent, index) => {
        const value = formatHex([index]);
        return [
          `${sent.selectors[0]} 0${sent.msb}`,
          `${sent.selectors[1]} 0${sent.lsb}`,
          `06 ${value}`,
          ...(sent.hasDataLsb ? [`26 ${value}`] : []),
          ...(sent.hasNullTerminator ? ['65 7F', '64 7F'] : []),
        ].map((data) => `${sent.status} ${data}`);
      });
      send(...sentMessages);
      deliver(...[...packets.keys()].filter(() => !losses.next().value));
      expect(listParameterChanges(sentMessages)).toEqual(
        expect.arrayContaining(listParameterChanges(receivedMessages))
      );
    })
  );
});

test('stops sending guard packets after the feedback', () => {
  const { clock, send, deliver } = createStream();
  send('B0 07 10');
  deliver(0);
  clock.advance(5000);
  expect(clock.getTimerCount()).toBe(0);
});

test('drops duplicate and late packets', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('B0 07 01', 'B0 07 02');
  expect(deliver(1, 1, 0)).toEqual([true, false, false]);
  expect(receivedMessages).toEqual(['B0 07 01', 'B0 07 02']);
});

test('repairs a loss across the sequence wrap', () => {
  const { send, deliver, receivedMessages } = createStream(65534);
  send('B0 01 01', 'B0 02 02', 'B0 03 03', 'B0 04 04');
  deliver(0, 3);
  expect(receivedMessages).toEqual(['B0 01 01', 'B0 02 02', 'B0 03 03', 'B0 04 04']);
});

test('follows a sequence that jumps backward after two consecutive packets', () => {
  const { send, deliver } = createStream();
  send(...Array<string>(2000).fill('F8'));
  expect(deliver(-1, 0, 1, 2)).toEqual([true, false, true, true]);
});

test.each([0, 496, 497, 992, 65_000])('carries a SysEx of %i data bytes', (dataLength) => {
  const { packets, send, deliver, receivedMessages } = createStream();
  send(createSysex(dataLength));
  deliver(...packets.keys());
  expect(receivedMessages).toEqual([createSysex(dataLength)]);
});

test('discards a SysEx that lost a segment', () => {
  const { send, deliver, receivedMessages } = createStream();
  send(createSysex(1200), createSysex(1));
  deliver(0, 2, 3);
  expect(receivedMessages).toEqual([createSysex(1)]);
});

test('keeps datagrams under 1,400 bytes when the peer sends no feedback', () => {
  const { packets, sender, send } = createStream();
  for (let index = 0; index < 2048; index++) {
    sender.sendMessage(Uint8Array.of(0xb0 | (index % 16), (index >> 4) % 120, 1));
  }
  send(createSysex(1000));
  expect(Math.max(...packets.map((packet) => packet.length))).toBeLessThan(1400);
});

/** The notes, controllers and pitch bends that `messages` leave, computed without the journal code. */
function getFinalState(messages: readonly string[]) {
  const state: Record<string, string> = {};
  for (const hex of messages) {
    const [status = '', data1, data2 = ''] = hex.split(' ');
    const noteKey = `9${status[1]} ${data1}`;
    if (status[0] === 'E') state[status] = hex;
    else if (status[0] === 'B') state[`${status} ${data1}`] = data2;
    else if (status[0] === '9' && data2 !== '00') state[noteKey] = data2;
    else delete state[noteKey];
  }
  return state;
}

test('ends with the state of the sender after 100,000 messages with 10% loss, duplication and reordering', async () => {
  const { clock, lan, tablet, computer, connect } = await createTestPeers();
  await connect();
  const [randomValues] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(2 ** 30))), 1);
  const getRandomInteger = (limit: number) => randomValues!.next().value % limit;
  const isHit = () => getRandomInteger(10) === 0;
  const getDelayMs = () => (isHit() ? 2 + getRandomInteger(20) : 1);
  lan.listDelaysMs = () => (isHit() ? [] : isHit() ? [getDelayMs(), getDelayMs()] : [getDelayMs()]);

  // The controllers of RPN and NRPN transactions hold no state of their own.
  const plainNumbers = [...Array(120).keys()].filter(
    (number) => ![6, 38, 96, 97, 98, 99, 100, 101].includes(number)
  );
  const sentMessages: string[] = [];
  for (let index = 0; index < 100_000; index++) {
    const status = [0x80, 0x90, 0xb0, 0xe0][getRandomInteger(4)]! | getRandomInteger(16);
    const number = plainNumbers[getRandomInteger(plainNumbers.length)]!;
    const message = Uint8Array.of(status, number, getRandomInteger(128));
    sentMessages.push(formatHex(message));
    tablet.output.send(message);
    clock.advance(4);
  }
  clock.advance(5000);

  expect(computer.endpoint.getDroppedCount()).toBeGreaterThan(10_000);
  expect(getFinalState(computer.receivedMessages)).toEqual(getFinalState(sentMessages));
});

test.each([
  ['a Program Change', 'C2 05'],
  ['channel pressure', 'D2 30'],
  ['polyphonic pressure', 'A2 3C 30'],
])('repairs the loss of %s', (_name, message) => {
  const { send, deliver, receivedMessages } = createStream();
  send('F8', message, 'F8', 'FA');
  deliver(0, 3);
  expect(receivedMessages).toEqual(['F8', message, 'FA']);
});

test('repairs the same program in another bank, with the bank first', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('B0 00 01', 'B0 20 00', 'C0 05', 'B0 00 02', 'C0 05', 'F8', 'FA');
  deliver(0, 1, 2, 6);
  expect(receivedMessages.slice(3)).toEqual(['B0 00 02', 'C0 05', 'FA']);
});

test('does not repeat a Program Change that arrived', () => {
  const { send, deliver, receivedMessages } = createStream();
  send('B0 00 01', 'C0 05', 'B0 00 02', 'F8', 'FA');
  deliver(0, 1, 2, 4);
  expect(receivedMessages).toEqual(['B0 00 01', 'C0 05', 'B0 00 02', 'FA']);
});

describe('more values than the journal holds', () => {
  const createRecall = (valueCount: number) =>
    Array.from({ length: valueCount }, (_, index) =>
      formatHex([0xb0 | (index % 16), 8 + (index >> 4) + (index >= 24 * 16 ? 7 : 0), 1])
    );

  async function sendDuringOutage(messages: string[]) {
    const peers = await createTestPeers();
    await peers.connect();
    peers.computer.host.isOnline = false;
    peers.tablet.send(...messages);
    peers.clock.advance(300);
    peers.computer.host.isOnline = true;
    return peers;
  }

  test('keep a lost Note Off in the next packet', async () => {
    const { clock, tablet, computer } = await sendDuringOutage(['80 3C 00', ...createRecall(300)]);
    tablet.send('F8');
    clock.advance(1);
    expect(computer.receivedMessages).toContain('90 3C 00');
  });

  test('all arrive after an outage', async () => {
    const { clock, computer } = await sendDuringOutage(createRecall(1000));
    clock.advance(2000);
    expect(computer.receivedMessages.sort()).toEqual(createRecall(1000).sort());
  });

  test('arrive once when nothing is lost', async () => {
    const { clock, tablet, computer } = await sendDuringOutage([]);
    tablet.send(...createRecall(1000));
    clock.advance(2000);
    expect(computer.receivedMessages).toEqual(createRecall(1000));
  });
});

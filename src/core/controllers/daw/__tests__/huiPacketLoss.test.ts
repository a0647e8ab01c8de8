import fc from 'fast-check';

import { createDawDocument } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { configureDestination } from '@/core/document/destinations/destinations';
import { parseHex } from '@/core/protocols/midi/hex';
import { decodeRtpPacket } from '@/core/protocols/rtpMidi/rtpPacket';
import { createRtpReceiver } from '@/core/protocols/rtpMidi/rtpReceiver';
import { createRtpSender } from '@/core/protocols/rtpMidi/rtpSender';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createDawModel } from '../dawModel';

/** As "zone/port". Mixing the halves of two of them gives a switch that is not listed. */
const ADDRESSES = { mute1: '0/2', solo1: '0/3', mute2: '1/2', undo: '8/3', rewind: '14/1' };
const PING = parseHex('90 00 00');

const steps = fc.array(
  fc.record({ id: fc.constantFrom(...Object.keys(ADDRESSES)), isLost: fc.boolean() }),
  { maxLength: 30 }
);

/** Each step presses its button or releases it. Then the rest is released, and the loss ends. */
function playWithLoss(lossySteps, appliesJournal: boolean) {
  const clock = createManualClock();
  const host = { zone: -1, downAddresses: new Set(), pressedAddresses: [] as string[] };
  const receiver = createRtpReceiver({
    clock,
    sendFeedback: (sequenceNumber) => sender.confirmPacket(sequenceNumber),
    onMessage([status, controller, value]) {
      if (status === 0xb0 && controller === 0x0f) host.zone = value;
      if (status !== 0xb0 || controller !== 0x2f) return;
      const address = `${host.zone}/${value & 7}`;
      if (value < 0x40) return void host.downAddresses.delete(address);
      host.downAddresses.add(address);
      host.pressedAddresses.push(address);
    },
  });
  let isLosing = false;
  const sender = createRtpSender({
    ...{ clock, ssrc: 1, firstSequenceNumber: 0 },
    sendDatagram(bytes) {
      const packet = decodeRtpPacket(bytes)!;
      if (isLosing) return;
      receiver.receivePacket(appliesJournal ? packet : { ...packet, readJournal: () => [] });
    },
  });
  const output = createMessageOutput(clock, sender.sendMessage);
  output.setConnected(true);
  const document = createDawDocument('proTools');
  const controller = configureDestination(document.controller, { midiOutPortKind: 'network' });
  const model = createDawModel(
    { ...document, controller },
    createModelContext(clock, () => output)
  );

  const sentAddresses: string[] = [];
  for (const { id, isLost } of lossySteps) {
    isLosing = isLost;
    if (model.buttons.isButtonHeld(id)) {
      model.buttons.releaseButton(id);
    } else {
      model.buttons.pressButton(id);
      sentAddresses.push(ADDRESSES[id]);
    }
    clock.advance(20);
  }
  isLosing = true;
  model.releaseAll();
  model.receiveMidi(PING);
  isLosing = false;
  clock.advance(1_000);
  model.receiveMidi(PING);
  return { ...host, sentAddresses };
}

describe.each([
  ['with', true],
  ['without', false],
])('a host %s a recovery journal', (_description, appliesJournal) => {
  test('is left with no switch down', () => {
    const property = fc.property(steps, (lossySteps) => {
      expect([...playWithLoss(lossySteps, appliesJournal).downAddresses]).toEqual([]);
    });
    fc.assert(property, { seed: 21, numRuns: 200 });
  });

  test('receives no press that was not sent, and none twice', () => {
    const property = fc.property(steps, (lossySteps) => {
      const { pressedAddresses, sentAddresses } = playWithLoss(lossySteps, appliesJournal);
      for (const address of pressedAddresses) {
        expect(sentAddresses).toContain(address);
        sentAddresses.splice(0, sentAddresses.indexOf(address) + 1);
      }
    });
    fc.assert(property, { seed: 21, numRuns: 200 });
  });
});

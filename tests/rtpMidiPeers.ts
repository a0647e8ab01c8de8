import { createVirtualLan } from '@dev/network/virtualLan';
import type { Clock } from '@/core/common/clock';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { getPeerPortId } from '@/core/runtime/network/peers';
import type { UdpNetwork } from '@/core/runtime/network/udp';
import { createRtpMidiEndpoint } from '@/core/runtime/network/rtpMidi/rtpMidiEndpoint';
import { createManualClock } from './manualClock';
import { advanceTime } from './networkTime';

const PEER_ID = 'peer';

/** A started endpoint that trusts every inviter and has one peer at a time. */
export async function startTestEndpoint(network: UdpNetwork, clock: Clock, localName: string) {
  const endpoint = createRtpMidiEndpoint({
    network,
    clock,
    localName,
    findTrustedPeer: (inviter) => ({ ...inviter, id: PEER_ID }),
  });
  await endpoint.start();
  const receivedMessages: string[] = [];
  const { openInput, openOutput } = endpoint.portProvider;
  await openInput(getPeerPortId(PEER_ID), (message) => receivedMessages.push(formatHex(message)));
  const output = await openOutput(getPeerPortId(PEER_ID));
  return {
    endpoint,
    output,
    receivedMessages,
    send: (...messages: string[]) => messages.forEach((hex) => output.send(parseHex(hex))),
    join: (host: string, port = 5004) => endpoint.join({ id: PEER_ID, name: 'Peer', host, port }),
    leave: () => endpoint.leave(PEER_ID),
    getStatus: () => endpoint.getState().sessions.get(PEER_ID),
  };
}

/** Two endpoints on a virtual network. `connect` makes the tablet the initiator. */
export async function createTestPeers() {
  const clock = createManualClock();
  const lan = createVirtualLan(clock);
  const startPeer = async (address: string, name: string) => {
    const host = lan.addHost(address);
    return { host, ...(await startTestEndpoint(host, clock, name)) };
  };
  const tablet = await startPeer('10.0.0.1', 'Tablet');
  const computer = await startPeer('10.0.0.2', 'Computer');
  async function connect() {
    tablet.join(computer.host.address);
    await advanceTime(clock, 200);
  }
  return { clock, lan, tablet, computer, connect };
}

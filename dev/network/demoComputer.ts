import type { Clock } from '@/core/common/clock';
import type { SocketAddress } from '@/core/runtime/network/udp';
import { createRtpMidiEndpoint } from '@/core/runtime/network/rtpMidi/rtpMidiEndpoint';
import type { OpenOutput } from '@/core/runtime/ports';
import type { CreateHost, SimulatedHost } from '../hosts/SimulatedHost';
import type { VirtualHost } from './virtualLan';

const OSC_PORT = 8000;
const MAX_RECORDED_COUNT = 10_000;
const DEVICE_PEER_ID = 'device';

/** A computer that runs the app's own RTP-MIDI endpoint, and records OSC on port 8000. */
export interface DemoComputer {
  name: string;
  /** Its switches take the computer offline or put it behind a firewall. */
  host: VirtualHost;
  /** False: it answers invitations with NO. */
  acceptsInvitations: boolean;
  receivedMidi: number[][];
  receivedOsc: number[][];
  isConnected: () => boolean;
  sendMidi: (message: ArrayLike<number>) => void;
  sendOsc: (packet: ArrayLike<number>, devicePort: number) => Promise<void>;
  /** What a user does with Connect and Disconnect in Audio MIDI Setup. */
  inviteDevice: () => void;
  disconnectDevice: () => void;
}

export interface DemoComputerOptions {
  clock: Clock;
  name: string;
  host: VirtualHost;
  getDeviceAddress: () => SocketAddress;
  createHost?: CreateHost;
}

function recordBytes(log: number[][], bytes: Uint8Array): void {
  if (log.length >= MAX_RECORDED_COUNT) log.length = 0;
  log.push(Array.from(bytes));
}

export function createDemoComputer(options: DemoComputerOptions): DemoComputer {
  const { clock, name, host, getDeviceAddress } = options;
  const endpoint = createRtpMidiEndpoint({
    network: host,
    clock,
    localName: name,
    findTrustedPeer: (inviter) =>
      computer.acceptsInvitations ? { ...inviter, id: DEVICE_PEER_ID } : undefined,
    onChange({ inviters, sessions }) {
      inviters.forEach(endpoint.declineInvitation);
      // Like macOS, and unlike the app, it does not invite a device again after a drop.
      if (sessions.get(DEVICE_PEER_ID)?.failure === 'dropped') endpoint.leave(DEVICE_PEER_ID);
    },
  });
  const { portProvider } = endpoint;
  const oscSocket = host.openSocket(OSC_PORT, {
    onDatagram: (bytes) => recordBytes(computer.receivedOsc, bytes),
    onError: () => undefined,
  });
  let output: OpenOutput | undefined;
  let program: SimulatedHost | undefined;

  async function openPort(portId: string): Promise<void> {
    output = await portProvider.openOutput(portId);
    await portProvider.openInput(portId, (message) => {
      recordBytes(computer.receivedMidi, message);
      program?.receive(message);
    });
  }

  portProvider.onPortsChanged(() => {
    const [port] = portProvider.listPorts();
    program?.stop();
    program = port && options.createHost?.(clock, computer.sendMidi);
    if (port && !output) void openPort(port.id);
  });
  void endpoint.start();

  const computer: DemoComputer = {
    name,
    host,
    acceptsInvitations: true,
    receivedMidi: [],
    receivedOsc: [],
    isConnected: () => portProvider.listPorts().length > 0,
    sendMidi: (message) => output?.send(Uint8Array.from(message)),
    async sendOsc(packet, devicePort) {
      (await oscSocket).send(Uint8Array.from(packet), { ...getDeviceAddress(), port: devicePort });
    },
    inviteDevice: () =>
      endpoint.join({ id: DEVICE_PEER_ID, name: 'Device', ...getDeviceAddress() }),
    disconnectDevice: () => endpoint.leave(DEVICE_PEER_ID),
  };
  return computer;
}

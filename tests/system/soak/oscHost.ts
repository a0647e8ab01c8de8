import type { VirtualLan } from '@dev/network/virtualLan';

export const OSC_HOST_ADDRESS = '192.168.1.99';
export const OSC_HOST_PORTS = [7000, 7001];
export const OSC_RECEIVE_PORT = 9000;

const BUNDLE_HEADER = Buffer.from('#bundle\0\0\0\0\0\0\0\0\x01', 'latin1');

const getPaddedLength = (text: string) => (text.length + 4) & ~3;

function encodeString(text: string) {
  return Buffer.from(text.padEnd(getPaddedLength(text), '\0'), 'latin1');
}

export function encodeFloatMessage(address: string, value: number) {
  const argument = Buffer.alloc(4);
  argument.writeFloatBE(value);
  return Buffer.concat([encodeString(address), encodeString(',f'), argument]);
}

export function encodeBundle(elements: readonly Buffer[]) {
  const sizedElements = elements.flatMap((element) => [
    Buffer.of(0, 0, 0, element.length),
    element,
  ]);
  return Buffer.concat([BUNDLE_HEADER, ...sizedElements]);
}

/** Reads a message whose arguments are all floats. */
function decodeFloatMessage(packet: Buffer) {
  const readString = (offset: number) =>
    packet.toString('latin1', offset, packet.indexOf(0, offset));
  const address = readString(0);
  const typeTags = readString(getPaddedLength(address));
  const firstOffset = getPaddedLength(address) + getPaddedLength(typeTags);
  const values = [...typeTags.slice(1)].map((_, index) =>
    packet.readFloatBE(firstOffset + 4 * index)
  );
  return { address, values };
}

/**
 * A program on the virtual network that echoes every message and shares no code with the app.
 * An address under `/held/` is held until its last argument is 0; the others name the control.
 */
export async function createOscHost(lan: VirtualLan) {
  const host = lan.addHost(OSC_HOST_ADDRESS);
  const held = new Set<string>();
  let pressCount = 0;

  async function openPort(port: number) {
    const socket = await host.openSocket(port, {
      onError: () => undefined,
      onDatagram(bytes, sender) {
        socket.send(bytes, sender);
        const { address, values } = decodeFloatMessage(Buffer.from(bytes));
        if (!address.startsWith('/held/')) return;
        const name = [address, ...values.slice(0, -1), 'on port', port].join(' ');
        if (values.at(-1) === 0) return void held.delete(name);
        held.add(name);
        pressCount++;
      },
    });
    return socket;
  }

  const [firstSocket] = await Promise.all(OSC_HOST_PORTS.map(openPort));
  return {
    sendPacket: (packet: Uint8Array, deviceAddress: string) =>
      firstSocket!.send(packet, { host: deviceAddress, port: OSC_RECEIVE_PORT }),
    listHeld: () => [...held],
    getPressCount: () => pressCount,
  };
}

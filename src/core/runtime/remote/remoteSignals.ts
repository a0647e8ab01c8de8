import { clamp } from '@/core/common/math';
import type { RemoteSource } from '@/core/document/remote/remoteSchema';
import {
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import { decodeOscPacket } from '@/core/protocols/osc/oscPackets';
import type { TrafficEntry } from '../ports';

/** A message or key, as remote mappings read it. */
export interface RemoteSignal {
  source: RemoteSource;
  /** In 0..1. Absent when the message has no value, and so is a whole press. */
  position?: number;
}

export type RemotePacket = Pick<TrafficEntry, 'destinationId' | 'protocol' | 'bytes'>;

function decodeMidiSignals({ destinationId, bytes }: RemotePacket): RemoteSignal[] {
  const [, number = 0, value = 0] = bytes;
  const address = { destinationId, channel: getMessageChannel(bytes), number };
  switch (getMessageType(bytes)) {
    case NOTE_ON:
      return [{ source: { type: 'note', ...address }, position: Math.sign(value) }];
    case NOTE_OFF:
      return [{ source: { type: 'note', ...address }, position: 0 }];
    case CONTROL_CHANGE:
      return [{ source: { type: 'cc', ...address }, position: value / MAX_7_BIT }];
    case PROGRAM_CHANGE:
      return [{ source: { type: 'programChange', ...address } }];
    default:
      return [];
  }
}

function decodeOscSignals({ destinationId, bytes }: RemotePacket): RemoteSignal[] {
  return decodeOscPacket(bytes).map(({ address, args }) => {
    const value = args.at(-1)?.value;
    const hasNumber = typeof value === 'number' && !Number.isNaN(value);
    return {
      source: { type: 'osc', destinationId, address },
      position: hasNumber ? clamp(value, 0, 1) : undefined,
    };
  });
}

export function decodeSignals(packet: RemotePacket): RemoteSignal[] {
  return packet.protocol === 'midi' ? decodeMidiSignals(packet) : decodeOscSignals(packet);
}

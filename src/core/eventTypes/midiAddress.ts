import { CHANNEL_COUNT, MAX_14_BIT } from '@/core/protocols/midi/messages';

const ADDRESS_TYPE_CODES = {
  cc: 0,
  note: 1,
  programChange: 2,
  pitchBend: 3,
  channelPressure: 4,
  polyPressure: 5,
  rpn: 6,
  nrpn: 7,
};

export type MidiAddressType = keyof typeof ADDRESS_TYPE_CODES;

/** Identifies one parameter of the receiver. Channel messages use numbers, which hash faster. */
export type EventAddress = number | string;

export function getMidiAddress(type: MidiAddressType, channel: number, number = 0): number {
  return (ADDRESS_TYPE_CODES[type] * CHANNEL_COUNT + channel - 1) * (MAX_14_BIT + 1) + number;
}

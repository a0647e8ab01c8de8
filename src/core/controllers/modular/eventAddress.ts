import type { ControlEvent } from '@/core/document/eventSchema';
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

export function getEventAddress(event: ControlEvent, baseChannel: number): EventAddress {
  const channel = event.channel ?? baseChannel;
  switch (event.type) {
    case 'cc':
    case 'note':
    case 'rpn':
    case 'nrpn':
      return getMidiAddress(event.type, channel, event.number);
    case 'programChange':
    case 'pitchBend':
      return getMidiAddress(event.type, channel);
    case 'aftertouch':
      if (event.isPolyphonic) return getMidiAddress('polyPressure', channel, event.number);
      return getMidiAddress('channelPressure', channel);
    case 'osc':
      // Constant arguments often select the parameter, as in `/strip/gain 3 0.5`.
      return [
        event.oscAddress,
        ...(event.oscArguments ?? []).map(({ constant }) => constant),
      ].join();
    case 'sysex':
      return event.sysexHex ?? '';
    case 'mmc':
      return `mmc ${event.mmcCommand}`;
    case 'realtime':
      return `realtime ${event.realtimeCommand}`;
  }
}

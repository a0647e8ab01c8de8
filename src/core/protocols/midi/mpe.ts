/** The channels and messages of MIDI Polyphonic Expression. */

import { clamp } from '@/core/common/math';
import { CONTROLLERS } from './controllerNumbers';
import {
  CHANNEL_COUNT,
  encodeChannelPressure,
  encodeControlChange,
  encodePitchBend,
  MAX_14_BIT,
  MAX_7_BIT,
  PITCH_BEND_CENTER,
} from './messages';

const BEND_RANGE_RPN = 0;
const ZONE_RPN = 6;
export const TIMBRE_CONTROLLER = 74;
export const TIMBRE_CENTER = 64;
export const MAX_MEMBER_COUNT = CHANNEL_COUNT - 1;

export interface MpeZone {
  zone: 'lower' | 'upper';
  memberCount: number;
  /** In semitones, in each direction. */
  bendRange: number;
}

export function getManagerChannel({ zone }: MpeZone): number {
  return zone === 'lower' ? 1 : CHANNEL_COUNT;
}

/** Starting beside the manager channel. */
export function listMemberChannels({ zone, memberCount }: MpeZone): number[] {
  return Array.from({ length: memberCount }, (_, index) =>
    zone === 'lower' ? 2 + index : CHANNEL_COUNT - 1 - index
  );
}

function encodeRpn(channel: number, number: number, msb: number, lsb?: number): Uint8Array[] {
  const { rpnMsb, rpnLsb, dataEntryMsb, dataEntryLsb } = CONTROLLERS;
  return [
    encodeControlChange(channel, rpnMsb, 0),
    encodeControlChange(channel, rpnLsb, number),
    encodeControlChange(channel, dataEntryMsb, msb),
    ...(lsb === undefined ? [] : [encodeControlChange(channel, dataEntryLsb, lsb)]),
    encodeControlChange(channel, rpnMsb, MAX_7_BIT),
    encodeControlChange(channel, rpnLsb, MAX_7_BIT),
  ];
}

/** The zone goes first, because it resets the bend ranges. */
export function encodeZoneSetup(zone: MpeZone): Uint8Array[] {
  return [
    ...encodeRpn(getManagerChannel(zone), ZONE_RPN, zone.memberCount),
    ...listMemberChannels(zone).flatMap((channel) =>
      encodeRpn(channel, BEND_RANGE_RPN, zone.bendRange, 0)
    ),
  ];
}

/** Precedes a Note On, because `channel` still has the expression of its previous note. */
export function encodeExpressionReset(channel: number): Uint8Array[] {
  return [
    encodePitchBend(channel, PITCH_BEND_CENTER),
    encodeControlChange(channel, TIMBRE_CONTROLLER, TIMBRE_CENTER),
    encodeChannelPressure(channel, 0),
  ];
}

/** The 14-bit bend value of `semitones`, limited to `bendRange`. */
export function getBendValue(semitones: number, bendRange: number): number {
  return clamp(Math.round(PITCH_BEND_CENTER * (1 + semitones / bendRange)), 0, MAX_14_BIT);
}

import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ControlEvent } from './eventSchema';

/** The distance from the MSB controller of a 14-bit pair to its standard LSB controller. */
const LSB_CONTROLLER_OFFSET = 32;

export interface ValueRange {
  min: number;
  max: number;
}

/** False for commands, whose bytes are the same at every value. */
export function carriesValue(event: ControlEvent): boolean {
  switch (event.type) {
    case 'mmc':
    case 'realtime':
      return false;
    case 'osc':
      return event.oscArguments?.some(({ constant }) => constant === undefined) ?? false;
    case 'sysex':
      return /v/i.test(event.sysexHex ?? '');
    default:
      return true;
  }
}

/** The largest value that the message can hold. OSC has no limit. */
export function getValueLimit({ type, isHighResolution }: ControlEvent): number {
  if (type === 'osc') return Infinity;
  const hasOptionalLsb = type === 'cc' || type === 'rpn' || type === 'nrpn';
  return type === 'pitchBend' || (hasOptionalLsb && isHighResolution) ? MAX_14_BIT : MAX_7_BIT;
}

export function getLsbNumber(event: ControlEvent): number {
  return event.lsbNumber ?? event.number + LSB_CONTROLLER_OFFSET;
}

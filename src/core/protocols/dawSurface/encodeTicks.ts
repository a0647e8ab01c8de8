import { encodeControlChange } from '../midi/messages';

export interface TickFormat {
  maxMagnitude: number;
  /** The sign of the rotation that sets bit 6. */
  flaggedSign: 1 | -1;
}

const DIRECTION_BIT = 0x40;

/** Sign and magnitude on channel 1, in as many messages as `maxMagnitude` requires. */
export function encodeTicks(
  controller: number,
  tickCount: number,
  { maxMagnitude, flaggedSign }: TickFormat
): Uint8Array[] {
  const directionBit = Math.sign(tickCount) === flaggedSign ? DIRECTION_BIT : 0;
  const messages: Uint8Array[] = [];
  for (let remainder = Math.abs(tickCount); remainder > 0; remainder -= maxMagnitude) {
    const magnitude = Math.min(remainder, maxMagnitude);
    messages.push(encodeControlChange(1, controller, directionBit | magnitude));
  }
  return messages;
}

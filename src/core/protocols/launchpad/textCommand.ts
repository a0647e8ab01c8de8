import { getPaletteRgb, packRgb } from './palette';
import { decodeSigned7Bit } from './protocol';

/** By color type: a palette index, or red, green and blue. */
const COLOR_LENGTHS = [1, 3];

/** Trailing fields may be absent. Without `characterCodes`, the fields change the running scroll. */
export type TextCommand =
  'stop' | { isLooping: boolean; padsPerSecond?: number; rgb?: number; characterCodes: Uint8Array };

/** Returns undefined when `data` is truncated or out of range. */
export function decodeTextCommand(data: Uint8Array): TextCommand | undefined {
  const [loop, speed, colorType, first = 0, second = 0, third = 0] = data;
  if (loop === undefined) return 'stop';
  const colorLength = colorType === undefined ? 0 : COLOR_LENGTHS[colorType];
  if (loop > 1 || colorLength === undefined) return undefined;
  const textOffset = 3 + colorLength;
  if (colorType !== undefined && data.length < textOffset) return undefined;

  const rgb = colorType === 0 ? getPaletteRgb(first) : packRgb(first, second, third);
  return {
    isLooping: loop === 1,
    padsPerSecond: speed === undefined ? undefined : decodeSigned7Bit(speed),
    rgb: colorType === undefined ? undefined : rgb,
    characterCodes: data.subarray(textOffset),
  };
}

import { getPaletteRgb, packRgb } from './palette';

/** Colors are drive levels as 0xRRGGBB; 0 is off. */
export interface Led {
  rgb: number;
  isPulsing: boolean;
  /** Replaces `rgb` during the first half of each beat. */
  flashRgb?: number;
}

export interface LightingEntry {
  ledId: number;
  led: Led;
}

const STATIC = 0;
const FLASHING = 1;
const PULSING = 2;
/** By lighting type; the last is RGB. */
const ENTRY_LENGTHS = [3, 4, 3, 5];

function decodeEntry(data: Uint8Array, offset: number): Led {
  const type = data[offset];
  const first = data[offset + 2] ?? 0;
  const second = data[offset + 3] ?? 0;
  if (type === STATIC || type === PULSING) {
    return { rgb: getPaletteRgb(first), isPulsing: type === PULSING && first !== 0 };
  }
  if (type === FLASHING) {
    const flashRgb = first === 0 && second === 0 ? undefined : getPaletteRgb(first);
    return { rgb: getPaletteRgb(second), isPulsing: false, flashRgb };
  }
  return { rgb: packRgb(first, second, data[offset + 4] ?? 0), isPulsing: false };
}

/** Returns undefined when an entry of `data` is truncated or has an unknown type. */
function listEntryOffsets(data: Uint8Array): number[] | undefined {
  const offsets: number[] = [];
  let offset = 0;
  while (offset < data.length) {
    offsets.push(offset);
    offset += ENTRY_LENGTHS[data[offset] ?? 0] ?? Infinity;
  }
  return offset === data.length ? offsets : undefined;
}

/** Returns all entries of an LED lighting command, or none when one of them is invalid. */
export function decodeLightingCommand(data: Uint8Array): LightingEntry[] {
  return (listEntryOffsets(data) ?? []).map((offset) => ({
    ledId: data[offset + 1] ?? 0,
    led: decodeEntry(data, offset),
  }));
}

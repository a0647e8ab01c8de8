import { getBounds, type Rect, type Size } from '../geometry';
import { splitColumns, splitRows } from '../splitRect';

const GAP = 6;

export const TEMPO_KEYS = ['slower', 'faster', 'tap', 'transport'] as const;
export type TempoKey = (typeof TEMPO_KEYS)[number];

export type TempoGeometry = Record<TempoKey | 'readout', Rect>;

/** The readout is above two rows of keys, or left of them in a wide frame, or of one in a low one. */
export function getTempoGeometry(size: Size): TempoGeometry {
  const bounds = getBounds(size);
  const { width, height } = size;
  if (width >= height * 3) {
    const lengths = [width * 0.32, 'fill', 'fill', 'fill', 'fill'] as const;
    const [readout, slower, faster, tap, transport] = splitColumns(bounds, lengths, GAP);
    return { readout, slower, faster, tap, transport };
  }
  const isWide = width >= height * 1.3;
  const [readout, keys] = (isWide ? splitColumns : splitRows)(bounds, ['fill', 'fill'], GAP);
  const stepHeight = Math.max(keys.height * 0.38, Math.min(44, (keys.height - GAP) / 2));
  const [stepRow, mainRow] = splitRows(keys, [stepHeight, 'fill'], GAP);
  const [slower, faster] = splitColumns(stepRow, ['fill', 'fill'], GAP);
  const [tap, transport] = splitColumns(mainRow, ['fill', 'fill'], GAP);
  return { readout, slower, faster, tap, transport };
}

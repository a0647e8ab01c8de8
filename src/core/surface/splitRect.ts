import type { Rect } from './geometry';

/** A length in points, or an equal share of what the fixed lengths leave. */
export type TrackLength = number | 'fill';

type RectTuple<TLengths> = { -readonly [TIndex in keyof TLengths]: Rect };

function splitLength(total: number, lengths: readonly TrackLength[], gap: number): number[][] {
  const fixedLengths = lengths.filter((length) => length !== 'fill');
  const usedLength = fixedLengths.reduce((sum, length) => sum + length, gap * (lengths.length - 1));
  const fillLength = (total - usedLength) / (lengths.length - fixedLengths.length);
  let offset = 0;
  return lengths.map((trackLength) => {
    const length = trackLength === 'fill' ? fillLength : trackLength;
    offset += length + gap;
    return [offset - length - gap, length];
  });
}

export function splitRows<const TLengths extends readonly TrackLength[]>(
  rect: Rect,
  heights: TLengths,
  gap: number
): RectTuple<TLengths> {
  return splitLength(rect.height, heights, gap).map(([offset = 0, height = 0]) => ({
    ...rect,
    y: rect.y + offset,
    height,
  })) as RectTuple<TLengths>;
}

export function splitColumns<const TLengths extends readonly TrackLength[]>(
  rect: Rect,
  widths: TLengths,
  gap: number
): RectTuple<TLengths> {
  return splitLength(rect.width, widths, gap).map(([offset = 0, width = 0]) => ({
    ...rect,
    x: rect.x + offset,
    width,
  })) as RectTuple<TLengths>;
}

/** The cells of an even grid, row by row from the top. */
export function divideRect(rect: Rect, columnCount: number, rowCount: number, gap: number): Rect[] {
  const width = (rect.width + gap) / columnCount - gap;
  const height = (rect.height + gap) / rowCount - gap;
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: rect.x + (index % columnCount) * (width + gap),
    y: rect.y + Math.floor(index / columnCount) * (height + gap),
    width,
    height,
  }));
}

/** Gives each item one cell of an even grid, row by row. The default is a single row. */
export function mapToCells<TItem, TResult>(
  rect: Rect,
  items: readonly TItem[],
  { columnCount = items.length, gap }: { columnCount?: number; gap: number },
  createResult: (item: TItem, cell: Rect) => TResult
): TResult[] {
  const cells = divideRect(rect, columnCount, Math.ceil(items.length / columnCount), gap);
  return items.map((item, index) => createResult(item, cells[index] ?? rect));
}

import { clamp } from '@/core/common/math';

/** Returns a copy of `items` with the item at `sourceIndex` moved to `targetIndex`. */
export function moveItem<TItem>(
  items: readonly TItem[],
  sourceIndex: number,
  targetIndex: number
): TItem[] {
  const reordered = [...items];
  const moved = reordered.splice(sourceIndex, 1);
  reordered.splice(clamp(targetIndex, 0, reordered.length), 0, ...moved);
  return reordered;
}

export function replaceItem<TItem>(items: readonly TItem[], index: number, item: TItem): TItem[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeItem<TItem>(items: readonly TItem[], index: number): TItem[] {
  return items.filter((_item, otherIndex) => otherIndex !== index);
}

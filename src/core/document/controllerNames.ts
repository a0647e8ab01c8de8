import { MAX_NAME_LENGTH } from '@/core/common/limits';

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns `name`, or `name` with the lowest number that is not in `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const takenNames = new Set(existingNames);
  let candidate = truncateText(name, MAX_NAME_LENGTH);
  for (let number = 2; takenNames.has(candidate); number++) {
    const suffix = ` ${number}`;
    candidate = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

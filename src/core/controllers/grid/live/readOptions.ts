import type { OscValue } from '@/core/protocols/osc/oscMessage';
import type { ReadOptions } from './replyCache';

export const EVERY_ROUND: ReadOptions = { maxAgeMs: 0 };
/** For a value that a user changes in Live and expects to see at once. */
export const FREQUENT: ReadOptions = { maxAgeMs: 300 };
/** For names. With the round that follows, each is read about once a second. */
export const REGULAR: ReadOptions = { maxAgeMs: 800 };
export const INFREQUENT: ReadOptions = { maxAgeMs: 2_000 };

export function joinValues(args: readonly OscValue[]): string {
  return args.map(({ value }) => value).join('\n');
}

export function joinTexts(args: readonly OscValue[]): string {
  return joinValues(args.filter(({ type }) => type === 's'));
}

/** The indexes from `firstIndex`, at most `count` of them and all below `endIndex`. */
export function listIndexes(firstIndex: number, count: number, endIndex: number): number[] {
  const length = Math.max(0, Math.min(count, endIndex - firstIndex));
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

export function formatRgb(rgb: number): string {
  return `#${(rgb & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
}

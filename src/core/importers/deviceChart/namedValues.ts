import { MAX_STEP_LIST_ENTRIES } from '@/core/common/limits';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import { cleanText } from '../importText';

export interface NamedValue extends ValueRange {
  label: string;
}

/** A tilde marks a continuous span, which this does not match. */
const POSITION_PATTERN = /^\s*(\d+)\s*(?:[-–]\s*(\d+)\s*)?:([^]*)$/;

function parsePosition(text: string): NamedValue | undefined {
  const [, first, last = first, label = ''] = POSITION_PATTERN.exec(text) ?? [];
  if (first === undefined) return undefined;
  return { min: Number(first), max: Number(last), label: cleanText(label) || first };
}

/**
 * The selector positions that `usage` names, in ascending order. Empty when it describes a
 * continuous parameter, only marks a few of its values, or does not fit `range`.
 */
export function parseNamedValues(usage: string, range: ValueRange): NamedValue[] {
  const items = usage.split(';').filter((item) => item.trim() !== '');
  if (items.length < 2 || items.length > MAX_STEP_LIST_ENTRIES) return [];
  const positions = items
    .flatMap((item) => parsePosition(item) ?? [])
    .sort((first, second) => first.min - second.min);
  const gaps = positions.slice(1).map(({ min }, index) => min - (positions[index]?.max ?? 0));
  const isValid =
    positions.length === items.length &&
    positions.every(({ min, max }) => range.min <= min && min <= max && max <= range.max) &&
    gaps.every((gap) => gap > 0);
  const spansRange = positions[0]?.min === range.min && positions.at(-1)?.max === range.max;
  return isValid && (spansRange || gaps.every((gap) => gap === 1)) ? positions : [];
}

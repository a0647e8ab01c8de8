import type { Rect } from '@/core/surface/geometry';
import type { Painter } from './Painter';
import { applyOpacity, mixWithWhite } from './shades';

// A cell is drawn 1 high. All lengths are fractions of that height.
const DIGIT_WIDTH = 0.46;
const CELL_PITCH = 0.74;
const THICKNESS = 0.105;
const SLANT = 0.11;

/** Segments a to g, clockwise from the top and then the middle: x1, y1, x2, y2 in digit sizes. */
const SEGMENT_LINES: Record<string, [number, number, number, number]> = {
  a: [0, 0, 1, 0],
  b: [1, 0, 1, 0.5],
  c: [1, 0.5, 1, 1],
  d: [0, 1, 1, 1],
  e: [0, 0.5, 0, 1],
  f: [0, 0, 0, 0.5],
  g: [0, 0.5, 1, 0.5],
};

// prettier-ignore
const SEGMENTS_BY_CHARACTER: Record<string, string | undefined> = {
  0: 'abcdef', 1: 'bc', 2: 'abdeg', 3: 'abcdg', 4: 'bcfg', 5: 'acdfg', 6: 'acdefg', 7: 'abc',
  8: 'abcdefg', 9: 'abcdfg', A: 'abcefg', B: 'cdefg', C: 'adef', D: 'bcdeg', E: 'adefg', F: 'aefg',
  G: 'acdef', H: 'bcefg', I: 'ef', J: 'bcde', K: 'acefg', L: 'def', M: 'aceg', N: 'abcef',
  O: 'abcdef', P: 'abefg', Q: 'abcfg', R: 'eg', S: 'acdfg', T: 'defg', U: 'bcdef', V: 'cde',
  W: 'bdfg', X: 'bcefg', Y: 'bcdfg', Z: 'abdeg', '-': 'g', _: 'd', '=': 'dg',
};

export interface SevenSegmentStyle {
  color: string;
  /** Absent: `right`. */
  align?: 'left' | 'right';
}

function getSegmentPath(name: string, height: number): string {
  const [x1, y1, x2, y2] = SEGMENT_LINES[name] ?? [0, 0, 0, 0];
  const half = THICKNESS / 2;
  const formatPoint = (x: number, y: number): string =>
    `${(half + x + (1 - y) * SLANT) * height} ${(half + y) * height}`;
  const [alongX, alongY] = y1 === y2 ? [half, 0] : [0, half];
  // A hexagon whose tips stop short of the corners, which leaves a gap between segments.
  const startX = x1 * DIGIT_WIDTH + alongX * 0.4;
  const startY = y1 * (1 - THICKNESS) + alongY * 0.4;
  const endX = x2 * DIGIT_WIDTH - alongX * 0.4;
  const endY = y2 * (1 - THICKNESS) - alongY * 0.4;
  const corners = [
    formatPoint(startX, startY),
    formatPoint(startX + half, startY + half),
    formatPoint(endX - alongX + alongY, endY - alongY + alongX),
    formatPoint(endX, endY),
    formatPoint(endX - half, endY - half),
    formatPoint(startX + alongX - alongY, startY + alongY - alongX),
  ];
  return `M${corners.join('L')}Z`;
}

function drawCell(painter: Painter, cell: string, height: number, color: string): void {
  const formatSegmentPath = (segments: string): string =>
    [...segments].map((name) => getSegmentPath(name, height)).join('');
  const litPath = formatSegmentPath(SEGMENTS_BY_CHARACTER[cell.charAt(0)] ?? '');
  const litColor = mixWithWhite(color, 0.2);
  painter.drawPath(formatSegmentPath('abcdefg'), applyOpacity(color, 0.08));
  painter.drawPath(litPath, color, { blurSigma: height * 0.11 });
  painter.drawPath(litPath, litColor);
  if (cell.endsWith('.')) {
    const center = { x: (CELL_PITCH - 0.07) * height, y: (1 - THICKNESS / 2) * height };
    painter.fillCircle(center, THICKNESS * 0.62 * height, litColor);
  }
}

/**
 * Draws one cell per character, as high as `rect` unless they would not fit its width. A "." lights
 * the point of the cell before it, and a space is an unlit cell. Returns the drawn width.
 */
export function drawSevenSegment(
  painter: Painter,
  text: string,
  rect: Rect,
  { color, align = 'right' }: SevenSegmentStyle
): number {
  const cells = text.toUpperCase().match(/[^.]\.?|\./g) ?? [];
  const height = Math.floor(Math.min(rect.height, rect.width / (cells.length * CELL_PITCH)));
  const width = cells.length * CELL_PITCH * height;
  const left = align === 'left' ? rect.x : rect.x + rect.width - width;
  const y = rect.y + (rect.height - height) / 2;
  cells.forEach((cell, index) => {
    painter.drawAt({ x: left + index * CELL_PITCH * height, y }, () =>
      painter.drawCached(`digit ${cell} ${height} ${color}`, (part) =>
        drawCell(part, cell, height, color)
      )
    );
  });
  return width;
}

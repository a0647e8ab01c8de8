import { clamp } from '@/core/common/math';
import {
  centerRect,
  getBounds,
  insetRect,
  type Point,
  type Rect,
  type Size,
} from '@/core/surface/geometry';
import { getKeyboardGeometry } from '@/core/surface/controlGeometry/keyboardGeometry';
import type { KeyboardVisual } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { createVerticalGradient } from '../paints';
import { BLACK, mixWithBlack, getShades, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawIconKey } from './drawStepper';

const NOTE_NAME_HEIGHT = 26;
const ROOT_MARK_HEIGHT = 5;
const SLIDE_MARK_SIZE = 56;
const OUTLINE_COLOR = '#74747C';

/** `litShades` is present while the key sounds. */
type DrawKey = (painter: Painter, rect: Rect, theme: ControlTheme, litShades?: Shades) => void;

const drawWhiteKey: DrawKey = (painter, rect, theme, litShades) => {
  const face = insetRect(rect, Math.min(1, rect.width * 0.04), 0);
  const radius = fitRadius(face, theme.radii.cell * 0.6, 0.25);
  const colors = litShades ? [litShades.active, litShades.light] : theme.whiteKeyColors;
  const source = createVerticalGradient(face, colors);
  // The second rectangle squares off the upper corners.
  painter.fillRect(face, source, radius);
  painter.fillRect({ ...face, height: radius }, source);
  if (!theme.hasFills && !litShades) painter.strokeRect(insetRect(rect, -0.5, 0), OUTLINE_COLOR);
};

const drawBlackKey: DrawKey = (painter, rect, theme, litShades) => {
  const radius = fitRadius(rect, theme.radii.cell * 0.45, 0.25);
  if (!theme.hasFills) {
    painter.fillRect(rect, litShades?.active ?? palette.surfaceControl);
    painter.strokeRect(rect, OUTLINE_COLOR);
    return;
  }
  const base = litShades ? mixWithBlack(litShades.active, 0.55) : '#0C0C0D';
  painter.fillRect(
    { ...rect, x: rect.x + 1.5, height: rect.height + 2.5 },
    `${BLACK}40`,
    radius + 1
  );
  painter.fillRect(rect, base, radius);
  painter.fillRect({ ...rect, height: radius }, base);
  const top = { ...insetRect(rect, rect.width * 0.11, 0), height: rect.height * 0.92 };
  const colors = litShades
    ? [mixWithBlack(litShades.active, 0.15), litShades.active]
    : ['#1A1A1D', '#39393E'];
  painter.fillRect(top, createVerticalGradient(top, colors), radius * 0.6);
};

/** A disc at the finger, and a line that shows its x coordinate where the hand hides the disc. */
function drawSlideMark(painter: Painter, point: Point, size: Size, shades: Shades): void {
  const side = Math.min(SLIDE_MARK_SIZE, size.width, size.height);
  const radius = side / 2;
  const x = clamp(point.x, radius, size.width - radius);
  const disc = centerRect({ x, y: clamp(point.y, radius, size.height - radius) }, side, side);
  const lineX = clamp(point.x - 1, 0, size.width - 2);
  const lineHeight = Math.max(0, size.height - NOTE_NAME_HEIGHT - ROOT_MARK_HEIGHT);
  painter.fillRect({ x: lineX, y: 0, width: 2, height: lineHeight }, shades.active);
  painter.fillRect(disc, mixWithBlack(shades.active, 0.45), radius);
  painter.strokeRect(disc, shades.light, radius, 3);
}

export function drawKeyboard(
  painter: Painter,
  visual: KeyboardVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { whiteKeys, blackKeys, octaveButtons } = getKeyboardGeometry(size, visual);
  const shades = getShades(visual.color);

  function drawKey(name: string, drawShape: DrawKey, index: number, frame: Rect): boolean {
    const isLit = visual.activeNotes.has(visual.firstNote + index);
    const cacheKey = `${name} ${frame.width} ${frame.height} ${isLit && shades.active}`;
    painter.drawAt(frame, () =>
      painter.drawCached(cacheKey, (part) =>
        drawShape(part, getBounds(frame), theme, isLit ? shades : undefined)
      )
    );
    return isLit;
  }

  for (const { index, frame } of whiteKeys) {
    const isLit = drawKey('white', drawWhiteKey, index, frame);
    const note = visual.firstNote + index;
    if (note % 12 === visual.scale?.root) {
      const y = frame.height - Math.min(NOTE_NAME_HEIGHT, frame.height / 4) - ROOT_MARK_HEIGHT;
      const mark = { ...insetRect(frame, frame.width / 4, 0), y, height: ROOT_MARK_HEIGHT };
      painter.fillRect(mark, isLit ? palette.surfaceRaised : shades.active, ROOT_MARK_HEIGHT / 2);
    }
    // Without black keys, only its name tells a key's note.
    const hasName = visual.scale !== undefined || note % 12 === 0;
    if (!hasName || frame.height < 2 * NOTE_NAME_HEIGHT) continue;
    const row = { ...frame, y: frame.height - NOTE_NAME_HEIGHT, height: NOTE_NAME_HEIGHT };
    const color = theme.hasFills || isLit ? palette.surfaceRaised : palette.textSecondary;
    const style = { font: 'bold', size: 11, color } as const;
    painter.drawText(visual.formatNote(note), insetRect(row, 1.5, 0), style);
  }
  for (const { index, frame } of blackKeys) drawKey('black', drawBlackKey, index, frame);
  for (const point of visual.slidePoints ?? []) drawSlideMark(painter, point, size, shades);

  if (!octaveButtons) return;
  drawIconKey(painter, { rect: octaveButtons.up, icon: 'plus', shades, isLit: false }, theme);
  drawIconKey(painter, { rect: octaveButtons.down, icon: 'minus', shades, isLit: false }, theme);
}

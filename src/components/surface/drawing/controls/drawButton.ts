import { clamp } from '@/core/common/math';
import {
  centerRect,
  getBounds,
  getRectCenter,
  insetRect,
  type Rect,
  type Size,
} from '@/core/surface/geometry';
import type { ButtonVisual } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { applyOpacity, mixWithBlack, getShades } from '../shades';
import { shrinkTextStyle, type SurfaceTextStyle, wrapText } from '../text';
import type { ControlTheme, KeyShape, KeyTextColors } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawLevelTrack } from './drawBar';

const LAMP_ROW_HEIGHT = 10;
const DETAIL_HEIGHT = 15;
const BAR_ROW_HEIGHT = 14;
const BAR_THICKNESS = 4;
/** In a legend up to this high, such as that of a DAW key, an icon and its label are small. */
const COMPACT_ICON_HEIGHT = 64;

export type KeyLegend = Pick<ButtonVisual, 'label' | 'detail' | 'icon' | 'hasIndicator' | 'level'>;

interface LegendRow {
  height: number;
  draw: (rect: Rect) => void;
}

/** Stacks a key's lamp, icon, label, detail and bar in `area`, leaving out what has no room. */
export function drawKeyLegend(
  painter: Painter,
  legend: KeyLegend,
  look: { area: Rect; key: KeyShape; colors: KeyTextColors; theme: ControlTheme }
): void {
  const { area, key, colors, theme } = look;
  const { label, detail, icon, level } = legend;
  const isTall = area.height > COMPACT_ICON_HEIGHT;
  const isCompact = (icon !== undefined && !isTall) || area.width < 56;
  const fullSize = theme.keyText.size * clamp(Math.min(area.width / 150, area.height / 70), 1, 1.5);
  const size = Math.min(fullSize, isCompact ? 11.5 : Infinity, area.height * 0.6);
  // Dark text on a light ground looks thinner than the reverse.
  const font = key.isLit && theme.hasFills ? 'bold' : theme.keyText.font;
  const labelStyle: SurfaceTextStyle = { ...theme.keyText, font, size, color: colors.label };
  const lineHeight = size + (labelStyle.isUppercase ? 1 : 4);
  const rows: LegendRow[] = [];
  let freeHeight = area.height - (label === '' ? 0 : lineHeight);
  const reserveHeight = (height: number): boolean => {
    if (height > freeHeight) return false;
    freeHeight -= height;
    return true;
  };

  const tallIconSize = Math.min(40, area.height * 0.34, area.width * 0.8);
  const smallIconSize = label === '' ? Math.min(26, area.height * 0.65, area.width * 0.8) : 16;
  const iconSize = isTall ? Math.max(tallIconSize, smallIconSize) : smallIconSize;
  const iconRowHeight = iconSize + (isTall ? 6 : 2);
  const hasBar = level !== undefined && reserveHeight(BAR_ROW_HEIGHT);
  const hasIcon = icon !== undefined && reserveHeight(iconRowHeight);
  const hasDetail = Boolean(detail) && reserveHeight(DETAIL_HEIGHT);
  const { drawIndicator } = theme;
  if (drawIndicator && legend.hasIndicator && reserveHeight(LAMP_ROW_HEIGHT)) {
    rows.push({ height: LAMP_ROW_HEIGHT, draw: (rect) => drawIndicator(painter, rect, key) });
  }
  if (hasIcon) {
    const drawIconRow = (rect: Rect): void =>
      painter.drawIcon(icon, getRectCenter(rect), iconSize, colors.label);
    rows.push({ height: iconRowHeight, draw: drawIconRow });
  }
  const lines = wrapText(label, labelStyle, freeHeight >= lineHeight ? area.width : Infinity);
  const lineStyle = shrinkTextStyle(lines, labelStyle, area.width);
  for (const line of lines) {
    rows.push({ height: lineHeight, draw: (rect) => painter.drawText(line, rect, lineStyle) });
  }
  if (hasDetail) {
    const style = { font: 'mono', size: 10, color: colors.detail } as const;
    rows.push({
      height: DETAIL_HEIGHT,
      draw: (rect) => painter.drawText(detail ?? '', rect, style),
    });
  }
  if (hasBar) {
    const barLook = { color: colors.label, trackColor: applyOpacity(colors.label, 0.22), theme };
    const drawBarRow = (rect: Rect): void => {
      const track = centerRect(getRectCenter(rect), rect.width * 0.8, BAR_THICKNESS);
      drawLevelTrack(painter, track, level, barLook);
    };
    rows.push({ height: BAR_ROW_HEIGHT, draw: drawBarRow });
  }

  // Above a bevel the rows move closer together, so that none is left out.
  const faceHeight = Math.min(area.height, (colors.faceBottom ?? Infinity) - area.y);
  const rowsHeight = rows.reduce((sum, row) => sum + row.height, 0);
  const rowScale = Math.min(1, faceHeight / rowsHeight);
  let y = area.y + (faceHeight - rowsHeight * rowScale) / 2;
  for (const row of rows) {
    const height = row.height * rowScale;
    row.draw({ x: area.x, y, width: area.width, height });
    y += height;
  }
}

function drawOutlineKey(painter: Painter, key: KeyShape, theme: ControlTheme): KeyTextColors {
  const { rect, radius, shades, isLit, isTouched } = key;
  if (theme.hasFills) {
    if (isLit) painter.drawGlow(rect, applyOpacity(shades.active, 0.5), radius, 6);
    painter.fillRect(rect, isLit || isTouched ? shades.border : shades.track, radius);
  }
  const borderColor = isLit || isTouched ? shades.active : mixWithBlack(shades.active, 0.5);
  painter.strokeRect(rect, borderColor, radius, isLit ? theme.lineWidth : theme.lineWidth * 0.7);
  return { label: isLit ? palette.textPrimary : shades.light, detail: shades.light };
}

/** A circle. In a wide frame it sits at the left, with its label beside it. */
function drawRoundButton(
  painter: Painter,
  visual: ButtonVisual,
  key: KeyShape,
  theme: ControlTheme
): void {
  const { width, height } = key.rect;
  const diameter = Math.min(width, height);
  const isLabelBeside = width >= height * 1.8 && visual.label !== '';
  const center = { x: (isLabelBeside ? diameter : width) / 2, y: height / 2 };
  const rect = centerRect(center, diameter, diameter);
  const circle = { ...key, rect, radius: diameter / 2 };
  const colors = theme.drawKey(painter, circle);
  const area = insetRect(rect, diameter * 0.1, diameter * 0.12);
  const legend = isLabelBeside ? { ...visual, label: '', detail: undefined } : visual;
  drawKeyLegend(painter, legend, { area, key: circle, colors, theme });
  if (!isLabelBeside) return;
  const color = key.isLit ? key.shades.light : theme.labelText.color;
  const labelRect = { x: diameter + 8, y: 0, width: width - diameter - 8, height };
  painter.drawText(visual.label, labelRect, { ...theme.keyText, color, align: 'left' });
}

export function drawButton(
  painter: Painter,
  visual: ButtonVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { style, isLit, isTouched } = visual;
  const rect = getBounds(size);
  const isOutline = style === 'outline';
  const maxRadius = isOutline ? theme.radii.outline : theme.radii.button;
  // Only a wide key becomes a pill: a circle would leave too little room for the label.
  const isPill = maxRadius > 16 && size.width >= size.height * 1.8;
  const radius = fitRadius(rect, maxRadius, isPill ? 0.5 : 0.32);
  const shades = getShades(isLit ? visual.color : (visual.idleColor ?? visual.color));
  const key = { rect, radius, shades, isLit, isTouched, isPad: false };
  const hasIndicator = !isOutline && (theme.needsIndicator ?? visual.hasIndicator);
  const legend = { ...visual, hasIndicator };
  if (style === 'round') {
    drawRoundButton(painter, legend, key, theme);
    return;
  }
  const colors = isOutline ? drawOutlineKey(painter, key, theme) : theme.drawKey(painter, key);
  const area = insetRect(rect, clamp(size.width * 0.07, 2, 10), 2);
  drawKeyLegend(painter, legend, { area, key, colors, theme });
}

import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { CELL_LENGTH, MAX_METER_LEVEL } from '@/core/protocols/mackie/protocol';
import type {
  DisplayCellVisual,
  MeterVisual,
  TimecodeVisual,
} from '@/core/controllers/daw/scene/dawVisuals';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '@/components/surface/drawing/Painter';
import { drawSevenSegment } from '@/components/surface/drawing/sevenSegment';
import { getShades } from '@/components/surface/drawing/shades';
import type { ControlTheme } from '@/components/surface/drawing/themes/ControlTheme';
import { fitRadius } from '@/components/surface/drawing/themes/sharedParts';

/** JetBrains Mono's advance, in ems. */
const MONO_ADVANCE = 0.6;
const MAX_STRIP_TEXT_SIZE = 19;
const VALUE_ROW_COLOR = '#9DB8CC';
const RETRO_TEXT_COLOR = '#FFB45C';

const OVERLOAD_LAMP_HEIGHT = 6;
const FIRST_WARNING_LEVEL = 9;
const UNLIT_METER_COLOR = '#FFFFFF14';
const UNLIT_OVERLOAD_COLOR = '#FF4D4F30';

const LEGEND_HEIGHT = 18;
/** The first digit of each timecode group, and the end. */
const GROUP_BOUNDARIES = [0, 3, 5, 7, 10];
const GROUP_GAP = 3;

export function drawBezel(painter: Painter, size: Size, theme: ControlTheme): void {
  const bounds = getBounds(size);
  theme.drawWell(painter, bounds, getShades('neutral'), fitRadius(bounds, theme.radii.well, 0.25));
}

export function drawColorBar(painter: Painter, { width, height }: Size, color: string): void {
  const bar = { x: 7, y: height - 3, width: width - 14, height: 3 };
  painter.fillRect(bar, getShades(color).active, 1.5);
}

/** Seven fixed columns that fill the cell, so that text can run across several strips. */
export function drawDisplayCell(painter: Painter, visual: DisplayCellVisual, size: Size): void {
  const area = { x: 5, y: 5, width: size.width - 8, height: size.height - 11 };
  const rowHeight = area.height / 2;
  const pitch = area.width / CELL_LENGTH;
  const textSize = Math.floor(
    Math.min(MAX_STRIP_TEXT_SIZE, pitch / MONO_ADVANCE, rowHeight * 0.86)
  );
  const advance = Math.min(pitch, textSize * MONO_ADVANCE * 1.1);
  const colors =
    painter.themeId === 'retro'
      ? [RETRO_TEXT_COLOR, RETRO_TEXT_COLOR]
      : [palette.textPrimary, VALUE_ROW_COLOR];
  visual.rows.forEach((text, rowIndex) => {
    const row = {
      ...area,
      y: area.y + rowIndex * rowHeight,
      width: area.width + 1,
      height: rowHeight,
    };
    painter.drawText(text, row, {
      font: 'mono',
      size: textSize,
      color: colors[rowIndex] ?? palette.textPrimary,
      align: 'left',
      letterSpacing: advance / textSize - MONO_ADVANCE,
    });
  });
  drawColorBar(painter, size, visual.color);
}

export function drawMeter(
  painter: Painter,
  visual: MeterVisual,
  size: Size,
  theme: ControlTheme
): void {
  const width = theme.hasFills ? size.width : 2;
  const x = (size.width - width) / 2;
  const radius = theme.lamps.isRound ? width / 2 : Math.min(1.5, theme.radii.cell);
  const pitch = (size.height - OVERLOAD_LAMP_HEIGHT) / MAX_METER_LEVEL;
  const gap = Math.min(3, pitch * 0.2);
  const { level, isOverloaded, isLocked } = visual;

  painter.drawCached(`meter ${width} ${x} ${pitch} ${level}`, (part) => {
    for (let lampLevel = 1; lampLevel <= MAX_METER_LEVEL; lampLevel++) {
      const lamp = { x, y: size.height - lampLevel * pitch + gap, width, height: pitch - gap };
      const litColor =
        lampLevel < FIRST_WARNING_LEVEL ? palette.statusConnected : palette.stateSolo;
      part.fillRect(lamp, lampLevel <= level ? litColor : UNLIT_METER_COLOR, radius);
    }
  });
  if (isLocked) {
    painter.drawIcon('lock', { x: size.width / 2, y: 0 }, 10, palette.textTertiary);
    return;
  }
  const overloadLamp = { x, y: 0, width, height: OVERLOAD_LAMP_HEIGHT };
  if (isOverloaded) painter.drawGlow(insetRect(overloadLamp, -2), palette.stateRecord, 3, 3);
  painter.fillRect(overloadLamp, isOverloaded ? palette.stateRecord : UNLIT_OVERLOAD_COLOR, radius);
}

function drawPosition(painter: Painter, { position }: TimecodeVisual, rect: Rect): void {
  const groupCount = GROUP_BOUNDARIES.length - 1;
  const digitWidth = (rect.width - (groupCount - 1) * GROUP_GAP) / position.length;
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
    const startIndex = GROUP_BOUNDARIES[groupIndex] ?? 0;
    const digits = position.slice(startIndex, GROUP_BOUNDARIES[groupIndex + 1]);
    const x = rect.x + startIndex * digitWidth + groupIndex * GROUP_GAP;
    const group = { ...rect, x, width: digits.length * digitWidth };
    drawSevenSegment(painter, formatSegmentDigits(digits), group, { color: palette.accent });
  }
}

function drawTimecodeLegend(painter: Painter, visual: TimecodeVisual, row: Rect): void {
  const lamps = [
    { label: 'SMPTE', isLit: visual.isSmpteLit, color: palette.accent },
    { label: 'Beats', isLit: visual.isBeatsLit, color: palette.accent },
    { label: 'Solo', isLit: visual.isSoloLit, color: palette.stateSolo },
  ];
  const width = row.width / lamps.length;
  lamps.forEach(({ label, isLit, color }, index) => {
    const x = row.x + index * width + 10;
    painter.fillCircle({ x, y: row.y + row.height / 2 }, 3, isLit ? color : palette.borderDefault);
    painter.drawText(
      label,
      { ...row, x: x + 8, width: width - 18 },
      {
        font: 'semibold',
        size: 10,
        align: 'left',
        color: isLit ? palette.textPrimary : palette.textTertiary,
      }
    );
  });
}

export function drawTimecode(
  painter: Painter,
  visual: TimecodeVisual,
  size: Size,
  theme: ControlTheme
): void {
  drawBezel(painter, size, theme);
  const hasLegend = size.height >= 60;
  const area = insetRect(getBounds(size), 10, 10);
  const digitHeight = hasLegend ? area.height - LEGEND_HEIGHT - 2 : area.height;
  const assignment = { ...area, width: area.width * 0.16, height: digitHeight };
  const dividerX = assignment.x + assignment.width + 6;
  const position = { ...assignment, x: dividerX + 6, width: area.width * 0.84 - 12 };

  drawSevenSegment(painter, formatSegmentDigits(visual.assignment), assignment, {
    color: palette.textPrimary,
    align: 'left',
  });
  painter.fillRect({ ...area, x: dividerX, width: 1 }, palette.borderDefault);
  drawPosition(painter, visual, position);
  if (!hasLegend) {
    if (visual.isSoloLit) painter.fillCircle({ x: size.width - 8, y: 8 }, 3, palette.stateSolo);
    return;
  }
  const legendRow = { y: size.height - LEGEND_HEIGHT - 5, height: LEGEND_HEIGHT };
  painter.drawText(
    'Assign',
    { ...assignment, ...legendRow },
    { font: 'semibold', size: 10, align: 'left', color: palette.textTertiary }
  );
  drawTimecodeLegend(painter, visual, { ...position, ...legendRow });
}

import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { MAX_METER_LEVEL, TIMECODE_DIGIT_COUNT } from '@/core/protocols/mackie/protocol';
import type { MeterVisual, TimecodeVisual } from '@/core/controllers/daw/scene/dawVisuals';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '@/components/surface/drawing/Painter';
import { drawSevenSegment } from '@/components/surface/drawing/sevenSegment';
import type { ControlTheme } from '@/components/surface/drawing/themes/ControlTheme';
import { drawBezel } from './drawDisplays';

const OVERLOAD_LAMP_HEIGHT = 6;
const SIDE_GAP = 1;
const FIRST_WARNING_LEVEL = 9;
const UNLIT_METER_COLOR = '#FFFFFF14';
const UNLIT_OVERLOAD_COLOR = '#FF4D4F30';

const LEGEND_HEIGHT = 18;
/** The first digit of each group of a Mackie Control's timecode, and the end. HUI has no groups. */
const GROUP_BOUNDARIES = [0, 3, 5, 7, 10];
const GROUP_GAP = 3;
const ASSIGNMENT_DIGIT_FRACTION = 0.08;

export function drawMeter(
  painter: Painter,
  visual: MeterVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { level, rightLevel, isOverloaded, isLocked } = visual;
  const levels = rightLevel === undefined ? [level] : [level, rightLevel];
  const columnWidth = (size.width + SIDE_GAP) / levels.length - SIDE_GAP;
  const width = theme.hasFills ? columnWidth : Math.min(2, columnWidth);
  const radius = theme.lamps.isRound ? width / 2 : Math.min(1.5, theme.radii.cell);
  const pitch = (size.height - OVERLOAD_LAMP_HEIGHT) / MAX_METER_LEVEL;
  const gap = Math.min(3, pitch * 0.2);

  levels.forEach((sideLevel, sideIndex) => {
    const x = sideIndex * (columnWidth + SIDE_GAP) + (columnWidth - width) / 2;
    painter.drawCached(`meter ${width} ${x} ${pitch} ${sideLevel}`, (part) => {
      for (let lampLevel = 1; lampLevel <= MAX_METER_LEVEL; lampLevel++) {
        const lamp = { x, y: size.height - lampLevel * pitch + gap, width, height: pitch - gap };
        const litColor =
          lampLevel < FIRST_WARNING_LEVEL ? palette.statusConnected : palette.stateSolo;
        part.fillRect(lamp, lampLevel <= sideLevel ? litColor : UNLIT_METER_COLOR, radius);
      }
    });
  });
  if (isLocked) {
    painter.drawIcon('lock', { x: size.width / 2, y: 0 }, 10, palette.textTertiary);
    return;
  }
  const lampWidth = size.width - columnWidth + width;
  const overloadLamp = {
    x: (size.width - lampWidth) / 2,
    y: 0,
    width: lampWidth,
    height: OVERLOAD_LAMP_HEIGHT,
  };
  if (isOverloaded) painter.drawGlow(insetRect(overloadLamp, -2), palette.stateRecord, 3, 3);
  painter.fillRect(overloadLamp, isOverloaded ? palette.stateRecord : UNLIT_OVERLOAD_COLOR, radius);
}

function drawPosition(painter: Painter, { position }: TimecodeVisual, rect: Rect): void {
  const boundaries =
    position.length === TIMECODE_DIGIT_COUNT ? GROUP_BOUNDARIES : [0, position.length];
  const groupCount = boundaries.length - 1;
  const digitWidth = (rect.width - (groupCount - 1) * GROUP_GAP) / position.length;
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
    const startIndex = boundaries[groupIndex] ?? 0;
    const digits = position.slice(startIndex, boundaries[groupIndex + 1]);
    const x = rect.x + startIndex * digitWidth + groupIndex * GROUP_GAP;
    const group = { ...rect, x, width: digits.length * digitWidth };
    drawSevenSegment(painter, formatSegmentDigits(digits), group, { color: palette.accent });
  }
}

function drawTimecodeLegend(painter: Painter, visual: TimecodeVisual, row: Rect): void {
  const lamps = [
    {
      label: visual.isFeetLit ? 'Feet' : 'SMPTE',
      isLit: visual.isSmpteLit || visual.isFeetLit,
      color: palette.accent,
    },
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
  const assignmentFraction = visual.assignment.length * ASSIGNMENT_DIGIT_FRACTION;
  const assignment = { ...area, width: area.width * assignmentFraction, height: digitHeight };
  const dividerX = assignment.x + assignment.width + 6;
  const position = {
    ...assignment,
    x: dividerX + 6,
    width: area.width * (1 - assignmentFraction) - 12,
  };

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

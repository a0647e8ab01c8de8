import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { Painter } from '@/components/surface/drawing/Painter';
import { getShades } from '@/components/surface/drawing/shades';
import type {
  CaptionVisual,
  LevelMeterVisual,
  LiveVisual,
  ParameterKnobVisual,
  TrackHeaderVisual,
} from '@/core/controllers/grid/live/scene/liveVisuals';
import { getBounds, insetRect, type Size } from '@/core/surface/geometry';
import { divideRect, splitRows } from '@/core/surface/splitRect';
import { palette } from '@/theme/tokens';
import { dimControl, drawGridVisual } from '../drawGridVisual';
import { drawWell } from '../drawWell';
import { drawClipPad, drawEmptyPad, drawScenePad, getCellRadius } from './drawLivePads';
import { drawOverview } from './drawOverview';

const METER_PITCH = 7;
/** The position of 0 dB on Live's meter. */
const WARNING_LEVEL = 0.85;
const MAX_KNOB_HEIGHT = 150;

function drawTrackHeader(painter: Painter, visual: TrackHeaderVisual, size: Size): void {
  const { number, name, isSelected, isTouched } = visual;
  const shades = getShades(visual.color);
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  drawWell(painter, size, radius);
  if (isSelected || isTouched) {
    painter.fillRect(bounds, shades.idle, radius);
    painter.strokeRect(bounds, shades.active, radius, 1.5);
  }
  const row = { x: 9, y: 0, width: size.width - 18, height: size.height - 5 };
  const numberStyle = { font: 'mono', size: 11, color: shades.active, align: 'left' } as const;
  const nameOffset = painter.drawText(`${number}`, row, numberStyle) + 6;
  painter.drawText(
    name,
    { ...row, x: row.x + nameOffset, width: row.width - nameOffset },
    {
      font: 'semibold',
      size: row.width < 90 ? 12.5 : 14,
      color: palette.textPrimary,
      align: 'left',
    }
  );
  painter.fillRect({ ...row, y: size.height - 8, height: 3 }, shades.active, 1.5);
  if (visual.isUpdating) dimControl(painter, size);
}

function drawLevelMeter(painter: Painter, { level }: LevelMeterVisual, size: Size): void {
  const area = insetRect(getBounds(size), 4);
  const count = Math.floor(Math.max(area.width, area.height) / METER_PITCH);
  const litCount = Math.round(level * count);
  painter.drawCached(`level meter ${size.width} ${size.height} ${litCount}`, (part) => {
    drawWell(part, size, 5);
    const segments =
      area.width > area.height
        ? divideRect(area, count, 1, 2)
        : divideRect(area, 1, count, 2).reverse();
    segments.forEach((segment, index) => {
      const litColor =
        index / count < WARNING_LEVEL ? palette.statusConnected : palette.statusWaiting;
      part.fillRect(segment, index < litCount ? litColor : palette.surfaceRaised, 1);
    });
  });
}

function drawParameterKnob(painter: Painter, visual: ParameterKnobVisual, size: Size): void {
  const bounds = getBounds(size);
  const shades = getShades(visual.knob.color);
  const radius = getCellRadius(painter, size);
  painter.fillRect(bounds, shades.tint, radius);
  painter.strokeRect(bounds, shades.border, radius);
  const maxHeight = Math.min(MAX_KNOB_HEIGHT, size.width + 36);
  const body = insetRect(bounds, 4, Math.max(5, (size.height - maxHeight) / 2));
  painter.drawAt(body, () => drawControlVisual(painter, visual.knob, body));
  if (visual.isUpdating) dimControl(painter, size);
}

function drawCaption(painter: Painter, { title, detail, color }: CaptionVisual, size: Size): void {
  drawWell(painter, size);
  const [titleRow, detailRow] = splitRows(insetRect(getBounds(size), 10, 5), ['fill', 14], 0);
  painter.drawText(title, titleRow, { font: 'bold', size: 15, color: palette.textPrimary });
  const detailColor = color ? getShades(color).light : palette.textSecondary;
  painter.drawText(detail, detailRow, { font: 'medium', size: 11.5, color: detailColor });
}

export function drawLiveVisual(painter: Painter, visual: LiveVisual, size: Size): void {
  switch (visual.kind) {
    case 'clipPad':
      return drawClipPad(painter, visual, size);
    case 'emptyPad':
      return drawEmptyPad(painter, visual, size);
    case 'scenePad':
      return drawScenePad(painter, visual, size);
    case 'trackHeader':
      return drawTrackHeader(painter, visual, size);
    case 'levelMeter':
      return drawLevelMeter(painter, visual, size);
    case 'parameterKnob':
      return drawParameterKnob(painter, visual, size);
    case 'caption':
      return drawCaption(painter, visual, size);
    case 'overview':
      return drawOverview(painter, visual, size);
    default:
      return drawGridVisual(painter, visual, size);
  }
}

import { formatCount } from '@/core/common/formatCount';
import { getEnvelopeGeometry } from '@/core/surface/controlGeometry/envelopeGeometry';
import { getKeyUpX, getRateLevelHandles } from '@/core/surface/controlGeometry/rateLevelGeometry';
import { centerRect, getRectCenter, insetRect, type Size } from '@/core/surface/geometry';
import type { RateLevelVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import { measureTextWidth } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import {
  drawEnvelopeCurve,
  drawEnvelopeField,
  drawEnvelopeHandle,
  type EnvelopeLook,
  getStageCurve,
} from './envelopeParts';

const DASH_LENGTH = 3;
const CAPTION_HEIGHT = 18;
const NOTICE_HEIGHT = 28;
const TEXT_MARGIN = 10;

/** The caption is left of the line, in the half of the plot that the sustain does not cross. */
function drawKeyUpMark(painter: Painter, sustainY: number, look: EnvelopeLook): void {
  const { geometry, shades, theme } = look;
  const { plot, readout } = geometry;
  const x = getKeyUpX(plot);
  const dashCount = Math.max(0, Math.floor(plot.height / (2 * DASH_LENGTH)));
  const dashes = `v${DASH_LENGTH}m0 ${DASH_LENGTH}`.repeat(dashCount);
  painter.drawPath(`M${x} ${plot.y}${dashes}`, shades.scale, { strokeWidth: 1 });
  if (!readout) return;
  const y = sustainY > getRectCenter(plot).y ? plot.y : plot.y + plot.height - CAPTION_HEIGHT;
  const caption = { x: plot.x, y, width: x - plot.x - TEXT_MARGIN, height: CAPTION_HEIGHT };
  painter.drawText('Key up', caption, { ...theme.labelText, align: 'right' });
}

function drawNotice(painter: Painter, text: string, look: EnvelopeLook): void {
  const { geometry, shades, theme } = look;
  const width = measureTextWidth(text, theme.labelText) + 3 * TEXT_MARGIN;
  const { plot } = geometry;
  const badge = centerRect(getRectCenter(plot), Math.min(plot.width, width), NOTICE_HEIGHT);
  const radius = fitRadius(badge, theme.radii.button);
  painter.fillRect(badge, shades.track, radius);
  painter.strokeRect(badge, shades.border, radius);
  painter.drawText(text, insetRect(badge, TEXT_MARGIN, 0), theme.labelText);
}

/** The curve starts and ends at the release level, which holds between notes. */
export function drawRateLevel(
  painter: Painter,
  { color, stages, missingCount, isUnknown }: RateLevelVisual,
  size: Size,
  theme: ControlTheme
): void {
  const geometry = getEnvelopeGeometry(size);
  const { plot } = geometry;
  const handles = getRateLevelHandles(plot, stages);
  const [attack, decay, sustain, release] = handles;
  if (!attack || !decay || !sustain || !release) return;
  const look = { geometry, shades: getShades(color), theme };
  const valueTexts = stages.map(({ rateText, levelText }) => `R ${rateText} · L ${levelText}`);
  drawEnvelopeField(painter, valueTexts, [attack, decay, sustain], look);

  const start = { x: plot.x, y: release.y };
  const keyUp = { x: getKeyUpX(plot), y: sustain.y };
  const curve =
    `M${start.x} ${start.y}${getStageCurve(start, attack)}${getStageCurve(attack, decay)}` +
    `${getStageCurve(decay, sustain)}H${keyUp.x}${getStageCurve(keyUp, release)}` +
    `H${plot.x + plot.width}`;
  const curveLook = isUnknown
    ? { geometry, shades: getShades('neutral'), theme: { ...theme, hasFills: false } }
    : look;
  const isTouched = stages.some((stage) => stage.isTouched);
  drawEnvelopeCurve(painter, curve, isTouched, curveLook);
  drawKeyUpMark(painter, sustain.y, look);
  if (missingCount > 0) {
    drawNotice(painter, `Choose ${formatCount(missingCount, 'control')} in the Editor`, look);
  }
  handles.forEach((handle, index) =>
    drawEnvelopeHandle(painter, handle, stages[index]?.isTouched === true, curveLook)
  );
}

import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import { centerRect, getRectCenter, insetRect, type Size } from '@/core/surface/geometry';
import type { FaderVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { applyOpacity, getShades } from '../shades';
import type { ControlTheme, FaderShape } from '../themes/ControlTheme';
import { drawTouchGlow, fitRadius, getValueRect, ORIGIN } from '../themes/sharedParts';
import { drawCaptions, getCaptions, getValueStyle } from './captions';
import { drawLfoLine, LFO_LINE_WIDTH } from './movementMarks';

const MIN_TICK_SPACING = 6;
/** From the track's center to just outside the widest cap. */
const MAX_LFO_OFFSET = 33;

function drawLadder(painter: Painter, fader: FaderShape, theme: ControlTheme): void {
  const { shades, length, cacheKey } = fader;
  const housing = centerRect(ORIGIN, Math.min(fader.breadth, 44), length);
  const column = insetRect(housing, Math.min(6, housing.width / 6));
  const lampCount = Math.max(2, Math.round(column.height / theme.lamps.pitch));
  const pitch = column.height / lampCount;
  const drawLamps = (part: Painter, color: string): void => {
    for (let index = 0; index < lampCount; index++) {
      const center = { x: 0, y: column.y + (index + 0.5) * pitch };
      const lamp = centerRect(center, column.width, pitch * theme.lamps.fill);
      part.fillRect(lamp, color, fitRadius(lamp, theme.lamps.isRound ? Infinity : 1.5));
    }
  };
  const unlitColor = applyOpacity(
    shades.active,
    (theme.hasFills ? 0.14 : 0.3) * (fader.isTouched ? 1.6 : 1)
  );
  const radius = fitRadius(housing, theme.radii.well, 0.3);
  if (fader.isTouched && theme.hasFills) drawTouchGlow(painter, housing, shades.active, radius);
  painter.drawCached(`ladder ${cacheKey} ${fader.isTouched}`, (part) => {
    if (theme.hasFills) theme.drawWell(part, housing, shades, radius);
    drawLamps(part, unlitColor);
  });
  // The clip ends at the exact value, so the last lamp shows what lies between two lamps.
  const litRect = getValueRect(fader, column, column.height * (0.5 - fader.position));
  const litColor = fader.isTouched ? shades.light : shades.active;
  painter.drawClipped(litRect, 0, () =>
    painter.drawCached(`lamps ${cacheKey} ${litColor}`, (part) => drawLamps(part, litColor))
  );
}

export function drawFader(
  painter: Painter,
  visual: FaderVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { isHorizontal, position, stepCount, style } = visual;
  const geometry = getFaderGeometry(size, { isHorizontal, ...getCaptions(visual) });
  const { length, breadth, capLength, travel } = geometry;
  const shades = getShades(visual.color);
  const hasStepTicks = stepCount !== undefined && travel / stepCount >= MIN_TICK_SPACING;
  const tickCount = hasStepTicks ? Math.max(2, stepCount) : travel >= 64 ? 9 : 3;
  const fader: FaderShape = {
    length,
    breadth,
    capLength,
    travel,
    capY: travel * (0.5 - position),
    position,
    isBipolar: visual.isBipolar,
    isSlim: style === 'slim',
    isTouched: visual.isTouched,
    shades,
    tickCount,
    unityPosition: visual.unityPosition,
    cacheKey: `${length} ${breadth} ${shades.active} ${style} ${tickCount} ${visual.unityPosition}`,
  };

  const drawBody = (): void => {
    if (style === 'ladder') drawLadder(painter, fader, theme);
    else theme.drawFader(painter, fader);
    if (!visual.lfoRange) return;
    const x = Math.min(breadth / 2 - LFO_LINE_WIDTH / 2, MAX_LFO_OFFSET);
    const ends = [
      { x, y: travel / 2 },
      { x, y: -travel / 2 },
    ] as const;
    drawLfoLine(painter, visual.lfoRange, ends, shades);
  };
  painter.drawAt(getRectCenter(geometry.body), drawBody, isHorizontal ? 90 : 0);
  drawCaptions(painter, geometry, visual, {
    label: isHorizontal ? { ...theme.labelText, align: 'left' } : theme.labelText,
    value: getValueStyle(theme, shades, 13, isHorizontal ? 'right' : 'center'),
  });
}

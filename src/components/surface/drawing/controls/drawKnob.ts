import { clamp } from '@/core/common/math';
import { getPolarPoint, type Size } from '@/core/surface/geometry';
import { getKnobGeometry } from '@/core/surface/controlGeometry/knobGeometry';
import type { KnobVisual, LfoRange } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import type { ControlTheme, KnobShape } from '../themes/ControlTheme';
import { ORIGIN } from '../themes/sharedParts';
import { drawCaptions, getCaptions, getValueStyle } from './captions';
import { getLfoColor, LFO_LINE_WIDTH } from './movementMarks';

const BOUNDED_RANGE = { startAngle: -135, sweepAngle: 270 };
const ENDLESS_RANGE = { startAngle: 0, sweepAngle: 360 };
/** The lit arc that travels with the pointer of an endless knob. */
const ENDLESS_ARC_ANGLE = 44;
/** A knob with an LFO is this much smaller, and the LFO's range is drawn around it. */
const LFO_RING_WIDTH = 5;

function getKnobAngles(visual: KnobVisual): Pick<KnobShape, 'angle' | 'range' | 'value'> {
  const range = visual.isEndless ? ENDLESS_RANGE : BOUNDED_RANGE;
  const angle = range.startAngle + visual.position * range.sweepAngle;
  if (visual.isEndless) {
    const value = { startAngle: angle - ENDLESS_ARC_ANGLE / 2, sweepAngle: ENDLESS_ARC_ANGLE };
    return { angle, range, value };
  }
  const originAngle = visual.isBipolar ? 0 : range.startAngle;
  const sweepAngle = Math.abs(angle - originAngle);
  return { angle, range, value: { startAngle: Math.min(angle, originAngle), sweepAngle } };
}

function drawSegmentedScale(painter: Painter, knob: KnobShape, theme: ControlTheme): void {
  const { range, value, shades } = knob;
  const strokeWidth = clamp(knob.radius * 0.17, 2, 12);
  const radius = knob.radius - strokeWidth / 2;
  const arcLength = (radius * range.sweepAngle * Math.PI) / 180;
  // An odd count puts one segment at 12 o'clock.
  const segmentCount = 2 * clamp(Math.round(arcLength / theme.lamps.pitch / 2), 3, 15) + 1;
  const pitch = range.sweepAngle / segmentCount;
  const sweepAngle = pitch * theme.lamps.fill * (theme.lamps.isRound ? 0.4 : 1);
  for (let index = 0; index < segmentCount; index++) {
    const middle = range.startAngle + (index + 0.5) * pitch;
    const isLit = (middle - value.startAngle + 720) % 360 <= value.sweepAngle;
    painter.strokeArc(
      { center: ORIGIN, radius, startAngle: middle - sweepAngle / 2, sweepAngle },
      isLit ? shades.active : shades.scale,
      { strokeWidth, isRound: theme.lamps.isRound }
    );
  }
}

function drawDotScale(painter: Painter, knob: KnobShape): void {
  const { range, shades } = knob;
  const dotRadius = clamp(knob.radius * 0.11, 1.5, 7);
  const radius = knob.radius - dotRadius;
  painter.drawCached(`dots ${radius} ${range.sweepAngle} ${shades.active}`, (part) => {
    for (let offset = 0; offset <= range.sweepAngle; offset += 22.5) {
      const center = getPolarPoint(ORIGIN, radius, range.startAngle + offset);
      part.fillCircle(center, dotRadius * 0.4, shades.scale);
    }
  });
  const color = knob.isTouched ? shades.light : shades.active;
  painter.fillCircle(getPolarPoint(ORIGIN, radius, knob.angle), dotRadius, color);
}

function drawLfoArc(painter: Painter, lfoRange: LfoRange, knob: KnobShape): void {
  const { startAngle, sweepAngle } = knob.range;
  const arc = {
    center: ORIGIN,
    radius: knob.radius + LFO_RING_WIDTH - LFO_LINE_WIDTH / 2,
    startAngle: startAngle + lfoRange.start * sweepAngle,
    sweepAngle: (lfoRange.end - lfoRange.start) * sweepAngle,
  };
  const options = { strokeWidth: LFO_LINE_WIDTH, isRound: true };
  painter.strokeArc(arc, getLfoColor(lfoRange, knob.shades), options);
}

export function drawKnob(
  painter: Painter,
  visual: KnobVisual,
  size: Size,
  theme: ControlTheme
): void {
  const geometry = getKnobGeometry(size, { ...getCaptions(visual), isEndless: visual.isEndless });
  const { lfoRange } = visual;
  const radius = Math.max(geometry.radius / 2, geometry.radius - (lfoRange ? LFO_RING_WIDTH : 0));
  const shades = getShades(visual.color);
  const knob = { ...getKnobAngles(visual), radius, shades, isTouched: visual.isTouched };
  painter.drawAt(geometry.center, () => {
    if (lfoRange) drawLfoArc(painter, lfoRange, knob);
    if (visual.style === 'segmented') drawSegmentedScale(painter, knob, theme);
    else if (visual.style === 'dot') drawDotScale(painter, knob);
    else return theme.drawKnob(painter, knob);
    theme.drawDial(painter, { ...knob, radius: Math.max(radius * 0.7, radius - 20) });
  });
  drawCaptions(painter, geometry, visual, {
    label: theme.labelText,
    value: getValueStyle(theme, shades, geometry.isLarge ? 18 : 13),
  });
}

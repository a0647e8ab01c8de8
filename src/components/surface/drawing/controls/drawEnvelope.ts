import {
  getEnvelopeGeometry,
  getEnvelopeHandles,
} from '@/core/surface/controlGeometry/envelopeGeometry';
import type { Size } from '@/core/surface/geometry';
import type { EnvelopeVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import {
  drawEnvelopeCurve,
  drawEnvelopeField,
  drawEnvelopeHandle,
  getStageCurve,
} from './envelopeParts';

export function drawEnvelope(
  painter: Painter,
  visual: EnvelopeVisual,
  size: Size,
  theme: ControlTheme
): void {
  const geometry = getEnvelopeGeometry(size);
  const { plot } = geometry;
  const look = { geometry, shades: getShades(visual.color), theme };
  const handles = getEnvelopeHandles(geometry, visual.positions);
  const [attack, decay, sustain, release] = handles;
  const start = { x: plot.x, y: release.y };
  drawEnvelopeField(painter, visual.valueTexts, [attack, decay, sustain], look);

  const curve =
    `M${start.x} ${start.y}Q${start.x + (attack.x - start.x) * 0.3} ${plot.y + plot.height * 0.2} ` +
    `${attack.x} ${attack.y}${getStageCurve(attack, decay)}H${sustain.x}` +
    getStageCurve(sustain, release);
  drawEnvelopeCurve(painter, curve, visual.isTouched, look);
  for (const handle of handles) drawEnvelopeHandle(painter, handle, visual.isTouched, look);
}

import { formatCount } from '@/core/common/formatCount';
import {
  type AlgorithmGeometry,
  getAlgorithmGeometry,
} from '@/core/surface/controlGeometry/algorithmGeometry';
import { type FmAlgorithm, getFmAlgorithm, OPERATORS } from '@/core/surface/fmAlgorithms';
import { getBounds, getRectCenter, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { splitRows } from '@/core/surface/splitRect';
import type { AlgorithmVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { mixWithBlack, getShades, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

const CAPTION_HEIGHT = 18;
const MIN_CAPTIONED_HEIGHT = 80;

/** SVG path data for the modulation links, the feedback loop and the output. */
function getWirePath(
  { links, feedback, carriers }: FmAlgorithm,
  { getBox, rowGap }: AlgorithmGeometry
): string {
  const getX = (operator: number): number => getRectCenter(getBox(operator)).x;
  const getBottom = (operator: number): number => getBox(operator).y + getBox(operator).height;
  const leaveBox = (operator: number): string =>
    `M${getX(operator)} ${getBottom(operator)}v${rowGap / 2}`;
  const outputX = (Math.min(...carriers.map(getX)) + Math.max(...carriers.map(getX))) / 2;
  const loopBox = getBox(feedback.from);
  const loop =
    `M${loopBox.x + loopBox.width} ${getRectCenter(loopBox).y}h${loopBox.width * 0.28}` +
    `V${getBox(feedback.to).y - rowGap / 2}H${getX(feedback.to)}v${rowGap / 2}`;
  return [
    ...links.map(({ from, to }) => `${leaveBox(from)}H${getX(to)}v${rowGap / 2}`),
    ...carriers.map((carrier) => `${leaveBox(carrier)}H${outputX}v${rowGap / 2}`),
    loop,
  ].join('');
}

function drawOperator(
  painter: Painter,
  operator: number,
  box: Rect,
  look: { isLit: boolean; shades: Shades; theme: ControlTheme }
): void {
  const { isLit, shades, theme } = look;
  const radius = fitRadius(box, theme.radii.button, 0.22);
  if (isLit) {
    painter.fillRect(box, shades.active, radius);
  } else {
    if (theme.hasFills) painter.fillRect(box, shades.idle, radius);
    painter.strokeRect(box, mixWithBlack(shades.active, 0.25), radius);
  }
  const color = isLit ? shades.dark : (theme.valueColor ?? shades.light);
  painter.drawText(`${operator}`, box, { font: 'mono', size: box.height * 0.46, color });
}

/** Carriers are filled. With a `notice` the routing is not the device's, and is drawn in gray. */
export function drawAlgorithm(
  painter: Painter,
  { color, algorithmNumber, notice }: AlgorithmVisual,
  size: Size,
  theme: ControlTheme
): void {
  const bounds = getBounds(size);
  const algorithm = getFmAlgorithm(algorithmNumber);
  const shades = getShades(notice === undefined ? color : 'neutral');
  const captionHeight = size.height >= MIN_CAPTIONED_HEIGHT ? CAPTION_HEIGHT : 0;
  const margin = Math.min(8, size.width * 0.1, size.height * 0.1);
  const [area, caption] = splitRows(insetRect(bounds, margin), ['fill', captionHeight], 0);
  const geometry = getAlgorithmGeometry(algorithm, area);

  theme.drawWell(painter, bounds, getShades(color), fitRadius(bounds, theme.radii.well, 0.25));
  painter.drawPath(getWirePath(algorithm, geometry), mixWithBlack(shades.active, 0.3), {
    strokeWidth: 1.5,
    isRound: true,
  });
  for (const operator of OPERATORS) {
    const isLit = notice === undefined && algorithm.carriers.includes(operator);
    drawOperator(painter, operator, geometry.getBox(operator), { isLit, shades, theme });
  }
  if (captionHeight > 0) {
    const text = notice ?? formatCount(algorithm.carriers.length, 'carrier');
    painter.drawText(text, caption, { ...theme.labelText, size: theme.labelText.size - 1 });
  }
}

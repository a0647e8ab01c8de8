import {
  BlurStyle,
  PaintStyle,
  Skia,
  type SkPaint,
  type SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import { getDistance, type Point, type Rect } from '@/core/surface/geometry';
import { createSkiaCache } from './boundedCache';

/** Each distinct gradient allocates a shader, so keep its points independent of a live value. */
export interface ColorGradient {
  colors: readonly string[];
  /** In 0..1, one per color. Absent: evenly spaced. */
  stops?: readonly number[];
  from: Point;
  to: Point;
  /** The gradient is centered on `from`, and `to` lies on its rim. */
  isRadial?: boolean;
}

/** #RRGGBB, #RRGGBBAA or a gradient. */
export type PaintSource = string | ColorGradient;

export interface PaintOptions {
  /** Absent: the paint fills. */
  strokeWidth?: number;
  isRound?: boolean;
  blurSigma?: number;
}

const getCachedPaint = createSkiaCache<SkPaint>(2048);

export function createVerticalGradient(
  { y, height }: Pick<Rect, 'y' | 'height'>,
  colors: readonly string[],
  stops?: readonly number[]
): ColorGradient {
  return { colors, stops, from: { x: 0, y }, to: { x: 0, y: y + height } };
}

export function createDiagonalGradient(rect: Rect, colors: readonly string[]): ColorGradient {
  return { colors, from: rect, to: { x: rect.x + rect.width, y: rect.y + rect.height } };
}

export function createRadialGradient(
  center: Point,
  radius: number,
  colors: readonly string[],
  stops?: readonly number[]
): ColorGradient {
  return { colors, stops, from: center, to: { x: center.x + radius, y: center.y }, isRadial: true };
}

function createShader({ colors, stops, from, to, isRadial }: ColorGradient): SkShader {
  const skiaColors = colors.map((color) => Skia.Color(color));
  const positions = stops ? [...stops] : null;
  const radius = Math.max(1, getDistance(from, to));
  return isRadial
    ? Skia.Shader.MakeRadialGradient(from, radius, skiaColors, positions, TileMode.Clamp)
    : Skia.Shader.MakeLinearGradient(from, to, skiaColors, positions, TileMode.Clamp);
}

function createPaint(source: PaintSource, options: PaintOptions = {}): SkPaint {
  const paint = Skia.Paint();
  if (typeof source === 'string') {
    paint.setColor(Skia.Color(source));
  } else {
    const shader = createShader(source);
    paint.setShader(shader);
    shader.dispose();
  }
  if (options.strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(options.strokeWidth);
  }
  if (options.isRound) {
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (options.blurSigma) {
    // A mask filter has no dispose() on a phone.
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, options.blurSigma, true));
  }
  return paint;
}

function getSourceKey(source: PaintSource): string {
  if (typeof source === 'string') return source;
  const { colors, stops, from, to, isRadial } = source;
  return `${colors.join()} ${stops?.join()} ${from.x} ${from.y} ${to.x} ${to.y} ${isRadial}`;
}

/** The paint is shared by every surface. Do not change or keep it. */
export function getPaint(source: PaintSource, options?: PaintOptions): SkPaint {
  const sourceKey = getSourceKey(source);
  const key = options
    ? `${sourceKey} ${options.strokeWidth} ${options.isRound} ${options.blurSigma}`
    : sourceKey;
  return getCachedPaint(key, () => createPaint(source, options));
}

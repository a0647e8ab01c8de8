import iconCodePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { ThemeId } from '@/core/document/documentSchema';
import { centerRect, insetRect, type Point, type Rect, type Size } from '@/core/surface/geometry';
import { createBoundedCache } from './boundedCache';
import { getFont } from './fonts';
import { getPaint, type PaintOptions, type PaintSource } from './paints';
import type { PanelImages } from './panelImages';
import { recordPicture } from './recordPicture';
import { drawFittedText, type SurfaceTextStyle } from './text';

/**
 * Draws `visual` into the rectangle of `size` at the origin.
 * Only a blur may reach further than `EDGE_OVERHANG` beyond it.
 */
export type DrawVisual<TVisual> = (painter: Painter, visual: TVisual, size: Size) => void;

export interface PainterContext {
  themeId: ThemeId;
  images: Pick<PanelImages, 'getImage'>;
}

export interface ArcShape {
  center: Point;
  radius: number;
  /** In degrees, clockwise from 12 o'clock. */
  startAngle: number;
  sweepAngle: number;
}

/** How far an icon glyph's baseline lies below its center, in ems. */
const ICON_BASELINE = 0.375;
/** How far a sharp shape, such as a stroke or a shadow, may lie outside its control's frame. */
const EDGE_OVERHANG = 10;
/** Skia cuts a blur off at three times its sigma. */
const BLUR_RADIUS_PER_SIGMA = 3;
/** A part's origin can be anywhere in it. */
const PART_BOUNDS = centerRect({ x: 0, y: 0 }, 40_000, 40_000);

const codePointsByName: Record<string, number | undefined> = iconCodePoints;
const getCachedPart = createBoundedCache<{ picture: SkPicture; maxBlurSigma: number }>(
  4096,
  (part) => part.picture.dispose()
);

/** Drawing primitives on shared paints and fonts. A class, because one is created per picture. */
export class Painter {
  readonly themeId: ThemeId;
  // Calls into Skia dominate recording, so moves of the origin are summed until something is drawn.
  private pendingX = 0;
  private pendingY = 0;
  private maxBlurSigma = 0;

  constructor(
    private readonly target: SkCanvas,
    readonly context: PainterContext
  ) {
    this.themeId = context.themeId;
  }

  /** Positioned at the current origin. Draw on it at once, and leave its matrix unchanged. */
  get canvas(): SkCanvas {
    if (this.pendingX !== 0 || this.pendingY !== 0) {
      this.target.translate(this.pendingX, this.pendingY);
      this.pendingX = 0;
      this.pendingY = 0;
    }
    return this.target;
  }

  /** How far the shapes drawn so far may reach beyond the control's frame. */
  getOverhang(): number {
    return EDGE_OVERHANG + this.maxBlurSigma * BLUR_RADIUS_PER_SIGMA;
  }

  fillRect(rect: Rect, source: PaintSource, radius = 0): void {
    this.drawRect(rect, radius, getPaint(source));
  }

  /** The stroke lies inside `rect`. */
  strokeRect(rect: Rect, source: PaintSource, radius = 0, strokeWidth = 1): void {
    const inset = strokeWidth / 2;
    this.drawRect(insetRect(rect, inset), radius - inset, getPaint(source, { strokeWidth }));
  }

  /** A blurred rectangle: a glow, or in black a shadow. A radius of half the side is a circle. */
  drawGlow(rect: Rect, color: string, radius: number, blurSigma = 7): void {
    this.drawRect(rect, radius, this.getTrackedPaint(color, { blurSigma }));
  }

  fillCircle({ x, y }: Point, radius: number, source: PaintSource): void {
    this.canvas.drawCircle(x, y, radius, getPaint(source));
  }

  strokeCircle({ x, y }: Point, radius: number, source: PaintSource, strokeWidth = 1): void {
    this.canvas.drawCircle(x, y, radius, getPaint(source, { strokeWidth }));
  }

  strokeArc(arc: ArcShape, source: PaintSource, options: PaintOptions): void {
    const oval = centerRect(arc.center, 2 * arc.radius, 2 * arc.radius);
    const paint = this.getTrackedPaint(source, options);
    this.canvas.drawArc(oval, arc.startAngle - 90, arc.sweepAngle, false, paint);
  }

  /** The ends are round. */
  drawLine(from: Point, to: Point, source: PaintSource, strokeWidth = 1): void {
    const paint = getPaint(source, { strokeWidth, isRound: true });
    this.canvas.drawLine(from.x, from.y, to.x, to.y, paint);
  }

  /** `commands` is SVG path data. The path is filled unless `options` has a `strokeWidth`. */
  drawPath(commands: string, source: PaintSource, options?: PaintOptions): void {
    const path = commands === '' ? null : Skia.Path.MakeFromSVGString(commands);
    if (!path) return;
    this.canvas.drawPath(path, this.getTrackedPaint(source, options));
    path.dispose();
  }

  /** One line, centered vertically, shrunk and then cut to fit `rect`. Returns its width. */
  drawText(text: string, rect: Rect, style: SurfaceTextStyle): number {
    return drawFittedText(this.canvas, text, rect, style);
  }

  /** `name` is a Material Design Icons name. An unknown name draws nothing. */
  drawIcon(name: string, center: Point, size: number, color: string): void {
    const codePoint = codePointsByName[name];
    const fontSize = Math.round(size);
    const font = getFont('icons', fontSize);
    if (typeof codePoint !== 'number' || !font) return;
    const x = center.x - fontSize / 2;
    const baseline = center.y + fontSize * ICON_BASELINE;
    this.canvas.drawText(String.fromCodePoint(codePoint), x, baseline, getPaint(color), font);
  }

  /**
   * Records `draw` once per theme and `key`, and replays it with one call afterwards. Use it for
   * the parts that do not follow a live value. `key` must name everything that `draw` reads.
   */
  drawCached(key: string, draw: (painter: Painter) => void): void {
    const part = getCachedPart(`${this.themeId} ${key}`, () => {
      let maxBlurSigma = 0;
      const picture = recordPicture((canvas) => {
        const painter = new Painter(canvas, this.context);
        draw(painter);
        maxBlurSigma = painter.maxBlurSigma;
      }, PART_BOUNDS);
      return { picture, maxBlurSigma };
    });
    this.maxBlurSigma = Math.max(this.maxBlurSigma, part.maxBlurSigma);
    this.canvas.drawPicture(part.picture);
  }

  /** Runs `draw` with the origin moved to `origin` and turned clockwise by `angle` degrees. */
  drawAt({ x, y }: Point, draw: () => void, angle = 0): void {
    this.pendingX += x;
    this.pendingY += y;
    if (angle === 0) draw();
    else this.drawWithCanvasState((canvas) => canvas.rotate(angle, 0, 0), draw);
    this.pendingX -= x;
    this.pendingY -= y;
  }

  drawScaled(scale: number, draw: () => void): void {
    this.drawWithCanvasState((canvas) => canvas.scale(scale, scale), draw);
  }

  drawClipped(rect: Rect, radius: number, draw: () => void): void {
    this.drawWithCanvasState(
      (canvas) => canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true),
      draw
    );
  }

  private getTrackedPaint(source: PaintSource, options?: PaintOptions): SkPaint {
    this.maxBlurSigma = Math.max(this.maxBlurSigma, options?.blurSigma ?? 0);
    return getPaint(source, options);
  }

  private drawWithCanvasState(setState: (canvas: SkCanvas) => void, draw: () => void): void {
    const { canvas } = this;
    canvas.save();
    setState(canvas);
    draw();
    canvas.restore();
    // Restoring has undone every move made by `draw`.
    this.pendingX = 0;
    this.pendingY = 0;
  }

  private drawRect(rect: Rect, radius: number, paint: SkPaint): void {
    if (rect.width <= 0 || rect.height <= 0) return;
    if (radius > 0) this.canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
    else this.canvas.drawRect(rect, paint);
  }
}

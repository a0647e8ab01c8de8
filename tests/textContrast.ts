import { readPixels } from '@/components/surface/__tests__/readPixels';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { Painter } from '@/components/surface/drawing/Painter';
import { CAP_HEIGHT, measureTextWidth } from '@/components/surface/drawing/text';
import type { SurfacePreview } from '@/components/surface/SurfacePreview';
import { getContrastRatio } from '@/core/common/color';
import type { ThemeId } from '@/core/document/documentSchema';
import { centerRect, getBounds, type Point, type Rect } from '@/core/surface/geometry';

const MIN_TEXT_CONTRAST = 4.5;
/** WCAG's minimum for a graphic that carries meaning. */
const MIN_ICON_CONTRAST = 3;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface GlyphBox {
  name: string;
  minContrast: number;
  /** In whole pixels of the picture. */
  rect: Rect;
}

/** Draws a solid box in place of each text and icon, or with `fillsBoxes` off, nothing. */
class GlyphBoxPainter extends Painter {
  readonly boxes: GlyphBox[] = [];
  fillsBoxes = false;
  private origin: Point = { x: 0, y: 0 };

  override drawText(...[text, rect, style]: Parameters<Painter['drawText']>) {
    const width = Math.min(rect.width, measureTextWidth(text.trim(), style));
    const x = rect.x + (rect.width - width) * ALIGNMENT_FRACTIONS[style.align ?? 'center'];
    const center = { x: x + width / 2, y: rect.y + rect.height / 2 };
    const box = centerRect(center, width, style.size * CAP_HEIGHT);
    if (width > 0) this.addBox(text, MIN_TEXT_CONTRAST, box, style.color);
    return width;
  }

  override drawIcon(name: string, center: Point, size: number, color: string) {
    this.addBox(`${name} icon`, MIN_ICON_CONTRAST, centerRect(center, size / 2, size / 2), color);
  }

  override drawCached(_key: string, draw: (painter: Painter) => void) {
    draw(this);
  }

  override drawAt(origin: Point, draw: () => void, angle = 0) {
    const previous = this.origin;
    this.origin = { x: previous.x + origin.x, y: previous.y + origin.y };
    super.drawAt(origin, draw, angle);
    this.origin = previous;
  }

  private addBox(name: string, minContrast: number, box: Rect, color: string) {
    const rect = {
      x: Math.ceil(this.origin.x + box.x),
      y: Math.ceil(this.origin.y + box.y),
      width: Math.floor(box.width) - 1,
      height: Math.floor(box.height) - 1,
    };
    this.boxes.push({ name, minContrast, rect });
    if (this.fillsBoxes) this.fillRect(box, color);
  }
}

/** Every second pixel of `rect` in each direction. */
function listPoints({ x, y, width, height }: Rect) {
  const points: Point[] = [];
  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) points.push({ x: x + column, y: y + row });
  }
  return points;
}

function drawGlyphBoxes(preview: SurfacePreview, themeId: ThemeId, fillsBoxes: boolean) {
  let boxes: GlyphBox[] = [];
  const size = { width: Math.ceil(preview.width), height: Math.ceil(preview.height) };
  const pixels = readPixels(size, (canvas) => {
    const painter = new GlyphBoxPainter(canvas, { themeId, images: { getImage: () => undefined } });
    painter.fillsBoxes = fillsBoxes;
    painter.fillRect(getBounds(size), BACKGROUND_COLORS[themeId]);
    preview.draw(painter);
    boxes = painter.boxes;
  });
  return { pixels, boxes };
}

/** The lowest contrast of each text and icon against the pixels behind it, including overlays. */
function measureContrasts(preview: SurfacePreview, themeId: ThemeId) {
  const background = drawGlyphBoxes(preview, themeId, false).pixels;
  const { pixels: foreground, boxes } = drawGlyphBoxes(preview, themeId, true);
  return boxes.map(({ name, minContrast, rect }) => {
    const contrast = Math.min(
      ...listPoints(rect).map(({ x, y }) =>
        getContrastRatio(foreground.getColor(x, y), background.getColor(x, y))
      )
    );
    return { name, minContrast, contrast };
  });
}

/** The texts below 4.5:1 and the icons below 3:1, as "name: ratio". */
export function listLowContrasts(preview: SurfacePreview, themeId: ThemeId) {
  return measureContrasts(preview, themeId)
    .filter(({ contrast, minContrast }) => contrast < minContrast)
    .map(({ name, contrast }) => `${name}: ${contrast.toFixed(2)}`);
}

/** For what is drawn as paths, such as seven-segment digits. */
export function getLightestColor(preview: SurfacePreview, themeId: ThemeId, area: Rect) {
  const { pixels } = drawGlyphBoxes(preview, themeId, false);
  const getLightness = (color: string) => getContrastRatio(color, '#000000');
  return listPoints(area)
    .map(({ x, y }) => pixels.getColor(x, y))
    .reduce((lightest, color) => (getLightness(color) > getLightness(lightest) ? color : lightest));
}

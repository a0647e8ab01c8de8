import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import {
  centerRect,
  getBounds,
  getRectCenter,
  type Point,
  type Rect,
  type Size,
} from '@/core/surface/geometry';
import type { ConnectionDot, PanelVisual } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { createVerticalGradient, getPaint } from '../paints';
import { applyOpacity, BLACK, mixWithBlack, getShades } from '../shades';
import { drawTexture } from '../textures';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

const TITLE_SCRIM_HEIGHT = 56;
const DETAIL_GAP = 12;
/** A tint in the full hue would hide the light labels of the controls on the panel. */
const TINT_DARKENING = 0.68;
const DOT_RADIUS = 4;
const DOT_GAP = 7;
const DOT_COLORS = {
  connected: palette.statusConnected,
  waiting: palette.statusWaiting,
  lost: palette.statusLost,
};

/** Fills `rect` without distortion, cropping what overhangs. */
function drawCoverImage(painter: Painter, image: SkImage, rect: Rect): void {
  const bounds = { x: 0, y: 0, width: image.width(), height: image.height() };
  const scale = Math.max(rect.width / bounds.width, rect.height / bounds.height);
  const source = centerRect(getRectCenter(bounds), rect.width / scale, rect.height / scale);
  painter.canvas.drawImageRectOptions(
    image,
    source,
    rect,
    FilterMode.Linear,
    MipmapMode.Linear,
    getPaint(BLACK)
  );
}

/** At the bottom edge, because the middle of a panel is usually covered by its controls. */
function drawMissingImageNotice(painter: Painter, rect: Rect, theme: ControlTheme): void {
  const row = { x: 38, y: rect.height - 26, width: rect.width - 56, height: 20 };
  const iconCenter = { x: Math.min(26, rect.width / 2), y: row.y + row.height / 2 };
  painter.drawIcon('image-off-outline', iconCenter, 16, theme.labelText.color);
  painter.drawText('Image missing. Choose it again.', row, { ...theme.labelText, align: 'left' });
}

/** In the colors of the toolbar's StatusDot. */
function drawConnectionDot(
  painter: Painter,
  dot: ConnectionDot,
  center: Point,
  theme: ControlTheme
): void {
  if (dot === 'closed') {
    painter.strokeCircle(center, DOT_RADIUS - 0.5, palette.textSecondary);
    return;
  }
  if (theme.hasFills)
    painter.fillCircle(center, DOT_RADIUS + 2, applyOpacity(DOT_COLORS[dot], 0.18));
  painter.fillCircle(center, DOT_RADIUS, DOT_COLORS[dot]);
}

export function drawPanel(
  painter: Painter,
  { color, label, detail = '', connectionDot, texture, imageUri, effect }: PanelVisual,
  size: Size,
  theme: ControlTheme
): void {
  const rect = getBounds(size);
  const shades = getShades(color);
  const radius = fitRadius(rect, theme.radii.panel, 0.3);
  const hasTitleRow = size.height >= 32;
  const title = hasTitleRow ? label : '';
  const blur = effect?.blur ?? 0;
  const image =
    imageUri === undefined ? undefined : painter.context.images.getImage(imageUri, blur);
  const hasImage = typeof image === 'object';

  theme.drawPanelGround(painter, rect, shades, radius);
  if (hasImage || texture) {
    painter.drawClipped(rect, radius, () => {
      if (hasImage) drawCoverImage(painter, image, rect);
      else if (texture) drawTexture(painter, texture, rect, blur);
      if (effect?.tint)
        painter.fillRect(
          rect,
          applyOpacity(mixWithBlack(color, TINT_DARKENING), effect.tint / 100)
        );
      // Keeps the title readable on a light image.
      const scrim = { ...rect, height: title === '' ? 0 : TITLE_SCRIM_HEIGHT };
      const top = hasImage ? '#000000C0' : '#00000050';
      painter.fillRect(scrim, createVerticalGradient(scrim, [top, '#00000000'], [0.2, 1]));
    });
  }
  if (image === 'missing') drawMissingImageNotice(painter, rect, theme);

  const row = { ...theme.titleMargin, width: size.width - 2 * theme.titleMargin.x, height: 20 };
  const detailRect = { ...row, x: row.x + row.width / 2, width: row.width / 2 };
  let detailWidth = painter.drawText(hasTitleRow ? detail : '', detailRect, {
    ...theme.labelText,
    size: theme.labelText.size - 1,
    align: 'right',
  });
  if (connectionDot && hasTitleRow) {
    detailWidth += 2 * DOT_RADIUS + (detailWidth > 0 ? DOT_GAP : 0);
    const center = { x: row.x + row.width - detailWidth + DOT_RADIUS, y: getRectCenter(row).y };
    drawConnectionDot(painter, connectionDot, center, theme);
  }
  const titleRect = { ...row, width: row.width - (detailWidth > 0 ? detailWidth + DETAIL_GAP : 0) };
  theme.drawPanelTrim(painter, { rect, radius, shades, title, titleRect });
}

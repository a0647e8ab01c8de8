import type { CaptionLayout, Captions } from '@/core/surface/controlGeometry/captionLayout';
import type { Painter } from '../Painter';
import type { Shades } from '../shades';
import type { SurfaceTextStyle } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';

interface CaptionTexts {
  label: string;
  valueText: string;
}

export function getCaptions({ label, valueText }: CaptionTexts): Captions {
  return { hasLabel: label !== '', hasValue: valueText !== '' };
}

export function getValueStyle(
  theme: ControlTheme,
  shades: Shades,
  size = 13,
  align?: SurfaceTextStyle['align']
): SurfaceTextStyle {
  return { font: 'mono', size, color: theme.valueColor ?? shades.light, align };
}

export function drawCaptions(
  painter: Painter,
  { label, value }: CaptionLayout,
  texts: CaptionTexts,
  styles: { label: SurfaceTextStyle; value: SurfaceTextStyle }
): void {
  if (label) {
    // Shaping a text costs more than replaying it, and a label outlasts every value.
    const key = `label ${label.y} ${label.width} ${styles.label.align} ${texts.label}`;
    painter.drawCached(key, (part) => part.drawText(texts.label, label, styles.label));
  }
  if (value) painter.drawText(texts.valueText, value, styles.value);
}

import type { CaptionLayout, Captions } from '@/core/surface/controlGeometry/captionLayout';
import type { Painter } from '../Painter';
import type { Shades } from '../shades';
import type { SurfaceTextStyle } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';

const PRINTABLE_ASCII = /^[ -~]*$/;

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
  if (label && !styles.label.letterSpacing && PRINTABLE_ASCII.test(texts.label)) {
    painter.drawText(texts.label, label, styles.label);
  } else if (label) {
    // Spaced glyphs and paragraphs cost more than a picture, and a label outlasts every value.
    const key = `label ${label.y} ${label.width} ${styles.label.align} ${texts.label}`;
    painter.drawCached(key, (part) => part.drawText(texts.label, label, styles.label));
  }
  if (value) painter.drawText(texts.valueText, value, styles.value);
}

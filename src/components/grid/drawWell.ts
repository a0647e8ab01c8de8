import type { Painter } from '@/components/surface/drawing/Painter';
import { getBounds, type Size } from '@/core/surface/geometry';
import { palette, radii } from '@/theme/tokens';

/** The recessed background of a display. */
export function drawWell(painter: Painter, size: Size, radius: number = radii.control): void {
  painter.fillRect(getBounds(size), palette.surfaceSunken, radius);
  painter.strokeRect(getBounds(size), palette.borderDivider, radius);
}

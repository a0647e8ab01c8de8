import { type CaptionLayout, type Captions, stackCaptions } from './captionLayout';
import type { Point, Size } from '../geometry';

const LARGE_KNOB_SIDE = 150;
/** A bounded knob's arc is open at the bottom, so its label can sit this much closer, in radii. */
const LABEL_OVERLAP = 0.1;

export interface KnobGeometry extends CaptionLayout {
  center: Point;
  radius: number;
  isLarge: boolean;
}

/** The captions stay next to the dial, however high the frame is. */
export function getKnobGeometry(
  size: Size,
  options: Captions & { isEndless: boolean }
): KnobGeometry {
  const isLarge = Math.min(size.width, size.height) >= LARGE_KNOB_SIDE;
  const { body, label, value } = stackCaptions(size, options, isLarge ? 28 : undefined);
  const heightInRadii = label && !options.isEndless ? 2 - LABEL_OVERLAP : 2;
  const radius = Math.min(body.width / 2, body.height / heightInRadii);
  const slack = (body.height - radius * heightInRadii) / 2;
  return {
    body,
    label: label && { ...label, y: label.y - slack },
    value: value && { ...value, y: value.y + slack },
    center: { x: size.width / 2, y: body.y + slack + radius },
    radius,
    isLarge,
  };
}

import type { Rect, Size } from '../geometry';

const CAPTION_HEIGHT = 20;
const MIN_CAPTION_WIDTH = 20;

export interface Captions {
  hasLabel: boolean;
  hasValue: boolean;
}

/** A caption that is empty or has no room is absent. */
export interface CaptionLayout {
  body: Rect;
  label?: Rect;
  value?: Rect;
}

/** The value above the body and the label below it. A low frame drops the value, then the label. */
export function stackCaptions(
  { width, height }: Size,
  { hasLabel, hasValue }: Captions,
  valueRowHeight = CAPTION_HEIGHT
): CaptionLayout {
  const isWideEnough = width >= MIN_CAPTION_WIDTH;
  const labelHeight = hasLabel && isWideEnough && height >= 48 ? CAPTION_HEIGHT : 0;
  const valueHeight = hasValue && isWideEnough && height >= 52 + labelHeight ? valueRowHeight : 0;
  return {
    body: { x: 0, y: valueHeight, width, height: height - valueHeight - labelHeight },
    label: labelHeight ? { x: 0, y: height - labelHeight, width, height: labelHeight } : undefined,
    value: valueHeight ? { x: 0, y: 0, width, height: valueHeight } : undefined,
  };
}

/** The label and the value side by side, in one row above the body. */
export function alignCaptions({ width, height }: Size, captions: Captions): CaptionLayout {
  const rowHeight = (captions.hasLabel || captions.hasValue) && height >= 38 ? CAPTION_HEIGHT : 0;
  const body = { x: 0, y: rowHeight, width, height: height - rowHeight };
  if (rowHeight === 0) return { body };
  const valueWidth = captions.hasValue ? Math.min(84, width * 0.45) : 0;
  const labelWidth = width - valueWidth;
  return {
    body,
    label: captions.hasLabel ? { x: 0, y: 0, width: labelWidth, height: rowHeight } : undefined,
    value: valueWidth ? { x: labelWidth, y: 0, width: valueWidth, height: rowHeight } : undefined,
  };
}

import { clamp } from '@/core/common/math';

export const TAB_FONT_SIZE = 11;

/** An estimate of a label's average character width at TAB_FONT_SIZE. */
const CHARACTER_WIDTH = 6.1;
const LABEL_MARGIN = 10;
const MIN_LABEL_MARGIN = 4;
const PREFERRED_TAB_WIDTH = 150;

export interface TabLayout {
  /** The factor by which the labels grow. */
  labelScale: number;
  tabWidths: number[];
}

/**
 * Grows the labels toward `fontScale` as far as `barWidth` allows. Tabs are equally wide while the
 * longest label fits; otherwise each follows its label. `iconWidth` is for an icon beside the label.
 */
export function computeTabLayout(
  labels: readonly string[],
  barWidth: number,
  fontScale: number,
  iconWidth: number
): TabLayout {
  const textWidths = labels.map((label) => label.length * CHARACTER_WIDTH);
  const totalTextWidth = textWidths.reduce((sum, width) => sum + width, 0);
  const fixedWidth = LABEL_MARGIN + iconWidth;
  const labelScale = clamp((barWidth - labels.length * fixedWidth) / totalTextWidth, 1, fontScale);

  const neededWidth = Math.max(...textWidths) * labelScale + MIN_LABEL_MARGIN + iconWidth;
  const equalWidth = barWidth / labels.length;
  if (neededWidth <= equalWidth) {
    const tabWidth = clamp(PREFERRED_TAB_WIDTH, neededWidth, equalWidth);
    return { labelScale, tabWidths: labels.map(() => tabWidth) };
  }
  const spareWidth = (barWidth - totalTextWidth * labelScale) / labels.length;
  return { labelScale, tabWidths: textWidths.map((width) => width * labelScale + spareWidth) };
}

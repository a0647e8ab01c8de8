import type { Size } from '@/core/surface/geometry';
import type { ButtonVisual } from '@/core/surface/visuals';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { Painter } from '@/components/surface/drawing/Painter';
import { CONTROL_THEMES } from '@/components/surface/drawing/themes/controlThemes';

/** A lower key has no room for an LED, an icon and a label. */
const MIN_THREE_ROW_HEIGHT = 52;
const MIN_ONE_LINE_WIDTH = 110;

/** Icons that a label cannot do without, as the text before and after it. */
const AFFIXES_BY_ICON: Record<string, [string, string] | undefined> = {
  'chevron-double-left': ['«\u00A0', ''],
  'chevron-double-right': ['', '\u00A0»'],
  'chevron-left': ['‹\u00A0', ''],
  'chevron-right': ['', '\u00A0›'],
  'skip-previous': ['‹\u00A0', ''],
  'skip-next': ['', '\u00A0›'],
};

/** Adds a space after the slash of a label such as "Name/Value", where the line may then break. */
function allowLineBreak(label: string): string {
  return label.replace(/(?<=\w{4})\/(?=\w{4})/, '/ ');
}

/** The surface engine's button. In a theme with an LED on every key, a low key drops its icon. */
export function drawHostButton(painter: Painter, button: ButtonVisual, size: Size): void {
  const { icon } = button;
  const label = size.width < MIN_ONE_LINE_WIDTH ? allowLineBreak(button.label) : button.label;
  const isLowLedKey =
    CONTROL_THEMES[painter.themeId].needsIndicator && size.height < MIN_THREE_ROW_HEIGHT;
  if (isLowLedKey && icon !== undefined && label !== '') {
    const [prefix, suffix] = AFFIXES_BY_ICON[icon] ?? ['', ''];
    drawControlVisual(
      painter,
      { ...button, icon: undefined, label: prefix + label + suffix },
      size
    );
  } else {
    drawControlVisual(painter, { ...button, label }, size);
  }
}

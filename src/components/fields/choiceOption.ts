import type { Feature } from '@/core/document/plans/features';
import type { IconGlyphName } from '@/components/common/Icon';

export interface ChoiceOption<TValue> {
  value: TValue;
  label: string;
  icon?: IconGlyphName;
  /** A second line, shown in menus only. */
  description?: string;
  /** Without it in the plan the option shows a lock and is chosen only after a purchase. */
  feature?: Feature;
}

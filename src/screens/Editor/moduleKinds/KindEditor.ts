import type { ComponentType } from 'react';

import type { IconGlyphName } from '@/components/common/Icon';
import type { ModuleFieldsProps } from '../moduleFields/useModuleForm';

type ModuleFields = ComponentType<ModuleFieldsProps>;

/** What the Editor shows for one kind of module. Every member is required. */
export interface KindEditor {
  icon: IconGlyphName;
  /** What the module shows without a caption. Undefined: the kind has no caption. */
  captionPlaceholder: string | undefined;
  /** The label of each entry of `defaultValues` that has a number field. */
  defaultLabels: readonly string[];
  /** Undefined: the kind has no steps. */
  steps: { unsteppedName: string; hasEqualSteps: boolean } | undefined;
  /** Whether a display can show the module's value. */
  isDisplaySource: boolean;
  /** Below the color. */
  lookFields: readonly ModuleFields[];
  /** At the top of Behavior. */
  modeFields: readonly ModuleFields[];
  /** The rows of switches below `modeFields`. A change of `events` does not render them. */
  switchFields: readonly ModuleFields[];
}

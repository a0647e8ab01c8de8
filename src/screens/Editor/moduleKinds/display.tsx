import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { palette } from '@/theme/tokens';
import type { ModuleFieldsProps } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';

function AlgorithmHint({ module }: ModuleFieldsProps): ReactNode {
  if (module.style !== 'fmAlgorithm') return undefined;
  return (
    <AppText variant="label" color={palette.textSecondary}>
      The value’s range is divided into the 32 algorithms. Give the diagram a height of 16 or more,
      so that its numbers can be read.
    </AppText>
  );
}

export const displayEditor: KindEditor = {
  icon: 'counter',
  captionPlaceholder: 'Its value',
  defaultLabels: ['Default'],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [AlgorithmHint],
  modeFields: [],
  switchFields: [],
};

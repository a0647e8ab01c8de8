import type { ReactElement } from 'react';

import { FieldButton } from '@/components/liveForm/FieldButton';

interface LearnButtonProps {
  isLearning: boolean;
  /** Absent: the visible label. */
  'aria-label'?: string;
  onPress: () => void;
}

/** Starts learning, and becomes Cancel while `isLearning`. */
export function LearnButton({ isLearning, ...buttonProps }: LearnButtonProps): ReactElement {
  return (
    <FieldButton
      label={isLearning ? 'Cancel' : 'Learn'}
      variant={isLearning ? 'selected' : 'tonal'}
      leavesScreen={!isLearning}
      {...buttonProps}
    />
  );
}

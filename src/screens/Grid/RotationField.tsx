import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/fields/SegmentedControl';
import type { GridRotation } from '@/core/document/gridStateSchema';

export interface RotationProps {
  rotation: GridRotation;
  onRotationChange: (rotation: GridRotation) => void;
}

const ROTATION_OPTIONS = [
  { value: 'none', label: 'Upright' },
  { value: 'left', label: '90° left' },
  { value: 'right', label: '90° right' },
] as const;

export function RotationField({ rotation, onRotationChange }: RotationProps): ReactElement {
  return (
    <SegmentedControl
      label="Rotation"
      options={ROTATION_OPTIONS}
      value={rotation}
      onChange={onRotationChange}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { StepList } from '@/components/common/StepList';
import { HostSetupSheet } from '@/components/host/HostSetupSheet';
import type { LabeledAction } from '@/theme/noticeTones';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import { GRID_SETUP_GUIDES, type GridSetupGuide } from '@/content/grid/gridSetupGuides';
import { RotationField, type RotationProps } from './RotationField';

const HOST_OPTIONS = GRID_SETUP_GUIDES.map(({ id, hostName }) => ({ value: id, label: hostName }));

interface SetupStepsSheetProps extends RotationProps {
  isVisible: boolean;
  isConnected: boolean;
  retryAction: LabeledAction;
  onClose: () => void;
}

export function SetupStepsSheet(props: SetupStepsSheetProps): ReactElement {
  const { rotation, onRotationChange, ...sheet } = props;
  const { isEditable, isLocked } = useSurfacePane();
  const [guideId, setGuideId] = useState<GridSetupGuide['id']>('grid-live');
  const steps = GRID_SETUP_GUIDES.find(({ id }) => id === guideId)?.steps ?? [];
  return (
    <HostSetupSheet
      {...sheet}
      hostName="your DAW"
      retryMessage="Already set up? Try again, or choose this device’s port again in your DAW."
    >
      <SegmentedControl label="DAW" options={HOST_OPTIONS} value={guideId} onChange={setGuideId} />
      <StepList steps={steps.map(({ title, detail }) => `${title}. ${detail}`)} />
      {guideId === 'grid-logic' && isEditable && !isLocked && (
        <RotationField rotation={rotation} onRotationChange={onRotationChange} />
      )}
    </HostSetupSheet>
  );
}

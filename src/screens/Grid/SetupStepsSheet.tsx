import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StepList } from '../../components/common/StepList';
import { HostSetupSheet } from '../../components/host/HostSetupSheet';
import { GRID_SETUP_GUIDES, type GridSetupGuide } from '../../content/grid/gridSetupGuides';

const HOST_OPTIONS = GRID_SETUP_GUIDES.map(({ id, hostName }) => ({ value: id, label: hostName }));

interface SetupStepsSheetProps {
  isVisible: boolean;
  isConnected: boolean;
  onClose: () => void;
}

export function SetupStepsSheet(props: SetupStepsSheetProps): ReactElement {
  const [guideId, setGuideId] = useState<GridSetupGuide['id']>('grid-live');
  const steps = GRID_SETUP_GUIDES.find(({ id }) => id === guideId)?.steps ?? [];
  return (
    <HostSetupSheet
      {...props}
      hostName="your DAW"
      retryMessage="Already set up? Choose this device’s port again in your DAW."
    >
      <SegmentedControl label="DAW" options={HOST_OPTIONS} value={guideId} onChange={setGuideId} />
      <StepList steps={steps.map(({ title, detail }) => `${title}. ${detail}`)} />
    </HostSetupSheet>
  );
}

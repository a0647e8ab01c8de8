import { type ReactElement, useState } from 'react';

import { ModalSheet } from '../../components/common/ModalSheet';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StepList } from '../../components/common/StepList';
import { GRID_SETUP_GUIDES, type GridSetupGuide } from '../../content/grid/gridSetupGuides';

const HOST_OPTIONS = GRID_SETUP_GUIDES.map(({ id, hostName }) => ({ value: id, label: hostName }));

export function SetupStepsSheet(props: { isVisible: boolean; onClose: () => void }): ReactElement {
  const [guideId, setGuideId] = useState<GridSetupGuide['id']>('grid-live');
  const steps = GRID_SETUP_GUIDES.find(({ id }) => id === guideId)?.steps ?? [];
  return (
    <ModalSheet {...props} title="Set up your DAW" placement="side" contentGap={20}>
      <SegmentedControl label="DAW" options={HOST_OPTIONS} value={guideId} onChange={setGuideId} />
      <StepList steps={steps.map(({ title, detail }) => `${title}. ${detail}`)} />
    </ModalSheet>
  );
}

import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { StepList } from '@/components/common/StepList';
import { HostSetupSheet } from '@/components/host/HostSetupSheet';
import { useHostNotice } from '@/components/host/useHostNotice';
import { type DawSettings, getHostName, listSetupSteps } from '@/core/controllers/daw/dawSettings';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { DisplayNotice } from './DisplayNotice';

interface HostStatusNoticeProps {
  model: DawModel;
  settings: DawSettings;
}

/** Says what to do while no DAW is connected, and shows nothing once one is. */
export function HostStatusNotice({ model, settings }: HostStatusNoticeProps): ReactElement {
  const isHostOnline = useSyncExternalStore(model.onHostChange, () => model.isHostOnline());
  const [isSetupVisible, setIsSetupVisible] = useState(false);
  const hostName = getHostName(settings);
  const notice = useHostNotice({
    isHostOnline,
    waitingMessage: `Add this device in ${hostName}.`,
    onShowSteps: () => setIsSetupVisible(true),
  });

  return (
    <>
      {notice && <DisplayNotice {...notice} />}
      <HostSetupSheet
        isVisible={isSetupVisible}
        hostName={hostName}
        isConnected={notice === undefined}
        retryMessage="Already set up? Move a fader in your DAW, or try again."
        retryAction={{ label: 'Try again', onPress: model.requestRefresh }}
        onClose={() => setIsSetupVisible(false)}
      >
        <StepList steps={listSetupSteps(settings)} />
      </HostSetupSheet>
    </>
  );
}

import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { StepList } from '@/components/common/StepList';
import { HostSetupSheet } from '@/components/host/HostSetupSheet';
import { useHostNotice } from '@/components/host/useHostNotice';
import { type DawSettings, getHostName, listSetupSteps } from '@/core/controllers/daw/dawSettings';
import type { DawDevice } from '@/core/controllers/daw/dawDevice';
import { DisplayNotice } from './DisplayNotice';

interface HostStatusNoticeProps {
  device: DawDevice;
  settings: DawSettings;
}

/** Says what to do while no DAW is connected, and shows nothing once one is. */
export function HostStatusNotice({ device, settings }: HostStatusNoticeProps): ReactElement {
  const isHostOnline = useSyncExternalStore(device.onHostChange, device.isHostOnline);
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
        retryAction={{ label: 'Try again', onPress: device.requestRefresh }}
        onClose={() => setIsSetupVisible(false)}
      >
        <StepList steps={listSetupSteps(settings)} />
      </HostSetupSheet>
    </>
  );
}

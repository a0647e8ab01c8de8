import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import { type DawSettings, getHostName } from '../../core/mackie/dawSettings';
import type { MackieDevice } from '../../core/mackie/mackieDevice';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionSummary } from '../../hooks/usePorts';
import { palette } from '../../theme/tokens';
import { DisplayNotice, type DisplayNoticeProps } from './DisplayNotice';
import { SetupSheet } from './SetupSheet';

interface HostStatusNoticeProps {
  device: MackieDevice;
  settings: DawSettings;
}

/** Says what to do while no DAW is connected, and shows nothing once one is. */
export function HostStatusNotice({ device, settings }: HostStatusNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { stores } = useAppContext();
  const { controller, isLocked } = useSurfaceSession();
  const { status } = useConnectionSummary(controller);
  const isHostOnline = useSyncExternalStore(device.onHostChange, device.isHostOnline);
  const [isSetupVisible, setIsSetupVisible] = useState(false);

  const openConnections = (): void =>
    navigation.navigate('ControllerConnections', { controllerId: controller.id });

  function getNotice(): DisplayNoticeProps {
    const connectionsAction = (label: string) =>
      isLocked ? undefined : { label, onPress: openConnections };
    if (status === 'preempted') {
      return {
        icon: 'swap-horizontal',
        hue: palette.statusWaiting,
        title: 'Port in use',
        message: 'Another controller has taken this port.',
        action: {
          label: 'Use here',
          onPress: () => stores.runtime.getState().claimPorts(controller.id),
        },
      };
    }
    if (status === 'lost') {
      return {
        icon: 'lan-disconnect',
        hue: palette.statusLost,
        title: 'Connection lost',
        message: 'Check the cable or network. Reconnecting…',
        action: connectionsAction('Connections'),
      };
    }
    if (controller.midiInPort === undefined || controller.midiOutPort === undefined) {
      return {
        icon: 'midi-port',
        hue: palette.accent,
        title: 'Choose a MIDI port',
        message: 'A DAW needs both an input and an output.',
        action: connectionsAction('Choose port'),
      };
    }
    return {
      icon: 'timer-sand',
      hue: palette.statusWaiting,
      title: `Waiting for ${getHostName(settings)}`,
      message: 'Add this device there as a control surface.',
      action: { label: 'Show steps', onPress: () => setIsSetupVisible(true) },
    };
  }

  const isConnected = isHostOnline && controller.midiOutPort !== undefined && status !== 'lost';
  return (
    <>
      {!isConnected && <DisplayNotice {...getNotice()} />}
      <SetupSheet
        isVisible={isSetupVisible}

        settings={settings}
        isHostOnline={isHostOnline}
        onRetry={device.requestRefresh}
        onClose={() => setIsSetupVisible(false)}
      />
    </>
  );
}

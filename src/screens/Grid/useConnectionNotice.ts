import type { LabeledAction } from '../../components/common/noticeTones';
import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import { useAppStore } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionSummary } from '../../hooks/usePorts';
import { palette } from '../../theme/tokens';

export interface GridNoticeContent {
  title: string;
  message: string;
  color: string;
  action?: LabeledAction;
}

/** What stands between the user and the DAW. Undefined while a host is connected. */
export function useConnectionNotice(
  hasHost: boolean,
  showSetupSteps: () => void
): GridNoticeContent | undefined {
  const navigation = useAppNavigation();
  const { controller, isLocked } = useSurfaceSession();
  const claimPorts = useAppStore('runtime', (state) => state.claimPorts);
  const { status } = useConnectionSummary(controller);
  const controllerId = controller.id;
  const createPortAction = (label: string): LabeledAction | undefined =>
    isLocked
      ? undefined
      : { label, onPress: () => navigation.navigate('ControllerConnections', { controllerId }) };

  if (status === 'preempted') {
    return {
      title: 'Port in use',
      message: 'Another controller has this port.',
      color: palette.statusWaiting,
      action: { label: 'Use it here', onPress: () => claimPorts(controllerId) },
    };
  }
  if (status === 'closed') {
    return {
      title: 'No port chosen',
      message: 'Choose the port to your DAW.',
      color: palette.textTertiary,
      action: createPortAction('Choose port'),
    };
  }
  if (status === 'lost') {
    return {
      title: 'Connection lost',
      message: 'It reconnects when the port returns.',
      color: palette.statusLost,
      action: createPortAction('Check port'),
    };
  }
  if (hasHost) return undefined;
  return {
    title: 'Waiting for your DAW',
    message: 'Add a Launchpad X in Live or Logic.',
    color: palette.statusWaiting,
    action: { label: 'Show steps', onPress: showSetupSteps },
  };
}

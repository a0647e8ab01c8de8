import {
  EXTENDER_DESTINATION_ID,
  getMidiDestination,
} from '@/core/document/destinations/destinations';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNetworkJoin } from '@/hooks/connections/useNetworkJoin';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import { palette } from '@/theme/tokens';
import type { IconGlyphName } from '@/components/common/Icon';
import type { LabeledAction } from '@/theme/noticeTones';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';

export interface SurfaceNotice {
  icon: IconGlyphName;
  hue: string;
  title: string;
  message: string;
  action?: LabeledAction;
}

interface HostNoticeOptions {
  isHostOnline: boolean;
  /** What to do in the DAW while it has not answered. */
  waitingMessage: string;
  onShowSteps: () => void;
}

/** Why a DAW or grid controller has no host, and the next step. Undefined while it has one. */
export function useHostNotice(options: HostNoticeOptions): SurfaceNotice | undefined {
  const navigation = useAppNavigation();
  const { controller, isLocked } = useSurfacePane();
  const claimPorts = useAppStore('runtime', (state) => state.claimPorts);
  const { status, text, unavailableDestinations } = useConnectionSummary(controller);
  const hostDestination = getMidiDestination(controller);
  const join = useNetworkJoin(controller);
  const controllerId = controller.id;
  const createPortAction = (label: string): LabeledAction | undefined =>
    isLocked
      ? undefined
      : { label, onPress: () => navigation.navigate('ControllerConnections', { controllerId }) };

  if (status === 'preempted') {
    return {
      icon: 'swap-horizontal',
      hue: palette.statusWaiting,
      title: 'Port in use',
      message: 'Another controller has it.',
      action: { label: 'Use here', onPress: () => claimPorts(controllerId) },
    };
  }
  if (join && (status === 'lost' || !options.isHostOnline)) {
    return {
      icon: 'wifi',
      hue: palette.statusWaiting,
      title: 'Not joined yet',
      message: join.sessionName,
      action: { label: 'Join session', onPress: join.joinSession },
    };
  }
  // The second unit's strips have their own notice, which leaves the working strips' names visible.
  const isOnlyExtenderLost =
    unavailableDestinations.length === 1 &&
    unavailableDestinations[0]?.id === EXTENDER_DESTINATION_ID;
  if (status === 'lost' && !isOnlyExtenderLost) {
    // A misspelled OSC host does not return by itself.
    const isOnlyOscLost = unavailableDestinations.every(({ protocol }) => protocol === 'osc');
    return {
      icon: 'lan-disconnect',
      hue: palette.statusLost,
      title: unavailableDestinations.includes(hostDestination) ? 'Connection lost' : text,
      message: isOnlyOscLost ? 'MIDI is not affected.' : 'It reconnects by itself.',
      action: createPortAction(isOnlyOscLost ? 'Check OSC' : 'Check port'),
    };
  }
  if (hostDestination.midiInPort === undefined || hostDestination.midiOutPort === undefined) {
    return {
      icon: 'midi-port',
      hue: palette.accent,
      title: 'Choose a MIDI port',
      message: isLocked ? 'Unlock the surface first.' : 'Set an input and an output.',
      action: createPortAction('Choose port'),
    };
  }
  if (options.isHostOnline) return undefined;
  return {
    icon: 'timer-sand',
    hue: palette.statusWaiting,
    title: 'Waiting for your DAW',
    message: options.waitingMessage,
    action: { label: 'Show steps', onPress: options.onShowSteps },
  };
}

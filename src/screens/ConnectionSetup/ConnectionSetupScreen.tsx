import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ControllerLoader } from '@/components/ControllerLoader';
import {
  getDestinationName,
  hasAddedDestinations,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { listUnconnectedPeers } from '@/core/runtime/network/rtpMidi/sessionList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { usePorts } from '@/hooks/connections/usePorts';
import type { StackScreenProps } from '@/routes/routes';
import { usePortSelection } from '@/screens/Connections/Ports/usePortSelection';
import { ChooseStep } from './ChooseStep';
import { DoneStep } from './DoneStep';
import { ScanStep } from './ScanStep';
import { SelectPortStep } from './SelectPortStep';
import { SetupProgress } from '@/components/common/SetupProgress';
import { TestStep } from './TestStep';
import type { Transport } from './transports';

const STEPS = [
  { id: 'choose', label: 'Choose', heading: 'How do you want to connect?' },
  { id: 'scan', label: 'Scan', heading: 'Find your computer' },
  { id: 'select', label: 'Select', heading: 'Select the port' },
  { id: 'test', label: 'Test', heading: 'Try it' },
  { id: 'done', label: 'Done', heading: undefined },
] as const;

interface SetupFlowProps {
  controller: Controller;
  destinationId: string | undefined;
}

function SetupFlow({ controller, destinationId }: SetupFlowProps): ReactElement {
  const setNetworkEnabled = useAppStore('network', (state) => state.setEnabled);
  const peers = useAppStore('network', (state) => state.peers);
  const sessions = useAppStore('network', (state) => state.sessions);
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  const [stepIndex, setStepIndex] = useState(0);
  const [transport, setTransport] = useState<Transport>('wired');
  const ports = usePorts().filter((port) => port.kind === transport);
  const unconnectedPeers = transport === 'network' ? listUnconnectedPeers(peers, sessions) : [];
  const selection = usePortSelection(controller, destinationId);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const heading = step.id === 'scan' && transport === 'app' ? 'Find the app' : step.heading;
  const isMiddleStep = step.id !== 'choose' && step.id !== 'done';
  const canContinue =
    step.id === 'scan'
      ? ports.length > 0
      : ports.some(({ id }) => id === selection.portIds.midiOut);

  useAnnouncement(heading);
  // The Back button, Android's back key and the swipe all go to the previous step.
  usePreventRemove(isMiddleStep, () => setStepIndex(stepIndex - 1));

  function chooseTransport(chosenTransport: Transport): void {
    if (chosenTransport === 'network') setNetworkEnabled(true);
    setTransport(chosenTransport);
    setStepIndex(1);
  }

  function continueSetup(): void {
    const [output, ...otherOutputs] = ports.filter((port) => port.hasOutput);
    // A wireless device that the user chose may still be connecting, or may have failed to.
    // Android lists this app's own port also while the other app is not running.
    const mayLackPort =
      transport === 'bluetooth' || transport === 'app' || unconnectedPeers.length > 0;
    const isOnlyChoice = output !== undefined && otherOutputs.length === 0 && !mayLackPort;
    if (step.id === 'scan' && isOnlyChoice && !selection.hasPresentPort) {
      selection.assignDevice(output);
      setStepIndex(STEPS.findIndex(({ id }) => id === 'test'));
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  const continueButton = isMiddleStep && (
    <ActionButton
      label="Continue"
      variant="primary"
      isDisabled={!canContinue}
      style={!isShort && styles.continueButton}
      onPress={continueSetup}
    />
  );

  return (
    <ScreenFrame
      // Each step starts scrolled to the top.
      key={step.id}
      title="Guided setup"
      subtitle={
        hasAddedDestinations(controller)
          ? `${controller.name} · ${getDestinationName(selection.destination)}`
          : controller.name
      }
      hasBackButton
      maxContentWidth={isShort ? undefined : 620}
      actions={isShort && continueButton}
      footer={!isShort && continueButton}
    >
      <SetupProgress labels={STEPS.map(({ label }) => label)} stepIndex={stepIndex} />
      {heading && (
        <AppText variant="titleSmall" role="heading">
          {heading}
        </AppText>
      )}
      {step.id === 'choose' && <ChooseStep onChoose={chooseTransport} />}
      {step.id === 'scan' && <ScanStep transport={transport} ports={ports} />}
      {step.id === 'select' &&
        unconnectedPeers.map(({ id, name }) => (
          <NoticeBanner
            key={id}
            tone="warning"
            title={`${name} is not connected`}
            message="It appears below once it answers. Go back to see why it hasn’t, or choose another computer."
          />
        ))}
      {step.id === 'select' && <SelectPortStep ports={ports} selection={selection} />}
      {step.id === 'test' && <TestStep selection={selection} />}
      {step.id === 'done' && <DoneStep selection={selection} />}
    </ScreenFrame>
  );
}

export function ConnectionSetupScreen({
  route,
}: StackScreenProps<'ConnectionSetup'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document }) => (
        <SetupFlow controller={document.controller} destinationId={route.params.destinationId} />
      )}
    </ControllerLoader>
  );
}

const styles = StyleSheet.create({ continueButton: { flex: 1, minHeight: 50 } });

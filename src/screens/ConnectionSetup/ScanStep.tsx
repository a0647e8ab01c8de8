import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { StepList } from '@/components/common/StepList';
import type { PortInfo } from '@/core/runtime/ports';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { BluetoothSection } from '@/screens/Connections/Bluetooth/BluetoothSection';
import { AddSessionDialog } from '@/screens/Connections/Network/AddSessionDialog';
import { SessionList } from '@/screens/Connections/Network/SessionList';
import { PortRows } from '@/screens/Connections/Ports/PortRows';
import { RowSpinner } from '@/screens/Connections/RowSpinner';
import { StepColumns } from './StepColumns';
import { type ComputerKind, listSetupSteps, type Transport } from './transports';

const COMPUTER_OPTIONS = [
  { value: 'mac', label: 'Mac', icon: 'laptop' },
  { value: 'windows', label: 'Windows', icon: 'monitor' },
] as const;

interface ScanStepProps {
  transport: Transport;
  /** The ports of `transport` that are present. */
  ports: readonly PortInfo[];
}

function NetworkResults(): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SessionList selection={undefined} />
      <ListRow title="Add by address" icon="plus" hasDivider onPress={() => setIsAdding(true)} />
      {isAdding && <AddSessionDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}

function ScanResults({ transport, ports }: ScanStepProps): ReactElement {
  if (transport === 'network') return <NetworkResults />;
  return (
    <>
      <PortRows ports={ports} selection={undefined} />
      {transport === 'bluetooth' && <BluetoothSection />}
      {transport !== 'bluetooth' && ports.length === 0 && (
        <ListRow
          title={transport === 'app' ? 'Waiting for an app' : 'Waiting for a cable'}
          subtitle="Its port appears here by itself."
          leading={<RowSpinner />}
          hasDivider
        />
      )}
    </>
  );
}

export function ScanStep({ transport, ports }: ScanStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { platform } = useAppContext().services.device;
  const [computer, setComputer] = useState<ComputerKind>('mac');
  const usesComputer = transport !== 'app';
  const guideId = usesComputer ? `${transport}-${computer}` : 'app-ports';
  return (
    <>
      <StepColumns>
        <>
          {usesComputer && (
            <SegmentedControl
              label="Your computer"
              options={COMPUTER_OPTIONS}
              value={computer}
              onChange={setComputer}
            />
          )}
          <StepList steps={listSetupSteps(transport, computer, platform)} />
        </>
        <OutlinedCard title={usesComputer ? 'Devices' : 'Apps'} icon="radar" style={styles.results}>
          <ScanResults transport={transport} ports={ports} />
        </OutlinedCard>
      </StepColumns>
      <ActionButton
        label="Open the full guide"
        icon="book-open-variant"
        variant="text"
        onPress={() => navigation.navigate('Guide', { guideId })}
      />
    </>
  );
}

const styles = StyleSheet.create({ results: { paddingBottom: spacing.sm } });

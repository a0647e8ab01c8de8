import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import type { PortKind } from '@/core/runtime/ports';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePorts } from '@/hooks/connections/usePorts';
import { palette } from '@/theme/tokens';
import { BluetoothSection } from '../Bluetooth/BluetoothSection';
import { MissingPortRow, PortRows } from './PortRows';
import type { PortSelection } from './usePortSelection';

export interface PortCardProps {
  selection: PortSelection | undefined;
}

function KindRows({ kind, selection }: PortCardProps & { kind: PortKind }): ReactElement {
  const ports = usePorts().filter((port) => port.kind === kind);
  return (
    <>
      {selection?.missingPorts
        .filter((missingPort) => missingPort.kind === kind)
        .map((missingPort) => (
          <MissingPortRow
            key={missingPort.reference.id}
            missingPort={missingPort}
            selection={selection}
          />
        ))}
      <PortRows ports={ports} selection={selection} />
    </>
  );
}

export function WiredCard({ selection }: PortCardProps): ReactElement {
  const navigation = useAppNavigation();
  const portCount = usePorts().filter((port) => port.kind === 'wired').length;
  const accessory = (
    <AppText variant="label" color={palette.textTertiary}>
      {portCount === 1 ? '1 port' : `${portCount} ports`}
    </AppText>
  );
  return (
    <OutlinedCard title="Wired" icon="usb" accessory={accessory}>
      <KindRows kind="wired" selection={selection} />
      {portCount === 0 && (
        <ListRow
          title="Nothing is plugged in"
          subtitle="Connect a computer or a MIDI interface by USB. See how."
          hasDivider
          onPress={() => navigation.navigate('Guide', { guideId: 'wired-mac' })}
        />
      )}
    </OutlinedCard>
  );
}

export function BluetoothCard({ selection }: PortCardProps): ReactElement {
  return (
    <OutlinedCard title="Bluetooth" icon="bluetooth">
      <KindRows kind="bluetooth" selection={selection} />
      <BluetoothSection />
    </OutlinedCard>
  );
}

/** Virtual ports of apps on this phone or tablet. Renders nothing when there is none. */
export function AppPortsCard({ selection }: PortCardProps): ReactElement | null {
  const ports = [...usePorts(), ...(selection?.missingPorts ?? [])];
  if (!ports.some(({ kind }) => kind === 'app')) return null;
  return (
    <OutlinedCard title="Apps on this device" icon="apps-box">
      <KindRows kind="app" selection={selection} />
    </OutlinedCard>
  );
}

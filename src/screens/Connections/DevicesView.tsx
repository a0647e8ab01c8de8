import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import {
  getStoredDestinationId,
  hasSeveralDestinations,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { usePorts } from '@/hooks/connections/usePorts';
import { palette, spacing } from '@/theme/tokens';
import { NetworkCard } from './Network/NetworkCard';
import { PortNotices } from './Ports/PortNotices';
import { RemoteCard } from './RemoteCard';
import { SoundcheckCard } from './Soundcheck/SoundcheckCard';
import { AppPortsCard, BluetoothCard, WiredCard } from './Ports/SystemPortCards';
import { TrafficCard } from './TrafficCard';
import { useColumnCount } from './useColumnCount';
import { usePortSelection } from './Ports/usePortSelection';
import { AddDeviceButton } from './Devices/AddDeviceButton';
import { PORT_KIND_APPEARANCES } from './Devices/deviceAppearance';
import { DeviceCard } from './Devices/DeviceCard';
import { DeviceTile } from './Devices/DeviceTile';
import { useDeviceSummaries } from './Devices/useDeviceSummaries';

const PORT_CARDS = {
  wired: WiredCard,
  bluetooth: BluetoothCard,
  network: NetworkCard,
  app: AppPortsCard,
};
type ListedPortKind = keyof typeof PORT_CARDS;
const PORT_KINDS = Object.keys(PORT_CARDS) as ListedPortKind[];
const ACTIVITY_ROW_COUNT = 6;

interface DevicesViewProps {
  controller: Controller;
  /** Absent, or removed: the first device is selected. */
  selectedId: string | undefined;
  onSelect: (destinationId: string) => void;
}

/** The device list, with the selected device or kind of port beside it, or below its row on a phone. */
export function DevicesView({ controller, selectedId, onSelect }: DevicesViewProps): ReactElement {
  const columnCount = useColumnCount();
  const isInline = columnCount === 1;
  const ports = usePorts();
  const summaries = useDeviceSummaries(controller);
  const [openKind, setOpenKind] = useState<ListedPortKind>();
  const { destinations } = controller;
  const selected = destinations.find(({ id }) => id === selectedId) ?? destinations[0];
  const selection = usePortSelection(controller, selected?.id);
  const readyCount = summaries.filter(({ isReady }) => isReady).length;

  function selectDevice(destinationId: string): void {
    setOpenKind(undefined);
    onSelect(destinationId);
  }

  const PortCard = openKind && PORT_CARDS[openKind];
  const details = PortCard ? (
    <PortCard selection={undefined} />
  ) : (
    selected && <DeviceCard key={selected.id} controller={controller} destination={selected} />
  );

  const deviceList = (
    <OutlinedCard
      title="Devices"
      icon="devices"
      accessory={
        <AppText variant="label" color={palette.textTertiary}>
          {readyCount} of {summaries.length} ready
        </AppText>
      }
    >
      <View style={styles.tiles}>
        {summaries.map((summary) => {
          const { destination } = summary;
          const isSelected = !openKind && destination === selected;
          const isDefault = getStoredDestinationId(controller, destination.id) === undefined;
          return (
            <Fragment key={destination.id}>
              <DeviceTile
                summary={summary}
                isDefault={isDefault && hasSeveralDestinations(controller, destination.protocol)}
                isSelected={isSelected}
                onPress={() => selectDevice(destination.id)}
              />
              {isInline && isSelected && details}
            </Fragment>
          );
        })}
      </View>
      <AddDeviceButton controller={controller} onAdd={selectDevice} />
    </OutlinedCard>
  );

  const portList = (
    <OutlinedCard style={styles.portList}>
      <SectionHeader title="Available ports" />
      {PORT_KINDS.map((kind) => {
        const { name, icon } = PORT_KIND_APPEARANCES[kind];
        const portNames = ports.filter((port) => port.kind === kind).map((port) => port.name);
        if (kind === 'app' && portNames.length === 0) return null;
        return (
          <ListRow
            key={kind}
            aria-selected={kind === openKind}
            title={name}
            titleColor={kind === openKind ? palette.accentLink : undefined}
            subtitle={portNames.join(', ') || 'Nothing connected'}
            icon={icon}
            hasDivider
            onPress={() => setOpenKind(kind)}
          />
        );
      })}
    </OutlinedCard>
  );

  const activity = <TrafficCard controllerId={controller.id} rowCount={ACTIVITY_ROW_COUNT} />;
  const soundcheck = <SoundcheckCard controller={controller} />;
  const checks = (
    <>
      {columnCount === 3 && soundcheck}
      <RemoteCard controller={controller} />
      {activity}
    </>
  );
  const columnStyle = [styles.stack, !isInline && styles.column];

  return (
    <>
      <PortNotices selection={selection} />
      <View style={[styles.stack, !isInline && styles.row]}>
        <View style={columnStyle}>
          {columnCount < 3 && soundcheck}
          {deviceList}
          {portList}
        </View>
        <View style={columnStyle}>
          {(!isInline || openKind) && details}
          {columnCount < 3 && checks}
        </View>
        {columnCount === 3 && <View style={columnStyle}>{checks}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tiles: { gap: spacing.sm, marginBottom: spacing.md },
  portList: { paddingVertical: spacing.sm },
});

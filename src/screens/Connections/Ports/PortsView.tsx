import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { getOscDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { usePorts } from '@/hooks/connections/usePorts';
import { useHasFeature } from '@/hooks/useFeature';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useMessageRowLayout } from '@/screens/Monitor/useMessageRowLayout';
import { spacing } from '@/theme/tokens';
import { ClockCard } from '../Clock/ClockCard';
import { AddDeviceButton } from '../Devices/AddDeviceButton';
import { NetworkCard } from '../Network/NetworkCard';
import { OscCard } from '../Osc/OscCard';
import { balanceColumns } from './balanceColumns';
import { NoPortNotice, NoteOutputNotice, PortNotices } from './PortNotices';
import { SysexCard } from '../SysexCard';
import { RemoteCard } from '../RemoteCard';
import { SoundcheckCard } from '../Soundcheck/SoundcheckCard';
import { AppPortsCard, BluetoothCard, WiredCard } from './SystemPortCards';
import { TrafficCard } from '../TrafficCard';
import { useColumnCount } from '../useColumnCount';
import { usePortSelection } from './usePortSelection';

const MIN_ACTIVITY_ROW_COUNT = 4;
/** The header, the tab bar, and everything in the Activity card besides its rows. */
const ACTIVITY_CHROME_HEIGHT = 420;

interface PortsViewProps {
  controller: Controller | undefined;
  onAddDevice: (destinationId: string) => void;
}

/** Every port by kind, for a controller without added devices, or without a controller. */
export function PortsView({ controller, onAddDevice }: PortsViewProps): ReactElement {
  const { height } = useLayoutSize();
  const selection = usePortSelection(controller);
  // Without its plan, a newcomer with one port meets neither Remote nor Soundcheck here.
  const hasStageTools = useHasFeature('soundcheck') && controller !== undefined;
  const columnCount = useColumnCount();
  const hasTwoColumns = columnCount >= 2;
  const hasThreeColumns = columnCount === 3;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  const hasEvents = controller !== undefined && CONTROLLER_TYPES[controller.type].hasEvents;
  // The initial count, so that no card changes its column when a cable is plugged in.
  const [wiredPortCount] = useState(usePorts().filter(({ kind }) => kind === 'wired').length);
  const cardColumns = hasTwoColumns
    ? balanceColumns({ wiredPortCount, hasEvents, hasStageTools })
    : { network: 'start', bluetooth: 'end' };
  const networkCard = <NetworkCard selection={selection} />;
  const bluetoothCard = <BluetoothCard selection={selection} />;
  const rowHeight = useMessageRowLayout().height;
  const fittingRowCount = Math.floor((height - ACTIVITY_CHROME_HEIGHT) / rowHeight);
  // Without a controller, a notice above the cards takes part of the height.
  const isActivityFullHeight = hasThreeColumns && controller !== undefined;

  return (
    <>
      {selection?.isUnassigned && !getOscDestination(selection.controller)?.isOscEnabled && (
        <NoPortNotice controllerId={selection.controller.id} />
      )}
      {selection && <PortNotices selection={selection} />}
      {controller && <NoteOutputNotice controller={controller} />}
      <View style={[styles.stack, hasThreeColumns && styles.row]}>
        <View style={[styles.stack, hasTwoColumns && styles.row, hasThreeColumns && styles.column]}>
          <View style={columnStyle}>
            <WiredCard selection={selection} />
            <AppPortsCard selection={selection} />
            {hasEvents && <SysexCard controller={controller} />}
            {hasEvents && <AddDeviceButton controller={controller} onAdd={onAddDevice} />}
            {cardColumns.network === 'start' && networkCard}
            {cardColumns.bluetooth === 'start' && bluetoothCard}
          </View>
          <View style={columnStyle}>
            {cardColumns.network === 'end' && networkCard}
            {cardColumns.bluetooth === 'end' && bluetoothCard}
            {hasEvents && <ClockCard controller={controller} />}
            {hasEvents && <OscCard key={controller.id} controller={controller} />}
            {hasStageTools && <RemoteCard controller={controller} />}
            {hasStageTools && (
              <SoundcheckCard key={`soundcheck ${controller.id}`} controller={controller} />
            )}
          </View>
        </View>
        <TrafficCard
          key={controller?.id}
          controllerId={controller?.id}
          rowCount={Math.max(MIN_ACTIVITY_ROW_COUNT, isActivityFullHeight ? fittingRowCount : 0)}
          style={hasThreeColumns && styles.activityColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  // Not stretched, so that its button stays in view beside a long list of ports.
  activityColumn: { width: '30.5%', alignSelf: 'flex-start' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { getOscDestination } from '@/core/document/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useControllerRuntime } from '@/hooks/useControllerRuntime';
import { useColumnScale } from '@/hooks/useFontScale';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/tokens';
import { useMessageRowLayout } from '@/screens/Monitor/useMessageRowLayout';
import { NetworkCard } from './Network/NetworkCard';
import { OscCard } from './Osc/OscCard';
import { NoPortNotice, PortNotices } from './PortNotices';
import { BluetoothCard, WiredCard } from './SystemPortCards';
import { TrafficCard } from './TrafficCard';
import { usePortSelection } from './usePortSelection';

const MIN_TWO_COLUMN_WIDTH = 740;
const MIN_THREE_COLUMN_WIDTH = 1100;
const MIN_ACTIVITY_ROW_COUNT = 4;
/** The header, the tab bar, and everything in the Activity card besides its rows. */
const ACTIVITY_CHROME_HEIGHT = 420;

/** Starts the controller, so that its status and activity are live. */
function RuntimeStarter({ controllerId }: { controllerId: string }): ReactElement | null {
  const state = useControllerRuntime(controllerId);
  if (state.status !== 'failed') return null;
  return (
    <NoticeBanner
      tone="error"
      message="This controller could not be opened, so its ports stay closed."
      action={{ label: 'Try again', onPress: state.retry }}
    />
  );
}

/** Every port by kind. Without a controller, sessions and devices can still be connected. */
export function ConnectionsBody({
  controller,
}: {
  controller: Controller | undefined;
}): ReactElement {
  const { width, height } = useLayoutSize();
  const selection = usePortSelection(controller);
  const columnScale = useColumnScale();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * columnScale;
  const hasThreeColumns = width >= MIN_THREE_COLUMN_WIDTH * columnScale;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  const hasOsc = controller !== undefined && controller.type !== 'grid';
  // Without the OSC card, the Network card gets a column for its list of sessions.
  const hasNetworkColumn = hasTwoColumns && !hasOsc;
  const networkCard = <NetworkCard selection={selection} />;
  const bluetoothCard = <BluetoothCard selection={selection} />;
  const rowHeight = useMessageRowLayout().height;
  const fittingRowCount = Math.floor((height - ACTIVITY_CHROME_HEIGHT) / rowHeight);
  // Without a controller, a notice above the cards takes part of the height.
  const isActivityFullHeight = hasThreeColumns && controller !== undefined;

  return (
    <>
      {controller && <RuntimeStarter controllerId={controller.id} />}
      {selection?.isUnassigned && !getOscDestination(selection.controller)?.isOscEnabled && (
        <NoPortNotice controllerId={selection.controller.id} />
      )}
      {selection && <PortNotices selection={selection} />}
      <View style={[styles.stack, hasThreeColumns && styles.row]}>
        <View style={[styles.stack, hasTwoColumns && styles.row, hasThreeColumns && styles.column]}>
          <View style={columnStyle}>
            <WiredCard selection={selection} />
            {hasNetworkColumn ? bluetoothCard : networkCard}
          </View>
          <View style={columnStyle}>
            {hasNetworkColumn ? networkCard : bluetoothCard}
            {hasOsc && <OscCard key={controller.id} controller={controller} />}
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

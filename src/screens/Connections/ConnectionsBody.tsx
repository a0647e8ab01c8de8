import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeBanner } from '../../components/common/NoticeBanner';
import type { Controller } from '../../core/controller/documentSchema';
import { useControllerRuntime } from '../../hooks/useControllerRuntime';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import { ActivityCard } from './ActivityCard';
import { NetworkCard } from './Network/NetworkCard';
import { NoteOutputCard } from './NoteOutputCard';
import { OscCard } from './Osc/OscCard';
import { PortNotices } from './PortNotices';
import { BluetoothCard, WiredCard } from './SystemPortCards';
import { usePortSelection } from './usePortSelection';

const MIN_TWO_COLUMN_WIDTH = 740;
const MIN_THREE_COLUMN_WIDTH = 1100;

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
  const { width } = useLayoutSize();
  const selection = usePortSelection(controller);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const hasThreeColumns = width >= MIN_THREE_COLUMN_WIDTH;
  const pairStyle = [styles.stack, hasTwoColumns && styles.row];
  const style = hasTwoColumns && styles.column;

  return (
    <>
      {controller && <RuntimeStarter controllerId={controller.id} />}
      {selection && <PortNotices selection={selection} />}
      <View style={[styles.stack, hasThreeColumns && [styles.row, styles.growing]]}>
        <View style={[styles.stack, hasThreeColumns && styles.column]}>
          <View style={pairStyle}>
            <WiredCard selection={selection} style={style} />
            <BluetoothCard selection={selection} style={style} />
          </View>
          <View style={[pairStyle, styles.growing]}>
            <NetworkCard selection={selection} style={style} />
            {selection?.controller.type === 'grid' ? (
              <NoteOutputCard selection={selection} style={style} />
            ) : (
              controller && <OscCard key={controller.id} controller={controller} style={style} />
            )}
          </View>
        </View>
        <ActivityCard
          key={controller?.id}
          controllerId={controller?.id}
          rowCount={hasThreeColumns ? 9 : 4}
          style={hasThreeColumns && styles.activityColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
  column: { flex: 1 },
  activityColumn: { width: '30.5%' },
});

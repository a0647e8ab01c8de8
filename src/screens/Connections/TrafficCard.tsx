import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { DEFAULT_TRAFFIC_FILTER } from '@/core/monitor/trafficFilter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTrafficMonitor } from '@/hooks/connections/useTrafficMonitor';
import { palette, spacing } from '@/theme/tokens';
import { ActivityGraph } from '@/screens/Monitor/ActivityGraph';
import { MessageRow } from '@/screens/Monitor/MessageRow';
import { useMessageRowLayout } from '@/screens/Monitor/useMessageRowLayout';

interface TrafficCardProps extends Pick<ViewProps, 'style'> {
  controllerId: string | undefined;
  rowCount: number;
}

interface RecentTrafficProps extends TrafficCardProps {
  isPaused: boolean;
}

function RecentTraffic({ controllerId, rowCount, isPaused }: RecentTrafficProps): ReactElement {
  const traffic = useTrafficMonitor(controllerId, DEFAULT_TRAFFIC_FILTER, { isPaused });
  const rowHeight = useMessageRowLayout().height;
  return (
    <>
      <ActivityGraph {...traffic} />
      <View role="list" style={[styles.rows, { minHeight: rowCount * rowHeight }]}>
        {traffic.messages.slice(0, rowCount).map((message, index) => (
          <MessageRow
            key={index}
            message={message}
            controlLabel={traffic.findControlLabel(message)}
          />
        ))}
        {traffic.messages.length === 0 && (
          <View style={styles.empty}>
            <Icon name="ear-hearing" size={28} color={palette.textTertiary} />
            <AppText variant="button">No messages yet</AppText>
            <AppText color={palette.textTertiary} style={styles.emptyText}>
              Play a note or move a fader in your DAW or synth to test the connection.
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

export function TrafficCard({ controllerId, rowCount, style }: TrafficCardProps): ReactElement {
  const navigation = useAppNavigation();
  const [isPaused, setIsPaused] = useState(false);
  const pauseButton = (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Resume activity' : 'Pause activity'}
      variant="plain"
      style={styles.pauseButton}
      onPress={() => setIsPaused(!isPaused)}
    />
  );
  return (
    <OutlinedCard title="Activity" icon="pulse" accessory={pauseButton} style={style}>
      <RecentTraffic controllerId={controllerId} rowCount={rowCount} isPaused={isPaused} />
      <ActionButton
        label="Open monitor"
        icon="text-box-search-outline"
        variant="tonal"
        onPress={() => navigation.navigate('Monitor', { controllerId })}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  pauseButton: { margin: -spacing.sm },
  rows: { flexGrow: 1, marginVertical: 12 },
  empty: { marginVertical: 'auto', padding: spacing.md, alignItems: 'center', gap: spacing.sm },
  emptyText: { textAlign: 'center' },
});

import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { EmptyState } from '@/components/notices/EmptyState';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SpringPressable } from '@/components/common/SpringPressable';
import { formatCount } from '@/core/common/formatCount';
import type { LoggedMessage } from '@/core/monitor/describeMessage';
import { isDefaultFilter, type TrafficFilter } from '@/core/monitor/trafficFilter';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useTrafficMonitor } from '@/hooks/connections/useTrafficMonitor';
import { palette, spacing } from '@/theme/tokens';
import { ActivityGraph, MessageRates } from './ActivityGraph';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useMessageRowLayout } from './useMessageRowLayout';

/** More rows than a screen holds. The rest of the log is listed while the monitor is paused. */
const LIVE_ROW_COUNT = 24;

interface MessageLogProps {
  controllerId: string | undefined;
  filter: TrafficFilter;
  isPaused: boolean;
  onClear: () => void;
  onResetFilter: () => void;
}

function describeLog(isPaused: boolean, messageCount: number, droppedCount: number): string {
  const state = isPaused
    ? `Paused. ${formatCount(messageCount, 'message')}. Tap one for details.`
    : 'Live. Pause to scroll back and see all bytes.';
  return droppedCount > 0 ? `${state} Network packets ignored: ${droppedCount}.` : state;
}

/** Holds the traffic, so that the screen's header and filters do not render with it. */
export function MessageLog({
  controllerId,
  filter,
  isPaused,
  onClear,
  onResetFilter,
}: MessageLogProps): ReactElement {
  const traffic = useTrafficMonitor(controllerId, filter, { isPaused });
  const isFiltered = !isDefaultFilter(filter);
  const getDroppedCount = useAppStore('network', (state) => state.getDroppedCount);
  const { sizeClass } = useLayoutSize();
  const isShort = sizeClass === 'compactLandscape';
  const isWide = sizeClass !== 'compactPortrait';
  const rowHeight = useMessageRowLayout().height;
  const [openedMessage, setOpenedMessage] = useState<LoggedMessage>();

  function renderMessage({ item }: { item: LoggedMessage }): ReactElement {
    const row = (
      <MessageRow message={item} controlLabel={traffic.findControlLabel(item)} isWide={isWide} />
    );
    if (!isPaused) return row;
    return (
      <SpringPressable pressedScale={1} onPress={() => setOpenedMessage(item)}>
        {row}
      </SpringPressable>
    );
  }

  return (
    <OutlinedCard style={styles.card}>
      {isShort ? <MessageRates {...traffic} /> : <ActivityGraph {...traffic} />}
      <View style={styles.list}>
        <FlatList
          role="list"
          aria-label="Messages"
          data={isPaused ? traffic.messages : traffic.messages.slice(0, LIVE_ROW_COUNT)}
          // Keyed by position, so a flood updates the rows instead of mounting new ones.
          keyExtractor={(_message, index) => `${index}`}
          getItemLayout={(_data, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          initialNumToRender={LIVE_ROW_COUNT}
          windowSize={5}
          contentContainerStyle={styles.listContent}
          renderItem={renderMessage}
          ListEmptyComponent={
            <EmptyState
              icon={isShort ? undefined : 'pulse'}
              title={isFiltered ? 'No matching messages' : 'Waiting for messages'}
              message={
                isFiltered
                  ? 'Nothing has passed the filter yet. Widen it to see more.'
                  : 'Play a note or move a fader in your DAW or synth, and it appears here.'
              }
              secondaryAction={
                isFiltered ? { label: 'Reset the filter', onPress: onResetFilter } : undefined
              }
            />
          }
        />
      </View>
      <View style={styles.footer}>
        <ChromeTextScale>
          <AppText variant="label" color={palette.textTertiary} style={styles.footerText}>
            {describeLog(isPaused, traffic.messages.length, getDroppedCount())}
          </AppText>
          <ActionButton label="Clear" variant="text" style={styles.clearButton} onPress={onClear} />
        </ChromeTextScale>
      </View>
      {openedMessage && (
        <MessageSheet message={openedMessage} onClose={() => setOpenedMessage(undefined)} />
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 12 },
  list: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footerText: { flex: 1 },
  clearButton: { marginVertical: -12, marginRight: -spacing.sm },
  listContent: { flexGrow: 1 },
});

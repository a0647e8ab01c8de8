import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConnectionSummary } from '@/core/runtime/connectionSummary';
import { palette } from '@/theme/tokens';

type DotStatus = ConnectionSummary['status'];

interface StatusDotProps {
  status: DotStatus;
  /** Give one when no text beside the dot says the same. */
  label?: string;
}

function getDotColor(status: DotStatus): string {
  if (status === 'connected') return palette.statusConnected;
  return status === 'lost' ? palette.statusLost : palette.statusWaiting;
}

/** Green when connected, red when lost, a ring when closed, otherwise amber. */
export function StatusDot({ status, label }: StatusDotProps): ReactElement {
  const color = getDotColor(status);
  const fill = { backgroundColor: color, boxShadow: `0 0 6px ${color}80` };
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={[styles.dot, status === 'closed' ? styles.ring : fill]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  ring: { borderWidth: 1, borderColor: palette.textSecondary },
});

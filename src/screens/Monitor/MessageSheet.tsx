import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { formatCount } from '@/core/common/formatCount';
import {
  describeMessage,
  formatMessageHex,
  type LoggedMessage,
} from '@/core/monitor/describeMessage';
import { MAX_LOGGED_BYTES } from '@/core/monitor/trafficLog';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, radii, spacing } from '@/theme/tokens';
import { DIRECTION_STYLES } from './directionStyles';

interface MessageSheetProps {
  message: LoggedMessage;
  onClose: () => void;
}

export function MessageSheet({ message, onClose }: MessageSheetProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const { title, detail } = describeMessage(message, middleC);
  const { label, color } = DIRECTION_STYLES[message.direction];
  return (
    <ModalSheet isVisible title={title} subtitle={detail || undefined} onClose={onClose}>
      <View style={styles.bytes}>
        <AppText variant="label" color={color}>
          {`${label} · ${formatCount(message.byteCount, 'byte')}`}
        </AppText>
        <AppText selectable variant="valueLarge">
          {formatMessageHex(message, MAX_LOGGED_BYTES)}
        </AppText>
      </View>
      <AppText variant="label" color={palette.textTertiary}>
        Press and hold the bytes to copy them.
      </AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  bytes: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
});

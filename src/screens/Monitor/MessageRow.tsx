import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import {
  describeMessage,
  formatMessageHex,
  type LoggedMessage,
} from '@/core/monitor/describeMessage';
import { useAppStore } from '@/hooks/useAppContext';
import { fontScaleLimits, palette, spacing, textStyles } from '@/theme/tokens';
import { DIRECTION_STYLES } from './directionStyles';
import { useMessageRowLayout } from './useMessageRowLayout';

const EN_SPACE = '\u2002';

interface MessageRowProps {
  message: LoggedMessage;
  /** The label of the control that the message belongs to. */
  controlLabel?: string;
  /** Adds the time and shows more of the hex. */
  isWide?: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  controlLabel,
  isWide = false,
}: MessageRowProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const { title, detail } = describeMessage(message, middleC);
  const { label, icon, color } = DIRECTION_STYLES[message.direction];
  const { hasTwoLines, height } = useMessageRowLayout();
  const detailText = controlLabel === undefined ? detail : `${title} · ${detail}`;
  const details = (
    <AppText
      variant="label"
      color={palette.textTertiary}
      numberOfLines={hasTwoLines ? 1 : undefined}
    >
      {hasTwoLines ? detailText : EN_SPACE + detailText}
    </AppText>
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, controlLabel, title, detail].filter(Boolean).join(', ')}
      style={[styles.row, { height }]}
    >
      <Icon name={icon} size={15} color={color} />
      {isWide && (
        <AppText variant="valueSmall" style={[styles.code, styles.time]}>
          {(message.timeMs / 1000).toFixed(3)}
        </AppText>
      )}
      <View style={styles.texts}>
        <AppText variant="button" numberOfLines={1}>
          {controlLabel ?? title}
          {!hasTwoLines && details}
        </AppText>
        {hasTwoLines && detailText !== '' && details}
      </View>
      <AppText
        variant="valueSmall"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.code}
      >
        {formatMessageHex(message, isWide ? 12 : 3)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  texts: { flex: 1 },
  code: { fontSize: textStyles.label.fontSize, color: palette.textSecondary },
  time: { minWidth: 64, color: palette.textTertiary },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import {
  describeMessage,
  formatMessageHex,
  type LoggedMessage,
} from '../../core/monitor/describeMessage';
import { useAppStore } from '../../hooks/useAppContext';
import { fontScaleLimits, palette, sizes, spacing, textStyles } from '../../theme/tokens';
import { DIRECTION_STYLES } from './directionStyles';

export const MESSAGE_ROW_HEIGHT = sizes.touchTarget;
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
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, controlLabel, title, detail].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Icon name={icon} size={15} color={color} />
      {isWide && (
        <AppText variant="valueSmall" maxFontSizeMultiplier={1} style={[styles.code, styles.time]}>
          {(message.timeMs / 1000).toFixed(3)}
        </AppText>
      )}
      <AppText
        variant="button"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.title}
      >
        {controlLabel ?? title}
        <AppText
          variant="label"
          color={palette.textTertiary}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {controlLabel === undefined ? `${EN_SPACE}${detail}` : `${EN_SPACE}${title} · ${detail}`}
        </AppText>
      </AppText>
      <AppText variant="valueSmall" maxFontSizeMultiplier={1} style={styles.code}>
        {formatMessageHex(message, isWide ? 12 : 3)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: MESSAGE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  title: { flex: 1 },
  code: { fontSize: textStyles.label.fontSize, color: palette.textSecondary },
  time: { minWidth: 64, color: palette.textTertiary },
});

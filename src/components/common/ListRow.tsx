import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyphName } from './Icon';
import { LockBadge } from './LockBadge';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface ListRowProps extends Pick<
  SpringPressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'isDisabled'
  | 'isDestructive'
  | 'feature'
> {
  title: string;
  subtitle?: string;
  titleColor?: string;
  subtitleColor?: string;
  icon?: IconGlyphName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Absent: a chevron when the row is pressable. A pressable row must not contain buttons. */
  trailing?: ReactNode;
  /** Draws a rule above the row. */
  hasDivider?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = palette.textTertiary,
  icon,
  leading,
  trailing,
  feature,
  hasDivider = false,
  onPress,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  const chevron = onPress && <Icon name="chevron-right" color={palette.textTertiary} />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={titleColor ?? palette.textSecondary} />)}
      <View style={styles.texts}>
        <AppText variant="button" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color={subtitleColor} style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {feature && <LockBadge feature={feature} />}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <SpringPressable
      aria-label={title}
      accessibilityHint={subtitle}
      feature={feature}
      {...pressableProps}
      pressedScale={1}
      style={rowStyle}
      onPress={onPress}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.borderDivider },
  texts: { flex: 1, gap: 2 },
  subtitle: { lineHeight: 17 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { SpringPressable } from '@/components/common/SpringPressable';
import type { Feature } from '@/core/document/plans/features';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette, spacing } from '@/theme/tokens';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';

export interface SelectButtonProps extends FieldFrameProps {
  label: string;
  valueLabel: string;
  /** Locks the whole field. */
  feature?: Feature;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet, which the caller opens. */
export function SelectButton({
  label,
  valueLabel,
  feature,
  isDisabled,
  onPress,
  error,
  hint,
  style,
}: SelectButtonProps): ReactElement {
  const requireFeature = useFeatureGate();
  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <SpringPressable
        aria-label={`${label}: ${valueLabel}`}
        accessibilityHint={error ?? hint}
        feature={feature}
        isDisabled={isDisabled}
        pressedScale={1}
        style={[fieldStyles.box, styles.box, error !== undefined && fieldStyles.invalidBox]}
        onPress={() => requireFeature(feature, onPress)}
      >
        <View style={fieldStyles.content}>
          <AppText variant="label" color={palette.textTertiary}>
            {label}
          </AppText>
          <AppText variant="button" numberOfLines={2} style={fieldStyles.input}>
            {valueLabel}
          </AppText>
        </View>
        {feature && <LockBadge feature={feature} />}
        <Icon name="chevron-down" size={20} color={palette.textSecondary} />
      </SpringPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The chevron's glyph has margins of its own.
  box: { gap: spacing.xs, paddingRight: spacing.sm },
});

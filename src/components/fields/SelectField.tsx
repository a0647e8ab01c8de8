import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Feature } from '@/core/document/plans/features';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import type { ChoiceOption } from './choiceOption';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { Icon } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { SpringPressable } from '@/components/common/SpringPressable';

interface SelectFieldProps<TValue> extends FieldFrameProps {
  label: string;
  options: readonly ChoiceOption<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
  /** Shown while no option has `value`. */
  placeholder?: string;
  /** Locks the whole field. */
  feature?: Feature;
  isDisabled?: boolean;
}

export function SelectField<TValue>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  feature,
  isDisabled,
  error,
  hint,
  style,
}: SelectFieldProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const requireFeature = useFeatureGate();
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <SpringPressable
        aria-label={`${label}: ${valueLabel}`}
        accessibilityHint={error ?? hint}
        feature={feature}
        isDisabled={isDisabled}
        pressedScale={1}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalidBox]}
        onPress={() => requireFeature(feature, () => setIsOpen(true))}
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
      <ChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

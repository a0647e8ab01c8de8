import type { ReactElement } from 'react';

import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';
import type { ChoiceOption } from './choiceOption';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';

interface ChoiceSheetProps<TValue> {
  isVisible: boolean;
  title: string;
  options: readonly ChoiceOption<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
  onClose: () => void;
}

/** A sheet of radio rows. It closes after a choice. */
export function ChoiceSheet<TValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<TValue>): ReactElement | null {
  const requireFeature = useFeatureGate();
  if (!sheetProps.isVisible) return null;
  return (
    <ModalSheet {...sheetProps} maxWidth={400} contentGap={0}>
      {options.map((option, index) => {
        const isChecked = option.value === value;
        return (
          <ListRow
            key={index}
            role="radio"
            aria-checked={isChecked}
            title={option.label}
            titleColor={isChecked ? palette.accentText : undefined}
            subtitle={option.description}
            icon={option.icon}
            feature={option.feature}
            hasDivider={index > 0}
            trailing={isChecked && <Icon name="check" color={palette.accent} />}
            onPress={() => {
              sheetProps.onClose();
              requireFeature(option.feature, () => onChange(option.value));
            }}
          />
        );
      })}
    </ModalSheet>
  );
}

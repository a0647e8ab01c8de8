import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from './ChoiceSheet';
import type { ChoiceOption } from './choiceOption';
import { SelectButton, type SelectButtonProps } from './SelectButton';

interface SelectFieldProps<TValue> extends Omit<SelectButtonProps, 'valueLabel' | 'onPress'> {
  options: readonly ChoiceOption<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
  /** Shown while no option has `value`. */
  placeholder?: string;
}

export function SelectField<TValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...buttonProps
}: SelectFieldProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <SelectButton {...buttonProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        isVisible={isOpen}
        title={buttonProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

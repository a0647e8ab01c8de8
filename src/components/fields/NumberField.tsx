import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { formatNumberText, parseNumberText } from './numberText';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | undefined;
  /** Receives `undefined` for blank text and `NaN` for text that is not a number. */
  onChange: (value: number | undefined) => void;
  allowsDecimal?: boolean;
  allowsNegative?: boolean;
}

function getKeyboardType(allowsDecimal: boolean, allowsNegative: boolean): KeyboardTypeOptions {
  // The number pads of iOS have no minus sign.
  if (allowsNegative) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return allowsDecimal ? 'decimal-pad' : 'number-pad';
}

/** Keeps the typed text, valid or not, until `value` changes to a different number. */
export function NumberField({
  value,
  onChange,
  allowsDecimal = false,
  allowsNegative = false,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState({ value, text: formatNumberText(value), isCleared: false });
  if (!Object.is(draft.value, value)) {
    const isTypedValue = Object.is(parseNumberText(draft.text), value);
    // react-hook-form answers `undefined` with the field's default value, which must not refill it.
    const keepsText = isTypedValue || draft.isCleared;
    setDraft({ value, text: keepsText ? draft.text : formatNumberText(value), isCleared: false });
  }
  return (
    <TextField
      autoCorrect={false}
      keyboardType={getKeyboardType(allowsDecimal, allowsNegative)}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      value={draft.text}
      onBlur={() => {
        setDraft({ ...draft, isCleared: false });
        onBlur?.();
      }}
      onChange={(text) => {
        setDraft({ value, text, isCleared: text === '' });
        onChange(parseNumberText(text));
      }}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { getNumberInputProps, type NumberKeypadOptions } from './numberInputProps';
import { formatNumberText, parseNumberText } from './numberText';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'>, NumberKeypadOptions {
  value: number | undefined;
  /** Receives `undefined` for blank text and `NaN` for text that is not a number. */
  onChange: (value: number | undefined) => void;
}

/** Keeps the typed text, valid or not, until `value` changes to a different number. */
export function NumberField({
  value,
  onChange,
  allowsDecimal,
  allowsNegative,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState({ value, text: formatNumberText(value), isCleared: false });
  if (!Object.is(draft.value, value)) {
    const isTypedValue = Object.is(parseNumberText(draft.text), value);
    // react-hook-form replaces `undefined` with the default value, which must not replace blank text.
    const keepsText = isTypedValue || draft.isCleared;
    setDraft({ value, text: keepsText ? draft.text : formatNumberText(value), isCleared: false });
  }
  return (
    <TextField
      {...getNumberInputProps({ allowsDecimal, allowsNegative })}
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

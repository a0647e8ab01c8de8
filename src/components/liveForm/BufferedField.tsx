import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  getNumberInputProps,
  type NumberKeypadOptions,
} from '@/components/fields/numberInputProps';
import { formatNumberText, parseNumberText } from '@/components/fields/numberText';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { PendingFieldsContext } from '@/hooks/usePendingInput';
import { useToast } from '@/hooks/useToast';
import type { FieldBinding } from './useFieldBindings';

export type BufferedFieldProps<TValue, TInput = TValue> = Partial<FieldBinding<TValue, TInput>> &
  Pick<FieldBinding<TValue, TInput>, 'value' | 'onChange'> &
  Omit<TextFieldProps, keyof FieldBinding<TValue> | 'onBlur' | 'ref'>;

interface TextConversion<TValue, TInput> {
  format: (value: TValue) => string;
  parse: (text: string) => TInput;
}

/**
 * Holds typed text until the user has finished: on blur, on a button press or on unmount. Valid
 * text then reaches `onChange`. Refused text stays in the field with its message, and a toast
 * reports it when the field unmounts.
 */
export function BufferedField<TValue, TInput>({
  value,
  format,
  parse,
  validate,
  onInput,
  onChange,
  error,
  ...textProps
}: BufferedFieldProps<TValue, TInput> & TextConversion<TValue, TInput>): ReactElement {
  const store = useContext(PendingFieldsContext);
  const showToast = useToast();
  const storedValues = { text: format(value) };
  const { control, getValues, getFieldState, reset, setFocus } = useForm({
    values: storedValues,
    mode: 'onChange',
  });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => validate?.(parse(text)) },
  });

  function getRefusal(): string | undefined {
    return getFieldState('text').isDirty ? validate?.(parse(getValues('text'))) : undefined;
  }

  function commitText(): boolean {
    if (!getFieldState('text').isDirty || getRefusal() !== undefined) return false;
    const input = parse(getValues('text'));
    // The field shows what is stored, also when `onChange` stores something else or nothing.
    reset(storedValues);
    onChange(input);
    return true;
  }

  const commitLatestText = useEffectEvent(commitText);
  const getLatestRefusal = useEffectEvent(getRefusal);
  const finishTyping = useEffectEvent(() => {
    const refusal = getRefusal();
    if (refusal === undefined) commitText();
    else showToast(`${textProps.label} was not changed. ${refusal}`, { tone: 'warning' });
  });
  useEffect(() => () => finishTyping(), []);

  const hasTypedText = field.value !== storedValues.text;
  useEffect(() => {
    if (!hasTypedText) return;
    const pendingField = {
      commitText: () => commitLatestText(),
      getRefusal: () => getLatestRefusal(),
      focus: () => setFocus('text'),
    };
    store.setState(({ fields }) => ({ fields: [...fields, pendingField] }));
    return () =>
      store.setState(({ fields }) => ({ fields: fields.filter((item) => item !== pendingField) }));
  }, [hasTypedText, setFocus, store]);

  return (
    <TextField
      {...textProps}
      {...field}
      error={fieldState.error?.message ?? error}
      onChange={(text) => {
        field.onChange(text);
        onInput?.(parse(text));
      }}
      onBlur={commitText}
    />
  );
}

export function BufferedTextField(
  props: BufferedFieldProps<string | undefined, string>
): ReactElement {
  return <BufferedField {...props} format={(value) => value ?? ''} parse={(text) => text} />;
}

/** Blank text is `undefined`, and text that is not a number is `NaN`. */
export function BufferedNumberField({
  allowsDecimal,
  allowsNegative,
  ...props
}: BufferedFieldProps<number | undefined> & NumberKeypadOptions): ReactElement {
  return (
    <BufferedField
      {...getNumberInputProps({ allowsDecimal, allowsNegative })}
      {...props}
      format={formatNumberText}
      parse={parseNumberText}
    />
  );
}

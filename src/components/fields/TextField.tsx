import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { fontFamilies, fontScaleLimits, palette } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { useTypedText } from './useTypedText';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style' | 'value' | 'onChange' | 'onBlur'> {
  label: string;
  value: string | undefined;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** For hex bytes and addresses. Also turns off capitalization and autocorrection. */
  isMonospace?: boolean;
  /** The height of a `multiline` input. */
  minInputHeight?: number;
  /** Shown inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<{ focus: () => void }>;
}

/** Accepts a react-hook-form field: `<TextField label="Name" {...field} error={…} />`. */
export function TextField({
  label,
  value = '',
  onChange,
  onBlur,
  onFocus,
  error,
  hint,
  isMonospace = false,
  minInputHeight = 88,
  accessory,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useTypedText(value, onChange);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <View style={fieldStyles.content}>
          <AppText aria-hidden variant="label" color={palette.textTertiary}>
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            autoCapitalize={isMonospace ? 'none' : undefined}
            autoCorrect={!isMonospace}
            disableFullscreenUI
            keyboardAppearance="dark"
            maxFontSizeMultiplier={fontScaleLimits.content}
            placeholderTextColor={palette.textPlaceholder}
            selectionColor={palette.accent}
            {...inputProps}
            {...textProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              fieldStyles.input,
              inputProps.multiline && [styles.multiline, { minHeight: minInputHeight }],
              isMonospace && styles.monospace,
              inputProps.readOnly && styles.readOnly,
            ]}
          />
        </View>
        {accessory}
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { textAlignVertical: 'top', fontFamily: fontFamilies.medium, lineHeight: 22 },
  monospace: { fontFamily: fontFamilies.mono, fontSize: 14 },
  readOnly: { color: palette.textTertiary },
});

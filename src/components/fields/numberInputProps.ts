import { type KeyboardTypeOptions, Platform, type TextInputProps } from 'react-native';

export interface NumberKeypadOptions {
  allowsDecimal?: boolean;
  allowsNegative?: boolean;
}

function getKeyboardType(options: NumberKeypadOptions): KeyboardTypeOptions {
  // The number pads of iOS have no minus sign.
  if (options.allowsNegative) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return options.allowsDecimal ? 'decimal-pad' : 'number-pad';
}

export function getNumberInputProps(
  options: NumberKeypadOptions
): Pick<TextInputProps, 'autoCorrect' | 'keyboardType' | 'returnKeyType' | 'selectTextOnFocus'> {
  return {
    autoCorrect: false,
    keyboardType: getKeyboardType(options),
    returnKeyType: 'done',
    selectTextOnFocus: true,
  };
}

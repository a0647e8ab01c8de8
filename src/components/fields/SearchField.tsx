import { type ReactElement, useContext, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { FontScaleLimitContext } from '@/hooks/window/useFontScale';
import { fontFamilies, palette, radii, sizes } from '@/theme/tokens';
import { fieldStyles } from './FieldFrame';
import { useTypedText } from './useTypedText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name, such as "Search guides". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** The keyboard's Search key was pressed. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useTypedText(value, onChange);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focusedBox, style]}>
      <Icon name="magnify" size={20} color={palette.textTertiary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
        placeholderTextColor={palette.textTertiary}
        returnKeyType="search"
        selectionColor={palette.accent}
        {...textProps}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    paddingRight: 0,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceCard,
  },
  // The negative margins extend the touch targets over the border.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    marginVertical: -1,
    fontFamily: fontFamilies.medium,
    fontSize: 14,
  },
  clearButton: { marginVertical: -1 },
});

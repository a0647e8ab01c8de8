import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ColorSwatches } from '../../../components/common/ColorSwatches';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import type { FieldBinding } from '../../../components/liveForm/useLiveForm';
import { CONTROL_HUES } from '../../../core/common/color';
import { spacing } from '../../../theme/tokens';

/** The standard colors in one scrolling row, and any other as hex. */
export function ColorField({
  value,
  onChange,
  error,
}: FieldBinding<string | undefined, string>): ReactElement {
  const isStandard = value === undefined || CONTROL_HUES.some((hue) => hue === value.toUpperCase());
  const [isHexOpen, setIsHexOpen] = useState(!isStandard);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.swatches}
      >
        <ColorSwatches label="Color" value={value} onChange={onChange} />
        <IconButton
          icon="pound"
          label="Custom color"
          variant="plain"
          aria-expanded={isHexOpen}
          onPress={() => setIsHexOpen(!isHexOpen)}
        />
      </ScrollView>
      {(isHexOpen || error !== undefined) && (
        <TextField
          label="Color in hex"
          isMonospace
          autoCapitalize="characters"
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row reaches the inspector's edges, where a cut swatch shows that it scrolls.
  row: { flexGrow: 0, marginHorizontal: -spacing.md },
  swatches: { paddingHorizontal: 12 },
});

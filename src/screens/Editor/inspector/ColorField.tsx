import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorSwatches } from '../../../components/common/ColorSwatches';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import type { FieldBinding } from '../../../components/liveForm/useLiveForm';
import { CONTROL_HUES } from '../../../core/common/color';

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
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <ColorSwatches label="Color" value={value} onChange={onChange} />
        </ScrollView>
        <IconButton
          icon="pound"
          label="Custom color"
          variant="plain"
          aria-expanded={isHexOpen}
          onPress={() => setIsHexOpen(!isHexOpen)}
        />
      </View>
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -4 } });

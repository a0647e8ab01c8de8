import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ColorSwatches } from '@/components/fields/ColorSwatches';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { MAX_BILLBOARD_LENGTH } from '@/core/document/gridStateSchema';
import { getPadsPerSecond, listMissingCharacters } from '@/core/controllers/grid/billboardText';
import { useFontScale } from '@/hooks/window/useFontScale';
import { spacing } from '@/theme/tokens';
import { BillboardPreview } from './BillboardPreview';
import type { BillboardForm } from './useBillboardForm';

const MIN_CELL_WIDTH = 80;
const MAX_LISTED_CHARACTERS = 6;
const SPEED_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((speed) => ({
  value: speed,
  label: `${speed}`,
  description: `${getPadsPerSecond(speed)} pads per second`,
}));
const LOOK_OPTIONS = [
  { value: 'solid', label: 'Solid' },
  { value: 'gradient', label: 'Gradient', description: 'Fades to white at the top' },
  { value: 'rainbow', label: 'Rainbow', description: 'A different color for each letter' },
  { value: 'inverted', label: 'Inverted', description: 'Dark letters on lit pads' },
] as const;

function getTextHint(text: string): string {
  const missing = listMissingCharacters(text).slice(0, MAX_LISTED_CHARACTERS);
  if (missing.length > 0) return `The pads show a block in place of ${missing.join(' ')}`;
  return `${text.length} / ${MAX_BILLBOARD_LENGTH}`;
}

interface BillboardFieldsProps {
  form: BillboardForm;
}

export function BillboardFields({ form }: BillboardFieldsProps): ReactElement {
  const { control, changeStyle } = form;
  const { field: text, fieldState } = useController({ control, name: 'text' });
  const [speed, loop, look, color] = useWatch({
    control,
    name: ['speed', 'loop', 'look', 'color'],
  });
  const cellStyle = { flexGrow: 1, flexBasis: MIN_CELL_WIDTH * useFontScale() };
  return (
    <>
      <BillboardPreview text={text.value} speed={speed} color={color} look={look} />
      <TextField
        {...text}
        label="Message"
        placeholder="Type a message"
        maxLength={MAX_BILLBOARD_LENGTH}
        hint={getTextHint(text.value)}
        error={fieldState.error?.message}
        returnKeyType="done"
      />
      <View style={styles.row}>
        <SelectField
          label="Speed"
          options={SPEED_OPTIONS}
          value={speed}
          style={cellStyle}
          onChange={(value) => changeStyle({ speed: value })}
        />
        <ActionButton
          role="switch"
          aria-checked={loop}
          label="Loop"
          icon="repeat"
          variant={loop ? 'selected' : 'secondary'}
          style={cellStyle}
          onPress={() => changeStyle({ loop: !loop })}
        />
      </View>
      <SelectField
        label="Look"
        options={LOOK_OPTIONS}
        value={look}
        onChange={(value) => changeStyle({ look: value })}
      />
      {look !== 'rainbow' && (
        <ColorSwatches
          label="Color"
          value={color}
          onChange={(value) => changeStyle({ color: value })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ColorSwatches } from '@/components/fields/ColorSwatches';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { MAX_BILLBOARD_LENGTH } from '@/core/document/gridStateSchema';
import { getPadsPerSecond, listMissingCharacters } from '@/core/controllers/grid/billboardText';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme/tokens';
import { BillboardPreview, PLACEHOLDER_TEXT } from './BillboardPreview';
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

function getTextHint(text: string, isExpanded: boolean): string | undefined {
  const missing = listMissingCharacters(text).slice(0, MAX_LISTED_CHARACTERS);
  if (missing.length > 0) return `The pads show a block in place of ${missing.join(' ')}`;
  return isExpanded ? `${text.length} / ${MAX_BILLBOARD_LENGTH}` : undefined;
}

interface BillboardFieldsProps {
  form: BillboardForm;
  /** Adds the look and color, and scrolls the preview. */
  isExpanded: boolean;
}

export function BillboardFields({ form, isExpanded }: BillboardFieldsProps): ReactElement {
  const { control } = form;
  const { field: text, fieldState } = useController({ control, name: 'text' });
  const { field: speed } = useController({ control, name: 'speed' });
  const { field: loop } = useController({ control, name: 'loop' });
  const { field: look } = useController({ control, name: 'look' });
  const { field: color } = useController({ control, name: 'color' });
  const cellStyle = { flexGrow: 1, flexBasis: MIN_CELL_WIDTH * useFontScale() };
  return (
    <>
      <BillboardPreview
        text={text.value}
        speed={speed.value}
        color={color.value}
        look={look.value}
        isAnimated={isExpanded}
      />
      <TextField
        {...text}
        label="Message"
        placeholder={PLACEHOLDER_TEXT}
        maxLength={MAX_BILLBOARD_LENGTH}
        hint={getTextHint(text.value, isExpanded)}
        error={fieldState.error?.message}
        returnKeyType="done"
      />
      <View style={styles.row}>
        <SelectField
          label="Speed"
          options={SPEED_OPTIONS}
          value={speed.value}
          style={cellStyle}
          onChange={speed.onChange}
        />
        <ActionButton
          role="switch"
          aria-checked={loop.value}
          label="Loop"
          icon="repeat"
          variant={loop.value ? 'selected' : 'secondary'}
          style={cellStyle}
          onPress={() => loop.onChange(!loop.value)}
        />
      </View>
      {isExpanded && (
        <SelectField
          label="Look"
          options={LOOK_OPTIONS}
          value={look.value}
          onChange={look.onChange}
        />
      )}
      {isExpanded && look.value !== 'rainbow' && (
        <ColorSwatches label="Color" value={color.value} onChange={color.onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

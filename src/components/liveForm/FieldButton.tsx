import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFontScale } from '@/hooks/window/useFontScale';
import { ActionButton, type ActionButtonProps } from '@/components/common/ActionButton';
import { formStyles } from './FieldRow';
import { useIsTextLarge } from './useIsTextLarge';

/** A field's box is its padding and border, plus two lines of text that follow the font scale. */
const FIELD_INSET_HEIGHT = 15;
const FIELD_TEXT_HEIGHT = 33;

/** A button in a FieldRow: as high as the fields beside it, and as wide once the row wraps. */
export function FieldButton(props: Omit<ActionButtonProps, 'style'>): ReactElement {
  const isWrapping = useIsTextLarge();
  // Without a limit, the button would also span an error below the field.
  const maxHeight = FIELD_INSET_HEIGHT + FIELD_TEXT_HEIGHT * useFontScale();
  return (
    <ActionButton
      variant="tonal"
      {...props}
      style={[styles.button, { maxHeight }, isWrapping && formStyles.cell]}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: FIELD_INSET_HEIGHT + FIELD_TEXT_HEIGHT, alignSelf: 'stretch' },
});

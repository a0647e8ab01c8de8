import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, type ActionButtonProps } from '../common/ActionButton';
import { formStyles } from './FieldRow';
import { useIsTextLarge } from './useIsTextLarge';

/** A button in a FieldRow: as high as the fields beside it, and as wide once the row wraps. */
export function FieldButton(props: Omit<ActionButtonProps, 'style'>): ReactElement {
  const isWrapping = useIsTextLarge();
  return (
    <ActionButton
      variant="tonal"
      {...props}
      style={[styles.button, isWrapping && formStyles.cell]}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 48 } });

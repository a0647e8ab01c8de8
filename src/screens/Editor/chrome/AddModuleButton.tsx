import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { spacing } from '../../../theme/tokens';

interface AddModuleButtonProps {
  /** Places it over the top right corner of its parent. */
  isFloating?: boolean;
  onPress: () => void;
}

export function AddModuleButton({ isFloating, onPress }: AddModuleButtonProps): ReactElement {
  return (
    <IconButton
      icon="plus"
      label="Add a module"
      style={isFloating && styles.floating}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.6)',
  },
});

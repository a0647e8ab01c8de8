import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';

interface ControllerPickerProps {
  controller: Controller;
  onChange: (controllerId: string) => void;
}

export function ControllerPicker({ controller, onChange }: ControllerPickerProps): ReactElement {
  const entries = useAppStore('library', (state) => state.entries);
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.picker}>
      <AppText color={palette.textTertiary} style={styles.caption}>
        Ports for
      </AppText>
      <ActionButton
        aria-label={`Ports for ${controller.name}`}
        label={controller.name}
        numberOfLines={1}
        icon={CONTROLLER_TYPE_VIEWS[controller.type].icon}
        trailingIcon="chevron-down"
        style={isNarrow ? styles.rowButton : styles.headerButton}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title="Ports for"
        options={entries.map(({ controller: { id, name, type } }) => ({
          value: id,
          label: name,
          icon: CONTROLLER_TYPE_VIEWS[type].icon,
        }))}
        value={controller.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: spacing.xs,
  },
  caption: { flexShrink: 0, marginLeft: spacing.xs },
  headerButton: { maxWidth: 240 },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});

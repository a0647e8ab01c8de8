import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Controller } from '../../core/controller/documentSchema';
import { useConnectionSummary } from '../../hooks/usePorts';
import { palette, spacing } from '../../theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { ListRow } from '../common/ListRow';
import { CONTROLLER_TYPE_ICONS } from '../controllerTypes';

interface SwitcherRowProps {
  controller: Controller;
  onSwitch: () => void;
  onOpenBeside: (() => void) | undefined;
}

export function SwitcherRow({
  controller,
  onSwitch,
  onOpenBeside,
}: SwitcherRowProps): ReactElement {
  const { status, text } = useConnectionSummary(controller);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ListRow
          icon={CONTROLLER_TYPE_ICONS[controller.type]}
          title={controller.name}
          subtitle={text}
          subtitleColor={status === 'lost' ? palette.textError : undefined}
          trailing={null}
          onPress={onSwitch}
        />
      </View>
      {onOpenBeside && (
        <ActionButton
          label="Side by side"
          aria-label={`Open ${controller.name} side by side`}
          icon="view-split-vertical"
          variant="text"
          style={styles.besideButton}
          onPress={onOpenBeside}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  name: { flex: 1 },
  // With large text the label wraps, which leaves room for the name.
  besideButton: { maxWidth: '48%' },
});

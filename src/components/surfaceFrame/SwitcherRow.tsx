import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Controller } from '@/core/document/documentSchema';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import { fontScaleLimits, palette, spacing } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';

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
  // Large text needs the row for the name.
  const showsIconOnly = useFontScale() > fontScaleLimits.chrome;
  const besideLabel = `Open ${controller.name} side by side`;
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ListRow
          icon={CONTROLLER_TYPE_VIEWS[controller.type].icon}
          title={controller.name}
          subtitle={text}
          subtitleColor={status === 'lost' ? palette.textError : undefined}
          trailing={null}
          onPress={onSwitch}
        />
      </View>
      {onOpenBeside &&
        (showsIconOnly ? (
          <IconButton icon="view-split-vertical" label={besideLabel} onPress={onOpenBeside} />
        ) : (
          <ActionButton
            label="Side by side"
            aria-label={besideLabel}
            icon="view-split-vertical"
            variant="text"
            onPress={onOpenBeside}
          />
        ))}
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
});

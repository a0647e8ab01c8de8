import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Controller } from '@/core/document/documentSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureGate } from '@/hooks/useFeature';
import { spacing } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { useAfterSheetCloses } from '@/components/sheets/useAfterSheetCloses';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { SurfaceAction } from './surfaceActions';
import { SwitcherRow } from './SwitcherRow';
import { useSurfacePane } from './useSurfacePane';

interface ControllerMenuProps {
  isVisible: boolean;
  actions: readonly SurfaceAction[];
  otherControllers: readonly Controller[];
  onClose: () => void;
}

/** The surface's commands, followed by the recent controllers to switch to. */
export function ControllerMenu({
  isVisible,
  actions,
  otherControllers,
  onClose,
}: ControllerMenuProps): ReactElement {
  const { windows } = useAppContext().services;
  const { controller, isLocked, switchController, openBeside } = useSurfacePane();
  const navigation = useAppNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const requireFeature = useFeatureGate();

  const connectionsAction: SurfaceAction = {
    label: 'Connections',
    icon: 'midi-port',
    onPress: () => navigation.navigate('ControllerConnections', { controllerId: controller.id }),
  };
  const newWindowAction: SurfaceAction = {
    label: 'Open in new window',
    icon: 'open-in-new',
    onPress: () => windows.openInNewWindow(controller.id),
  };
  const frameActions = [
    connectionsAction,
    ...(windows.supportsMultipleWindows ? [newWindowAction] : []),
  ];

  function runAction({ feature, onPress }: Pick<SurfaceAction, 'feature' | 'onPress'>): void {
    onClose();
    requireFeature(feature, () => runAfterSheetCloses(onPress));
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={controller.name}
      subtitle={isLocked ? 'The performance lock is on' : undefined}
      maxWidth={460}
      onClose={onClose}
    >
      <View style={styles.actions}>
        {[...actions, ...(isLocked ? [] : frameActions)].map((action) => (
          <View key={action.label} style={styles.cell}>
            <ActionButton
              label={action.label}
              icon={action.icon}
              feature={action.feature}
              variant={action.isSelected ? 'selected' : 'tonal'}
              style={styles.action}
              onPress={() => runAction(action)}
            />
          </View>
        ))}
      </View>
      {otherControllers.length > 0 && (
        <View>
          <SectionHeader title="Switch to" />
          {otherControllers.map((other) => (
            <SwitcherRow
              key={other.id}
              controller={other}
              onSwitch={() => runAction({ onPress: () => switchController(other.id) })}
              onOpenBeside={
                openBeside && !isLocked
                  ? () => runAction({ onPress: () => openBeside(other.id) })
                  : undefined
              }
            />
          ))}
        </View>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Two cells in a row are exactly half each; a longer label takes the whole row.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: spacing.xs },
  action: { paddingHorizontal: spacing.sm },
});

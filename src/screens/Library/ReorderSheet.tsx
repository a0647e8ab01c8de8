import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DraggableList } from '@/components/common/DraggableList';
import { IconButton } from '@/components/common/IconButton';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { useAppStore } from '@/hooks/useAppContext';
import { fontScaleLimits } from '@/theme/tokens';

export function ReorderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const entries = useAppStore('library', (state) => state.entries);
  const moveController = useAppStore('library', (state) => state.moveController);
  return (
    <ModalSheet
      isVisible
      title="Reorder controllers"
      subtitle="Drag a handle, or use the arrows."
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <DraggableList
        items={entries}
        getKey={({ controller }) => controller.id}
        getName={({ controller }) => controller.name}
        onMove={({ controller }, targetIndex) => void moveController(controller.id, targetIndex)}
        renderItem={({ controller: { name } }, { index, onMove }) => (
          <>
            <AppText
              variant="button"
              numberOfLines={2}
              maxFontSizeMultiplier={fontScaleLimits.chrome}
              style={styles.name}
            >
              {name}
            </AppText>
            <IconButton
              icon="arrow-collapse-up"
              label={`Move ${name} to the top`}
              variant="plain"
              isDisabled={index === 0}
              onPress={() => onMove(0)}
            />
          </>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
